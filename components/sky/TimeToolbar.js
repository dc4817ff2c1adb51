import { ActivityIndicator, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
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

function MoonPosition({ moon }) {
  const formatters = useFormatters()
  const { t, formatAngle, formatAzimuth } = formatters
  return (
    <View
      accessible
      aria-label={describeMoonPosition(moon, formatters)}
      className='max-w-full flex-row flex-wrap items-center gap-x-1.5'
    >
      <AppText variant='label' color={colors.textSoft}>
        {t('sky.moon')}
      </AppText>
      <AppText variant='hint' weight='semibold' color={colors.text}>
        {`${formatAngle(moon.altitudeDeg)} · ${formatAzimuth(moon.azimuthDeg)}`}
      </AppText>
    </View>
  )
}

/** `skyTime` is the result of `useSkyTime`. "Log this" shows above the toolbar if there is `onLog`. */
export function TimeToolbar({ place, skyTime, moon, isCapturing, onCapture, onLog }) {
  const formatters = useFormatters()
  const { t, formatTime, formatDate } = formatters
  const { timeZone } = place
  const { isLive, timeMs } = skyTime
  // The clock is truncated, as on the phone, and a computed time is rounded, as on Plan.
  const minuteMs = isLive ? Math.floor(timeMs / MINUTE_MS) * MINUTE_MS : roundToMinute(timeMs)

  return (
    <View className='gap-2 px-3'>
      {onLog && (
        <View className='flex-row justify-end'>
          <Button
            isPill
            variant='outline'
            surfaceStyle={{ backgroundColor: colors.toolbar }}
            icon='create-outline'
            title={t('sky.logThis')}
            onPress={onLog}
          />
        </View>
      )}
      <View className={`px-4 py-2.5 ${TOOLBAR_CLASS}`}>
        <View className='flex-row flex-wrap items-center justify-between gap-x-3'>
          <AppText
            variant='label'
            color={isLive ? colors.accentText : colors.warning}
            className='max-w-full'
          >
            {describeTimeMode(skyTime, formatters)}
          </AppText>
          <MoonPosition moon={moon} />
        </View>
        <View className='flex-row flex-wrap items-center justify-end gap-x-2 pt-1.5'>
          <View className='min-w-[33%] flex-1 flex-row flex-wrap items-baseline gap-x-2'>
            <LargeTime timeMs={minuteMs} timeZone={timeZone} />
            <AppText variant='hint' color={colors.textSoft}>
              {formatDate(getLocalDate(minuteMs, timeZone))}
            </AppText>
          </View>
          <Button isPill variant='secondary' title={t('sky.now')} onPress={skyTime.followClock} />
          <CaptureButton isBusy={isCapturing} onPress={onCapture} />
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
