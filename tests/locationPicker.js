import { act, screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { projectPosition, WORLD_VIEWPORT } from '../components/worldMap/viewport'
import { advanceTime, pressControl, renderApp } from './renderApp'

/** Starts the app with the options of `renderApp`, and opens the Location Picker from Plan. */
export async function openLocationPicker(options) {
  const services = await renderApp(options)
  await pressControl('Change location')
  return services
}

/** Taps `position` on the picker's land outline, which must show the whole world. */
export async function tapOutlineMap(position) {
  const frame = screen.getByRole('img', { name: /^Outline map/ }).children[0].props.style
  const point = projectPosition(frame, WORLD_VIEWPORT, position)
  act(() => fireGestureHandler(getByGestureTestId('world-map-tap'), [point]))
  await advanceTime()
}

/** The stored records whose keys start with `keyPrefix`, such as 'place:'. */
export async function readStoredRecords({ storage }, keyPrefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix))
  return (await storage.multiGet(keys)).map(([, value]) => JSON.parse(value))
}
