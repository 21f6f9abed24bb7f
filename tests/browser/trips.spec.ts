import { existsSync, readFileSync } from 'node:fs'
import { AxeBuilder } from '@axe-core/playwright'
import { DOUBLE_TAP_MS } from '@/components/ui/doubleTap'
import { isoDate, parseDay } from '@/lib/time/days'
import { AIR, FRIDAY, at, freshFeedOf } from '../support/notices'
import { expect, test } from './app'

const VISITOR = { onboarded: true, regionCodes: ['12'] }
const REAL_FEED = '../shared/feed'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const tripRow = (page, name) => page.getByRole('button', { name })

/** The check of every route sees these screens only while they are empty. */
async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`)).toEqual([])
}

/** As slowly as a person: the app takes a quicker second tap on one spot for a double tap. */
async function tap(target) {
  await target.page().waitForTimeout(DOUBLE_TAP_MS)
  await target.click()
}

const ABROAD = ['London']

async function fillForm(page, { type, date, time, company, ...places }) {
  if (type) await tap(page.getByRole('button', { name: new RegExp(`^${type}(, selected)?$`) }))
  for (const [end, place] of Object.entries(places)) {
    await page.getByTestId(`trip-${end}`).fill(place)
    await tap(page.getByTestId(`trip-${end}-${ABROAD.includes(place) ? 'abroad' : 'result-0'}`))
  }
  await page.getByLabel(/^(Date|Arrival date)$/).fill(date)
  await tap(page.getByTestId('trip-add-time'))
  await page.getByLabel(/^(Departure|Arrival)$/).fill(time)
  if (company) await page.getByTestId('trip-company').fill(company)
}

async function fillTrip(page, trip) {
  await tap(page.getByTestId('trip-check'))
  await fillForm(page, trip)
}

async function saveTrip(page, trip) {
  await fillTrip(page, trip)
  await tap(page.getByTestId('trip-save'))
  await expect(page.getByTestId('trip-edit')).toBeVisible()
  await tap(button(page, 'Close'))
}

test('a flight is checked on a small phone, saved, and follows its strike', async ({
  page,
  open,
  calendar,
}) => {
  const day = FRIDAY + 14
  const strike = { ...AIR, company: 'ENAV', first: day, text: 'dalle 13.00 alle 17.00' }
  await page.setViewportSize({ width: 320, height: 568 })
  calendar.text = freshFeedOf()
  await open('/', { preferences: VISITOR })
  await fillTrip(page, { type: 'Flight', date: isoDate(day), time: '16:30', from: 'Fiumicino', to: 'Naples' })
  await expect(page.getByTestId('trip-bar-verdict')).toHaveText('Clear so far')
  await expect(page.getByTestId('trip-bar-verdict')).toBeInViewport()
  await expect(page.getByTestId('trip-save')).toBeInViewport()
  await expectAccessible(page)
  await tap(page.getByTestId('trip-save'))
  await expect(page.getByTestId('trip-edit')).toBeVisible()

  calendar.text = freshFeedOf(strike)
  await open('/', { now: at('10:00', FRIDAY + 1) })
  await tap(tripRow(page, /^Flight Rome Fiumicino – Naples.*At risk$/))
  await expect(page.getByTestId('trip-reason')).toHaveText(
    'Your 16:30 trip is at risk. The strike ends at 17:00.',
  )
  await expect(page.getByTestId('departure-mark')).toBeVisible()
  await expectAccessible(page)
  await tap(page.getByTestId('trip-strike-1'))
  await expect(page).toHaveURL(/\/strike\/1$/)

  calendar.text = freshFeedOf({ ...strike, revoked: true })
  await open('/', { now: at('10:00', day - 1) })
  await expect(tripRow(page, /^Flight Rome Fiumicino – Naples.*Clear$/)).toBeVisible()
})

test('a flight from London is judged by its landing', async ({ page, open, calendar }) => {
  const day = FRIDAY + 1
  calendar.text = freshFeedOf({ ...AIR, company: 'ENAV', first: day, text: 'dalle 13.00 alle 17.00' })
  await open('/', { preferences: VISITOR })
  await fillTrip(page, { type: 'Flight', date: isoDate(day), time: '11:30' })
  // The time that was given as the departure goes, and the form asks for the arrival.
  await fillForm(page, { from: 'London', to: 'Rome', date: isoDate(day), time: '15:05', company: 'BA 548' })
  await expect(page.getByLabel('Arrival', { exact: true })).toHaveValue('15:05')
  await expect(page.getByText('Run by British Airways')).toBeVisible()
  await expectAccessible(page)
  await tap(page.getByTestId('trip-save'))
  await expect(page.getByRole('heading', { name: 'Flight London – Rome Fiumicino' })).toBeVisible()
  await expect(page.getByTestId('trip-reason')).toContainText('Your 15:05 arrival is at risk.')
})

test('a holiday of five towns takes at most 50 taps, and its stays are watched until it ends', async ({
  page,
  open,
  calendar,
}) => {
  const trams = { company: 'GEST', area: 'FIRENZE' }
  calendar.text = freshFeedOf({ ...trams, first: FRIDAY + 9 }, { ...trams, first: FRIDAY + 15 })
  await open('/', { preferences: { onboarded: true } })
  // A field takes a tap to open, and any other control a tap to press.
  await page.evaluate(() => {
    window.taps = new Set()
    addEventListener('click', (event) => window.taps.add(event), true)
    addEventListener('focusin', ({ target }) => target.tagName === 'INPUT' && window.taps.add(target), true)
  })
  const legs = [
    { type: 'Flight', from: 'London', to: 'Malpensa' },
    ...['Venice', 'Florence', 'Rome', 'Naples'].map((to) => ({ to })),
    { type: 'Flight', to: 'London' },
  ]
  for (const [index, leg] of legs.entries()) {
    await tap(page.getByTestId(index === 0 ? 'trip-check' : 'trip-next-leg'))
    await fillForm(page, { ...leg, date: isoDate(FRIDAY + 4 + 2 * index), time: '10:00' })
    await tap(page.getByTestId('trip-save'))
  }
  await expect(page.getByRole('heading', { name: 'Flight Naples – London' })).toBeVisible()
  await tap(button(page, 'Close'))
  await expect(page.getByTestId('trips-all')).toHaveText('All trips (6)')
  expect(await page.evaluate(() => window.taps.size)).toBeLessThanOrEqual(50)

  await tap(tripRow(page, /^Train Venice – Florence/))
  await expect(page.getByTestId('trip-stay')).toContainText('Your stay: Florence')
  await expect(page.getByTestId(/^stay-strike-/)).toHaveText([/Sun 21 Mar.*GEST/])
  await open('/', { now: at('06:00', FRIDAY + 9) })
  await expect(page.getByTestId('today-banner')).toContainText(/Strike today.*GEST/)
  await open('/', { now: at('06:00', FRIDAY + 15) })
  await expect(page.getByTestId('today-banner')).not.toContainText('GEST')
})

test('the flight home from a coast names its airports, and keeps its time when one is picked', async ({
  page,
  open,
  calendar,
}) => {
  const [out, home] = [FRIDAY + 2, FRIDAY + 9]
  calendar.text = freshFeedOf(
    { ...AIR, company: 'ENAV', area: 'NAPOLI', first: home, text: 'dalle 13.00 alle 17.00' },
    { company: 'SITA SUD', area: 'SALERNO', first: out + 3 },
  )
  await open('/', { preferences: VISITOR })
  await fillTrip(page, { from: 'Rome', to: 'Amalfi Coast', date: isoDate(out), time: '10:00' })
  await tap(page.getByTestId('trip-save'))
  await tap(page.getByTestId('trip-next-leg'))
  await fillForm(page, { type: 'Flight', to: 'Linate', date: isoDate(home), time: '14:30' })
  await tap(page.getByTestId('trip-save'))
  await expect(page.getByTestId('trip-verdict')).toHaveText(/At risk/)
  await expect(page.getByText('Airports checked: Salerno, Naples')).toBeVisible()

  await tap(page.getByTestId('trip-edit'))
  await tap(page.getByRole('button', { name: 'Remove: Amalfi Coast' }))
  await expect(page.getByTestId('trip-add-time')).toContainText('14:30 was the departure')
  await page.getByTestId('trip-from').fill('Naples')
  await tap(page.getByTestId('trip-from-result-0'))
  await expect(page.getByLabel('Departure', { exact: true })).toHaveValue('14:30')
  await tap(page.getByTestId('trip-save'))
  await tap(button(page, 'Close'))
  await expect(tripRow(page, /^Flight Naples – Milan Linate/)).toContainText('14:30')
  await expect(tripRow(page, /^Train Rome – Amalfi Coast/)).toContainText(
    'Strike during your stay: Wed 17 Mar',
  )
})

test("a visitor's three trips change as the real calendar did", async ({ page, open, calendar }) => {
  test.skip(!existsSync(REAL_FEED), `It needs a copy of the real calendar in ${REAL_FEED}.`)
  const [rows, firstSeen] = ['cgsse_data.jsonl', 'first-seen.txt'].map((name) =>
    readFileSync(`${REAL_FEED}/${name}`, 'utf8').trim().split('\n'),
  )
  async function openOn(date) {
    calendar.text = rows.filter((_, index) => firstSeen[index] <= date).join('\n')
    await open('/', { now: at('10:00', parseDay(date)), preferences: VISITOR })
  }

  await openOn('2026-04-01')
  await saveTrip(page, { type: 'Flight', date: '2026-05-11', time: '13:00', to: 'Fiumicino' })
  await saveTrip(page, { type: 'Train', date: '2026-05-18', time: '08:00', from: 'Rome', to: 'Venice' })
  await saveTrip(page, { type: 'Ferry', date: '2026-05-29', time: '11:00', from: 'Venice', company: 'actv' })

  for (const [date, ...verdicts] of [
    ['2026-04-01', 'Not published yet', 'Not published yet', 'Not published yet'],
    ['2026-04-11', 'At risk', 'Not published yet', 'Not published yet'],
    ['2026-04-24', 'At risk', 'Clear so far', 'Not published yet'],
    ['2026-04-29', 'At risk', 'Clear so far', 'At risk'],
    ['2026-05-08', 'At risk', 'At risk', 'At risk'],
  ]) {
    await openOn(date)
    await expect(tripRow(page, /^(Flight Rome Fiumicino|Train Rome – Venice|Ferry Venice)/), date).toHaveText(
      verdicts.map((verdict) => new RegExp(`${verdict}( if it is with .+|Strike during your stay.+)?$`)),
    )
  }
  await tap(tripRow(page, /^Train Rome – Venice/))
  await expect(page.getByText(/^Long-distance trains have no guaranteed hours/)).toBeVisible()
  await expect(page.getByTestId(/^trip-strike-/)).toContainText('General strike')
})
