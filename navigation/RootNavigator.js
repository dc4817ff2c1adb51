import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useReducedMotion } from 'react-native-reanimated'
import { ReminderEffects } from '../components/reminders/ReminderEffects'
import { colors } from '../components/theme'
import { useSetting } from '../hooks/useAppStore'
import { useIsRtl } from '../hooks/useIsRtl'
import { AboutScreen } from '../screens/AboutScreen'
import { CalendarScreen } from '../screens/CalendarScreen'
import { CapturePreviewScreen } from '../screens/CapturePreviewScreen'
import { CriterionScreen } from '../screens/CriterionScreen'
import { EveningDetailsScreen } from '../screens/EveningDetailsScreen'
import { LocationPickerScreen } from '../screens/LocationPickerScreen'
import { LogEditorScreen } from '../screens/LogEditorScreen'
import { OnboardingScreen } from '../screens/OnboardingScreen'
import { ReminderEditorScreen } from '../screens/ReminderEditorScreen'
import { ReportScreen } from '../screens/ReportScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { VisibilityMapScreen } from '../screens/VisibilityMapScreen'
import { YearAheadScreen } from '../screens/YearAheadScreen'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator()

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
}

/** The tabs, with the effects that need both an active place and a navigator. */
function MainScreen() {
  return (
    <>
      <TabNavigator />
      <ReminderEffects />
    </>
  )
}

export function RootNavigator() {
  const isOnboarded = useSetting('onboarded')
  const isRtl = useIsRtl()
  const isMotionReduced = useReducedMotion()

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // From iOS 26, a drag on a map, a slider or the calendar would otherwise go back.
          fullScreenGestureEnabled: false,
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name='Tabs' component={MainScreen} />
            <Stack.Screen name='Calendar' component={CalendarScreen} />
            <Stack.Screen name='CapturePreview' component={CapturePreviewScreen} />
            <Stack.Screen name='EveningDetails' component={EveningDetailsScreen} />
            <Stack.Screen name='VisibilityMap' component={VisibilityMapScreen} />
            <Stack.Screen name='YearAhead' component={YearAheadScreen} />
            <Stack.Screen name='LogEditor' component={LogEditorScreen} />
            <Stack.Screen name='Report' component={ReportScreen} />
            <Stack.Screen name='ReminderEditor' component={ReminderEditorScreen} />
            <Stack.Screen name='Settings' component={SettingsScreen} />
            <Stack.Screen name='Criterion' component={CriterionScreen} />
            <Stack.Screen name='About' component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name='Onboarding' component={OnboardingScreen} />
        )}
        {/* The key closes the picker when its first place completes onboarding. */}
        <Stack.Screen
          name='LocationPicker'
          component={LocationPickerScreen}
          navigationKey={String(isOnboarded)}
        />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
