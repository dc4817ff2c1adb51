import { useCallback } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useAppStore } from './useAppStore'

/** Returns `openPlan(date)`, which closes every screen above the tabs and plans `date`, if given. */
export function useOpenPlan() {
  const navigation = useNavigation()
  const setPlanDate = useAppStore((state) => state.setPlanDate)

  return useCallback(
    (date) => {
      if (date) setPlanDate(date)
      navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true })
    },
    [navigation, setPlanDate]
  )
}
