import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export const haptics = {
  playTap: () => impactAsync(ImpactFeedbackStyle.Medium),
}
