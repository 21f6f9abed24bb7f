export const notice = {
  notice: {
    title: 'Amtliche Meldung',
    loading: 'Meldung wird geladen',
    failed: 'Die Meldung konnte nicht geladen werden.',
  },
  ringing: {
    late: 'Erinnerungen können bis zu einer Stunde zu spät kommen, wenn „Wecker und Erinnerungen“ nicht erlaubt ist.',
    allowAlarms: 'Wecker erlauben',
  },
}
