// Opens the release web build in a browser, with its files served from this machine.
import type { BrowserContext } from '@playwright/test'
import type { Preferences } from '@/lib/storage/preferences'

export const MILAN_COMMUTER: Partial<Preferences> = {
  onboarded: true,
  regionCodes: ['03'],
  followedLineIds: ['milan-m1'],
}

/** An address that fails at once, with no request. */
const NOWHERE = 'blob:none'

/** Sends the app's requests for the real files to a local server. Unlike a route, this keeps CORS and going offline real. */
export async function redirectFeed(
  context: BrowserContext,
  feedUrl: string,
  registerUrl = NOWHERE,
): Promise<void> {
  await context.addInitScript(`{
    const local = ${JSON.stringify({ 'cgsse_data.jsonl': feedUrl, 'mit_data.jsonl': registerUrl })}
    const open = XMLHttpRequest.prototype.open
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      return open.call(this, method, local[url.split('/').pop()] ?? url, ...rest)
    }
  }`)
}

/** Saves preferences as an earlier visit would have, unless some are there. */
export async function seedPreferences(
  context: BrowserContext,
  preferences: Partial<Preferences>,
): Promise<void> {
  const record = JSON.stringify(JSON.stringify({ version: 1, data: preferences }))
  await context.addInitScript(
    `if (location.host && !localStorage.preferences) localStorage.preferences = ${record}`,
  )
}

/** A page script that moves the clock by a fixed amount and lets it run. */
export const clockShiftScript = (shift: number): string => `{
  const RealDate = Date
  globalThis.Date = class extends RealDate {
    constructor(...parts) { parts.length ? super(...parts) : super(RealDate.now() + ${shift}) }
    static now() { return RealDate.now() + ${shift} }
  }
}`
