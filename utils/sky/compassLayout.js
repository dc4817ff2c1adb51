// The ticks and labels along Sky's horizon, in the level frame of `projection.js`.
import { RADIANS_PER_DEGREE } from '../../astronomy/angles'
import { createLabelBox } from '../labelLayout'
import { convertToRadians } from './projection'

export const COMPASS_LABEL_STEP_DEG = 5
export const COMPASS_POINT_STEP_DEG = 45
export const HORIZON_LABEL_OFFSET = 10

const MINOR_TICK_LENGTH = 3
const MAJOR_TICK_LENGTH = 7

/** Compass points outrank tens of degrees, which outrank fives. */
function getLabelRank(azimuthDeg) {
  'worklet'
  if (azimuthDeg % COMPASS_POINT_STEP_DEG === 0) return 0
  return azimuthDeg % 10 === 0 ? 1 : 2
}

/**
 * `labels` has one entry for each `COMPASS_LABEL_STEP_DEG` from north. Returns `ticks`, the two ends
 * of each tick, and `labelBoxes`, most important first.
 */
export function layoutCompass(projection, horizonY, labels) {
  'worklet'
  if (Math.abs(horizonY) > projection.halfHeight) return { ticks: [], labelBoxes: [] }

  const horizonDistance = projection.focalLength / projection.cosAltitude
  const halfSpanDeg = Math.atan(projection.halfWidth / horizonDistance) / RADIANS_PER_DEGREE
  const firstDeg = Math.ceil(projection.azimuthDeg - halfSpanDeg)
  const ticks = []
  const boxesByRank = [[], [], []]

  for (let tickDeg = firstDeg; tickDeg <= projection.azimuthDeg + halfSpanDeg; tickDeg++) {
    const azimuthDeg = (tickDeg + 360) % 360
    const x = horizonDistance * Math.tan(convertToRadians(tickDeg - projection.azimuthDeg))
    const isMajor = azimuthDeg % COMPASS_LABEL_STEP_DEG === 0
    const length = isMajor ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH
    ticks.push({ x, y: horizonY }, { x, y: horizonY + length })
    if (isMajor) {
      const label = labels[azimuthDeg / COMPASS_LABEL_STEP_DEG]
      const box = createLabelBox(label, x, horizonY + HORIZON_LABEL_OFFSET, 0.5, 0)
      boxesByRank[getLabelRank(azimuthDeg)].push(box)
    }
  }
  return { ticks, labelBoxes: boxesByRank.flat() }
}
