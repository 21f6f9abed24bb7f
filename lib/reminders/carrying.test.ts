import { readSnapshot } from '@/lib/sync/savedFeed'
import { DAY } from '@/lib/time/days'
import { stoppageWithNotice } from '@/lib/travel/stoppages'
import { FRIDAY, GENERAL, at, feedOf } from '@/tests/support/notices'
import { MONDAY, ONLY_M1, textOf, timeOf, userWith } from '@/tests/support/reminders'

const OLD = { text: 'dalle 9 alle 13' }
const REVOKED = { ...OLD, revoked: true }
const NEW = { first: FRIDAY + 14, text: 'dalle 11 alle 15' }

/** Their syncs go through the saved feed, which notes when it first sees each notice and revocation. */
async function riderWith(samples, preferences = { defaultRemindersOn: false }) {
  const start = MONDAY - 7 * DAY
  let snapshot = readSnapshot(feedOf(...samples), '', null, start)
  const user = await userWith(samples, { ...ONLY_M1, ...preferences }, { now: start })
  return {
    ...user,
    syncOnDay(day, next) {
      const now = start + day * DAY
      snapshot = readSnapshot(feedOf(...next), String(day), snapshot, now)
      return user.run({ strikes: snapshot.strikes, now })
    },
    newDate: () => stoppageWithNotice(snapshot.strikes, '1').newDate,
  }
}

describe('a postponement', () => {
  test('is one notification, with the new date', async () => {
    const user = await riderWith([OLD], {})
    expect((await user.syncOnDay(1, [REVOKED, NEW])).map(textOf)).toEqual([
      'M1 strike on Fri 12 Mar revoked\nNew date: Fri 26 Mar.\nRevoked: ATM Milano strike (Milan).',
    ])
    expect(user.times()).toEqual(['13 20:00', '14 07:00'])
  })

  test.each([
    ['with the revocation', [OLD]],
    ['after the revocation', [REVOKED]],
    ['before the revocation', [OLD, NEW]],
  ])('whose notice comes %s keeps the user’s reminders as far from the start', async (_name, between) => {
    const user = await riderWith([OLD])
    await user.set({ kind: 'beforeStart', minutes: 30 })
    await user.setCustom(at('18:00', FRIDAY - 1))
    const news = [...(await user.syncOnDay(1, between)), ...(await user.syncOnDay(8, [REVOKED, NEW]))]
    expect(news.map(({ title }) => title)).toEqual(['M1 strike on Fri 12 Mar revoked'])
    expect(user.newDate()).toEqual({ noticeId: '2', day: FRIDAY + 14 })
    expect(user.times()).toEqual(['13 20:00', '14 10:30'])
  })

  test.each([
    ['comes eight days later', 9, [NEW]],
    ['is another union’s', 2, [{ ...NEW, unions: 'Altra Sigla' }]],
    ['is another company’s', 2, [{ ...NEW, company: 'NET' }]],
    ['is in another area', 2, [{ ...NEW, area: 'MONZA' }]],
    ['is one of two', 2, [NEW, { ...NEW, first: FRIDAY + 21 }]],
  ])('is not made of a notice that %s', async (_name, day, added) => {
    const user = await riderWith([OLD])
    await user.syncOnDay(1, [REVOKED])
    await user.syncOnDay(day, [REVOKED, ...added])
    expect(user.newDate()).toBeNull()
  })

  test('is found on a day when another union already strikes', async () => {
    const other = { ...NEW, unions: 'Altra Sigla' }
    const user = await riderWith([OLD, other])
    await user.setCustom(at('18:00', FRIDAY - 1))
    expect((await user.syncOnDay(1, [REVOKED, other, NEW]))[0].body).toContain('New date: Fri 26 Mar')
    expect(user.times()).toEqual(['13 20:00'])
  })

  test('is not made of a notice that arrived revoked', async () => {
    const user = await riderWith([REVOKED])
    await user.syncOnDay(1, [REVOKED, NEW])
    expect(user.newDate()).toBeNull()
  })

  test.each([
    ['two whole days', { first: FRIDAY + 14, last: FRIDAY + 15, text: 'intere giornate' }],
    [
      'a day and its trains’ eve',
      { first: FRIDAY + 14, text: '24 ore, ferrovie dalle 21 del 25/3 alle 21 del 26/3' },
    ],
  ])('of a general strike to %s gives its first whole day', async (_name, next) => {
    const user = await riderWith([GENERAL])
    await user.syncOnDay(1, [
      { ...GENERAL, revoked: true },
      { ...GENERAL, ...next },
    ])
    expect(user.newDate().day).toBe(FRIDAY + 14)
  })

  test.each([
    ['moves an "on"', false, true, undefined, 2],
    ['does not move an "off"', true, false, undefined, 2],
    ['leaves a choice made on the new date', true, true, false, 0],
  ])('%s', async (_name, defaultRemindersOn, onOld, onNew, count) => {
    const user = await riderWith([OLD], { defaultRemindersOn })
    await user.syncOnDay(1, [OLD, NEW])
    if (onNew !== undefined) await user.set({ kind: 'defaults', on: onNew }, 2)
    await user.set({ kind: 'defaults', on: onOld })
    await user.syncOnDay(2, [REVOKED, NEW])
    expect(user.times()).toHaveLength(count)
  })
})

describe('a reminder that would move into the night', () => {
  const EARLY = 'dalle 3.01 alle 7'
  const BEFORE_60 = (user) => user.set({ kind: 'beforeStart', minutes: 60 })
  const CUSTOM = (user) => user.setCustom(at('08:00'))

  test.each([
    ['a custom one, by an edit', CUSTOM, [{ text: EARLY }], '-1 19:30'],
    ['a custom one, by a postponement', CUSTOM, [REVOKED, { ...NEW, text: EARLY }], '13 19:30'],
    ['one before the start, by an edit', BEFORE_60, [{ text: EARLY }], '-1 19:30'],
    ['one before the start, by a postponement', BEFORE_60, [REVOKED, { ...NEW, text: EARLY }], '13 19:30'],
    ['one before a late start', BEFORE_60, [{ text: 'dalle 23.30 alle 24' }], '0 19:30'],
  ])('goes back to the evening time: %s', async (_name, set, next, time) => {
    const user = await riderWith([OLD], { defaultRemindersOn: false, eveningTime: '19:30' })
    await set(user)
    await user.syncOnDay(1, next)
    expect([user.times(), user.controls(next.length).listed.map(timeOf)]).toEqual([[time], [time]])
  })

  test('stays there if the user had put it in the night', async () => {
    const user = await riderWith([{ text: 'dalle 5 alle 9' }])
    await BEFORE_60(user)
    await user.setCustom(at('04:30'))
    await user.syncOnDay(1, [{ text: EARLY }])
    expect(user.times()).toEqual(['0 02:01', '0 02:31'])
  })
})

test('a revocation is about the notice that stood last, and not one that arrived revoked', async () => {
  const earlier = { ...GENERAL, first: FRIDAY - 1, last: FRIDAY, text: 'intere giornate', revoked: true }
  const user = await riderWith([earlier, GENERAL], {})
  expect(await user.syncOnDay(1, [earlier, { ...GENERAL, revoked: true }])).toMatchObject([
    { title: 'M1 strike on Fri 12 Mar revoked', strikeId: '2' },
  ])
})

describe('a reminder that was crossed out', () => {
  async function withCross() {
    const user = await userWith([OLD])
    await user.set({ kind: 'removed', slot: 'evening', day: FRIDAY })
    return user
  }

  test.each([
    ['its strike’s switch', (user, on) => user.switchDefaults(on)],
    ['the switch in Settings', (user, on) => user.prefer({ defaultRemindersOn: on })],
  ])('comes back when %s goes off and on', async (_name, turn) => {
    const user = await withCross()
    for (const on of [false, true]) await turn(user, on)
    expect(user.times()).toEqual(['-1 20:00', '0 07:00'])
  })

  test('stays out when its strike is edited to another day', async () => {
    const user = await withCross()
    await user.sync([NEW])
    expect(user.times()).toEqual(['14 07:00'])
  })
})

test('muting a company silences default reminders that were switched on, until they are again', async () => {
  const user = await userWith([{ ...OLD, company: 'AUTOLINEE ESEMPIO' }])
  await user.switchDefaults(true)
  expect(await user.prefer({ mutedCompanies: ['AUTOLINEE ESEMPIO'] })).toEqual([])
  expect([user.times(), user.controls().defaults]).toEqual([[], 'off'])
  await user.switchDefaults(true)
  expect(user.times()).toEqual(['-1 20:00', '0 07:00'])
})
