import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsRtl } from '../../hooks/useIsRtl'
import { describePlacePosition } from '../../localization/eveningText'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { colors } from '../theme'
import { IconButton } from '../ui/IconButton'
import { TabHeader } from '../ui/TabHeader'
import { useShare } from '../ui/useShare'
import { renderPlanImage } from './renderPlanImage'

export function PlanHeader({ plan }) {
  const navigation = useNavigation()
  const formatters = useFormatters()
  const createLabel = useCreateLabel()
  const isRtl = useIsRtl()
  const { shareNewFile } = useShare()
  const { t } = formatters

  function sharePlan() {
    shareNewFile(`moonrim-plan-${plan.evening.date}.jpg`, 'image/jpeg', () =>
      renderPlanImage(plan, { createLabel, formatters, isRtl })
    )
  }

  return (
    <TabHeader
      title={plan.place.name}
      subtitle={describePlacePosition(plan.place, plan.scene.timeMs, formatters)}
      subtitleColor={colors.textSoft}
      action={
        <View className='flex-row gap-2'>
          <IconButton icon='share-outline' label={t('plan.share')} onPress={sharePlan} />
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
