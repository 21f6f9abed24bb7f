import { AxeBuilder } from '@axe-core/playwright'
import { MILAN_COMMUTER } from '@/scripts/lib/appPage'
import { ROUTES, expect, test } from './app'

/** Screens draw their lower parts a moment after the rest. */
async function drawn(page) {
  let before
  const isSteady = async () => before === (before = await page.locator('body').innerText())
  await expect.poll(isSteady, { intervals: [150] }).toBe(true)
}

/** Visits every route, and the states that have no address of their own. */
async function everyScreen(page, open, preferences, check) {
  for (const path of ROUTES) {
    await open(path, { preferences })
    await page.evaluate(() => document.fonts.ready)
    await drawn(page)
    expect(await page.locator('[dir=auto]').count(), 'the checks below find text by this').toBeGreaterThan(1)
    await check(path)
    for (const step of path === '/onboarding' ? [2, 3, 4] : []) {
      await page.getByTestId('onboarding-skip').click()
      await check(`${path}, step ${step}`)
    }
    if (path === '/map') {
      await page.getByTestId('region-03').dispatchEvent('click')
      await expect(page.getByTestId('region-sheet').getByText('ATM MILANO')).toBeInViewport()
      await check('the region sheet')
    }
  }
}

test.use({ reducedMotion: 'reduce' })

test('axe finds no violation on any screen', async ({ page, open }) => {
  test.slow()
  await everyScreen(page, open, MILAN_COMMUTER, async (screen) => {
    const { violations } = await new AxeBuilder({ page }).analyze()
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
        screen,
      )
      .toEqual([])
  })
})

const smallTargets = () =>
  [
    ...document.querySelectorAll(
      'button, a, input, [role=button], [role=link], [role=checkbox], [role=radio], [role=tab]',
    ),
  ]
    .filter((element) => element.offsetParent && Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map((element) => element.outerHTML.slice(0, 120))

/** Text that is clipped, or lies past the screen's edge outside a row that scrolls. */
function cutOffText() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement))
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.offsetParent && element.textContent)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect()
      const isClipped =
        element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4
      return isClipped || ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
    })
    .map((element) => element.textContent)
}

/** Words that lie on two lines. */
function brokenWords() {
  const broken = []
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  for (let node; (node = walker.nextNode());) {
    for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word)
    }
  }
  return broken
}

/** As the system's largest text size does. The navigator's bars and the bar's labels size themselves on a phone. */
function doubleText() {
  const texts = [...document.querySelectorAll('[dir=auto]:not([data-doubled])')].filter(
    (element) => !element.closest('[role=tablist], [aria-hidden=true]') && element.tagName !== 'H1',
  )
  for (const element of texts) {
    const { fontSize, lineHeight } = getComputedStyle(element)
    Object.assign(element.style, { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` })
    element.dataset.doubled = ''
  }
}

test.describe('at 320 points', () => {
  test.use({ viewport: { width: 320, height: 640 } })

  for (const language of ['de', 'uk', 'fr', 'it']) {
    test(`in ${language}, targets are 44 points and no text is cut off or broken`, async ({ page, open }) => {
      await everyScreen(page, open, { ...MILAN_COMMUTER, language }, async (screen) => {
        expect.soft(await page.evaluate(smallTargets), screen).toEqual([])
        expect.soft(await page.evaluate(cutOffText), screen).toEqual([])
        expect.soft(await page.evaluate(brokenWords), screen).toEqual([])
      })
    })
  }
})

test('no text is cut off at double size', async ({ page, open }) => {
  await everyScreen(page, open, MILAN_COMMUTER, async (screen) => {
    await page.evaluate(doubleText)
    expect.soft(await page.evaluate(cutOffText), screen).toEqual([])
  })
})

test('the loading skeleton keeps still when motion is reduced', async ({ page, site, context, calendar }) => {
  await context.route(`${calendar.url}/**`, () => {})
  await page.goto(`${site}/strike/1`)
  const skeleton = page.getByRole('progressbar')
  await expect(skeleton).toBeVisible()
  await page.waitForTimeout(500)
  await expect(skeleton).toHaveCSS('opacity', '1', { timeout: 1 })
})
