import { isoDate } from '@/lib/time/days'
import { zoneNamed } from '@/lib/time/zone'
import { AIR, ATAC, FRIDAY, GENERAL, RAIL, TOWNS, WITH_WINDOW, at } from '@/tests/support/notices'
import { ONLY_M1, textOf, userWith } from '@/tests/support/reminders'

const NINE = { text: 'dalle 9 alle 13' }
const REVOKED = { revoked: true }
const titles = (news) => news.map(({ title }) => title)

/** The news of one sync. A second sync of the same feed must bring none. */
async function newsOf(before, after, preferences = {}, now = undefined) {
  const user = await userWith(before, preferences)
  const news = await user.sync(after, now)
  expect(await user.sync(after)).toEqual([])
  return news
}

describe('a stoppage that is called off', () => {
  test('shares one message with the others of its sync', async () => {
    expect((await newsOf([{}, AIR], [REVOKED, { ...AIR, ...REVOKED }])).map(textOf)).toEqual([
      'ATM Milano strike on Fri 12 Mar revoked\nRevoked: ATM Milano strike (Milan).\nESEMPIO AIRWAYS strike on Fri 12 Mar revoked.',
    ])
  })

  test.each([
    ['after its last reminder', at('07:30'), 1],
    ['at night', at('02:00', FRIDAY - 2), 1],
    ['but not once it is over', at('13:30'), 0],
  ])('is news at once %s', async (_name, now, count) =>
    expect(await newsOf([NINE], [{ ...NINE, ...REVOKED }], {}, now)).toHaveLength(count),
  )

  test('is news if it is nearby and had a reminder, and not otherwise', async () => {
    expect(await newsOf([ATAC], [{ ...ATAC, ...REVOKED }])).toEqual([])
    const user = await userWith([ATAC])
    await user.setCustom(at('06:00'))
    expect(titles(await user.sync([{ ...ATAC, ...REVOKED }]))).toEqual(['ATAC strike on Fri 12 Mar revoked'])
  })

  test('gives both its days', async () => {
    const long = { ...GENERAL, last: FRIDAY + 1, text: 'intere giornate' }
    expect(titles(await newsOf([long], [{ ...long, ...REVOKED }], ONLY_M1))).toEqual([
      'M1 strike on Fri 12 Mar–Sat 13 Mar revoked',
    ])
  })

  test('is no news to someone who switched it off', async () => {
    const user = await userWith([{}])
    await user.set({ kind: 'defaults', on: false })
    expect(await user.sync([REVOKED])).toEqual([])
  })

  test('never reads as all clear while another strike stops the same service', async () => {
    const [message] = await newsOf([NINE, GENERAL], [{ ...NINE, ...REVOKED }, GENERAL], ONLY_M1)
    expect(textOf(message)).toMatch(
      /^M1 may stop at 08:45 on Fri 12 Mar\nATM Milano strike on Fri 12 Mar revoked\.\nGeneral strike: all day/,
    )
    expect(message.strikeId).toBe('2')
  })

  test('names the other strike for its own day, and not for its trains’ eve', async () => {
    const eve = { ...GENERAL, text: "24 ore, ferrovie dalle 21 dell'11/3 alle 21 del 12/3" }
    const [message] = await newsOf([AIR, eve], [{ ...AIR, ...REVOKED }, eve], {
      sectors: ['train', 'flight'],
    })
    expect(textOf(message)).toMatch(/^.* may stop at .* on Fri 12 Mar\n[^]*flights/i)
  })

  test('is told once, when the last of its unions withdraws', async () => {
    const user = await userWith([{}, {}, {}])
    expect(await user.sync([REVOKED, {}, {}])).toEqual([])
    expect(await user.sync([REVOKED, REVOKED, {}])).toEqual([])
    expect(titles(await user.sync([REVOKED, REVOKED, REVOKED]))).toEqual([
      'ATM Milano strike on Fri 12 Mar revoked',
    ])
  })
})

describe('an edit', () => {
  test('that takes a window from a line names its new hours', async () => {
    const lost = { text: 'metropolitana dalle 8.45 a fine servizio' }
    expect((await newsOf([WITH_WINDOW], [lost], ONLY_M1)).map(textOf)).toEqual([
      'M1 stops at 08:45 on Fri 12 Mar\nHours changed.\nATM Milano strike: 08:45–end of service.',
    ])
  })

  test.each([
    ['moves the hours', [NINE], [{ text: 'dalle 18 alle 22' }], 'M1 stops at 18:00 on Fri 12 Mar'],
    ['moves the day', [NINE], [{ ...NINE, first: FRIDAY + 7 }], 'M1 stops at 09:00 on Fri 19 Mar'],
    [
      "adds another union's later hours",
      [NINE],
      [NINE, { text: 'dalle 18 alle 22' }],
      'M1 stops at 09:00 on Fri 12 Mar',
    ],
    [
      'excludes the user',
      [GENERAL],
      [{ ...GENERAL, text: '24 ore, esclusi i trasporti' }],
      'General strike on Fri 12 Mar no longer affects you',
    ],
  ])('that %s is news', async (_name, before, after, title) =>
    expect(titles(await newsOf(before, after, ONLY_M1))).toEqual([title]),
  )

  test.each([
    [
      'is about another service',
      'metro dalle 9 alle 13, superficie dalle 9 alle 13',
      'metro dalle 9 alle 13, superficie dalle 14 alle 18',
    ],
    ['only rewords the hours', 'dalle 9 alle 13', '4 ore: dalle ore 09.00 alle ore 13.00'],
  ])('that %s is none', async (_name, before, after) =>
    expect(await newsOf([{ text: before }], [{ text: after }], ONLY_M1)).toEqual([]),
  )

  describe('to a general strike’s trains', () => {
    const BOTH = { ...ONLY_M1, followedOperatorIds: ['trenord'] }
    const general = (text) => ({ ...GENERAL, text: `intera giornata, ${text}` })

    test('is titled by the trains, and not by the line whose hours stay', async () =>
      expect((await newsOf([GENERAL], [general('ferrovie dalle 11 alle 14')], BOTH)).map(textOf)).toEqual([
        expect.stringMatching(/^Trenord may stop at 11:00 on Fri 12 Mar\nHours changed\.\n[^]*M1/),
      ]))

    test('that frees them says so, and calls no hours changed', async () =>
      expect(
        (await newsOf([GENERAL], [general('escluso il trasporto ferroviario')], BOTH)).map(textOf),
      ).toEqual([
        expect.stringMatching(/^M1 .*\nGeneral strike no longer affects: trains\.\nGeneral strike/),
      ]))

    test('that leaves them to another strike gives that one’s hours', async () => {
      const own = { ...RAIL, company: 'TRENORD', text: 'dalle 11 alle 14' }
      const news = await newsOf([GENERAL, own], [general('escluso il trasporto ferroviario'), own], BOTH)
      expect(news.map(textOf)).toEqual([
        expect.stringMatching(/^Trenord stops at 11:00 .*\nHours changed\.\nGeneral strike no longer/),
      ])
    })
  })

  test('inside the hours of a general strike is none', async () =>
    expect(await newsOf([GENERAL, NINE], [GENERAL, { text: 'dalle 10 alle 14' }], ONLY_M1)).toEqual([]))

  test('to hours that have passed is none', async () =>
    expect(await newsOf([NINE], [{ text: 'dalle 8 alle 13' }], ONLY_M1, at('10:00'))).toEqual([]))

  test("that the user makes to their own travel is none, and nor is a long strike's next day", async () => {
    const user = await userWith([{ ...NINE, last: FRIDAY + 20 }, ATAC], ONLY_M1, { now: at('10:00') })
    expect(await user.prefer({ regionCodes: ['03', '12'], sectors: ['metro', 'bus'] })).toEqual([])
    expect(await user.prefer({ regionCodes: ['03'] })).toEqual([])
    for (const days of [1, 2, 12, 19]) expect(await user.run({ now: at('10:00', FRIDAY + days) })).toEqual([])
  })
})

describe('a strike that becomes theirs', () => {
  const PIEDMONT = { ...RAIL, area: 'PIEMONTE', text: 'dalle 9 alle 17' }

  test.each([
    ['by arriving after its reminders', [ATAC], [ATAC, NINE], at('07:30')],
    ['by gaining their region', [PIEDMONT], [{ ...PIEDMONT, area: 'PIEMONTE, LOMBARDIA' }], at('07:30')],
    ['by losing an exclusion', [{ ...GENERAL, text: '24 ore, esclusi i trasporti' }], [GENERAL], at('13:00')],
    ['before its next reminder', [ATAC], [ATAC, { last: FRIDAY + 1, text: 'dalle 14 alle 14' }], at('13:00')],
    ['in the night, and begins before the morning', [ATAC], [ATAC, { text: 'dalle 5 alle 9' }], at('02:00')],
  ])('%s is announced at once', async (_name, before, after, now) =>
    expect((await newsOf(before, after, {}, now)).map(textOf)).toEqual([
      expect.stringMatching(/^.* \d\d:00 today\nJust announced\.\n/),
    ]),
  )

  test.each([
    ['with a reminder to come', NINE, at('06:30')],
    ['days ahead', NINE, undefined],
    ['after its end', { text: 'dalle 5 alle 7' }, at('07:30')],
  ])('%s is no news', async (_name, sample, now) =>
    expect(await newsOf([ATAC], [ATAC, sample], {}, now)).toEqual([]),
  )

  test('days ahead is no news abroad either, where it begins before the evening time', async () => {
    const user = await userWith([ATAC], {}, { zone: zoneNamed('America/New_York') })
    expect([await user.sync([ATAC, RAIL]), user.times()]).toEqual([[], ['0 02:00', '0 13:00']])
  })

  test('is no news at the first sync', async () => {
    const user = await userWith([ATAC], {}, { now: at('07:30') })
    user.state.saved.basis = null
    expect(await user.sync([NINE])).toEqual([])
  })
})

describe('the early notice', () => {
  const EARLY = { ...ONLY_M1, earlyNoticeOn: true, defaultRemindersOn: false }

  test('is one message for a stoppage of theirs, however many unions join, and its end is told too', async () => {
    const user = await userWith([ATAC], EARLY)
    expect((await user.sync([ATAC, NINE, AIR])).map(textOf)).toEqual([
      'M1 stops at 09:00 on Fri 12 Mar\nJust announced.\nATM Milano strike: 09:00–13:00.',
    ])
    expect(await user.sync([ATAC, NINE, AIR, NINE])).toEqual([])
    const off = { ...NINE, ...REVOKED }
    expect(titles(await user.sync([ATAC, off, AIR, off]))).toEqual(['M1 strike on Fri 12 Mar revoked'])
  })

  test('says nothing of a stay that the user adds or removes', async () => {
    const leg = (id, day, places) => ({ id, mode: 'train', date: isoDate(day), places })
    const trips = [
      leg('in', FRIDAY - 1, [TOWNS.milan, TOWNS.rome]),
      leg('out', FRIDAY + 1, [TOWNS.rome, TOWNS.milan]),
    ]
    const user = await userWith([ATAC], { earlyNoticeOn: true })
    expect([await user.prefer({ trips }), user.times().length, await user.prefer({ trips: [] })]).toEqual([
      [],
      2,
      [],
    ])
  })

  test('says nothing of the strikes that were known when it was switched on', async () =>
    expect(await (await userWith([NINE], { defaultRemindersOn: false })).prefer(EARLY)).toEqual([]))
})

describe('news found at night', () => {
  const LATER = { text: 'dalle 18 alle 22' }
  const NIGHT = at('02:00', FRIDAY - 2)

  test('waits for the morning time, and rings once', async () => {
    const user = await userWith([NINE], ONLY_M1)
    expect(await user.sync([LATER], NIGHT)).toEqual([])
    await user.run({ now: at('05:00', FRIDAY - 2) })
    expect(user.texts()[0]).toMatch(/^M1 stops at 18:00 on Fri 12 Mar\nHours changed/)
    expect(await user.run({ now: at('08:00', FRIDAY - 2) })).toEqual([])
    expect(user.rung()).toEqual(['-2 07:00'])
  })

  test('is dropped if the change is undone before then', async () => {
    const user = await userWith([NINE], ONLY_M1)
    await user.sync([LATER], NIGHT)
    await user.sync([NINE], at('05:00', FRIDAY - 2))
    expect(user.times()).toEqual(['-1 20:00', '0 07:00'])
  })

  test("joins that morning's reminder", async () => {
    const user = await userWith([NINE], ONLY_M1)
    await user.sync([LATER], at('02:00'))
    expect(user.texts()).toEqual([expect.stringMatching(/^M1 runs until 18:00 today\nHours changed/)])
  })

  test('is shown when a phone that was off comes on', async () => {
    const user = await userWith([NINE], ONLY_M1)
    await user.sync([LATER], NIGHT)
    user.scheduler.switchOff()
    user.state.now = at('09:00', FRIDAY - 2)
    user.scheduler.switchOn()
    await user.run()
    await user.run({ now: at('10:00', FRIDAY - 2) })
    expect(titles(user.scheduler.fired())).toEqual(['M1 stops at 18:00 on Fri 12 Mar'])
  })
})

describe('a new release', () => {
  const TRAIN = { id: 't', mode: 'train', date: isoDate(FRIDAY - 1), time: '21:30', places: [TOWNS.rome] }

  test('that reads a notice differently brings no news, though the calendar’s next edit does', async () => {
    const user = await userWith([NINE], { ...ONLY_M1, trips: [TRAIN] })
    user.state.sources = '7'
    expect(await user.sync([{ text: 'dalle 18 alle 22' }, { ...RAIL, first: FRIDAY - 1 }])).toEqual([])
    expect(titles(await user.sync([NINE, { ...RAIL, first: FRIDAY - 1 }]))).toEqual([
      'M1 stops at 09:00 on Fri 12 Mar',
    ])
  })
})

describe('a saved trip', () => {
  const FIUMICINO = { name: 'Roma Fiumicino', provinceCode: '058', airportCode: 'FCO' }
  const flight = (time, day = FRIDAY) => ({
    id: 't',
    mode: 'flight',
    date: isoDate(day),
    time,
    places: [FIUMICINO],
  })
  const traveller = (samples, trip, preferences) =>
    userWith(samples, { sectors: [], defaultRemindersOn: false, trips: [trip], ...preferences })
  const NOON = { ...AIR, text: 'dalle 12 alle 16' }

  test('is told once as its verdict gets worse, and once as it gets better', async () => {
    const user = await traveller([ATAC], flight('14:00'))
    const news = await user.sync([NOON])
    expect(news).toMatchObject([{ tripId: 't', title: 'Your 14:00 trip may not run on Fri 12 Mar' }])
    expect(news[0].body).toMatch(
      /^Flight Rome Fiumicino\.\nYour 14:00 trip is at risk if it is with ESEMPIO AIRWAYS\.\n.*12:00–16:00/,
    )
    expect(await user.sync([NOON, { ...NOON, company: 'CAMPIONE AIRLINES' }])).toEqual([])
    expect(
      await user.sync([
        { ...NOON, ...REVOKED },
        { ...NOON, company: 'CAMPIONE AIRLINES' },
      ]),
    ).toEqual([])
    expect((await user.sync([{ ...NOON, ...REVOKED }])).map(textOf)).toEqual([
      'No strike listed for your 14:00 trip on Fri 12 Mar\nFlight Rome Fiumicino.',
    ])
  })

  test('is watched however far ahead', async () => {
    const user = await traveller([ATAC], flight(null, FRIDAY + 300))
    const news = await user.sync([{ ...NOON, first: FRIDAY + 300 }], at('10:00', FRIDAY + 275))
    expect([titles(news), user.times()]).toEqual([
      ['Your trip may not run on Thu 6 Jan'],
      ['299 20:00', '300 07:00'],
    ])
  })

  test('is no news when it is saved or edited', async () => {
    const user = await userWith([NOON], { sectors: [] })
    expect(await user.prefer({ trips: [flight('14:00')] })).toEqual([])
    expect(await user.prefer({ trips: [flight('17:00')] })).toEqual([])
  })

  test.each([
    ['at risk', NOON, '14:00', ['-1 20:00', '0 07:00']],
    ['that leaves early', AIR, '06:15', ['-1 20:00', '0 03:15']],
    ['that is clear at its hour', NOON, '17:00', []],
    ['that is guaranteed', AIR, '08:00', []],
  ])('has the reminders of one %s', async (_name, sample, time, times) =>
    expect((await traveller([sample], flight(time), { defaultRemindersOn: true })).times()).toEqual(times),
  )

  test("makes one message with a strike that is the user's anyway", async () => {
    const user = await traveller([NOON], flight('14:00'), { sectors: ['flight'], defaultRemindersOn: true })
    expect(user.scheduler.pending()).toMatchObject([{ tripId: 't' }, { tripId: 't' }])
    expect(await user.sync([{ ...NOON, ...REVOKED }], at('02:00', FRIDAY - 2))).toMatchObject([
      { tripId: 't', body: expect.stringContaining('ESEMPIO AIRWAYS strike on Fri 12 Mar revoked') },
    ])
    expect(user.times()).toEqual([])
  })
})
