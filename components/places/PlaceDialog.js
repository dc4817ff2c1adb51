import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting } from '../../hooks/useAppStore'
import { createPlaceValues, readPlaceValues } from '../../store/forms/placeForm'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Dialog } from '../ui/Dialog'
import { PlaceFields } from './PlaceFields'
import { TimeZoneSearch } from './TimeZoneSearch'
import { useDeletionStep } from './useDeletionStep'

const TITLE_KEYS = {
  save: 'places.savePlace',
  edit: 'places.editPlace',
  details: 'places.detailsTitle',
  timeZone: 'places.timeZone',
}

/**
 * Edits `place` and passes the changes to `onSubmit`. `mode` is 'save' (a new name), 'edit' (a saved
 * place, which can also be deleted), 'details' (no name) or 'timeZone' (only the zone). Its steps
 * share one Dialog, because iOS cannot present a modal while another is closing.
 */
export function PlaceDialog({ place, mode, onSubmit, onClose }) {
  const { t } = useTranslation()
  const elevationUnit = useSetting('elevationUnit')
  const [initialValues] = useState(() => createPlaceValues(place, elevationUnit))
  const [values, setValues] = useState(initialValues)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const isZoneOnly = mode === 'timeZone'
  const [step, setStep] = useState(isZoneOnly ? 'timeZone' : 'form')
  const showForm = () => setStep('form')
  const deletionStep = useDeletionStep(place, { onCancel: showForm, onDeleted: onClose })
  const hasName = mode !== 'details'
  const { errors, changes } = readPlaceValues(values, { place, elevationUnit, hasName })

  function submitForm() {
    if (changes) onSubmit(changes)
    else setHasSubmitted(true)
  }

  function selectTimeZone(timeZone) {
    if (isZoneOnly) return onSubmit({ timeZone })
    setValues({ ...values, timeZone })
    showForm()
  }

  /** For Android's Back and a tap outside, which may be accidents. */
  function requestClose() {
    const hasChanges = Object.keys(values).some((field) => values[field] !== initialValues[field])
    if (step !== 'form' && !isZoneOnly) showForm()
    else if (hasChanges) setStep('discard')
    else onClose()
  }

  const steps = {
    form: {
      title: t(TITLE_KEYS[mode]),
      children: (
        <>
          <PlaceFields
            values={values}
            errors={(hasSubmitted && errors) || {}}
            hasName={hasName}
            onChange={(changedValues) => setValues({ ...values, ...changedValues })}
            onEditTimeZone={() => setStep('timeZone')}
          />
          {mode === 'edit' && (
            <Button
              variant='danger'
              icon='trash-outline'
              title={t('places.deletion.action')}
              onPress={() => setStep('deletion')}
            />
          )}
        </>
      ),
      actions: (
        <ButtonRow>
          <Button variant='secondary' title={t('common.cancel')} onPress={onClose} />
          <Button title={t(hasName ? 'common.save' : 'common.done')} onPress={submitForm} />
        </ButtonRow>
      ),
    },
    timeZone: {
      title: t('places.timeZone'),
      children: (
        <TimeZoneSearch timeZone={values.timeZone} position={place} onSelect={selectTimeZone} />
      ),
      actions: <Button variant='secondary' title={t('common.cancel')} onPress={requestClose} />,
    },
    discard: {
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      actions: (
        <ButtonRow>
          <Button
            variant='secondary'
            title={t('common.unsavedChanges.keepEditing')}
            onPress={showForm}
          />
          <Button variant='danger' title={t('common.unsavedChanges.discard')} onPress={onClose} />
        </ButtonRow>
      ),
    },
    deletion: deletionStep,
  }

  return <Dialog {...steps[step]} onClose={requestClose} />
}
