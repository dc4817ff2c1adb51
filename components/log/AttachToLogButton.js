import { useMemo, useState } from 'react'
import { useNavigation, useNavigationState } from '@react-navigation/native'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { formatPlaceName } from '../../localization/logText'
import { selectLogsNewestFirst } from '../../store/selectors'
import { findLogsOfCaptureEvening } from '../../utils/log/logs'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'

/**
 * Opens the Log Editor with `capture` attached: a new log, or a choice among the logs of that
 * evening. Renders nothing above an open Log Editor, where a second editor would undo the first.
 */
export function AttachToLogButton({ capture }) {
  const formatters = useFormatters()
  const { t, formatClockTime } = formatters
  const navigation = useNavigation()
  const isEditorOpen = useNavigationState(({ routes }) =>
    routes.some((route) => route.name === 'LogEditor')
  )
  const logs = useAppStore((state) => state.logs)
  const places = useAppStore((state) => state.places)
  const [isChoosing, setIsChoosing] = useState(false)
  const eveningLogs = useMemo(
    () => findLogsOfCaptureEvening(selectLogsNewestFirst({ logs }), places, capture),
    [capture, logs, places]
  )

  const closeDialog = () => setIsChoosing(false)

  function openEditor(logId) {
    closeDialog()
    navigation.navigate('LogEditor', { logId, captureId: capture.id })
  }

  function renderLogRow(log) {
    const place = places[log.placeId]
    return (
      <Row
        key={log.id}
        icon='journal-outline'
        label={t(`log.results.${log.result}`)}
        hint={t('log.timeAndPlace', {
          time: formatClockTime(log.observedAt, place.timeZone),
          place: formatPlaceName(place, formatters),
        })}
        onPress={() => openEditor(log.id)}
      />
    )
  }

  if (isEditorOpen) return null
  return (
    <>
      <Button
        icon='journal-outline'
        title={t('log.attach.action')}
        onPress={() => (eveningLogs.length > 0 ? setIsChoosing(true) : openEditor())}
      />
      {isChoosing && (
        <Dialog
          title={t('log.attach.action')}
          message={t('log.attach.message')}
          actions={<Button variant='secondary' title={t('common.cancel')} onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <Section>
            {eveningLogs.map(renderLogRow)}
            <Row icon='add' label={t('log.new')} onPress={() => openEditor()} />
          </Section>
        </Dialog>
      )}
    </>
  )
}
