import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { describePlacePosition } from '../../localization/eveningText'
import { ShareImageButton } from '../drawing/ShareImageButton'
import { colors } from '../theme'
import { IconButton } from '../ui/IconButton'
import { TabHeader } from '../ui/TabHeader'
import { renderPlanImage } from './renderPlanImage'

export function PlanHeader({ plan }) {
  const navigation = useNavigation()
  const formatters = useFormatters()
  const { t } = formatters

  return (
    <TabHeader
      title={plan.place.name}
      subtitle={describePlacePosition(plan.place, plan.scene.timeMs, formatters)}
      subtitleColor={colors.textSoft}
      action={
        <View className='flex-row gap-2'>
          <ShareImageButton
            label={t('plan.share')}
            fileName={`moonrim-plan-${plan.evening.date}.jpg`}
            renderJpeg={(context) => renderPlanImage(plan, context)}
          />
          <IconButton
            icon='settings-outline'
            label={t('plan.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      }
    />
  )
}
