import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from './app'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const saved = (page) => page.evaluate(() => JSON.parse(localStorage.preferences).data)

/** Two taps on one spot, on whatever is there by the second. */
async function doubleTap(page, target) {
  await target.click({ trial: true })
  const { x, y, width, height } = await target.boundingBox()
  await page.mouse.click(x + width / 2, y + height / 2)
  await page.waitForTimeout(60)
  await page.mouse.click(x + width / 2 + 3, y + height / 2)
  await page.waitForTimeout(500)
}

test('a visitor finds a town by its German name, with the keyboard alone', async ({ page, open }) => {
  await open('/', { preferences: null })
  await page.getByLabel('Add your town').pressSequentially('Florenz')
  await expect(page.getByTestId('town-search-result-0')).toHaveText('FlorenceTuscany')
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
  await page.keyboard.press('Enter')

  await expect(button(page, 'Remove Florence')).toBeVisible()
  await expect(page.getByRole('checkbox', { name: 'Tuscany' })).toBeChecked()
  await expect(page.getByLabel('Add your town')).toHaveValue('')
})

test('double taps go one step at a time, and end on Today', async ({ page, open }) => {
  await open('/', { preferences: null })
  const skipAt = await page.getByTestId('onboarding-skip').boundingBox()
  for (const step of [2, 3, 4]) {
    await doubleTap(page, button(page, 'Next'))
    await expect(page.getByText(`Step ${step} of 4`)).toBeVisible()
    expect(await page.getByTestId('onboarding-skip').boundingBox()).toEqual(skipAt)
  }
  await doubleTap(page, button(page, 'Done'))
  await expect(page.getByTestId('today-banner')).toBeVisible()
  expect(new URL(page.url()).pathname).toBe('/')
})

test('a double tap on a town removes that one, not the next that slides under it', async ({ page, open }) => {
  const towns = [
    { name: 'Pisa', provinceCode: '050' },
    { name: 'Lucca', provinceCode: '046' },
  ]
  await open('/filters', { preferences: { onboarded: true, regionCodes: ['09'], towns } })
  await doubleTap(page, button(page, 'Remove Pisa'))
  expect((await saved(page)).towns).toEqual([towns[1]])
})

test('a search that could not load says so, keeps the text, and works after Retry', async ({
  page,
  context,
  open,
}) => {
  await context.route('**/onDemand-*.js', (route) => route.abort())
  await open('/filters')
  await page.getByLabel('Add your town').fill('Tivoli')
  await expect(page.getByText('The list of towns could not be loaded.')).toBeVisible()
  await context.unroute('**/onDemand-*.js')
  await button(page, 'Retry').click()
  await expect(page.getByTestId('town-search-result-0')).toContainText('Province of Rome')
})

test('a visitor’s saved trip ends first run, and the browser’s Back opens Today', async ({ page, open }) => {
  await open('/', { preferences: null })
  await button(page, 'Only visiting? Add a trip').click()
  await page.getByTestId('trip-from').fill('Roma')
  await page.getByTestId('trip-from-result-0').click()
  await page.getByTestId('trip-save').click()
  await expect.poll(async () => (await saved(page)).onboarded).toBe(true)
  await page.goBack()
  await expect(page.getByTestId('today-banner')).toBeVisible()
})

test('on the smallest phone, step 3 says what switched off without moving Next', async ({ page, open }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await open('/onboarding', { preferences: { regionCodes: ['12'] } })
  for (let step = 0; step < 2; step++) await doubleTap(page, button(page, 'Next'))
  const nextAt = await button(page, 'Next').boundingBox()
  await page.getByTestId('line-rome-b').click()
  await expect(page.getByText(/these switched off: All trains/)).toBeInViewport({ ratio: 1 })
  expect(await button(page, 'Next').boundingBox()).toEqual(nextAt)
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
})
