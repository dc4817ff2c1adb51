import { Skia } from '@shopify/react-native-skia'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'

import { createFakeServices } from '.'

test('the fake camera returns a decodable portrait still', async () => {
  const { camera } = createFakeServices({ permissions: { camera: 'granted' } })
  const ref = createRef()
  render(<camera.Preview ref={ref} />)

  const bytes = await ref.current.takePicture()

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
  expect([image.width(), image.height()]).toEqual([900, 1200])
})

test('the fake map reports a simulated pin drop', () => {
  const { map } = createFakeServices({ hasMapApiKey: true })
  const onPinChange = jest.fn()
  render(<map.MapView pin={null} onPinChange={onPinChange} />)

  map.simulatePinDrop({ lat: 21.4, lon: 39.8 })

  expect(onPinChange).toHaveBeenCalledWith({ lat: 21.4, lon: 39.8 })
})

test('the fake map loads its tiles only once the device is online', () => {
  const { map, device } = createFakeServices({ hasMapApiKey: true, isOnline: false })
  const onTilesLoaded = jest.fn()
  render(<map.MapView pin={null} onPinChange={jest.fn()} onTilesLoaded={onTilesLoaded} />)
  expect(onTilesLoaded).not.toHaveBeenCalled()

  act(() => device.setState({ isOnline: true }))

  expect(onTilesLoaded).toHaveBeenCalledTimes(1)
})

test('the fake picker steps the date in the given time zone', () => {
  const { Picker } = createFakeServices().dateTimePicker
  const onChange = jest.fn()
  const valueMs = Date.parse('2027-03-01T01:00+07:00')
  render(<Picker mode='date' valueMs={valueMs} timeZone='Asia/Jakarta' onChange={onChange} />)

  fireEvent.press(screen.getByLabelText('Next day'))

  expect(onChange).toHaveBeenCalledWith(Date.parse('2027-03-02T01:00+07:00'))
})
