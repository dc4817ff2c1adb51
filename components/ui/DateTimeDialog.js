import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatters } from '../../hooks/useFormatters'
import { useServices } from '../../hooks/useServices'
import { ConfirmDialog } from './ConfirmDialog'

/**
 * Asks for a date or a time with the system's picker, in `timeZone`. `mode` is 'date' or 'time',
 * and `onConfirm` receives an instant. Android shows its own dialog; iOS needs ours around it.
 */
export function DateTimeDialog({ title, valueMs, onConfirm, onCancel, ...pickerProps }) {
  const { t, i18n } = useTranslation()
  const { use24h } = useFormatters()
  const { Picker, isInline } = useServices().dateTimePicker
  const [draftMs, setDraftMs] = useState(valueMs)

  const picker = (
    <Picker
      {...pickerProps}
      valueMs={draftMs}
      use24h={use24h}
      language={i18n.language}
      onChange={isInline ? setDraftMs : onConfirm}
      onDismiss={onCancel}
    />
  )

  if (!isInline) return picker
  return (
    <ConfirmDialog
      title={title}
      confirmTitle={t('common.done')}
      confirmVariant='primary'
      onConfirm={() => onConfirm(draftMs)}
      onCancel={onCancel}
    >
      {picker}
    </ConfirmDialog>
  )
}
