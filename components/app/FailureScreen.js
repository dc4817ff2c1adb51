import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'

/** Takes the place of the whole app when it cannot run. */
export function FailureScreen({ title, message, onRetry }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <EmptyState icon='alert-circle-outline' title={title} message={message}>
        <Button isPill icon='refresh' title={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  )
}
