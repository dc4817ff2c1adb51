import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { createFakeServices } from '../../dev/fakes'
import { ServicesContext } from '../../hooks/useServices'
import { AppSlider } from './AppSlider'

const testOnIos = Platform.OS === 'ios' ? test : test.skip

testOnIos.each([
  { actionName: 'increment', value: 4, expectedValue: 5 },
  { actionName: 'decrement', value: 4, expectedValue: 3 },
  { actionName: 'increment', value: 10, expectedValue: 10 },
  { actionName: 'decrement', value: 0, expectedValue: 0 },
])(
  "VoiceOver's $actionName changes $value to $expectedValue",
  ({ actionName, value, expectedValue }) => {
    const onChange = jest.fn()
    render(
      <ServicesContext value={createFakeServices()}>
        <AppSlider label='Offset' value={value} min={0} max={10} onChange={onChange} />
      </ServicesContext>
    )

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    })

    expect(onChange).toHaveBeenCalledWith(expectedValue)
  }
)
