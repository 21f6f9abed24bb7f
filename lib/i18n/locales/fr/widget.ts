export const widget = {
  widget: {
    openApp: 'Ouvrez l’app pour vérifier les grèves',
    trip: 'Une grève touche un de vos trajets',
    tripMaybe: 'Une grève peut toucher un de vos trajets',
    tripEnded: 'La grève sur un de vos trajets est terminée',
  },
}
