export const data = {
  data: {
    none: 'No data yet — connect to load strikes',
    notLoaded: 'Strikes could not be loaded',
    loading: 'Loading strikes',
    updateFailed: "Couldn't update — showing saved data",
    offline: 'Offline',
    lastUpdated: 'Last updated {{when}}',
    checkedAt: 'Last updated {{time}}',
    checkedOn: 'Last updated {{date}}',
    checking: 'Checking…',
    checkFailed: 'The last check failed.',
    skipped_one: '{{count}} notice could not be read.',
    skipped_other: '{{count}} notices could not be read.',
  },
  doubt: {
    noCalendar:
      'The strike calendar could not be loaded. Only the ministry’s list is shown, and strikes may be missing.',
    cannotCover: 'The saved data does not cover today. Refresh it, or check with your operator.',
    notRefreshed: 'The data has not been updated for days. New strikes may be missing.',
    notSaved: 'The latest update may not have been saved. Connect to load it again.',
    noticesMissing:
      'Some announced strikes have gone from the source. They are still shown, but others may be missing.',
    unreadNotice: 'A notice for this day could not be read. It may be a strike: check with your operator.',
    sourceStalled: 'The source may be out of date. New strikes may be missing.',
  },
  fault: {
    network: 'The calendar could not be reached.',
    timeout: 'The calendar took too long to answer.',
    server: 'The calendar’s server is busy or down. Try again later.',
    busy: 'The calendar’s server has had too many requests, and asked the app to wait. It will try again by itself.',
    empty: 'The download was empty.',
    tooLarge: 'The download was over 32 MB.',
    notJson: 'The download was incomplete or not a calendar.',
    changedShape: 'The calendar’s format has changed. The app may need an update.',
    unexpected: 'The app could not read the download.',
    invalidRows: 'Too many notices could not be read.',
    invalidRecords: 'The download held an invalid strike.',
  },
  storage: {
    unreadable: 'Your saved settings could not be read. They are untouched: try again.',
    newer: 'Your settings were saved by a newer version. Update the app to keep changes.',
    damaged: 'Some saved settings were damaged and have been reset. Please check them.',
    unsaved: 'Couldn’t save on this device. Free some space and try again.',
  },
  files: {
    title: 'Data on this device',
    register: 'The ministry’s register of strikes',
    none: 'Not loaded',
    changed: 'This version first seen on {{date}}',
    received: 'Latest entry on {{date}}',
  },
  privacy: {
    title: 'Privacy',
    kept: 'There is no account, advertising or analytics. Your places, rides, trips and reminders stay on this device, and are left out of cloud backups.',
    widget:
      'The widget’s text can name your lines. On iOS it is included in iCloud backups, and on Android other apps can read it.',
    contacted:
      'The app downloads the public calendar and the ministry’s register from GitHub, and maps from Apple or Google. They see your IP address, as do the sites whose links you open, but none of your settings.',
  },
}
