import { Platform } from 'react-native'

import { createFakeAccessibility } from './accessibility'
import { createFakeCamera } from './camera'
import { createFakeClock } from './clock'
import { createFakeDateTimePicker } from './dateTimePicker'
import { createDevice } from './device'
import { createFakeFiles } from './files'
import { createFakeHaptics } from './haptics'
import { createFakeIds } from './ids'
import { createFakeKeepAwake } from './keepAwake'
import { createFakeLifecycle } from './lifecycle'
import { createFakeLocale } from './locale'
import { createFakeLocation } from './location'
import { createFakeMap } from './map'
import { createFakeMotion } from './motion'
import { createFakeNetwork } from './network'
import { createFakeNotifications } from './notifications'
import { createFakePhotos } from './photos'
import { createFakeSharing } from './sharing'
import { createFakeStorage } from './storage'
import { createFakeSystem } from './system'

/**
 * Every service of the app, faked, plus the `device` store that drives them. Members whose names
 * start with `simulate` exist only on fakes.
 */
export function createFakeServices(deviceOverrides) {
  const platform = Platform.OS === 'android' ? 'android' : 'ios'
  const device = createDevice({ platform, ...deviceOverrides })
  const files = createFakeFiles(device)
  return {
    device,
    accessibility: createFakeAccessibility(device),
    camera: createFakeCamera(device),
    clock: createFakeClock(device),
    dateTimePicker: createFakeDateTimePicker(),
    files,
    haptics: createFakeHaptics(device),
    ids: createFakeIds(),
    keepAwake: createFakeKeepAwake(device),
    lifecycle: createFakeLifecycle(device),
    locale: createFakeLocale(device),
    location: createFakeLocation(device),
    map: createFakeMap(device),
    motion: createFakeMotion(device),
    network: createFakeNetwork(device),
    notifications: createFakeNotifications(device),
    photos: createFakePhotos(device, files),
    sharing: createFakeSharing(device, files),
    storage: createFakeStorage(device),
    system: createFakeSystem(device),
  }
}
