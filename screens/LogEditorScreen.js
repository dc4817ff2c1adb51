export function LogEditorScreen() {
  return null
}
