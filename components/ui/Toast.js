import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { TONES } from './Notice'

const MIN_DURATION_MS = 3000
const READING_TIME_PER_CHARACTER_MS = 60
const INSTANT_ANIMATION = { type: 'timing', duration: 0 }

/** `tone` is 'info', 'success', 'warning' or 'error'. */
export function showToast(message, tone = 'info') {
  Toast.show({
    type: 'message',
    props: { message, tone },
    visibilityTime: Math.max(MIN_DURATION_MS, message.length * READING_TIME_PER_CHARACTER_MS),
  })
}

function ToastMessage({ message, tone, isVisible }) {
  useAnnouncement(isVisible ? message : null)

  return (
    <View
      aria-hidden={!isVisible}
      className='mx-4 flex-row items-center gap-2.5 rounded-button border border-hairline bg-control px-4 py-3'
    >
      <Icon name={TONES[tone].icon} color={TONES[tone].color} />
      <AppText className='shrink'>{message}</AppText>
    </View>
  )
}

const toastConfig = {
  // The library mounts this type, hidden, until the first toast. It is wider than a small screen.
  success: () => null,
  message: ({ props, isVisible }) => <ToastMessage {...props} isVisible={isVisible} />,
}

/** Shows the toasts of `showToast`. An open `Dialog` covers them. */
export function ToastHost() {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  return (
    <Toast
      config={toastConfig}
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
      topOffset={insets.top + 8}
    />
  )
}
