import { screen } from '@testing-library/react-native'
import {
  NOW_MS,
  readStoredLogs,
  renderLogTab,
  selectInstant,
  selectOption,
} from '../tests/logEditor'
import { buildLog, CRESCENT_TIME_MS, LONDON, MAKKAH } from '../tests/records'
import { enterText, pressButtonTwice, pressControl, setDeviceState } from '../tests/renderApp'

async function openNewLog(options) {
  const services = await renderLogTab(options)
  await pressControl('New log')
  return services
}

async function openStoredLog(overrides, options) {
  const services = await renderLogTab({ logs: [buildLog(overrides)], ...options })
  await pressControl(/^Seen by eye/)
  return services
}

describe('a new log', () => {
  test('stores every field, with the category of its evening', async () => {
    const services = await openNewLog()

    await selectInstant(services, /^Time/, '2027-02-07T18:35:00+03:00')
    await selectOption('Result', 'optics')
    await selectOption('Optics', 'telescope')
    await pressControl('Very clear, 5 of 5', 'radio')
    await enterText('Notes', 'Thin haze')
    await pressControl('Save')

    expect(await readStoredLogs(services)).toMatchObject([
      {
        placeId: MAKKAH.id,
        observedAt: CRESCENT_TIME_MS,
        result: 'optics',
        optics: 'telescope',
        skyCondition: 5,
        notes: 'Thin haze',
        category: 'B',
      },
    ])
  })

  test('starts at the time of the clock', async () => {
    const services = await openNewLog()

    await selectOption('Result', 'not_seen')
    await pressControl('Save')

    expect(await readStoredLogs(services)).toMatchObject([{ observedAt: NOW_MS }])
  })

  test('is stored once after a double tap on Save', async () => {
    const services = await openNewLog()
    await selectOption('Result', 'not_seen')

    await pressButtonTwice('Save')

    expect(await readStoredLogs(services)).toHaveLength(1)
  })

  test('stays in the list when the write fails, and the failure is shown', async () => {
    const services = await openNewLog()
    await selectOption('Result', 'clouded')
    await setDeviceState(services, { isStorageFailing: true })

    await pressControl('Save')

    expect(screen.getByRole('button', { name: /^Clouded out/ })).toBeOnTheScreen()
    expect(screen.getByText(/could not be saved to the phone/)).toBeOnTheScreen()
  })
})

describe('invalid input', () => {
  test('a log needs a result', async () => {
    const services = await openNewLog()

    await pressControl('Save')

    expect(screen.getByText('Choose what you saw.')).toBeOnTheScreen()
    expect(await readStoredLogs(services)).toEqual([])
  })

  test('"Seen with optics" needs an optic', async () => {
    await openStoredLog()

    await selectOption('Result', 'optics')
    await pressControl('Save')

    expect(screen.getByText(/needs binoculars or a telescope/)).toBeOnTheScreen()
  })

  test('a future time shows an error at once, and is not saved', async () => {
    const services = await openStoredLog()

    await selectInstant(services, /^Time/, '2027-02-07T19:31:00+03:00')
    expect(screen.getByText(/in the future/)).toBeOnTheScreen()
    await pressControl('Save')

    expect(await readStoredLogs(services)).toEqual([buildLog()])
  })

  test('notes that are too long are refused and kept', async () => {
    const notes = 'x'.repeat(1001)
    await openStoredLog()

    await enterText('Notes', notes)
    await pressControl('Save')

    expect(screen.getByText('Shorten the notes to 1,000 characters.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes)
  })

  test('an error among the report details expands them', async () => {
    await openStoredLog({ firstSeenEyeAt: CRESCENT_TIME_MS })

    await selectOption('Result', 'not_seen')
    await pressControl('Save')

    expect(screen.getByText(/The result is not “Seen by eye”/)).toBeOnTheScreen()
  })
})

describe('a stored log', () => {
  test('keeps its instant and category when only the notes change', async () => {
    const fields = { observedAt: CRESCENT_TIME_MS + 42_500, category: 'C' }
    const services = await openStoredLog(fields)

    await enterText('Notes', 'Edited')
    await pressControl('Save')

    expect(await readStoredLogs(services)).toMatchObject([{ ...fields, notes: 'Edited' }])
  })

  test('takes the category of a new date', async () => {
    const services = await openStoredLog()

    await selectInstant(services, /^Date/, '2027-02-05T12:00:00+03:00')
    expect(screen.getByText('Moon not in the evening sky')).toBeOnTheScreen()
    await pressControl('Save')

    expect(await readStoredLogs(services)).toMatchObject([
      { observedAt: Date.parse('2027-02-05T18:35:00+03:00'), category: 'none' },
    ])
  })

  test('keeps its local time at a place in another zone', async () => {
    const services = await openStoredLog(
      { observedAt: Date.parse('2027-01-09T17:00:00+03:00') },
      { places: [MAKKAH, LONDON] }
    )

    await pressControl(/^Place/)
    await pressControl(/^London/, 'radio')
    await pressControl('Save')

    expect(await readStoredLogs(services)).toMatchObject([
      { placeId: LONDON.id, observedAt: Date.parse('2027-01-09T17:00:00+00:00') },
    ])
  })

  test('can be edited while its place is unreadable', async () => {
    const places = [MAKKAH, { ...LONDON, lat: 'north' }]
    const services = await openStoredLog({ placeId: LONDON.id }, { places })

    await enterText('Notes', 'Edited')
    await pressControl('Save')

    expect(await readStoredLogs(services)).toMatchObject([{ placeId: LONDON.id, notes: 'Edited' }])
  })

  test('stores the report details', async () => {
    const services = await openStoredLog({ lastSeenAt: CRESCENT_TIME_MS })

    await pressControl(/^Report details/)
    await selectInstant(services, /^First seen by eye/, '2027-02-07T18:31:00+03:00')
    await pressControl('Clear “Last seen”')
    await enterText('Number of witnesses', '٣')
    await pressControl('Save')

    expect(await readStoredLogs(services)).toMatchObject([
      {
        firstSeenEyeAt: Date.parse('2027-02-07T18:31:00+03:00'),
        lastSeenAt: null,
        witnessCount: 3,
      },
    ])
  })

  test('stays when its deletion is cancelled', async () => {
    const services = await openStoredLog()

    await pressControl('Delete log')
    await pressControl('Cancel')

    expect(await readStoredLogs(services)).toHaveLength(1)
  })

  test('can be deleted as the last user of an unsaved place', async () => {
    const places = [MAKKAH, { ...LONDON, isSaved: false }]
    await openStoredLog({ placeId: LONDON.id }, { places })

    await pressControl('Delete log')
    await pressControl('Delete')

    expect(screen.getByText('No observations yet')).toBeOnTheScreen()
  })
})

test.each([
  ['2027-02-07T12:00:00+03:00', /The Moon was below the horizon at 19:30/],
  ['2027-02-05T12:00:00+03:00', /no new crescent yet: the new moon falls on Sat 6 Feb, 18:5\d/],
])(
  'an impossible sighting on %s shows a warning and is saved',
  async (isoDate, expectedWarning) => {
    const services = await openNewLog()

    await selectInstant(services, /^Date/, isoDate)
    await selectOption('Result', 'naked_eye')
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen()
    await pressControl('Save')

    expect(await readStoredLogs(services)).toHaveLength(1)
  }
)

describe('leaving the editor', () => {
  test('asks first when something has changed', async () => {
    await openStoredLog()
    await enterText('Notes', 'Edited')

    await pressControl('Back')
    await pressControl('Keep editing')

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Edited')
  })

  test('Discard closes it and keeps the stored log', async () => {
    const services = await openStoredLog()
    await enterText('Notes', 'Edited')
    await pressControl('Back')

    await pressControl('Discard')

    expect(screen.queryByText('Edit log')).toBeNull()
    expect(await readStoredLogs(services)).toEqual([buildLog()])
  })

  test('does not ask when nothing has changed', async () => {
    await openStoredLog()

    await pressControl('Back')

    expect(screen.queryByText('Edit log')).toBeNull()
  })
})
