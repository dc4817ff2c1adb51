import { fireEvent, render, screen } from '@testing-library/react-native'
import { KeyboardController } from 'react-native-keyboard-controller'
import { I18nextProvider } from 'react-i18next'
import { createI18n } from '../../localization/i18n'
import { Dialog } from './Dialog'

function pressBackdrop({ isKeyboardVisible }) {
  const onClose = jest.fn()
  KeyboardController.isVisible.mockReturnValue(isKeyboardVisible)
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Dialog title='Coordinates' onClose={onClose} />
    </I18nextProvider>
  )
  fireEvent.press(screen.getByTestId('dialog-backdrop', { includeHiddenElements: true }))
  return onClose
}

test('a tap outside the dialog closes it', () => {
  expect(pressBackdrop({ isKeyboardVisible: false })).toHaveBeenCalled()
})

test('with the keyboard open, a tap outside the dialog only dismisses the keyboard', () => {
  expect(pressBackdrop({ isKeyboardVisible: true })).not.toHaveBeenCalled()
  expect(KeyboardController.dismiss).toHaveBeenCalled()
})
