import { useAnnouncement } from '../../hooks/useAnnouncement'
import { colors } from '../theme'
import { AppText } from './AppText'

/** The validation message of a field. Renders nothing without a `message`. */
export function FieldError({ message, className }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <AppText variant='hint' role='alert' color={colors.danger} className={className}>
      {message}
    </AppText>
  )
}
