import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { colors } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const ROW_CLASS = 'min-h-12 flex-row items-center gap-3 px-4 py-1'

/**
 * A row of a `Section`: `label` and `hint`, then a `value` or a control as children, which moves
 * below the label when both do not fit. With `onPress`, the whole row is a button that ends in
 * `trailingIcon`. `leading` is an element shown in place of `icon`.
 */
export function Row({
  label,
  labelColor,
  hint,
  icon,
  leading,
  value,
  valueColor = colors.textSoft,
  trailingIcon = 'chevron-forward',
  onPress,
  children,
  ...props
}) {
  const { formatList } = useFormatters()
  const content = (
    <>
      {icon ? <Icon name={icon} color={labelColor ?? colors.textSecondary} /> : leading}
      <View className='flex-1 flex-row flex-wrap items-center justify-between gap-x-3'>
        <View className='max-w-full py-1.5'>
          <AppText color={labelColor}>{label}</AppText>
          {hint ? <AppText variant='hint'>{hint}</AppText> : null}
        </View>
        {value ? (
          <AppText color={valueColor} className='max-w-full py-1.5'>
            {value}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  )

  if (!onPress) {
    return (
      <View className={ROW_CLASS} accessible={!children} {...props}>
        {content}
      </View>
    )
  }
  return (
    <Touchable
      aria-label={formatList([label, value, hint])}
      pressedScale={0.99}
      className={ROW_CLASS}
      onPress={onPress}
      {...props}
    >
      {content}
      {trailingIcon && <Icon name={trailingIcon} size={17} color={colors.textSecondary} />}
    </Touchable>
  )
}
