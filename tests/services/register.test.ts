// The register beside the calendar: neither holds the other up, and a half-done sync rings nothing.
import { trustOf } from '@/lib/answers/doubt'
import { refresh, refreshFailureStore } from '@/lib/refresh/refresh'
import { reconcileReminders } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'
import { feedClient, registerClient } from '@/lib/sync/download'
import { currentFeed, currentStrikes, savedFile } from '@/lib/sync/feedCache'
import { syncFeed } from '@/lib/sync/syncFeed'
import { HOUR, MINUTE } from '@/lib/time/days'
import { toRegister } from '@/scripts/lib/samples'
import { listen, sendFeed } from '@/scripts/lib/servers'
import { calendar, register, restartApp, savePreferences } from '../support/device'
import { FRIDAY, GENERAL, at, freshFeedOf, travelOf } from '../support/notices'
import { phone, storage } from '../support/phone'

const MONDAY = at('10:00', FRIDAY - 4)
const LATER = { first: FRIDAY + 35, announced: FRIDAY - 5, hours: '4 ORE: DALLE 08.45 ALLE 12.45' }
const NOT_FOR_TRANSPORT = {
  first: FRIDAY - 4,
  announced: FRIDAY - 5,
  sector: 'Generale',
  region: 'Italia',
  who: 'SCIOPERO GENERALE CATEGORIE PUBBLICHE E PRIVATE',
  note: 'ESCLUSO IL SETTORE TRASPORTI',
}
const REGISTER = toRegister([LATER])

const daysOfStrikes = () => currentStrikes().map(({ firstDay }) => firstDay - FRIDAY)
const doubt = () => trustOf(currentFeed(), travelOf(), Date.now()).doubt
const reminders = () => scheduler.pending().filter(({ strikeId }) => strikeId)

function refreshAt(instant) {
  jest.setSystemTime(instant)
  restartApp()
  return refresh()
}

beforeEach(() => {
  jest.useFakeTimers({ now: MONDAY, advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] })
  savePreferences({ followedLineIds: ['milan-m1'] })
  calendar.answer = freshFeedOf({})
  register.answer = REGISTER
})

describe('from a server', () => {
  let server, answers, requests
  const serve = (text) => (request, response) => sendFeed(request, response, text)
  const refuse = (status, headers) => (_request, response) => response.writeHead(status, headers).end()

  beforeEach(async () => {
    answers = { feed: serve(calendar.answer), register: serve(REGISTER) }
    requests = []
    server = await listen((request, response) => {
      const key = request.url.slice(1)
      answers[key](request, response)
      requests.push(`${key} ${response.statusCode}`)
    })
    for (const [key, client] of Object.entries({ feed: feedClient, register: registerClient }))
      Object.assign(client.defaults, { baseURL: `${server.url}/${key}`, adapter: 'http', proxy: false })
  })
  afterEach(() => server.close())

  test('each file has its own ETag, and both open offline with their reminders', async () => {
    await refresh()
    answers.register = serve(toRegister([LATER, { ...LATER, first: FRIDAY + 42, received: FRIDAY - 4 }]))
    requests = []
    await refreshAt(MONDAY + HOUR)
    expect(requests.sort()).toEqual(['feed 304', 'register 200'])
    await server.close()
    await refreshAt(MONDAY + 2 * HOUR)
    expect([daysOfStrikes(), reminders().length]).toEqual([[0, 35, 42], 6])
  })

  test.each([
    ['is down', refuse(500)],
    ['asks for a wait of its own', refuse(503, { 'retry-after': '7200' })],
    ['is empty', serve('')],
    ['is cut off', serve(REGISTER.slice(0, -40))],
    ['is a login page', serve('<html>Wi-Fi login</html>')],
  ])('a register that %s is silent, and the saved one stays', async (_name, failure) => {
    await refresh()
    answers.register = failure
    for (const hours of [1, 2]) {
      expect(await refreshAt(MONDAY + hours * HOUR)).toBe(true)
      expect([daysOfStrikes(), doubt(), refreshFailureStore.getState()]).toEqual([[0, 35], null, null])
      expect(Date.parse(currentFeed().sync.lastSuccessAt)).toBeGreaterThanOrEqual(MONDAY + hours * HOUR)
    }
    expect([savedFile('register').sync.lastError, scheduler.fired()]).toEqual([expect.any(String), []])
  })

  test('a register that hangs does not hold up the calendar', async () => {
    answers.register = () => {}
    expect((await syncFeed()).snapshot.strikes).toHaveLength(1)
    expect(savedFile('register').sync.lastError).toBeNull()
  })

  test('with no calendar, the register gives its strikes and reminders, and no day is clear', async () => {
    answers.feed = refuse(500)
    expect(await refresh()).toBe(false)
    expect([daysOfStrikes(), doubt(), reminders().length]).toEqual([[35], 'noCalendar', 2])
  })

  test.each(['feed', 'register'])(
    'a 429 for the %s pauses both over a restart, with nothing saved',
    async (key) => {
      const working = answers
      answers = { feed: refuse(500), register: refuse(500), [key]: refuse(429, { 'retry-after': '1800' }) }
      await refresh()
      answers = working
      requests = []
      await refreshAt(MONDAY + 29 * MINUTE)
      expect([requests, currentFeed().sync.lastError]).toEqual([[], 'busy'])
      await refreshAt(MONDAY + 31 * MINUTE)
      expect(daysOfStrikes()).toEqual([0, 35])
    },
  )
})

test.each([
  ['calendar', register],
  ['register', calendar],
])('a general strike that spares transport rings nothing when the %s comes first', async (_first, slow) => {
  await refresh()
  calendar.answer = freshFeedOf({}, { ...GENERAL, first: FRIDAY - 4 })
  register.answer = toRegister([LATER, NOT_FOR_TRANSPORT])
  const [text, before] = [slow.answer, currentStrikes()]
  let arrive
  slow.answer = () => new Promise((resolve) => (arrive = () => resolve(text)))

  const refreshing = refreshAt(MONDAY + HOUR)
  while (!arrive || currentStrikes().length === before.length) await jest.advanceTimersByTimeAsync(100)
  const reconciling = reconcileReminders()
  await jest.advanceTimersByTimeAsync(5000)
  arrive()
  await Promise.all([refreshing, reconciling])

  const general = currentStrikes().filter(({ sector }) => sector === 'general')
  expect([general.map(({ modes }) => modes), scheduler.fired()]).toEqual([[[], []], []])
})

test('a general notice that comes after the register last changed stands, until that changes again', async () => {
  register.answer = toRegister([NOT_FOR_TRANSPORT])
  await refresh()
  calendar.answer = freshFeedOf({ ...GENERAL, id: 7, first: FRIDAY - 4 })
  const modes = () => currentStrikes().find(({ id }) => id === '7').modes
  await refreshAt(MONDAY + HOUR)
  expect(modes()).toHaveLength(7)
  register.answer += REGISTER
  await refreshAt(MONDAY + 2 * HOUR)
  expect(modes()).toEqual([])
})

describe('a fault of the disk', () => {
  const { getItem, setItem } = storage
  const fail = () => Promise.reject(new Error('disk fault'))
  afterEach(() => Object.assign(storage, { getItem, setItem }))

  test.each([
    ['is damaged', () => phone.disk.set('register', '{')],
    ['is a newer release’s', () => phone.disk.set('register', '{"version":99,"data":7}')],
    ['cannot be read', () => (storage.getItem = (key) => (key === 'register' ? fail() : getItem(key)))],
  ])('cancels no reminder offline when the register %s', async (_name, spoil) => {
    await refresh()
    spoil()
    phone.isOnline = false
    for (const hours of [1, 2]) await refreshAt(MONDAY + hours * HOUR)
    expect([doubt(), reminders().length, scheduler.fired()]).toEqual([null, 4, []])
  })

  test('does not let an older register undo what a newer one planned', async () => {
    await refresh()
    storage.setItem = (key, text) => (key === 'register' ? fail() : setItem(key, text))
    register.answer += toRegister([{ ...LATER, first: FRIDAY + 42, received: FRIDAY - 4 }])
    await refreshAt(MONDAY + HOUR)
    storage.setItem = setItem
    phone.isOnline = false
    await refreshAt(MONDAY + 2 * HOUR)
    expect([doubt(), reminders().length]).toEqual(['notSaved', 6])

    for (const isOnline of [true, false]) {
      phone.isOnline = isOnline
      await refreshAt(MONDAY + 3 * HOUR)
    }
    expect([doubt(), reminders().length, scheduler.fired()]).toEqual([null, 6, []])
  })

  test('in reading the calendar loses none of what only the saved one knows', async () => {
    await refresh()
    const onDisk = phone.disk.get('feed')
    calendar.answer = freshFeedOf({ revoked: true }, { first: FRIDAY + 7 })
    storage.getItem = (key) => (key === 'feed' ? fail() : getItem(key))
    await refreshAt(MONDAY + HOUR)
    expect([daysOfStrikes(), phone.disk.get('feed')]).toEqual([[0, 7, 35], onDisk])

    storage.getItem = getItem
    await refresh()
    expect(currentFeed().snapshot.strikes).toMatchObject([
      { revokedAt: expect.any(String) },
      { addedAt: expect.any(String) },
    ])
    expect(doubt()).toBeNull()
  })
})

test.each([
  [{}, /\/mit_data\.jsonl$/],
  [{ EXPO_PUBLIC_FEED_URL: '/mine' }, /^undefined$/],
  [{ EXPO_PUBLIC_FEED_URL: '/mine', EXPO_PUBLIC_REGISTER_URL: '/theirs' }, /^\/theirs$/],
])('a build with %j takes the register from %s', (settings, address) => {
  Object.assign(process.env, settings)
  jest.isolateModules(() => expect(String(require('@/lib/sync/addresses').REGISTER_URL)).toMatch(address))
  for (const name of Object.keys(settings)) delete process.env[name]
})
