import { Skia } from '@shopify/react-native-skia'
import {
  describeEvening,
  describePlacePosition,
  listEveningStats,
} from '../../localization/eveningText'
import { listEveningEvents } from '../../utils/eveningEvents'
import { layoutCaption } from '../drawing/caption'
import { drawLabel } from '../drawing/labels'
import { renderImage } from '../drawing/renderImage'
import { colors } from '../theme'
import { drawHorizon, HORIZON_HEIGHT } from './drawHorizon'

const WIDTH = 400
const SCALE = 3
const PADDING = 18
const LINE_GAP = 4

function layoutHeader({ place, evening, scene }, createLabel, formatters) {
  const { formatDate, formatHijriDate, t } = formatters
  const maxWidth = WIDTH - 2 * PADDING
  const dates = t('plan.image.dates', {
    date: formatDate(evening.date, { isLong: true, hasYear: true }),
    hijriDate: formatHijriDate(evening.date, { hasYear: true }),
  })
  return [
    createLabel(place.name, { size: 24, weight: 'semibold', maxWidth }),
    createLabel(dates, { size: 13, maxWidth }),
    createLabel(describePlacePosition(place, scene.timeMs, formatters), {
      size: 12,
      color: colors.textSoft,
      maxWidth,
    }),
  ]
}

function listCaptionLines({ place, evening }, detail, formatters) {
  const { t, formatEveningTime } = formatters
  const times = listEveningEvents(evening).map(({ name, timeMs }) => ({
    label: t(`evening.${name}`),
    value: formatEveningTime(timeMs, place.timeZone, evening.date),
  }))
  const joinFigures = (figures) =>
    figures.map(({ label, value }) => `${label} ${value}`.replaceAll(' ', '\u00a0')).join(' · ')
  return [detail, joinFigures(times), joinFigures(listEveningStats(evening, formatters))].filter(
    Boolean
  )
}

/** The briefing for a group: the horizon, place, dates, times and category, as JPEG bytes. */
export function renderPlanImage(plan, { createLabel, formatters, isRtl }) {
  const headerLabels = layoutHeader(plan, createLabel, formatters)
  const headerHeight = headerLabels.reduce((sum, label) => sum + label.height + LINE_GAP, PADDING)
  const captionTop = headerHeight + HORIZON_HEIGHT
  const { headline, detail } = describeEvening(plan.place, plan.evening, formatters)
  const caption = layoutCaption(createLabel, {
    title: headline,
    lines: listCaptionLines(plan, detail, formatters),
    category: plan.evening.category,
    width: WIDTH,
    isRtl,
  })

  return renderImage(
    { width: WIDTH, height: captionTop + caption.height, scale: SCALE },
    (canvas) => {
      canvas.clear(Skia.Color(colors.background))
      drawHorizon(canvas, plan.scene, { width: WIDTH, headerHeight, createLabel, formatters })
      let y = PADDING
      for (const label of headerLabels) {
        drawLabel(canvas, label, isRtl ? WIDTH - PADDING : PADDING, y, isRtl ? 1 : 0)
        y += label.height + LINE_GAP
      }
      caption.draw(canvas, captionTop)
    }
  )
}
