import { AIR, GENERAL, feedOf } from '@/tests/support/notices'
import { explainNotice } from './explain'

const FEED = feedOf(
  { text: 'dalle 9 alle 13, esclusa la metro e i bus già partiti' },
  { sector: 'Scuola', company: 'ISTITUTO ESEMPIO' },
)

test("an explanation gives each rule's work, the unread words and the result", () => {
  const lines = explainNotice(FEED, '1')
    .split('\n')
    .map((line) => line.replace(/ {2,}/g, ' '))
  expect(lines).toEqual(
    expect.arrayContaining([
      'a range dalle 9 alle 13 → 09:00-13:00',
      'an excluded item metro → frees',
      'Unread: bus già partiti',
      'Modes: bus, tram',
      ' 2027-03-12 09:00 to 2027-03-12 13:00',
    ]),
  )
})

test.each([
  [AIR, '24 ore, garantiti i voli da e per Olbia', 'Unread: garantiti i voli da e per Olbia'],
  [{}, '24 ore; per la linea 14 fasce garantite 6-9 e 12-15', 'Unread: 6-9; 12-15'],
  [GENERAL, '24 ore, autostrade dalle 6 alle 22', 'Not used: autostrade dalle 6 alle 22'],
  [{}, 'autisti dalle 9 alle 13; uffici intero turno', 'Not used: uffici intero turno'],
  [{}, '24 ore, esclusa la linea 14', 'Not used: linea 14'],
  [AIR, '24 ore, escluso il trasporto aereo', 'Not used: trasporto aereo'],
  [{}, 'dalle 9 alle 13, esclusa la metro', 'Not used: nothing'],
])('%j, %j lists what it did not use', (who, text, line) => {
  expect(explainNotice(feedOf({ ...who, text }), '1').split('\n')).toContain(line)
})

test.each(['2', '3'])('notice %s, of another trade or missing, cannot be explained', (id) => {
  expect(() => explainNotice(FEED, id)).toThrow(`no passenger notice ${id}`)
})
