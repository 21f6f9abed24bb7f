// What the ministry's register adds on screen.
import { screen } from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { isoDate } from '@/lib/time/days'
import { toRegister } from '@/scripts/lib/samples'
import { launch, press, relaunch } from '../support/app'
import { calendar, register, savePreferences, saved } from '../support/device'
import { FRIDAY, GENERAL, RAIL, at, freshFeedOf } from '../support/notices'

const MONDAY = at('10:00', FRIDAY - 4)
const NOTICE = { text: 'dalle 9 alle 13' }
const RECORD = { first: FRIDAY, announced: FRIDAY - 6, hours: '4 ORE: DALLE 09.00 ALLE 13.00' }
const GENERAL_RECORD = {
  ...RECORD,
  sector: 'Generale',
  region: 'Italia',
  who: 'SCIOPERO GENERALE CATEGORIE PUBBLICHE E PRIVATE',
  hours: 'INTERA GIORNATA',
}
const shows = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen())
const lacks = (...texts) => texts.forEach((text) => expect(screen.queryByText(text)).toBeNull())

async function open(notices, records, url = '/strike/1') {
  savePreferences()
  calendar.answer = notices && freshFeedOf(...notices)
  register.answer = toRegister(records)
  await launch(MONDAY, url)
}

const recordPath = () => `/strike/${saved('register').snapshot.strikes[0].id}`

test('a notice gains its date, who strikes and the ministry’s words, under either id', async () => {
  await open([NOTICE], [RECORD])
  await relaunch(MONDAY, recordPath())
  shows('Short notice', '6 March 2027', 'Sindacato Esempio', 'Open official notice', 'dalle 9 alle 13')
  shows('Who strikes', `PERSONALE SOC. ATM DI MILANO\n${RECORD.hours}`)
  lacks(/^From the transport ministry/, /called off/)
})

test('a record with no notice has no notice button, and says where it comes from', async () => {
  await open([], [{ ...RECORD, announced: FRIDAY - 10 }], '/')
  await relaunch(MONDAY, recordPath())
  shows(/^From the transport ministry/, '09:00–13:00 service at risk', 'The ministry’s own words')
  lacks('Open official notice', 'The notice’s own words', 'Short notice')
})

test('a revocation that only the ministry lists is said, and the strike stands', async () => {
  await open([NOTICE], [{ ...RECORD, revoked: true }])
  shows(/^The ministry lists this strike as called off/, 'Announced', 'When service is at risk')
})

test.each([
  ['ORDINANZA N. 1 T DI RIDUZIONE A 2 ORE', /order shortens/],
  ['ORDINANZA N. 1 T DI DIFFERIMENTO', /order postpones/],
])('%s is said and quoted', async (note, sentence) => {
  await open([NOTICE], [{ ...RECORD, note }])
  shows(sentence, note)
  lacks(/^Support staff/)
})

test('a general strike says which types it spares, and which of those another strike stops', async () => {
  await open([GENERAL, RAIL], [{ ...GENERAL_RECORD, note: 'ESCLUSI I SETTORI AEREO E FERROVIARIO' }])
  shows('Not affected by this strike: Trains, Flights', 'Another strike on the same day: Trains')
  await press('Open official notice')
  expect(screen.getByTestId('notice-browser').props.source.uri).toMatch(/\/1$/)
})

test('lake boats that strike with local transport are not called unaffected', async () => {
  await open([GENERAL], [{ ...GENERAL_RECORD, note: 'ESCLUSI I SETTORI AEREO E MARITTIMO' }])
  shows('Not affected by this strike: Flights')
})

test('past the calendar, Upcoming has the register’s strikes, and calls no day clear', async () => {
  await open([], [{ ...RECORD, first: FRIDAY + 40 }], `/upcoming?day=${isoDate(FRIDAY + 39)}`)
  shows(/^None announced yet for this day/)
  const label = (ahead) => screen.getByTestId(`day-${isoDate(FRIDAY + ahead)}`).props['accessibilityLabel']
  expect([label(39), label(40)]).toEqual([
    expect.stringContaining('None announced yet'),
    expect.stringContaining('Your strike'),
  ])
})

test('with no calendar, Today says so and can try again', async () => {
  await open(null, [RECORD], '/')
  expect(screen.getByTestId('today-banner')).toHaveTextContent(/calendar could not be loaded/)
  lacks('No strike today')
  calendar.answer = freshFeedOf()
  await press(screen.getByTestId('freshness-pill'))
  shows('No strike today')
})

test('Settings credits the ministry, and dates both files', async () => {
  await open([], [RECORD], '/settings')
  shows(/^Ministero/, 'This version first seen on 8 March 2027', 'Latest entry on 6 March 2027')
})

test.each([
  [500, /server is busy or down/],
  [429, /asked the app to wait/],
])('with no data, a %i is not blamed on the network', async (status, cause) => {
  savePreferences()
  calendar.answer = () => Promise.reject(new AxiosError('refused', '', {}, {}, { status, headers: {} }))
  await launch(MONDAY)
  shows('Strikes could not be loaded', cause, 'Retry')
  lacks(/connect to load/)
})
