import { screen } from '@testing-library/react-native'
import { Switch } from 'react-native'
import { openTab, pressControl, renderApp } from './renderApp'

const getAnnouncements = ({ device }) => device.getState().announcements

test('starting the app announces nothing', async () => {
  expect(getAnnouncements(await renderApp())).toEqual([])
})

test('stepping the date on Plan announces the date and the verdict', async () => {
  const services = await renderApp()

  await pressControl('Next day')

  expect(getAnnouncements(services)).toEqual(['Monday 8 February. Easily seen by eye'])
})

test('stepping the date on Moon announces the phase, and not the hidden Plan', async () => {
  const services = await renderApp()
  await openTab('Moon')

  await pressControl('Next day')

  expect(getAnnouncements(services)).toEqual(['Monday 8 February. Waxing crescent'])
})

test('a stepper announces its new value', async () => {
  const services = await renderApp()
  await pressControl('Settings')

  await pressControl('Increase Islamic day adjustment')

  expect(getAnnouncements(services)).toEqual(['+1'])
})

test("a refused form announces the field's error", async () => {
  const services = await renderApp()
  await openTab('Log')
  await pressControl('New log')

  await pressControl('Save')

  expect(getAnnouncements(services)).toContain('Choose what you saw.')
})

test('a switch has the label prop that the native control reads', async () => {
  await renderApp()

  await pressControl('Settings')

  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe('Every new crescent')
})
