import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const EDGE_GAP = 10

/**
 * Floats `header` and `footer` over the sky, and reports how much of it each covers. With large
 * text each scrolls within `maxSectionHeight`. With `isHeaderExpanded` the header fills the rest.
 */
export function SkyControls({
  header,
  footer,
  maxSectionHeight,
  isHeaderExpanded,
  isFooterHidden,
  onHeaderHeight,
  onFooterHeight,
}) {
  const insets = useSafeAreaInsets()
  const sectionStyle = { flexGrow: 0, maxHeight: maxSectionHeight }

  return (
    <View pointerEvents='box-none' className='absolute inset-0 justify-between'>
      <View
        style={[isHeaderExpanded ? { flex: 1 } : sectionStyle, { paddingTop: insets.top }]}
        onLayout={(event) => onHeaderHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView
          alwaysBounceVertical={false}
          indicatorStyle='white'
          contentContainerClassName='grow gap-2 px-3 pt-2'
        >
          {header}
        </ScrollView>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle='white'
        style={[sectionStyle, isFooterHidden && { opacity: 0 }]}
        contentContainerStyle={{ paddingBottom: EDGE_GAP }}
        onLayout={(event) => onFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </ScrollView>
    </View>
  )
}
