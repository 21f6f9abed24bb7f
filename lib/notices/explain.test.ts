import { feedOf } from '@/tests/support/notices'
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

test.each(['2', '3'])('notice %s, of another trade or missing, cannot be explained', (id) => {
  expect(() => explainNotice(FEED, id)).toThrow(`no passenger notice ${id}`)
})
