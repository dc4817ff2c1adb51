import { strToU8 } from 'fflate'

import { throwIfFailing } from './device'

export const DOCUMENT_DIRECTORY_URI = 'file:///documents/'
const CACHE_DIRECTORY_URI = 'file:///cache/'

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

/** The content of any file that `files` gave a URI for. */
export function readAllBytes(files, uri) {
  const reader = files.openReader(uri)
  const bytes = reader.read(0, reader.size)
  reader.close()
  return bytes
}

/** `disk` is a Map from absolute URI to bytes; a test may pass its own to inspect or seed it. */
export function createFakeFiles(device, disk = new Map()) {
  const resolveUri = (fileUri) => DOCUMENT_DIRECTORY_URI + fileUri

  function readBytes(uri) {
    if (!disk.has(uri)) throw new Error(`File "${uri}" does not exist`)
    return disk.get(uri)
  }

  function writeBytes(uri, bytes) {
    throwIfFailing(device, 'isFileWriteFailing')
    disk.set(uri, bytes.slice())
  }

  function createTemporaryWriter(fileName) {
    const uri = CACHE_DIRECTORY_URI + fileName
    const chunks = []
    writeBytes(uri, new Uint8Array())
    return {
      uri,
      write(bytes) {
        throwIfFailing(device, 'isFileWriteFailing')
        chunks.push(bytes.slice())
      },
      close() {
        disk.set(uri, concatenateChunks(chunks))
      },
    }
  }

  async function pickFile() {
    const { pickedFile } = device.getState()
    if (pickedFile === null) return null
    const uri = `${CACHE_DIRECTORY_URI}picked/${pickedFile.name}`
    disk.set(uri, pickedFile.bytes)
    return { uri, name: pickedFile.name, size: pickedFile.bytes.length }
  }

  function openReader(uri) {
    const bytes = readBytes(uri)
    return {
      size: bytes.length,
      read: (offset, length) => bytes.slice(offset, offset + length),
      close() {},
    }
  }

  return {
    writeCapture(fileName, bytes) {
      const fileUri = `captures/${fileName}`
      writeBytes(resolveUri(fileUri), bytes)
      return fileUri
    },
    hasFile: (fileUri) => disk.has(resolveUri(fileUri)),
    getFileSize: (fileUri) => disk.get(resolveUri(fileUri))?.length ?? 0,
    readFile: (fileUri) => readBytes(resolveUri(fileUri)).slice(),
    deleteFile(fileUri) {
      disk.delete(resolveUri(fileUri))
    },
    resolveUri,
    writeTemporaryFile(fileName, content) {
      const uri = CACHE_DIRECTORY_URI + fileName
      writeBytes(uri, typeof content === 'string' ? strToU8(content) : content)
      return uri
    },
    createTemporaryWriter,
    pickFile,
    openReader,
    deleteTemporaryFile(uri) {
      disk.delete(uri)
    },
  }
}
