import { DOCUMENT_DIRECTORY_URI } from '../fakes/files'

const DATABASE_NAME = 'moonrim'
const OBJECT_STORE_NAME = 'files'

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })
}

/**
 * The disk of the fake file system. Its interface is synchronous, so all files are in memory;
 * those of the document directory are also written to IndexedDB, and survive a reload.
 */
export async function openIndexedDbDisk() {
  const openRequest = indexedDB.open(DATABASE_NAME)
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: 'uri' })
  const database = await waitForRequest(openRequest)

  const openObjectStore = () =>
    database.transaction(OBJECT_STORE_NAME, 'readwrite').objectStore(OBJECT_STORE_NAME)
  const savedFiles = await waitForRequest(openObjectStore().getAll())
  const contents = new Map(savedFiles.map(({ uri, bytes }) => [uri, bytes]))

  return {
    has: (uri) => contents.has(uri),
    get: (uri) => contents.get(uri),
    set(uri, bytes) {
      contents.set(uri, bytes)
      if (uri.startsWith(DOCUMENT_DIRECTORY_URI)) openObjectStore().put({ uri, bytes })
    },
    delete(uri) {
      contents.delete(uri)
      openObjectStore().delete(uri)
    },
    clear: () => waitForRequest(openObjectStore().clear()),
    // Transactions run in order, so this one succeeds after every earlier write has committed.
    flush: () => waitForRequest(openObjectStore().count()),
  }
}
