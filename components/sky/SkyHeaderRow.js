import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '../ui/IconButton'

/** Its children between "Log this" and "Tuning". Each button shows only if it has a handler. */
export function SkyHeaderRow({ onLog, onOpenTuning, children }) {
  const { t } = useTranslation()
  return (
    <View className='flex-row items-start gap-2'>
      {onLog && (
        <IconButton
          icon='create-outline'
          variant='toolbar'
          label={t('sky.logThis')}
          onPress={onLog}
        />
      )}
      {/* This balances the tuning button, so that the children are centred over the crosshair. */}
      {!onLog && onOpenTuning && <View className='w-11' />}
      <View className='flex-1 items-center'>{children}</View>
      {onOpenTuning && (
        <IconButton
          icon='options-outline'
          variant='toolbar'
          label={t('sky.tuning.title')}
          onPress={onOpenTuning}
        />
      )}
    </View>
  )
}
