// Plan's picture of the horizon. The screen and the shared image both draw it with `drawHorizon`.
import { Skia } from '@shopify/react-native-skia'
import { createHorizonView } from '../../utils/plan/horizonView'
import { createLabelLayer } from '../drawing/createLabelLayer'
import { drawTwilightSky } from '../drawing/drawTwilightSky'
import { createVerticalGradientPaint } from '../drawing/gradients'
import { colors } from '../theme'
import {
  addMoonBelowLabel,
  drawMoon,
  drawPlanet,
  drawSun,
  drawSunsetPoint,
} from './drawHorizonBodies'
import { drawAltitudeScale, drawAzimuthScale } from './drawHorizonScales'

const SKY_HEIGHT = 138
const GROUND_HEIGHT = 32

/** The height of the picture below its header. */
export const HORIZON_HEIGHT = SKY_HEIGHT + GROUND_HEIGHT

/** Covers whatever was drawn below the horizon. */
function drawGround(canvas, { width, horizonY }) {
  const paint = createVerticalGradientPaint({
    top: horizonY,
    bottom: horizonY + GROUND_HEIGHT,
    colors: [colors.ground, colors.background],
  })
  canvas.drawRect(Skia.XYWHRect(0, horizonY, width, GROUND_HEIGHT), paint)
}

/** Paints `scene` on `width` points. The top `headerHeight` points are empty sky, for a header. */
export function drawHorizon(canvas, scene, { width, headerHeight, createLabel, formatters }) {
  const horizonY = headerHeight + SKY_HEIGHT
  const view = createHorizonView(scene, { width, skyHeight: SKY_HEIGHT, horizonY })
  const context = { view, formatters, labels: createLabelLayer(createLabel, width) }

  drawTwilightSky(canvas, scene.sun, view)
  if (scene.isMoonUp) drawMoon(canvas, scene, context)
  else addMoonBelowLabel(context)
  if (scene.sunsetAzimuthDeg !== null) drawSunsetPoint(canvas, scene.sunsetAzimuthDeg, context)
  else if (scene.sun.altitudeDeg > 0) drawSun(canvas, scene.sun, context)
  for (const planet of scene.planets) drawPlanet(canvas, planet, context)
  drawGround(canvas, view)
  drawAzimuthScale(canvas, context)
  drawAltitudeScale(canvas, context)
  context.labels.draw(canvas)
}
