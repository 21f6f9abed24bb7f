export const calendar = {
  upcoming: {
    allRegions: 'Alle Regionen',
    empty: 'Für diese Filter ist kein Streik angekündigt.',
    knownUntil:
      'Streiks sind bis {{day}} bekannt. Spätere Tage sind noch nicht veröffentlicht, auch dann kann gestreikt werden.',
    noticeRule: 'Streiks müssen in der Regel 10 Tage vorher angekündigt werden, manche kommen aber später.',
  },
  map: {
    legend: 'Streiks',
    strikes_one: '{{count}} Streik',
    strikes_other: '{{count}} Streiks',
    none: 'Kein Streik angekündigt',
    beyond: 'Die Daten reichen noch nicht bis zu diesem Tag.',
    label: 'Karte von Italien. Die Regionen stehen darunter.',
  },
}
