import { useMemo } from 'react'
import { CriteriaSection } from '../components/details/CriteriaSection'
import { DetailsHeader } from '../components/details/DetailsHeader'
import { FiguresSection } from '../components/details/FiguresSection'
import { PositionsSection } from '../components/details/PositionsSection'
import { SummaryPanel } from '../components/details/SummaryPanel'
import { ViewingSection } from '../components/details/ViewingSection'
import { Notice } from '../components/ui/Notice'
import { StackScreen } from '../components/ui/StackScreen'
import { useActivePlace, useSetting } from '../hooks/useAppStore'
import { useFormatters } from '../hooks/useFormatters'
import { describeNearbyVenus } from '../localization/eveningText'
import { computeEveningDetails } from '../utils/details/eveningDetails'

export function EveningDetailsScreen() {
  const formatters = useFormatters()
  const { t } = formatters
  const place = useActivePlace()
  const planDate = useSetting('planDate')
  const details = useMemo(() => computeEveningDetails(place, planDate), [place, planDate])
  const { evening, venus, viewing, criteria } = details
  const hasCriteria = criteria.length > 0

  return (
    <StackScreen title={t('details.title')}>
      <DetailsHeader place={place} evening={evening} />
      <SummaryPanel place={place} evening={evening} />
      {venus && <Notice icon='sparkles-outline' message={describeNearbyVenus(venus, formatters)} />}
      {hasCriteria ? (
        <CriteriaSection criteria={criteria} />
      ) : (
        <Notice tone='info' message={t('details.noCriteria')} />
      )}
      {viewing && <ViewingSection details={details} />}
      <PositionsSection details={details} />
      <FiguresSection details={details} />
    </StackScreen>
  )
}
