import { findOutOfRangeField } from './tuningForm'

test.each([
  [{ azOffsetDeg: -30, pitchOffsetDeg: 15, fovDeg: 80 }, null],
  [{ azOffsetDeg: 30, pitchOffsetDeg: -15, fovDeg: 40 }, null],
  [{ azOffsetDeg: -30.1 }, 'azOffsetDeg'],
  [{ azOffsetDeg: 30.1, pitchOffsetDeg: 0 }, 'azOffsetDeg'],
  [{ azOffsetDeg: 0, pitchOffsetDeg: -15.1 }, 'pitchOffsetDeg'],
  [{ pitchOffsetDeg: 15.1 }, 'pitchOffsetDeg'],
  [{ fovDeg: 39 }, 'fovDeg'],
  [{ fovDeg: 81 }, 'fovDeg'],
  [{ azOffsetDeg: NaN }, 'azOffsetDeg'],
])('findOutOfRangeField(%j) is %s', (angles, field) => {
  expect(findOutOfRangeField(angles)).toBe(field)
})
