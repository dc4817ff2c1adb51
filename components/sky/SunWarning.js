import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Notice } from '../ui/Notice'

/** The dark surface keeps the notice legible over a bright camera image. */
export function SunWarning() {
  const { t } = useTranslation()
  return (
    <View className='rounded-button bg-toolbar'>
      <Notice icon='sunny' message={t('sky.sunWarning')} />
    </View>
  )
}
