import { deflateSync, Zip, ZipPassThrough } from 'fflate'

const DEFLATE_METHOD = 8

/**
 * An entry that is deflated in one call. fflate's ZipDeflate would keep its buffers until the
 * archive ends, and some unzip tools reject a streamed entry that is not deflated.
 */
class DeflatedEntry extends ZipPassThrough {
  constructor(name, level) {
    super(name)
    this.compression = DEFLATE_METHOD
    this.level = level
  }

  process(bytes, isFinal) {
    this.ondata(null, deflateSync(bytes, { level: this.level }), isFinal)
  }
}

/** Passes the archive to `writeBytes` entry by entry. `level` 0 copies without compressing. */
export function createZipWriter(writeBytes) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    writeBytes(bytes)
  })

  return {
    addEntry(name, bytes, level) {
      const entry = new DeflatedEntry(name, level)
      zip.add(entry)
      entry.push(bytes, true)
    },
    finish: () => zip.end(),
  }
}
