import { useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'

import { formatDeviceTime } from './deviceTime'

export const PHONE_SIZES = {
  small: { width: 320, height: 568, radius: 18, safeAreaInsets: { top: 20, bottom: 0 } },
  standard: { width: 390, height: 844, radius: 46, safeAreaInsets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, radius: 52, safeAreaInsets: { top: 59, bottom: 34 } },
}

const VERTICAL_MARGIN_PX = 56

function SystemBars({ device }) {
  const time = useStore(device, (state) => formatDeviceTime(state.nowMs, state.timeZone, 'HH:mm'))
  const isOnline = useStore(device, (state) => state.isOnline)
  const { top, bottom } = useStore(device, (state) => state.safeAreaInsets)
  return (
    <>
      <div className='phone-status-bar' style={{ height: top }}>
        <span>{time}</span>
        <span>{isOnline ? '' : 'Offline'}</span>
      </div>
      {bottom > 0 && <div className='phone-home-bar' />}
    </>
  )
}

/**
 * Loads this same page in an iframe, where it is too narrow for the panel. The app thus has a
 * window of its own, which holds its modals and which `useWindowDimensions` measures.
 */
export function PhoneFrame({ size: { width, height, radius }, device }) {
  const windowHeight = useWindowDimensions().height
  const scale = Math.min(1, (windowHeight - VERTICAL_MARGIN_PX) / height)
  return (
    <div style={{ flex: 'none', width: width * scale, height: height * scale }}>
      <div
        className='phone'
        style={{ width, height, borderRadius: radius, transform: `scale(${scale})` }}
      >
        <iframe title='Moonrim' src={window.location.href} width={width} height={height} />
        {device && <SystemBars device={device} />}
      </div>
    </div>
  )
}
