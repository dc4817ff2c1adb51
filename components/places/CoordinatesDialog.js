import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatters } from '../../hooks/useFormatters'
import {
  changeFieldSign,
  changeFieldText,
  createCoordinateFields,
  getFieldSign,
  readCoordinateFields,
} from '../../store/forms/coordinatesForm'
import { AppText } from '../ui/AppText'
import { ConfirmDialog } from '../ui/ConfirmDialog'
import { SegmentedControl } from '../ui/SegmentedControl'
import { TextField } from '../ui/TextField'

const POSITIVE_AZIMUTHS_DEG = { lat: 0, lon: 90 }

function CoordinateField({ axis, text, sign, error, onTextChange, onSignChange }) {
  const { t, formatCompassPoint, formatCompassPointName } = useFormatters()
  const options = [1, -1].map((value) => {
    const azimuthDeg = POSITIVE_AZIMUTHS_DEG[axis] + (value < 0 ? 180 : 0)
    return {
      value,
      label: formatCompassPoint(azimuthDeg),
      spokenLabel: formatCompassPointName(azimuthDeg),
    }
  })
  return (
    <TextField
      selectTextOnFocus
      inputMode='decimal'
      label={t(`places.coordinates.${axis}`)}
      value={text}
      error={error && t(`places.coordinates.errors.${error}`)}
      trailing={
        <SegmentedControl
          isCompact
          label={t(`places.coordinates.hemisphere.${axis}`)}
          options={options}
          value={sign}
          onChange={onSignChange}
        />
      }
      onChangeText={onTextChange}
    />
  )
}

/** Manual entry of a position, starting from `position`, which may be null. */
export function CoordinatesDialog({ position, onSubmit, onClose }) {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  const [fields, setFields] = useState(() => createCoordinateFields(position))
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const parseResult = readCoordinateFields(fields, language)

  function submitForm() {
    if (parseResult.position) onSubmit(parseResult.position)
    else setHasSubmitted(true)
  }

  return (
    <ConfirmDialog
      title={t('places.coordinates.title')}
      confirmTitle={t('places.coordinates.confirm')}
      confirmVariant='primary'
      onConfirm={submitForm}
      onCancel={onClose}
    >
      {Object.entries(fields).map(([axis, { text }]) => (
        <CoordinateField
          key={axis}
          axis={axis}
          text={text}
          sign={getFieldSign(fields, axis, language)}
          error={hasSubmitted ? parseResult.errors?.[axis] : undefined}
          onTextChange={(nextText) => setFields(changeFieldText(fields, axis, nextText, language))}
          onSignChange={(sign) => setFields(changeFieldSign(fields, axis, sign, language))}
        />
      ))}
      <AppText variant='hint'>{t('places.coordinates.hint')}</AppText>
    </ConfirmDialog>
  )
}
