import { useTranslation } from 'react-i18next'
import { usePermission } from '../../hooks/usePermission'
import { useServices } from '../../hooks/useServices'
import { colors } from '../theme'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'

const SERVICE_NAMES = ['location', 'camera', 'notifications', 'photos']
const STATUS_COLORS = {
  granted: colors.accentText,
  denied: colors.warning,
  undetermined: colors.textSoft,
}

function PermissionRow({ serviceName }) {
  const { t } = useTranslation()
  const { system } = useServices()
  const { status, requestPermission } = usePermission(serviceName)

  // The system settings list a permission only after the app has asked for it.
  return (
    <Row
      label={t(`settings.permissions.${serviceName}`)}
      value={status && t(`settings.permissions.${status}`)}
      valueColor={STATUS_COLORS[status]}
      onPress={() => (status === 'undetermined' ? requestPermission() : system.openSettings())}
    />
  )
}

export function PermissionsSection() {
  const { t } = useTranslation()
  return (
    <Section title={t('settings.permissions.title')}>
      {SERVICE_NAMES.map((serviceName) => (
        <PermissionRow key={serviceName} serviceName={serviceName} />
      ))}
    </Section>
  )
}
