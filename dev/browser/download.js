export function getFileName(uri) {
  return uri.split('/').at(-1)
}

export function downloadFile({ uri, bytes, mimeType }) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  link.download = getFileName(uri)
  link.click()
  URL.revokeObjectURL(link.href)
}
