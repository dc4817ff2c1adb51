import { LinearGradient } from 'expo-linear-gradient'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { OnboardingChoices } from '../components/onboarding/OnboardingChoices'
import { OnboardingHero } from '../components/onboarding/OnboardingHero'
import { colors } from '../components/theme'
import { FadeIn } from '../components/ui/FadeIn'

const DUSK_COLORS = ['#070b1f', '#141d44', '#201a38', colors.background]
const DUSK_POSITIONS = [0, 0.34, 0.54, 0.8]

export function OnboardingScreen() {
  const insets = useSafeAreaInsets()
  return (
    <LinearGradient
      colors={DUSK_COLORS}
      locations={DUSK_POSITIONS}
      style={{ flex: 1, paddingTop: insets.top }}
    >
      <ScrollView contentContainerClassName='grow'>
        <View className='grow px-5' style={{ paddingBottom: insets.bottom + 4 }}>
          <OnboardingHero />
          <FadeIn sequenceIndex={4}>
            <OnboardingChoices />
          </FadeIn>
        </View>
      </ScrollView>
    </LinearGradient>
  )
}
