import { registerRootComponent } from 'expo'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { App } from './App'
import { services } from './services'

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  )
}

registerRootComponent(Root)
