import { computePhaseDeg } from '../../astronomy/phases'
import { isSupportedDate } from '../dates'
import { computeEvening, getViewingTime } from '../evening'
import { convertToHijri } from '../hijri'
import { listLunations } from '../lunations'

const MAX_LUNATIONS_PER_MONTH = 2
const RIGHT_LIMB_DEG = 90
const LEFT_LIMB_DEG = 270

/** As on a printed calendar: a waxing Moon is lit on the right, or on the left in the south. */
function computeGlyphLimbDeg(place, evening) {
  const isWaxing = computePhaseDeg(getViewingTime(evening)) < 180
  const isNorthern = place.lat >= 0
  return isWaxing === isNorthern ? RIGHT_LIMB_DEG : LEFT_LIMB_DEG
}

/**
 * The `days` of `month` in the calendar `system`, each with a null `evening` outside the supported
 * range, and the `lunations` that begin in it. A month in which none begins gets the next one.
 */
export function computeCalendarMonth(place, system, month) {
  const dates = system.listDates(month)
  const fromDate = dates.find(isSupportedDate)
  const lunations = listLunations(
    place,
    fromDate,
    MAX_LUNATIONS_PER_MONTH,
    system.hijriAdjust
  ).filter((lunation, index) => index === 0 || lunation.date <= dates.at(-1))

  const days = dates.map((date) => {
    const evening = isSupportedDate(date) ? computeEvening(place, date) : null
    return {
      date,
      hijriDate: convertToHijri(date, system.hijriAdjust),
      evening,
      brightLimbDeg: evening && computeGlyphLimbDeg(place, evening),
      isFirstCrescent: lunations.some(({ firstCrescent }) => firstCrescent?.date === date),
    }
  })
  return { days, lunations }
}
