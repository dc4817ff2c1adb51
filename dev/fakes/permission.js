import { appendRecord } from './device'

export function setPermissionStatus(device, name, status) {
  device.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }))
}

export function isPermissionGranted(device, name) {
  return device.getState().permissions[name] === 'granted'
}

export function throwUnlessGranted(device, name) {
  if (!isPermissionGranted(device, name)) throw new Error(`Permission "${name}" is not granted`)
}

/** A request prompts only while the status is 'undetermined', as on a phone. */
export function createFakePermission(device, name) {
  async function getPermissionStatus() {
    return device.getState().permissions[name]
  }

  async function requestPermission() {
    const { permissions, permissionAnswers } = device.getState()
    if (permissions[name] === 'undetermined') {
      appendRecord(device, 'permissionPrompts', name)
      setPermissionStatus(device, name, permissionAnswers[name])
    }
    return getPermissionStatus()
  }

  return { getPermissionStatus, requestPermission }
}
