import { useCallback } from 'react'
import { useImage } from '@shopify/react-native-skia'
import { PixelRatio } from 'react-native'
import { Drawing } from '../drawing/Drawing'
import { drawShadedMoon } from './drawShadedMoon'

// From NASA's Lunar Reconnaissance Orbiter; public domain.
const ALBEDO_MAP = require('../../assets/moon-albedo.jpg')

/** The Moon of `appearance`, a result of `computeMoonAppearance`, `size` points across. */
export function ShadedMoon({ size, appearance, label }) {
  const albedoMap = useImage(ALBEDO_MAP)

  const draw = useCallback(
    (canvas) => {
      if (!albedoMap) return
      drawShadedMoon(canvas, { albedoMap, appearance, size, pixelRatio: PixelRatio.get() })
    },
    [albedoMap, appearance, size]
  )

  return <Drawing width={size} height={size} draw={draw} label={label} />
}
