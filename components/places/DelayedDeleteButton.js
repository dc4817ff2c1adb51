import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'

const DOUBLE_TAP_INTERVAL_MS = 400

/** Disabled at first, since it appears under the finger and a double tap must not confirm it. */
export function DelayedDeleteButton({ onPress }) {
  const { t } = useTranslation()
  const [isEnabled, setIsEnabled] = useState(false)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return (
    <Button variant='danger' title={t('common.delete')} isDisabled={!isEnabled} onPress={onPress} />
  )
}
