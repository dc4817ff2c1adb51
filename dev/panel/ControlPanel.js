import { ClockSection } from './ClockSection'
import { FailuresSection } from './FailuresSection'
import { MotionSection } from './MotionSection'
import { NotificationsSection } from './NotificationsSection'
import { OutputSection } from './OutputSection'
import { PermissionsSection } from './PermissionsSection'
import { PositionSection } from './PositionSection'
import { SystemSection } from './SystemSection'

export function ControlPanel({ services, sizeName, onSizeChange }) {
  const { device, simulator } = services
  return (
    <>
      <header className='panel-header'>
        <div>
          <h1>Simulated phone</h1>
          <p>The app runs here on fake sensors and services.</p>
        </div>
        <div className='panel-buttons'>
          <button className='panel-primary-button' onClick={simulator.loadSampleData}>
            Load sample data
          </button>
          <button onClick={simulator.restartApp}>Restart app</button>
          <button onClick={simulator.resetDevice}>Erase all</button>
        </div>
      </header>
      <div className='panel-sections'>
        <ClockSection device={device} />
        <PositionSection device={device} />
        <PermissionsSection device={device} />
        <MotionSection device={device} />
        <SystemSection services={services} sizeName={sizeName} onSizeChange={onSizeChange} />
        <NotificationsSection services={services} />
        <OutputSection device={device} />
        <FailuresSection device={device} />
      </div>
    </>
  )
}
