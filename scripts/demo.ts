// Opens the app in a browser on sample strikes, or on any calendar and register at any moment.
// The samples, their label and the moved clock all come from this server, so none of them is in the app.
import { spawn } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { colours } from '@/constants/theme'
import { romeDay, romeIso } from '@/lib/time/rome'
import { clockShiftScript } from './lib/appPage'
import { parseInstant, runCommand, userPath } from './lib/command'
import { exportBundle, isStale } from './lib/expo'
import { sampleNotices, sampleRecords, toFeed, toRegister } from './lib/samples'
import { listen, sendFeed, staticFiles } from './lib/servers'

const FOLDER = 'dist/demo'
const FEED_PATH = '/feed.jsonl'
const REGISTER_PATH = '/register.jsonl'
const DEFAULT_PORT = 8090

function demoPage(label: string, shift: number): string {
  // Strikes saved by an earlier demo would stand in for this one's for 15 minutes.
  const run = JSON.stringify(String(Date.now()))
  const head = `<script>if (localStorage.demoRun !== ${run}) { delete localStorage.feed; delete localStorage.register; localStorage.demoRun = ${run} }
    ${clockShiftScript(shift)}</script><style>body{display:flex;flex-direction:column}#root{min-height:0}</style>`
  const ribbon = `<header style="padding:4px;text-align:center;font:600 12px system-ui;background:${colours.accent};color:${colours.background}">${label}</header>`
  return readFileSync(`${FOLDER}/index.html`, 'utf8')
    .replace('</head>', `${head}</head>`)
    .replace('<body>', `<body>${ribbon}`)
}

function openBrowser(url: string): void {
  const opener = { darwin: 'open', win32: 'explorer' }[process.platform as string] ?? 'xdg-open'
  // With no desktop there is no browser to open, and the printed address serves.
  if (process.env.BROWSER !== 'none') spawn(opener, [url], { stdio: 'ignore' }).on('error', () => {})
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      feed: { type: 'string' },
      register: { type: 'string' },
      at: { type: 'string' },
      port: { type: 'string' },
    },
  })
  const at = values.at ? parseInstant(values.at) : Date.now()
  const read = (path: string) => readFileSync(userPath(path), 'utf8')
  const feed = values.feed ? read(values.feed) : toFeed(sampleNotices(romeDay(at)))
  // Invented records are never joined to a real calendar.
  const samples = values.feed ? null : toRegister(sampleRecords(romeDay(at)))
  const register = values.register ? read(values.register) : samples
  const addresses = { EXPO_PUBLIC_FEED_URL: FEED_PATH, EXPO_PUBLIC_REGISTER_URL: REGISTER_PATH }
  if (isStale(FOLDER)) await exportBundle('web', FOLDER, addresses)

  const source = values.feed ? 'Demo: notices from a file' : 'Sample notices: these strikes are not real'
  const page = demoPage(
    values.at ? `${source} · from ${romeIso(at).slice(0, 16).replace('T', ' ')}` : source,
    values.at ? at - Date.now() : 0,
  )
  const files = staticFiles(FOLDER)
  const serve = (port: number) =>
    listen((request, response) => {
      if (request.url === FEED_PATH) sendFeed(request, response, feed)
      else if (request.url === REGISTER_PATH) sendFeed(request, response, register)
      else if (/^\/(?:_expo\/|assets\/|favicon)/.test(request.url ?? '')) files(request, response)
      else response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(page)
    }, port)
  const { url } = await (values.port ? serve(Number(values.port)) : serve(DEFAULT_PORT).catch(() => serve(0)))
  console.log(`The demo is at ${url} (Ctrl+C stops it)`)
  openBrowser(url)
})
