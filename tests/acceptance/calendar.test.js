import { screen } from '@testing-library/react-native'
import { openTab, pressControl, renderApp } from '../renderApp'

test('check 4: a marked day of the Islamic view opens Plan on its Gregorian date', async () => {
  await renderApp({ appState: { planDate: '2027-02-11' } })
  await openTab('Moon')
  await pressControl('Calendar')

  await pressControl('Islamic', 'radio')
  await pressControl(/^30 Ramadan 1448.*First crescent, Category A/)

  expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected()
  expect(screen.getByRole('button', { name: /^Choose a date.* 9 Mar/ })).toBeOnTheScreen()
})
