import { screen, within } from '@testing-library/react-native'
import { TROMSO } from '../tests/records'
import { openTab, pressControl, renderApp } from '../tests/renderApp'

const CELL_LABEL_PATTERN = /^[^,]+ \d{4}, [^,]+ \d{4}, /

async function openCalendar(options) {
  const services = await renderApp(options)
  await openTab('Moon')
  await pressControl('Calendar')
  return services
}

async function openIslamicView(options) {
  const services = await openCalendar(options)
  await pressControl('Islamic', 'radio')
  return services
}

function getCell(datePattern) {
  return screen.getByLabelText(datePattern)
}

function listCellLabels() {
  return screen.getAllByLabelText(CELL_LABEL_PATTERN).map(({ props }) => props.accessibilityLabel)
}

test('opens on the Gregorian month of the plan date', async () => {
  await openCalendar({ appState: { planDate: '2028-02-11' } })

  expect(screen.getByText('February 2028')).toBeOnTheScreen()
  expect(listCellLabels()).toHaveLength(29)
})

test('the Islamic view runs from day 1 to day 30 of Ramadan', async () => {
  await openIslamicView({ appState: { planDate: '2027-02-11' } })

  const labels = listCellLabels()

  expect(labels).toHaveLength(30)
  expect(labels[0]).toMatch(/^1 Ramadan 1448, Monday 8 February 2027/)
  expect(labels[29]).toMatch(/^30 Ramadan 1448, Tuesday 9 March 2027/)
})

test('the Islamic view pages by Islamic months', async () => {
  await openIslamicView({ appState: { planDate: '2027-02-11' } })

  await pressControl('Next month')

  expect(screen.getByText('10 Mar – 7 Apr 2027')).toBeOnTheScreen()
  expect(listCellLabels()).toHaveLength(29)
})

test('no proxy date reaches a text, a label or an announcement', async () => {
  const { device } = await openIslamicView()
  const proxyYearPattern = /\b20[01]\d\b|\b202[0-6]\b/

  await pressControl('Next month')

  expect(screen.queryAllByText(proxyYearPattern)).toEqual([])
  expect(screen.queryAllByLabelText(proxyYearPattern)).toEqual([])
  expect(device.getState().announcements).toEqual(['Ramadan 1448'])
})

test('the day adjustment moves the Islamic month', async () => {
  await openIslamicView({ appState: { planDate: '2027-02-11', hijriAdjust: -1 } })

  expect(listCellLabels()[0]).toMatch(/^1 Ramadan 1448, Tuesday 9 February 2027/)
})

test('a first crescent shows its letter', async () => {
  await openCalendar()

  const cell = getCell(/^Sunday 7 February.*First crescent, Category B/)

  expect(within(cell).getByText('B')).toBeOnTheScreen()
})

test('only an evening in A to C has a dot', async () => {
  await openCalendar()

  expect(
    within(getCell(/^Tuesday 9 February.*Category A/)).getByTestId('visible-evening-dot')
  ).toBeOnTheScreen()
  expect(
    within(getCell(/^Friday 5 February.*No category/)).queryByTestId('visible-evening-dot')
  ).toBeNull()
})

test('today and the plan date are different cells', async () => {
  await openCalendar({ appState: { planDate: '2027-02-11' } })

  expect(getCell(/^Sunday 7 February.*Today/)).not.toBeSelected()
  expect(getCell(/^Thursday 11 February.*Plan date/)).toBeSelected()
})

test.each([
  [0, 'Sun'],
  [1, 'Mon'],
  [6, 'Sat'],
])('with firstWeekday %i the week starts on %s', async (firstWeekday, expectedTitle) => {
  await openCalendar({ device: { firstWeekday } })

  const [firstTitle] = screen.getAllByText(/^(Sun|Mon|Sat)$/, { includeHiddenElements: true })

  expect(firstTitle).toHaveTextContent(expectedTitle)
})

test('Go to today returns to the current month', async () => {
  await openCalendar({ appState: { planDate: '2031-08-01' } })

  await pressControl('Go to today')

  expect(screen.getByText('February 2027')).toBeOnTheScreen()
})

test('the picker jumps to a month of another year', async () => {
  await openIslamicView()

  await pressControl('Shaʿban 1448, choose a month and year')
  await pressControl('1448, choose a year')
  await pressControl('1450')
  await pressControl('Dhu al-Hijjah')

  expect(screen.getByText('Dhu al-Hijjah 1450')).toBeOnTheScreen()
})

test.each([
  ['1900-01-01', 'Previous month'],
  ['2100-12-31', 'Next month'],
])('in the Islamic month of %s, %s is disabled', async (planDate, name) => {
  await openIslamicView({ appState: { planDate } })

  expect(screen.getByRole('button', { name })).toBeDisabled()
})

test('a day before 1900 cannot be planned', async () => {
  await openIslamicView({ appState: { planDate: '1900-01-01' } })

  expect(getCell(/31 December 1899, Outside the years/)).toBeDisabled()
})

test('says that a polar lunation has no first crescent', async () => {
  await openCalendar({ places: [TROMSO], appState: { planDate: '2027-07-20' } })

  expect(screen.getByText('No Safar crescent here')).toBeOnTheScreen()
})

test.each(['Gregorian', 'Islamic'])(
  'the %s view says that the dates are an estimate',
  async (name) => {
    await openCalendar()

    await pressControl(name, 'radio')

    expect(screen.getByText(/^Islamic dates are an estimate/)).toBeOnTheScreen()
  }
)
