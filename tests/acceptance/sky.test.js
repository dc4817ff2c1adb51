import { screen } from '@testing-library/react-native'
import { Switch } from 'react-native'
import { buildTuning } from '../records'
import { openTab, pressControl, restartApp } from '../renderApp'
import { aimAtBody, closeSheetWith, moveSlider, renderSky } from '../skyActions'

test('check 5: "Align in Sky" opens Sky at the best time with the Moon marker', async () => {
  await renderSky()

  // The slider starts at 17:44, half an hour before sunset.
  expect(screen.getByLabelText('Time shown')).toHaveProp('value', 50)
  expect(screen.getByLabelText('Time shown')).toHaveAccessibilityValue({ text: '18:34' })
  expect(screen.getByText('Preview · Best time')).toBeOnTheScreen()
  expect(
    screen.getByRole('img', { name: /Moon is at altitude 4\.8°, azimuth 256°/ })
  ).toBeOnTheScreen()
})

test('check 6: the crosshair on the Moon shows "Aligned"', async () => {
  const services = await renderSky()
  expect(screen.queryByText('Aligned')).toBeNull()

  await aimAtBody(services, 'Moon')

  expect(screen.getByText('Aligned')).toBeOnTheScreen()
})

test('check 7: with the camera denied, the toggle is disabled and the gradient shows', async () => {
  await renderSky({
    device: { permissions: { camera: 'denied' } },
    tuning: buildTuning({ cameraOn: true }),
  })

  await pressControl('Tuning')

  expect(screen.UNSAFE_getByType(Switch).props).toMatchObject({ disabled: true, value: false })
  expect(screen.getByTestId('sky-gradient')).toBeOnTheScreen()
  expect(screen.queryByTestId('camera-preview')).toBeNull()
})

test('check 8: a saved azimuth offset of +5° survives a restart', async () => {
  const services = await renderSky()
  await pressControl('Tuning')
  // The slider counts half degrees from −30°.
  await moveSlider('Azimuth offset', 70)
  await closeSheetWith('Save tuning')

  await restartApp(services)
  await openTab('Sky')
  await pressControl('Tuning')

  expect(screen.getByLabelText('Azimuth offset')).toHaveAccessibilityValue({ text: '+5°' })
})
