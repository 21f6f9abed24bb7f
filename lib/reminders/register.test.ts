import { strikesIn } from '@/lib/answers/joined'
import { readRegisterSnapshot, readSnapshot } from '@/lib/sync/savedFeed'
import { isoDate } from '@/lib/time/days'
import { stoppageWithNotice } from '@/lib/travel/stoppages'
import { FRIDAY, GENERAL, TOWNS, at, freshFeedOf } from '@/tests/support/notices'
import { OF_ALL, OF_ATAC, registerFileOf } from '@/tests/support/records'
import { ONLY_M1, textOf, userWith } from '@/tests/support/reminders'

const NOTICE = { text: 'dalle 9 alle 13' }
const RECORD = { hours: '4 ORE: DALLE 09.00 ALLE 13.00' }
const LATER_RECORD = { hours: '4 ORE: DALLE 18.00 ALLE 22.00' }
const EARLY = { earlyNoticeOn: true }

/** Each sync is a day after the last, from ten days before the strike. It resolves to the texts of its news. */
async function riderWith(preferences = {}) {
  let day = FRIDAY - 11
  const feed = { snapshot: null, register: null }
  const user = await userWith(
    [{ id: 900, sector: 'Scuola' }],
    { ...ONLY_M1, ...preferences },
    { now: at('10:00', day) },
  )
  async function sync(notices, records, { isCurrent = true } = {}) {
    const now = at('10:00', ++day)
    const latest = { ...OF_ATAC, first: FRIDAY + 40, announced: isCurrent ? day : day - 8 }
    feed.snapshot = readSnapshot(freshFeedOf(...notices), String(day), feed.snapshot, now)
    feed.register = readRegisterSnapshot(registerFileOf(...records, latest), String(day), feed.register, now)
    const strikes = strikesIn({ ...feed, sync: { lastSuccessAt: new Date(now).toISOString() } }, now)
    return (await user.run({ strikes, now })).map(textOf)
  }
  await sync([], [])
  return { ...user, sync, recordId: (index = 0) => feed.register.strikes[index].id }
}

describe('a record with no notice', () => {
  test('keeps its address and reminders when it is edited and when its notice arrives, and rings once', async () => {
    const user = await riderWith(EARLY)
    expect(await user.sync([], [RECORD])).toEqual([expect.stringContaining('Just announced')])
    const id = user.recordId()
    await user.set({ kind: 'beforeStart', minutes: 30 }, id)
    const edited = { ...RECORD, who: 'PERSONALE VIAGGIANTE SOC. ATM DI MILANO', note: 'ADESIONE OS ALTRA' }
    for (const [notices, records] of [
      [[], [edited]],
      [[{ ...NOTICE, area: 'MILANO, MONZA' }], [edited]],
    ]) {
      expect(await user.sync(notices, records)).toEqual([])
      expect(user.times()).toEqual(['-1 20:00', '0 07:00', '0 08:30'])
    }
    expect(stoppageWithNotice(user.state.strikes, id).notices[0].id).toBe('1')
    expect([await user.sync([NOTICE], []), user.times().length]).toEqual([[], 3])
  })

  test('takes its reminders into the record that it is merged with', async () => {
    const user = await riderWith({ defaultRemindersOn: false })
    await user.sync([], [{ ...RECORD, last: FRIDAY + 1, unions: 'OSR ALTRA' }])
    await user.set({ kind: 'beforeStart', minutes: 30 }, user.recordId())
    await user.sync([], [{ ...RECORD, last: FRIDAY + 1, unions: 'OSR ALTRA' }, RECORD])
    expect((await user.sync([], [RECORD])).join()).not.toMatch(/revoked|no longer/)
    expect(user.times()).toEqual(['0 08:30'])
  })

  test.each([
    ['an edit', [], [LATER_RECORD]],
    ['its notice', [{ text: 'dalle 18 alle 22' }], [RECORD]],
  ])('that gets other hours from %s is news only to someone who was told', async (_name, ...files) => {
    const [told, untold] = [await riderWith(EARLY), await riderWith()]
    for (const user of [told, untold]) await user.sync([], [RECORD])
    expect(await told.sync(...files)).toEqual([expect.stringMatching(/^M1 stops at 18:00 .*\nHours changed/)])
    expect([await untold.sync(...files), untold.times()]).toEqual([[], ['-1 20:00', '0 07:00']])
  })

  test('that is brought forward past its reminders is announced', async () => {
    const user = await riderWith()
    await user.sync([], [LATER_RECORD])
    expect(await user.sync([], [{ ...LATER_RECORD, first: FRIDAY - 8 }])).toEqual([
      expect.stringMatching(/18:00 today\nJust announced/),
    ])
  })

  describe('that leaves the file', () => {
    const GONE =
      'M1 strike on Fri 12 Mar no longer listed\nATM Milano strike (Milan).\nIt may still go ahead: check with your operator.'

    test.each([
      ['had the early notice', EARLY, () => {}],
      ['set a reminder on it', {}, (user) => user.setCustom(at('06:30'), user.recordId())],
      ['had its evening reminder', {}, (user) => user.run({ now: at('20:30', FRIDAY - 1) })],
    ])('is told once to someone who %s', async (_name, preferences, act) => {
      const user = await riderWith(preferences)
      await user.sync([], [RECORD])
      await act(user)
      expect([await user.sync([], []), await user.sync([], []), user.times()]).toEqual([[GONE], [], []])
    })

    test('is no news to someone who never heard of it', async () => {
      const user = await riderWith()
      await user.sync([], [RECORD])
      expect([await user.sync([], []), await user.sync([], [RECORD])]).toEqual([[], []])
    })

    test("is not called off by another union's revoked notice", async () => {
      const user = await riderWith(EARLY)
      const other = { ...NOTICE, unions: 'Altra Sigla', revoked: true }
      await user.sync([other], [RECORD])
      expect(await user.sync([other], [])).toEqual([GONE])
    })

    test('and comes back has its reminders again', async () => {
      const user = await riderWith({ defaultRemindersOn: false })
      await user.sync([], [RECORD])
      await user.setCustom(at('06:30'), user.recordId())
      await user.sync([], [])
      expect([await user.sync([NOTICE], []), user.times()]).toEqual([
        [expect.stringContaining('Now affects you')],
        ['0 06:30'],
      ])
    })

    test('frees a trip without a word of revocation', async () => {
      const trip = { id: 't', mode: 'metro', date: isoDate(FRIDAY), time: '10:00', places: [TOWNS.milan] }
      const user = await riderWith({ followedLineIds: [], trips: [trip] })
      expect(await user.sync([], [RECORD])).toHaveLength(1)
      expect(await user.sync([], [])).toEqual([expect.stringMatching(/^No strike listed(?![^]*evoked)/)])
    })
  })

  test('that is revoked says so', async () => {
    const user = await riderWith()
    await user.sync([], [RECORD])
    expect(await user.sync([], [{ ...RECORD, revoked: true }])).toEqual([
      expect.stringContaining('12 Mar revoked'),
    ])
  })
})

describe('a general strike', () => {
  const EXCLUDED = { ...OF_ALL, note: 'ESCLUSO IL TRASPORTO PUBBLICO LOCALE' }
  const POSTPONED = { ...OF_ALL, note: 'DIFFERIMENTO CON ORDINANZA MINISTERIALE N. 1 T' }

  test.each([
    ['an exclusion', EXCLUDED, /no longer affects you\nGeneral strike/],
    ['an order', POSTPONED, /no longer affects you\nA ministry order postpones/],
  ])('that %s takes away is news to someone who was told of it', async (_name, record, text) => {
    const [told, untold] = [await riderWith(EARLY), await riderWith()]
    for (const user of [told, untold]) await user.sync([GENERAL], [])
    expect(await told.sync([GENERAL], [record])).toEqual([expect.stringMatching(text)])
    expect([await untold.sync([GENERAL], [record]), untold.times()]).toEqual([[], []])
  })

  test('has its reminders again when the register stops, with news only for someone who was told that it was off', async () => {
    const [told, untold] = [await riderWith(EARLY), await riderWith()]
    for (const user of [told, untold]) {
      await user.sync([GENERAL], [])
      await user.sync([GENERAL], [EXCLUDED])
    }
    const stopped = (user) => user.sync([GENERAL], [EXCLUDED], { isCurrent: false })
    expect(await stopped(told)).toEqual([expect.stringContaining('Now affects you')])
    expect([await stopped(untold), untold.times()]).toEqual([[], ['-1 20:00', '0 07:00']])
  })
})
