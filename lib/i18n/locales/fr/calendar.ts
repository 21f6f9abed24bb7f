export const calendar = {
  upcoming: {
    allRegions: 'Toutes les régions',
    empty: 'Aucune grève annoncée pour ces filtres.',
    knownUntil:
      'Les grèves sont connues jusqu’au {{day}}. Les dates suivantes ne sont pas encore publiées et peuvent en compter.',
    noticeRule: 'Le préavis est normalement de 10 jours, mais certaines grèves sont annoncées plus tard.',
  },
  map: {
    legend: 'Grèves',
    strikes_one: '{{count}} grève',
    strikes_other: '{{count}} grèves',
    none: 'Aucune grève annoncée',
    beyond: 'Les données ne vont pas encore jusqu’à ce jour.',
    label: 'Carte de l’Italie. Les régions sont listées dessous.',
  },
}
