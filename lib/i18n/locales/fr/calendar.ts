export const calendar = {
  upcoming: {
    myPlaces: 'Mes lieux',
    allRegions: 'Toutes les régions',
    showing: 'Affichage : {{what}}',
    nationalOnly: 'Grèves nationales seulement',
    generalOnly: 'Grèves générales seulement',
    checkTripOn: 'Vérifier un trajet le {{day}}',
    fromToday: 'Dès aujourd’hui',
    outOfRange: 'Ce n’est pas une date des {{days}} prochains jours.',
    empty: 'Aucune grève annoncée pour ces filtres pour l’instant.',
    emptyUnsure: 'Des grèves peuvent manquer dans cette liste.',
    noticeRule:
      'D’autres grèves peuvent être annoncées, le plus souvent moins de trois semaines à l’avance. Le préavis est normalement de 10 jours, mais certaines arrivent plus tard.',
    hidden: 'Les filtres ci-dessus masquent une grève ce jour-là.',
  },
  grid: {
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    previousWeek: 'Semaine précédente',
    nextWeek: 'Semaine suivante',
    showMonth: '{{title}}. Afficher tout le mois',
    showWeek: '{{title}}. Afficher une semaine',
  },
  quietDay: {
    clear: 'Aucune grève annoncée pour ce jour.',
    clearSoFar: 'Aucune grève annoncée pour ce jour pour l’instant. Il peut encore y en avoir.',
    noneYet:
      'Aucune grève annoncée pour ce jour pour l’instant. La plupart le sont moins d’un mois à l’avance.',
    unpublished: 'Ce jour n’est pas encore publié et peut compter des grèves.',
    unsure: 'Ce jour est incertain : des grèves peuvent manquer.',
  },
  map: {
    legend: 'Grèves',
    strikes_one: '{{count}} grève',
    strikes_other: '{{count}} grèves',
    hidden_one: '{{count}} grève d’un autre mode n’est pas affichée.',
    hidden_other: '{{count}} grèves d’autres modes ne sont pas affichées.',
    allTypes: 'Tous les modes',
    showAll: 'Afficher tous les modes',
    label: 'Carte de l’Italie. Les régions sont listées dessous.',
  },
}
