import { useMemo } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { computeSkyColors } from '../components/drawing/skyColors'
import { NextCrescent } from '../components/evening/NextCrescent'
import { DateSelector } from '../components/plan/DateSelector'
import { HorizonHero } from '../components/plan/HorizonHero'
import { NextEvenings } from '../components/plan/NextEvenings'
import { PlanActions } from '../components/plan/PlanActions'
import { PlanHeader } from '../components/plan/PlanHeader'
import { VisibilityCard } from '../components/plan/VisibilityCard'
import { FadeIn } from '../components/ui/FadeIn'
import { Notice } from '../components/ui/Notice'
import { useActivePlace, useAppStore, useSetting } from '../hooks/useAppStore'
import { useFormatters } from '../hooks/useFormatters'
import { describeNearbyVenus, formatCrescentName } from '../localization/eveningText'
import { computePlan } from '../utils/plan/plan'

export function PlanScreen({ navigation }) {
  const formatters = useFormatters()
  const insets = useSafeAreaInsets()
  const place = useActivePlace()
  const planDate = useSetting('planDate')
  const hijriAdjust = useSetting('hijriAdjust')
  const setPlanDate = useAppStore((state) => state.setPlanDate)
  const plan = useMemo(
    () => computePlan(place, planDate, hijriAdjust),
    [place, planDate, hijriAdjust]
  )
  const [zenithColor] = computeSkyColors(plan.scene.sun.altitudeDeg)

  return (
    <View className='flex-1 bg-background'>
      <View style={{ height: insets.top, backgroundColor: zenithColor }} />
      <ScrollView indicatorStyle='white' bounces={false}>
        <HorizonHero scene={plan.scene} timeZone={place.timeZone}>
          <PlanHeader plan={plan} />
          <DateSelector date={planDate} timeZone={place.timeZone} onChange={setPlanDate} />
        </HorizonHero>
        <View className='gap-2.5 px-4 pb-4'>
          <FadeIn>
            <VisibilityCard
              place={place}
              evening={plan.evening}
              crescentName={
                plan.isFirstCrescent ? formatCrescentName(plan.lunation, formatters) : null
              }
              onOpenDetails={() => navigation.navigate('EveningDetails')}
            />
          </FadeIn>
          {plan.isMoonVeryLow && <Notice message={formatters.t('evening.veryLow')} />}
          {plan.nearbyVenus && (
            <Notice
              tone='info'
              icon='sparkles-outline'
              message={describeNearbyVenus(plan.nearbyVenus, formatters)}
            />
          )}
          {!plan.isFirstCrescent && (
            <FadeIn sequenceIndex={1}>
              <NextCrescent lunation={plan.lunation} planDate={planDate} onSelect={setPlanDate} />
            </FadeIn>
          )}
          <FadeIn sequenceIndex={2}>
            <NextEvenings evenings={plan.nextEvenings} onSelect={setPlanDate} />
          </FadeIn>
          <FadeIn sequenceIndex={3}>
            <PlanActions />
          </FadeIn>
        </View>
      </ScrollView>
    </View>
  )
}
