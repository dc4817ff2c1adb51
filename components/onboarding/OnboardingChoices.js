import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAppStore } from '../../hooks/useAppStore'
import { RestoreDialog } from '../backup/RestoreDialog'
import { useCurrentLocation } from '../places/useCurrentLocation'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'

export function OnboardingChoices() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const activatePlace = useAppStore((state) => state.activatePlace)
  const { locate, isLocating, blocker } = useCurrentLocation()
  const [isRestoring, setIsRestoring] = useState(false)

  async function activateCurrentLocation() {
    const { draft } = await locate()
    if (draft) activatePlace(draft)
  }

  return (
    <View className='gap-2.5'>
      {blocker && (
        <AppText variant='hint' className='text-center'>
          {t(`places.currentLocation.${blocker}`)}
        </AppText>
      )}
      <Button
        variant={blocker ? 'secondary' : 'primary'}
        icon='navigate'
        title={t('onboarding.useMyLocation')}
        isBusy={isLocating}
        isDisabled={blocker !== null}
        onPress={activateCurrentLocation}
      />
      <Button
        variant={blocker ? 'primary' : 'secondary'}
        icon='location-outline'
        title={t('onboarding.pickOnMap')}
        onPress={() => navigation.navigate('LocationPicker')}
      />
      <Button
        isPill
        variant='text'
        title={t('backup.restore')}
        onPress={() => setIsRestoring(true)}
      />
      {isRestoring && <RestoreDialog onClose={() => setIsRestoring(false)} />}
    </View>
  )
}
