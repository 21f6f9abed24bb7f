export const calendar = {
  upcoming: {
    allRegions: 'Tutte le regioni',
    empty: 'Nessuno sciopero annunciato per questi filtri.',
    knownUntil:
      'Gli scioperi sono noti fino a {{day}}. Le date successive non sono ancora pubblicate e potrebbero averne.',
    noticeRule: 'Di norma serve un preavviso di 10 giorni, ma alcuni scioperi sono annunciati più tardi.',
  },
  map: {
    legend: 'Scioperi',
    strikes_one: '{{count}} sciopero',
    strikes_other: '{{count}} scioperi',
    none: 'Nessuno sciopero annunciato',
    beyond: 'I dati non arrivano ancora a questo giorno.',
    label: 'Mappa d’Italia. Le regioni sono elencate sotto.',
  },
}
