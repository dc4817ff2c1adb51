import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'

const CAPTURE_DIRECTORY = 'captures'

// `fileUri` is relative because the absolute path of an iOS container can change on update.
function locateDocumentFile(fileUri) {
  return new File(Paths.document, fileUri)
}

function deleteIfExists(file) {
  if (file.exists) file.delete()
}

function writeCapture(fileName, bytes) {
  new Directory(Paths.document, CAPTURE_DIRECTORY).create({ idempotent: true })
  const fileUri = `${CAPTURE_DIRECTORY}/${fileName}`
  locateDocumentFile(fileUri).write(bytes)
  return fileUri
}

function writeTemporaryFile(fileName, content) {
  const file = new File(Paths.cache, fileName)
  // Text crosses to native code as bytes, so that no string conversion drops a byte order mark.
  file.write(typeof content === 'string' ? new TextEncoder().encode(content) : content)
  return file.uri
}

function createTemporaryWriter(fileName) {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  return { uri: file.uri, write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() }
}

/** Resolves to a seekable copy in the cache directory, or to null if the user cancels. */
async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true })
  if (canceled) return null
  const [{ uri, name }] = assets
  // The picker's own `size` is missing for some Android document providers.
  return { uri, name, size: new File(uri).size }
}

function openReader(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly)
  return {
    size: handle.size,
    read(offset, length) {
      handle.offset = offset
      return handle.readBytes(length)
    },
    close: () => handle.close(),
  }
}

/** Every member except `pickFile` is synchronous, and throws on failure. */
export const files = {
  writeCapture,
  hasFile: (fileUri) => locateDocumentFile(fileUri).exists,
  getFileSize: (fileUri) => locateDocumentFile(fileUri).size ?? 0,
  readFile: (fileUri) => locateDocumentFile(fileUri).bytesSync(),
  deleteFile: (fileUri) => deleteIfExists(locateDocumentFile(fileUri)),
  resolveUri: (fileUri) => locateDocumentFile(fileUri).uri,
  writeTemporaryFile,
  createTemporaryWriter,
  pickFile,
  openReader,
  deleteTemporaryFile: (uri) => deleteIfExists(new File(uri)),
}
