export const data = {
  data: {
    none: 'Pas encore de données — connectez-vous pour charger les grèves',
    notLoaded: 'Impossible de charger les grèves',
    loading: 'Chargement des grèves',
    updateFailed: 'Mise à jour impossible — données enregistrées affichées',
    offline: 'Hors ligne',
    lastUpdated: 'Dernière mise à jour : {{when}}',
    checkedAt: 'Mis à jour à {{time}}',
    checkedOn: 'Mis à jour {{date}}',
    checking: 'Vérification…',
    checkFailed: 'La dernière vérification a échoué.',
    skipped_one: '{{count}} préavis n’a pas pu être lu.',
    skipped_other: '{{count}} préavis n’ont pas pu être lus.',
  },
  doubt: {
    noCalendar:
      'Le calendrier des grèves n’a pas pu être chargé. Seule la liste du ministère est affichée, et des grèves peuvent manquer.',
    cannotCover:
      'Les données enregistrées ne couvrent pas ce jour. Actualisez-les ou vérifiez auprès de l’opérateur.',
    notRefreshed:
      'Les données n’ont pas été actualisées depuis des jours. De nouvelles grèves peuvent manquer.',
    notSaved: 'La dernière mise à jour n’a peut-être pas été enregistrée. Connectez-vous pour la recharger.',
    noticesMissing:
      'Des grèves annoncées ont disparu de la source. Elles restent affichées, mais d’autres peuvent manquer.',
    unreadNotice:
      'Un préavis pour ce jour est illisible. Il peut s’agir d’une grève : vérifiez auprès de l’opérateur.',
    sourceStalled: 'La source n’est peut-être pas à jour. De nouvelles grèves peuvent manquer.',
  },
  fault: {
    network: 'Le calendrier est injoignable.',
    timeout: 'Le calendrier a mis trop de temps à répondre.',
    server: 'Le serveur du calendrier est saturé ou en panne. Réessayez plus tard.',
    busy: 'Le serveur du calendrier a reçu trop de requêtes et a demandé à l’application de patienter. Elle réessaiera d’elle-même.',
    empty: 'Le fichier téléchargé était vide.',
    tooLarge: 'Le fichier dépassait 32 Mo.',
    notJson: 'Le fichier était incomplet ou n’était pas un calendrier.',
    changedShape: 'Le format du calendrier a changé. Une mise à jour de l’app peut être nécessaire.',
    unexpected: 'L’app n’a pas pu lire le fichier.',
    invalidRows: 'Trop de préavis étaient illisibles.',
    invalidRecords: 'Le fichier contenait une grève non valide.',
  },
  storage: {
    unreadable: 'Vos réglages n’ont pas pu être lus. Ils sont intacts : réessayez.',
    newer:
      'Vos réglages viennent d’une version plus récente. Mettez l’app à jour pour garder vos changements.',
    damaged: 'Des réglages endommagés ont été réinitialisés. Vérifiez-les.',
    unsaved: 'Impossible d’enregistrer sur cet appareil. Libérez de l’espace et réessayez.',
  },
  files: {
    title: 'Données sur cet appareil',
    register: 'Registre des grèves du ministère',
    none: 'Non chargé',
    changed: 'Version vue pour la première fois le {{date}}',
    received: 'Dernière entrée le {{date}}',
  },
  privacy: {
    title: 'Confidentialité',
    kept: 'Ni compte, ni publicité, ni statistiques. Vos lieux, transports, trajets et rappels restent sur cet appareil et sont exclus des sauvegardes en ligne.',
    widget:
      'Le texte du widget peut nommer vos lignes. Sur iOS, il figure dans les sauvegardes iCloud, et sur Android d’autres apps peuvent le lire.',
    contacted:
      'L’app télécharge le calendrier public et le registre du ministère depuis GitHub, et les cartes depuis Apple ou Google. Comme les sites dont vous ouvrez les liens, ils voient votre adresse IP, mais aucun de vos réglages.',
  },
}
