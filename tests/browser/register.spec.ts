// The ministry's register, served beside the calendar.
import { isoDate, parseDay } from '@/lib/time/days'
import { toFeed, toRegister } from '@/scripts/lib/samples'
import { preferencesOf } from '@/scripts/lib/user'
import { at } from '../support/notices'
import { expect, test } from './app'

const NEW_YEAR = parseDay('2027-01-01')
const [RAIL_DAY, EAV_DAY] = ['2027-02-01', '2027-02-12'].map(parseDay)

const calendarOn = (day, ...samples) => toFeed([{ id: 9, sector: 'Scuola', first: day + 25 }, ...samples])

const recordsOn = (day) => [
  {
    first: RAIL_DAY,
    last: RAIL_DAY + 2,
    announced: day - 2,
    sector: 'Plurisettoriale',
    region: 'Italia',
    who: 'PERSONALE AZIENDE FERROVIARIE, TRASPORTO PUBBLICO LOCALE ED AEREO',
    hours: '1/2 FERROVIARIO DALLE 10.00 ALLE 16.00 - 2/2 TPL 24 ORE - 3/2 AEREO DALLE 11.00 ALLE 15.00',
  },
  {
    first: EAV_DAY,
    announced: NEW_YEAR - 10,
    region: 'Campania',
    province: 'Napoli',
    who: 'PERSONALE SOC. EAV DI NAPOLI',
    hours: '4 ORE: DALLE 09.00 ALLE 13.00',
  },
]

const tripOf = (mode, places) => ({ id: mode, mode, at: `${isoDate(RAIL_DAY)}T12:00`, places })
const TRAVELLER = preferencesOf({
  provinceCodes: ['058'],
  trips: [tripOf('train', ['058', '048']), tripOf('flight', ['FCO', 'PMO'])],
})

async function expectVerdicts(page, open, train, flight) {
  await open('/trips', { now: at('10:00', NEW_YEAR), preferences: TRAVELLER })
  await expect(page.getByRole('button', { name: /^Train / })).toContainText(train)
  await expect(page.getByRole('button', { name: /^Flight / })).toContainText(flight)
}

test('a month ahead, a train is at risk on the trains’ day, and a flight is not', async ({
  page,
  open,
  calendar,
}) => {
  Object.assign(calendar, { text: calendarOn(NEW_YEAR), register: toRegister(recordsOn(NEW_YEAR)) })
  await expectVerdicts(page, open, 'At risk', 'None announced yet')
})

test('a reminder that is set on a record passes to its notice', async ({ page, open, calendar }) => {
  const preferences = preferencesOf({ provinceCodes: ['063'], picked: ['eav'] })
  Object.assign(calendar, { text: calendarOn(NEW_YEAR), register: toRegister(recordsOn(NEW_YEAR)) })
  await open(`/upcoming?day=${isoDate(EAV_DAY)}`, { now: at('10:00', NEW_YEAR), preferences })
  await page.getByTestId(/^strike-mit-/).click()
  await page.getByText('30 min', { exact: true }).click()
  await expect(page.getByText('Fri 12 Feb, 08:30')).toBeVisible()
  await expect(page.getByText('Open official notice')).toHaveCount(0)
  const recordPath = new URL(page.url()).pathname

  const day = EAV_DAY - 29
  const notice = { id: 1, first: EAV_DAY, company: 'EAV', area: 'NAPOLI', text: 'dalle 9.00 alle 13.00' }
  Object.assign(calendar, { text: calendarOn(day, notice), register: toRegister(recordsOn(day)) })
  for (const path of [recordPath, '/strike/1']) {
    await open(path, { now: at('10:00', day), preferences })
    await expect(page.getByText('Open official notice')).toBeVisible()
    await expect(page.getByText('Fri 12 Feb, 08:30')).toBeVisible()
  }
})

const OLD = NEW_YEAR - 335

for (const [state, register] of Object.entries({
  down: null,
  empty: '',
  'cut off': toRegister(recordsOn(NEW_YEAR)).slice(0, -60),
  'eleven months old': toRegister([{ first: OLD + 20, announced: OLD }]),
})) {
  test(`with the register ${state}, the app answers from the calendar alone`, async ({
    page,
    open,
    calendar,
  }) => {
    Object.assign(calendar, { text: calendarOn(NEW_YEAR), register })
    await expectVerdicts(page, open, 'Not published yet', 'Not published yet')
    await page.waitForFunction('localStorage.register || localStorage.faults')
    await open('/', { now: at('11:00', NEW_YEAR), preferences: TRAVELLER })
    await expect(page.getByTestId('freshness-pill')).toHaveAccessibleName(/^Last updated 11:0\d\. Refresh$/)
    await expect(page.getByTestId('today-banner')).toContainText('No strike today')
    await expect(page.getByRole('alert')).toHaveCount(0)
  })
}
