import { accessibility } from './accessibility'
import { camera } from './camera'
import { clock } from './clock'
import { dateTimePicker } from './dateTimePicker'
import { files } from './files'
import { haptics } from './haptics'
import { ids } from './ids'
import { keepAwake } from './keepAwake'
import { lifecycle } from './lifecycle'
import { locale } from './locale'
import { location } from './location'
import { map } from './map'
import { motion } from './motion'
import { network } from './network'
import { notifications } from './notifications'
import { photos } from './photos'
import { sharing } from './sharing'
import { storage } from './storage'
import { system } from './system'

/** One adapter per device capability. Each `add…Listener` returns its unsubscribe function. */
export const services = {
  accessibility,
  camera,
  clock,
  dateTimePicker,
  files,
  haptics,
  ids,
  keepAwake,
  lifecycle,
  locale,
  location,
  map,
  motion,
  network,
  notifications,
  photos,
  sharing,
  storage,
  system,
}
