import { computeMoonAppearance } from '../astronomy/moonAppearance'
import { computeMoonPosition, computeSunPosition } from '../astronomy/positions'
import { drawMoonPhase } from '../components/drawing/drawMoonPhase'
import { createVerticalGradientPaint } from '../components/drawing/gradients'
import { renderImage } from '../components/drawing/renderImage'
import { computeSkyColors } from '../components/drawing/skyColors'
import { createAppStore } from '../store/createAppStore'
import { addDays } from '../utils/dates'
import { computeEvening, getViewingTime } from '../utils/evening'
import { getLocalDate, roundToMinute } from '../utils/localTime'
import { findNextFirstCrescent, listLunations } from '../utils/lunations'
import { computeFireTime, DEFAULT_OFFSET_MIN } from '../utils/reminders'

const PLACE_DRAFTS = [
  { name: 'Makkah', lat: 21.4225, lon: 39.8262, elevationM: 277, timeZone: 'Asia/Riyadh' },
  { name: 'Taif ridge', lat: 21.3578, lon: 40.2783, elevationM: 2000, timeZone: 'Asia/Riyadh' },
  {
    name: 'Signal Hill',
    lat: -33.9175,
    lon: 18.4028,
    elevationM: 350,
    timeZone: 'Africa/Johannesburg',
  },
]

// `lunationIndex` counts back from the latest first crescent, and `dayOffset` from its evening.
const SAMPLE_LOGS = [
  {
    placeIndex: 0,
    lunationIndex: 0,
    dayOffset: 0,
    hasCapture: true,
    fields: {
      result: 'optics',
      optics: 'binoculars',
      skyCondition: 4,
      witnessCount: 3,
      notes: 'Found in 10×50 binoculars, just above the haze.',
    },
  },
  {
    placeIndex: 1,
    lunationIndex: 1,
    dayOffset: 0,
    hasCapture: true,
    fields: { result: 'naked_eye', skyCondition: 5, notes: 'Very clear after the afternoon rain.' },
  },
  {
    placeIndex: 1,
    lunationIndex: 1,
    dayOffset: -1,
    fields: { result: 'not_seen', optics: 'telescope', skyCondition: 3 },
  },
  { placeIndex: 0, lunationIndex: 2, dayOffset: 0, fields: { result: 'clouded', skyCondition: 1 } },
]

const HISTORY_DAY_COUNT = 120
const HISTORY_LUNATION_COUNT = 5
const CAPTURE_SIZE = { width: 390, height: 520, scale: 2 }
const CAPTURE_MOON_RADIUS = 70

/** The dates of the first crescents before `today`, latest first. */
function listPastCrescentDates(place, today) {
  return listLunations(place, addDays(today, -HISTORY_DAY_COUNT), HISTORY_LUNATION_COUNT, 0)
    .map((lunation) => lunation.firstCrescent.date)
    .filter((date) => date < today)
    .reverse()
}

function renderSampleCapture(place, timeMs) {
  const { width, height } = CAPTURE_SIZE
  const skyColors = computeSkyColors(computeSunPosition(place, timeMs).altitudeDeg)

  return renderImage(CAPTURE_SIZE, (canvas) => {
    canvas.drawPaint(createVerticalGradientPaint({ bottom: height, colors: skyColors }))
    drawMoonPhase(canvas, {
      ...computeMoonAppearance(place, timeMs),
      x: width / 2,
      y: height / 2,
      radius: CAPTURE_MOON_RADIUS,
    })
  })
}

function addCapture(store, place, timeMs, category) {
  const { altitudeDeg, azimuthDeg } = computeMoonPosition(place, timeMs)
  return store.getState().addCapture(renderSampleCapture(place, timeMs), {
    placeId: place.id,
    timeMs,
    isPreview: false,
    moonAltDeg: altitudeDeg,
    moonAzDeg: azimuthDeg,
    category,
  })
}

async function addLogs(store, places, today) {
  for (const [index, sample] of SAMPLE_LOGS.entries()) {
    const id = `sample-log-${index}`
    if (store.getState().logs[id]) continue
    const place = places[sample.placeIndex]
    const crescentDate = listPastCrescentDates(place, today)[sample.lunationIndex]
    const evening = computeEvening(place, addDays(crescentDate, sample.dayOffset))
    const observedAt = roundToMinute(getViewingTime(evening))
    const captureIds = sample.hasCapture
      ? [(await addCapture(store, place, observedAt, evening.category)).id]
      : []
    await store
      .getState()
      .saveLog({ id, placeId: place.id, observedAt, captureIds, ...sample.fields })
  }
}

function addReminder(store, place, today) {
  const evening = findNextFirstCrescent(place, addDays(today, 1), 0).firstCrescent
  return store.getState().saveReminder({
    id: 'sample-reminder',
    placeId: place.id,
    date: evening.date,
    offsetMin: DEFAULT_OFFSET_MIN,
    note: 'Bring the tripod',
    fireAt: computeFireTime(evening, DEFAULT_OFFSET_MIN),
  })
}

/**
 * Adds places, logs of the last three crescents and a reminder for the next one to the storage of
 * `services`. Existing records stay, and a second call adds nothing. A running app must restart.
 */
export async function addSampleData(services) {
  const store = createAppStore(services)
  await store.getState().load()

  const places = []
  for (const draft of PLACE_DRAFTS) {
    const existingPlace = Object.values(store.getState().places).find(
      (place) => place.lat === draft.lat && place.lon === draft.lon
    )
    places.push(await store.getState().savePlace(existingPlace ?? draft))
  }
  const [homePlace] = places
  const today = getLocalDate(services.clock.now(), homePlace.timeZone)

  if (!store.getState().appState.onboarded) await store.getState().activatePlace(homePlace)
  await addLogs(store, places, today)
  await addReminder(store, homePlace, today)
}
