import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsRtl } from '../../hooks/useIsRtl'
import { hasArabicLetter } from '../../localization/bidi'
import { countCharacters } from '../../utils/text'
import { getFontFamily } from '../fonts'
import { colors } from '../theme'
import { AppText } from './AppText'
import { FieldError } from './FieldError'
import { Icon } from './Icon'

function CharacterCount({ text, limit }) {
  const { t } = useTranslation()
  const { formatNumber, keepOrder } = useFormatters()
  const length = countCharacters(text)
  return (
    <AppText variant='hint' isTabular color={length > limit ? colors.danger : colors.textSecondary}>
      {keepOrder(
        t('common.characterCount', { length: formatNumber(length), limit: formatNumber(limit) })
      )}
    </AppText>
  )
}

function getBorderColor(error, isFocused) {
  if (error) return colors.danger
  return isFocused ? colors.accent : colors.control
}

/**
 * A labelled input with its `error` below. `characterLimit` shows a count and never truncates:
 * the form's schema refuses longer text, so that pasted text is not lost. `trailing` is a control
 * inside the field.
 */
export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  characterLimit,
  className = '',
  onBlur,
  onFocus,
  ...props
}) {
  const isRtl = useIsRtl()
  const [isFocused, setIsFocused] = useState(false)
  // Right to left, '-33.9, 18.4' would show its numbers swapped and its sign at the end.
  const direction = isRtl && hasArabicLetter(props.value || props.placeholder || '') ? 'rtl' : 'ltr'

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <View className='flex-row flex-wrap justify-between gap-x-3'>
          <AppText variant='hint' className='shrink'>
            {label}
          </AppText>
          {characterLimit && <CharacterCount text={props.value} limit={characterLimit} />}
        </View>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-button border bg-control ${trailing ? 'ps-3' : 'px-3'}`}
        style={{ borderColor: getBorderColor(error, isFocused) }}
      >
        {icon && <Icon name={icon} size={18} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          keyboardAppearance='dark'
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          className={`min-w-0 flex-1 px-0 py-3 text-body ${props.multiline ? 'min-h-28' : 'min-h-11'}`}
          style={{
            color: colors.text,
            // Android takes the text's direction from this, and iOS from `writingDirection`.
            direction,
            fontFamily: getFontFamily('regular', isRtl),
            // iOS puts the extra height of a line above its text, which would sit low in one line.
            ...(!props.multiline && { lineHeight: undefined }),
            outlineStyle: 'solid',
            outlineWidth: 0,
            textAlign: isRtl ? 'right' : 'left',
            verticalAlign: props.multiline ? 'top' : 'middle',
            writingDirection: direction,
          }}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {trailing}
      </View>
      {hint && !error ? <AppText variant='hint'>{hint}</AppText> : null}
      <FieldError message={error} />
    </View>
  )
}
