import { pressControl, renderApp } from './renderApp'
import { tapWorldMap } from './worldMap'

/** Starts the app with the options of `renderApp`, and opens the Location Picker from Plan. */
export async function openLocationPicker(options) {
  const services = await renderApp(options)
  await pressControl('Change location')
  return services
}

export function tapOutlineMap(position) {
  return tapWorldMap(/^Outline map/, position)
}
