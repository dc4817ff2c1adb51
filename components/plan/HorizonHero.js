import { useCallback, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { describeMoonDirection } from '../../localization/eveningText'
import { Drawing } from '../drawing/Drawing'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { drawHorizon, HORIZON_HEIGHT } from './drawHorizon'

/** The height of the header at the default text size, used until it has been measured. */
const INITIAL_HEADER_HEIGHT = 112

/** The computed horizon, with `children` as a header over the top of its sky. */
export function HorizonHero({ scene, timeZone, children }) {
  const formatters = useFormatters()
  const createLabel = useCreateLabel()
  const { width } = useWindowDimensions()
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT)
  const height = headerHeight + HORIZON_HEIGHT

  const draw = useCallback(
    (canvas) => drawHorizon(canvas, scene, { width, headerHeight, createLabel, formatters }),
    [scene, width, headerHeight, createLabel, formatters]
  )
  const description = formatters.t('plan.horizon.description', {
    time: formatters.formatTime(scene.timeMs, timeZone),
    illumination: formatters.formatIllumination(scene.moon.illumPct),
    direction: describeMoonDirection(scene.moon, formatters),
  })

  return (
    <View style={{ height }}>
      <View className='z-10' onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
        {children}
      </View>
      <View className='absolute inset-0'>
        <Drawing width={width} height={height} draw={draw} label={description} />
      </View>
    </View>
  )
}
