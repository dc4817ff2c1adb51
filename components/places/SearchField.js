import { useTranslation } from 'react-i18next'
import { colors } from '../theme'
import { IconButton } from '../ui/IconButton'
import { TextField } from '../ui/TextField'

export function SearchField({ value, onChangeText, ...props }) {
  const { t } = useTranslation()
  const clearButton = (
    <IconButton
      variant='plain'
      icon='close-circle'
      color={colors.textSecondary}
      label={t('places.search.clear')}
      onPress={() => onChangeText('')}
    />
  )
  return (
    <TextField
      isLabelHidden
      icon='search'
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      value={value}
      trailing={value === '' ? null : clearButton}
      onChangeText={onChangeText}
      {...props}
    />
  )
}
