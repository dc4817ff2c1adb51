import { useCallback } from 'react'
import { useImage } from '@shopify/react-native-skia'
import { PixelRatio } from 'react-native'
import { Drawing } from '../drawing/Drawing'
import { drawShadedMoon } from './drawShadedMoon'

// From the camera and the laser altimeter of NASA's Lunar Reconnaissance Orbiter; public domain.
const ALBEDO_MAP = require('../../assets/moon-albedo.jpg')
const ELEVATION_MAP = require('../../assets/moon-elevation.png')

/** The Moon of `appearance`, a result of `computeMoonAppearance`, `size` points across. */
export function ShadedMoon({ size, appearance, label }) {
  const albedoMap = useImage(ALBEDO_MAP)
  const elevationMap = useImage(ELEVATION_MAP)

  const draw = useCallback(
    (canvas) => {
      if (!albedoMap || !elevationMap) return
      drawShadedMoon(canvas, {
        albedoMap,
        elevationMap,
        appearance,
        size,
        pixelRatio: PixelRatio.get(),
      })
    },
    [albedoMap, elevationMap, appearance, size]
  )

  return <Drawing width={size} height={size} draw={draw} label={label} />
}
