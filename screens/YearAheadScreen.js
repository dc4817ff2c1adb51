import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { colors } from '../components/theme'
import { AppText } from '../components/ui/AppText'
import { Notice } from '../components/ui/Notice'
import { StackScreen } from '../components/ui/StackScreen'
import { LunationCard } from '../components/year/LunationCard'
import { useActivePlace, useSetting } from '../hooks/useAppStore'
import { useToday } from '../hooks/useNow'
import { useOpenPlan } from '../hooks/useOpenPlan'
import { clampDate, splitDate } from '../utils/dates'
import { listLunations } from '../utils/lunations'

const LUNATION_COUNT = 12

export function YearAheadScreen() {
  const { t } = useTranslation()
  const openPlan = useOpenPlan()
  const place = useActivePlace()
  const hijriAdjust = useSetting('hijriAdjust')
  const fromDate = clampDate(useToday(place.timeZone))
  const lunations = useMemo(
    () => listLunations(place, fromDate, LUNATION_COUNT, hijriAdjust),
    [place, fromDate, hijriAdjust]
  )
  const years = lunations.map((lunation) => splitDate(lunation.date).year)

  return (
    <StackScreen title={t('year.title')}>
      <AppText color={colors.textSoft} className='px-1'>
        {t('year.introduction', { place: place.name })}
      </AppText>
      {lunations.map((lunation, index) => (
        <LunationCard
          key={lunation.conjunction}
          lunation={lunation}
          timeZone={place.timeZone}
          heading={years[index] === years[index - 1] ? null : String(years[index])}
          onSelect={openPlan}
        />
      ))}
      {lunations.length < LUNATION_COUNT && <Notice tone='info' message={t('year.endOfRange')} />}
      <AppText variant='hint' className='px-1 pt-1 text-center'>
        {t('common.hijriEstimate')}
      </AppText>
    </StackScreen>
  )
}
