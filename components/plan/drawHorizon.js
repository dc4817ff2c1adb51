// Plan's picture of the horizon. The screen and the shared image both draw it with `drawHorizon`.
import { createHorizonView } from '../../utils/horizonView'
import { createLabelLayer } from './createLabelLayer'
import { drawGround, drawSky } from './drawHorizonBackdrop'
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

/** Paints `scene` on `width` points. The top `headerHeight` points are empty sky, for a header. */
export function drawHorizon(canvas, scene, { width, headerHeight, createLabel, formatters }) {
  const horizonY = headerHeight + SKY_HEIGHT
  const view = createHorizonView(scene, { width, skyHeight: SKY_HEIGHT, horizonY })
  const context = { view, formatters, labels: createLabelLayer(createLabel, width) }

  drawSky(canvas, scene, view)
  if (scene.isMoonUp) drawMoon(canvas, scene, context)
  else addMoonBelowLabel(context)
  if (scene.sunsetAzimuthDeg !== null) drawSunsetPoint(canvas, scene.sunsetAzimuthDeg, context)
  else if (scene.sun.altitudeDeg > 0) drawSun(canvas, scene.sun, context)
  for (const planet of scene.planets) drawPlanet(canvas, planet, context)
  drawGround(canvas, view, GROUND_HEIGHT)
  drawAzimuthScale(canvas, context)
  drawAltitudeScale(canvas, context)
  context.labels.draw(canvas)
}
