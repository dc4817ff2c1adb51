// The sentences of Sky, and the caption of its captures.
import { getVisibleBestTime } from '../utils/evening'
import { roundToMinute } from '../utils/localTime'
import { getCaptionTime } from '../utils/log/logs'
import { describeEvening } from './eveningText'

function formatMoonAngles({ altitudeDeg, azimuthDeg }, { formatAngle, formatAzimuth }) {
  return { altitude: formatAngle(altitudeDeg), azimuth: formatAzimuth(azimuthDeg) }
}

export function describeMoonPosition(moon, formatters) {
  return formatters.t('sky.time.moonPosition', formatMoonAngles(moon, formatters))
}

/** What a screen reader says for the sky picture. */
export function describeSkyScene({ moon, planets }, formatters) {
  const { t, formatDegrees } = formatters
  const planetSentences = planets.map(({ planet, moonSeparationDeg }) =>
    t('sky.description.planet', {
      planet: t(`evening.planets.${planet}`),
      separation: formatDegrees(moonSeparationDeg),
    })
  )
  return [t('sky.description.moon', formatMoonAngles(moon, formatters)), ...planetSentences].join(
    ' '
  )
}

function describeAim({ status, rightDeg, upDeg }, previewTime, { t, formatDegrees }) {
  if (status === 'aligned') {
    const step = previewTime
      ? t('sky.feedback.onPreviewTarget', { time: previewTime })
      : t('sky.feedback.onTarget')
    return { title: t('sky.feedback.aligned'), steps: [step] }
  }
  const turn = { direction: rightDeg < 0 ? 'left' : 'right', angleDeg: Math.abs(rightDeg) }
  const tilt = { direction: upDeg < 0 ? 'down' : 'up', angleDeg: Math.abs(upDeg) }
  const largerMove = turn.angleDeg >= tilt.angleDeg ? turn : tilt
  return {
    title:
      status === 'close'
        ? t('sky.feedback.close')
        : t(`sky.feedback.commands.${largerMove.direction}`),
    steps: [turn, tilt]
      .filter(({ angleDeg }) => angleDeg > 0)
      .map(({ direction, angleDeg }) =>
        t(`sky.feedback.steps.${direction}`, { angle: formatDegrees(angleDeg) })
      ),
  }
}

/**
 * `aim` is `{ status, rightDeg, upDeg }` in whole degrees, or null before the first sensor sample.
 * `previewTime` is the formatted time of a preview, and null in the live view.
 * `detail` and `note` may be empty, and `sentence` joins all of it for a screen reader.
 */
export function describeFeedback(aim, { isMoonUp, previewTime }, formatters) {
  const { t } = formatters
  const { title, steps } =
    aim === null
      ? { title: t('sky.feedback.waiting'), steps: [] }
      : describeAim(aim, previewTime, formatters)
  const note = isMoonUp ? '' : t('sky.feedback.belowHorizon')
  const sentence = formatters.formatList([title, ...steps, note])
  return { title, detail: steps.join(' · '), note, sentence }
}

/** 'Live', 'Preview', or 'Preview · Best time' in the minute of an event of `evening`. */
export function describeTimeMode({ isLive, timeMs, evening }, { t }) {
  if (isLive) return t('sky.time.live')
  const eventTimes = {
    bestTime: getVisibleBestTime(evening),
    sunset: evening.sunset,
    moonset: evening.moonset,
  }
  const event = Object.keys(eventTimes).find(
    (name) => eventTimes[name] !== null && roundToMinute(eventTimes[name]) === roundToMinute(timeMs)
  )
  return event
    ? t('sky.time.previewOfEvent', { event: t(`evening.${event}`) })
    : t('sky.time.preview')
}

/**
 * The `title` and `lines` of a capture that describes `scene` and was taken at `takenAtMs`. A `pose`
 * of null means that it shows the compass plot.
 */
export function describeCapture({ place, evening, scene, isPreview, takenAtMs, pose }, formatters) {
  const { t, formatClockDateTime, formatUtcOffset } = formatters
  const { category } = evening
  const timeMs = getCaptionTime({ isPreview, timeMs: scene.timeMs })
  const formatInstant = (instantMs) =>
    formatClockDateTime(instantMs, place.timeZone, { hasYear: true })
  const verdict = describeEvening(place, evening, formatters).headline
  return {
    title: isPreview ? t('capture.caption.previewTitle', { place: place.name }) : place.name,
    lines: [
      `${formatInstant(timeMs)} · ${formatUtcOffset(timeMs, place.timeZone)}`,
      describeMoonPosition(scene.moon, formatters),
      category === 'none' ? verdict : t('capture.caption.category', { category, verdict }),
      pose === null && t('capture.caption.magneticDial'),
      isPreview && t('capture.caption.previewNote', { dateTime: formatInstant(takenAtMs) }),
    ].filter(Boolean),
  }
}
