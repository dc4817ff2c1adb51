import { Modal, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, SCREEN_MARGIN } from '../theme'
import { AppText } from './AppText'
import { Panel } from './Panel'

/**
 * A card over a dimmed screen, shown for as long as it is mounted. `actions` stay visible while the
 * rest scrolls; children that scroll by themselves, such as a list, need `isScrollable` false.
 */
export function Dialog({ title, message, actions, isScrollable = true, onClose, children }) {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const content = (
    <>
      <AppText variant='heading' role='heading'>
        {title}
      </AppText>
      {message ? <AppText color={colors.textSoft}>{message}</AppText> : null}
      {children}
    </>
  )

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior='padding'
        style={{ flex: 1, backgroundColor: colors.backdrop }}
      >
        <Pressable
          testID='dialog-backdrop'
          accessible={false}
          tabIndex={-1}
          className='absolute inset-0'
          // React Native's own Keyboard does not see into a modal's window on Android.
          onPress={() =>
            KeyboardController.isVisible() ? KeyboardController.dismiss() : onClose()
          }
        />
        <View
          pointerEvents='box-none'
          className='flex-1 items-center justify-center px-4'
          style={{
            marginTop: insets.top + SCREEN_MARGIN,
            marginBottom: insets.bottom + SCREEN_MARGIN,
          }}
        >
          <Panel
            aria-modal
            className='w-full max-w-[400px] shrink gap-4 p-4'
            onAccessibilityEscape={onClose}
          >
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps='handled'
                className='grow-0'
                contentContainerClassName='gap-3'
              >
                {content}
              </ScrollView>
            ) : (
              <View className='shrink gap-3'>{content}</View>
            )}
            {actions}
          </Panel>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
