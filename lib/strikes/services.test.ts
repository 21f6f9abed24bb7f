import { FRIDAY, drawn, strikesOf } from '@/tests/support/notices'
import { lanesOf } from './lanes'
import { servicesOn } from './services'

const hoursOf = (...notices) =>
  servicesOn(strikesOf(...notices).flatMap(lanesOf), FRIDAY).map(({ segments }) => drawn(segments))

const MILAN = {
  company: 'ATM MILANO, NET',
  area: 'MILANO, MONZA E DELLA BRIANZA, COMO',
  text: 'atm milano e net trezzo 8.45-15.00, net monza 9.00-11.50, funicolare di como 10.00-16.30',
}
const FIRMS = { company: 'AZIENDE DEL SETTORE', area: 'ABRUZZO', text: 'rossi 9.00/13.00, verdi 8.30/12.30' }

test.each([MILAN, FIRMS])('a second union with the same hours changes none: $text', (notice) => {
  expect(hoursOf(notice).length).toBeGreaterThan(1)
  expect(hoursOf(notice, { ...notice, unions: 'USB' })).toEqual(hoursOf(notice))
})

test("a funicular joins another notice's hours for it, and not those for its company", () => {
  const other = {
    ...MILAN,
    text: 'atm milano e net trezzo 8.45-15.00, net monza 9.00-11.50, funicolare como brunate 12.00-17.00',
  }
  expect(hoursOf(MILAN, other)).toEqual(['08:45-15:00', '09:00-11:50', '10:00-17:00'])
})
