import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { ButtonRow } from './ButtonRow'
import { Dialog } from './Dialog'

/** A dialog that ends in Cancel and one action. `confirmVariant` is the variant of that button. */
export function ConfirmDialog({
  confirmTitle,
  confirmVariant = 'danger',
  cancelTitle,
  onConfirm,
  onCancel,
  ...props
}) {
  const { t } = useTranslation()
  return (
    <Dialog
      onClose={onCancel}
      actions={
        <ButtonRow>
          <Button
            variant='secondary'
            title={cancelTitle ?? t('common.cancel')}
            onPress={onCancel}
          />
          <Button variant={confirmVariant} title={confirmTitle} onPress={onConfirm} />
        </ButtonRow>
      }
      {...props}
    />
  )
}
