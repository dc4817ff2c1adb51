import { DeviceSwitch, Section } from './controls'

const FAILURE_LABELS = {
  isStorageFailing: 'Storage writes fail',
  isStorageReadFailing: 'Storage reads fail',
  isFileWriteFailing: 'File writes fail',
  isLocationHanging: 'Location never answers',
  areMapTilesFailing: 'Map tiles never load',
  isMotionSilent: 'Motion sends no samples',
  isCameraMountFailing: 'Camera fails to start',
  isCameraCaptureFailing: 'Camera stills fail',
  isPhotoSaveFailing: 'Saving to Photos fails',
  isSharingFailing: 'Sharing fails',
}

export function FailuresSection({ device }) {
  return (
    <Section title='Failures'>
      {Object.entries(FAILURE_LABELS).map(([field, label]) => (
        <DeviceSwitch key={field} device={device} field={field} label={label} />
      ))}
    </Section>
  )
}
