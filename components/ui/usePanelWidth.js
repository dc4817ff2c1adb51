import { useWindowDimensions } from 'react-native'
import { SCREEN_MARGIN } from '../theme'

const PANEL_BORDER_WIDTH = 1

/** The width inside the border of a `Panel` that spans the screen's margins. */
export function usePanelWidth() {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + PANEL_BORDER_WIDTH)
}
