import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { formatMonthTitle } from '../../localization/calendarText'
import { EveningRow } from '../evening/EveningRow'
import { CategoryBadge } from '../ui/CategoryBadge'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'

/** One result of `listLunations`, under an optional `heading`. A press passes a date to `onSelect`. */
export function LunationCard({ lunation, timeZone, heading, onSelect }) {
  const formatters = useFormatters()
  const { t, formatDate, formatDateTime } = formatters
  const { hijriMonth, conjunction, firstCrescent, firstEasyEvening } = lunation
  const hasEasierEvening = firstEasyEvening !== null && firstEasyEvening.date > firstCrescent.date
  const title = formatMonthTitle('islamic', hijriMonth, formatters)
  const verdict = firstCrescent
    ? t(`evening.categories.${firstCrescent.category}`)
    : t('year.noCrescent')

  return (
    <Section title={heading}>
      <EveningRow
        title={title}
        value={firstCrescent && formatDate(firstCrescent.date)}
        hints={[verdict, t('year.newMoon', { dateTime: formatDateTime(conjunction, timeZone) })]}
        evening={firstCrescent}
        onSelect={onSelect}
      />
      {hasEasierEvening && (
        <Row
          aria-valuetext={t('evening.category', { category: firstEasyEvening.category })}
          leading={
            <View className='w-9 items-center'>
              <CategoryBadge category={firstEasyEvening.category} />
            </View>
          }
          label={t('year.easierEvening', { date: formatDate(firstEasyEvening.date) })}
          hint={t(`evening.categories.${firstEasyEvening.category}`)}
          onPress={() => onSelect(firstEasyEvening.date)}
        />
      )}
    </Section>
  )
}
