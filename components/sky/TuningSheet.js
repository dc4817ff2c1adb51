import { useEffect, useRef, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ActionSheet, { ScrollView } from 'react-native-actions-sheet'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '../../hooks/useServices'
import { listCalibrationTargets } from '../../utils/sky/calibration'
import { colors, radii } from '../theme'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { IconButton } from '../ui/IconButton'
import { showToast } from '../ui/Toast'
import { CalibrationControls } from './CalibrationControls'
import { TuningControls } from './TuningControls'

const SHEET_STYLE = {
  backgroundColor: colors.panel,
  borderTopLeftRadius: radii.panel,
  borderTopRightRadius: radii.panel,
}

function SheetHeader({ title, onBack, onClose, children }) {
  const { t } = useTranslation()
  return (
    <View className='flex-row items-center gap-2 px-4 pb-1 pt-2'>
      {onBack && <IconButton icon='chevron-back' label={t('common.back')} onPress={onBack} />}
      <View className='flex-1 flex-row flex-wrap items-center justify-between'>
        <AppText variant='heading' role='heading'>
          {title}
        </AppText>
        {children}
      </View>
      <IconButton icon='close' label={t('common.close')} onPress={onClose} />
    </View>
  )
}

function SheetContent({ editor, place, poseStore, isCameraReady, onCalibrationStart, onClose }) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const [isCalibrating, setIsCalibrating] = useState(false)

  function startCalibration() {
    setIsCalibrating(true)
    if (listCalibrationTargets(place, clock.now()).length === 0) return
    onCalibrationStart()
    if (!editor.isCameraDenied) editor.setCameraOn(true)
  }

  function applyCalibration(offsets) {
    editor.changeDraft(offsets)
    setIsCalibrating(false)
    showToast(t('sky.calibration.done'), 'success')
  }

  function saveAndClose() {
    editor.saveDraft()
    onClose()
  }

  if (isCalibrating) {
    return (
      <>
        <SheetHeader
          title={t('sky.calibration.title')}
          onBack={() => setIsCalibrating(false)}
          onClose={onClose}
        />
        <ScrollView key='calibration' indicatorStyle='white'>
          <CalibrationControls
            place={place}
            poseStore={poseStore}
            isCameraReady={isCameraReady}
            isCameraDenied={editor.isCameraDenied}
            onCalibrate={applyCalibration}
          />
        </ScrollView>
      </>
    )
  }
  return (
    <>
      <SheetHeader title={t('sky.tuning.title')} onClose={onClose}>
        <Button isPill variant='text' title={t('sky.tuning.reset')} onPress={editor.resetAngles} />
      </SheetHeader>
      <ScrollView key='tuning' indicatorStyle='white' persistentScrollbar>
        <TuningControls editor={editor} />
      </ScrollView>
      <View className='border-t border-control px-4 py-2.5'>
        <ButtonRow>
          <Button
            variant='secondary'
            icon='locate'
            title={t('sky.calibration.title')}
            onPress={startCalibration}
          />
          <Button title={t('sky.tuning.save')} onPress={saveAndClose} />
        </ButtonRow>
      </View>
    </>
  )
}

/**
 * Opens when it is mounted. `maxHeight` keeps the crosshair in sight, and the backdrop is clear, so
 * the sky, the feedback and the app's toasts show through.
 */
export function TuningSheet({ maxHeight, onClosed, ...contentProps }) {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const isFocused = useIsFocused()
  const sheetRef = useRef(null)
  const closeSheet = () => sheetRef.current.hide()

  // A tapped notification opens Plan underneath the sheet.
  useEffect(() => {
    if (isFocused) sheetRef.current.show()
    else sheetRef.current.hide()
  }, [isFocused])

  return (
    <ActionSheet
      ref={sheetRef}
      animated={!isMotionReduced}
      defaultOverlayOpacity={0}
      // A stray touch while aiming the phone must not discard the draft.
      closeOnTouchBackdrop={false}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      useBottomSafeAreaPadding={false}
      containerStyle={SHEET_STYLE}
      onClose={onClosed}
    >
      <View style={{ maxHeight, paddingBottom: insets.bottom }} onAccessibilityEscape={closeSheet}>
        <SheetContent {...contentProps} onClose={closeSheet} />
      </View>
    </ActionSheet>
  )
}
