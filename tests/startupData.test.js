import { screen } from '@testing-library/react-native'
import { renderApp, renderNewApp } from './renderApp'

function mockRefuseLoad(name) {
  throw new Error(`${name} was loaded at start-up`)
}

jest.mock('../assets/geodata/cities.json', () => mockRefuseLoad('cities.json'))
jest.mock('../assets/geodata/land.json', () => mockRefuseLoad('land.json'))
jest.mock('@photostructure/tz-lookup', () => mockRefuseLoad('tz-lookup'))

test.each([
  ['Onboarding', renderNewApp, 'Pick on map'],
  ['Plan', renderApp, 'Change location'],
])('%s opens without loading the geographic data', async (_name, startApp, buttonName) => {
  await startApp()

  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen()
})
