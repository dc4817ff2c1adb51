import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Row } from '../ui/Row'

/** The collections in the order that they matter to an observer. */
export const LISTED_COLLECTIONS = ['logs', 'captures', 'places', 'reminders']

const ICONS = {
  logs: 'book-outline',
  captures: 'camera-outline',
  places: 'location-outline',
  reminders: 'notifications-outline',
  images: 'image-outline',
  settings: 'settings-outline',
  tuning: 'options-outline',
}

/** `items` is an array of `[name, value]`. An item with a falsy value is left out. */
export function ItemList({ items }) {
  const { t } = useTranslation()
  return (
    <View className='rounded-button bg-control py-1'>
      {items
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <Row key={name} icon={ICONS[name]} label={t(`backup.items.${name}`)} value={value} />
        ))}
    </View>
  )
}
