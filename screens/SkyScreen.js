import { useRef } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTakeCapture } from '../components/capture/useTakeCapture'
import { CompassPanel, MotionUnavailableBanner } from '../components/sky/CompassPanel'
import { FeedbackPanel } from '../components/sky/FeedbackPanel'
import { SkyBackground } from '../components/sky/SkyBackground'
import { SkyCanvas } from '../components/sky/SkyCanvas'
import { SkyControls } from '../components/sky/SkyControls'
import { SunWarning } from '../components/sky/SunWarning'
import { TimeToolbar } from '../components/sky/TimeToolbar'
import { TuningSheet } from '../components/sky/TuningSheet'
import { useSkyCamera } from '../components/sky/useSkyCamera'
import { useSkyViewport } from '../components/sky/useSkyViewport'
import { IconButton } from '../components/ui/IconButton'
import { useActivePlace } from '../hooks/useAppStore'
import { useIsForeground } from '../hooks/useIsForeground'
import { useIsNarrow } from '../hooks/useIsNarrow'
import { useKeepAwake } from '../hooks/useKeepAwake'
import { useSensorPose } from '../hooks/useSensorPose'
import { useServices } from '../hooks/useServices'
import { useSkyScene } from '../hooks/useSkyScene'
import { useSkyTime } from '../hooks/useSkyTime'
import { useTuningEditor } from '../hooks/useTuningEditor'

function AimingHeader({ onOpenTuning, ...feedbackProps }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  return (
    <View className='flex-row items-start gap-2'>
      {!isNarrow && <View className='w-11' />}
      <View className='flex-1 items-center'>
        <FeedbackPanel {...feedbackProps} />
      </View>
      <IconButton
        icon='options-outline'
        variant='toolbar'
        label={t('sky.tuning.title')}
        onPress={onOpenTuning}
      />
    </View>
  )
}

export function SkyScreen({ navigation, route }) {
  const { clock } = useServices()
  const place = useActivePlace()
  const isFocused = useIsFocused()
  const isActive = useIsForeground() && isFocused
  const sheetRef = useRef(null)

  const skyTime = useSkyTime(place, route.params?.alignRequestId)
  const { scene, declinationDeg, hasSunWarning } = useSkyScene(place, skyTime)
  const { poseStore, isMotionUnavailable } = useSensorPose(isActive, declinationDeg)
  const tuningEditor = useTuningEditor()
  const { tuning } = tuningEditor
  const { viewport, ...layout } = useSkyViewport(tuning.fovDeg)
  const camera = useSkyCamera(isActive && tuningEditor.isCameraOn && !isMotionUnavailable)
  const { takeCapture, isCapturing } = useTakeCapture(camera)
  useKeepAwake(isActive)

  function captureView() {
    takeCapture({
      place,
      evening: skyTime.evening,
      scene,
      isPreview: !skyTime.isLive,
      pose: isMotionUnavailable ? null : poseStore.getState().pose,
      tuning,
      viewport,
      declinationDeg,
    })
  }

  const sunWarning = hasSunWarning && <SunWarning />
  const header = isMotionUnavailable ? (
    <>
      <MotionUnavailableBanner />
      {sunWarning}
      <CompassPanel
        place={place}
        evening={skyTime.evening}
        scene={scene}
        declinationDeg={declinationDeg}
      />
    </>
  ) : (
    <>
      <AimingHeader
        poseStore={poseStore}
        tuning={tuning}
        moon={scene.moon}
        isActive={isActive}
        onOpenTuning={() => sheetRef.current.show()}
      />
      {sunWarning}
    </>
  )

  return (
    <View testID='sky-view' className='flex-1 bg-background' onLayout={layout.handleLayout}>
      <SkyBackground camera={camera} />
      {!isMotionUnavailable && (
        <SkyCanvas
          poseStore={poseStore}
          tuning={tuning}
          scene={scene}
          viewport={viewport}
          isOverCamera={camera.isReady}
        />
      )}
      <SkyControls
        header={header}
        footer={
          <TimeToolbar
            place={place}
            skyTime={skyTime}
            moon={isMotionUnavailable ? null : scene.moon}
            isCapturing={isCapturing}
            onCapture={captureView}
            onLog={() =>
              navigation.navigate('LogEditor', { observedAt: clock.now(), placeId: place.id })
            }
          />
        }
        isHeaderExpanded={isMotionUnavailable}
        maxSectionHeight={layout.maxSectionHeight}
        onHeaderHeight={layout.setTopInset}
        onFooterHeight={layout.setBottomInset}
      />
      <TuningSheet
        ref={sheetRef}
        maxHeight={layout.maxSheetHeight}
        editor={tuningEditor}
        place={place}
        poseStore={poseStore}
        isCameraReady={camera.isReady}
        onCalibrationStart={skyTime.followClock}
      />
    </View>
  )
}
