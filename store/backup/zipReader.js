// Random access to a zip file through its central directory (PKWARE APPNOTE, section 4.3).
// fflate's streaming Unzip is not used: it finds the end of an entry by scanning for a signature,
// which image data can contain, and it verifies no checksum.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate'
import { BackupError, checkEntrySize, MAX_ENTRY_BYTES } from './backupFormat'

// The signature and fixed size of each structure, and the byte offsets of its fields.
const LOCAL_HEADER = { signature: 'PK\x03\x04', size: 30, nameLength: 26, extraLength: 28 }
const DIRECTORY_HEADER = {
  size: 46,
  flags: 8,
  method: 10,
  crc: 16,
  packedSize: 20,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
}
const END_RECORD = {
  signature: 'PK\x05\x06',
  size: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
}

const MAX_COMMENT_BYTES = 0xffff
const ZIP64_MARKER = 0xffffffff
const ENCRYPTED_FLAG = 1
const STORED_METHOD = 0
const DEFLATE_METHOD = 8

const decodeLatin1 = (bytes) => strFromU8(bytes, true)
// Some Windows tools separate directories with backslashes.
const decodeName = (bytes) => decodeLatin1(bytes).replaceAll('\\', '/')

function readUint16(bytes, offset) {
  return bytes[offset] | (bytes[offset + 1] << 8)
}

function readUint32(bytes, offset) {
  return readUint16(bytes, offset) + readUint16(bytes, offset + 2) * 0x10000
}

function readRange(reader, offset, length) {
  if (offset + length > reader.size) {
    throw new BackupError('damaged', `Range ${offset}+${length} exceeds ${reader.size} bytes`)
  }
  return reader.read(offset, length)
}

function readEndRecord(reader) {
  const tailLength = Math.min(reader.size, END_RECORD.size + MAX_COMMENT_BYTES)
  const tail = reader.read(reader.size - tailLength, tailLength)
  const index = decodeLatin1(tail).lastIndexOf(END_RECORD.signature)
  if (index >= 0 && index + END_RECORD.size <= tailLength) return tail.subarray(index)

  const head = decodeLatin1(reader.read(0, Math.min(reader.size, LOCAL_HEADER.signature.length)))
  const code = LOCAL_HEADER.signature.startsWith(head) ? 'truncated' : 'foreign'
  throw new BackupError(code, 'The file has no end of central directory record')
}

/** Returns `[{ name, size, ... }]`, where `size` is the unpacked size in bytes. */
export function listZipEntries(reader) {
  const endRecord = readEndRecord(reader)
  const directorySize = readUint32(endRecord, END_RECORD.directorySize)
  const directoryOffset = readUint32(endRecord, END_RECORD.directoryOffset)
  if (directoryOffset === ZIP64_MARKER) throw new BackupError('unsupported', 'The file is Zip64')
  checkEntrySize(directorySize)
  const directory = readRange(reader, directoryOffset, directorySize)

  const entries = []
  let offset = 0
  while (offset < directory.length) {
    const header = directory.subarray(offset)
    const nameEnd = DIRECTORY_HEADER.size + readUint16(header, DIRECTORY_HEADER.nameLength)
    entries.push({
      name: decodeName(header.subarray(DIRECTORY_HEADER.size, nameEnd)),
      size: readUint32(header, DIRECTORY_HEADER.unpackedSize),
      packedSize: readUint32(header, DIRECTORY_HEADER.packedSize),
      crc: readUint32(header, DIRECTORY_HEADER.crc),
      method: readUint16(header, DIRECTORY_HEADER.method),
      isEncrypted: (readUint16(header, DIRECTORY_HEADER.flags) & ENCRYPTED_FLAG) !== 0,
      headerOffset: readUint32(header, DIRECTORY_HEADER.headerOffset),
    })
    offset +=
      nameEnd +
      readUint16(header, DIRECTORY_HEADER.extraLength) +
      readUint16(header, DIRECTORY_HEADER.commentLength)
  }
  if (entries.length !== readUint16(endRecord, END_RECORD.entryCount)) {
    throw new BackupError('damaged', 'The central directory does not match its entry count')
  }
  return entries
}

/** fflate exposes its CRC-32 only as the `crc` of an entry. */
function computeCrc32(bytes) {
  const entry = new ZipPassThrough('')
  entry.ondata = () => {}
  entry.push(bytes, true)
  return entry.crc >>> 0
}

/** Returns the offset of the entry's data. Throws unless its local header has the same name. */
export function locateZipEntry(reader, { name, headerOffset }) {
  const header = readRange(reader, headerOffset, LOCAL_HEADER.size + name.length)
  const nameEnd = LOCAL_HEADER.size + readUint16(header, LOCAL_HEADER.nameLength)
  if (nameEnd !== header.length || decodeName(header.subarray(LOCAL_HEADER.size)) !== name) {
    throw new BackupError('damaged', `Entry "${name}" does not match its local header`)
  }
  return headerOffset + nameEnd + readUint16(header, LOCAL_HEADER.extraLength)
}

/** The output buffer has the declared size, so a false size cannot exhaust the memory. */
function inflateEntry(packedBytes, { name, size }) {
  try {
    return inflateSync(packedBytes, { out: new Uint8Array(size) })
  } catch (cause) {
    throw new BackupError('damaged', `Entry "${name}" is not valid deflate data`, { cause })
  }
}

/** Returns the entry's unpacked bytes. */
export function readZipEntry(reader, entry) {
  const { name, size, packedSize, method, isEncrypted } = entry
  const isZip64 = size === ZIP64_MARKER || packedSize === ZIP64_MARKER
  if (isEncrypted || isZip64 || (method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw new BackupError('unsupported', `Entry "${name}" is encrypted, Zip64 or not deflated`)
  }
  checkEntrySize(size)
  if (packedSize > 2 * MAX_ENTRY_BYTES) {
    throw new BackupError('damaged', `Entry "${name}" has a packed size of ${packedSize} bytes`)
  }

  const packedBytes = readRange(reader, locateZipEntry(reader, entry), packedSize)
  return method === STORED_METHOD ? packedBytes : inflateEntry(packedBytes, entry)
}

/** As `readZipEntry`, and throws unless the bytes match the entry's checksum. */
export function readVerifiedZipEntry(reader, entry) {
  const bytes = readZipEntry(reader, entry)
  if (computeCrc32(bytes) !== entry.crc) {
    throw new BackupError('damaged', `Entry "${entry.name}" does not match its CRC-32`)
  }
  return bytes
}
