import { useTranslation } from 'react-i18next'
import { DateDialog } from '../ui/DateDialog'

/** Asks for the date of an evening. It calls `onClose` on a confirmation too, before `onChange`. */
export function EveningDateDialog({ date, timeZone, onChange, onClose }) {
  const { t } = useTranslation()

  function confirmDate(pickedDate) {
    onClose()
    onChange(pickedDate)
  }

  return (
    <DateDialog
      title={t('plan.chooseDate')}
      date={date}
      timeZone={timeZone}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  )
}
