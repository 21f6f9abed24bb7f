// Today loads alone, and the rest of the app follows it.
import { MILAN_COMMUTER } from '@/scripts/lib/appPage'
import { expect, test } from './app'

const SCREENS = '**/routes-*.js'

test('Today answers from saved data with none of the later downloads', async ({ page, open }) => {
  await open()
  await expect(page.getByTestId('strike-9001')).toBeVisible()
  await page.route(/\/(?:routes|onDemand|download)-\w+\.js$/, (route) => route.abort())
  await page.reload()
  await expect(page.getByTestId('today-banner')).toContainText('Strike today')
})

test('another tab and another language open after going offline', async ({ page, context, open }) => {
  await open()
  await page.waitForLoadState('networkidle')
  await context.setOffline(true)
  await page.getByTestId('tab-settings').click()
  await page.getByText('Українська').click()
  await expect(page.getByTestId('tab-today')).toContainText('Сьогодні')
})

test('nothing is said in English while a language is on its way', async ({ page, open }) => {
  await page.addInitScript(`
    window.shown = ''
    new MutationObserver(() => (shown += document.getElementById('root')?.textContent ?? ''))
      .observe(document, { childList: true, subtree: true, characterData: true })`)
  await page.route('**/index-*.js', (route) => void setTimeout(() => route.continue(), 500))
  await open('/', { preferences: { ...MILAN_COMMUTER, language: 'de' } })
  const shown = await page.evaluate('shown')
  expect(shown).toContain('Heute')
  expect(shown).not.toContain('Today')
})

test('a screen that could not be fetched says so, and can be tried again', async ({ page, open }) => {
  await page.route(SCREENS, (route) => route.abort())
  await open()
  await page.getByTestId('tab-metro').click()
  await expect(page.getByText('This screen could not be loaded')).toBeVisible()
  await page.unroute(SCREENS)
  await page.getByRole('button', { name: 'Retry' }).click()
  await expect(page.getByTestId('line-milan-m1')).toBeVisible()
})
