import { Skia } from '@shopify/react-native-skia'
import { describeMapImage, listLegendEntries } from '../../localization/mapText'
import { computeBoxLeft, drawCategoryBadge, layoutCaption } from '../drawing/caption'
import { drawLabel } from '../drawing/labels'
import { createStrokePaint } from '../drawing/paints'
import { renderImage } from '../drawing/renderImage'
import { colors } from '../theme'
import { drawMapScene } from '../worldMap/mapScene'
import { computeMapHeight, computeScale, WORLD_VIEWPORT } from '../worldMap/viewport'
import { createVisibilityScene } from './createVisibilityScene'
import { createBandPaths } from './drawBands'
import { drawNoneSwatch } from './drawNoneSwatch'

const WIDTH = 600
const SCALE = 3
const PADDING = 18
const GAP = 8
const KEY_SIZE = 20
const LEGEND_ROW_COUNT = 4
const LEGEND_COLUMN_WIDTH = (WIDTH - 2 * PADDING) / 2
const MAP_FRAME = {
  width: WIDTH,
  height: computeMapHeight(WIDTH),
}

// The image is a stack of blocks, each with a `height` and `draw(canvas, top)`.

function layoutHeading({ heading, subheading }, { createLabel, isRtl }) {
  const page = { width: WIDTH, isRtl }
  const maxWidth = WIDTH - 2 * PADDING
  const title = createLabel(heading, { size: 20, weight: 'semibold', maxWidth })
  const subtitle = createLabel(subheading, { size: 12, color: colors.textSoft, maxWidth })
  const subtitleOffset = PADDING + title.height + GAP / 2
  return {
    height: subtitleOffset + subtitle.height + PADDING,
    draw(canvas, top) {
      drawLabel(canvas, title, computeBoxLeft(page, PADDING, title.width), top + PADDING)
      drawLabel(
        canvas,
        subtitle,
        computeBoxLeft(page, PADDING, subtitle.width),
        top + subtitleOffset
      )
    },
  }
}

function layoutMap({ bands, point }, { createLabel }) {
  const scene = createVisibilityScene({
    paths: createBandPaths(bands),
    place: point.place,
    tappedPlace: null,
    scale: computeScale(MAP_FRAME, WORLD_VIEWPORT.zoom).x,
    createLabel,
  })
  return {
    height: MAP_FRAME.height,
    draw(canvas, top) {
      canvas.save()
      canvas.translate(0, top)
      drawMapScene(canvas, scene, MAP_FRAME, WORLD_VIEWPORT)
      canvas.restore()
    },
  }
}

function layoutLegend({ createLabel, formatters, isRtl }) {
  const page = { width: WIDTH, isRtl }
  const maxWidth = LEGEND_COLUMN_WIDTH - KEY_SIZE - 2 * GAP
  const entries = listLegendEntries(formatters).map(({ category, text }) => ({
    category,
    label: createLabel(text, { size: 13, maxWidth }),
  }))
  const rowHeight = Math.max(KEY_SIZE, ...entries.map(({ label }) => label.height)) + GAP
  const height = LEGEND_ROW_COUNT * rowHeight + 2 * PADDING - GAP

  function draw(canvas, top) {
    entries.forEach(({ category, label }, index) => {
      const inset = PADDING + Math.floor(index / LEGEND_ROW_COUNT) * LEGEND_COLUMN_WIDTH
      const y = top + PADDING + (index % LEGEND_ROW_COUNT) * rowHeight
      const key = { category, x: computeBoxLeft(page, inset, KEY_SIZE), y, size: KEY_SIZE }
      if (category === 'none') drawNoneSwatch(canvas, key)
      else drawCategoryBadge(canvas, createLabel, key)
      const labelLeft = computeBoxLeft(page, inset + KEY_SIZE + GAP, label.width)
      drawLabel(canvas, label, labelLeft, y + KEY_SIZE / 2, 0, 0.5)
    })
    canvas.drawLine(0, top + height, WIDTH, top + height, createStrokePaint(colors.hairline, 1))
  }

  return { height, draw }
}

/**
 * The whole world with its date, legend and the result at the marked point, as JPEG bytes. `map` is
 * `{ lunation, mapDate, bands, point }`, and `context` is `{ createLabel, formatters, isRtl }`.
 */
export function renderMapImage(map, context) {
  const { createLabel, formatters, isRtl } = context
  const texts = describeMapImage(map, formatters)
  const { category } = map.point.evening
  const blocks = [
    layoutHeading(texts, context),
    layoutMap(map, context),
    layoutLegend(context),
    layoutCaption(createLabel, { ...texts, category, width: WIDTH, isRtl }),
  ]
  const height = blocks.reduce((sum, block) => sum + block.height, 0)

  return renderImage({ width: WIDTH, height, scale: SCALE }, (canvas) => {
    canvas.clear(Skia.Color(colors.background))
    let top = 0
    for (const block of blocks) {
      block.draw(canvas, top)
      top += block.height
    }
  })
}
