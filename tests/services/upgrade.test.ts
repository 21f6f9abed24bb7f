// The first syncs after an upgrade, from what release 1.2 saved for someone with "Early notice" and three trips.
import { readFileSync } from 'node:fs'
import { refresh } from '@/lib/refresh/refresh'
import { scheduler } from '@/lib/reminders/scheduler'
import { remindersStore } from '@/lib/reminders/store'
import { calendar, register, restartApp } from '../support/device'
import { FRIDAY, GENERAL, RAIL, at, freshFeedOf } from '../support/notices'
import { phone } from '../support/phone'
import { ITALY, OF_ALL, registerFileOf } from '../support/records'

const SAVED_NOTICES = [{ text: 'dalle 9 alle 13' }, { ...GENERAL, first: FRIDAY + 7 }]
const RECENT = { announced: FRIDAY - 5 }
const OF_SAVED = { hours: '4 ORE: DALLE 09.00 ALLE 13.00' }
const FAR_METRO = { ...RECENT, ...OF_SAVED, first: FRIDAY + 35 }
const FAR_RAIL = {
  ...RECENT,
  ...ITALY,
  first: FRIDAY + 42,
  sector: 'Ferroviario',
  who: 'PERSONALE SOC. TRENITALIA',
}

/** Resolves to the titles of the news that it brought. */
async function syncOn(day, notices, records) {
  const before = scheduler.fired().length
  jest.setSystemTime(at('12:00', FRIDAY + day))
  calendar.answer = freshFeedOf(...notices)
  register.answer = records && registerFileOf(...records)
  restartApp()
  await refresh()
  return scheduler
    .fired()
    .flatMap(({ id, title }, index) => (index >= before && id.startsWith('news:') ? title : []))
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] })
  // Never regenerate it.
  const sample = JSON.parse(readFileSync('tests/fixtures/saved-1.2-early-notice.json', 'utf8'))
  phone.disk = new Map(Object.entries(sample).map(([key, record]) => [key, JSON.stringify(record)]))
})
afterEach(() => jest.useRealTimers())

test("what a trip's user was last told carries over", async () => {
  await remindersStore.load()
  expect(remindersStore.getState().value.trips.map(({ outcome }) => outcome)).toEqual([
    { verdict: 'mayStop', arriveBy: null },
    { verdict: 'clear', arriveBy: at('21:00', FRIDAY + 6) },
    { verdict: 'clear', arriveBy: null },
  ])
})

describe.each([
  ['with the calendar', async () => []],
  ['after the calendar', () => syncOn(-4, SAVED_NOTICES, null)],
])('a first register that comes %s', (_name, syncBefore) => {
  beforeEach(async () => expect(await syncBefore()).toEqual([]))

  test('announces none of its strikes until their notices arrive, and reminds of them', async () => {
    const records = [OF_SAVED, FAR_METRO, FAR_RAIL]
    expect([await syncOn(-4, SAVED_NOTICES, records), await syncOn(-3, SAVED_NOTICES, records)]).toEqual([
      [],
      [],
    ])
    expect(scheduler.pending().map(({ fireAt }) => fireAt)).toEqual(
      expect.arrayContaining([at('07:00', FRIDAY + 35), at('07:00', FRIDAY + 42)]),
    )
    const withMetro = [...SAVED_NOTICES, { first: FRIDAY + 35, text: 'dalle 9 alle 13' }]
    expect(await syncOn(-2, withMetro, records)).toEqual(['M1 stops at 09:00 on Fri 16 Apr'])
    const withRail = [...withMetro, { ...RAIL, first: FRIDAY + 42 }]
    expect(await syncOn(-1, withRail, records)).toEqual([expect.stringMatching(/^Your 12:00 trip .* 23 Apr/)])
    expect(await syncOn(0, withRail, records)).toEqual([])
  })

  test('tells once that it frees the user of a strike that they were told of', async () => {
    const records = [{ ...RECENT, ...OF_ALL, first: FRIDAY + 7, note: 'ESCLUSO IL SETTORE TRASPORTI' }]
    expect(await syncOn(-4, SAVED_NOTICES, records)).toHaveLength(1)
    expect(scheduler.fired().at(-1).body).toContain('no longer affects you')
    expect(await syncOn(-3, SAVED_NOTICES, records)).toEqual([])
  })
})

test('what the calendar itself brings in that sync is still news', async () => {
  const [metro, general] = SAVED_NOTICES
  const notices = [{ ...metro, revoked: true }, general, { first: FRIDAY + 14, unions: 'Altra Sigla' }]
  expect(await syncOn(-3, notices, [FAR_METRO])).toHaveLength(1)
  expect(scheduler.fired().at(-1)).toMatchObject({
    title: expect.stringContaining('Fri 26 Mar'),
    body: expect.stringMatching(/^Just announced\.\n.*Fri 12 Mar revoked/),
  })
})
