import { useFormatters } from '../../hooks/useFormatters'
import { useIsRtl } from '../../hooks/useIsRtl'
import { IconButton } from '../ui/IconButton'
import { useShare } from '../ui/useShare'
import { useCreateLabel } from './useCreateLabel'

/** Shares the JPEG bytes that `renderJpeg({ createLabel, formatters, isRtl })` returns. */
export function ShareImageButton({ fileName, renderJpeg, ...props }) {
  const formatters = useFormatters()
  const createLabel = useCreateLabel()
  const isRtl = useIsRtl()
  const { shareNewFile } = useShare()

  function shareImage() {
    shareNewFile(fileName, 'image/jpeg', () => renderJpeg({ createLabel, formatters, isRtl }))
  }

  return <IconButton icon='share-outline' onPress={shareImage} {...props} />
}
