import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { computeMoonAppearance } from '../../astronomy/moonAppearance'
import { ShadedMoon } from '../moon/ShadedMoon'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { FadeIn } from '../ui/FadeIn'
import { Icon } from '../ui/Icon'
import { Wordmark } from '../ui/Wordmark'

// There is no place yet, so the picture is of one real evening: a three-day Moon over Greenwich.
const PICTURE_OBSERVER = { lat: 51.48, lon: 0, elevationM: 0 }
const PICTURE_TIME_MS = Date.parse('2027-02-09T18:00:00Z')

const MOON_WIDTH_FRACTION = 0.7
const MOON_HEIGHT_FRACTION = 0.32
const WORDMARK_WIDTH_FRACTION = 0.115

export function OnboardingHero() {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const appearance = useMemo(() => computeMoonAppearance(PICTURE_OBSERVER, PICTURE_TIME_MS), [])
  const moonSize = Math.round(Math.min(MOON_WIDTH_FRACTION * width, MOON_HEIGHT_FRACTION * height))

  return (
    <View className='grow items-center justify-evenly gap-3 pb-3'>
      <FadeIn>
        <ShadedMoon
          size={moonSize}
          appearance={appearance}
          label={t('onboarding.moonDescription')}
        />
      </FadeIn>
      <FadeIn sequenceIndex={2} style={{ maxWidth: '100%' }}>
        <View className='items-center gap-2'>
          <Wordmark size={WORDMARK_WIDTH_FRACTION * width} />
          <AppText
            variant='heading'
            weight='regular'
            color={colors.textSoft}
            className='px-6 text-center'
          >
            {t('onboarding.tagline')}
          </AppText>
          <View className='flex-row items-center gap-2 pt-2'>
            <Icon name='cloud-offline-outline' size={17} color={colors.textSecondary} />
            <AppText variant='hint' className='shrink'>
              {t('onboarding.offline')}
            </AppText>
          </View>
        </View>
      </FadeIn>
    </View>
  )
}
