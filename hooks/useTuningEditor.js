import { useMemo, useState } from 'react'
import { DEFAULT_TUNING } from '../store/initialState'
import { useAppStore } from './useAppStore'
import { usePermission } from './usePermission'

const { azOffsetDeg, pitchOffsetDeg, fovDeg } = DEFAULT_TUNING

/** `tuning` is the stored tuning under a draft of unsaved changes, which Sky previews live. */
export function useTuningEditor() {
  const storedTuning = useAppStore((state) => state.tuning)
  const saveTuning = useAppStore((state) => state.saveTuning)
  const cameraPermission = usePermission('camera')
  const [draft, setDraft] = useState({})
  const tuning = useMemo(() => ({ ...storedTuning, ...draft }), [storedTuning, draft])

  function changeDraft(changes) {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }))
  }

  async function setCameraOn(cameraOn) {
    if (cameraOn && (await cameraPermission.requestPermission()) !== 'granted') return
    changeDraft({ cameraOn })
  }

  return {
    tuning,
    isCameraOn: tuning.cameraOn && cameraPermission.status === 'granted',
    isCameraDenied: cameraPermission.status === 'denied',
    changeDraft,
    setCameraOn,
    resetAngles: () => changeDraft({ azOffsetDeg, pitchOffsetDeg, fovDeg }),
    saveDraft: () => saveTuning(draft),
    discardDraft: () => setDraft({}),
  }
}
