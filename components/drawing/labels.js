import { Skia, TextDirection } from '@shopify/react-native-skia'
import { markTextDirection } from '../../localization/bidi'
import { getFontFamily } from '../fonts'
import { colors } from '../theme'

const UNLIMITED_WIDTH = 10_000
const LABEL_SHADOW_COLOR = 'rgba(0,0,0,0.6)'

/**
 * Returns `createLabel(text, options)`, which lays out text for `drawLabel` as
 * `{ paragraph, width, height }`. A Paragraph, unlike plain Skia text, joins Arabic letters.
 */
export function createLabelFactory(fontProvider, isRtl) {
  return function createLabel(text, options = {}) {
    const {
      size = 12,
      weight = 'regular',
      color = colors.text,
      maxWidth = UNLIMITED_WIDTH,
    } = options
    // The other script's font comes second, for a place name in that script.
    const fontFamilies = options.fontFamily
      ? [options.fontFamily]
      : [getFontFamily(weight, isRtl), getFontFamily(weight, !isRtl)]
    const shadows = options.hasShadow
      ? [{ color: Skia.Color(LABEL_SHADOW_COLOR), blurRadius: 3 }]
      : []
    const paragraphStyle = { textDirection: isRtl ? TextDirection.RTL : TextDirection.LTR }
    const paragraph = Skia.ParagraphBuilder.Make(paragraphStyle, fontProvider)
      .pushStyle({ fontFamilies, fontSize: size, color: Skia.Color(color), shadows })
      .addText(isRtl ? markTextDirection(text) : text)
      .build()

    // The second layout shrinks the box to the text, so that right-aligned text starts at x = 0.
    paragraph.layout(maxWidth)
    const width = Math.ceil(paragraph.getLongestLine()) + 1
    paragraph.layout(width)
    return { paragraph, width, height: paragraph.getHeight() }
  }
}

/** `anchorX` and `anchorY` give the point of the label at `x`, `y`: 0 left or top, 1 right or bottom. */
export function drawLabel(canvas, label, x, y, anchorX = 0, anchorY = 0) {
  'worklet'
  label.paragraph.paint(canvas, x - anchorX * label.width, y - anchorY * label.height)
}
