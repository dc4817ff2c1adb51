import { useStore } from 'zustand'

export function Section({ title, children }) {
  return (
    <section className='panel-section'>
      <h2>{title}</h2>
      {children}
    </section>
  )
}

export function Row({ label, children }) {
  return (
    <label className='panel-row'>
      <span>{label}</span>
      {children}
    </label>
  )
}

/** `options` maps each value to its label. */
export function SelectRow({ label, value, options, onChange }) {
  return (
    <Row label={label}>
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {!(value in options) && <option>{value}</option>}
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </Row>
  )
}

export function SliderRow({ label, valueText, onChange, ...range }) {
  return (
    <Row label={label}>
      <input type='range' {...range} onChange={(event) => onChange(event.target.valueAsNumber)} />
      <output>{valueText}</output>
    </Row>
  )
}

/** A switch bound to a boolean field of the device. */
export function DeviceSwitch({ device, field, label }) {
  const isOn = useStore(device, (state) => state[field])
  return (
    <Row label={label}>
      <input
        type='checkbox'
        role='switch'
        checked={isOn}
        onChange={() => device.setState({ [field]: !isOn })}
      />
    </Row>
  )
}
