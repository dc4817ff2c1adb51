import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { formatCategory } from '../../localization/eveningText'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { CategoryBadge } from '../ui/CategoryBadge'
import { PANEL_CLASS } from '../ui/Panel'
import { PhaseGlyph } from '../ui/PhaseGlyph'
import { Touchable } from '../ui/Touchable'

const MIN_WIDTH_WITH_GLYPHS = 380

/** Each of `evenings` is `{ date, category, appearance }`. */
export function NextEvenings({ evenings, onSelect }) {
  const formatters = useFormatters()
  const { formatDate, formatList } = formatters
  const isStacked = useIsNarrow()
  const hasGlyphs = !useIsNarrow(MIN_WIDTH_WITH_GLYPHS) || isStacked

  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-1.5'}>
      {evenings.map(({ date, category, appearance }) => (
        <Touchable
          key={date}
          aria-label={formatList([
            formatDate(date, { isLong: true }),
            formatCategory(category, formatters),
          ])}
          style={{ flexGrow: 1, flexShrink: 1 }}
          className={`${PANEL_CLASS} min-h-11 flex-row items-center gap-1 px-2 py-1`}
          onPress={() => onSelect(date)}
        >
          {hasGlyphs && <PhaseGlyph {...appearance} size={18} />}
          <AppText variant='hint' color={colors.text} className='shrink grow'>
            {formatDate(date, { hasMonth: false })}
          </AppText>
          <CategoryBadge category={category} size={20} />
        </Touchable>
      ))}
    </View>
  )
}
