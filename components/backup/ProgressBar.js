import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { AppText } from '../ui/AppText'

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }) {
  const { t, formatNumber } = useFormatters()
  const percent = Math.floor(100 * progress)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className='gap-2 pt-1'
    >
      <View className='h-1.5 flex-row overflow-hidden rounded-full bg-control'>
        <View className='rounded-full bg-accent' style={{ width: `${percent}%` }} />
      </View>
      <AppText variant='hint' isTabular>
        {t('format.percent', { value: formatNumber(percent) })}
      </AppText>
    </View>
  )
}
