import { screen } from '@testing-library/react-native'
import { CAPE_TOWN, TROMSO } from '../tests/records'
import { pressControl, renderApp } from '../tests/renderApp'

async function openYearAhead(options) {
  await renderApp(options)
  await pressControl(/^Year ahead/)
}

function expectPlanDate(dateText) {
  const name = new RegExp(`^Choose a date.* ${dateText}`)
  expect(screen.getByRole('button', { name })).toBeOnTheScreen()
}

test('lists 12 lunations from today, whatever the plan date', async () => {
  await openYearAhead({ appState: { planDate: '2030-06-01' } })

  const rows = screen.getAllByLabelText(/, New moon /)

  expect(rows).toHaveLength(12)
  expect(rows[0]).toHaveAccessibleName(
    'Ramadan 1448, Sun 7 Feb, Category B, Seen in perfect conditions, New moon Sat 6 Feb, 18:56'
  )
})

test('a press plans the first crescent', async () => {
  await openYearAhead()

  await pressControl(/^Shawwal 1448/)

  expectPlanDate('9 Mar')
})

test('offers the first evening in A or B only after a crescent in C', async () => {
  await openYearAhead({ places: [CAPE_TOWN] })

  expect(screen.getAllByText(/^Easier on/)).toHaveLength(1)
  expect(screen.getByLabelText(/^Dhu al-Hijjah 1448, Fri 7 May, Category C/)).toBeOnTheScreen()
})

test('a press plans the easier evening', async () => {
  await openYearAhead({ places: [CAPE_TOWN] })

  await pressControl(/^Easier on Sat 8 May/)

  expectPlanDate('8 May')
})

test('a lunation in the polar day keeps its row and is not a button', async () => {
  await openYearAhead({ places: [TROMSO] })

  expect(screen.getByLabelText(/^Safar 1449, No crescent evening/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Safar 1449/ })).toBeNull()
})

test('says where the supported range ends', async () => {
  await openYearAhead({ device: { nowMs: Date.parse('2100-10-20T12:00Z') } })

  expect(screen.getAllByLabelText(/, New moon /)).toHaveLength(2)
  expect(screen.getByText('Moonrim calculates up to the end of 2100.')).toBeOnTheScreen()
})
