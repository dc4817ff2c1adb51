import { subscribeToField } from './device'
import { createEmitter } from './emitter'
import { convertAimToRotation } from './rotation'

const SAMPLES_PER_SECOND = 60

/** Emits one sample on subscription and one on each change of `device.aim`. */
export function createFakeMotion(device) {
  const samples = createEmitter()
  let sampleCount = 0

  function emitAim() {
    const { aim, platform, isMotionAvailable, isMotionSilent } = device.getState()
    if (!isMotionAvailable || isMotionSilent) return
    sampleCount += 1
    const timestamp = sampleCount / SAMPLES_PER_SECOND
    samples.emit({ ...convertAimToRotation(aim, platform), timestamp })
  }

  function changeListenerCount(change) {
    device.setState((state) => ({ motionListenerCount: state.motionListenerCount + change }))
  }

  subscribeToField(device, 'aim', emitAim)

  return {
    get platform() {
      return device.getState().platform
    },
    isAvailable: async () => device.getState().isMotionAvailable,
    addListener(listener) {
      const unsubscribe = samples.addListener(listener)
      changeListenerCount(1)
      emitAim()
      return () => {
        unsubscribe()
        changeListenerCount(-1)
      }
    },
    /** Emits `rotation` as given: undefined and NaN angles too. */
    simulateSample: samples.emit,
    /** Repeats the current aim, by default for one second, so that a smoothing filter converges. */
    simulateSteadyAim(repeatCount = SAMPLES_PER_SECOND) {
      for (let index = 0; index < repeatCount; index += 1) emitAim()
    },
  }
}
