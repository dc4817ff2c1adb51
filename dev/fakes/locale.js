export function createFakeLocale(device) {
  return {
    getLanguageCodes: () => device.getState().languageCodes,
    uses24HourClock: () => device.getState().uses24HourClock,
    getFirstWeekday: () => device.getState().firstWeekday,
    async applyDirection(isRtl) {
      if (device.getState().isRtl === isRtl) return
      device.setState((state) => ({ isRtl, reloadCount: state.reloadCount + 1 }))
    },
  }
}
