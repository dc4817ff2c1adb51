import { View } from 'react-native'

/** Lays its children out from left to right in every language. */
export function LeftToRight(props) {
  return <View dir='ltr' style={{ direction: 'ltr' }} {...props} />
}
