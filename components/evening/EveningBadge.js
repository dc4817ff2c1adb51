import { CategoryBadge } from '../ui/CategoryBadge'

const NO_CATEGORY_ICONS = { polar_day: 'sunny-outline', moon_circumpolar: 'sync-outline' }

/** The category of `evening`, or an icon for the reason that it has none. */
export function EveningBadge({ evening, size = 44 }) {
  const noneIcon = NO_CATEGORY_ICONS[evening.visibilityStatus] ?? 'moon-outline'
  return <CategoryBadge category={evening.category} size={size} noneIcon={noneIcon} />
}
