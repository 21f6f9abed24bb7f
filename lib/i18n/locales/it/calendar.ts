export const calendar = {
  upcoming: {
    myPlaces: 'I miei luoghi',
    allRegions: 'Tutte le regioni',
    showing: 'Stai vedendo: {{what}}',
    nationalOnly: 'Solo scioperi nazionali',
    generalOnly: 'Solo scioperi generali',
    checkTripOn: 'Controlla un viaggio per {{day}}',
    fromToday: 'Da oggi',
    outOfRange: 'Non è una data dei prossimi {{days}} giorni.',
    empty: 'Finora nessuno sciopero annunciato per questi filtri.',
    emptyUnsure: 'In questo elenco potrebbero mancare degli scioperi.',
    noticeRule:
      'Possono essere annunciati altri scioperi, per lo più con meno di tre settimane di anticipo. Di norma serve un preavviso di 10 giorni, ma alcuni arrivano più tardi.',
    hidden: 'I filtri qui sopra nascondono uno sciopero di questo giorno.',
  },
  grid: {
    previousMonth: 'Mese precedente',
    nextMonth: 'Mese successivo',
    previousWeek: 'Settimana precedente',
    nextWeek: 'Settimana successiva',
    showMonth: '{{title}}. Mostra tutto il mese',
    showWeek: '{{title}}. Mostra una settimana',
  },
  quietDay: {
    clear: 'Nessuno sciopero annunciato per questo giorno.',
    clearSoFar: 'Finora nessuno sciopero annunciato per questo giorno. Possono ancora arrivarne.',
    noneYet:
      'Nessuno sciopero annunciato finora per questo giorno. La maggior parte è annunciata con meno di un mese di anticipo.',
    unpublished: 'Questo giorno non è ancora pubblicato e potrebbe avere scioperi.',
    unsure: 'Su questo giorno non c’è certezza: potrebbero mancare degli scioperi.',
  },
  map: {
    legend: 'Scioperi',
    strikes_one: '{{count}} sciopero',
    strikes_other: '{{count}} scioperi',
    hidden_one: '{{count}} sciopero di un altro tipo non è mostrato.',
    hidden_other: '{{count}} scioperi di altri tipi non sono mostrati.',
    allTypes: 'Tutti i tipi',
    showAll: 'Mostra tutti i tipi',
    label: 'Mappa d’Italia. Le regioni sono elencate sotto.',
  },
}
