// Regenerates the README's screenshots from the web build, on sample notices and records.
import { chromium } from '@playwright/test'
import { isoDate, parseDay } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { redirectFeed, seedPreferences } from './lib/appPage'
import { launchOptions } from './lib/chromium'
import { runCommand } from './lib/command'
import { ensureBuild } from './lib/expo'
import { sampleNotices, sampleRecords, toFeed, toRegister } from './lib/samples'
import { listen, sendFeed, staticFiles } from './lib/servers'
import { preferencesOf } from './lib/user'

const DAY = parseDay('2027-03-12')
const SCREENS = { today: '/', strike: '/strike/9001', trip: '/trip/florence', upcoming: '/upcoming' }

const USER = preferencesOf({
  provinceCodes: ['015'],
  picked: ['milan-m1'],
  trips: [
    {
      id: 'florence',
      mode: 'train',
      at: `${isoDate(DAY + 1)}T19:30`,
      places: ['015', '048'],
      company: 'Frecciarossa',
    },
  ],
})

runCommand(async () => {
  const app = await listen(staticFiles(await ensureBuild('web')))
  const calendar = await listen((request, response) =>
    sendFeed(
      request,
      response,
      request.url === '/register' ? toRegister(sampleRecords(DAY)) : toFeed(sampleNotices(DAY)),
    ),
  )
  const browser = await chromium.launch(launchOptions)
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
  })
  await redirectFeed(context, calendar.url, `${calendar.url}/register`)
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
