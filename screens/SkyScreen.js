export function SkyScreen() {
  return null
}
