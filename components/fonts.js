// Each weight is imported by path, so that the bundle holds no other file of its family.
import { Baumans_400Regular } from '@expo-google-fonts/baumans'
import { IBMPlexSansArabic_300Light } from '@expo-google-fonts/ibm-plex-sans-arabic/300Light'
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular'
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold'
import { Inter_300Light } from '@expo-google-fonts/inter/300Light'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'

export const fontAssets = {
  Baumans_400Regular,
  IBMPlexSansArabic_300Light,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  Inter_300Light,
  Inter_400Regular,
  Inter_600SemiBold,
}

export const WORDMARK = 'MOONRIM'
export const WORDMARK_FAMILY = 'Baumans_400Regular'

export const LATIN_FAMILIES = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
}

const ARABIC_FAMILIES = {
  light: 'IBMPlexSansArabic_300Light',
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
}

/** `weight` is 'light', 'regular' or 'semibold'. Arabic is the only right-to-left language. */
export function getFontFamily(weight, isRtl) {
  return (isRtl ? ARABIC_FAMILIES : LATIN_FAMILIES)[weight]
}
