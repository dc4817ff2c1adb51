import { DateTime } from 'luxon'
import { useStore } from 'zustand'

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/dates'
import { DEFAULT_DEVICE_SETTINGS } from '../fakes/device'
import { DeviceSwitch, Row, Section, SelectRow } from './controls'
import { formatDeviceTime } from './deviceTime'
import { changeSystemSettings } from './systemSettings'

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm"
const TIME_ZONES = Object.fromEntries(Intl.supportedValuesOf('timeZone').map((id) => [id, id]))
const CLOCK_STEPS_MS = { '+10 min': 10 * MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS }

export function ClockSection({ device }) {
  const timeZone = useStore(device, (state) => state.timeZone)
  const localTime = useStore(device, (state) =>
    formatDeviceTime(state.nowMs, timeZone, INPUT_FORMAT)
  )
  const setTime = (nowMs) => changeSystemSettings(device, { nowMs })

  function handleTimeChange(event) {
    const time = DateTime.fromISO(event.target.value, { zone: timeZone })
    if (time.isValid) setTime(time.toMillis())
  }

  return (
    <Section title='Clock'>
      <Row label='Time'>
        <input type='datetime-local' value={localTime} onChange={handleTimeChange} />
      </Row>
      <SelectRow
        label='Zone'
        value={timeZone}
        options={TIME_ZONES}
        onChange={(id) => device.setState({ timeZone: id })}
      />
      <DeviceSwitch device={device} field='isClockRunning' label='Running' />
      <div className='panel-buttons'>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <button key={label} onClick={() => setTime(device.getState().nowMs + stepMs)}>
            {label}
          </button>
        ))}
      </div>
      <div className='panel-buttons'>
        <button onClick={() => setTime(Date.now())}>Real time</button>
        <button onClick={() => setTime(DEFAULT_DEVICE_SETTINGS.nowMs)}>Crescent evening</button>
      </div>
    </Section>
  )
}
