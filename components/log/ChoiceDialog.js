import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'

/** A dialog of `choices`, each a `key` and the props of a `Row`. */
export function ChoiceDialog({ title, message, choices, onCancel }) {
  const { t } = useTranslation()
  return (
    <Dialog
      title={title}
      message={message}
      actions={<Button variant='secondary' title={t('common.cancel')} onPress={onCancel} />}
      onClose={onCancel}
    >
      <Section>
        {choices.map(({ key, ...rowProps }) => (
          <Row key={key} {...rowProps} />
        ))}
      </Section>
    </Dialog>
  )
}
