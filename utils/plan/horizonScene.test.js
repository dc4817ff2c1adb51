import { TROMSO } from '../../tests/records'
import { HOUR_MS } from '../dates'
import { computeEvening } from '../evening'
import { computeHorizonScene } from './horizonScene'

// Instants before 1970 are negative, so a null moonset compares as later than them.
test.each(['1965-05-31', '2027-06-06'])('the track of the polar day %s spans 3 hours', (date) => {
  const { track } = computeHorizonScene(TROMSO, computeEvening(TROMSO, date))

  expect(track.at(-1).timeMs - track[0].timeMs).toBe(3 * HOUR_MS)
})
