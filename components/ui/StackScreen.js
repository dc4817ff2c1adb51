import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SCREEN_MARGIN } from '../theme'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

const CONTENT_GAP = 10

function StackHeader({ title, action }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className='flex-row items-center gap-2 px-4 pb-2 pt-1.5'>
      <IconButton
        icon='chevron-back'
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText variant='heading' role='heading' className='flex-1 text-center'>
        {title}
      </AppText>
      <View className='min-w-11'>{action}</View>
    </View>
  )
}

/**
 * The frame of a screen above the tabs: a header with Back and an optional `action`, content that
 * scrolls the focused field into view, and a `footer` that stays above the keyboard. With
 * `isScrollable` false the children fill the space, without padding.
 */
export function StackScreen({ title, action, footer, isScrollable = true, scrollRef, children }) {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <View className='flex-1 bg-background' style={{ paddingTop: insets.top }}>
      <StackHeader title={title} action={action} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SCREEN_MARGIN}
          keyboardShouldPersistTaps='handled'
          indicatorStyle='white'
          style={{ flex: 1 }}
          contentContainerStyle={{
            flexGrow: 1,
            gap: CONTENT_GAP,
            paddingTop: 4,
            paddingHorizontal: SCREEN_MARGIN,
            paddingBottom: SCREEN_MARGIN + (footer ? 0 : insets.bottom),
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className='flex-1'>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className='gap-2.5 border-t border-hairline bg-background px-4 pt-2.5'
            style={{ paddingBottom: insets.bottom + CONTENT_GAP }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}
