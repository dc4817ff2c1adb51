// The measured accuracy of astronomy/. Its tests hold each error to `limit`, and
// `npm run accuracy` prints them.
import * as fc from 'fast-check'
import { evaluateCriteria } from '../astronomy/criteria'
import { computeMoonAppearance } from '../astronomy/moonAppearance'
import { computePlanetPosition } from '../astronomy/planets'
import { computeMoonPosition, computeSunPosition } from '../astronomy/positions'
import { HOUR_MS, SECOND_MS } from '../astronomy/time'
import { computeEvening } from '../utils/evening'
import {
  computePositionErrorDeg,
  computeReferencePosition,
  createInstantArbitrary,
  observerArbitrary,
  readFixture,
  sampleValues,
} from './astronomyReference'

const SAMPLE_COUNT = 500

/** DE421 rows, each with the `evening` that the app computes for it. */
export const DE421_ROWS = readFixture('de421-evenings.csv').map((row) => ({
  ...row,
  evening: computeEvening(row, row.date),
}))

const crescentRows = DE421_ROWS.filter(({ category }) => category !== 'none')
const newCrescentRows = DE421_ROWS.filter((row) => row.evening.visibilityStatus === 'new_crescent')

// Later rows depend on a prediction of the Earth's rotation.
const positionRows = DE421_ROWS.filter(({ date }) => date < '2035')

function sampleObservations(endDate) {
  const timeMs = createInstantArbitrary(undefined, endDate)
  return sampleValues(fc.record({ observer: observerArbitrary, timeMs }), SAMPLE_COUNT)
}

function createTimeCheck(field) {
  return {
    quantity: `${field}, against DE421`,
    unit: 's',
    inputs: DE421_ROWS,
    computeError: (row) => (row.evening[field] - row[field]) / SECOND_MS,
  }
}

function createDe421PositionCheck(body, computePosition) {
  return {
    quantity: `${body} position, against DE421`,
    unit: '°',
    inputs: positionRows,
    computeError: (row) =>
      computePositionErrorDeg(computePosition(row, row.bestTime), {
        azimuthDeg: row[`${body}AzimuthDeg`],
        altitudeDeg: row[`${body}AltitudeDeg`],
      }),
  }
}

function createEnginePositionCheck(body, computePosition, endYear) {
  return {
    quantity: `${body} position, 1900–${endYear}, against astronomy-engine`,
    unit: '°',
    inputs: sampleObservations(`${endYear}-12-31`),
    computeError: ({ observer, timeMs }) =>
      computePositionErrorDeg(
        computePosition(observer, timeMs),
        computeReferencePosition(body, observer, timeMs)
      ),
  }
}

function createPlanetCheck(body) {
  const computePosition = (observer, timeMs) =>
    computePlanetPosition(body.toLowerCase(), observer, timeMs)
  return createEnginePositionCheck(body, computePosition, 2100)
}

export const ACCURACY_CHECKS = [
  { ...createDe421PositionCheck('sun', computeSunPosition), limit: 0.01 },
  { ...createDe421PositionCheck('moon', computeMoonPosition), limit: 0.01 },
  { ...createTimeCheck('sunset'), limit: 5 },
  { ...createTimeCheck('moonset'), limit: 15 },
  {
    quantity: 'age, against DE421',
    unit: 's',
    limit: 45,
    inputs: crescentRows,
    computeError: ({ evening, sunset, nearestConjunction }) =>
      (evening.ageHours * HOUR_MS - (sunset - nearestConjunction)) / SECOND_MS,
  },
  {
    quantity: 'Yallop q, against DE421',
    unit: '',
    limit: 0.003,
    inputs: crescentRows,
    computeError: ({ evening, q }) => evening.q - q,
  },
  {
    quantity: 'Odeh V, against DE421',
    unit: '',
    limit: 0.03,
    inputs: newCrescentRows,
    computeError: (row) => {
      const odeh = evaluateCriteria(row, row.evening).find(({ id }) => id === 'odeh')
      return odeh.margins[0].value - row.odehV
    },
  },
  {
    quantity: 'moon distance, against DE421',
    unit: 'km',
    limit: 20,
    inputs: DE421_ROWS,
    computeError: (row) => computeMoonAppearance(row, row.bestTime).distanceKm - row.distanceKm,
  },
  // astronomy-engine extrapolates ΔT, which displaces its Moon after the last observed year.
  { ...createEnginePositionCheck('Sun', computeSunPosition, 2100), limit: 0.01 },
  { ...createEnginePositionCheck('Moon', computeMoonPosition, 2025), limit: 0.01 },
  { ...createPlanetCheck('Venus'), limit: 0.05 },
  { ...createPlanetCheck('Mercury'), limit: 0.05 },
]

export function computeMaxError({ inputs, computeError }) {
  return Math.max(...inputs.map((input) => Math.abs(computeError(input))))
}
