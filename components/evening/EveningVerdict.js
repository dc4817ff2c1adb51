import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { describeEvening } from '../../localization/eveningText'
import { AppText } from '../ui/AppText'

/** The headline and the detail of `describeEvening`. Children go above them. */
export function EveningVerdict({ place, evening, children, ...props }) {
  const { headline, detail } = describeEvening(place, evening, useFormatters())
  return (
    <View {...props}>
      {children}
      <AppText variant='heading'>{headline}</AppText>
      <AppText variant='hint'>{detail}</AppText>
    </View>
  )
}
