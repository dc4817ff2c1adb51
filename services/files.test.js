import { getDocumentAsync } from 'expo-document-picker'

import { files } from './files'

// expo-file-system runs on the in-memory mock of its native module that jest-expo installs.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const BYTES = Uint8Array.of(1, 2, 3, 4, 5)

function readRange(uri, offset, length) {
  const reader = files.openReader(uri)
  const bytes = reader.read(offset, length)
  reader.close()
  return [...bytes]
}

test('writeCapture returns a URI relative to the document directory', () => {
  expect(files.writeCapture('relative.jpg', BYTES)).toBe('captures/relative.jpg')
})

test('a written capture reads back', () => {
  const fileUri = files.writeCapture('read.jpg', BYTES)

  expect([...files.readFile(fileUri)]).toEqual([1, 2, 3, 4, 5])
  expect(files.getFileSize(fileUri)).toBe(5)
})

test('resolveUri gives an absolute URI of the capture', () => {
  expect(files.resolveUri('captures/1.jpg')).toMatch(/^file:\/\/.+\/captures\/1\.jpg$/)
})

test('deleteFile removes a capture', () => {
  const fileUri = files.writeCapture('deleted.jpg', BYTES)

  files.deleteFile(fileUri)

  expect(files.hasFile(fileUri)).toBe(false)
})

test('deleteFile accepts a missing file', () => {
  expect(() => files.deleteFile('captures/missing.jpg')).not.toThrow()
})

test('writeTemporaryFile writes text as UTF-8 with its byte order mark', () => {
  const uri = files.writeTemporaryFile('logs.csv', '\ufeffم')

  expect(readRange(uri, 0, 10)).toEqual([0xef, 0xbb, 0xbf, 0xd9, 0x85])
})

test('a temporary writer replaces an earlier file with its chunks', () => {
  files.writeTemporaryFile('backup.zip', BYTES)
  const writer = files.createTemporaryWriter('backup.zip')

  writer.write(Uint8Array.of(7, 8))
  writer.write(Uint8Array.of(9))
  writer.close()

  expect(readRange(writer.uri, 0, 10)).toEqual([7, 8, 9])
})

test('a reader reads from an offset', () => {
  expect(readRange(files.writeTemporaryFile('range.bin', BYTES), 3, 2)).toEqual([4, 5])
})

test('deleteTemporaryFile removes the file', () => {
  const uri = files.writeTemporaryFile('deleted.bin', BYTES)

  files.deleteTemporaryFile(uri)

  expect(() => readRange(uri, 0, 1)).toThrow()
})

test('pickFile measures the copy when the provider gives no size', async () => {
  const uri = files.writeTemporaryFile('picked.zip', BYTES)
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.zip' }] })

  expect(await files.pickFile()).toEqual({ uri, name: 'backup.zip', size: 5 })
})

test('pickFile resolves to null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await files.pickFile()).toBeNull()
})
