import {
  MAX_ENTRY_BYTES,
  MAX_RECORD_COUNT,
  MAX_UNPACKED_BYTES,
} from '../../store/backup/backupFormat'

const MEGABYTE = 1e6
const GIGABYTE = 1e9

/** The values for the placeholders of the texts that state a limit. */
export function formatLimits({ formatNumber }) {
  return {
    maxRecords: formatNumber(MAX_RECORD_COUNT),
    maxGigabytes: formatNumber(MAX_UNPACKED_BYTES / GIGABYTE),
    maxEntryMegabytes: formatNumber(MAX_ENTRY_BYTES / MEGABYTE),
  }
}
