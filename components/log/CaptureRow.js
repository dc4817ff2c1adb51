import { View } from 'react-native'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { formatPlaceName } from '../../localization/logText'
import { getCaptionTime } from '../../utils/log/logs'
import { CaptureImage } from '../capture/CaptureImage'
import { AppText } from '../ui/AppText'
import { IconButton } from '../ui/IconButton'
import { Touchable } from '../ui/Touchable'
import { THUMBNAIL_STYLE } from './LogThumbnail'

/**
 * A capture's thumbnail, time and place as a button, with an optional `note` and a second `action`,
 * `{ icon, color, labelKey, onPress }`. Each label key is translated with the capture's `dateTime`.
 */
export function CaptureRow({ capture, labelKey, note, action, onPress }) {
  const formatters = useFormatters()
  const { t, formatClockDateTime } = formatters
  const place = useAppStore((state) => state.places[capture.placeId])
  const placeName = formatPlaceName(place, formatters)
  const dateTime = formatClockDateTime(getCaptionTime(capture), place.timeZone, {
    hasWeekday: false,
    hasYear: true,
  })

  return (
    <View className='flex-row items-center py-2'>
      <Touchable
        aria-label={t(labelKey, { dateTime })}
        accessibilityHint={[placeName, note].filter(Boolean).join(t('format.listSeparator'))}
        pressedScale={0.99}
        style={{ flex: 1 }}
        className='flex-row items-center gap-3'
        onPress={onPress}
      >
        <CaptureImage capture={capture} style={THUMBNAIL_STYLE} />
        <View className='flex-1'>
          <AppText>{dateTime}</AppText>
          <AppText variant='hint'>
            {capture.isPreview
              ? t('capture.caption.previewTitle', { place: placeName })
              : placeName}
          </AppText>
          {note ? <AppText variant='hint'>{note}</AppText> : null}
        </View>
      </Touchable>
      {action && (
        <IconButton
          variant='plain'
          icon={action.icon}
          color={action.color}
          label={t(action.labelKey, { dateTime })}
          onPress={action.onPress}
        />
      )}
    </View>
  )
}
