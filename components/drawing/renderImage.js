import { ImageFormat, Skia } from '@shopify/react-native-skia'

const JPEG_QUALITY = 92

/** Paints `draw(canvas)` on `width` × `height` points at `scale` pixels each; returns JPEG bytes. */
export function renderImage({ width, height, scale }, draw) {
  const surface = Skia.Surface.Make(Math.round(width * scale), Math.round(height * scale))
  try {
    const canvas = surface.getCanvas()
    canvas.scale(scale, scale)
    draw(canvas)
    surface.flush()
    const image = surface.makeImageSnapshot()
    const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
    image.dispose()
    return bytes
  } finally {
    surface.dispose()
  }
}
