import { useTranslation } from 'react-i18next'
import { useServices } from '../../hooks/useServices'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Notice } from '../ui/Notice'

/** The two ways to a position besides the map. `blocker` is that of `useCurrentLocation`. */
export function PositionButtons({ blocker, isLocating, onLocate, onEnterCoordinates }) {
  const { t } = useTranslation()
  const { system } = useServices()
  return (
    <>
      <ButtonRow>
        <Button
          variant='secondary'
          icon='locate-outline'
          title={t('places.currentLocation.action')}
          isBusy={isLocating}
          isDisabled={blocker !== null}
          onPress={onLocate}
        />
        <Button
          variant='secondary'
          icon='keypad-outline'
          title={t('places.coordinates.title')}
          onPress={onEnterCoordinates}
        />
      </ButtonRow>
      {blocker && (
        <Notice
          tone='info'
          message={t(`places.currentLocation.${blocker}`)}
          actionTitle={blocker === 'denied' ? t('common.openSettings') : undefined}
          onAction={() => system.openSettings()}
        />
      )}
    </>
  )
}
