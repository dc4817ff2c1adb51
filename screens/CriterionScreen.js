import { YALLOP_CATEGORIES } from '../astronomy/yallop'
import { colors } from '../components/theme'
import { AppText } from '../components/ui/AppText'
import { CategoryBadge } from '../components/ui/CategoryBadge'
import { Row } from '../components/ui/Row'
import { Section } from '../components/ui/Section'
import { StackScreen } from '../components/ui/StackScreen'
import { useFormatters } from '../hooks/useFormatters'

const TOPIC_ICONS = { bestTime: 'time-outline', height: 'moon-outline', limits: 'cloud-outline' }

/** 'q > +0.216'. The last category has no lower limit, so it shows the limit above it. */
function formatQRange(index, { keepOrder, formatSignedNumber }) {
  const isLast = index === YALLOP_CATEGORIES.length - 1
  const { minQ } = YALLOP_CATEGORIES[isLast ? index - 1 : index]
  return keepOrder(`q ${isLast ? '≤' : '>'} ${formatSignedNumber(minQ, 3)}`)
}

export function CriterionScreen() {
  const formatters = useFormatters()
  const { t } = formatters
  return (
    <StackScreen title={t('settings.criterion.title')}>
      <AppText color={colors.textSoft} className='px-1'>
        {t('settings.criterion.introduction')}
      </AppText>
      <Section title={t('settings.criterion.categories')}>
        {YALLOP_CATEGORIES.map(({ category }, index) => (
          <Row
            key={category}
            leading={<CategoryBadge category={category} />}
            label={t(`evening.categories.${category}`)}
            hint={formatQRange(index, formatters)}
          />
        ))}
      </Section>
      <Section title={t('settings.criterion.method')}>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <Row
            key={topic}
            icon={icon}
            label={t(`settings.criterion.${topic}Title`)}
            hint={t(`settings.criterion.${topic}`)}
          />
        ))}
      </Section>
    </StackScreen>
  )
}
