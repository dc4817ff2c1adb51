import { computeMeanNoon } from './time'
import { computeVisibility } from './visibility'
import { computeVisibilityGrid, createVisibilityGrid } from './visibilityGrid'

test('the grid covers 60° S to 60° N and every longitude, one row per latitude', () => {
  const { latitudes, longitudes, qValues } = computeVisibilityGrid('2027-02-07', 60)

  expect(latitudes).toEqual([-60, 0, 60])
  expect(longitudes).toEqual([-180, -120, -60, 0, 60, 120, 180])
  expect(qValues.map((row) => row.length)).toEqual([7, 7, 7])
})

test.each([
  ['the evening that enters the 48 hours before conjunction', '2027-06-02'],
  ['the evening of conjunction', '2027-02-06'],
  ['the next evening', '2027-02-07'],
  ['full moon at the highest declination', '2024-12-15'],
  ['last quarter at the highest declination', '2024-09-24'],
  ['the equinox, when sunset shifts fastest', '2027-09-23'],
  ['the first supported date', '1900-01-01'],
  ['the last supported date', '2100-12-31'],
])('every cell agrees with computeVisibility on %s', (_, date) => {
  const { latitudes, longitudes, qValues } = computeVisibilityGrid(date, 15)

  const expectedValues = latitudes.map((lat) =>
    longitudes.map((lon) => {
      const { q } = computeVisibility({ lat, lon }, computeMeanNoon(Date.parse(date), lon))
      return q === null ? NaN : expect.closeTo(q, 2)
    })
  )
  expect(qValues).toEqual(expectedValues)
})

describe('a row that crosses into category none', () => {
  const row = createVisibilityGrid('2027-02-06', 2).computeRow(20)

  test('has two positive margins exactly where it has a category', () => {
    const hasCategory = row.qValues.map(Number.isFinite)

    expect(new Set(hasCategory)).toEqual(new Set([true, false]))
    expect(
      row.horizonMarginsDeg.map(
        (marginDeg, index) => marginDeg > 0 && row.conjunctionMarginsDeg[index] > 0
      )
    ).toEqual(hasCategory)
  })

  test.each([
    ['extendedQValues', 0.02],
    ['horizonMarginsDeg', 0.2],
    ['conjunctionMarginsDeg', 2.1],
  ])('has %s that change by less than %p between cells', (field, maxChange) => {
    const changes = row[field].slice(1).map((value, index) => Math.abs(value - row[field][index]))

    expect(Math.max(...changes)).toBeLessThan(maxChange)
  })
})
