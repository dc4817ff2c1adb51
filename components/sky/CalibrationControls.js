import { useState } from 'react'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { useServices } from '../../hooks/useServices'
import { findOutOfRangeField, TUNING_RANGES } from '../../store/forms/tuningForm'
import { computeCalibrationOffsets, listCalibrationTargets } from '../../utils/sky/calibration'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Notice } from '../ui/Notice'
import { CameraDeniedNotice } from './CameraDeniedNotice'

/** One tap sets both offsets from the body under the crosshair, at the time of the clock. */
export function CalibrationControls({
  place,
  poseStore,
  isCameraReady,
  isCameraDenied,
  onCalibrate,
}) {
  const { t, formatDegrees } = useFormatters()
  const { clock } = useServices()
  const targets = listCalibrationTargets(place, useNow())
  const [errorMessage, setErrorMessage] = useState(null)

  function calibrate(target) {
    const { pose } = poseStore.getState()
    if (pose === null) return
    const offsets = computeCalibrationOffsets(pose, target, place, clock.now())
    const field = findOutOfRangeField(offsets)
    if (field === null) return onCalibrate(offsets)

    const message = t(`sky.calibration.outOfRange.${field}`, {
      error: formatDegrees(Math.abs(offsets[field]), 1),
      limit: formatDegrees(TUNING_RANGES[field].max),
    })
    setErrorMessage(message)
  }

  function renderContent() {
    if (targets.length === 0) return <Notice tone='info' message={t('sky.calibration.noTarget')} />
    if (!isCameraReady) {
      return (
        <>
          <AppText color={colors.textSoft}>{t('sky.calibration.needsCamera')}</AppText>
          {isCameraDenied && <CameraDeniedNotice />}
        </>
      )
    }
    return (
      <>
        {targets.includes('sun') && (
          <Notice icon='sunny' message={t('sky.calibration.sunWarning')} />
        )}
        {errorMessage === null ? (
          <AppText color={colors.textSoft}>{t('sky.calibration.instructions')}</AppText>
        ) : (
          <Notice tone='error' message={errorMessage} />
        )}
        <ButtonRow>
          {targets.map((target) => (
            <Button
              key={target}
              title={t(`sky.calibration.targets.${target}`)}
              onPress={() => calibrate(target)}
            />
          ))}
        </ButtonRow>
      </>
    )
  }

  return <View className='gap-2.5 px-4 pb-3 pt-1'>{renderContent()}</View>
}
