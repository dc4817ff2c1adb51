// What the picker draws on the land outline: the pin, and city names to find one's way by.
import { Skia } from '@shopify/react-native-skia'
import { getCity, listCityIndexes } from '../../utils/places/cities'
import { drawLabel } from '../drawing/labels'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { colors } from '../theme'
import { projectPosition, unprojectPoint } from '../worldMap/viewport'

/** A teardrop with its tip at the origin. */
const PIN_PATH = 'M0 0C-3-7-9-11-9-18A9 9 0 1 1 9-18C9-11 3-7 0 0Z'
const PIN_HOLE = { y: -18, radius: 3.2 }
const PIN_OUTLINE_WIDTH = 3

const MIN_LABEL_ZOOM = 3
const MAX_CANDIDATE_COUNT = 120
const LABEL_SPACING = { x: 84, y: 26 }
/** Keeps a name inside the frame. */
const LABEL_INSETS = { top: 6, right: 32, bottom: 20, left: 32 }
const ZOOM_BUTTON_AREA = { width: 130, height: 68 }
const LABEL_OFFSET_Y = 3
const LABEL_STYLE = { size: 11, color: colors.textSoft, hasShadow: true }
const CITY_DOT_RADIUS = 1.75

function drawPin(canvas) {
  const path = Skia.Path.MakeFromSVGString(PIN_PATH)
  canvas.drawPath(path, createStrokePaint(colors.background, PIN_OUTLINE_WIDTH))
  canvas.drawPath(path, createFillPaint(colors.accentText))
  canvas.drawCircle(0, PIN_HOLE.y, PIN_HOLE.radius, createFillPaint(colors.background))
}

export function createPinSymbol({ lat, lon }) {
  return { lat, lon, draw: drawPin }
}

/** The largest cities in view whose names do not collide. */
function selectLabelledCities(frame, viewport, language) {
  const northWest = unprojectPoint(frame, viewport, { x: LABEL_INSETS.left, y: LABEL_INSETS.top })
  const southEast = unprojectPoint(frame, viewport, {
    x: frame.width - LABEL_INSETS.right,
    y: frame.height - LABEL_INSETS.bottom,
  })
  const bounds = {
    north: northWest.lat,
    west: northWest.lon,
    south: southEast.lat,
    east: southEast.lon,
  }
  const labelledCities = []
  for (const index of listCityIndexes(bounds).slice(0, MAX_CANDIDATE_COUNT)) {
    const city = getCity(index, language)
    const { x, y } = projectPosition(frame, viewport, city)
    const isColliding = labelledCities.some(
      (other) => Math.abs(other.x - x) < LABEL_SPACING.x && Math.abs(other.y - y) < LABEL_SPACING.y
    )
    const isUnderButtons = x < ZOOM_BUTTON_AREA.width && y > frame.height - ZOOM_BUTTON_AREA.height
    if (!isColliding && !isUnderButtons && !city.isDistrict) labelledCities.push({ ...city, x, y })
  }
  return labelledCities
}

export function createCitySymbols({ frame, viewport, language, createLabel }) {
  if (viewport.zoom < MIN_LABEL_ZOOM) return []
  return selectLabelledCities(frame, viewport, language).map(({ lat, lon, name }) => ({
    lat,
    lon,
    draw(canvas) {
      canvas.drawCircle(0, 0, CITY_DOT_RADIUS, createFillPaint(colors.textSoft))
      drawLabel(canvas, createLabel(name, LABEL_STYLE), 0, LABEL_OFFSET_Y, 0.5)
    },
  }))
}
