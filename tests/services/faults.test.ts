// Storage, clocks and the background: whatever goes wrong, the user's settings and reminders survive.
import { readFileSync } from 'node:fs'
import { registerTaskAsync } from 'expo-background-task'
import { setOnStoppage } from '@/lib/reminders/actions'
import { deliveryStore } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'
import { remindersStore } from '@/lib/reminders/store'
import { stoppagesOf } from '@/lib/travel/stoppages'
import { preferencesStore, setListed, setPreferences } from '@/lib/storage/preferences'
import { backgroundSync } from '@/lib/refresh/backgroundSync'
import { trustOf } from '@/lib/answers/doubt'
import { currentFeed, feedCacheStore } from '@/lib/sync/feedCache'
import { createLocalBackgroundSync } from '@/lib/refresh/localBackgroundSync'
import { loadSavedState, refresh } from '@/lib/refresh/refresh'
import { calendar, restartApp, savePreferences, saved } from '../support/device'
import { FRIDAY, at, freshFeedOf } from '../support/notices'
import { phone, tasks } from '../support/phone'

const MONDAY = at('10:00', FRIDAY - 4)
const STRIKE = { text: 'dalle 9 alle 13' }
const preferences = () => preferencesStore.getState()
const firedTitles = () => scheduler.fired().map(({ title }) => title)

async function restart() {
  restartApp()
  await loadSavedState()
}

/** A user with a strike on Friday, its two default reminders and one of their own. */
beforeEach(async () => {
  jest.useFakeTimers({ now: MONDAY })
  savePreferences()
  calendar.answer = freshFeedOf(STRIKE)
  await refresh()
  await setPreferences({ followedLineIds: ['milan-m1'] })
  await setOnStoppage(stoppagesOf(currentFeed().snapshot.strikes)[0], { kind: 'beforeStart', minutes: 30 })
})

function expectNothingLost() {
  expect(preferences().value).toMatchObject({ regionCodes: ['03'], followedLineIds: ['milan-m1'] })
  expect(scheduler.pending()).toHaveLength(3)
}

describe('damaged data', () => {
  const DAMAGE = [
    '',
    '{"version":1,"data":{"clientSt',
    'null',
    '{"version":1,"data":{"sectors":7,"reminders":7,"clientState":{"queries":[{}]}}}',
  ]

  test.each(['feed', 'preferences', 'reminders'].flatMap((key) => DAMAGE.map((text) => [key, text])))(
    '%s as %j',
    async (key, text) => {
      phone.disk.set(key, text)
      phone.isOnline = false
      await restart()
      await refresh()
      expectNothingLost()
      phone.isOnline = true
      await refresh()
      expect(currentFeed().snapshot.strikes).toHaveLength(1)
      expectNothingLost()
    },
  )

  test('in both copies is reported, and new settings are saved again', async () => {
    for (const key of ['preferences', 'preferences.copy']) phone.disk.set(key, '{')
    await restart()
    expect(preferences().problem).toBe('damaged')
    await refresh()
    expect(saved('faults').find(({ during }) => during === 'read preferences').cause).toContain('JSON')
    await setListed('regionCodes', '12', true)
    expect(saved('preferences').regionCodes).toEqual(['12'])
  })
})

test.each(['preferences', 'reminders'])('a missing %s key is made good from its copy', async (key) => {
  phone.disk.delete(key)
  await restart()
  await refresh()
  expectNothingLost()
})

test("a newer release's records are used where understood, and never written over", async () => {
  for (const [key, text] of phone.disk) phone.disk.set(key, text.replace(/"version":\d+/, '"version":99'))
  const before = new Map(phone.disk)
  await restart()
  await setPreferences({ language: 'fr' })
  await refresh()
  expect(preferences().problem).toBe('newer')
  for (const key of ['preferences', 'reminders']) expect(phone.disk.get(key)).toBe(before.get(key))
  expectNothingLost()
})

test('after a failed read nothing is written or cancelled, and changes made meanwhile are kept', async () => {
  const before = new Map(phone.disk)
  Object.assign(phone, { canRead: false, isOnline: false })
  await restart()
  for (const code of ['03', '12']) await setListed('regionCodes', code, true)
  await setListed('followedLineIds', 'milan-m1', true)
  await refresh()
  expect(phone.disk).toEqual(before)
  expect(scheduler.pending()).toHaveLength(3)

  phone.canRead = true
  await loadSavedState()
  expect(saved('preferences')).toMatchObject({ regionCodes: ['03', '12'], followedLineIds: ['milan-m1'] })
  expect(currentFeed().snapshot.strikes).toHaveLength(1)
})

test('a full disk is reported, the app goes on, and everything is saved once there is room', async () => {
  phone.writesLeft = 0
  calendar.answer = freshFeedOf(STRIKE, { first: FRIDAY + 7 })
  await setPreferences({ morningTime: '06:00' })
  await refresh()
  const reminders = scheduler.pending().filter(({ strikeId }) => strikeId)
  expect([preferences().problem, feedCacheStore.getState().unsaved, reminders.length]).toEqual([
    'unsaved',
    ['feed'],
    5,
  ])

  phone.writesLeft = Infinity
  await refresh()
  await restart()
  expect([preferences().value.morningTime, currentFeed().snapshot.strikes.length]).toEqual(['06:00', 2])
})

test.each([0, 1, 2, 3, 4, 5])(
  'a kill after %i writes of a revoking sync still gives exactly one notification',
  async (writes) => {
    calendar.answer = freshFeedOf({ ...STRIKE, revoked: true })
    phone.writesLeft = writes
    await refresh()
    phone.writesLeft = Infinity
    await restart()
    await refresh()

    // The system shows notifications with the same id as one.
    expect(new Set(scheduler.fired().map(({ id }) => id)).size).toBe(1)
    expect([firedTitles()[0], scheduler.pending(), saved('reminders').outbox]).toEqual([
      'M1 strike on Fri 12 Mar revoked',
      [],
      [],
    ])
    expect(preferences().value.followedLineIds).toEqual(['milan-m1'])
  },
)

test('a failure to schedule is reported, and mended by the next run', async () => {
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('no alarm'))
  calendar.answer = freshFeedOf({ ...STRIKE, revoked: true })
  await refresh()
  expect([deliveryStore.getState().failed, firedTitles()]).toEqual([true, []])
  await refresh()
  expect([deliveryStore.getState().failed, firedTitles()]).toEqual([
    false,
    ['M1 strike on Fri 12 Mar revoked'],
  ])
})

test('a clock that was a year ahead, and is set back, costs nothing', async () => {
  scheduler.pending().forEach(({ id }) => scheduler.cancel(id))
  jest.setSystemTime(at('10:00', FRIDAY + 365))
  calendar.answer += '\n'
  await refresh()
  expect(currentFeed().snapshot.strikes).toEqual([])
  jest.setSystemTime(MONDAY)
  await refresh()
  expect(currentFeed().snapshot.strikes).toHaveLength(1)
  expectNothingLost()
})

test.each([
  ['the same file', ''],
  ['a new file', '\n'],
])('one sync of %s with a slow clock leaves no warning', async (_name, change) => {
  calendar.answer += change
  for (const now of [MONDAY - 10 * 86_400_000, MONDAY]) {
    jest.setSystemTime(now)
    await refresh()
  }
  expect(trustOf(currentFeed(), preferences().value, MONDAY).doubt).toBeNull()
})

test.each([
  ['2027-03-28', ['2027-03-27T19:00:00.000Z', '2027-03-28T05:00:00.000Z']],
  ['2027-10-31', ['2027-10-30T18:00:00.000Z', '2027-10-31T06:00:00.000Z']],
])('reminders keep their clock times across the change on %s', async (date, times) => {
  const first = Date.parse(date) / 86_400_000
  jest.setSystemTime(at('10:00', first - 3))
  calendar.answer = freshFeedOf({ id: 5, first })
  await refresh()
  expect(scheduler.pending().map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual(times)
})

describe('in the background', () => {
  const runTask = () => [...tasks.values()][0]()

  test('the task is registered for every six hours under the name it was defined with', async () => {
    await backgroundSync.register()
    expect(registerTaskAsync).toHaveBeenCalledWith([...tasks.keys()][0], { minimumInterval: 360 })
  })

  test("with no screen, it loads what is saved and announces a revocation in the user's language", async () => {
    await setPreferences({ language: 'it' })
    restartApp()
    calendar.answer = freshFeedOf({ ...STRIKE, revoked: true })
    expect(await runTask()).toBe(1)
    expect([firedTitles(), scheduler.pending()]).toEqual([['Sciopero M1 di ven 12 mar revocato'], []])
  })

  test('it reconciles even when the download fails', async () => {
    scheduler.pending().forEach(({ id }) => scheduler.cancel(id))
    restartApp()
    phone.isOnline = false
    expect(await runTask()).toBe(2)
    expectNothingLost()
  })

  test('at the same time as the foreground, it makes one request and one notification', async () => {
    const local = createLocalBackgroundSync()
    await local.register()
    Object.assign(calendar, { answer: freshFeedOf({ ...STRIKE, revoked: true }), requests: 0 })
    await Promise.all([refresh(), runTask(), local.trigger()])
    expect([calendar.requests, firedTitles()]).toEqual([1, ['M1 strike on Fri 12 Mar revoked']])
  })
})

// Never regenerate these samples: they are what users have on their phones.
async function openOffline(name) {
  const sample = JSON.parse(readFileSync(`tests/fixtures/${name}.json`, 'utf8'))
  phone.disk = new Map(Object.entries(sample).map(([key, record]) => [key, JSON.stringify(record)]))
  phone.isOnline = false
  await restart()
  expect(preferences()).toMatchObject({ problem: null, value: sample.preferences.data })
  expect(remindersStore.getState().problem).toBeNull()
  return sample
}

test('what release 1.0 saved opens whole and offline, with the same reminders, and again once rewritten', async () => {
  const sample = await openOffline('saved-1.0')
  const { snapshot, sync } = sample.feed.data.clientState.queries[0].state.data
  expect(currentFeed().sync).toEqual(sync)
  for (let run = 0; run < 2; run++) {
    await refresh()
    expect(currentFeed().snapshot.strikes).toMatchObject(snapshot.strikes)
    expect(currentFeed().snapshot.strikes.map(({ companies }) => companies)).toEqual([
      [{ name: 'ATM MILANO', operatorId: 'atm-milano' }],
      [{ name: 'ATAC', operatorId: 'atac' }],
      [],
    ])
    expect(trustOf(currentFeed(), preferences().value, MONDAY)).toMatchObject({
      doubt: null,
      knownUntil: FRIDAY + 26,
    })
    expect(scheduler.pending().map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual(
      sample.reminders.data.reminders.map(({ fireAt }) => fireAt).sort(),
    )
    expect(preferences().value.occasionalSectors).toEqual([])
    await restart()
  }
  expect(['preferences', 'reminders', 'feed'].map((key) => JSON.parse(phone.disk.get(key)).version)).toEqual([
    1, 3, 2,
  ])
})

test.each(['saved-format-2', 'saved-1.1', 'saved-1.2'])(
  '%s opens whole and offline, with the same reminders',
  async (name) => {
    const sample = await openOffline(name)
    // It never had a use.
    delete sample.feed.data.snapshot.missingUntil
    expect(currentFeed()).toMatchObject(sample.feed.data)
    const { trips, readerVersion: _, ...reminders } = sample.reminders.data
    expect(remindersStore.getState().value).toMatchObject({
      ...reminders,
      trips: trips.map(({ trip, verdict, noticeIds }) => ({ trip, noticeIds, outcome: { verdict } })),
    })
    await refresh()
    expect([firedTitles(), scheduler.pending().map(({ fireAt }) => new Date(fireAt).toISOString())]).toEqual([
      [],
      [...new Set(sample.reminders.data.reminders.map(({ fireAt }) => fireAt))].sort(),
    ])
  },
)
