import { loadData, Skia } from '@shopify/react-native-skia'
import { fontAssets } from '../fonts'

/** Loads the bundled fonts into Skia, which does not see those of expo-font. */
export async function loadFontProvider() {
  const fontProvider = Skia.TypefaceFontProvider.Make()
  await Promise.all(
    Object.entries(fontAssets).map(async ([family, asset]) => {
      const typeface = await loadData(asset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data))
      fontProvider.registerFont(typeface, family)
    })
  )
  return fontProvider
}
