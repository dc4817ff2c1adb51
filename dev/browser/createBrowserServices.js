import { randomUUID } from 'expo-crypto'

import { createFakeServices } from '../fakes'
import { subscribeToField } from '../fakes/device'
import { createFakePhotos } from '../fakes/photos'
import { createFakeSharing } from '../fakes/sharing'
import { createFakeStorage } from '../fakes/storage'
import { addSampleData } from '../sampleData'
import { createBrowserFiles } from './browserFiles'
import { loadDeviceState, persistDeviceState, startClock } from './deviceState'
import { downloadFile } from './download'
import { openIndexedDbDisk } from './indexedDbDisk'
import { localStorageEntries } from './localStorageEntries'
import { DEVICE_STATE_KEY } from './storageKeys'

const MOTION_INTERVAL_MS = 1000 / 60

function downloadSharedFiles(device) {
  subscribeToField(device, 'sharedItems', (sharedItems) => {
    const sharedItem = sharedItems.at(-1)
    if (sharedItem?.bytes) downloadFile(sharedItem)
  })
}

/**
 * The fakes, with their state kept in the browser, plus `simulator`: the actions of the control
 * panel that are not a change of the device state.
 */
export async function createBrowserServices() {
  const fakes = createFakeServices(loadDeviceState())
  const { device } = fakes
  const disk = await openIndexedDbDisk()
  const files = createBrowserFiles(device, disk)
  const stopPersisting = persistDeviceState(device)

  async function restartApp() {
    await disk.flush()
    window.location.reload()
  }

  async function resetDevice() {
    stopPersisting()
    localStorage.removeItem(DEVICE_STATE_KEY)
    localStorageEntries.keys().forEach(localStorageEntries.delete)
    await disk.clear()
    await restartApp()
  }

  async function loadSampleData() {
    await addSampleData(services)
    // A user who has a reminder has answered this prompt.
    await services.notifications.requestPermission()
    await restartApp()
  }

  const services = {
    ...fakes,
    // Sequential ids would repeat after a reload.
    ids: { createId: randomUUID },
    storage: createFakeStorage(device, localStorageEntries),
    files,
    photos: createFakePhotos(device, files),
    sharing: createFakeSharing(device, files),
    simulator: { restartApp, resetDevice, loadSampleData },
  }

  startClock(device)
  setInterval(() => fakes.motion.simulateSteadyAim(1), MOTION_INTERVAL_MS)
  downloadSharedFiles(device)
  subscribeToField(device, 'reloadCount', restartApp)
  return services
}
