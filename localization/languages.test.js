import { resolveLanguage } from './languages'

test('the language selected in Settings overrides the device', () => {
  expect(resolveLanguage('fr', ['ar'])).toBe('fr')
})

test('without a selection, the first supported language of the device applies', () => {
  expect(resolveLanguage(null, ['de', 'id', 'en'])).toBe('id')
})

test('English applies when the device has no supported language', () => {
  expect(resolveLanguage(null, ['de'])).toBe('en')
})
