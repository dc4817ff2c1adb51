import { useEffect, useMemo, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { computeEvening, getViewingTime } from '../utils/evening'
import { getEveningDate } from '../utils/localTime'
import { computeSkyTimeRange } from '../utils/sky/skyTimeRange'
import { useNow } from './useNow'

/** The Moon moves 0.06° in this time. */
const CLOCK_RESOLUTION_MS = 15_000

/** Counts presses of the screen's tab. A return from a screen above the tabs is not one. */
function useTabPressCount() {
  const navigation = useNavigation()
  const [pressCount, setPressCount] = useState(0)
  useEffect(
    () => navigation.addListener('tabPress', () => setPressCount((count) => count + 1)),
    [navigation]
  )
  return pressCount
}

/**
 * The instant that Sky shows: the clock (`isLive`) or a preview within `range`, which spans
 * `planEvening`. `evening` is the one that `timeMs` belongs to.
 */
export function useSkyTime(place, planDate, alignRequestId) {
  const nowMs = useNow(CLOCK_RESOLUTION_MS)
  const planEvening = useMemo(() => computeEvening(place, planDate), [place, planDate])
  const range = useMemo(
    () => computeSkyTimeRange(planEvening, place.timeZone),
    [planEvening, place]
  )

  // Each entry to the screen chooses the time afresh. A `previewMs` of null follows the clock.
  const entryKey = [place.id, alignRequestId, useTabPressCount()].join()
  const [selection, setSelection] = useState({ entryKey: null, planDate, previewMs: null })
  const selectTime = (previewMs) => setSelection({ entryKey, planDate, previewMs })
  // The plan date advances on a resume after midnight, which must not interrupt the live view.
  const isPreviewStale = selection.previewMs !== null && selection.planDate !== planDate
  if (selection.entryKey !== entryKey || isPreviewStale) {
    const isClockInRange = nowMs >= range.startMs && nowMs <= range.endMs
    const shouldFollowClock = alignRequestId === undefined && isClockInRange
    selectTime(shouldFollowClock ? null : getViewingTime(planEvening))
  }

  const isLive = selection.previewMs === null
  const date = isLive ? getEveningDate(nowMs, place.timeZone) : planDate
  const evening = useMemo(
    () => (date === planEvening.date ? planEvening : computeEvening(place, date)),
    [place, date, planEvening]
  )

  return {
    nowMs,
    timeMs: selection.previewMs ?? nowMs,
    isLive,
    evening,
    planEvening,
    range,
    previewTime: selectTime,
    followClock: () => selectTime(null),
  }
}
