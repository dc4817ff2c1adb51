import { useState } from 'react'
import { Picker } from '@react-native-picker/picker'
import { Keyboard, Platform, View } from 'react-native'
import { useIsRtl } from '../../hooks/useIsRtl'
import { useServices } from '../../hooks/useServices'
import { getFontFamily } from '../fonts'
import { colors, TOUCH_TARGET_SIZE, typeScale } from '../theme'
import { AppText } from '../ui/AppText'
import { FieldError } from '../ui/FieldError'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'

const PLACEHOLDER_VALUE = ''
const WHEEL_HEIGHT = 170
const [BODY_FONT_SIZE] = typeScale.body
const [HEADING_FONT_SIZE] = typeScale.heading

function getTextColor(value) {
  return value === PLACEHOLDER_VALUE ? colors.textSecondary : colors.text
}

/** The iOS picker is a wheel that cannot close, so a button shows the choice and expands it. */
function WheelPicker({ label, items, fontFamily, fontScale, selectedValue, onValueChange }) {
  const [isOpen, setIsOpen] = useState(false)
  const selectedLabel = items.find((item) => item.value === selectedValue).label

  function toggleWheel() {
    Keyboard.dismiss()
    setIsOpen(!isOpen)
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedLabel}
        aria-expanded={isOpen}
        pressedScale={0.99}
        className='min-h-11 flex-row items-center gap-2 px-3 py-2'
        onPress={toggleWheel}
      >
        <AppText color={getTextColor(selectedValue)} className='flex-1'>
          {selectedLabel}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={17} />
      </Touchable>
      {isOpen && (
        <Picker
          accessibilityLabel={label}
          selectedValue={selectedValue}
          onValueChange={onValueChange}
          itemStyle={{
            height: WHEEL_HEIGHT,
            color: colors.text,
            fontFamily,
            fontSize: HEADING_FONT_SIZE * fontScale,
          }}
        >
          {items.map((item) => (
            <Picker.Item key={item.value} {...item} />
          ))}
        </Picker>
      )}
    </>
  )
}

function DropdownPicker({ label, items, fontFamily, fontScale, selectedValue, onValueChange }) {
  const textStyle = {
    backgroundColor: colors.control,
    fontFamily,
  }
  return (
    <Picker
      accessibilityLabel={label}
      mode='dropdown'
      selectedValue={selectedValue}
      onValueChange={onValueChange}
      dropdownIconColor={colors.text}
      style={{
        ...textStyle,
        minHeight: TOUCH_TARGET_SIZE,
        marginHorizontal: 8,
        borderWidth: 0,
        outlineStyle: 'solid',
        outlineWidth: 0,
        color: getTextColor(selectedValue),
        fontSize: BODY_FONT_SIZE * fontScale,
      }}
    >
      {items.map((item) => (
        <Picker.Item
          key={item.value}
          {...item}
          // Android scales the size of an item by itself.
          style={{ ...textStyle, color: getTextColor(item.value), fontSize: BODY_FONT_SIZE }}
        />
      ))}
    </Picker>
  )
}

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DropdownPicker

/**
 * A labelled choice among `options`, each `{ value, label }`, with its `error` below.
 * `placeholder` is shown while `value` is null.
 */
export function PickerField({ label, options, value, placeholder, error, onChange }) {
  const fontFamily = getFontFamily('regular', useIsRtl())
  const fontScale = useServices().accessibility.getFontScale()
  // The placeholder stays in the list: removing it would shift the rows of a wheel that is turning.
  const items = placeholder
    ? [{ value: PLACEHOLDER_VALUE, label: placeholder }, ...options]
    : options

  return (
    <View className='gap-1.5'>
      <AppText variant='hint'>{label}</AppText>
      <View
        className='overflow-hidden rounded-button border bg-control'
        style={{ borderColor: error ? colors.danger : colors.control }}
      >
        <PlatformPicker
          label={label}
          items={items}
          fontFamily={fontFamily}
          fontScale={fontScale}
          selectedValue={value ?? PLACEHOLDER_VALUE}
          onValueChange={(itemValue) =>
            onChange(itemValue === PLACEHOLDER_VALUE ? null : itemValue)
          }
        />
      </View>
      <FieldError message={error} />
    </View>
  )
}
