import { createContext, useContext, useMemo } from 'react'
import { useIsRtl } from '../../hooks/useIsRtl'
import { createLabelFactory } from './labels'

export const FontProviderContext = createContext(null)

/** Returns `createLabel(text, { size, weight, color, maxWidth, hasShadow, fontFamily })`. */
export function useCreateLabel() {
  const fontProvider = useContext(FontProviderContext)
  const isRtl = useIsRtl()
  return useMemo(() => createLabelFactory(fontProvider, isRtl), [fontProvider, isRtl])
}
