export const notice = {
  notice: {
    title: 'Official notice',
    loading: 'Loading the notice',
    failed: 'The notice could not be loaded.',
  },
  ringing: {
    late: 'Reminders can be up to an hour late unless you allow “Alarms & reminders”.',
    allowAlarms: 'Allow alarms',
  },
}
