import { Skia } from '@shopify/react-native-skia'
import { createStrokePaint } from '../drawing/paints'
import { colors } from '../theme'
import { createStripePaint } from './drawBands'

/** The legend's key to the striped area, in a square of `size` whose top left is `x`, `y`. */
export function drawNoneSwatch(canvas, { x, y, size }) {
  const rect = Skia.XYWHRect(x + 0.5, y + 0.5, size - 1, size - 1)
  const square = Skia.RRectXY(rect, 0.3 * size, 0.3 * size)
  canvas.drawRRect(square, createStripePaint(1))
  canvas.drawRRect(square, createStrokePaint(colors.selection, 1))
}
