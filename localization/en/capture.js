export default {
  title: 'Capture',
  description: 'Sky capture with the Moon at altitude {{altitude}}, azimuth {{azimuth}}',
  missing: 'This picture is no longer on the phone',
  missingHint: 'It may have been lost when the phone was restored or cleaned up.',
  saveToPhotos: 'Save to Photos',
  savedToPhotos: 'Saved to Photos',
  photosDenied: 'Photo access is off for Moonrim. Allow it in Settings, or use Share.',
  photosFailed: 'The picture could not be saved to Photos. Check that the phone has free space.',
  cameraFailed: 'The camera could not take the picture. Try again.',
  writeFailed: 'The capture could not be saved. Check that the phone has free space.',
  caption: {
    previewTitle: '{{place}} · Preview',
    category: 'Category {{category}}: {{verdict}}',
    previewNote: 'Taken {{dateTime}}',
    magneticDial: 'The dial shows magnetic bearings',
  },
}
