import { screen, within } from '@testing-library/react-native'
import { buildPlace, NEW_YORK } from '../records'
import { renderApp } from '../renderApp'

test('check 2: the day before a conjunction reads "Moon not in the evening sky"', async () => {
  await renderApp({
    places: [buildPlace({ lat: 21.4, lon: 39.8 })],
    appState: { planDate: '2027-02-05' },
  })

  expect(screen.getByText('Moon not in the evening sky')).toBeOnTheScreen()
})

describe('check 3: two days after a new moon at a mid-latitude place', () => {
  beforeEach(() => renderApp({ places: [NEW_YORK], appState: { planDate: '2027-03-10' } }))

  test('the category is A or B', () => {
    const card = within(screen.getByTestId('visibility-card'))

    expect(card.getByLabelText(/^Category [AB]$/)).toBeOnTheScreen()
  })

  test('the lag is greater than 60 min', () => {
    expect(screen.getByTestId('visibility-card')).toHaveTextContent(/Lag2 h \d\d min/)
  })
})
