import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { LogScreen } from '../screens/LogScreen'
import { MoonScreen } from '../screens/MoonScreen'
import { PlanScreen } from '../screens/PlanScreen'
import { SkyScreen } from '../screens/SkyScreen'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator()

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name='Plan' component={PlanScreen} />
      <Tab.Screen name='Sky' component={SkyScreen} />
      <Tab.Screen name='Moon' component={MoonScreen} />
      <Tab.Screen name='Log' component={LogScreen} />
    </Tab.Navigator>
  )
}
