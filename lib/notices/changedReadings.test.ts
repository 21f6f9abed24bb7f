import { strikesOf } from '@/tests/support/notices'
import { changedReadings } from './changedReadings'

const [first, second] = strikesOf({ text: 'dalle 9 alle 13' }, { text: '24 ore' })

test('the time of reading is no change', () => {
  expect(changedReadings([first], [{ ...first, sourceUpdatedAt: '2027-01-01T00:00:00Z' }])).toEqual([])
})

test('a changed service is shown whole, before and after', () => {
  const changed = { ...first, services: [{ ...first.services[0], takesUsualWindows: false }] }
  expect(changedReadings([first, second], [changed, second]).join().split('\n')).toEqual([
    'Notice 1: ATM MILANO',
    'Text: dalle 9 alle 13',
    '- Service: metro, bus, tram',
    '-   2027-03-12 09:00 to 2027-03-12 13:00',
    '-   windows: the usual ones, if any',
    '+ Service: metro, bus, tram',
    '+   2027-03-12 09:00 to 2027-03-12 13:00',
    '+   windows: none',
  ])
})

test('a notice that only one reader lists is a change', () => {
  expect(changedReadings([first], [second])).toEqual([
    expect.stringMatching(/^Notice 1[^]*\+ Not listed/),
    expect.stringMatching(/^Notice 2[^]*- Not listed/),
  ])
})
