import { View } from 'react-native'
import { computeMoonAppearance } from '../../astronomy/moonAppearance'
import { useAppStore } from '../../hooks/useAppStore'
import { selectLogCaptures } from '../../store/selectors'
import { isSighting } from '../../utils/log/logs'
import { CaptureImage } from '../capture/CaptureImage'
import { colors, radii } from '../theme'
import { Icon } from '../ui/Icon'
import { TwilightTile } from './TwilightTile'

const SIZE = 60
export const THUMBNAIL_STYLE = { width: SIZE, height: SIZE, borderRadius: radii.button }

const RESULT_ICONS = {
  naked_eye: 'eye-outline',
  optics: 'telescope-outline',
  not_seen: 'eye-off-outline',
  clouded: 'cloud-outline',
}

/** The first capture of `log`, else the Moon as it looked if it was seen, else an icon. */
export function LogThumbnail({ log, place }) {
  const capture = useAppStore((state) => selectLogCaptures(state, log)[0])

  if (capture) return <CaptureImage capture={capture} style={THUMBNAIL_STYLE} />
  if (isSighting(log) && !place.isMissing) {
    const { illumPct, brightLimbDeg } = computeMoonAppearance(place, log.observedAt)
    return <TwilightTile size={SIZE} illumPct={illumPct} brightLimbDeg={brightLimbDeg} />
  }
  return (
    <View className='items-center justify-center bg-control' style={THUMBNAIL_STYLE}>
      <Icon name={RESULT_ICONS[log.result]} size={26} color={colors.textSecondary} />
    </View>
  )
}
