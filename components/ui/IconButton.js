import { Icon } from './Icon'
import { Touchable } from './Touchable'

const SURFACE_CLASSES = {
  glass: 'bg-glass',
  toolbar: 'border border-hairline bg-toolbar',
  plain: '',
}

/** A round button of the minimum touch size. `label` is what a screen reader says. */
export function IconButton({ icon, label, color, variant = 'glass', ...props }) {
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.9}
      className={`h-11 w-11 items-center justify-center rounded-full ${SURFACE_CLASSES[variant]}`}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  )
}
