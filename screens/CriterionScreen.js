export function CriterionScreen() {
  return null
}
