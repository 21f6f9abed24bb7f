import { defineConfig } from '@playwright/test'
import { launchOptions } from './scripts/lib/chromium'

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/Rome' },
})
