export function CapturePreviewScreen() {
  return null
}
