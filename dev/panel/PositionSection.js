import { useStore } from 'zustand'

import { DEFAULT_DEVICE_SETTINGS } from '../fakes/device'
import { DeviceSwitch, Row, Section, SelectRow } from './controls'

const CITIES = {
  Makkah: { position: DEFAULT_DEVICE_SETTINGS.position, timeZone: 'Asia/Riyadh' },
  Jakarta: { position: { lat: -6.2146, lon: 106.8451 }, timeZone: 'Asia/Jakarta' },
  London: { position: { lat: 51.5085, lon: -0.1257 }, timeZone: 'Europe/London' },
  'New York': { position: { lat: 40.7143, lon: -74.006 }, timeZone: 'America/New_York' },
  'Cape Town': { position: { lat: -33.9258, lon: 18.4232 }, timeZone: 'Africa/Johannesburg' },
  Tromsø: { position: { lat: 69.6489, lon: 18.9551 }, timeZone: 'Europe/Oslo' },
}
const CITY_NAMES = Object.keys(CITIES)
const COORDINATES = [
  { axis: 'lat', label: 'Latitude', limitDeg: 90 },
  { axis: 'lon', label: 'Longitude', limitDeg: 180 },
]

function findCityName({ lat, lon }) {
  return CITY_NAMES.find(
    (name) => CITIES[name].position.lat === lat && CITIES[name].position.lon === lon
  )
}

export function PositionSection({ device }) {
  const position = useStore(device, (state) => state.position)

  function handleCoordinateBlur(axis, input) {
    if (!input.reportValidity()) return
    device.setState({ position: { ...position, [axis]: input.valueAsNumber } })
  }

  return (
    <Section title='Position'>
      <SelectRow
        label='City'
        value={findCityName(position) ?? 'Custom'}
        options={Object.fromEntries(CITY_NAMES.map((name) => [name, name]))}
        onChange={(name) => device.setState(CITIES[name])}
      />
      {COORDINATES.map(({ axis, label, limitDeg }) => (
        <Row key={`${axis} ${position[axis]}`} label={label}>
          <input
            type='number'
            required
            step='any'
            min={-limitDeg}
            max={limitDeg}
            defaultValue={position[axis]}
            onBlur={(event) => handleCoordinateBlur(axis, event.target)}
          />
        </Row>
      ))}
      <DeviceSwitch device={device} field='isLocationAvailable' label='Location services' />
    </Section>
  )
}
