export const notice = {
  notice: {
    title: 'Amtliche Meldung',
    loading: 'Meldung wird geladen',
    failed: 'Die Meldung konnte nicht geladen werden.',
  },
}
