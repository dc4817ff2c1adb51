import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MoonDayPanel } from '../components/moon/MoonDayPanel'
import { NextPhasesPanel } from '../components/moon/NextPhasesPanel'
import { PhaseSummary } from '../components/moon/PhaseSummary'
import { AppText } from '../components/ui/AppText'
import { Button } from '../components/ui/Button'
import { FadeIn } from '../components/ui/FadeIn'
import { TabHeader } from '../components/ui/TabHeader'
import { useAppStore } from '../hooks/useAppStore'
import { useFocusedPlan } from '../hooks/useFocusedPlan'
import { useFormatters } from '../hooks/useFormatters'
import { useMoonDay } from '../hooks/useMoonDay'
import { useToday } from '../hooks/useNow'
import { isSameYear } from '../utils/dates'

export function MoonScreen({ navigation }) {
  const { t, formatDate, formatHijriDate, formatTime, formatUtcOffset } = useFormatters()
  const insets = useSafeAreaInsets()
  const { place, planDate } = useFocusedPlan()
  const setPlanDate = useAppStore((state) => state.setPlanDate)
  const today = useToday(place.timeZone)
  const { moonDay, moonState, timeSource } = useMoonDay(place, planDate)

  const hasYear = !isSameYear(planDate, today)
  const subtitle = t(`moon.subtitles.${timeSource}`, {
    date: formatDate(planDate, { hasYear }),
    hijriDate: formatHijriDate(planDate),
    time: formatTime(moonState.timeMs, place.timeZone),
  })
  const footnote = t('moon.footnote', {
    place: place.name,
    utcOffset: formatUtcOffset(moonState.timeMs, place.timeZone),
  })

  return (
    <View className='flex-1 bg-background' style={{ paddingTop: insets.top }}>
      <ScrollView indicatorStyle='white'>
        <TabHeader
          title={t('moon.title')}
          action={
            <Button
              isPill
              variant='outline'
              icon='calendar-outline'
              title={t('moon.calendar')}
              onPress={() => navigation.navigate('Calendar')}
            />
          }
        />
        <View className='gap-2.5 px-4 pb-4'>
          <AppText variant='hint' className='px-1'>
            {subtitle}
          </AppText>
          <FadeIn>
            <PhaseSummary
              place={place}
              date={planDate}
              moonState={moonState}
              onDateChange={setPlanDate}
            />
          </FadeIn>
          <FadeIn sequenceIndex={1}>
            <MoonDayPanel place={place} moonDay={moonDay} moonState={moonState} />
          </FadeIn>
          <FadeIn sequenceIndex={2}>
            <NextPhasesPanel moonState={moonState} timeZone={place.timeZone} />
          </FadeIn>
          <AppText variant='hint' className='text-center'>
            {footnote}
          </AppText>
        </View>
      </ScrollView>
    </View>
  )
}
