import { useCallback } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { normalizeDeg } from '../../astronomy/angles'
import { useFormatters } from '../../hooks/useFormatters'
import { describeMoonDirection } from '../../localization/eveningText'
import { computeMoonDirection } from '../../utils/evening'
import { Drawing } from '../drawing/Drawing'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { colors, SCREEN_MARGIN } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { TOOLBAR_CLASS } from '../ui/Panel'
import { StatStrip } from '../ui/StatStrip'
import { drawCompassPlot } from './drawCompassPlot'

const MAX_PLOT_HEIGHT_FRACTION = 0.36

export function MotionUnavailableBanner() {
  const { t } = useFormatters()
  return (
    <View
      accessible
      role='alert'
      className={`flex-row items-center gap-3 self-stretch px-4 py-2 ${TOOLBAR_CLASS}`}
    >
      <Icon name='compass-outline' size={24} color={colors.warning} />
      <View className='flex-1'>
        <AppText weight='semibold'>{t('sky.compass.title')}</AppText>
        <AppText variant='hint'>{t('sky.compass.hint')}</AppText>
      </View>
    </View>
  )
}

/** The fallback for the live view: enough to find the Moon with an ordinary compass. */
export function CompassPanel({ place, evening, scene, declinationDeg }) {
  const formatters = useFormatters()
  const { t, formatAngle, formatAzimuth } = formatters
  const createLabel = useCreateLabel()
  const { width, height } = useWindowDimensions()
  const size = Math.floor(Math.min(width - 2 * SCREEN_MARGIN, MAX_PLOT_HEIGHT_FRACTION * height))
  const draw = useCallback(
    (canvas) => drawCompassPlot(canvas, { scene, declinationDeg, size, createLabel, formatters }),
    [scene, declinationDeg, size, createLabel, formatters]
  )

  const { moon } = scene
  const bearing = formatAzimuth(normalizeDeg(moon.azimuthDeg - declinationDeg))
  const altitude = formatAngle(moon.altitudeDeg)
  const stats = [
    { label: t('sky.compass.magneticBearing'), value: bearing },
    { label: t('sky.compass.trueBearing'), value: formatAzimuth(moon.azimuthDeg) },
    { label: t('sky.compass.altitude'), value: altitude },
  ]

  return (
    <View className='grow gap-2 pb-2'>
      <View className='grow items-center justify-center'>
        <Drawing
          width={size}
          height={size}
          draw={draw}
          label={t('sky.compass.description', { bearing, altitude })}
        />
      </View>
      <View className={`gap-2 px-3 py-2.5 ${TOOLBAR_CLASS}`}>
        <StatStrip stats={stats} />
        <AppText
          variant='hint'
          color={moon.isUp ? colors.textSoft : colors.warning}
          className='text-center'
        >
          {moon.isUp
            ? describeMoonDirection(computeMoonDirection(place, evening, scene.timeMs), formatters)
            : t('sky.feedback.belowHorizon')}
        </AppText>
      </View>
    </View>
  )
}
