// Skia runs for real on CanvasKit, so tests can read the pixels of a rendered image.
import '@shopify/react-native-skia/jestSetup'

// Jest turns an asset into a number, so the fonts are read from disk instead.
jest.mock('../../components/drawing/loadFontProvider', () => {
  const { readFileSync } = require('node:fs')
  const { Skia } = require('@shopify/react-native-skia')
  const { LATIN_FAMILIES } = require('../../components/fonts')

  const fontProvider = Skia.TypefaceFontProvider.Make()
  for (const family of Object.values(LATIN_FAMILIES)) {
    const path = require.resolve(`@expo-google-fonts/inter/${family.split('_')[1]}/${family}.ttf`)
    const data = Skia.Data.fromBytes(readFileSync(path))
    fontProvider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), family)
  }
  return { loadFontProvider: async () => fontProvider }
})
