import { useRef, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsRtl } from '../../hooks/useIsRtl'
import { useServices } from '../../hooks/useServices'
import { describeCapture } from '../../localization/skyText'
import { computeAim } from '../../utils/sky/alignment'
import { resolveWithin } from '../../utils/resolveWithin'
import { layoutCaption } from '../drawing/caption'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { drawCompassPlot } from '../sky/drawCompassPlot'
import { drawSky } from '../sky/drawSky'
import { createSkyLabels, createSkyOverlay, createSkyPaints } from '../sky/skyOverlay'
import { showToast } from '../ui/Toast'
import { decodeStill, renderCapture } from './renderCapture'

/** Android never settles a request that reaches the camera while it is being reconfigured. */
const PICTURE_TIMEOUT_MS = 8000

/** Resolves to the decoded still, or to null if the camera fails or times out. */
async function takeStill(camera) {
  try {
    const bytes = await resolveWithin(camera.takePicture(), PICTURE_TIMEOUT_MS)
    return bytes && decodeStill(bytes)
  } catch {
    return null
  }
}

/** Returns `drawOverlay(canvas)`: the sky as aimed by `pose`, or the compass plot if that is null. */
function createOverlayPainter(view, { isOverCamera, captionHeight, createLabel, formatters }) {
  const { pose, tuning, scene, declinationDeg } = view
  const viewport = { ...view.viewport, topInset: 0, bottomInset: captionHeight }

  if (pose === null) {
    const size = Math.min(viewport.width, viewport.height - captionHeight)
    return (canvas) => {
      canvas.save()
      canvas.translate((viewport.width - size) / 2, (viewport.height - captionHeight - size) / 2)
      drawCompassPlot(canvas, { scene, declinationDeg, size, createLabel, formatters })
      canvas.restore()
    }
  }

  // The live view's labels are being painted on the UI thread, and a Paragraph is not thread-safe.
  const labels = createSkyLabels(createLabel, formatters)
  const paints = createSkyPaints()
  const overlay = createSkyOverlay({ scene, viewport, isOverCamera, labels, paints })
  return (canvas) => drawSky(canvas, computeAim(pose, tuning, scene.moon), overlay)
}

/**
 * `takeCapture(view)` stores a capture and opens its preview, or shows why it failed. `view` freezes
 * what the screen shows: `{ place, evening, scene, isPreview, pose, tuning, viewport,
 * declinationDeg }`. `camera` is the result of `useSkyCamera`.
 */
export function useTakeCapture(camera) {
  const navigation = useNavigation()
  const formatters = useFormatters()
  const createLabel = useCreateLabel()
  const isRtl = useIsRtl()
  const { clock } = useServices()
  const addCapture = useAppStore((state) => state.addCapture)
  const isCapturingRef = useRef(false)
  const [isCapturing, setIsCapturing] = useState(false)

  function renderView(view, still) {
    const caption = layoutCaption(createLabel, {
      ...describeCapture(view, formatters),
      category: view.evening.category,
      width: view.viewport.width,
      isRtl,
    })
    const drawOverlay = createOverlayPainter(view, {
      isOverCamera: still !== null,
      captionHeight: caption.height,
      createLabel,
      formatters,
    })
    const rollDeg = view.pose?.rollDeg ?? 0
    return renderCapture({ size: view.viewport, still, rollDeg, drawOverlay, caption })
  }

  async function storeCapture(view) {
    const still = camera.isReady ? await takeStill(camera) : null
    if (camera.isReady && still === null) {
      showToast(formatters.t('capture.cameraFailed'), 'error')
      return
    }
    try {
      const { id } = await addCapture(renderView(view, still), {
        placeId: view.place.id,
        timeMs: view.scene.timeMs,
        isPreview: view.isPreview,
        moonAltDeg: view.scene.moon.altitudeDeg,
        moonAzDeg: view.scene.moon.azimuthDeg,
        category: view.evening.category,
      })
      if (navigation.isFocused()) navigation.navigate('CapturePreview', { captureId: id })
    } catch {
      showToast(formatters.t('capture.writeFailed'), 'error')
    } finally {
      still?.dispose()
    }
  }

  async function takeCapture(view) {
    if (isCapturingRef.current) return
    isCapturingRef.current = true
    setIsCapturing(true)
    await storeCapture({ ...view, takenAtMs: clock.now() })
    isCapturingRef.current = false
    setIsCapturing(false)
  }

  return { takeCapture, isCapturing }
}
