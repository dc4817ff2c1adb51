import { useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { View } from 'react-native'
import { useTakeCapture } from '../components/capture/useTakeCapture'
import { CompassPanel, MotionUnavailableBanner } from '../components/sky/CompassPanel'
import { FeedbackPanel } from '../components/sky/FeedbackPanel'
import { SkyBackground } from '../components/sky/SkyBackground'
import { SkyCanvas } from '../components/sky/SkyCanvas'
import { SkyControls } from '../components/sky/SkyControls'
import { SkyHeaderRow } from '../components/sky/SkyHeaderRow'
import { SunWarning } from '../components/sky/SunWarning'
import { TimeToolbar } from '../components/sky/TimeToolbar'
import { TuningSheet } from '../components/sky/TuningSheet'
import { useSkyCamera } from '../components/sky/useSkyCamera'
import { useSkyViewport } from '../components/sky/useSkyViewport'
import { useFocusedPlan } from '../hooks/useFocusedPlan'
import { useFormatters } from '../hooks/useFormatters'
import { useIsForeground } from '../hooks/useIsForeground'
import { useKeepAwake } from '../hooks/useKeepAwake'
import { useSensorPose } from '../hooks/useSensorPose'
import { useServices } from '../hooks/useServices'
import { useSkyScene } from '../hooks/useSkyScene'
import { useSkyTime } from '../hooks/useSkyTime'
import { useTuningEditor } from '../hooks/useTuningEditor'

export function SkyScreen({ navigation, route }) {
  const { clock } = useServices()
  const { place, planDate } = useFocusedPlan()
  const { formatTime } = useFormatters()
  const isFocused = useIsFocused()
  const isActive = useIsForeground() && isFocused
  const [isTuning, setIsTuning] = useState(false)

  const skyTime = useSkyTime(place, planDate, route.params?.alignRequestId)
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

  function finishTuning() {
    setIsTuning(false)
    tuningEditor.discardDraft()
  }

  function openLogEditor() {
    navigation.navigate('LogEditor', { observedAt: clock.now(), placeId: place.id })
  }

  // Where space is short, "Log this" moves to the header so that it leaves the horizon free.
  const header = (
    <>
      <SkyHeaderRow
        onLog={layout.isCompact ? openLogEditor : null}
        onOpenTuning={isMotionUnavailable ? null : () => setIsTuning(true)}
      >
        {isMotionUnavailable ? (
          <MotionUnavailableBanner />
        ) : (
          <FeedbackPanel
            poseStore={poseStore}
            tuning={tuning}
            moon={scene.moon}
            previewTime={skyTime.isLive ? null : formatTime(skyTime.timeMs, place.timeZone)}
            isActive={isActive}
          />
        )}
      </SkyHeaderRow>
      {hasSunWarning && <SunWarning />}
      {isMotionUnavailable && (
        <CompassPanel
          place={place}
          evening={skyTime.evening}
          scene={scene}
          declinationDeg={declinationDeg}
        />
      )}
    </>
  )
  const footer = (
    <TimeToolbar
      place={place}
      skyTime={skyTime}
      moon={scene.moon}
      isCapturing={isCapturing}
      onCapture={captureView}
      onLog={layout.isCompact ? null : openLogEditor}
    />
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
        footer={footer}
        isHeaderExpanded={isMotionUnavailable}
        isFooterHidden={isTuning}
        maxSectionHeight={layout.maxSectionHeight}
        onHeaderHeight={layout.setTopInset}
        onFooterHeight={layout.setBottomInset}
      />
      {isTuning && (
        <TuningSheet
          maxHeight={layout.maxSheetHeight}
          editor={tuningEditor}
          place={place}
          poseStore={poseStore}
          isCameraReady={camera.isReady}
          onCalibrationStart={skyTime.followClock}
          onClosed={finishTuning}
        />
      )}
    </View>
  )
}
