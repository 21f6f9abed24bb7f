export const notice = {
  notice: {
    title: 'Préavis officiel',
    loading: 'Chargement du préavis',
    failed: 'Le préavis n’a pas pu être chargé.',
  },
  ringing: {
    late: 'Les rappels peuvent avoir jusqu’à une heure de retard si « Alarmes et rappels » n’est pas autorisé.',
    allowAlarms: 'Autoriser les alarmes',
  },
}
