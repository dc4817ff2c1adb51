import { useEffect, useEffectEvent, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import {
  clampViewport,
  isInsideFrame,
  MIN_ZOOM,
  panViewport,
  projectPosition,
  unprojectPoint,
  WORLD_VIEWPORT,
  zoomViewport,
} from './viewport'

const MOVE_DURATION_MS = 280
/** Below the threshold of a scroll view, so that a drag on the map moves the map. */
const MIN_PAN_DISTANCE = 6

/**
 * Pan, pinch and tap. `viewport` is a shared value that follows the fingers on the UI thread, and
 * `settledViewport` is React state that holds where it comes to rest.
 */
export function useMapViewport({ frame, focus, onPress }) {
  const viewport = useSharedValue(WORLD_VIEWPORT)
  const [settledViewport, setSettledViewport] = useState(WORLD_VIEWPORT)

  function reportSettled() {
    'worklet'
    scheduleOnRN(setSettledViewport, viewport.get())
  }

  function moveTo(target) {
    const nextViewport = clampViewport(frame, target)
    viewport.set(
      withTiming(nextViewport, { duration: MOVE_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(setSettledViewport, nextViewport)
      })
    )
    return nextViewport
  }

  /** Centres on `anchor`, a position or undefined, when it is in view. */
  function zoomBy(factor, anchor) {
    const isAnchorVisible =
      anchor && isInsideFrame(frame, projectPosition(frame, settledViewport, anchor))
    const { lat, lon } = isAnchorVisible ? anchor : settledViewport
    // Settles at once, so that a second press during the movement adds a whole step.
    setSettledViewport(moveTo({ lat, lon, zoom: settledViewport.zoom * factor }))
  }

  const moveToFocus = useEffectEvent(() => moveTo(focus))
  useEffect(() => {
    if (focus) moveToFocus()
  }, [focus])

  // While the whole world fits there is nothing to pan, and a drag scrolls the screen instead.
  const pan = Gesture.Pan()
    .enabled(settledViewport.zoom > MIN_ZOOM)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      viewport.set(panViewport(frame, viewport.get(), changeX, changeY))
    })
    .onEnd(reportSettled)
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      viewport.set(zoomViewport(frame, viewport.get(), scaleChange, { x: focalX, y: focalY }))
    })
    .onEnd(reportSettled)
  const tap = Gesture.Tap()
    .withTestId('world-map-tap')
    .runOnJS(true)
    .maxDistance(MIN_PAN_DISTANCE * 2)
    .onEnd((point, isSuccess) => {
      if (isSuccess) onPress(unprojectPoint(frame, viewport.get(), point))
    })
  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)

  return { viewport, settledViewport, gesture, zoomBy }
}
