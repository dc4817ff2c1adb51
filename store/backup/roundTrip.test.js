import * as fc from 'fast-check'
import {
  createEmptyPhone,
  previewBackupBytes,
  restoreBackupBytes,
  writeBackupBytes,
} from '../../tests/backups'
import { createTestStore } from '../../tests/createTestStore'
import {
  buildAppState,
  buildCapture,
  buildLog,
  buildPlace,
  buildReminder,
  buildTuning,
} from '../../tests/records'
import { COLLECTIONS, SINGLETONS } from '../initialState'

const OPTIONS = { seed: 1448, numRuns: 100 }
const ZIP_SIGNATURES = Uint8Array.of(80, 75, 3, 4, 80, 75, 7, 8, 80, 75, 1, 2, 80, 75, 5, 6)

// Few ids and instants, so that two phones often share an id and tie on updatedAt.
const IDS = ['a', 'b', 'c', 'd']
const anyId = fc.constantFrom(...IDS)
const updatedAt = fc.integer({ min: 1, max: 3 })
const anyText = fc.string({ unit: 'binary', maxLength: 40 })
const anyImage = fc.oneof(
  fc.uint8Array({ maxLength: 2000, size: 'max' }),
  fc.constant(ZIP_SIGNATURES)
)

const generateRecord = (build, fields) => fc.record({ updatedAt, ...fields }).map(build)
const generateRecords = (build, fields) =>
  fc.uniqueArray(generateRecord(build, { id: anyId, ...fields }), { selector: ({ id }) => id })

const anyPhoneData = fc.record({
  appState: generateRecord(buildAppState, { activePlaceId: anyId, observerName: anyText }),
  tuning: generateRecord(buildTuning, { azOffsetDeg: fc.integer({ min: -30, max: 30 }) }),
  places: fc.tuple(
    ...IDS.map((id) =>
      generateRecord(buildPlace, {
        id: fc.constant(id),
        name: anyText,
        lat: fc.double({ min: 0, max: 90, noNaN: true }),
        isSaved: fc.boolean(),
      })
    )
  ),
  captures: generateRecords(buildCapture, { placeId: anyId }),
  logs: generateRecords(buildLog, {
    placeId: anyId,
    notes: anyText,
    captureIds: fc.uniqueArray(anyId),
    witnessCount: fc.option(fc.nat(99)),
  }),
  reminders: generateRecords(buildReminder, { placeId: anyId, note: anyText }),
  images: fc.tuple(...IDS.map(() => anyImage)),
})

async function createPhone({ images, ...records }) {
  const phone = await createTestStore(records)
  records.captures.forEach(({ id }, index) => phone.files.writeCapture(`${id}.jpg`, images[index]))
  return phone
}

async function readContents({ loadStateAfterRestart, files }) {
  const state = await loadStateAfterRestart()
  return {
    records: [...SINGLETONS, ...COLLECTIONS].map((kind) => state[kind]),
    images: Object.keys(state.captures)
      .sort()
      .map((id) => files.readFile(state.captures[id].fileUri)),
  }
}

test('a backup restored into an empty app reproduces every record and image', async () => {
  const property = fc.asyncProperty(anyPhoneData, async (data) => {
    const source = await createPhone(data)
    // Any change discards the generated places that are unsaved and unused.
    await source.store.getState().saveTuning({})
    const target = await createEmptyPhone()

    await restoreBackupBytes(target, await writeBackupBytes(source))

    expect(await readContents(target)).toEqual(await readContents(source))
  })
  await fc.assert(property, OPTIONS)
})

test('restoring twice changes nothing, whatever the phone holds', async () => {
  const property = fc.asyncProperty(anyPhoneData, anyPhoneData, async (sourceData, targetData) => {
    const bytes = await writeBackupBytes(await createPhone(sourceData))
    const target = await createPhone(targetData)
    await restoreBackupBytes(target, bytes)
    const expectedContents = await readContents(target)

    expect((await previewBackupBytes(target, bytes)).hasChanges).toBe(false)
    await restoreBackupBytes(target, bytes)

    expect(await readContents(target)).toEqual(expectedContents)
  })
  await fc.assert(property, OPTIONS)
})
