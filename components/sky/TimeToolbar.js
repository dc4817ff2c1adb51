import { ActivityIndicator, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { describeMoonPosition, describeTimeMode } from '../../localization/skyText'
import { MINUTE_MS } from '../../utils/dates'
import { getLocalDate, roundToMinute } from '../../utils/localTime'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { LargeTime } from '../ui/LargeTime'
import { TOOLBAR_CLASS } from '../ui/Panel'
import { Touchable } from '../ui/Touchable'
import { TimeSlider } from './TimeSlider'

/** Below this width the Moon's position leaves the row of the time and the buttons. */
const MIN_SINGLE_ROW_WIDTH = 375

function CaptureButton({ isBusy, onPress }) {
  const { t } = useFormatters()
  return (
    <Touchable
      aria-label={t('sky.capture')}
      aria-busy={isBusy}
      isDisabled={isBusy}
      pressedScale={0.9}
      className='h-12 w-12 grow-0 items-center justify-center rounded-full'
      surfaceStyle={{ backgroundColor: colors.text }}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.background} />
      ) : (
        <Icon name='camera' size={22} color={colors.background} />
      )}
    </Touchable>
  )
}

function MoonPosition({ moon, className }) {
  const formatters = useFormatters()
  const { t, formatAngle, formatAzimuth } = formatters
  return (
    <View accessible aria-label={describeMoonPosition(moon, formatters)} className={className}>
      <AppText variant='label' color={colors.textSoft}>
        {t('sky.moon')}
      </AppText>
      <AppText weight='semibold'>
        {`${formatAngle(moon.altitudeDeg)} · ${formatAzimuth(moon.azimuthDeg)}`}
      </AppText>
    </View>
  )
}

/** `skyTime` is the result of `useSkyTime`. Without `moon`, its position is not shown. */
export function TimeToolbar({ place, skyTime, moon, isCapturing, onCapture, onLog }) {
  const formatters = useFormatters()
  const { t, formatTime, formatDate } = formatters
  const isNarrow = useIsNarrow(MIN_SINGLE_ROW_WIDTH)
  const { timeZone } = place
  const { isLive, timeMs } = skyTime
  // The clock is truncated, as on the phone, and a computed time is rounded, as on Plan.
  const minuteMs = isLive ? Math.floor(timeMs / MINUTE_MS) * MINUTE_MS : roundToMinute(timeMs)

  return (
    <View className='gap-2 px-3'>
      <View className='flex-row flex-wrap items-end justify-end gap-2'>
        {moon && isNarrow && (
          <MoonPosition moon={moon} className={`me-auto px-4 py-0.5 ${TOOLBAR_CLASS}`} />
        )}
        <View className='max-w-full rounded-full bg-toolbar'>
          <Button
            isPill
            variant='outline'
            icon='create-outline'
            title={t('sky.logThis')}
            onPress={onLog}
          />
        </View>
      </View>
      <View className={`px-4 py-2.5 ${TOOLBAR_CLASS}`}>
        <View className='flex-row flex-wrap items-center justify-between gap-x-3'>
          <AppText
            variant='label'
            color={isLive ? colors.accentText : colors.warning}
            className='max-w-full'
          >
            {describeTimeMode(skyTime, formatters)}
          </AppText>
          <AppText variant='hint' color={colors.textSoft}>
            {formatDate(getLocalDate(minuteMs, timeZone))}
          </AppText>
        </View>
        <View className='flex-row flex-wrap items-center gap-x-2.5 pt-1'>
          <View className='grow flex-row items-center justify-between gap-2'>
            <LargeTime timeMs={minuteMs} timeZone={timeZone} />
            {moon && !isNarrow && <MoonPosition moon={moon} className='items-end' />}
          </View>
          <View className='flex-row items-center gap-2.5'>
            <Button isPill variant='secondary' title={t('sky.now')} onPress={skyTime.followClock} />
            <CaptureButton isBusy={isCapturing} onPress={onCapture} />
          </View>
        </View>
        <TimeSlider
          range={skyTime.range}
          evening={skyTime.planEvening}
          timeZone={timeZone}
          timeMs={timeMs}
          valueText={formatTime(minuteMs, timeZone)}
          onChange={skyTime.previewTime}
        />
      </View>
    </View>
  )
}
