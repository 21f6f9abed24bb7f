export const notice = {
  notice: {
    title: 'Official notice',
    loading: 'Loading the notice',
    failed: 'The notice could not be loaded.',
  },
  ringing: {
    blocked: 'Reminders are on, but cannot ring until you allow notifications.',
    allow: 'Allow notifications',
    openSettings: 'Open system settings',
    failed: 'Some reminders could not be set.',
    late: 'Reminders can be up to an hour late unless you allow “Alarms & reminders”.',
    allowAlarms: 'Allow alarms',
  },
}
