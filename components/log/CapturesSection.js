import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAppStore } from '../../hooks/useAppStore'
import { selectLogCaptures } from '../../store/selectors'
import { colors } from '../theme'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { CaptureRow } from './CaptureRow'

/** The captures attached to the draft. `onAdd` asks for another of the stored ones. */
export function CapturesSection({ form: { draft, updateDraft }, onAdd }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const captures = useAppStore((state) => state.captures)
  const attachedCaptures = selectLogCaptures({ captures }, draft)
  const hasOtherCaptures = Object.keys(captures).length > attachedCaptures.length

  function removeCapture({ id }) {
    updateDraft({ captureIds: draft.captureIds.filter((captureId) => captureId !== id) })
  }

  return (
    <Section title={t('log.sections.captures')}>
      {attachedCaptures.map((capture) => (
        <View key={capture.id} className='py-1 pe-1 ps-3'>
          <CaptureRow
            capture={capture}
            labelKey='log.captures.view'
            action={{
              icon: 'close-circle',
              color: colors.textSecondary,
              labelKey: 'log.captures.remove',
              onPress: () => removeCapture(capture),
            }}
            onPress={() => navigation.navigate('CapturePreview', { captureId: capture.id })}
          />
        </View>
      ))}
      {hasOtherCaptures && (
        <Row
          icon='add'
          label={t('log.captures.add')}
          labelColor={colors.accentText}
          onPress={onAdd}
        />
      )}
      {!hasOtherCaptures && attachedCaptures.length === 0 && (
        <Row
          icon='camera-outline'
          label={t('log.captures.noneStored')}
          labelColor={colors.textSecondary}
        />
      )}
    </Section>
  )
}
