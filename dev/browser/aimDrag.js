const DEGREES_PER_PIXEL = 0.08
const MAX_ALTITUDE_DEG = 89

/** Turns the simulated phone by a pointer movement, in pixels to the right and downwards. */
export function turnAim(device, rightPx, downPx) {
  device.setState(({ aim }) => {
    const altitudeDeg = aim.altitudeDeg - downPx * DEGREES_PER_PIXEL
    return {
      aim: {
        ...aim,
        azimuthDeg: (aim.azimuthDeg + rightPx * DEGREES_PER_PIXEL + 360) % 360,
        altitudeDeg: Math.max(-MAX_ALTITUDE_DEG, Math.min(MAX_ALTITUDE_DEG, altitudeDeg)),
      },
    }
  })
}

/** Reports each movement of the pointer, from `pointerDownEvent` until it is released. */
export function trackDrag(pointerDownEvent, onMove) {
  const tracking = new AbortController()
  const options = { capture: true, signal: tracking.signal }
  let previousEvent = pointerDownEvent

  function handleMove(event) {
    onMove(event.clientX - previousEvent.clientX, event.clientY - previousEvent.clientY)
    previousEvent = event
  }

  window.addEventListener('pointermove', handleMove, options)
  window.addEventListener('pointerup', () => tracking.abort(), options)
  window.addEventListener('pointercancel', () => tracking.abort(), options)
}

/** Makes the sky follow a drag on the Sky screen. Returns the function that stops listening. */
export function listenForSkyDrag(device) {
  function handlePointerDown(event) {
    const isOnSky = event.target.closest('[data-testid="sky-view"]')
    const isOnControl = event.target.closest('[role="slider"], [role="button"]')
    if (isOnSky && !isOnControl) {
      trackDrag(event, (rightPx, downPx) => turnAim(device, -rightPx, -downPx))
    }
  }

  window.addEventListener('pointerdown', handlePointerDown, true)
  return () => window.removeEventListener('pointerdown', handlePointerDown, true)
}
