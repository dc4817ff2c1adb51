import { createFakeFiles } from '../fakes/files'

/** Resolves to `{ name, bytes }`, or to null if the user cancels. */
function promptForFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.oncancel = () => resolve(null)
    input.onchange = async () => {
      const [file] = input.files
      resolve({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) })
    }
    input.click()
  })
}

/**
 * A browser cannot load a file: URI, so a capture resolves to `blob:…#captures/<name>`. An image
 * ignores the fragment, and `openReader` finds the file by it.
 */
export function createBrowserFiles(device, disk) {
  const files = createFakeFiles(device, disk)
  const blobUrls = new WeakMap()
  const missingContent = new Uint8Array()

  return {
    ...files,
    resolveUri(fileUri) {
      const bytes = disk.get(files.resolveUri(fileUri)) ?? missingContent
      if (!blobUrls.has(bytes)) blobUrls.set(bytes, URL.createObjectURL(new Blob([bytes])))
      return `${blobUrls.get(bytes)}#${fileUri}`
    },
    openReader: (uri) =>
      files.openReader(uri.startsWith('blob:') ? files.resolveUri(uri.split('#')[1]) : uri),
    async pickFile() {
      device.setState({ pickedFile: await promptForFile() })
      return files.pickFile()
    },
  }
}
