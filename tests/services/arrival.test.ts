// The order in which the two files arrive changes nothing.
import * as fc from 'fast-check'
import { refresh } from '@/lib/refresh/refresh'
import { scheduler } from '@/lib/reminders/scheduler'
import { currentStrikes, savedFile } from '@/lib/sync/feedCache'
import { HOUR } from '@/lib/time/days'
import { calendar, register, resetDevice, savePreferences } from '../support/device'
import { FRIDAY, GENERAL, at, freshFeedOf } from '../support/notices'
import { OF_ALL, registerFileOf } from '../support/records'

const EVE = at('21:00', FRIDAY - 1)

const notices = fc.subarray([
  { id: 1, text: 'dalle 8.45 alle 12.45' },
  { id: 2, unions: 'Cub', revoked: true },
  { id: 3, ...GENERAL },
  { id: 4, ...GENERAL, unions: 'Usb', text: 'intera giornata, tpl dalle 9 alle 13' },
])
const records = fc.subarray(
  [
    { hours: '4 ORE: DALLE 8.45 ALLE 12.45' },
    { unions: 'CUB' },
    { first: FRIDAY + 40 },
    { ...OF_ALL, note: 'ESCLUSO IL SETTORE TRASPORTI' },
    { ...OF_ALL, unions: 'USB', note: 'ORDINANZA DI DIFFERIMENTO' },
  ].map((record) => ({ ...record, received: FRIDAY - 2 })),
  { minLength: 1 },
)

/** Plays some versions of both files, an hour apart. One file always waits until the other has been read. */
async function played(versions, [first, second]) {
  resetDevice()
  savePreferences({ followedLineIds: ['milan-m1'] })
  for (const [index, [samples, recordSamples]] of versions.entries()) {
    jest.setSystemTime(EVE + index * HOUR)
    const texts = { feed: freshFeedOf(...samples), register: registerFileOf(...recordSamples) }
    const hosts = { feed: calendar, register }
    const before = savedFile(first)
    hosts[first].answer = texts[first]
    hosts[second].answer = async () => {
      while (savedFile(first) === before) await new Promise(setImmediate)
      return texts[second]
    }
    await refresh()
  }
  return { strikes: currentStrikes(), pending: scheduler.pending(), fired: scheduler.fired() }
}

test('the strikes and the notifications are the same whichever file comes first', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'] })
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(notices, records), { minLength: 2, maxLength: 3 }),
      async (versions) => {
        const calendarFirst = await played(versions, ['feed', 'register'])
        expect(await played(versions, ['register', 'feed'])).toEqual(calendarFirst)
      },
    ),
    { seed: 20270110, numRuns: 25 },
  )
})
