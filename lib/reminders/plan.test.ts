import { zoneNamed } from '@/lib/time/zone'
import { wordingFor } from '@/lib/i18n/translator'
import { range } from '@/lib/lists'
import { DAY, HOUR, MINUTE } from '@/lib/time/days'
import { romeDay, romeTime } from '@/lib/time/rome'
import {
  AIR,
  ATAC,
  FRIDAY,
  GENERAL,
  RAIL,
  WITH_WINDOW,
  at,
  filtersOf,
  strikesOf,
} from '@/tests/support/notices'
import { matchPending } from './applyPlan'
import { createLocalScheduler } from './localScheduler'
import { savedRemindersSchema } from './model'
import { planReminders } from './plan'
import { beforeStartReminder, customReminder } from './times'

const MONDAY = at('10:00', FRIDAY - 4)
const M1 = { followedLineIds: ['milan-m1'] }
const EVE = { ...GENERAL, text: "24 ore, ferrovie dalle 21 dell'11/3 alle 21 del 12/3" }

function plan(samples, { preferences, saved, ...rest } = {}) {
  return planReminders({
    strikes: strikesOf(...samples),
    preferences: {
      ...filtersOf(),
      eveningTime: '20:00',
      morningTime: '07:00',
      defaultRemindersOn: true,
      onboarded: true,
      ...preferences,
    },
    saved: savedRemindersSchema.parse(saved ?? {}),
    permitted: true,
    now: MONDAY,
    zone: zoneNamed('Europe/Rome'),
    wording: wordingFor('en'),
    ...rest,
  })
}

/** Days from Friday, and the Italian time. */
const times = ({ notifications }) =>
  notifications.map(({ fireAt }) => `${romeDay(fireAt) - FRIDAY} ${romeTime(fireAt)}`)
const news = ({ saved }) => saved.outbox.map(({ title, body }) => `${title}\n${body}`)

describe('default reminders', () => {
  test.each([
    ['the evening before and the morning', [{}], {}, ['-1 20:00', '0 07:00']],
    ["the user's own times", [{}], { eveningTime: '18:30', morningTime: '06:15' }, ['-1 18:30', '0 06:15']],
    ['none after the end', [{ text: 'dalle 3 alle 6' }], {}, ['-1 20:00']],
    [
      'each day of an overnight strike',
      [{ ...RAIL, last: FRIDAY + 1, text: 'dalle 21 alle 21' }],
      {},
      ['-1 20:00', '0 07:00', '0 20:00', '1 07:00'],
    ],
    [
      'the eve of a general strike for train users',
      [EVE],
      {},
      ['-2 20:00', '-1 07:00', '-1 20:00', '0 07:00'],
    ],
    ['but not for metro users', [EVE], { sectors: ['metro'] }, ['-1 20:00', '0 07:00']],
    ['one notification for one minute', [{}, AIR, RAIL], {}, ['-1 20:00', '0 07:00']],
    [
      'none for strikes that would not turn the banner red',
      [ATAC, { revoked: true }, { ...AIR, company: 'ESEMPIO HANDLING' }],
      {},
      [],
    ],
    ['none when they are off', [{}], { defaultRemindersOn: false }, []],
  ])('%s', (_name, samples, preferences, expected) =>
    expect(times(plan(samples, { preferences }))).toEqual(expected),
  )

  test('a choice on one notice holds for its whole stoppage, and for any strike', () => {
    expect(times(plan([{}, {}], { saved: { choices: [{ strikeId: '1', on: false }] } }))).toEqual([])
    expect(times(plan([ATAC], { saved: { choices: [{ strikeId: '1', on: true }] } }))).toHaveLength(2)
    expect(
      times(plan([{}, {}], { saved: { removed: [{ strikeId: '1', kind: 'evening', strikeDay: FRIDAY }] } })),
    ).toEqual(['0 07:00'])
  })

  test("they follow the phone's clock, on Italian dates", () => {
    const newYork = {
      instantAt: (day, minutes) => day * DAY + minutes * MINUTE + 5 * HOUR,
      dayAt: (instant) => Math.floor((instant - 5 * HOUR) / DAY),
    }
    const { notifications } = plan([{}], { zone: newYork })
    expect(times({ notifications })).toEqual(['0 02:00', '0 13:00'])
    expect(notifications.map(({ title }) => title)).toEqual(['Strike tomorrow', 'Strike today'])
  })

  test('they say who, which lines, the hours and the windows', () => {
    expect(plan([WITH_WINDOW], { preferences: M1 }).notifications[0]).toMatchObject({
      title: 'Strike tomorrow',
      body: 'M1: ATM MILANO, 08:45–15:00, 18:00–end of service. Guaranteed: 15:00–18:00.',
      strikeId: '1',
    })
  })

  test('the evening before its second day, an overnight strike says that it starts tonight', () => {
    const { title, body } = plan([{ ...RAIL, last: FRIDAY + 1, text: 'dalle 21 alle 21' }]).notifications[2]
    expect(title).toBe('Strike today')
    expect(body).toMatch(/^Trains: TRENITALIA \(all Italy\), from 21:00\.\nSat 13 Mar · Trains/)
  })

  test('without permission they are saved as disabled', () => {
    const { notifications, saved } = plan([{}], { permitted: false })
    expect([notifications, saved.reminders.map(({ enabled }) => enabled)]).toEqual([[], [false, false]])
  })
})

describe("the user's own reminders", () => {
  const off = { defaultRemindersOn: false }
  const [strike] = strikesOf({ text: 'dalle 9 alle 13' })
  const saved = {
    reminders: [beforeStartReminder(strike, 30), customReminder(strike, at('18:00', FRIDAY - 2))],
  }

  test('move with their strike', () => {
    expect(times(plan([{ text: 'dalle 9 alle 13' }], { preferences: off, saved }))).toEqual([
      '-2 18:00',
      '0 08:30',
    ])
    expect(
      times(plan([{ first: FRIDAY + 21, text: 'dalle 11 alle 15' }], { preferences: off, saved })),
    ).toEqual(['19 18:00', '21 10:30'])
  })

  test("stay put when a general strike only gains its trains' eve, and speak of the user's own day", () => {
    const own = { reminders: [customReminder(strikesOf(GENERAL)[0], at('12:00', FRIDAY - 1))] }
    const result = plan([EVE], { preferences: { ...off, ...M1, sectors: ['metro'] }, saved: own })
    expect(times(result)).toEqual(['-1 12:00'])
    expect(result.notifications[0]).toMatchObject({
      title: 'Strike tomorrow',
      body: expect.stringMatching(/^M1: General strike/),
    })
  })

  test('are not moved into the past', () => {
    expect(
      times(
        plan([{ first: FRIDAY - 2, text: 'dalle 19 alle 23' }], {
          preferences: off,
          saved,
          now: at('20:00', FRIDAY - 4),
        }),
      ),
    ).toEqual(['-2 18:00', '-2 18:30'])
  })

  test('wait silently while their strike is out of the feed', () => {
    const gone = plan([{ id: 7, ...ATAC }], { preferences: off, saved })
    expect(times(gone)).toEqual([])
    expect(times(plan([{ text: 'dalle 9 alle 13' }], { preferences: off, saved: gone.saved }))).toHaveLength(
      2,
    )
  })
})

describe('news', () => {
  const after = (before, samples, options = {}) =>
    plan(samples, { ...options, saved: plan(before, options).saved })

  test('revocations of one sync share one notification, sent once', () => {
    const revoked = [{ revoked: true }, { ...AIR, revoked: true }]
    const first = after([{}, AIR], revoked)
    expect(news(first)).toEqual([
      'Strike revoked\nCalled off: ATM MILANO (Milan), Fri 12 Mar.\nCalled off: ESEMPIO AIRWAYS (all Italy), Fri 12 Mar.',
    ])
    expect(times(first)).toEqual([])
    expect(news(plan(revoked, { saved: { ...first.saved, outbox: [] } }))).toEqual([])
  })

  test('a revocation is news after the last reminder has fired too', () => {
    expect(news(after([{}], [{ revoked: true }], { now: at('07:30') }))).toHaveLength(1)
  })

  test('it is none without reminders, or once the strike is over', () => {
    expect(news(after([ATAC], [{ ...ATAC, revoked: true }]))).toEqual([])
    expect(
      news(plan([{ revoked: true }], { saved: plan([{}]).saved, now: at('10:00', FRIDAY + 1) })),
    ).toEqual([])
  })

  test.each([[{ unions: 'Unione Campione' }], [GENERAL]])(
    'it says so when another notice keeps the strike on: %j',
    (other) => {
      expect(news(after([{}, other], [{ revoked: true }, other]))[0]).toMatch(
        /^Strike still on: one notice withdrawn\nStill on: /,
      )
    },
  )

  test('a strike that arrives after its reminders is announced at once, and once', () => {
    const options = { now: at('07:30') }
    const first = after([ATAC], [ATAC, { text: 'dalle 9 alle 13' }], options)
    expect(news(first)).toEqual([
      'Strike just announced\nFri 12 Mar · Metro, Buses, Trams: ATM MILANO (Milan), 09:00–13:00.',
    ])
    expect(
      news(
        plan([ATAC, { text: 'dalle 9 alle 12' }, { text: 'dalle 9 alle 13' }], {
          ...options,
          saved: { ...first.saved, outbox: [] },
        }),
      ),
    ).toEqual([])
  })

  test.each([
    [
      'another notice with later hours',
      [{ text: 'dalle 8 alle 12' }],
      [{ text: 'dalle 8 alle 12' }, { text: 'dalle 18 alle 22' }],
    ],
    ['an edit that moves the hours', [{ text: 'dalle 8 alle 12' }], [{ text: 'dalle 18 alle 22' }]],
    ['an edit that drops an exclusion', [{ ...GENERAL, text: '24 ore, esclusi i trasporti' }], [GENERAL]],
    [
      'a strike that starts before its next reminder',
      [ATAC],
      [ATAC, { last: FRIDAY + 1, text: 'dalle 14 alle 14' }],
    ],
  ])('so is %s', (_name, before, samples) =>
    expect(news(after(before, samples, { now: at('13:00') }))).toHaveLength(1),
  )

  test('a traveller hears that the strike is still on, in a region that they do not follow', () => {
    const sector = { company: 'AZIENDE DEL SETTORE', area: 'LAZIO' }
    const { saved } = plan([ATAC, sector], { saved: { choices: [{ strikeId: '1', on: true }] } })
    expect(news(plan([{ ...ATAC, revoked: true }, sector], { saved }))[0]).toMatch(/^Strike still on/)
  })

  test('a new strike is no news at the first sync, with a reminder to come, or after its end', () => {
    expect(news(plan([{}], { now: at('07:30') }))).toEqual([])
    expect(news(after([ATAC], [ATAC, {}], { now: at('06:30') }))).toEqual([])
    expect(news(after([ATAC], [ATAC, { text: 'dalle 5 alle 7' }], { now: at('07:30') }))).toEqual([])
  })
})

describe('pending notifications', () => {
  const daily = range(0, 39).map((day) => ({ first: FRIDAY + day }))

  test('are at most 60, nearest first, and are refilled as they fire', async () => {
    let now = MONDAY
    const scheduler = createLocalScheduler(() => now)
    const reconcile = () => matchPending(scheduler, plan(daily, { now }).notifications, now)
    await reconcile()
    expect(times({ notifications: scheduler.pending() }).at(-1)).toBe('29 07:00')
    now = at('07:10')
    await reconcile()
    expect([scheduler.fired().length, scheduler.pending().length]).toEqual([2, 60])
    expect(times({ notifications: scheduler.pending() }).at(-1)).toBe('30 07:00')
  })

  test('are left alone by a second run, and as they go off', async () => {
    const scheduler = createLocalScheduler(() => MONDAY)
    await matchPending(scheduler, plan([{}]).notifications, MONDAY)
    const calls = [jest.spyOn(scheduler, 'schedule'), jest.spyOn(scheduler, 'cancel')]
    for (const now of [MONDAY, at('20:00', FRIDAY - 1)])
      await matchPending(scheduler, plan([{}], { now }).notifications, now)
    for (const call of calls) expect(call).not.toHaveBeenCalled()
  })

  test('that are overdue, and whose text has changed, are shown at once', async () => {
    const scheduler = createLocalScheduler(() => MONDAY)
    await matchPending(scheduler, plan([{}]).notifications, MONDAY)
    const now = at('07:10')
    await matchPending(scheduler, plan([{}, AIR], { now }).notifications, now)
    expect([scheduler.pending(), scheduler.fired().map(({ title }) => title)]).toEqual([[], ['Strike today']])
  })

  test('are replaced when the language changes', async () => {
    const scheduler = createLocalScheduler(() => MONDAY)
    for (const language of ['en', 'de'])
      await matchPending(scheduler, plan([{}], { wording: wordingFor(language) }).notifications, MONDAY)
    expect(scheduler.pending().map(({ title }) => title)).toEqual(['Morgen Streik', 'Heute Streik'])
  })
})
