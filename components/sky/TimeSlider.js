import { LinearGradient } from 'expo-linear-gradient'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { getMoonsetAfterSunset, getVisibleBestTime } from '../../utils/evening'
import { getLocalDate } from '../../utils/localTime'
import { convertSliderValueToTime, convertTimeToSliderValue } from '../../utils/sky/skyTimeRange'
import { categoryColors, colors } from '../theme'
import { AppSlider } from '../ui/AppSlider'
import { AppText } from '../ui/AppText'
import { LeftToRight } from '../ui/LeftToRight'

/** About the radius of the thumb, whose centre stops this far from each end. */
const TRACK_INSET = 10
const TRACK_STYLE = {
  position: 'absolute',
  start: TRACK_INSET,
  end: TRACK_INSET,
  height: 4,
  borderRadius: 2,
}

/** Amber in daylight, orange at sunset, green at the best time and grey once the Moon has set. */
function listTrackStops(range, evening) {
  return [
    { timeMs: range.startMs, color: evening.sunset === null ? colors.selection : colors.sun },
    { timeMs: evening.sunset, color: categoryColors.D },
    { timeMs: getVisibleBestTime(evening), color: colors.accent },
    { timeMs: getMoonsetAfterSunset(evening) ?? range.endMs, color: colors.selection },
  ].filter(({ timeMs }) => timeMs !== null)
}

/** Sunset and moonset, or the ends of the range where the evening lacks them. */
function listScaleLabels(range, evening, timeZone, { t, formatEveningTime }) {
  const formatLabel = (event, eventMs, fallbackMs) => {
    const time = formatEveningTime(eventMs ?? fallbackMs, timeZone, evening.date)
    return eventMs === null ? time : t('sky.time.event', { event: t(`evening.${event}`), time })
  }
  return [
    formatLabel('sunset', evening.sunset, range.startMs),
    formatLabel('moonset', getMoonsetAfterSunset(evening), range.endMs),
  ]
}

export function TimeSlider({ range, evening, timeZone, timeMs, valueText, onChange }) {
  const formatters = useFormatters()
  const getFraction = (instantMs) => (instantMs - range.startMs) / (range.endMs - range.startMs)
  const stops = listTrackStops(range, evening)
  const [startLabel, endLabel] = listScaleLabels(range, evening, timeZone, formatters)
  // The live view can be on another day than the evening that the slider spans.
  const isOtherDay =
    (timeMs < range.startMs || timeMs > range.endMs) &&
    getLocalDate(timeMs, timeZone) !== evening.date
  const maxValue = convertTimeToSliderValue(range, range.endMs)
  const sunsetValue = convertTimeToSliderValue(range, evening.sunset ?? range.startMs)

  return (
    <LeftToRight>
      <View className='justify-center'>
        <LinearGradient
          colors={stops.map((stop) => stop.color)}
          locations={stops.map((stop) => getFraction(stop.timeMs))}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={TRACK_STYLE}
        />
        <AppSlider
          label={formatters.t('sky.time.slider')}
          valueText={valueText}
          min={0}
          max={maxValue}
          value={convertTimeToSliderValue(range, timeMs)}
          minimumTrackTintColor='transparent'
          maximumTrackTintColor='transparent'
          onChange={(value) => onChange(convertSliderValueToTime(range, evening, value))}
        />
      </View>
      <View pointerEvents='none' className='-mt-2 flex-row flex-wrap'>
        <View style={{ flexGrow: sunsetValue }} />
        <AppText variant='hint' color={colors.textSoft} className='max-w-full'>
          {isOtherDay ? `${formatters.formatDate(evening.date)} · ${startLabel}` : startLabel}
        </AppText>
        <View className='max-w-full items-end ps-3' style={{ flexGrow: maxValue - sunsetValue }}>
          <AppText variant='hint' color={colors.textSoft}>
            {endLabel}
          </AppText>
        </View>
      </View>
    </LeftToRight>
  )
}
