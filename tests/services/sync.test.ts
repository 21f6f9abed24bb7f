// Sync against a real HTTP server on this machine.
import { feedClient } from '@/lib/sync/download'
import { currentFeed, loadFeed } from '@/lib/sync/feedCache'
import { syncFeed } from '@/lib/sync/syncFeed'
import { romeDay } from '@/lib/time/rome'
import { listen, sendFeed } from '@/scripts/lib/servers'
import { restartApp } from '../support/device'
import { feedOf } from '../support/notices'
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
