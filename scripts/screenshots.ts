// Regenerates the README's screenshots from the web build, on sample notices.
import { chromium } from '@playwright/test'
import { preferencesSchema } from '@/lib/storage/preferencesSchema'
import { isoDate, parseDay } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { MILAN_COMMUTER, redirectFeed, seedPreferences } from './lib/appPage'
import { launchOptions } from './lib/chromium'
import { runCommand } from './lib/command'
import { ensureBuild } from './lib/expo'
import { sampleNotices, toFeed } from './lib/samples'
import { listen, sendFeed, staticFiles } from './lib/servers'

const DAY = parseDay('2027-03-12')
const SCREENS = { today: '/', strike: '/strike/9001', trip: '/trip/florence', upcoming: '/upcoming' }

const MILAN = { name: 'Milano', provinceCode: '015' }
const TO_FLORENCE = {
  id: 'florence',
  mode: 'train',
  date: isoDate(DAY + 1),
  time: '21:30',
  places: [MILAN, { name: 'Firenze', provinceCode: '048' }],
  operatorId: 'trenitalia',
}
const USER = preferencesSchema.parse({
  ...MILAN_COMMUTER,
  towns: [MILAN],
  occasionalSectors: ['train', 'flight', 'ferry', 'taxi'],
  trips: [TO_FLORENCE],
})

runCommand(async () => {
  const app = await listen(staticFiles(await ensureBuild('web')))
  const calendar = await listen((request, response) =>
    sendFeed(request, response, toFeed(sampleNotices(DAY))),
  )
  const browser = await chromium.launch(launchOptions)
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
  })
  await redirectFeed(context, calendar.url)
  await seedPreferences(context, USER)
  await context.clock.setFixedTime(romeInstant(DAY, 7 * 60 + 35))
  const page = await context.newPage()
  for (const [name, path] of Object.entries(SCREENS)) {
    await page.goto(app.url + path, { waitUntil: 'networkidle' })
    // Screens draw their lower parts a moment after the rest.
    await page.waitForTimeout(1000)
    await page.screenshot({ path: `docs/screenshots/${name}.png` })
  }
  await Promise.all([browser.close(), app.close(), calendar.close()])
})
