import { Text } from 'react-native'
import { useIsRtl } from '../../hooks/useIsRtl'
import { markTextDirection } from '../../localization/bidi'
import { getFontFamily } from '../fonts'
import { colors } from '../theme'

const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'light', color: colors.text },
  time: { sizeClass: 'text-time', weight: 'light', color: colors.text },
  title: { sizeClass: 'text-title', weight: 'semibold', color: colors.text },
  heading: { sizeClass: 'text-heading', weight: 'semibold', color: colors.text },
  body: { sizeClass: 'text-body', weight: 'regular', color: colors.text },
  hint: { sizeClass: 'text-hint', weight: 'regular', color: colors.textSecondary },
  caption: { sizeClass: 'text-label', weight: 'regular', color: colors.textSecondary },
  label: { sizeClass: 'text-label uppercase', weight: 'semibold', color: colors.textSecondary },
}

const LABEL_LETTER_SPACING = 0.7

/** The Arabic font is 1.5 em tall, and a phone clips what a shorter line cannot hold. */
const ARABIC_LINE_CLASS = 'leading-[1.5]'

/**
 * All text of the app. `variant` sets size, weight and colour; `weight` and `color` override them.
 * `isTabular` gives digits equal widths, for figures that change or line up.
 */
export function AppText({
  variant = 'body',
  weight,
  color,
  isTabular,
  className = '',
  style,
  children,
  ...props
}) {
  const isRtl = useIsRtl()
  const defaults = VARIANTS[variant]
  const textStyle = {
    color: color ?? defaults.color,
    fontFamily: getFontFamily(weight ?? defaults.weight, isRtl),
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    // Letter spacing would break the joins between Arabic letters.
    letterSpacing: variant === 'label' && !isRtl ? LABEL_LETTER_SPACING : 0,
    writingDirection: isRtl ? 'rtl' : 'ltr',
  }
  return (
    <Text
      className={`${defaults.sizeClass} ${isRtl ? ARABIC_LINE_CLASS : ''} ${className}`}
      style={[textStyle, style]}
      {...props}
    >
      {isRtl && typeof children === 'string' ? markTextDirection(children) : children}
    </Text>
  )
}
