import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import { selectActivePlace } from '../store/selectors'

export const StoreContext = createContext(null)

/** The store itself, for callbacks that read the latest state without subscribing to it. */
export function useStoreApi() {
  return useContext(StoreContext)
}

export function useAppStore(selector) {
  return useStore(useStoreApi(), selector)
}

export function useActivePlace() {
  return useAppStore(selectActivePlace)
}

/** One field of the stored `appState`, such as 'planDate' or 'hijriAdjust'. */
export function useSetting(name) {
  return useAppStore((state) => state.appState[name])
}
