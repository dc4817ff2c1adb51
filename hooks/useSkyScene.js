import { useMemo } from 'react'
import { DAY_MS } from '../utils/dates'
import { computeDeclinationDeg } from '../utils/sky/declination'
import { computeSkyScene, isSunInSight } from '../utils/sky/skyScene'

/** The sky at `place` for `skyTime`, a result of `useSkyTime`. */
export function useSkyScene(place, { evening, timeMs, nowMs }) {
  const dayStartMs = Math.floor(nowMs / DAY_MS) * DAY_MS
  return {
    scene: useMemo(() => computeSkyScene(place, evening, timeMs), [place, evening, timeMs]),
    declinationDeg: useMemo(() => computeDeclinationDeg(place, dayStartMs), [place, dayStartMs]),
    // A preview of the evening points the user at the part of the sky where the real Sun may be.
    hasSunWarning: isSunInSight(place, nowMs) || isSunInSight(place, timeMs),
  }
}
