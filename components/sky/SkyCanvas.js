import { useEffect, useMemo, useState } from 'react'
import { Canvas, Picture } from '@shopify/react-native-skia'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { useFormatters } from '../../hooks/useFormatters'
import { describeSkyScene } from '../../localization/skyText'
import { computeAim } from '../../utils/sky/alignment'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { recordSkyFrame } from './drawSky'
import { createSkyLabels, createSkyOverlay, createSkyPaints } from './skyOverlay'

/** The live overlay. A sensor sample moves one shared value and renders no component. */
export function SkyCanvas({ poseStore, tuning, scene, viewport, isOverCamera }) {
  const formatters = useFormatters()
  const createLabel = useCreateLabel()
  const [paints] = useState(createSkyPaints)
  const labels = useMemo(() => createSkyLabels(createLabel, formatters), [createLabel, formatters])
  const overlay = useMemo(
    () => createSkyOverlay({ scene, viewport, isOverCamera, labels, paints }),
    [scene, viewport, isOverCamera, labels, paints]
  )

  const aim = useSharedValue(null)
  useEffect(() => {
    const publishAim = ({ pose }) => aim.set(pose && computeAim(pose, tuning, scene.moon))
    publishAim(poseStore.getState())
    return poseStore.subscribe(publishAim)
  }, [aim, poseStore, tuning, scene])

  const picture = useDerivedValue(() => recordSkyFrame(aim.get(), overlay))

  return (
    <View
      accessible
      role='img'
      aria-label={describeSkyScene(scene, formatters)}
      style={StyleSheet.absoluteFill}
    >
      <Canvas style={{ width: viewport.width, height: viewport.height }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  )
}
