import { useWindowDimensions } from 'react-native'
import { useServices } from './useServices'

const MIN_ROW_LAYOUT_WIDTH = 300

/**
 * True when the window, measured in points of scaled text, is narrower than `minWidth`, so that
 * content which normally shares a row has to stack. The default holds on every phone at 100% text.
 */
export function useIsNarrow(minWidth = MIN_ROW_LAYOUT_WIDTH) {
  const { width } = useWindowDimensions()
  return width / useServices().accessibility.getFontScale() < minWidth
}
