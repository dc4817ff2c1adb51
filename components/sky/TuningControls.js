import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TUNING_RANGES } from '../../store/forms/tuningForm'
import { SwitchRow } from '../ui/SwitchRow'
import { CameraDeniedNotice } from './CameraDeniedNotice'
import { TuningSlider } from './TuningSlider'

/** `editor` is the result of `useTuningEditor`. */
export function TuningControls({ editor }) {
  const { t } = useTranslation()
  return (
    <>
      <SwitchRow
        label={t('sky.tuning.camera')}
        value={editor.isCameraOn}
        isDisabled={editor.isCameraDenied}
        onChange={editor.setCameraOn}
      />
      {editor.isCameraDenied && (
        <View className='px-4 pb-3'>
          <CameraDeniedNotice />
        </View>
      )}
      {Object.keys(TUNING_RANGES).map((field) => (
        <TuningSlider
          key={field}
          field={field}
          valueDeg={editor.tuning[field]}
          onChange={(valueDeg) => editor.changeDraft({ [field]: valueDeg })}
        />
      ))}
    </>
  )
}
