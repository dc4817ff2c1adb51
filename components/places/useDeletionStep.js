import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useAppStore, useSetting, useStoreApi } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import {
  selectAssignablePlaces,
  selectLogsAtPlace,
  selectPendingRemindersAtPlace,
} from '../../store/selectors'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { ChoiceRow } from '../ui/ChoiceRow'
import { Notice } from '../ui/Notice'
import { showToast } from '../ui/Toast'
import { DelayedDeleteButton } from './DelayedDeleteButton'

/**
 * The `Dialog` props for the present step of deleting `place`. While logs use it, the deletion is
 * refused, and the user can reassign or delete them; the confirmation follows.
 */
export function useDeletionStep(place, { onCancel, onDeleted }) {
  const { t, formatCoordinates } = useFormatters()
  const { deleteLogsAtPlace, deletePlace, reassignLogs } = useStoreApi().getState()
  const nowMs = useNow()
  const logs = useAppStore((state) => state.logs)
  const logCount = useMemo(() => selectLogsAtPlace({ logs }, place.id).length, [logs, place.id])
  const reminderCount = useAppStore(
    (state) => selectPendingRemindersAtPlace(state, place.id, nowMs).length
  )
  const otherPlaces = useAppStore(
    useShallow((state) => selectAssignablePlaces(state).filter(({ id }) => id !== place.id))
  )
  const isActive = useSetting('activePlaceId') === place.id
  const [logChoice, setLogChoice] = useState(null)
  const [logOutcome, setLogOutcome] = useState(null)
  const [targetPlace, setTargetPlace] = useState(null)
  const { name } = place

  function confirmReassignment() {
    setLogOutcome(t('places.deletion.reassigned', { count: logCount, name: targetPlace.name }))
    reassignLogs(place.id, targetPlace.id)
  }

  function confirmLogDeletion() {
    setLogOutcome(t('places.deletion.logsDeleted', { count: logCount }))
    deleteLogsAtPlace(place.id)
  }

  function confirmPlaceDeletion() {
    onDeleted()
    showToast(t('places.deletion.deleted', { name }), 'success')
    deletePlace(place.id)
  }

  const backButton = (
    <Button variant='secondary' title={t('common.back')} onPress={() => setLogChoice(null)} />
  )
  const cancelButton = <Button variant='secondary' title={t('common.cancel')} onPress={onCancel} />

  if (logCount === 0) {
    return {
      title: t('places.deletion.title', { name }),
      message: t(isActive ? 'places.deletion.activeMessage' : 'places.deletion.message'),
      children: (
        <>
          {logOutcome && <Notice tone='success' message={logOutcome} />}
          {reminderCount > 0 && (
            <Notice message={t('places.deletion.reminders', { count: reminderCount })} />
          )}
        </>
      ),
      actions: (
        <ButtonRow>
          {cancelButton}
          <DelayedDeleteButton key='place' onPress={confirmPlaceDeletion} />
        </ButtonRow>
      ),
    }
  }
  if (logChoice === 'reassign') {
    return {
      title: t('places.deletion.reassign'),
      message: t('places.deletion.reassignMessage'),
      children: (
        <View role='radiogroup'>
          {otherPlaces.map((otherPlace) => (
            <ChoiceRow
              key={otherPlace.id}
              label={otherPlace.name}
              hint={formatCoordinates(otherPlace)}
              isSelected={otherPlace === targetPlace}
              onPress={() => setTargetPlace(otherPlace)}
            />
          ))}
        </View>
      ),
      actions: (
        <ButtonRow>
          {backButton}
          <Button
            title={t('places.deletion.confirmReassign')}
            isDisabled={!targetPlace}
            onPress={confirmReassignment}
          />
        </ButtonRow>
      ),
    }
  }
  if (logChoice === 'delete') {
    return {
      title: t('places.deletion.deleteLogsTitle', { count: logCount }),
      message: t('places.deletion.deleteLogsMessage'),
      actions: (
        <ButtonRow>
          {backButton}
          <DelayedDeleteButton key='logs' onPress={confirmLogDeletion} />
        </ButtonRow>
      ),
    }
  }
  return {
    title: t('places.deletion.refusedTitle', { name }),
    message: t('places.deletion.refused', { count: logCount }),
    children: (
      <>
        {otherPlaces.length === 0 && (
          <AppText variant='hint'>{t('places.deletion.noOtherPlace')}</AppText>
        )}
        <Button
          title={t('places.deletion.reassign')}
          isDisabled={otherPlaces.length === 0}
          onPress={() => setLogChoice('reassign')}
        />
        <Button
          variant='danger'
          title={t('places.deletion.deleteLogs')}
          onPress={() => setLogChoice('delete')}
        />
      </>
    ),
    actions: cancelButton,
  }
}
