// The release web build, copied outside the checkout and served beside a local calendar.
import { cpSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test as base, expect } from '@playwright/test'
import { MILAN_COMMUTER, redirectFeed, seedPreferences } from '@/scripts/lib/appPage'
import { sampleNotices, toFeed } from '@/scripts/lib/samples'
import { listen, sendFeed, staticFiles } from '@/scripts/lib/servers'
import { FRIDAY, at } from '../support/notices'

export const ROUTES = [
  '/',
  '/upcoming',
  '/map',
  '/metro',
  '/settings',
  '/filters',
  '/onboarding',
  '/strike/9001',
  '/strike/9010',
  '/notice/9001',
  '/line/milan-m1',
  '/operator/trenord',
  '/trip/new',
  '/trips',
  '/strike/0',
  '/nowhere',
]

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'site-'))
      cpSync('dist/web', folder, { recursive: true })
      const server = await listen(staticFiles(folder))
      await provide(server.url)
      await server.close()
      rmSync(folder, { recursive: true })
    },
    { scope: 'worker' },
  ],

  calendar: async ({ context }, provide) => {
    // The register is missing until a test gives it a text.
    const calendar = { text: toFeed(sampleNotices(FRIDAY)), register: null, answers: [] }
    const server = await listen((request, response) => {
      if (request.url === '/register') return sendFeed(request, response, calendar.register)
      sendFeed(request, response, calendar.text)
      calendar.answers.push(response.statusCode)
    })
    await redirectFeed(context, server.url, `${server.url}/register`)
    await provide(Object.assign(calendar, { url: server.url }))
    await server.close()
  },

  /** Opens an address at a moment, as a user with these preferences, or with null as a new one. */
  open: async ({ page, context, site, calendar: _started }, provide) => {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.message))
    await page.clock.install({ time: at('10:00') })
    await provide(async (path = '/', { now, preferences = MILAN_COMMUTER } = {}) => {
      if (preferences) await seedPreferences(context, preferences)
      if (now) await page.clock.setSystemTime(now)
      await page.goto(site + path)
      await expect(page.getByRole('button').first()).toBeVisible()
      await expect(page.getByRole('progressbar')).toHaveCount(0)
    })
    expect(errors).toEqual([])
  },
})

export { expect }
