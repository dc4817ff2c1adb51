import { act, screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { projectPosition, WORLD_VIEWPORT } from '../components/worldMap/viewport'
import { advanceTime } from './renderApp'

/** Taps `position` on the map with the accessible `name`, which must show the whole world. */
export async function tapWorldMap(name, position) {
  const frame = screen.getByRole('img', { name }).children[0].props.style
  const point = projectPosition(frame, WORLD_VIEWPORT, position)
  act(() => fireGestureHandler(getByGestureTestId('world-map-tap'), [point]))
  await advanceTime()
}
