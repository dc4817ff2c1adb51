import { useTranslation } from 'react-i18next'
import { useChangeAnnouncement } from '../../hooks/useAnnouncement'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { LeftToRight } from './LeftToRight'

/** Steps an integer `value` from `min` to `max`. `valueText` is the value as the user reads it. */
export function Stepper({ label, value, valueText, min, max, onChange }) {
  const { t } = useTranslation()
  useChangeAnnouncement(valueText)
  return (
    <LeftToRight className='flex-row items-center'>
      <IconButton
        icon='remove'
        label={t('common.decrease', { name: label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText weight='semibold' isTabular className='min-w-10 px-2 text-center'>
        {valueText}
      </AppText>
      <IconButton
        icon='add'
        label={t('common.increase', { name: label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </LeftToRight>
  )
}
