export function VisibilityMapScreen() {
  return null
}
