import * as fc from 'fast-check'
import { buildPlace } from '../../tests/records'
import { addDays } from '../dates'
import { computeEvening } from '../evening'
import { computeHorizonScene } from './horizonScene'
import { createHorizonView, listTicksDeg } from './horizonView'

const FRAME = { width: 320, skyHeight: 138, horizonY: 250 }

test('a Moon that is up lies inside the frame, at any latitude and date', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: 0, max: 7000 }),
      (lat, dayCount) => {
        const place = buildPlace({ lat, lon: 0, timeZone: 'UTC' })
        const scene = computeHorizonScene(
          place,
          computeEvening(place, addDays('2020-01-01', dayCount))
        )
        fc.pre(scene.isMoonUp)

        const { x, y } = createHorizonView(scene, FRAME).project(scene.moon)

        expect(x > 0 && x < FRAME.width && y > FRAME.horizonY - FRAME.skyHeight).toBe(true)
      }
    ),
    { seed: 1448, numRuns: 200 }
  )
})

test('a Moon across north from the sunset point lies to its right', () => {
  const moon = { azimuthDeg: 10, altitudeDeg: 3 }
  const view = createHorizonView({ moon, isMoonUp: true, sunsetAzimuthDeg: 350 }, FRAME)

  expect(view.project(moon).x).toBeGreaterThan(view.project({ azimuthDeg: 350 }).x)
})

test('listTicksDeg includes both ends of the range', () => {
  expect(listTicksDeg(-5, 10, 5)).toEqual([-5, 0, 5, 10])
})
