import { wordingFor } from '@/lib/i18n/translator'
import { range } from '@/lib/lists'
import { isoDate } from '@/lib/time/days'
import { zoneNamed } from '@/lib/time/zone'
import { AIR, ATAC, BUSES, FRIDAY, GENERAL, RAIL, TOWNS, at } from '@/tests/support/notices'
import { M1, MONDAY, timeOf, userWith } from '@/tests/support/reminders'

const EVE = { ...GENERAL, text: "24 ore, ferrovie dalle 21 dell'11/3 alle 21 del 12/3" }
const NINE = { text: 'dalle 9 alle 13' }
const OFF = { defaultRemindersOn: false }
const BEFORE_30 = { kind: 'beforeStart', minutes: 30 }

describe('default reminders', () => {
  test.each([
    ['the evening before and the morning', [{}], {}, ['-1 20:00', '0 07:00']],
    ["the user's own times", [{}], { eveningTime: '18:30', morningTime: '06:15' }, ['-1 18:30', '0 06:15']],
    ['an evening time after midnight', [{}], { eveningTime: '00:30' }, ['0 00:30', '0 07:00']],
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
    ['but not for metro users', [EVE], M1, ['-1 20:00', '0 07:00']],
    ['one notification for one minute', [{}, AIR, RAIL], {}, ['-1 20:00', '0 07:00']],
    [
      'none for strikes that would not turn the banner red',
      [ATAC, { revoked: true }, { ...AIR, company: 'ESEMPIO HANDLING' }],
      {},
      [],
    ],
    ['none for a type that is no ride', [AIR], { occasionalSectors: ['flight'] }, []],
    ['none when they are off', [{}], OFF, []],
    ['none during the first run', [{}], { onboarded: false }, []],
  ])('%s', async (_name, samples, preferences, expected) =>
    expect((await userWith(samples, preferences)).times()).toEqual(expected),
  )

  test.each([
    ['dalle 5 alle 9', '0 05:30'],
    ['dalle 9 alle 13', '0 07:00'],
  ])('come before a 06:30 commute only when it is at risk: %s', async (text, time) => {
    const trips = [{ id: 'out', mode: 'metro', lineId: 'milan-m1', weekdays: [5], time: '06:30' }]
    expect((await userWith([{ text }], { ...M1, trips })).times()).toEqual(['-1 20:00', time])
  })

  test('warn of a 00:15 commute in the evening, and still ring in the morning', async () => {
    const trips = ['14:00', '00:15'].map((time) => ({
      id: time,
      mode: 'metro',
      lineId: 'milan-m1',
      weekdays: [4, 5],
      time,
    }))
    const user = await userWith([{ text: 'dalle 00.01 alle 15' }], { ...M1, trips })
    expect(user.times()).toEqual(['-1 20:00', '0 07:00'])
    expect(user.texts()).toEqual([
      expect.stringMatching(/00:15.* at risk/),
      expect.stringMatching(/^Your 14:00 on M1 is at risk/),
    ])
  })

  test('can be switched on for any stoppage, and removed one by one', async () => {
    const user = await userWith([ATAC])
    await user.set({ kind: 'defaults', on: true })
    await user.set({ kind: 'removed', slot: 'evening', day: FRIDAY })
    expect(user.times()).toEqual(['0 07:00'])
  })

  test('cover the town of a stay on its days only', async () => {
    const leg = (id, day, places) => ({ id, mode: 'train', date: isoDate(day), places })
    const trips = [
      leg('in', FRIDAY, [TOWNS.milan, TOWNS.rome]),
      leg('out', FRIDAY + 2, [TOWNS.rome, TOWNS.milan]),
    ]
    const strikes = [{ first: FRIDAY - 1 }, { first: FRIDAY + 2, last: FRIDAY + 3 }, { first: FRIDAY + 5 }]
    const user = await userWith(
      strikes.map((days) => ({ ...ATAC, ...NINE, ...days })),
      { trips },
    )
    expect(user.times()).toEqual(['1 20:00', '2 07:00'])
  })

  test('are saved as disabled without permission', async () => {
    const user = await userWith([{}], {}, { permitted: false })
    expect([user.times(), user.state.saved.reminders.map(({ enabled }) => enabled)]).toEqual([
      [],
      [false, false],
    ])
  })

  test('have a switch that is on only with something behind it', async () => {
    const user = await userWith([NINE])
    expect(user.controls().defaults).toBe('on')
    for (const slot of ['evening', 'morning']) await user.set({ kind: 'removed', slot, day: FRIDAY })
    expect(user.controls()).toMatchObject({ defaults: 'off', listed: [] })
    await user.switchDefaults(true)
    expect(user.times()).toEqual(['-1 20:00', '0 07:00'])
    await user.run({ now: at('07:30') })
    expect(user.controls()).toMatchObject({ defaults: 'passed', listed: [] })
  })

  test('say when the morning time comes after the end', async () => {
    const user = await userWith([NINE], { morningTime: '13:30' })
    expect([user.times(), user.controls().noMorningOn]).toEqual([['-1 20:00'], FRIDAY])
  })
})

describe('what the user set belongs to the stoppage', () => {
  async function withAllSet(samples) {
    const user = await userWith(samples)
    await user.set({ kind: 'defaults', on: false })
    await user.set(BEFORE_30)
    await user.setCustom(at('18:00', FRIDAY - 2))
    return user
  }
  const listed = (user, id) => user.controls(id).listed.map(timeOf)
  const SET = ['-2 18:00', '0 08:30']

  test.each([
    ['is reissued under another number', [NINE], [{ ...NINE, revoked: true }, NINE], 2],
    ['loses its leading notice', [NINE, NINE], [{ ...NINE, revoked: true }, NINE], 2],
    ['gains a region', [NINE], [{ ...NINE, area: 'LOMBARDIA, PIEMONTE' }], 1],
  ])('and outlasts one that %s, with no news', async (_name, before, after, id) => {
    const user = await withAllSet(before)
    expect(await user.sync(after)).toEqual([])
    expect([user.times(), listed(user, id)]).toEqual([SET, SET])
  })

  test('and comes back with one that is reissued a day after its revocation', async () => {
    const user = await withAllSet([NINE])
    await user.sync([{ ...NINE, revoked: true }])
    expect(user.times()).toEqual([])
    const news = await user.sync([{ ...NINE, revoked: true }, NINE], at('10:00', FRIDAY - 3))
    expect([user.times(), news.map(({ body }) => body)]).toEqual([
      SET,
      ['Now affects you.\nATM Milano strike: 09:00–13:00.'],
    ])
  })

  test('and waits silently while it is out of the feed', async () => {
    const user = await withAllSet([NINE])
    expect([await user.sync([{ id: 7, ...ATAC }]), user.times()]).toEqual([[], []])
    expect([await user.sync([NINE]), user.times()]).toEqual([[], SET])
  })

  test('and moves with it to another day', async () => {
    const user = await withAllSet([NINE])
    await user.sync([{ first: FRIDAY + 21, text: 'dalle 11 alle 15' }])
    expect(user.times()).toEqual(['19 18:00', '21 10:30'])
  })

  test('but is not moved into the past', async () => {
    const user = await withAllSet([NINE])
    await user.sync([{ first: FRIDAY - 2, text: 'dalle 19 alle 23' }], at('20:00', FRIDAY - 4))
    expect(user.times()).toEqual(['-2 18:00', '-2 18:30'])
  })
})

describe('"before start"', () => {
  test.each([
    ["the user's own line, not the trains of the eve", EVE, { followedLineIds: ['milan-m1'] }, '0 08:15'],
    ['the trains, for their riders', EVE, { sectors: ['train'] }, '-1 20:30'],
    ["the metro's own hours", { text: 'superficie dalle 9 alle 13, metro dalle 18 alle 22' }, M1, '0 17:30'],
  ])('is timed from %s', async (_name, sample, preferences, time) => {
    const user = await userWith([sample], { ...OFF, ...preferences })
    await user.set(BEFORE_30)
    expect(user.times()).toEqual([time])
  })

  test.each(['4 ore', 'da inizio servizio alle 12'])('is not offered for "%s"', async (text) => {
    const user = await userWith([{ ...BUSES, text }])
    expect(user.controls()).toMatchObject({ start: null, offsets: [] })
  })

  test('is offered only while it can ring', async () => {
    expect((await userWith([NINE], {}, { now: at('08:10') })).controls().offsets).toEqual([15, 30])
  })

  test('rings at the morning time while the hours are unknown', async () => {
    const user = await userWith([NINE], OFF)
    await user.set(BEFORE_30)
    await user.sync([{ text: '4 ore' }])
    expect([user.times(), user.controls().listed.map(timeOf)]).toEqual([['0 07:00'], ['0 07:00']])
    await user.sync([{ text: 'dalle 18 alle 22' }])
    expect(user.times()).toEqual(['0 17:30'])
  })
})

describe('a custom reminder', () => {
  test.each([
    ['moves by as much as a start that overtakes it', 'dalle 18 alle 22', 'dalle 8.45 alle 12.45', '0 07:45'],
    ['stays while it still comes first', 'dalle 18 alle 22', 'dalle 19 alle 23', '0 17:00'],
    ['stays when the hours become unknown', 'dalle 18 alle 22', '4 ore', '0 17:00'],
    ['stays inside a strike, where the user put it', 'dalle 9 alle 22', 'dalle 8 alle 22', '0 17:00'],
    ['comes before hours that are published late', '4 ore', 'dalle 9 alle 13', '0 08:00'],
  ])('%s', async (_name, before, after, time) => {
    const user = await userWith([{ text: before }], OFF)
    await user.setCustom(at('17:00'))
    await user.sync([{ text: after }])
    expect([user.times(), user.controls().listed.map(timeOf)]).toEqual([[time], [time]])
  })

  test('is not listed once it cannot ring', async () => {
    const user = await userWith([{ text: 'dalle 18 alle 22' }], OFF)
    await user.setCustom(at('17:00'))
    const news = await user.sync([{ text: 'dalle 8.45 alle 12.45' }], at('08:00'))
    expect([user.times(), user.controls().listed, news.length]).toEqual([[], [], 1])
  })

  test.each([
    [GENERAL, EVE],
    [RAIL, { ...RAIL, first: FRIDAY - 1, last: FRIDAY, text: 'dalle 21 alle 21' }],
  ])('stays put when a strike only gains its eve: %j', async (before, after) => {
    const user = await userWith([before], OFF)
    await user.setCustom(at('12:00', FRIDAY - 1))
    await user.sync([after])
    expect(user.times()).toEqual(['-1 12:00'])
  })
})

describe('in another zone', () => {
  const inNewYork = () => userWith([{}], {}, { zone: zoneNamed('America/New_York') })

  test("reminders follow the phone's clock, on Italian dates", async () => {
    const user = await inNewYork()
    expect(user.times()).toEqual(['0 02:00', '0 13:00'])
    expect(user.texts()).toEqual([
      expect.stringMatching(/^.* tomorrow\n[^]*Italian time\.$/),
      expect.stringMatching(/^.* today\n/),
    ])
  })

  test('the morning one rings on landing in Rome after its time', async () => {
    const user = await inNewYork()
    await user.moveTo('Europe/Rome', at('08:30'))
    await user.run({ now: at('14:00') })
    expect(user.rung()).toEqual(['0 02:00', '0 08:30'])
  })

  test('the evening one does not ring again in London, nor take another with it', async () => {
    const user = await userWith([{}])
    await user.setCustom(at('21:00', FRIDAY - 1))
    await user.moveTo('Europe/London', at('20:30', FRIDAY - 1))
    expect(user.controls().listed.map(({ kind }) => kind)).toEqual(['custom', 'morning'])
    await user.run({ now: at('14:00') })
    expect(user.rung()).toEqual(['-1 20:00', '-1 21:00', '0 08:00'])
  })
})

describe('pending notifications', () => {
  test('are at most 60, nearest first, and are refilled as they fire', async () => {
    const user = await userWith(range(0, 39).map((day) => ({ first: FRIDAY + day })))
    expect(user.times().at(-1)).toBe('29 07:00')
    await user.run({ now: at('07:10') })
    expect([user.rung().length, user.times().length, user.times().at(-1)]).toEqual([2, 60, '30 07:00'])
  })

  test('are left alone by a second run, and as they go off', async () => {
    const user = await userWith([{}])
    const calls = [jest.spyOn(user.scheduler, 'schedule'), jest.spyOn(user.scheduler, 'cancel')]
    for (const now of [MONDAY, at('20:00', FRIDAY - 1)]) await user.run({ now })
    for (const call of calls) expect(call).not.toHaveBeenCalled()
  })

  test('that a phone missed by being off become one, which speaks of now', async () => {
    const user = await userWith([NINE], M1)
    await user.set(BEFORE_30)
    user.scheduler.switchOff()
    user.state.now = at('09:30')
    user.scheduler.switchOn()
    await user.run()
    expect(user.scheduler.fired()).toMatchObject([{ title: 'M1 is at risk until 13:00 today' }])
  })

  test('are replaced when the language changes', async () => {
    const user = await userWith([{}])
    await user.run({ wording: wordingFor('de') })
    expect(user.scheduler.pending().map(({ title }) => title)).toEqual([
      'ATM Milano kann morgen ab 08:45 ausfallen',
      'ATM Milano kann heute ab 08:45 ausfallen',
    ])
  })
})
