import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { CategoryBadge } from '../ui/CategoryBadge'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'

const ROW_CLASS = 'flex-row items-center gap-3 px-4 py-3'
const BADGE_SIZE = 36

/**
 * The badge of `evening` beside a `title`, an optional `value` and lines of `hints`. A press passes
 * its date to `onSelect`. With a null `evening` the row is not a button.
 */
export function EveningRow({ title, value, hints, evening, onSelect }) {
  const { t, formatList } = useFormatters()
  const category = evening?.category ?? 'none'
  const label = formatList([title, value, evening && t('evening.category', { category }), ...hints])
  const content = (
    <>
      <CategoryBadge category={category} size={BADGE_SIZE} />
      <View className='flex-1'>
        <View className='flex-row flex-wrap justify-between gap-x-3'>
          <AppText weight='semibold' className='max-w-full'>
            {title}
          </AppText>
          {value ? <AppText className='max-w-full'>{value}</AppText> : null}
        </View>
        {hints.map((hint) => (
          <AppText key={hint} variant='hint'>
            {hint}
          </AppText>
        ))}
      </View>
    </>
  )

  if (evening === null) {
    return (
      <View accessible aria-label={label} className={ROW_CLASS}>
        {content}
      </View>
    )
  }
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.99}
      className={ROW_CLASS}
      onPress={() => onSelect(evening.date)}
    >
      {content}
      <Icon name='chevron-forward' size={17} color={colors.textSecondary} />
    </Touchable>
  )
}
