export const notice = {
  notice: {
    title: 'Préavis officiel',
    loading: 'Chargement du préavis',
    failed: 'Le préavis n’a pas pu être chargé.',
  },
}
