// The dev entry point: the same App as on a phone, in a browser, with fake services.
import '@expo/metro-runtime'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import canvasKitUri from 'canvaskit-wasm/bin/full/canvaskit.wasm'
import { registerRootComponent } from 'expo'
import { isDesktopWindow, Workbench } from './panel/Workbench'

async function startDevApp() {
  // Skia reads CanvasKit when it is imported, so everything that imports Skia loads after this.
  await LoadSkiaWeb({ locateFile: () => canvasKitUri })
  const { App } = require('../App')
  const { DevShell } = require('./DevShell')
  const { createBrowserServices } = require('./browser/createBrowserServices')

  const services = await createBrowserServices()
  registerRootComponent(() => (
    <DevShell services={services}>
      <App services={services} />
    </DevShell>
  ))
}

// A desktop window shows the control panel, and this same page at phone width in an iframe.
if (isDesktopWindow()) registerRootComponent(Workbench)
else startDevApp()
