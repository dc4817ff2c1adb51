export function createFakeKeepAwake(device) {
  return {
    activate: () => device.setState({ isKeepAwakeActive: true }),
    deactivate: () => device.setState({ isKeepAwakeActive: false }),
  }
}
