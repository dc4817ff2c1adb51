import { useMemo, useRef } from 'react'
import { useScrollToTop } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { LogListItem } from '../components/log/LogListItem'
import { LogSummary } from '../components/log/LogSummary'
import { TwilightTile } from '../components/log/TwilightTile'
import { SCREEN_MARGIN } from '../components/theme'
import { Button } from '../components/ui/Button'
import { EmptyState } from '../components/ui/EmptyState'
import { Notice } from '../components/ui/Notice'
import { TabHeader } from '../components/ui/TabHeader'
import { useAppStore } from '../hooks/useAppStore'
import { selectLogsNewestFirst } from '../store/selectors'

export function LogScreen({ navigation }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const listRef = useRef(null)
  const logsById = useAppStore((state) => state.logs)
  const unreadableCount = useAppStore((state) => state.unreadableKeys.length)
  const logs = useMemo(() => selectLogsNewestFirst({ logs: logsById }), [logsById])
  const hasLogs = logs.length > 0
  useScrollToTop(listRef)

  const newLogButton = (
    <Button
      isPill
      icon='add'
      title={t('log.new')}
      onPress={() => navigation.navigate('LogEditor')}
    />
  )

  return (
    <View className='flex-1 gap-2 bg-background' style={{ paddingTop: insets.top }}>
      <TabHeader title={t('common.tabs.Log')} action={hasLogs && newLogButton} />
      <FlatList
        ref={listRef}
        data={logs}
        renderItem={({ item, index }) => <LogListItem log={item} previousLog={logs[index - 1]} />}
        indicatorStyle='white'
        contentContainerStyle={{ flexGrow: 1, paddingBottom: SCREEN_MARGIN }}
        ListHeaderComponent={
          <View className='gap-2.5 px-4 pt-1'>
            {unreadableCount > 0 && (
              <Notice message={t('common.storage.unreadable', { count: unreadableCount })} />
            )}
            {hasLogs && <LogSummary logs={logs} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<TwilightTile size={112} illumPct={9} brightLimbDeg={150} />}
            title={t('log.empty.title')}
            message={t('log.empty.message')}
          >
            {newLogButton}
          </EmptyState>
        }
      />
    </View>
  )
}
