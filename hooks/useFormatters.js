import { createContext, useContext } from 'react'

export const FormattersContext = createContext(null)

/** The result of `createFormatters` for the current language and settings. */
export function useFormatters() {
  return useContext(FormattersContext)
}
