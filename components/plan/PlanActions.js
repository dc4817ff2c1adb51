import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useServices } from '../../hooks/useServices'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'

export function PlanActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { ids } = useServices()

  return (
    <View className='gap-2.5'>
      <Button
        icon='compass-outline'
        title={t('plan.alignInSky')}
        onPress={() => navigation.navigate('Sky', { alignRequestId: ids.createId() })}
      />
      <ButtonRow>
        <Button
          variant='secondary'
          icon='notifications-outline'
          title={t('plan.remindMe')}
          onPress={() => navigation.navigate('ReminderEditor')}
        />
        <Button
          variant='secondary'
          icon='location-outline'
          title={t('plan.changeLocation')}
          onPress={() => navigation.navigate('LocationPicker')}
        />
      </ButtonRow>
      <Section>
        <Row
          icon='earth-outline'
          label={t('plan.visibilityMap')}
          onPress={() => navigation.navigate('VisibilityMap')}
        />
        <Row
          icon='calendar-outline'
          label={t('plan.yearAhead')}
          onPress={() => navigation.navigate('YearAhead')}
        />
      </Section>
      <AppText variant='hint' className='px-4 text-center'>
        {t('common.hijriEstimate')}
      </AppText>
    </View>
  )
}
