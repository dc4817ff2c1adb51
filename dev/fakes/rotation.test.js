import { convertAimToRotation } from './rotation'

// Simulated from each platform's documented angle definitions, independently of this module.
test.each([
  ['android', 270, 0, 0, 1.570796327, 1.570796327, 0],
  ['android', 270, 0.3, 0.4, -0.643491117, 1.562069706, 2.214305721],
  ['android', 262, 8, 0, -1.431169987, 1.431169987, 3.141592654],
  ['android', 20, -10, 0, -0.34906585, 1.396263402, 0],
  ['android', 285, 10, -90, 2.879793266, 0, -1.745329252],
  ['android', 170, 60, -15, -0.125526239, 0.504035276, -2.993260948],
  ['ios', 270, 0, 0, 0, 1.570796327, 0],
  ['ios', 270, 5, 30, -1.720623233, 1.040643726, 1.744019994],
  ['ios', 95, 20, 90, 1.483529864, 0, 1.919862177],
])(
  'convertAimToRotation on %s at azimuth %d, altitude %d and roll %d',
  (platform, azimuthDeg, altitudeDeg, rollDeg, alpha, beta, gamma) => {
    expect(convertAimToRotation({ azimuthDeg, altitudeDeg, rollDeg }, platform)).toEqual({
      alpha: expect.closeTo(alpha, 6),
      beta: expect.closeTo(beta, 6),
      gamma: expect.closeTo(gamma, 6),
    })
  }
)
