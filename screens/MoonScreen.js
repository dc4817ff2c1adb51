export function MoonScreen() {
  return null
}
