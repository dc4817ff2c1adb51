import { useFormatters } from '../../hooks/useFormatters'
import { formatCrescentName } from '../../localization/eveningText'
import { getEventDate } from '../../utils/localTime'
import { EveningRow } from '../evening/EveningRow'

/** The first crescent of `lunation` at `place`, which a press selects, or that it has none. */
export function CrescentRow({ place, lunation, onSelect }) {
  const formatters = useFormatters()
  const { t, formatDate } = formatters
  const { firstCrescent, conjunction } = lunation
  const name = formatCrescentName(lunation, formatters)

  if (firstCrescent === null) {
    const date = formatDate(getEventDate(conjunction, place.timeZone))
    return (
      <EveningRow
        title={t('calendar.crescent.noneTitle', { name })}
        hints={[t('calendar.crescent.noneHint', { date, place: place.name })]}
        evening={null}
      />
    )
  }
  return (
    <EveningRow
      title={t('calendar.crescent.title', { name, date: formatDate(firstCrescent.date) })}
      hints={[t('calendar.crescent.hint', { place: place.name })]}
      evening={firstCrescent}
      onSelect={onSelect}
    />
  )
}
