import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CaptureImage } from '../components/capture/CaptureImage'
import { SaveToPhotosButton } from '../components/capture/SaveToPhotosButton'
import { AttachToLogButton } from '../components/log/AttachToLogButton'
import { Button } from '../components/ui/Button'
import { ButtonRow } from '../components/ui/ButtonRow'
import { EmptyState } from '../components/ui/EmptyState'
import { StackScreen } from '../components/ui/StackScreen'
import { useShare } from '../components/ui/useShare'
import { useAppStore } from '../hooks/useAppStore'
import { useServices } from '../hooks/useServices'

function CaptureActions({ capture }) {
  const { t } = useTranslation()
  const { files } = useServices()
  const { shareFile } = useShare()
  return (
    <>
      <ButtonRow>
        <Button
          variant='secondary'
          icon='share-outline'
          title={t('common.share')}
          onPress={() => shareFile(files.resolveUri(capture.fileUri), 'image/jpeg')}
        />
        <SaveToPhotosButton capture={capture} />
      </ButtonRow>
      <AttachToLogButton capture={capture} />
    </>
  )
}

export function CapturePreviewScreen({ route }) {
  const { t } = useTranslation()
  const { files } = useServices()
  const capture = useAppStore((state) => state.captures[route.params.captureId])

  if (!capture || !files.hasFile(capture.fileUri)) {
    return (
      <StackScreen title={t('capture.title')}>
        <EmptyState
          icon='image-outline'
          title={t('capture.missing')}
          message={t('capture.missingHint')}
        />
      </StackScreen>
    )
  }
  return (
    <StackScreen
      title={t('capture.title')}
      isScrollable={false}
      footer={<CaptureActions capture={capture} />}
    >
      <View className='flex-1 px-4 pb-2.5'>
        <CaptureImage capture={capture} contentFit='contain' style={{ flex: 1 }} />
      </View>
    </StackScreen>
  )
}
