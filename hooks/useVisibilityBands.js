import { useEffect, useState } from 'react'
import { runInSlices } from '../utils/runInSlices'
import {
  FINAL_STEP_DEG,
  generateVisibilityBands,
  PREVIEW_STEP_DEG,
} from '../utils/visibilityMap/visibilityBands'

/**
 * The bands of `selectedDate`: null at first, then a preview, then final. Afterwards it prepares a
 * preview of the other `mapDates`, so that a change of evening shows bands at once.
 */
export function useVisibilityBands(mapDates, selectedDate, place) {
  const [bandsByDate, setBandsByDate] = useState({})

  const pendingJob = [
    { date: selectedDate, stepDeg: PREVIEW_STEP_DEG },
    { date: selectedDate, stepDeg: FINAL_STEP_DEG },
    ...mapDates.map((date) => ({ date, stepDeg: PREVIEW_STEP_DEG })),
  ].find(({ date, stepDeg }) => (bandsByDate[date]?.stepDeg ?? Infinity) > stepDeg)
  const { date, stepDeg } = pendingJob ?? {}

  useEffect(() => {
    if (date === undefined) return undefined
    return runInSlices(generateVisibilityBands(date, stepDeg, place), (bands) =>
      setBandsByDate((previous) => ({ ...previous, [date]: bands }))
    )
  }, [date, stepDeg, place])

  const bands = bandsByDate[selectedDate] ?? null
  return { bands, isFinal: bands?.stepDeg === FINAL_STEP_DEG }
}
