import { useEffect, useLayoutEffect, useMemo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { listenForSkyDrag } from './browser/aimDrag'
import { SERVICES_EVENT } from './browser/servicesEvent'
import './DevShell.css'

const ROOT_FONT_SIZE_PX = 16

/** Gives the app what a phone's system would: safe area, layout direction and text size. */
export function DevShell({ services, children }) {
  const { device } = services
  const { width, height } = useWindowDimensions()
  const { top, bottom } = useStore(device, (state) => state.safeAreaInsets)
  const fontScale = useStore(device, (state) => state.fontScale)
  // As on a phone, a change of direction takes effect at the next start.
  const direction = device.getInitialState().isRtl ? 'rtl' : 'ltr'

  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height])
  const insets = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom])

  useLayoutEffect(() => {
    const root = document.documentElement
    root.classList.add('simulated-phone')
    root.dir = direction
    root.style.fontSize = `${ROOT_FONT_SIZE_PX * fontScale}px`
  }, [direction, fontScale])

  useEffect(() => listenForSkyDrag(device), [device])

  useEffect(() => {
    window.moonrimServices = services
    window.top.dispatchEvent(new CustomEvent(SERVICES_EVENT, { detail: services }))
  }, [services])

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <View dir={direction} style={{ flex: 1 }}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  )
}
