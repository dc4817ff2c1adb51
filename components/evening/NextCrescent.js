import { useFormatters } from '../../hooks/useFormatters'
import { formatCrescentName } from '../../localization/eveningText'
import { countDaysBetween, isSameYear } from '../../utils/dates'
import { applyOpacity, colors } from '../theme'
import { CategoryBadge } from '../ui/CategoryBadge'
import { Notice } from '../ui/Notice'
import { Panel } from '../ui/Panel'
import { Row } from '../ui/Row'

const PANEL_STYLE = {
  backgroundColor: applyOpacity(colors.accent, 0.1),
  borderColor: applyOpacity(colors.accent, 0.4),
}

/** Offers the first crescent of `lunation`, which follows `planDate`. `lunation` may be null. */
export function NextCrescent({ lunation, planDate, onSelect }) {
  const formatters = useFormatters()
  const { t, formatDate } = formatters
  if (!lunation) return <Notice tone='info' message={t('plan.noNextCrescent')} />

  const { date, category } = lunation.firstCrescent
  return (
    <Panel style={PANEL_STYLE}>
      <Row
        leading={<CategoryBadge category={category} />}
        aria-valuetext={t('evening.category', { category })}
        label={t('plan.nextCrescent', { crescentName: formatCrescentName(lunation, formatters) })}
        hint={t('plan.nextCrescentIn', {
          date: formatDate(date, { hasYear: !isSameYear(date, planDate) }),
          count: countDaysBetween(planDate, date),
        })}
        onPress={() => onSelect(date)}
      />
    </Panel>
  )
}
