import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { useAppStore } from '../../hooks/useAppStore'
import { CaptureImage } from '../capture/CaptureImage'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Dialog } from '../ui/Dialog'
import { CaptureRow } from './CaptureRow'
import { THUMBNAIL_STYLE } from './LogThumbnail'

/** Lists the captures that `draft` lacks, to attach one, or to delete one that no other log uses. */
export function StoredCapturesDialog({ draft, onAttach, onClose }) {
  const { t } = useTranslation()
  const captures = useAppStore((state) => state.captures)
  const logs = useAppStore((state) => state.logs)
  const deleteCapture = useAppStore((state) => state.deleteCapture)
  const [captureToDelete, setCaptureToDelete] = useState(null)
  const usedCaptureIds = useMemo(
    () =>
      new Set(Object.values(logs).flatMap((log) => (log.id === draft.id ? [] : log.captureIds))),
    [draft.id, logs]
  )
  const otherCaptures = Object.values(captures)
    .filter((capture) => !draft.captureIds.includes(capture.id))
    .sort((first, second) => second.createdAt - first.createdAt)

  function confirmDeletion() {
    setCaptureToDelete(null)
    deleteCapture(captureToDelete.id)
  }

  function renderCapture({ item: capture }) {
    const isUsed = usedCaptureIds.has(capture.id)
    const deleteAction = {
      icon: 'trash-outline',
      color: colors.danger,
      labelKey: 'log.captures.delete',
      onPress: () => setCaptureToDelete(capture),
    }
    return (
      <CaptureRow
        capture={capture}
        labelKey='log.captures.attach'
        note={isUsed && t('log.captures.inOtherLog')}
        action={!isUsed && deleteAction}
        onPress={() => onAttach(capture)}
      />
    )
  }

  // Both steps render a Dialog, which React keeps mounted: iOS cannot swap one modal for another.
  if (captureToDelete) {
    const cancelDeletion = () => setCaptureToDelete(null)
    return (
      <Dialog
        title={t('log.captures.deleteTitle')}
        message={t('log.captures.deleteMessage')}
        onClose={cancelDeletion}
        actions={
          <ButtonRow>
            <Button variant='secondary' title={t('common.cancel')} onPress={cancelDeletion} />
            <Button variant='danger' title={t('common.delete')} onPress={confirmDeletion} />
          </ButtonRow>
        }
      >
        <CaptureImage capture={captureToDelete} style={THUMBNAIL_STYLE} />
      </Dialog>
    )
  }
  return (
    <Dialog
      isScrollable={false}
      title={t('log.captures.add')}
      onClose={onClose}
      actions={<Button variant='secondary' title={t('common.close')} onPress={onClose} />}
    >
      <FlatList
        data={otherCaptures}
        renderItem={renderCapture}
        indicatorStyle='white'
        style={{ flexGrow: 0 }}
        ListEmptyComponent={
          <AppText color={colors.textSecondary}>{t('log.captures.noOthers')}</AppText>
        }
      />
    </Dialog>
  )
}
