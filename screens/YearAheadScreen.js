export function YearAheadScreen() {
  return null
}
