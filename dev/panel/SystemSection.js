import { useStore } from 'zustand'

import { DeviceSwitch, Section, SelectRow, SliderRow } from './controls'
import { PHONE_SIZES } from './PhoneFrame'

const LANGUAGES = { en: 'English', ar: 'Arabic', id: 'Indonesian', fr: 'French' }
const SIZE_LABELS = Object.fromEntries(
  Object.entries(PHONE_SIZES).map(([name, { width, height }]) => [name, `${width} × ${height}`])
)

export function SystemSection({ services: { device, simulator }, sizeName, onSizeChange }) {
  const language = useStore(device, (state) => state.languageCodes[0])
  const fontScale = useStore(device, (state) => state.fontScale)

  // iOS ends every app when the device language changes.
  function handleLanguageChange(languageCode) {
    device.setState({ languageCodes: [languageCode] })
    simulator.restartApp()
  }

  return (
    <Section title='System'>
      <SelectRow label='Screen' value={sizeName} options={SIZE_LABELS} onChange={onSizeChange} />
      <SelectRow
        label='Language'
        value={language}
        options={LANGUAGES}
        onChange={handleLanguageChange}
      />
      <SliderRow
        label='Text size'
        min={1}
        max={2}
        step={0.25}
        value={fontScale}
        valueText={`${100 * fontScale}%`}
        onChange={(value) => device.setState({ fontScale: value })}
      />
      <DeviceSwitch device={device} field='uses24HourClock' label='24-hour clock' />
      <DeviceSwitch device={device} field='isOnline' label='Network' />
      <DeviceSwitch device={device} field='hasMapApiKey' label='Maps API key' />
      <DeviceSwitch device={device} field='isForeground' label='App in foreground' />
    </Section>
  )
}
