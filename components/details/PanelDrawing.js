import { useCallback } from 'react'
import { useFormatters } from '../../hooks/useFormatters'
import { Drawing } from '../drawing/Drawing'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { usePanelWidth } from '../ui/usePanelWidth'

/**
 * A picture as wide as a panel, painted by
 * `draw(canvas, subject, { width, height, createLabel, formatters })`.
 */
export function PanelDrawing({ draw, subject, height, label }) {
  const width = usePanelWidth()
  const createLabel = useCreateLabel()
  const formatters = useFormatters()
  const drawSubject = useCallback(
    (canvas) => draw(canvas, subject, { width, height, createLabel, formatters }),
    [draw, subject, width, height, createLabel, formatters]
  )
  return <Drawing width={width} height={height} draw={drawSubject} label={label} />
}
