import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '../ui/Toast'

/**
 * The camera's session while `isEnabled`. Mount the preview with `previewProps` only while
 * `isMounted`: Android keeps the camera open for as long as its view exists.
 */
export function useSkyCamera(isEnabled) {
  const { t } = useTranslation()
  const previewRef = useRef(null)
  const [status, setStatus] = useState('off')

  if (!isEnabled && status !== 'off') setStatus('off')
  if (isEnabled && status === 'off') setStatus('starting')

  function handleError() {
    setStatus('failed')
    showToast(t('sky.cameraFailed'), 'error')
  }

  return {
    isMounted: status === 'starting' || status === 'ready',
    isReady: status === 'ready',
    previewProps: { ref: previewRef, onReady: () => setStatus('ready'), onError: handleError },
    takePicture: () => previewRef.current.takePicture(),
  }
}
