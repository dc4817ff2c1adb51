import { DateTime } from 'luxon'
import { useEffect } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'

import { createEmitter } from './emitter'

function listWheels(mode, use24h) {
  if (mode === 'date') {
    return [
      { unit: 'day', format: 'd' },
      { unit: 'month', format: 'LLL' },
      { unit: 'year', format: 'yyyy' },
    ]
  }
  return [
    { unit: 'hour', format: use24h ? 'HH' : 'h a' },
    { unit: 'minute', format: 'mm' },
  ]
}

/** Like the iOS wheel, a step wraps within its unit and leaves the larger units unchanged. */
function stepUnit(localTime, unit, step) {
  if (unit === 'year') return localTime.plus({ year: step })
  const firstValue = unit === 'day' || unit === 'month' ? 1 : 0
  const valueCount = { day: localTime.daysInMonth, month: 12, hour: 24, minute: 60 }[unit]
  const index = (localTime[unit] - firstValue + step + valueCount) % valueCount
  return localTime.set({ [unit]: firstValue + index })
}

function Wheel({ localTime, unit, format, onSelect }) {
  function renderNeighbor(step) {
    const neighbor = stepUnit(localTime, unit, step)
    return (
      <Pressable
        role='button'
        aria-label={`${step < 0 ? 'Previous' : 'Next'} ${unit}`}
        style={styles.row}
        onPress={() => onSelect(neighbor.toMillis())}
      >
        <Text style={styles.neighborText}>{neighbor.toFormat(format)}</Text>
      </Pressable>
    )
  }

  return (
    <View style={styles.wheel}>
      {renderNeighbor(-1)}
      <View style={styles.row}>
        <Text style={styles.selectedText}>{localTime.toFormat(format)}</Text>
      </View>
      {renderNeighbor(1)}
    </View>
  )
}

export function createFakeDateTimePicker() {
  const selections = createEmitter()

  function Picker({ mode, valueMs, timeZone, minimumMs, maximumMs, use24h, language, onChange }) {
    const localTime = DateTime.fromMillis(valueMs, { zone: timeZone, locale: language })

    function handleSelect(timeMs) {
      onChange(Math.min(Math.max(timeMs, minimumMs ?? -Infinity), maximumMs ?? Infinity))
    }
    useEffect(() => selections.addListener(handleSelect))

    return (
      <View
        testID='date-time-picker'
        dir={mode === 'time' ? 'ltr' : undefined}
        style={styles.picker}
      >
        <View style={styles.selection} />
        {listWheels(mode, use24h).map((wheel) => (
          <Wheel key={wheel.unit} {...wheel} localTime={localTime} onSelect={handleSelect} />
        ))}
      </View>
    )
  }

  return {
    isInline: true,
    Picker,
    /** Selects `timeMs` in the mounted Picker, within its minimum and maximum. */
    simulateSelection: selections.emit,
  }
}

const ROW_HEIGHT = 44

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignSelf: 'stretch' },
  selection: {
    ...StyleSheet.absoluteFill,
    marginVertical: ROW_HEIGHT,
    borderRadius: 10,
    backgroundColor: '#27272a',
  },
  wheel: { flex: 1 },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  neighborText: { color: '#a1a1aa', fontSize: 17 },
  selectedText: { color: '#fafafa', fontSize: 21 },
})
