import { useMemo } from 'react'
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia'
import { View } from 'react-native'

/**
 * Shows what `draw(canvas)` paints, and paints again when `draw` changes. The same function can be
 * passed to `renderImage`. `label` is the sentence that a screen reader says for the picture.
 */
export function Drawing({ width, height, draw, label }) {
  const picture = useMemo(() => createPicture(draw, { width, height }), [draw, width, height])
  return (
    <View accessible role='img' aria-label={label}>
      <Canvas style={{ width, height }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  )
}
