export function EveningDetailsScreen() {
  return null
}
