import { screen } from '@testing-library/react-native'
import { advanceTime, openTab, pressControl, renderApp, setDeviceState } from '../tests/renderApp'
import * as moonDay from '../utils/moonDay'
import * as skyScene from '../utils/sky/skyScene'

afterEach(() => jest.restoreAllMocks())

describe.each([
  ['Sky', skyScene, 'computeSkyScene'],
  ['Moon', moonDay, 'computeMoonState'],
])('the hidden %s tab', (tabName, module, functionName) => {
  async function renderHiddenTab() {
    const services = await renderApp({ device: { nowMs: Date.parse('2027-02-07T18:20+03:00') } })
    await openTab(tabName)
    await openTab('Plan')
    return { services, computeSpy: jest.spyOn(module, functionName) }
  }

  test('computes nothing as the clock advances', async () => {
    const { services, computeSpy } = await renderHiddenTab()

    await setDeviceState(services, { nowMs: Date.parse('2027-02-07T18:25+03:00') })
    await advanceTime(1000)

    expect(computeSpy).not.toHaveBeenCalled()
  })

  test('computes a new plan date only when it is shown again', async () => {
    const { computeSpy } = await renderHiddenTab()

    await pressControl('Next day')
    expect(computeSpy).not.toHaveBeenCalled()

    await openTab(tabName)
    expect(screen.getByText(/^Mon 8 Feb/)).toBeOnTheScreen()
  })
})
