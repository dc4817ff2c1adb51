import { MAKKAH } from '../../tests/records'
import { computeApparentPosition } from '../../tests/skyReference'
import { computeCalibrationOffsets, listCalibrationTargets } from './calibration'

test.each([
  ['2027-02-07T17:00+03:00', ['sun', 'moon']],
  ['2027-02-07T18:30+03:00', ['moon']],
  ['2027-02-07T22:00+03:00', []],
])('the calibration targets at %s are %j', (time, targets) => {
  expect(listCalibrationTargets(MAKKAH, Date.parse(time))).toEqual(targets)
})

test('an overhead Sun is no calibration target', () => {
  expect(listCalibrationTargets(MAKKAH, Date.parse('2027-05-28T12:18+03:00'))).not.toContain('sun')
})

test('the offsets cancel the error of the sensor', () => {
  const nowMs = Date.parse('2027-02-07T17:00+03:00')
  const sun = computeApparentPosition('Sun', MAKKAH, nowMs)
  const pose = { azimuthDeg: sun.azimuthDeg + 7, altitudeDeg: sun.altitudeDeg - 2.5 }

  expect(computeCalibrationOffsets(pose, 'sun', MAKKAH, nowMs)).toEqual({
    azOffsetDeg: -7,
    pitchOffsetDeg: 2.5,
  })
})
