import { readFileSync } from 'node:fs'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { scheduler } from '@/lib/reminders/scheduler'
import { remindersStore } from '@/lib/reminders/store'
import { flip, launch, pendingTimes, press, relaunch, returnToApp, settle } from '../support/app'
import { calendar, register, savePreferences, saved } from '../support/device'
import { ATAC, BUSES, FRIDAY, GENERAL, RAIL, WITH_WINDOW, at, freshFeedOf } from '../support/notices'
import { phone, storage } from '../support/phone'
import { recordStrikeOf, registerFileOf } from '../support/records'

const MONDAY = at('10:00', FRIDAY - 4)
const NINE = { text: 'dalle 9 alle 13' }
const shows = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen())
const firedTitles = () => scheduler.fired().map(({ title }) => title)

async function open(feed, url = '/strike/1', preferences = {}) {
  savePreferences(preferences)
  calendar.answer = feed
  await launch(MONDAY, url)
}

async function pick(label, instant) {
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText(label), 'valueChange', {}, new Date(instant))
  else {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, new Date(instant)))
    fireEvent.press(screen.getByLabelText(new RegExp(`^${label},`)))
  }
  await settle()
}

async function setCustom(instant) {
  await pick('Date and time', instant)
  await press('Set reminder')
}

afterEach(() => {
  phone.timeZone = 'Europe/Rome'
})

describe("on a strike's screen", () => {
  test('a custom reminder refuses a past time, forgets that on Cancel, and can be set and removed', async () => {
    await open(freshFeedOf(ATAC))
    await press('Add custom reminder')
    await setCustom(at('09:00', FRIDAY - 4))
    shows('That time has already passed. Choose a later one.')
    await press('Cancel')
    await press('Add custom reminder')
    expect(screen.queryByText(/already passed/)).toBeNull()

    await setCustom(at('09:00', FRIDAY + 1))
    shows('The strike is over by then. Choose an earlier time.')
    await setCustom(at('18:15', FRIDAY - 2))
    expect(pendingTimes()).toEqual(['2027-03-10T18:15'])
    await press(screen.getByLabelText('Remove: Custom reminder, Wed 10 Mar, 18:15'))
    expect(pendingTimes()).toEqual([])
  })

  test('a double tap on a cross removes one reminder, though the next moves under the finger', async () => {
    await open(freshFeedOf({}))
    for (const timestamp of [1000, 1150]) {
      const [cross] = screen.getAllByLabelText(/^Remove: /)
      fireEvent.press(cross, { nativeEvent: { pageX: 340, pageY: 500, timestamp } })
      await settle()
    }
    expect(pendingTimes()).toEqual(['2027-03-12T07:00'])
  })

  test('reminders stay listed, under either number, when the strike is reissued', async () => {
    await open(freshFeedOf(NINE), '/strike/1', { defaultRemindersOn: false })
    await press('30 min')
    calendar.answer = freshFeedOf({ ...NINE, revoked: true }, NINE)
    for (const id of [1, 2]) {
      await relaunch(at('10:00', FRIDAY - 3), `/strike/${id}`)
      shows('30 min before start', 'Fri 12 Mar, 08:30')
    }
    expect([pendingTimes(), firedTitles()]).toEqual([['2027-03-12T08:30'], []])
  })

  test('it says why there is no morning reminder, and none before the start', async () => {
    await open(freshFeedOf({ text: 'dalle 3 alle 6' }, { ...BUSES, text: '4 ore' }))
    shows('No morning reminder on Fri 12 Mar: the strike is over by 07:00.')
    await relaunch(MONDAY, '/strike/2')
    shows(/^The start is not published/)
    expect(screen.queryByText('30 min')).toBeNull()
  })

  test('abroad, a row says whose clock it shows', async () => {
    phone.timeZone = 'Europe/London'
    await open(freshFeedOf(NINE))
    shows('Thu 11 Mar, 20:00', 'Evening before · This device’s clock; 21:00 in Italy')
  })

  test("a trip's reminders are listed, whatever the switch says", async () => {
    const trip = { id: 't', mode: 'bus', date: '2027-03-12', places: [{ name: 'Roma', provinceCode: '058' }] }
    await open(freshFeedOf(ATAC), '/strike/1', { defaultRemindersOn: false, trips: [trip] })
    shows('Evening before · For your trip', 'Morning of the strike · For your trip')
  })

  test('those saved as disabled come alive once permission is granted', async () => {
    scheduler.setPermission('denied')
    await open(freshFeedOf(NINE))
    await press('60 min')
    shows('60 min before start · Off until notifications are allowed')
    scheduler.setPermission('granted')
    await returnToApp()
    expect(pendingTimes()).toEqual(['2027-03-11T20:00', '2027-03-12T07:00', '2027-03-12T08:00'])
  })
})

describe('in Settings', () => {
  test('a new time or language reaches the pending ones at once', async () => {
    await open(freshFeedOf({}), '/settings')
    await pick('Evening before', at('00:30'))
    shows('After midnight, in the night before the strike')
    expect(pendingTimes()[0]).toBe('2027-03-12T00:30')
    await pick('Evening before', at('18:45'))
    await press('Deutsch')
    expect(saved('preferences')).toMatchObject({ eveningTime: '18:45', language: 'de' })
    expect([pendingTimes()[0], scheduler.pending()[0].title]).toEqual([
      '2027-03-11T18:45',
      'ATM Milano kann morgen ab 08:45 ausfallen',
    ])
  })

  test('the early notice is off until it is switched on', async () => {
    await open(freshFeedOf(ATAC), '/settings')
    calendar.answer = freshFeedOf(ATAC, NINE)
    await returnToApp(at('11:00', FRIDAY - 4))
    await flip(screen.getByLabelText('Early notice'))
    expect(firedTitles()).toEqual([])
    calendar.answer = freshFeedOf(ATAC, NINE, { ...RAIL, first: FRIDAY + 20 })
    await returnToApp(at('12:00', FRIDAY - 4))
    expect(firedTitles()).toEqual(['Trenitalia may stop at 09:00 on Thu 1 Apr'])
  })
})

test('the first run asks for permission when it is finished', async () => {
  scheduler.setPermission('undetermined')
  calendar.answer = freshFeedOf(RAIL)
  await launch(MONDAY)
  for (const label of ['Next', 'Next', 'Next', 'Done']) await press(label)
  expect(pendingTimes()).toEqual(['2027-03-11T20:00', '2027-03-12T07:00'])
})

test.each([
  ['is still in the tray', () => {}],
  ['was swiped away', () => jest.spyOn(scheduler, 'listShown').mockResolvedValue([])],
])('with a full disk, a revocation that %s is not repeated at the next start', async (_name, prepare) => {
  await open(freshFeedOf(NINE), '/')
  prepare()
  phone.writesLeft = 0
  calendar.answer = freshFeedOf({ ...NINE, revoked: true })
  for (const time of ['11:00', '12:00', '13:00']) await relaunch(at(time, FRIDAY - 4), '/')
  expect(firedTitles()).toEqual(['ATM Milano strike on Fri 12 Mar revoked'])
  // No reminder is left, only the mark that tells the next start not to trust the saved strikes.
  expect(scheduler.pending().map(({ id }) => id)).toEqual(['outdated'])
})

test('a postponed strike leads to its new date, where the user’s reminder now is', async () => {
  await open(freshFeedOf(NINE), '/strike/1')
  await press('30 min')
  calendar.answer = freshFeedOf({ ...NINE, revoked: true }, { ...NINE, first: FRIDAY + 7 })
  await relaunch(at('11:00', FRIDAY - 4), '/strike/1')
  shows('New date: Fri 19 Mar')
  await press('Show that strike')
  shows('30 min before start')
  expect(pendingTimes()).toEqual(['2027-03-18T20:00', '2027-03-19T07:00', '2027-03-19T08:30'])
})

test('a postponement is followed though the saved strikes could not be read when it came', async () => {
  await open(freshFeedOf(NINE), '/strike/1')
  await press('30 min')
  calendar.answer = freshFeedOf({ ...NINE, revoked: true }, { ...NINE, first: FRIDAY + 7 })
  const { getItem } = storage
  storage.getItem = (key) => (key === 'feed' ? Promise.reject(new Error('disk fault')) : getItem(key))
  await relaunch(at('11:00', FRIDAY - 4), '/strike/1').finally(() => (storage.getItem = getItem))
  await relaunch(at('12:00', FRIDAY - 4), '/strike/1')
  shows('New date: Fri 19 Mar')
  expect(firedTitles()).toEqual(['ATM Milano strike on Fri 12 Mar revoked'])
  expect(pendingTimes()).toEqual(['2027-03-18T20:00', '2027-03-19T07:00', '2027-03-19T08:30'])
})

test('a record’s address and reminder pass to its notice', async () => {
  const record = { hours: '4 ORE: DALLE 09.00 ALLE 13.00', announced: FRIDAY - 5 }
  const address = `/strike/${recordStrikeOf(record).id}`
  register.answer = registerFileOf(record)
  await open(freshFeedOf(ATAC), address)
  await press('30 min')
  calendar.answer = freshFeedOf(ATAC, NINE)
  await relaunch(at('11:00', FRIDAY - 4), address)
  shows('30 min before start', 'Open official notice')
  expect([firedTitles(), pendingTimes()]).toEqual([
    [],
    ['2027-03-11T20:00', '2027-03-12T07:00', '2027-03-12T08:30'],
  ])
  expect(scheduler.pending().map(({ strikeId }) => strikeId)).toEqual(['2', '2', '2'])
})

describe('after an upgrade from release 1.0', () => {
  const sample = JSON.parse(readFileSync('tests/fixtures/saved-1.0.json', 'utf8'))
  const PENDING = ['2027-03-10T12:00', '2027-03-12T06:45', '2027-03-12T08:15']
  const EVE = {
    ...GENERAL,
    first: FRIDAY + 7,
    text: '24 ore, ferrovie dalle 21 del 18/3 alle 21 del 19/3, esclusa la regione Molise',
  }

  beforeEach(async () => {
    phone.disk = new Map(Object.entries(sample).map(([key, record]) => [key, JSON.stringify(record)]))
    jest.useFakeTimers({ now: MONDAY })
    for (const { notificationId, fireAt } of sample.reminders.data.reminders)
      await scheduler.schedule(notificationId, Date.parse(fireAt), 'Streik', '')
  })

  test('the same reminders are pending, offline and then online, and there is no news', async () => {
    phone.isOnline = false
    await launch(at('15:00', FRIDAY - 4))
    expect([remindersStore.getState().problem, pendingTimes()]).toEqual([null, PENDING])
    expect(scheduler.pending().map(({ title }) => title)).not.toContain('Streik')

    phone.isOnline = true
    calendar.answer = freshFeedOf(WITH_WINDOW, EVE, { ...ATAC, revoked: true })
    await relaunch(at('16:00', FRIDAY - 4), '/')
    expect([calendar.requests > 1, pendingTimes(), firedTitles()]).toEqual([true, PENDING, []])
  })

  test('a revocation in its very first sync is told', async () => {
    calendar.answer = freshFeedOf({ ...WITH_WINDOW, revoked: true }, EVE)
    await launch(at('15:00', FRIDAY - 4))
    expect([pendingTimes(), firedTitles()]).toEqual([[], ['Streik bei M1 am Fr. 12. März abgesagt']])
  })
})
