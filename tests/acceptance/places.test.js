import { act, screen } from '@testing-library/react-native'
import { advanceTime, pressControl, renderNewApp } from '../renderApp'
import { tapOutlineMap } from '../locationPicker'

const PIN = { lat: 21.4, lon: 39.8 }

async function openPickerOnFirstLaunch(device) {
  const services = await renderNewApp({ device: { timeZone: 'America/Los_Angeles', ...device } })
  await pressControl('Pick on map')
  return services
}

function expectPlanForPin() {
  expect(screen.getByText(/21\.40° N, 39\.80° E/)).toBeOnTheScreen()
  expect(screen.getByText('18:14')).toBeOnTheScreen()
  expect(screen.getByText('Seen in perfect conditions')).toBeOnTheScreen()
}

test('check 1: a pin on the map gives Plan its sunset and visibility card', async () => {
  const { map, device } = await openPickerOnFirstLaunch({ hasMapApiKey: true })

  act(() => map.simulatePinDrop(PIN))
  await advanceTime()
  await pressControl('Use')

  expectPlanForPin()
  expect(device.getState().permissionPrompts).toEqual([])
})

test('check 1: a pin on the offline outline does the same', async () => {
  await openPickerOnFirstLaunch({ isOnline: false })

  await tapOutlineMap(PIN)
  await pressControl('Use')

  expectPlanForPin()
})
