// The sentences of the Moon tab. `moonState` is a result of `computeMoonState`.

const DEGREES_PER_CLOCK_HOUR = 30
const PHASES_WITHOUT_BRIGHT_LIMB = ['new_moon', 'full_moon']

export function describeMoonImage(place, moonState, { t, formatIllumination }) {
  const { phaseName, illumPct, brightLimbDeg } = moonState
  const hasBrightLimb = !PHASES_WITHOUT_BRIGHT_LIMB.includes(phaseName)
  return t(hasBrightLimb ? 'moon.tiltedImageLabel' : 'moon.imageLabel', {
    place: place.name,
    phase: t(`moon.phases.${phaseName}`),
    illumination: formatIllumination(illumPct),
    hour: Math.round(brightLimbDeg / DEGREES_PER_CLOCK_HOUR) || 12,
  })
}

export function describeAltitudeCurve(place, { timeMs, altitudeDeg }, formatters) {
  const { t, formatTime, formatAngle } = formatters
  return t(`moon.curveLabels.${altitudeDeg < 0 ? 'below' : 'above'}`, {
    time: formatTime(timeMs, place.timeZone),
    altitude: formatAngle(Math.abs(altitudeDeg), 0),
  })
}
