import { computeSeparationDeg, normalizeDeg, normalizeSignedDeg } from '../../astronomy/angles'

export const MAX_ALIGNED_OFFSET_DEG = 2
const MAX_CLOSE_OFFSET_DEG = 10

function applyTuningOffsets(pose, { azOffsetDeg, pitchOffsetDeg }) {
  return {
    azimuthDeg: normalizeDeg(pose.azimuthDeg + azOffsetDeg),
    altitudeDeg: pose.altitudeDeg + pitchOffsetDeg,
    rollDeg: pose.rollDeg,
  }
}

/** 'aligned', 'close' or 'far', for the great-circle angle between crosshair and Moon. */
export function classifyOffset(offsetDeg) {
  if (offsetDeg <= MAX_ALIGNED_OFFSET_DEG) return 'aligned'
  return offsetDeg <= MAX_CLOSE_OFFSET_DEG ? 'close' : 'far'
}

/** The shorter turn and the tilt that take `pose` to `target`. Left and down are negative. */
export function computeTurn(pose, target) {
  return {
    rightDeg: normalizeSignedDeg(target.azimuthDeg - pose.azimuthDeg),
    upDeg: target.altitudeDeg - pose.altitudeDeg,
  }
}

/** Where the phone points once `tuning` is applied to `sensorPose`, and how far off `moon` is. */
export function computeAim(sensorPose, tuning, moon) {
  const pose = applyTuningOffsets(sensorPose, tuning)
  const offsetDeg = computeSeparationDeg(pose, moon)
  return { pose, offsetDeg, status: classifyOffset(offsetDeg), ...computeTurn(pose, moon) }
}
