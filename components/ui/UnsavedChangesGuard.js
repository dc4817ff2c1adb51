import { useState } from 'react'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from './ConfirmDialog'

/** While `hasChanges`, asks before the screen closes by any route: button, gesture or navigation. */
export function UnsavedChangesGuard({ hasChanges }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  function discardChanges() {
    setBlockedAction(null)
    navigation.dispatch(blockedAction)
  }

  if (!blockedAction) return null
  return (
    <ConfirmDialog
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmTitle={t('common.unsavedChanges.discard')}
      cancelTitle={t('common.unsavedChanges.keepEditing')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
