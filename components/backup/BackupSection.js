import { useState } from 'react'
import { useFormatters } from '../../hooks/useFormatters'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { BackupDialog } from './BackupDialog'
import { formatLimits } from './formatLimits'
import { RestoreDialog } from './RestoreDialog'

export function BackupSection() {
  const formatters = useFormatters()
  const { t } = formatters
  const [openDialog, setOpenDialog] = useState(null)
  const closeDialog = () => setOpenDialog(null)

  return (
    <>
      <Section title={t('backup.title')} hint={t('backup.limits', formatLimits(formatters))}>
        <Row
          icon='archive-outline'
          label={t('backup.backUp')}
          hint={t('backup.backUpHint')}
          onPress={() => setOpenDialog('backup')}
        />
        <Row
          icon='download-outline'
          label={t('backup.restore')}
          hint={t('backup.restoreHint')}
          onPress={() => setOpenDialog('restore')}
        />
      </Section>
      {openDialog === 'backup' && <BackupDialog onClose={closeDialog} />}
      {openDialog === 'restore' && <RestoreDialog onClose={closeDialog} />}
    </>
  )
}
