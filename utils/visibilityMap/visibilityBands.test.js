import * as fc from 'fast-check'
import { computeMeanNoon } from '../../astronomy/time'
import { computeVisibility } from '../../astronomy/visibility'
import { MAKKAH } from '../../tests/records'
import { FINAL_STEP_DEG, generateVisibilityBands } from './visibilityBands'

/** A sixth of a point when the whole world is on screen. */
const TOLERANCE_DEG = 0.15

// Evenings 0 to 2 days after a conjunction, in each season and at both limits of the dates.
const DATES = ['1900-01-02', '2026-10-12', '2027-02-07', '2027-03-08', '2027-06-05', '2100-12-31']

function computeBands(date, markedPoint = MAKKAH) {
  const generator = generateVisibilityBands(date, FINAL_STEP_DEG, markedPoint)
  let step = generator.next()
  while (!step.done) step = generator.next()
  return step.value
}

function isInsideRings(rings, { lat, lon }) {
  const crossings = rings.flatMap((ring) =>
    ring.slice(1).filter(([endLon, endLat], index) => {
      const [startLon, startLat] = ring[index]
      const crossingLon = startLon + ((lat - startLat) * (endLon - startLon)) / (endLat - startLat)
      return startLat > lat !== endLat > lat && lon < crossingLon
    })
  )
  return crossings.length % 2 === 1
}

function getBandCategory({ regions, masks }, point) {
  if (!masks.every((rings) => isInsideRings(rings, point))) return 'none'
  return regions.find(({ rings }) => isInsideRings(rings, point)).category
}

function computeCategory(date, { lat, lon }) {
  return computeVisibility({ lat, lon }, computeMeanNoon(Date.parse(date), lon)).category
}

function isCategoryNearby(category, date, { lat, lon }) {
  const offsets = [0, -TOLERANCE_DEG, TOLERANCE_DEG]
  return offsets.some((latOffset) =>
    offsets.some(
      (lonOffset) =>
        computeCategory(date, { lat: lat + latOffset, lon: lon + lonOffset }) === category
    )
  )
}

const createDegreeArbitrary = (limitDeg) =>
  fc.integer({ min: -100 * limitDeg, max: 100 * limitDeg }).map((value) => value / 100)

describe.each(DATES)('the bands of %s', (date) => {
  const bands = computeBands(date)

  function assertAgreement(lonArbitrary) {
    const pointArbitrary = fc.record({ lat: createDegreeArbitrary(60), lon: lonArbitrary })
    fc.assert(
      fc.property(fc.noBias(pointArbitrary), (point) => {
        expect(isCategoryNearby(getBandCategory(bands, point), date, point)).toBe(true)
      }),
      { seed: 1, numRuns: 100 }
    )
  }

  test('agree with computeVisibility between the grid points', () => {
    assertAgreement(createDegreeArbitrary(180))
  })

  test('agree with computeVisibility on both sides of the date line', () => {
    assertAgreement(fc.constantFrom(-180, 180))
  })

  test('agree with computeVisibility along the edges of the masks', () => {
    const edgePoints = bands.masks
      .flat(2)
      .filter(([lon, lat], index) => index % 5 === 0 && Math.abs(lat) < 59 && Math.abs(lon) < 179)
      .flatMap(([lon, lat]) =>
        [-0.3, 0.3].map((offsetDeg) => ({ lat: lat + offsetDeg, lon: lon + offsetDeg }))
      )

    const mismatchedPoints = edgePoints.filter(
      (point) => !isCategoryNearby(getBandCategory(bands, point), date, point)
    )

    expect(mismatchedPoints).toEqual([])
  })

  test('have each letter in its own category', () => {
    const categories = bands.letters.map((letter) => computeCategory(date, letter))

    expect(bands.letters.map(({ category }) => category)).toEqual(categories)
  })
})

test('puts Makkah in band B on 2027-02-07, as astronomy-engine does', () => {
  expect(getBandCategory(computeBands('2027-02-07'), MAKKAH)).toBe('B')
})

test('letters every band when the whole world is 320 points wide', () => {
  const { letters } = computeBands('2027-02-07')

  const visibleLetters = letters.filter(({ minScale }) => minScale <= 320 / 360)

  expect(new Set(visibleLetters.map(({ category }) => category))).toEqual(new Set('ABCDEF'))
})

test('moves a letter away from the marked point', () => {
  const [firstLetter] = computeBands('2027-02-07').letters

  const [movedLetter] = computeBands('2027-02-07', firstLetter).letters

  const distanceDeg = Math.hypot(
    movedLetter.lat - firstLetter.lat,
    movedLetter.lon - firstLetter.lon
  )
  expect(distanceDeg).toBeGreaterThan(15)
})
