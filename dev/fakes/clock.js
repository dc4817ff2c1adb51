export function createFakeClock(device) {
  return {
    now: () => device.getState().nowMs,
    getTimeZone: () => device.getState().timeZone,
  }
}
