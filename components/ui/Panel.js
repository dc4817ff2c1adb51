import { View } from 'react-native'

export const PANEL_CLASS = 'rounded-panel border border-hairline bg-panel'

/** The translucent surface of controls that float over the sky or a map. */
export const TOOLBAR_CLASS = 'rounded-panel border border-hairline bg-toolbar'

export function Panel({ className = '', ...props }) {
  return <View className={`${PANEL_CLASS} ${className}`} {...props} />
}
