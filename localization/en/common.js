export default {
  appName: 'Moonrim',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  share: 'Share',
  today: 'Today',
  retry: 'Try again',
  openSettings: 'Open settings',
  increase: 'Increase {{name}}',
  decrease: 'Decrease {{name}}',
  characterCount: '{{length}} / {{limit}}',
  shareFailed: 'This could not be shared. Check that the phone has free space, then try again.',
  hijriEstimate: 'Islamic dates are an estimate. The month’s start depends on local sighting.',
  tabs: { Plan: 'Plan', Sky: 'Sky', Moon: 'Moon', Log: 'Log' },
  unsavedChanges: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  storage: {
    writeFailed:
      'Your change could not be saved to the phone. It is kept for now, and will be saved with your next change.',
    loadFailedTitle: 'Your data could not be opened',
    loadFailed: 'Nothing has been changed or erased. Try again, or restart the phone.',
    newerFormat:
      'It was saved by a newer version of Moonrim. Update the app: nothing has been changed or erased.',
    unreadable_one: '{{count}} saved item could not be read. It has been kept, not erased.',
    unreadable_other: '{{count}} saved items could not be read. They have been kept, not erased.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your places and logs are safe.',
  },
}
