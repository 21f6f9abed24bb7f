import { wordingFor } from '@/lib/i18n/translator'
import { isoDate } from '@/lib/time/days'
import { ALL_LOCAL, FRIDAY, GENERAL, RAIL, TOWNS, WITH_WINDOW } from '@/tests/support/notices'
import { ONLY_M1, userWith } from '@/tests/support/reminders'

const commute = (...times) =>
  times.map((time) => ({ id: time, mode: 'metro', lineId: 'milan-m1', weekdays: [5], time }))

const WITH_TRENORD = { ...ONLY_M1, followedOperatorIds: ['trenord'] }

test.each([
  [
    'its own strike',
    [WITH_WINDOW],
    'M1 stops at 08:45 tomorrow\nATM Milano strike: 08:45–15:00, 18:00–end of service.',
  ],
  [
    'two general strikes, as one',
    [GENERAL, { ...GENERAL, area: 'LOMBARDIA' }],
    'M1 may stop at 08:45 tomorrow\nGeneral strike: all day; usually guaranteed until 08:45, 15:00–18:00.',
  ],
  [
    'a strike of two companies',
    [{ company: 'ATM MILANO, NET', text: 'dalle 9 alle 13' }],
    'M1 stops at 09:00 tomorrow\nATM Milano and NET strike: 09:00–13:00.',
  ],
])('a line’s reminder gives the answer for %s', async (_name, samples, text) =>
  expect((await userWith(samples, ONLY_M1)).texts()).toEqual([
    text,
    text.replace('tomorrow', 'today').replace('stops at', 'runs until'),
  ]),
)

test.each([
  ['en', 'Your 10:30 on M1 is at risk tomorrow\nATM Milano strike: 09:00–13:00.'],
  ['it', 'Domani il tuo viaggio delle 10:30 con M1 è a rischio\nSciopero ATM Milano: 09:00–13:00.'],
  ['fr', 'Demain, votre trajet de 10:30 (M1) est menacé\nGrève ATM Milano\u00a0: 09:00–13:00.'],
  ['de', 'Morgen: Ihre Fahrt um 10:30 mit M1 ist gefährdet\nStreik bei ATM Milano: 09:00–13:00.'],
  ['uk', 'Завтра ваша поїздка о 10:30 (M1) під загрозою\nСтрайк ATM Milano: 09:00–13:00.'],
])('in %s, a departure at risk is a whole sentence', async (language, text) => {
  const preferences = { ...ONLY_M1, trips: commute('10:30') }
  const user = await userWith([{ text: 'dalle 9 alle 13' }], preferences, { wording: wordingFor(language) })
  expect(user.texts()[0]).toBe(text)
})

test('a departure at risk comes before an earlier one that is safe', async () => {
  const user = await userWith([WITH_WINDOW], { ...ONLY_M1, trips: commute('07:40', '18:10') })
  expect(user.texts()[0].split('\n')).toEqual([
    'Your 18:10 on M1 is at risk tomorrow',
    'ATM Milano strike: 08:45–15:00, 18:00–end of service.',
    'Your 07:40 on M1 is outside the strike.',
  ])
})

test('many departures at risk are listed, and none is cut', async () => {
  const times = ['09:10', '10:10', '11:10', '12:10', '13:10', '14:10', '18:10']
  const user = await userWith([WITH_WINDOW], { ...ONLY_M1, trips: commute(...times) })
  expect(user.texts()[0].match(/\d\d:10/g)).toEqual(times)
})

test('a strike whose reminders the user switched off is named, but does not lead', async () => {
  const user = await userWith([WITH_WINDOW, RAIL], { followedLineIds: ['milan-m1'] })
  await user.set({ kind: 'defaults', on: false })
  expect(user.texts()[0]).toMatch(/^Trenitalia .*\n[^]*M1 at risk/)
})

test('it never says that a line stops later than another strike stops it', async () => {
  const user = await userWith(
    [{ text: 'dalle 18 alle 22' }, { ...ALL_LOCAL, text: 'dalle 9 alle 13' }],
    ONLY_M1,
  )
  await user.set({ kind: 'defaults', on: false }, 2)
  expect(user.texts()[0]).toMatch(/^M1 stops at 09:00 tomorrow\n.*09:00–13:00, 18:00–22:00\.$/)
})

test('the evening before its second day, an overnight strike says that it starts tonight', async () => {
  const user = await userWith(
    [{ ...RAIL, company: 'TRENORD', last: FRIDAY + 1, text: 'dalle 21 alle 21' }],
    WITH_TRENORD,
  )
  expect(user.texts()[2].split('\n')).toEqual([
    'Trenord runs until 21:00 today',
    'Trenord strike: from 21:00.',
    'Trenord at risk tomorrow: until 21:00; usually guaranteed 06:00–09:00, 18:00–21:00.',
  ])
})

test('a stop that is under way gives its end, and no second day', async () => {
  const user = await userWith([
    { ...RAIL, company: 'ITALO', last: FRIDAY + 1, text: 'dalle 3 del 12/3 alle 2 del 13/3' },
  ])
  expect(user.texts()[1]).toMatch(/^Italo trains are at risk until Sat 02:00\n/)
})

test('the evening before a general strike, train riders are warned of its eve', async () => {
  const warned = async (preferences) =>
    (await userWith([GENERAL], preferences)).texts().map((text) => text.includes('from 21:00 tonight'))
  expect([await warned(WITH_TRENORD), await warned(ONLY_M1)]).toEqual([
    [true, false],
    [false, false],
  ])
})

test('a train that must arrive before the next day’s strike has news and reminders that say so', async () => {
  const trip = {
    id: 't',
    mode: 'train',
    date: isoDate(FRIDAY),
    time: '22:30',
    places: [TOWNS.rome, TOWNS.palermo],
  }
  const user = await userWith([{}], { sectors: [], trips: [trip] })
  const strike = { ...RAIL, first: FRIDAY + 1, text: 'dalle 3 alle 18' }
  expect(await user.sync([{}, strike])).toMatchObject([
    { title: 'Your 22:30 trip must arrive by 04:00 on Fri 12 Mar', tripId: 't' },
  ])
  expect(user.times()).toEqual(['-1 20:00', '0 07:00'])
  expect(user.texts()[1]).toMatch(
    /^Your 22:30 trip must arrive by 04:00 today\n[^]*outside the strike if it arrives by 04:00/,
  )
})

test("a company's name stays text", async () => {
  const named = { company: 'BUS {{when}} $&', text: 'dalle 9 alle 13' }
  const user = await userWith([named])
  expect(user.texts()[0]).toContain(named.company)
  expect((await user.sync([{ ...named, revoked: true }]))[0].body).toContain(named.company)
  await user.sync([{ ...named, company: 'BUS $t(reminders.title)' }])
  expect(user.texts()[0]).not.toContain('Reminders')
})

test('the body names the firms that the title only counts', async () => {
  const firms = ['INTERBUS', 'SEGESTA', 'ETNA TRASPORTI', 'SAIS']
  const samples = firms.map((company) => ({ company, area: 'SICILIA', text: 'dalle 9 alle 13' }))
  const [text] = (
    await userWith(samples, { regionCodes: ['19'], followedLineIds: [], occasionalSectors: [] })
  ).texts()
  expect(text).toMatch(/^Interbus \+3 buses stop at 09:00 tomorrow\nInterbus, Segesta, Etna Trasporti, SAIS/)
})
