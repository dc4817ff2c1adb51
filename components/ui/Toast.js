import { Pressable } from 'react-native'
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

/** Covers the screen's header like a notification banner, and a tap dismisses it. */
function ToastMessage({ message, tone, isVisible }) {
  useAnnouncement(isVisible ? message : null)

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      aria-hidden={!isVisible}
      className='mx-4 min-h-14 flex-row items-center gap-2.5 self-stretch rounded-button border border-hairline bg-control px-4 py-3'
      onPress={() => Toast.hide()}
    >
      <Icon name={TONES[tone].icon} color={TONES[tone].color} />
      <AppText className='shrink'>{message}</AppText>
    </Pressable>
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
      topOffset={insets.top + 2}
    />
  )
}
