import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

// The wheels take a fixed width, which can exceed that of a dialog.
const INLINE_PICKER_STYLE = { alignSelf: 'center', maxWidth: '100%' }

function convertToOptionalDate(timeMs) {
  return Number.isFinite(timeMs) ? new Date(timeMs) : undefined
}

function buildPickerOptions({ mode, valueMs, timeZone, minimumMs, maximumMs }) {
  return {
    mode,
    value: new Date(valueMs),
    timeZoneName: timeZone,
    minimumDate: convertToOptionalDate(minimumMs),
    maximumDate: convertToOptionalDate(maximumMs),
  }
}

function InlinePicker({ use24h, language, onChange, ...props }) {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      display='spinner'
      themeVariant='dark'
      style={INLINE_PICKER_STYLE}
      // iOS takes the calendar and the hour cycle from the locale identifier alone.
      locale={`${language}@calendar=gregorian;hours=${use24h ? 'h23' : 'h12'}`}
      onValueChange={(event, date) => onChange(date.getTime())}
    />
  )
}

// The library's Android component reopens its dialog, losing the selection, whenever a callback
// prop changes identity. The imperative API opens it once.
function DialogPicker({ use24h, onChange, onDismiss, ...props }) {
  const handleValueChange = useEffectEvent((date) => onChange(date.getTime()))
  const handleDismiss = useEffectEvent(() => onDismiss())
  const getOptions = useEffectEvent(() => ({ ...buildPickerOptions(props), is24Hour: use24h }))

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
    })
    return () => {
      DateTimePickerAndroid.dismiss(props.mode)
    }
  }, [props.mode])

  return null
}

const isInline = Platform.OS === 'ios'

export const dateTimePicker = { isInline, Picker: isInline ? InlinePicker : DialogPicker }
