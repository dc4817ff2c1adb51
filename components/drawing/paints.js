import { PaintStyle, Skia, StrokeCap } from '@shopify/react-native-skia'

export function createFillPaint(color) {
  'worklet'
  const paint = Skia.Paint()
  paint.setAntiAlias(true)
  paint.setColor(Skia.Color(color))
  return paint
}

/** `dashIntervals`, if given, holds the lengths of a dash and of a gap. */
export function createStrokePaint(color, width, dashIntervals) {
  'worklet'
  const paint = createFillPaint(color)
  paint.setStyle(PaintStyle.Stroke)
  paint.setStrokeWidth(width)
  paint.setStrokeCap(StrokeCap.Round)
  if (dashIntervals) paint.setPathEffect(Skia.PathEffect.MakeDash(dashIntervals))
  return paint
}

export function createShaderPaint(shader) {
  'worklet'
  const paint = Skia.Paint()
  paint.setAntiAlias(true)
  paint.setDither(true)
  paint.setShader(shader)
  return paint
}
