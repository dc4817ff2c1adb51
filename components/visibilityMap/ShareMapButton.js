import { useFormatters } from '../../hooks/useFormatters'
import { useIsRtl } from '../../hooks/useIsRtl'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { IconButton } from '../ui/IconButton'
import { useShare } from '../ui/useShare'
import { renderMapImage } from './renderMapImage'

/** `map` is the argument of `renderMapImage`. */
export function ShareMapButton({ map, isDisabled }) {
  const formatters = useFormatters()
  const createLabel = useCreateLabel()
  const isRtl = useIsRtl()
  const { shareNewFile } = useShare()

  function shareMap() {
    shareNewFile(`moonrim-map-${map.mapDate}.jpg`, 'image/jpeg', () =>
      renderMapImage(map, { createLabel, formatters, isRtl })
    )
  }

  return (
    <IconButton
      icon='share-outline'
      label={formatters.t('map.share')}
      isDisabled={isDisabled}
      onPress={shareMap}
    />
  )
}
