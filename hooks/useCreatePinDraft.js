import { useTranslation } from 'react-i18next'
import { createPinDraft } from '../utils/places/placeDrafts'
import { useFormatters } from './useFormatters'

/** Returns `createPinDraft(position)`, which names the draft in the app's language. */
export function useCreatePinDraft() {
  const { language } = useTranslation().i18n
  const { formatCoordinatesName } = useFormatters()
  return (position) => createPinDraft(position, language, formatCoordinatesName)
}
