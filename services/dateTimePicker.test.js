import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { dateTimePicker } from './dateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const { Picker, isInline } = dateTimePicker
const PROPS = {
  mode: 'time',
  valueMs: 5000,
  timeZone: 'Asia/Jakarta',
  use24h: true,
  language: 'ar',
}

function getLibraryOptions() {
  return (isInline ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0]
}

beforeEach(() => jest.clearAllMocks())

test('the picker is inline on iOS only', () => {
  expect(isInline).toBe(Platform.OS === 'ios')
})

test('the picker shows the value and its limits in the given time zone', () => {
  render(<Picker {...PROPS} maximumMs={9000} />)

  expect(getLibraryOptions()).toMatchObject({
    mode: 'time',
    value: new Date(5000),
    timeZoneName: 'Asia/Jakarta',
    minimumDate: undefined,
    maximumDate: new Date(9000),
  })
})

test('the picker follows the 24-hour setting', () => {
  render(<Picker {...PROPS} />)

  expect(getLibraryOptions()).toMatchObject(
    isInline ? { locale: 'ar@calendar=gregorian;hours=h23' } : { is24Hour: true }
  )
})

test('a selection reaches the latest onChange as milliseconds', () => {
  const onChange = jest.fn()
  render(<Picker {...PROPS} onChange={jest.fn()} />)
  screen.rerender(<Picker {...PROPS} onChange={onChange} />)

  getLibraryOptions().onValueChange({}, new Date(7000))

  expect(onChange).toHaveBeenCalledWith(7000)
})

if (Platform.OS === 'android') {
  test('a new render does not reopen the dialog', () => {
    render(<Picker {...PROPS} onChange={jest.fn()} />)

    screen.rerender(<Picker {...PROPS} onChange={jest.fn()} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  test('cancelling the dialog calls onDismiss', () => {
    const onDismiss = jest.fn()
    render(<Picker {...PROPS} onDismiss={onDismiss} />)

    getLibraryOptions().onDismiss()

    expect(onDismiss).toHaveBeenCalledTimes(1)
  })

  test('unmounting closes the dialog', () => {
    render(<Picker {...PROPS} />)

    screen.unmount()

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time')
  })
}
