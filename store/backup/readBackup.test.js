import { strToU8, zipSync } from 'fflate'
import { IANAZone } from 'luxon'
import {
  buildBackupBytes,
  createBytesReader,
  editJsonEntry,
  editManifest,
  readBackupBytes,
  rezip,
} from '../../tests/backups'
import { buildCapture, buildLog, buildPlace, CAPTURE_BYTES } from '../../tests/records'
import { readZipEntry } from './zipReader'

const log = buildLog({ notes: 'رأيناه 🌙', captureIds: ['capture-1'] })
let bytes

beforeAll(async () => {
  bytes = await buildBackupBytes({
    logs: [log],
    captures: [buildCapture(), buildCapture({ id: 'capture-2' })],
  })
})

async function readContents(fileBytes) {
  const { records, imageEntries } = await readBackupBytes(fileBytes)
  const reader = createBytesReader(fileBytes)
  const images = [...imageEntries].map(([id, entry]) => [id, readZipEntry(reader, entry)])
  return { records, images }
}

async function getRefusalCode(fileBytes) {
  return readBackupBytes(fileBytes).then(
    () => null,
    (error) => error.code
  )
}

/** Overwrites a 32-bit field, at `fieldOffset`, of the last header in the central directory. */
function setLastDirectoryField(fileBytes, fieldOffset, value) {
  const buffer = Buffer.from(fileBytes)
  buffer.writeUInt32LE(value, buffer.lastIndexOf('PK\x01\x02') + fieldOffset)
  return new Uint8Array(buffer)
}

describe('a backup that was unzipped and zipped again reads the same', () => {
  const addByteOrderMark = ([name, content]) => [
    name,
    name.endsWith('.json') ? Uint8Array.of(0xef, 0xbb, 0xbf, ...content) : content,
  ]

  test.each([
    ['deflated, in another order', (entries) => entries.reverse()],
    ['inside a directory', (entries) => entries.map(([name, data]) => [`نسخة 2/${name}`, data])],
    [
      "with Finder's metadata",
      (entries) => [
        ...entries.flatMap(([name, content]) => [
          [`backup/${name}`, content],
          [`__MACOSX/backup/${name.replace(/[^/]+$/, '._$&')}`, Uint8Array.of(0, 5, 22, 7)],
        ]),
        ['backup/.DS_Store', new Uint8Array(64)],
      ],
    ],
    [
      'with backslashes',
      (entries) => entries.map(([name, data]) => [`backup/${name}`.replaceAll('/', '\\'), data]),
    ],
    ['with byte order marks', (entries) => entries.map(addByteOrderMark)],
  ])('%s', async (_, editEntries) => {
    expect(await readContents(rezip(bytes, editEntries))).toEqual(await readContents(bytes))
  })
})

describe('the refusal names the cause', () => {
  const editLog = (changes) =>
    editJsonEntry(bytes, 'records/logs-1.json', () => [{ ...log, ...changes }])

  test.each([
    ['a photo', () => CAPTURE_BYTES, 'foreign'],
    ['a CSV file', () => strToU8('date,place\n2027-02-07,Makkah\n'), 'foreign'],
    ['another zip file', () => zipSync({ 'word/document.xml': strToU8('<w/>') }), 'foreign'],
    ['a newer format', () => editManifest(bytes, { format: 2, recordFiles: 0 }), 'newerFormat'],
    [
      '20,001 declared records',
      () => editManifest(bytes, { recordCount: 20_001 }),
      'tooManyRecords',
    ],
    [
      '20,001 undeclared records',
      () => editJsonEntry(bytes, 'records/logs-1.json', () => Array(20_001).fill(0)),
      'tooManyRecords',
    ],
    ['over 2 GB unpacked', () => setLastDirectoryField(bytes, 24, 2e9), 'tooLarge'],
    ['an image over 64 MB', () => setLastDirectoryField(bytes, 24, 65e6), 'entryTooLarge'],
    ['an encrypted entry', () => setLastDirectoryField(bytes, 8, 0x80001), 'unsupported'],
    ['an LZMA entry', () => setLastDirectoryField(bytes, 8, 14 << 16), 'unsupported'],
    [
      'an entry larger than it declares',
      () =>
        setLastDirectoryField(
          rezip(bytes, (entries) => entries),
          24,
          2
        ),
      'damaged',
    ],
    [
      'a manifest that is null',
      () => editJsonEntry(bytes, 'moonrim-backup.json', () => null),
      'damaged',
    ],
    ['invalid settings', () => editManifest(bytes, { tuning: { fovDeg: 'wide' } }), 'damaged'],
    ['an invalid record', () => editLog({ result: 'maybe' }), 'damaged'],
    ['an id that is a path', () => editLog({ id: '../../log' }), 'damaged'],
    ['an id that every object has', () => editLog({ id: 'constructor' }), 'damaged'],
    [
      'a missing record file',
      () => rezip(bytes, (entries) => entries.filter(([name]) => !name.includes('logs'))),
      'damaged',
    ],
  ])('%s', async (_, buildFile, expectedCode) => {
    expect(await getRefusalCode(buildFile())).toBe(expectedCode)
  })

  test('a file truncated at any length', async () => {
    const codes = new Set()
    for (let length = 0; length < bytes.length; length++) {
      codes.add(await getRefusalCode(bytes.subarray(0, length)))
    }

    expect(codes).toEqual(new Set(['truncated']))
  })

  test('a flipped byte in an image', async () => {
    const damagedBytes = bytes.slice()
    damagedBytes[Buffer.from(bytes).indexOf(CAPTURE_BYTES) + 3] ^= 1

    expect(await getRefusalCode(damagedBytes)).toBe('damaged')
  })
})

test.each([
  ['stored', () => bytes],
  ['deflated', () => rezip(bytes, (entries) => entries)],
])('a flipped byte anywhere in a %s file is refused or harmless', async (_, buildFile) => {
  const fileBytes = buildFile()
  const expectedContents = await readContents(fileBytes)

  for (let index = 0; index < fileBytes.length; index++) {
    const damagedBytes = fileBytes.slice()
    damagedBytes[index] ^= 0x40
    await readContents(damagedBytes).then(
      (contents) => expect(contents).toEqual(expectedContents),
      (error) => expect(error.name).toBe('BackupError')
    )
  }
})

test.each([
  ['its older equivalent', 'Europe/Kyiv', 'Europe/Kiev'],
  ['the fixed offset of its longitude', 'Asia/Aden', 'Etc/GMT-3'],
])('a zone id that this phone lacks becomes %s', async (_, timeZone, expectedZone) => {
  const zoneBytes = await buildBackupBytes({ places: [buildPlace({ timeZone })] })
  const { create } = IANAZone
  const createSpy = jest
    .spyOn(IANAZone, 'create')
    .mockImplementation((id) => create(id === timeZone ? 'Unknown' : id))

  const { records } = await readBackupBytes(zoneBytes).finally(() => createSpy.mockRestore())

  expect(records.places[0].timeZone).toBe(expectedZone)
})

test('progress rises to 1', async () => {
  const fractions = []

  await readBackupBytes(bytes, (fraction) => fractions.push(fraction))

  expect(fractions).toEqual([...fractions].sort())
  expect(fractions.at(-1)).toBe(1)
})
