// Sync against a real HTTP server on this machine.
import { doubtOn, trustOf } from '@/lib/answers/doubt'
import { refresh } from '@/lib/refresh/refresh'
import { scheduler } from '@/lib/reminders/scheduler'
import { feedClient } from '@/lib/sync/download'
import { currentFeed, loadFeed } from '@/lib/sync/feedCache'
import { syncFeed } from '@/lib/sync/syncFeed'
import { DAY, HOUR, MINUTE } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { listen, sendFeed } from '@/scripts/lib/servers'
import { restartApp, savePreferences, saved } from '../support/device'
import { feedOf, travelOf } from '../support/notices'
import { phone } from '../support/phone'

const FEED = feedOf({ first: romeDay(Date.now()) + 3, company: 'MOBILITÀ ESEMPIO' })
const serveFeed = (request, response) => sendFeed(request, response, FEED)

let server, answer, requests

beforeEach(async () => {
  answer = serveFeed
  requests = []
  server = await listen((request, response) => {
    requests.push({ request, response })
    answer(request, response)
  })
  Object.assign(feedClient.defaults, { baseURL: server.url, adapter: 'http', proxy: false, timeout: 10_000 })
})
afterEach(() => server.close())

test('a 200 is read and saved, and the next sync is a 304 that keeps it', async () => {
  const first = await syncFeed()
  expect(first.snapshot.strikes).toMatchObject([{ companyName: 'MOBILITÀ ESEMPIO' }])
  restartApp()
  const second = await syncFeed()

  expect(requests[1].request.rawHeaders).toEqual(expect.arrayContaining(['If-None-Match', first.sync.etag]))
  expect(requests[1].response.statusCode).toBe(304)
  expect(second.snapshot).toEqual(first.snapshot)
  expect(second.sync).toMatchObject({
    lastError: null,
    etag: first.sync.etag,
    lastSuccessAt: second.sync.lastAttemptAt,
  })
})

test("another reader's ETag is not sent", async () => {
  await syncFeed()
  phone.disk.set('feed', phone.disk.get('feed').replace(/"readerVersion":\d+/, '"readerVersion":0'))
  restartApp()
  await syncFeed()
  expect(requests[1].request.headers['if-none-match']).toBeUndefined()
})

test('syncs that overlap make one request', async () => {
  const [first, second] = await Promise.all([syncFeed(), syncFeed()])
  expect([requests.length, first]).toEqual([1, second])
})

test.each([
  ['a 500', 'server', (_request, response) => response.writeHead(500).end(FEED)],
  ['a 429', 'busy', (_request, response) => response.writeHead(429).end()],
  ['a 404', 'server', (_request, response) => response.writeHead(404).end()],
  ['a hang', 'timeout', () => {}],
  ['a dropped connection', 'network', (request) => request.socket.destroy()],
  [
    'a body cut off in transit',
    'network',
    (request, response) =>
      response.writeHead(200, { 'content-length': 9999 }).write(FEED, () => request.socket.destroy()),
  ],
  ['a file cut off mid-line', 'notJson', (_request, response) => response.end(FEED.slice(0, -40))],
  ['a login page', 'notJson', (_request, response) => response.end('<html>Wi-Fi login</html>')],
  ['an empty list', 'empty', (_request, response) => response.end('[]')],
  ['an empty body', 'empty', (_request, response) => response.end()],
  [
    'an oversized body',
    'tooLarge',
    (_request, response) => response.writeHead(200, { 'content-length': 2 ** 30 }).write(FEED),
  ],
])('%s is reported as %s, and the saved strikes survive it and a restart', async (_name, fault, failure) => {
  const before = await syncFeed()
  answer = failure
  if (fault === 'timeout') feedClient.defaults.timeout = 200
  await syncFeed()
  restartApp()
  await loadFeed()

  expect(currentFeed().snapshot).toEqual(before.snapshot)
  expect(currentFeed().sync).toMatchObject({
    lastError: fault,
    lastSuccessAt: before.sync.lastSuccessAt,
    etag: before.sync.etag,
  })
})

describe('by a clock that the test sets', () => {
  const START = Date.now()
  let clock

  function syncAfter(wait) {
    clock.mockReturnValue(START + wait)
    restartApp()
    return syncFeed()
  }

  beforeEach(() => void (clock = jest.spyOn(Date, 'now')))
  afterEach(() => clock.mockRestore())

  async function minutesOfRequests(status, headers, minutes) {
    await syncAfter(-HOUR)
    const asked = []
    answer = (_request, response) => {
      asked.push((Date.now() - START) / MINUTE)
      response.writeHead(status, headers).end()
    }
    for (const minute of minutes) await syncAfter(minute * MINUTE)
    return asked
  }

  const httpDate = (instant) => new Date(instant).toUTCString()
  test.each([
    [429, {}, [0, 0.5, 1, 2, 3, 6, 7], [0, 1, 3, 7]],
    [429, { 'retry-after': '1800' }, [0, 29, 30], [0, 30]],
    [503, { date: httpDate(HOUR), 'retry-after': httpDate(2 * HOUR) }, [0, 59, 60], [0, 60]],
    [429, { 'retry-after': '999999999' }, [0, 1439, 1440], [0, 1440]],
    [429, { 'retry-after': '1800' }, [0, -5], [0, -5]],
    [500, {}, [0, 0.5], [0, 0.5]],
  ])('after a %i with %j, syncs at minutes %j ask at %j', async (status, headers, minutes, expected) => {
    expect(await minutesOfRequests(status, headers, minutes)).toEqual(expected)
  })

  test.each([-7, 7])(
    'a file first seen by a clock %i days out is trusted once the clock is right',
    async (days) => {
      answer = (request, response) => sendFeed(request, response, feedOf({ first: romeDay(START) + 15 }))
      await syncAfter(days * DAY)
      expect(trustOf(await syncAfter(0), travelOf(), START).doubt).toBeNull()
      expect(trustOf(await syncAfter(6 * DAY), travelOf(), START + 6 * DAY).doubt).toBe('sourceStalled')
    },
  )
})

describe('a file that would wipe a strike with reminders pending', () => {
  const today = romeDay(Date.now())
  const others = Array.from({ length: 40 }, (_, index) => ({ sector: 'Scuola', first: today + 25 - index }))
  const GOOD = feedOf(...others, { id: 500, first: today + 3 })
  const lastRow = GOOD.lastIndexOf('{')
  const serve = (text) => (answer = (request, response) => sendFeed(request, response, text))
  const doubt = () => doubtOn(trustOf(currentFeed(), travelOf(), Date.now()), today + 3)

  test.each([
    ['azienda renamed', GOOD.replaceAll('"azienda"', '"impresa"'), 'changedShape', null, 'azienda'],
    ['revocato renamed', GOOD.replaceAll('"revocato"', '"annullato"'), 'invalidRows', null, 'revocato'],
    ['blank sectors', GOOD.replace(/"settore":"[^"]*"/g, '"settore":""'), 'changedShape', null, 'settore'],
    ['links with ?id=', GOOD.replaceAll('sciopero/', 'sciopero?id='), 'invalidRows', null, 'dettagli_link'],
    ['a cut at a line end', GOOD.slice(0, lastRow), null, 'noticesMissing', null],
    [
      'its own row spoilt',
      GOOD.slice(0, lastRow) + GOOD.slice(lastRow).replace('false', '"forse"'),
      null,
      null,
      'line 41: revocato',
    ],
  ])('%s', async (_name, text, lastError, expectedDoubt, cause) => {
    savePreferences()
    serve(GOOD)
    await refresh()
    const [strikes, pending] = [currentFeed().snapshot.strikes, scheduler.pending()]
    expect([strikes.length, pending.length]).toEqual([1, 2])

    serve(text)
    // The second sync may be a 304, which must not lift the doubt.
    for (let run = 0; run < 2; run++) {
      restartApp()
      await refresh()
      expect([currentFeed().sync.lastError, doubt()]).toEqual([lastError, expectedDoubt])
      expect([currentFeed().snapshot.strikes, scheduler.pending(), scheduler.fired()]).toEqual([
        strikes,
        pending,
        [],
      ])
    }
    if (cause) expect(saved('faults').find(({ during }) => during.endsWith('feed')).cause).toContain(cause)

    serve(GOOD)
    await refresh()
    expect([currentFeed().sync.lastError, doubt(), scheduler.pending()]).toEqual([null, null, pending])
  })
})
