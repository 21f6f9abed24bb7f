export const calendar = {
  upcoming: {
    allRegions: 'All regions',
    empty: 'No strike announced for these filters.',
    knownUntil: 'Strikes are known up to {{day}}. Later dates are not published yet, and may have strikes.',
    noticeRule: 'Strikes normally need 10 days’ notice, but some are announced later.',
  },
  map: {
    legend: 'Strikes',
    strikes_one: '{{count}} strike',
    strikes_other: '{{count}} strikes',
    none: 'No strike announced',
    beyond: 'The data does not reach this day yet.',
    label: 'Map of Italy. Its regions are listed below.',
  },
}
