export default {
  title: 'Backup',
  backUp: 'Back up',
  backUpHint: 'Logs, captures and places in one file',
  restore: 'Restore a backup',
  restoreHint: 'Adds to what is on this phone',
  limits:
    'Your data is only on this phone until you back it up. A backup holds up to {{maxRecords}} records and {{maxGigabytes}} GB.',
  items: {
    logs: 'Logs',
    captures: 'Captures',
    places: 'Places',
    reminders: 'Reminders',
    images: 'Lost images',
    settings: 'Settings',
    tuning: 'Sky tuning',
  },

  writing: 'Preparing your backup',
  readyTitle: 'Your backup is ready',
  readyMessage:
    'Save it somewhere other than this phone. Anyone who has the file can read your places and notes.',
  share: 'Save or share',
  unreadable_one: '{{count}} saved item could not be read, and is not in the backup.',
  unreadable_other: '{{count}} saved items could not be read, and are not in the backup.',
  backUpFailedTitle: 'No backup was made',
  backUpErrors: {
    tooLarge:
      'Your captures come to more than the {{maxGigabytes}} GB that a backup holds. Save some to Photos and delete them here, then try again.',
    entryTooLarge:
      'One capture is larger than the {{maxEntryMegabytes}} MB that a backup allows. Save it to Photos and delete it here, then try again.',
    tooManyRecords:
      'You have more than the {{maxRecords}} records that a backup holds. Export your logs and delete the oldest, then try again.',
    writeFailed: 'The file could not be written. Free some space on the phone, then try again.',
    unknown: 'Your captures could not be read. Restart the phone, then try again.',
  },

  chooseMessage:
    'Choose a zip file made by Moonrim. You will see what it adds before anything changes.',
  chooseFile: 'Choose file',
  checking: 'Checking the backup',
  previewTitle: 'Restore this backup?',
  previewMessage:
    'Made on {{date}}. Where this phone has the same item, the one changed last is kept.',
  added_one: '{{value}}\u00a0new',
  added_other: '{{value}}\u00a0new',
  updated_one: '{{value}}\u00a0updated',
  updated_other: '{{value}}\u00a0updated',
  recovered_one: '{{value}}\u00a0recovered',
  recovered_other: '{{value}}\u00a0recovered',
  replaced: 'From the backup',
  missingImages_one: '{{count}} capture has no image in this backup.',
  missingImages_other: '{{count}} captures have no image in this backup.',
  confirm: 'Restore',
  upToDateTitle: 'Nothing to restore',
  upToDateMessage: 'This phone already has everything in the backup made on {{date}}.',
  restoring: 'Restoring',
  restored: 'Backup restored',
  restoreFailedTitle: 'Nothing was restored',
  restoreIncompleteTitle: 'The restore is not finished',
  restoreErrors: {
    foreign:
      'This file is not a Moonrim backup. Look for one whose name starts with “moonrim-backup”.',
    truncated:
      'This file is incomplete: its end is missing. Download or copy it again, then choose the new copy.',
    damaged:
      'Part of this backup is damaged or missing. Try another copy of it, or an earlier backup.',
    unsupported:
      'This file has a password, or was zipped in a way that Moonrim cannot open. Choose the original backup, or zip it again without a password.',
    newerFormat:
      'This backup was made by a newer version of Moonrim. Update the app, then try again.',
    tooLarge:
      'This backup unpacks to more than {{maxGigabytes}} GB, the most that Moonrim restores.',
    entryTooLarge:
      'A file inside this backup is larger than {{maxEntryMegabytes}} MB, the most that Moonrim restores.',
    tooManyRecords:
      'This backup has more than {{maxRecords}} records, the most that Moonrim restores.',
    writeFailed: 'The backup could not be saved to the phone. Free some space, then try again.',
    saveIncomplete:
      'Not everything could be saved to the phone. Keep the backup file, free some space, then restore it again.',
    unknown:
      'The file could not be opened. Download it to the phone and check that there is free space, then try again.',
  },
}
