import { Image } from 'expo-image'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useServices } from '../../hooks/useServices'
import { colors } from '../theme'
import { Icon } from '../ui/Icon'

/** The picture of `capture`, or a placeholder of the same size when its file is missing. */
export function CaptureImage({ capture, style, contentFit = 'cover' }) {
  const { t, formatAngle, formatAzimuth } = useFormatters()
  const { files } = useServices()

  if (!files.hasFile(capture.fileUri)) {
    return (
      <View
        accessible
        role='img'
        aria-label={t('capture.missing')}
        className='items-center justify-center bg-control'
        style={style}
      >
        <Icon name='image-outline' size={24} color={colors.textSecondary} />
      </View>
    )
  }
  return (
    <Image
      accessible
      accessibilityLabel={t('capture.description', {
        altitude: formatAngle(capture.moonAltDeg),
        azimuth: formatAzimuth(capture.moonAzDeg),
      })}
      source={{ uri: files.resolveUri(capture.fileUri) }}
      recyclingKey={capture.id}
      contentFit={contentFit}
      style={style}
    />
  )
}
