import { useState } from 'react'
import { Keyboard } from 'react-native'
import { CrescentSuggestion } from '../components/reminders/CrescentSuggestion'
import { DeleteReminderButton } from '../components/reminders/DeleteReminderButton'
import { DuplicateNotice } from '../components/reminders/DuplicateNotice'
import { ExactAlarmNotice } from '../components/reminders/ExactAlarmNotice'
import { PermissionNotice } from '../components/reminders/PermissionNotice'
import { ReminderSummary } from '../components/reminders/ReminderSummary'
import { ScheduleFields } from '../components/reminders/ScheduleFields'
import { Button } from '../components/ui/Button'
import { Panel } from '../components/ui/Panel'
import { StackScreen } from '../components/ui/StackScreen'
import { TextField } from '../components/ui/TextField'
import { showToast } from '../components/ui/Toast'
import { UnsavedChangesGuard } from '../components/ui/UnsavedChangesGuard'
import { useCloseEditor } from '../hooks/useCloseEditor'
import { useFormatters } from '../hooks/useFormatters'
import { usePermission } from '../hooks/usePermission'
import { useReminderForm } from '../hooks/useReminderForm'
import { MAX_NOTE_LENGTH, MAX_OFFSET_MIN } from '../store/forms/reminderSchema'

export function ReminderEditorScreen({ navigation, route }) {
  const { t, formatDateTime, formatDuration } = useFormatters()
  const reminderId = route.params?.reminderId
  const form = useReminderForm(reminderId)
  const { draft, place, evening, fireAt, errors, updateDraft } = form
  const permission = usePermission('notifications')
  const [isSaving, setIsSaving] = useState(false)
  const { isClosing, closeEditor } = useCloseEditor(() => navigation.goBack())

  const formatError = (key) =>
    t(key, { limit: MAX_NOTE_LENGTH, maxOffset: formatDuration(MAX_OFFSET_MIN) })

  /** Returns whether the form is valid at this instant, and shows the error if it is not. */
  function checkForm() {
    const errorKey = form.findError()
    if (errorKey) showToast(formatError(errorKey), 'error')
    return errorKey === null
  }

  async function submitForm() {
    Keyboard.dismiss()
    if (!checkForm()) return
    setIsSaving(true)
    const status = await permission.requestPermission()
    setIsSaving(false)
    // The fire time can pass while the permission prompt is open.
    if (!checkForm()) return

    form.saveDraft()
    if (status === 'granted') {
      const dateTime = formatDateTime(fireAt, place.timeZone)
      showToast(t('reminders.saved', { dateTime }), 'success')
    } else {
      showToast(t('reminders.savedWithoutPermission'), 'warning')
    }
    closeEditor()
  }

  return (
    <>
      <StackScreen
        title={t(reminderId ? 'reminders.edit' : 'reminders.new')}
        footer={
          <Button title={t('common.save')} isBusy={isSaving || isClosing} onPress={submitForm} />
        }
      >
        {permission.status === 'denied' && <PermissionNotice permission={permission} />}
        <ReminderSummary place={place} evening={evening} fireAt={fireAt} />
        <ScheduleFields form={form} />
        <DuplicateNotice reminderId={draft.id} place={place} date={draft.date} />
        <CrescentSuggestion
          place={place}
          date={draft.date}
          onSelect={(date) => updateDraft({ date })}
        />
        <Panel className='px-4 pb-4 pt-3'>
          <TextField
            label={t('reminders.note')}
            placeholder={t('reminders.notePlaceholder')}
            value={draft.note}
            characterLimit={MAX_NOTE_LENGTH}
            error={errors.note && formatError(errors.note)}
            multiline
            returnKeyType='done'
            submitBehavior='blurAndSubmit'
            onChangeText={(note) => updateDraft({ note })}
          />
        </Panel>
        <ExactAlarmNotice />
        {reminderId && <DeleteReminderButton reminderId={draft.id} onDeleted={closeEditor} />}
      </StackScreen>
      <UnsavedChangesGuard hasChanges={form.hasChanges && !isClosing} />
    </>
  )
}
