import { useCallback } from 'react'
import { useWindowDimensions } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { Drawing } from '../drawing/Drawing'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { SCREEN_MARGIN } from '../theme'

const PANEL_BORDER_WIDTH = 1

/**
 * A picture as wide as a panel, painted by
 * `draw(canvas, subject, { width, height, createLabel, formatters })`.
 */
export function PanelDrawing({ draw, subject, height, label }) {
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + PANEL_BORDER_WIDTH)
  const createLabel = useCreateLabel()
  const formatters = useFormatters()
  const drawSubject = useCallback(
    (canvas) => draw(canvas, subject, { width, height, createLabel, formatters }),
    [draw, subject, width, height, createLabel, formatters]
  )
  return <Drawing width={width} height={height} draw={drawSubject} label={label} />
}
