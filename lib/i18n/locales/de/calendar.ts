export const calendar = {
  upcoming: {
    myPlaces: 'Meine Orte',
    allRegions: 'Alle Regionen',
    showing: 'Angezeigt: {{what}}',
    nationalOnly: 'Nur landesweite Streiks',
    generalOnly: 'Nur Generalstreiks',
    checkTripOn: 'Reise am {{day}} prüfen',
    fromToday: 'Ab heute',
    outOfRange: 'Das ist kein Datum in den nächsten {{days}} Tagen.',
    empty: 'Für diese Filter ist bisher kein Streik angekündigt.',
    emptyUnsure: 'In dieser Liste können Streiks fehlen.',
    noticeRule:
      'Weitere Streiks können angekündigt werden, meist weniger als drei Wochen vorher. In der Regel gilt eine Frist von 10 Tagen, manche kommen aber später.',
    hidden: 'Die Filter oben verbergen einen Streik an diesem Tag.',
  },
  grid: {
    previousMonth: 'Voriger Monat',
    nextMonth: 'Nächster Monat',
    previousWeek: 'Vorige Woche',
    nextWeek: 'Nächste Woche',
    showMonth: '{{title}}. Ganzen Monat zeigen',
    showWeek: '{{title}}. Eine Woche zeigen',
  },
  quietDay: {
    clear: 'Für diesen Tag ist kein Streik angekündigt.',
    clearSoFar: 'Für diesen Tag ist bisher kein Streik angekündigt. Das kann sich noch ändern.',
    noneYet:
      'Für diesen Tag ist noch kein Streik angekündigt. Die meisten werden weniger als einen Monat vorher angekündigt.',
    unpublished: 'Dieser Tag ist noch nicht veröffentlicht, es kann Streiks geben.',
    unsure: 'Dieser Tag ist unklar: Es können Streiks fehlen.',
  },
  map: {
    legend: 'Streiks',
    strikes_one: '{{count}} Streik',
    strikes_other: '{{count}} Streiks',
    hidden_one: '{{count}} Streik anderer Verkehrsmittel ist ausgeblendet.',
    hidden_other: '{{count}} Streiks anderer Verkehrsmittel sind ausgeblendet.',
    allTypes: 'Alle Arten',
    showAll: 'Alle Verkehrsmittel zeigen',
    label: 'Karte von Italien. Die Regionen stehen darunter.',
  },
}
