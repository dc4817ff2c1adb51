import { ActivityIndicator } from 'react-native'
import { colors } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { surfaceClass: 'bg-primary', color: colors.text },
  secondary: { surfaceClass: 'bg-control', color: colors.text },
  outline: { surfaceClass: 'border border-hairline', color: colors.text },
  danger: { surfaceClass: 'bg-control', color: colors.danger },
  text: { surfaceClass: '', color: colors.accentText },
}

/** `isPill` gives the compact round-ended shape of headers and toolbars. */
export function Button({
  title,
  icon,
  variant = 'primary',
  isPill,
  isBusy = false,
  isDisabled,
  ...props
}) {
  const { surfaceClass, color } = VARIANTS[variant]
  const shapeClass = isPill ? 'min-h-11 rounded-full px-4' : 'min-h-12 rounded-button px-3'
  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      className={`flex-row items-center justify-center gap-2 py-2 ${shapeClass} ${surfaceClass}`}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText weight='semibold' color={color} className='shrink text-center'>
        {title}
      </AppText>
    </Touchable>
  )
}
