import { FRIDAY, at, freshFeedOf } from '../support/notices'
import { expect, test } from './app'

const NINE = { text: 'dalle 9 alle 13' }

test('a reminder follows its strike to a new date, and outlasts its hours', async ({
  page,
  open,
  calendar,
}) => {
  const reopen = (path, time, ...samples) => {
    calendar.text = freshFeedOf(...samples)
    return open(path, { now: at(time, FRIDAY - 4) })
  }
  await reopen('/strike/1', '10:00', NINE)
  await page.getByText('30 min', { exact: true }).click()
  await expect(page.getByText('Fri 12 Mar, 08:30')).toBeVisible()

  const revoked = { ...NINE, revoked: true }
  await reopen('/strike/1', '12:00', revoked, { ...NINE, first: FRIDAY + 7 })
  await expect(page.getByText('New date: Fri 19 Mar').last()).toBeVisible()
  await page.getByRole('button', { name: 'Show that strike' }).click()
  await expect(page.getByText('Fri 19 Mar, 08:30')).toBeVisible()

  await reopen('/strike/2', '14:00', revoked, { text: 'sciopero di 8 ore', first: FRIDAY + 7 })
  await expect(page.getByText(/your reminder before it rings in the morning/)).toBeVisible()
})
