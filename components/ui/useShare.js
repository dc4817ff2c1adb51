import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../hooks/useServices'
import { showToast } from './Toast'

/** Opens the system share sheet, one request at a time, and reports a failure in a toast. */
export function useShare() {
  const { t } = useTranslation()
  const { files, sharing } = useServices()
  const isSharingRef = useRef(false)

  async function runShare(openSheet) {
    if (isSharingRef.current) return
    isSharingRef.current = true
    try {
      await openSheet()
    } catch {
      showToast(t('common.shareFailed'), 'error')
    } finally {
      isSharingRef.current = false
    }
  }

  return {
    shareText: (text) => runShare(() => sharing.shareText(text)),
    shareFile: (uri, mimeType) => runShare(() => sharing.shareFile(uri, mimeType)),
    /** `createContent` returns, or resolves to, the bytes or the text of the file `fileName`. */
    shareNewFile: (fileName, mimeType, createContent) =>
      runShare(async () =>
        sharing.shareFile(files.writeTemporaryFile(fileName, await createContent()), mimeType)
      ),
  }
}
