/** Applies `changes` as a user does in system settings: the app leaves the foreground and returns. */
export function changeSystemSettings(device, changes) {
  device.setState({ isForeground: false })
  device.setState(changes)
  setTimeout(() => device.setState({ isForeground: true }))
}
