import { useStore } from 'zustand'

import { trackDrag, turnAim } from '../browser/aimDrag'
import { DeviceSwitch, Section, SliderRow } from './controls'

const AIM_SLIDERS = [
  { field: 'azimuthDeg', label: 'Magnetic', min: 0, max: 360 },
  { field: 'altitudeDeg', label: 'Altitude', min: -89, max: 89 },
  { field: 'rollDeg', label: 'Roll', min: -180, max: 180 },
]

export function MotionSection({ device }) {
  const aim = useStore(device, (state) => state.aim)

  function handlePointerDown(event) {
    event.currentTarget.setPointerCapture(event.pointerId)
    trackDrag(event, (rightPx, downPx) => turnAim(device, rightPx, downPx))
  }

  return (
    <Section title='Motion'>
      <DeviceSwitch device={device} field='isMotionAvailable' label='Motion sensors' />
      <div className='panel-drag-pad' onPointerDown={handlePointerDown}>
        Drag here, or on the sky, to aim
      </div>
      {AIM_SLIDERS.map(({ field, ...slider }) => (
        <SliderRow
          key={field}
          {...slider}
          step={0.5}
          value={aim[field]}
          valueText={`${aim[field].toFixed(1)}°`}
          onChange={(angleDeg) => device.setState({ aim: { ...aim, [field]: angleDeg } })}
        />
      ))}
    </Section>
  )
}
