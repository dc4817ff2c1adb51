import { Text, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { formatCategory } from '../../localization/eveningText'
import { LATIN_FAMILIES } from '../fonts'
import { applyOpacity, categoryColors } from '../theme'
import { Icon } from './Icon'

/** The Yallop letter on its colour, or `noneIcon` for the category 'none'. `size` is in points. */
export function CategoryBadge({ category, size = 28, noneIcon = 'remove' }) {
  const formatters = useFormatters()
  const color = categoryColors[category]
  const isNone = category === 'none'
  return (
    <View
      role='img'
      aria-label={formatCategory(category, formatters)}
      className='items-center justify-center border'
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        borderColor: applyOpacity(color, 0.45),
        backgroundColor: applyOpacity(color, 0.12),
      }}
    >
      {isNone ? (
        <Icon name={noneIcon} size={size * 0.5} color={color} />
      ) : (
        <Text
          allowFontScaling={false}
          style={{ color, fontFamily: LATIN_FAMILIES.semibold, fontSize: size * 0.5 }}
        >
          {category}
        </Text>
      )}
    </View>
  )
}
