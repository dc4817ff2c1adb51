import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useAppStore'
import { useServices } from '../../hooks/useServices'
import { Button } from '../ui/Button'
import { showToast } from '../ui/Toast'

/** It stays enabled after a save, since the user may have deleted that copy. */
export function SaveToPhotosButton({ capture }) {
  const { t } = useTranslation()
  const { files, photos } = useServices()
  const markCaptureSaved = useAppStore((state) => state.markCaptureSaved)
  const [isSaving, setIsSaving] = useState(false)

  async function saveToPhotos() {
    setIsSaving(true)
    try {
      if ((await photos.requestPermission()) !== 'granted') {
        showToast(t('capture.photosDenied'), 'warning')
        return
      }
      await photos.saveImage(files.resolveUri(capture.fileUri))
      showToast(t('capture.savedToPhotos'), 'success')
      await markCaptureSaved(capture.id)
    } catch {
      showToast(t('capture.photosFailed'), 'error')
    } finally {
      setIsSaving(false)
    }
  }

  return (
    <Button
      variant='secondary'
      icon={capture.savedToPhotos ? 'checkmark' : 'download-outline'}
      title={t('capture.saveToPhotos')}
      isBusy={isSaving}
      onPress={saveToPhotos}
    />
  )
}
