import { useTranslation } from 'react-i18next'
import { useServices } from '../../hooks/useServices'
import { Notice } from '../ui/Notice'

export function CameraDeniedNotice() {
  const { t } = useTranslation()
  const { system } = useServices()
  return (
    <Notice
      tone='info'
      icon='videocam-off-outline'
      message={t('sky.tuning.cameraDenied')}
      actionTitle={t('common.openSettings')}
      onAction={() => system.openSettings()}
    />
  )
}
