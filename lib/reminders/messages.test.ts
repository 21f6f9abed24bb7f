import { answerToday } from '@/lib/answers/today'
import { wordingFor } from '@/lib/i18n/translator'
import { bannerText } from '@/lib/wording/banner'
import { LANGUAGES } from '@/lib/wording/wording'
import { AIR, ALL_LOCAL, FRIDAY, GENERAL, RAIL, WITH_WINDOW, at } from '@/tests/support/notices'
import { M1, userWith } from '@/tests/support/reminders'

const NO_DOUBT = { lastSuccessAt: at('06:00'), horizon: FRIDAY + 28 }

test('a reminder says when the own line runs, then whose strike it is', async () => {
  const { scheduler } = await userWith([WITH_WINDOW], M1)
  expect(scheduler.pending()[0]).toMatchObject({
    title: 'Strike tomorrow',
    body: 'M1 runs until 08:45. Then 15:00–18:00\nATM MILANO · Milan · 08:45–15:00, 18:00–end of service',
    strikeId: '1',
  })
})

test.each(LANGUAGES)("in %s, the morning one leads with the banner's sentence", async (language) => {
  const wording = wordingFor(language)
  const user = await userWith([AIR, RAIL, WITH_WINDOW], { followedLineIds: ['milan-m1'] }, { wording })
  const { strikes, preferences } = user.state
  const { headline, detail } = bannerText(
    wording,
    answerToday(strikes, preferences, NO_DOUBT, at('07:00')),
    at('07:00'),
  )
  const { body } = user.scheduler.pending()[1]
  expect(body.split('\n')[0]).toBe(`${headline}. ${detail}`)
  expect(body).toMatch(/^M1[^]*ESEMPIO AIRWAYS[^]*TRENITALIA/)
})

test('it never leads with a strike whose reminders the user switched off', async () => {
  const user = await userWith([WITH_WINDOW, RAIL], { followedLineIds: ['milan-m1'] })
  await user.set({ kind: 'defaults', on: false })
  expect(user.texts()[0]).not.toMatch(/M1|ATM/)
})

test('it never says that a line runs while another strike stops it', async () => {
  const morning = { ...ALL_LOCAL, text: 'dalle 9 alle 13' }
  const user = await userWith([{ text: 'dalle 18 alle 22' }, morning], M1)
  expect(user.texts()[0].match(/runs until \S+/g)).toEqual(['runs until 09:00.'])
  await user.set({ kind: 'defaults', on: false }, 2)
  expect(user.texts()[0]).toMatch(/runs until 09:00.*\nATM MILANO · Milan · 18:00–22:00/)
})

test('commute times lead', async () => {
  const trips = ['07:40', '18:10'].map((time) => ({
    id: time,
    mode: 'metro',
    lineId: 'milan-m1',
    weekdays: [5],
    time,
  }))
  expect((await userWith([WITH_WINDOW], { ...M1, trips })).texts()[0]).toMatch(
    /^Strike tomorrow\nYour 18:10 on M1 is at risk.*\nYour 07:40 on M1 is outside the strike/,
  )
})

test('the evening before its second day, an overnight strike says that it starts tonight', async () => {
  const user = await userWith([{ ...RAIL, last: FRIDAY + 1, text: 'dalle 21 alle 21' }])
  expect(user.texts()[2]).toMatch(
    /^Strike today\nTrenitalia trains run until 21:00[^]*\nSat 13 Mar · Trenitalia/,
  )
})

test('the evening before a general strike, train riders are warned of its eve', async () => {
  const warned = async (preferences) =>
    (await userWith([GENERAL], preferences)).texts().map((text) => text.includes('often stop from 21:00'))
  expect([await warned({}), await warned(M1)]).toEqual([
    [true, false],
    [false, false],
  ])
})

test("a company's name stays text", async () => {
  const named = { company: 'BUS {{day}} $t(reminders.title)', text: 'dalle 9 alle 13' }
  const user = await userWith([named])
  expect(user.texts()[0]).toContain(named.company)
  expect((await user.sync([{ ...named, revoked: true }]))[0].body).toContain(named.company)
})
