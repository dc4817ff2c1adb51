import { Skia, TileMode } from '@shopify/react-native-skia'
import { createShaderPaint } from './paints'

function convertColors(colors) {
  return colors.map((color) => Skia.Color(color))
}

/** `positions` run from 0 at `top` to 1 at `bottom`. Without them, `colors` are evenly spaced. */
export function createVerticalGradientPaint({ top = 0, bottom, colors, positions = null }) {
  return createShaderPaint(
    Skia.Shader.MakeLinearGradient(
      Skia.Point(0, top),
      Skia.Point(0, bottom),
      convertColors(colors),
      positions,
      TileMode.Clamp
    )
  )
}

/** `colors` are evenly spaced from the origin to `radius`. */
export function createRadialGradientPaint({ radius, colors }) {
  return createShaderPaint(
    Skia.Shader.MakeRadialGradient(
      Skia.Point(0, 0),
      radius,
      convertColors(colors),
      null,
      TileMode.Clamp
    )
  )
}
