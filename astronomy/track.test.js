import { MAKKAH } from '../tests/records'
import { computePositionErrorDeg, computeReferencePosition } from '../tests/astronomyReference'
import { HOUR_MS } from './time'
import { computeMoonTrack } from './track'

const START_MS = Date.parse('2024-04-08T00:00Z')

test('the track has stepCount + 1 instants, from startMs to endMs', () => {
  const track = computeMoonTrack(MAKKAH, START_MS, START_MS + 2 * HOUR_MS, 2)

  expect(track.map(({ timeMs }) => (timeMs - START_MS) / HOUR_MS)).toEqual([0, 1, 2])
})

test('a track of 72 hours around perigee agrees with astronomy-engine', () => {
  const track = computeMoonTrack(MAKKAH, START_MS - 36 * HOUR_MS, START_MS + 36 * HOUR_MS, 24)

  for (const point of track) {
    const expectedPosition = computeReferencePosition('Moon', MAKKAH, point.timeMs)
    expect(computePositionErrorDeg(point, expectedPosition)).toBeLessThan(0.005)
  }
})
