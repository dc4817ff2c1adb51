import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Dialog } from '../ui/Dialog'

const ignoreClose = () => {}

/**
 * One step of a flow that keeps its dialog mounted, since iOS cannot present a modal, a picker or
 * a share sheet while another closes. `action` holds the props of the main button.
 * Without `onClose`, the step cannot be left.
 */
export function StepDialog({ title, closeTitle, action, onClose, ...props }) {
  useAnnouncement(title)

  const actions = onClose && (
    <ButtonRow>
      <Button variant='secondary' title={closeTitle} onPress={onClose} />
      {action && <Button {...action} />}
    </ButtonRow>
  )
  return <Dialog title={title} actions={actions} onClose={onClose ?? ignoreClose} {...props} />
}
