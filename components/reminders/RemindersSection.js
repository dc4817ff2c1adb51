import { useMemo, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useActivePlace, useAppStore, useSetting } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { usePermission } from '../../hooks/usePermission'
import { formatCrescentName } from '../../localization/eveningText'
import {
  DEFAULT_OFFSET_MIN,
  findNextRemindedLunation,
  partitionReminders,
} from '../../utils/reminders'
import { colors } from '../theme'
import { ConfirmDialog } from '../ui/ConfirmDialog'
import { Notice } from '../ui/Notice'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { SwitchRow } from '../ui/SwitchRow'
import { ExactAlarmNotice } from './ExactAlarmNotice'
import { PermissionNotice } from './PermissionNotice'
import { ReminderRow } from './ReminderRow'

const MAX_FIRED_ROW_COUNT = 2

function MonthlySwitchRow({ onEnable }) {
  const { t, formatDuration } = useFormatters()
  const place = useActivePlace()
  const isEnabled = useSetting('remindEveryCrescent')
  const updateSettings = useAppStore((state) => state.updateSettings)

  function changeSetting(remindEveryCrescent) {
    updateSettings({ remindEveryCrescent })
    if (remindEveryCrescent) onEnable()
  }

  return (
    <SwitchRow
      label={t('reminders.monthly.label')}
      hint={t('reminders.monthly.hint', {
        offset: formatDuration(DEFAULT_OFFSET_MIN),
        place: place.name,
      })}
      value={isEnabled}
      onChange={changeSetting}
    />
  )
}

/** Names the evening of the next monthly reminder, which is not a stored one. */
function NextMonthlyRow({ nowMs }) {
  const formatters = useFormatters()
  const place = useActivePlace()
  const hijriAdjust = useSetting('hijriAdjust')
  const lunation = useMemo(
    () => findNextRemindedLunation(place, nowMs, hijriAdjust),
    [place, nowMs, hijriAdjust]
  )
  if (lunation === null) return <Row label={formatters.t('plan.noNextCrescent')} />

  const crescentName = formatCrescentName(lunation, formatters)
  return (
    <Row
      label={formatters.t('plan.nextCrescent', { crescentName })}
      hint={formatters.formatDate(lunation.firstCrescent.date, { hasYear: true })}
    />
  )
}

function ClearFiredRow({ firedCount }) {
  const { t, formatNumber } = useFormatters()
  const deleteFiredReminders = useAppStore((state) => state.deleteFiredReminders)
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <Row
        label={t('reminders.list.clear')}
        value={formatNumber(firedCount)}
        trailingIcon='trash-outline'
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('reminders.list.clearTitle', { count: firedCount })}
          confirmTitle={t('common.delete')}
          onConfirm={() => deleteFiredReminders()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

/** Says what can keep a reminder from arriving on time. */
function DeliveryNotice({ permission }) {
  const { t } = useFormatters()
  const hasScheduleError = useAppStore((state) => state.scheduleError !== null)
  if (permission.status === null) return null
  if (permission.status !== 'granted') return <PermissionNotice permission={permission} />
  if (hasScheduleError) return <Notice tone='error' message={t('reminders.scheduleFailed')} />
  return <ExactAlarmNotice />
}

export function RemindersSection() {
  const { t } = useFormatters()
  const navigation = useNavigation()
  const nowMs = useNow()
  const permission = usePermission('notifications')
  const isMonthlyEnabled = useSetting('remindEveryCrescent')
  const reminders = useAppStore((state) => state.reminders)
  const { upcoming, fired } = partitionReminders(Object.values(reminders), nowMs)

  return (
    <>
      <Section title={t('reminders.title')}>
        <MonthlySwitchRow onEnable={permission.requestPermission} />
        {isMonthlyEnabled && <NextMonthlyRow nowMs={nowMs} />}
        {[...upcoming, ...fired.slice(0, MAX_FIRED_ROW_COUNT)].map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} nowMs={nowMs} />
        ))}
        {fired.length > 0 && <ClearFiredRow firedCount={fired.length} />}
        <Row
          label={t('reminders.list.add')}
          labelColor={colors.accentText}
          trailingIcon='add'
          onPress={() => navigation.navigate('ReminderEditor')}
        />
      </Section>
      {(isMonthlyEnabled || upcoming.length > 0) && <DeliveryNotice permission={permission} />}
    </>
  )
}
