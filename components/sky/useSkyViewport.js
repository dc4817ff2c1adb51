import { useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useServices } from '../../hooks/useServices'

/** The space that controls leave free above and below the centre of the crosshair. */
const CROSSHAIR_CLEARANCE = 30

/** In points of scaled text. */
const MAX_COMPACT_WINDOW_HEIGHT = 740

/**
 * The `viewport` of `layoutSky`, with the handlers that measure it and the heights that controls may
 * take without covering the crosshair.
 */
export function useSkyViewport(fovDeg) {
  const windowSize = useWindowDimensions()
  const fontScale = useServices().accessibility.getFontScale()
  const [measuredSize, setMeasuredSize] = useState(null)
  const [topInset, setTopInset] = useState(0)
  const [bottomInset, setBottomInset] = useState(0)
  const { width, height } = measuredSize ?? windowSize
  const viewport = useMemo(
    () => ({ width, height, fovDeg, topInset, bottomInset }),
    [width, height, fovDeg, topInset, bottomInset]
  )

  function handleLayout({ nativeEvent: { layout } }) {
    // A tab that is not shown can report an empty layout.
    if (layout.height > 0) setMeasuredSize({ width: layout.width, height: layout.height })
  }

  return {
    viewport,
    handleLayout,
    setTopInset,
    setBottomInset,
    isCompact: windowSize.height / fontScale <= MAX_COMPACT_WINDOW_HEIGHT,
    maxSectionHeight: height / 2 - CROSSHAIR_CLEARANCE,
    // The sheet covers the tab bar too.
    maxSheetHeight: windowSize.height - height / 2 - CROSSHAIR_CLEARANCE,
  }
}
