import { BlurStyle, Skia } from '@shopify/react-native-skia'
import { createPhasePath } from '../../utils/phasePath'
import { colors } from '../theme'
import { createFillPaint } from './paints'

const GLOW_SIGMA_FRACTION = 0.3

/** Draws a flat Moon at `x`, `y`. `brightLimbDeg` runs clockwise from the top of the canvas. */
export function drawMoonPhase(canvas, { x, y, radius, illumPct, brightLimbDeg }) {
  'worklet'
  const litPath = Skia.Path.MakeFromSVGString(createPhasePath(radius, illumPct))
  const glowPaint = createFillPaint(colors.moonLit)
  glowPaint.setAlphaf(0.7)
  glowPaint.setMaskFilter(
    Skia.MaskFilter.MakeBlur(BlurStyle.Normal, GLOW_SIGMA_FRACTION * radius, true)
  )

  canvas.save()
  canvas.translate(x, y)
  canvas.rotate(brightLimbDeg, 0, 0)
  canvas.drawCircle(0, 0, radius, createFillPaint(colors.moonDark))
  canvas.drawPath(litPath, glowPaint)
  canvas.drawPath(litPath, createFillPaint(colors.moonLit))
  canvas.restore()
}
