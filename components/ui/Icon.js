import Ionicons from '@expo/vector-icons/Ionicons'
import { useIsRtl } from '../../hooks/useIsRtl'
import { colors } from '../theme'

const MIRRORED_NAMES = { 'chevron-back': 'chevron-forward', 'chevron-forward': 'chevron-back' }

/** A decorative Ionicon. Back and forward chevrons follow the reading direction. */
export function Icon({ name, size = 20, color = colors.text }) {
  const glyphName = useIsRtl() ? (MIRRORED_NAMES[name] ?? name) : name
  return <Ionicons name={glyphName} size={size} color={color} aria-hidden />
}
