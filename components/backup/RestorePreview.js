import { useFormatters } from '../../hooks/useFormatters'
import { Notice } from '../ui/Notice'
import { ItemList, LISTED_COLLECTIONS } from './ItemList'

/** `preview` is the result of `previewRestore`. */
export function RestorePreview({ preview }) {
  const { t, formatList, formatNumber } = useFormatters()
  const { counts, recoveredImageCount, missingImageCount, hasNewSettings, hasNewTuning } = preview

  const formatCount = (key, count) => count > 0 && t(key, { count, value: formatNumber(count) })
  const formatChanges = ({ addedCount, updatedCount }) =>
    formatList([
      formatCount('backup.added', addedCount),
      formatCount('backup.updated', updatedCount),
    ])

  const items = [
    ...LISTED_COLLECTIONS.map((kind) => [kind, formatChanges(counts[kind])]),
    ['images', formatCount('backup.recovered', recoveredImageCount)],
    ['settings', hasNewSettings && t('backup.replaced')],
    ['tuning', hasNewTuning && t('backup.replaced')],
  ]
  return (
    <>
      {missingImageCount > 0 && (
        <Notice message={t('backup.missingImages', { count: missingImageCount })} />
      )}
      <ItemList items={items} />
    </>
  )
}
