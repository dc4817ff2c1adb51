import { useEffect, useState } from 'react'

import { SERVICES_EVENT } from '../browser/servicesEvent'
import { ControlPanel } from './ControlPanel'
import { PHONE_SIZES, PhoneFrame } from './PhoneFrame'
import './panel.css'

const MIN_DESKTOP_WIDTH_PX = 760

export function isDesktopWindow() {
  return window.innerWidth >= MIN_DESKTOP_WIDTH_PX
}

/** The desktop page: the app in a phone frame, and a panel that drives the app's fake services. */
export function Workbench() {
  const [services, setServices] = useState(null)
  const [sizeName, setSizeName] = useState('standard')

  useEffect(() => {
    const handleServices = (event) => setServices(event.detail)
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
