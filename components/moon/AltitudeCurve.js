import { useCallback } from 'react'
import { useFormatters } from '../../hooks/useFormatters'
import { describeAltitudeCurve } from '../../localization/moonText'
import { convertLocalTimeToInstant } from '../../utils/localTime'
import { Drawing } from '../drawing/Drawing'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { drawAltitudeCurve } from './drawAltitudeCurve'

const HEIGHT = 90
const TICK_HOURS = [6, 12, 18]

/** The Moon's altitude through `moonDay`, with a marker at the instant of `moonState`. */
export function AltitudeCurve({ place, moonDay, moonState, width }) {
  const formatters = useFormatters()
  const createLabel = useCreateLabel()

  const draw = useCallback(
    (canvas) => {
      const ticks = TICK_HOURS.map((hour) => {
        const timeMs = convertLocalTimeToInstant({ date: moonDay.date, hour }, place.timeZone)
        return { timeMs, text: formatters.formatClockTime(timeMs, place.timeZone) }
      })
      const { timeMs, altitudeDeg } = moonState
      const marker = { timeMs, altitudeDeg, text: formatters.formatAngle(altitudeDeg, 0) }
      drawAltitudeCurve(canvas, createLabel, { moonDay, ticks, marker, width, height: HEIGHT })
    },
    [createLabel, formatters, moonDay, moonState, place, width]
  )

  const label = describeAltitudeCurve(place, moonState, formatters)
  return <Drawing width={width} height={HEIGHT} draw={draw} label={label} />
}
