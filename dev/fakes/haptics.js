export function createFakeHaptics(device) {
  return {
    playTap: () => device.setState((state) => ({ hapticTapCount: state.hapticTapCount + 1 })),
  }
}
