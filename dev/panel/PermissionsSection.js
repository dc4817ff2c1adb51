import { useStore } from 'zustand'

import { Section, SelectRow } from './controls'
import { changeSystemSettings } from './systemSettings'

const PERMISSION_LABELS = {
  location: 'Location',
  camera: 'Camera',
  photos: 'Photos',
  notifications: 'Notifications',
}

// Each value is `<status>/<answer to the prompt>`.
const PERMISSION_OPTIONS = {
  'undetermined/granted': 'Ask, then allow',
  'undetermined/denied': 'Ask, then deny',
  'granted/granted': 'Allowed',
  'denied/denied': 'Denied',
}

export function PermissionsSection({ device }) {
  const permissions = useStore(device, (state) => state.permissions)
  const answers = useStore(device, (state) => state.permissionAnswers)

  function getOption(name) {
    const status = permissions[name]
    return `${status}/${status === 'undetermined' ? answers[name] : status}`
  }

  function handleChange(name, option) {
    const [status, answer] = option.split('/')
    changeSystemSettings(device, {
      permissions: { ...permissions, [name]: status },
      permissionAnswers: { ...answers, [name]: answer },
    })
  }

  return (
    <Section title='Permissions'>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <SelectRow
          key={name}
          label={label}
          value={getOption(name)}
          options={PERMISSION_OPTIONS}
          onChange={(option) => handleChange(name, option)}
        />
      ))}
    </Section>
  )
}
