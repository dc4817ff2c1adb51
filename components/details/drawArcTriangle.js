// The right triangle that the Sun and the Moon make on the sky, to scale and never mirrored.
import { createLabelLayer } from '../drawing/createLabelLayer'
import { drawMoonPhase } from '../drawing/drawMoonPhase'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { colors } from '../theme'

export const ARC_TRIANGLE_HEIGHT = 196
export const ARC_COLORS = { arcl: colors.accentText, arcv: '#7dd3fc', daz: '#c4b5fd' }

/** Beyond this elongation, a flat triangle misrepresents the spherical one. */
export const MAX_TRIANGLE_ELONGATION_DEG = 45

const VERTICAL_INSET = 42
const SIDE_INSET = 104
const BODY_RADIUS = 11
const LABEL_GAP = BODY_RADIUS + 5

function layoutTriangle({ arcvDeg, dazDeg }, width, height) {
  const scale = Math.min(
    (height - 2 * VERTICAL_INSET) / Math.abs(arcvDeg),
    (width - 2 * SIDE_INSET) / Math.abs(dazDeg)
  )
  const halfWidth = (dazDeg * scale) / 2
  const halfHeight = (arcvDeg * scale) / 2
  const sun = { x: width / 2 + halfWidth, y: height / 2 + halfHeight }
  const moon = { x: width / 2 - halfWidth, y: height / 2 - halfHeight }
  return { sun, moon, corner: { x: moon.x, y: sun.y } }
}

/** The ends of each side, and the position of its label outside the triangle. */
function listSides({ sun, moon, corner }) {
  const center = { x: (sun.x + moon.x) / 2, y: (sun.y + moon.y) / 2 }
  const sunSide = sun.x >= moon.x ? 1 : -1
  const baseSide = sun.y >= moon.y ? 1 : -1
  return [
    {
      id: 'arcv',
      ends: [moon, corner],
      label: {
        x: moon.x - sunSide * LABEL_GAP,
        y: center.y,
        anchorX: (1 + sunSide) / 2,
        anchorY: 0.5,
      },
    },
    {
      id: 'daz',
      ends: [sun, corner],
      label: {
        x: center.x,
        y: sun.y + baseSide * LABEL_GAP,
        anchorX: 0.5,
        anchorY: (1 - baseSide) / 2,
      },
    },
    {
      id: 'arcl',
      ends: [sun, moon],
      label: {
        x: center.x + (sunSide * LABEL_GAP) / 2,
        y: center.y - (baseSide * LABEL_GAP) / 2,
        anchorX: (1 - sunSide) / 2,
        anchorY: (1 + baseSide) / 2,
      },
    },
  ]
}

export function drawArcTriangle(canvas, details, { width, height, createLabel, formatters }) {
  const { t, formatAngle } = formatters
  const { geocentric } = details.instants.at(-1)
  const triangle = layoutTriangle(geocentric, width, height)
  const labels = createLabelLayer(createLabel, width)

  for (const { id, ends, label } of listSides(triangle)) {
    const [start, end] = ends
    const color = ARC_COLORS[id]
    canvas.drawLine(start.x, start.y, end.x, end.y, createStrokePaint(color, 2))
    const text = t('details.namedValue', {
      name: t(`details.figures.symbols.${id}`),
      value: formatAngle(geocentric[`${id}Deg`]),
    })
    labels.addLabel(text, { size: 12, weight: 'semibold', color }, [label])
  }

  const { sun, moon } = triangle
  for (const { x, y } of [sun, moon]) {
    canvas.drawCircle(x, y, BODY_RADIUS + 3, createFillPaint(colors.panel))
  }
  canvas.drawCircle(sun.x, sun.y, BODY_RADIUS, createFillPaint(colors.sun))
  drawMoonPhase(canvas, { ...details.appearance, ...moon, radius: BODY_RADIUS })
  labels.draw(canvas)
}
