// The Skia objects that `drawSky` needs. They are built on the JavaScript thread when the time, the
// language or the camera changes, so that a frame allocates no paint, shader or text.
import { createPicture, Skia } from '@shopify/react-native-skia'
import { COMPASS_LABEL_STEP_DEG, COMPASS_POINT_STEP_DEG } from '../../utils/sky/compassLayout'
import { MOON_RADIUS } from '../../utils/sky/skyLayout'
import { drawMoonPhase } from '../drawing/drawMoonPhase'
import { createRadialGradientPaint, createVerticalGradientPaint } from '../drawing/gradients'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { computeSkyColors } from '../drawing/skyColors'
import { applyOpacity, colors, SKY_STOP_POSITIONS } from '../theme'
import { GLOW_OPACITIES, STATUS_COLORS } from './skyTheme'

const SUN_GLOW_OPACITY = 0.22
const LABEL_BACKDROP_OPACITY = 0.6
const TRACK_DASH_INTERVALS = [2, 5]
const CASING_COLOR = 'rgba(0,0,0,0.35)'

export function createSkyLabels(createLabel, { t, formatAzimuth, formatCompassPoint }) {
  const createSkyLabel = (text, options) => createLabel(text, { hasShadow: true, ...options })
  const createCompassLabel = (azimuthDeg) =>
    azimuthDeg % COMPASS_POINT_STEP_DEG === 0
      ? createSkyLabel(formatCompassPoint(azimuthDeg), { weight: 'semibold' })
      : createSkyLabel(formatAzimuth(azimuthDeg), { color: colors.textSoft })
  return {
    moon: createSkyLabel(t('sky.moon'), { size: 13, weight: 'semibold' }),
    sun: createSkyLabel(t('sky.sun'), { color: colors.sun, weight: 'semibold' }),
    sunset: createSkyLabel(t('evening.sunset'), { color: colors.sun }),
    venus: createSkyLabel(t('evening.planets.venus'), { color: colors.planet }),
    mercury: createSkyLabel(t('evening.planets.mercury'), { color: colors.planet }),
    compass: Array.from({ length: 360 / COMPASS_LABEL_STEP_DEG }, (_, index) =>
      createCompassLabel(index * COMPASS_LABEL_STEP_DEG)
    ),
  }
}

export function createSkyPaints() {
  return {
    ground: createFillPaint(colors.ground),
    horizon: createStrokePaint(applyOpacity(colors.text, 0.45), 1),
    track: createStrokePaint(applyOpacity(colors.text, 0.6), 1.2, TRACK_DASH_INTERVALS),
    sunFill: createFillPaint(colors.sun),
    sunRing: createStrokePaint(colors.sun, 1.5),
    planetFill: createFillPaint(colors.planet),
    planetRing: createStrokePaint(colors.planet, 1),
    line: createStrokePaint(colors.text, 1.5),
    arrow: createStrokePaint(colors.text, 4),
    // Dark edges under the light strokes keep them visible against a bright camera image.
    lineCasing: createStrokePaint(CASING_COLOR, 3.5),
    arrowCasing: createStrokePaint(CASING_COLOR, 6),
    labelBackdrop: createFillPaint(applyOpacity(colors.background, LABEL_BACKDROP_OPACITY)),
    phaseBackdrop: createFillPaint(colors.toolbar),
    crosshair: {
      aligned: createStrokePaint(STATUS_COLORS.aligned, 2.5),
      close: createStrokePaint(STATUS_COLORS.close, 1.5),
      far: createStrokePaint(applyOpacity(STATUS_COLORS.far, 0.7), 1.5),
    },
  }
}

/** The gradients span one unit, and each frame scales them into position. */
function createGlowPaints(sunAltitudeDeg) {
  const skyColors = computeSkyColors(sunAltitudeDeg)
  return {
    twilight: createVerticalGradientPaint({
      bottom: 1,
      colors: skyColors.map((color, index) => applyOpacity(color, GLOW_OPACITIES[index])),
      positions: SKY_STOP_POSITIONS,
    }),
    sun: createRadialGradientPaint({
      radius: 1,
      colors: [SUN_GLOW_OPACITY, 0].map((opacity) => applyOpacity(skyColors.at(-1), opacity)),
    }),
  }
}

function recordMoonPhase(illumPct) {
  const bounds = Skia.XYWHRect(-2 * MOON_RADIUS, -2 * MOON_RADIUS, 4 * MOON_RADIUS, 4 * MOON_RADIUS)
  const phase = { x: 0, y: 0, radius: MOON_RADIUS, illumPct, brightLimbDeg: 0 }
  return createPicture((canvas) => drawMoonPhase(canvas, phase), bounds)
}

/** `labels` and `paints` come from the functions above, and outlive a change of `scene`. */
export function createSkyOverlay({ scene, viewport, isOverCamera, labels, paints }) {
  return {
    scene,
    viewport,
    isOverCamera,
    labels,
    paints,
    glowPaints: createGlowPaints(scene.sun.airlessAltitudeDeg),
    moonPicture: recordMoonPhase(scene.moon.illumPct),
  }
}
