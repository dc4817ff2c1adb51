import { View } from 'react-native'
import { colors } from '../theme'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

/**
 * A choice of one among a few `options`, each `{ value, label }` and an optional `spokenLabel`.
 * `label` names the whole group for screen readers. In a row it needs `isCompact`: on a phone,
 * options that grow would take the whole row from their neighbours.
 */
export function SegmentedControl({ label, options, value, isCompact, onChange }) {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className='max-w-full flex-row flex-wrap rounded-button bg-control'
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role='radio'
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            style={{ flexGrow: isCompact ? 0 : 1, maxWidth: '100%' }}
            className='min-h-11 min-w-11 p-[3px]'
            onPress={() => onChange(option.value)}
          >
            <View
              className={`min-h-[38px] justify-center rounded-[11px] px-2.5 py-1 ${isSelected ? 'bg-selection' : 'bg-transparent'}`}
            >
              <AppText
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? colors.text : colors.textSecondary}
                className='text-center'
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
