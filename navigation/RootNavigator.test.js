import { screen } from '@testing-library/react-native'
import { openTab, renderApp, renderNewApp } from '../tests/renderApp'

test('an onboarded app opens on Plan', async () => {
  await renderApp()

  expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected()
})

test('pressing a tab selects it', async () => {
  await renderApp()

  await openTab('Log')

  expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected()
})

test('a new app shows no tabs before onboarding', async () => {
  await renderNewApp()

  expect(screen.queryByRole('tab')).toBeNull()
})
