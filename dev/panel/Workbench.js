import { useEffect, useState } from 'react'

import { SERVICES_EVENT } from '../browser/servicesEvent'
import { ControlPanel } from './ControlPanel'
import { PHONE_SIZES, PhoneFrame } from './PhoneFrame'
import './panel.css'

const MIN_DESKTOP_WIDTH_PX = 760
const DEFAULT_SIZE_NAME = 'standard'

export function isDesktopWindow() {
  return window.innerWidth >= MIN_DESKTOP_WIDTH_PX
}

/** The device state saves the insets, and each size has its own. */
function findSizeName({ top }) {
  const hasSameInset = (name) => PHONE_SIZES[name].safeAreaInsets.top === top
  return Object.keys(PHONE_SIZES).find(hasSameInset) ?? DEFAULT_SIZE_NAME
}

/** The desktop page: the app in a phone frame, and a panel that drives the app's fake services. */
export function Workbench() {
  const [services, setServices] = useState(null)
  const [sizeName, setSizeName] = useState(DEFAULT_SIZE_NAME)

  useEffect(() => {
    function handleServices({ detail: newServices }) {
      setServices(newServices)
      setSizeName(findSizeName(newServices.device.getState().safeAreaInsets))
    }
    window.addEventListener(SERVICES_EVENT, handleServices)
    return () => window.removeEventListener(SERVICES_EVENT, handleServices)
  }, [])

  function handleSizeChange(newSizeName) {
    setSizeName(newSizeName)
    services.device.setState({ safeAreaInsets: PHONE_SIZES[newSizeName].safeAreaInsets })
  }

  return (
    <div className='workbench'>
      <PhoneFrame size={PHONE_SIZES[sizeName]} device={services?.device} />
      <aside className='panel' aria-label='Simulated phone'>
        {services && (
          <ControlPanel services={services} sizeName={sizeName} onSizeChange={handleSizeChange} />
        )}
      </aside>
    </div>
  )
}
