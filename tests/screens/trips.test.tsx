import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Share } from 'react-native'
import { DateField, TimeField } from '@/components/pickers/WallFields'
import * as answers from '@/lib/answers/trip'
import { MAX_TRIPS } from '@/lib/answers/tripList'
import { range } from '@/lib/lists'
import { scheduler } from '@/lib/reminders/scheduler'
import { isoDate, parseMinutes } from '@/lib/time/days'
import { flip, launch, press, pullToRefresh, relaunch, settle } from '../support/app'
import { calendar, savePreferences, saved } from '../support/device'
import { AIR, FRIDAY, RAIL, TOWNS, WITH_WINDOW, at, freshFeedOf } from '../support/notices'
import { phone } from '../support/phone'

const MONDAY = FRIDAY + 3
const TRAIN = {
  id: 'a',
  mode: 'train',
  date: isoDate(MONDAY),
  time: '10:30',
  places: [TOWNS.rome, TOWNS.florence],
}
const RAIL_ON_MONDAY = { ...RAIL, first: MONDAY, text: 'dalle 9.00 alle 17.00' }

const byId = (id) => screen.getByTestId(id)
const savedTrips = () => saved('preferences').trips

async function type(id, text) {
  fireEvent.changeText(byId(id), text)
  await settle()
}

async function pickPlace(id, text) {
  await type(id, text)
  await press(byId(`${id}-result-0`))
}

/** The system's pickers differ by platform, and have their own tests. */
async function setField(Field, value, index = 0) {
  await act(async () => screen.UNSAFE_getAllByType(Field)[index].props.onChange(value))
  await settle()
}

afterEach(() => jest.restoreAllMocks())

test('the verdict follows the fields, and one more tap saves the trip', async () => {
  savePreferences()
  calendar.answer = freshFeedOf({ ...AIR, company: 'EASYJET', first: MONDAY, text: 'dalle 13.00 alle 17.00' })
  const requestPermission = jest.spyOn(scheduler, 'requestPermission')
  jest.spyOn(scheduler, 'getPermission').mockResolvedValue('undetermined')
  await launch()
  await press('Check a trip')
  await press('Flight')
  await setField(DateField, MONDAY)
  await pickPlace('trip-from', 'Fiumicino')
  expect(byId('trip-bar-verdict')).toHaveTextContent('At risk if it is with easyJet')
  expect(byId('trip-reason')).toHaveTextContent('Strike hours: 13:00–17:00.')

  await press(byId('trip-add-time'))
  expect(byId('trip-verdict')).toHaveTextContent('Clear so far')
  await setField(TimeField, parseMinutes('16:30'))
  expect(byId('trip-reason')).toHaveTextContent(
    'Your 16:30 trip is at risk if it is with easyJet. The strike ends at 17:00.',
  )
  expect(screen.getByText('Earlier: the strike starts at 13:00.')).toBeOnTheScreen()
  expect(screen.getAllByTestId('departure-mark', { includeHiddenElements: true })).toHaveLength(1)
  expect(screen.getByText('What to do')).toBeOnTheScreen()

  await type('trip-company', 'ryanair')
  expect(byId('trip-verdict')).toHaveTextContent('Clear so far')
  await type('trip-company', 'easijet')
  expect(screen.getByText(/cannot tell who runs “easijet”/)).toBeOnTheScreen()
  await press(byId('trip-company-result-0'))
  expect(byId('trip-verdict')).toHaveTextContent('At risk')

  expect(requestPermission).not.toHaveBeenCalled()
  await press(byId('trip-save'))
  expect(requestPermission).toHaveBeenCalledTimes(1)
  expect(savedTrips()).toMatchObject([
    {
      mode: 'flight',
      date: '2027-03-15',
      time: '16:30',
      operatorId: 'easyjet',
      places: [{ airportCode: 'FCO' }],
    },
  ])
  await press(byId('trip-strike-1'))
  expect(screen).toHavePathname('/strike/1')
})

test('a past date and an unknown place are refused in words, and the form keeps them', async () => {
  savePreferences({ trips: [] })
  await launch(at('10:00'), `/trip/new?date=${isoDate(FRIDAY - 1)}`)
  await pickPlace('trip-from', 'Milano')
  await type('trip-to', 'Xyzzyburg')
  await type('trip-company', 'Treni Esempio')
  await press(byId('trip-save'))
  expect(byId('trip-bar')).toHaveTextContent(/That date has passed/)

  await setField(DateField, FRIDAY)
  expect(screen.getByText(/No place in Italy matches “Xyzzyburg”/)).toBeOnTheScreen()
  await type('trip-to', 'Roma')
  await press(byId('trip-save'))
  expect(byId('trip-bar')).toHaveTextContent(/Pick a place from the list for “Roma”/)
  expect(screen.queryByTestId('trip-verdict')).toBeNull()
  expect(savedTrips()).toEqual([])

  await press(byId('trip-to-result-0'))
  await press(byId('trip-save'))
  expect(savedTrips()).toMatchObject([{ places: [TOWNS.milan, TOWNS.rome], company: 'Treni Esempio' }])
})

test('a trip survives a restart offline, a damaged feed and a change of zone', async () => {
  savePreferences({ trips: [TRAIN] })
  calendar.answer = freshFeedOf(RAIL_ON_MONDAY)
  const row = /^Train Rome – FlorenceMon 15 Mar, 10:30 · Long-distanceAt risk if it is with Trenitalia$/
  await launch()
  expect(byId('trip-a')).toHaveTextContent(row)

  calendar.answer = '{"data": "12-03'
  await pullToRefresh()
  expect(byId('trip-a')).toHaveTextContent(row)

  Object.assign(phone, { isOnline: false, timeZone: 'Pacific/Honolulu' })
  await relaunch(at('11:00'))
  expect(byId('trip-a')).toHaveTextContent(row)
  await press(byId('trip-a'))
  expect(screen.getAllByText('Strike hours are in Italian time.')[0]).toBeOnTheScreen()
  await press(byId('trip-edit'))
  await press(byId('trip-save'))
  expect(savedTrips()).toMatchObject([TRAIN])
})

test('a trip can be saved before any data has come, and is not called clear', async () => {
  savePreferences()
  phone.isOnline = false
  await launch(at('10:00'), '/trip/new')
  await pickPlace('trip-from', 'Roma')
  await press(byId('trip-save'))
  expect(byId('trip-verdict')).toHaveTextContent('Not known')
  expect(byId('trip-reason')).toHaveTextContent(/No strikes have been loaded yet/)
  expect(savedTrips()).toHaveLength(1)
})

test('a save that fails says so, and one made while storage is unreadable loses no trip', async () => {
  savePreferences({ trips: [TRAIN] })
  phone.canRead = false
  await launch(at('10:00'), '/trip/new')
  await pickPlace('trip-from', 'Roma')
  await press(byId('trip-save'))
  expect(screen.getByText(/Your saved settings could not be read/)).toBeOnTheScreen()
  phone.canRead = true
  await press('Retry')
  expect(savedTrips()).toHaveLength(2)

  phone.writesLeft = 0
  await press(byId('trip-delete'))
  expect(screen.getByText(/Couldn’t save on this device/)).toBeOnTheScreen()
})

test('an edit is not lost without a question, and a deletion can be undone', async () => {
  savePreferences({ trips: [TRAIN] })
  calendar.answer = freshFeedOf(RAIL_ON_MONDAY)
  await launch()
  await press(byId('trip-a'))
  await press(byId('trip-edit'))
  await setField(TimeField, parseMinutes('17:30'))
  await act(async () => router.back())
  await press('Keep editing')
  await press(byId('trip-save'))
  expect(byId('trip-reason')).toHaveTextContent('Your 17:30 trip is outside the strike.')

  await press(byId('trip-edit'))
  await setField(TimeField, parseMinutes('09:30'))
  await act(async () => router.back())
  await press('Discard changes')
  expect(screen).toHavePathname('/')
  expect(byId('trip-a')).toHaveTextContent(/17:30.*Clear so far$/)

  await press(byId('trip-a'))
  await press(byId('trip-delete'))
  expect(savedTrips()).toEqual([])
  await press('Undo')
  expect(savedTrips()).toMatchObject([{ ...TRAIN, time: '17:30' }])
})

test('a verdict is shared as text', async () => {
  savePreferences({ trips: [TRAIN], language: 'de' })
  calendar.answer = freshFeedOf(RAIL_ON_MONDAY)
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await launch(at('10:00'), '/trip/a')
  await press(byId('share-text'))
  expect(share.mock.calls[0][0].message).toMatch(
    /^Zug Rom – Florenz\n15\. März 2027, 10:30 · Fernverkehr\nKann ausfallen, falls Sie mit Trenitalia reisen\n/,
  )
})

test('a trip goes a week after its day', async () => {
  savePreferences({ trips: [TRAIN] })
  await launch(at('10:00', MONDAY + 7), '/trips')
  expect(byId('trip-a')).toHaveTextContent(/Past$/)
  await relaunch(at('10:00', MONDAY + 8), '/trip/a')
  expect(screen.getByText(/This trip is no longer saved/)).toBeOnTheScreen()
})

test('a trip whose stay is under way is not called past', async () => {
  const back = { ...TRAIN, id: 'b', date: isoDate(MONDAY + 3), places: [TOWNS.florence, TOWNS.rome] }
  savePreferences({ trips: [TRAIN, back] })
  await launch(at('10:00', MONDAY + 3), '/trips')
  expect(byId('trip-a')).toHaveTextContent(/Your stay: Florence$/)
  await relaunch(at('10:00', MONDAY + 4), '/trips')
  expect(byId('trip-a')).toHaveTextContent(/Past$/)
})

test('Today works out only the trips that it shows, and one over the limit is refused', async () => {
  const trips = range(1, MAX_TRIPS).map((days) => ({ ...TRAIN, id: `${days}`, date: isoDate(FRIDAY + days) }))
  savePreferences({ trips: trips.reverse() })
  const answerTrip = jest.spyOn(answers, 'answerTrip')
  await launch()
  expect(new Set(answerTrip.mock.calls.map(([{ id }]) => id))).toEqual(new Set(['1', '2', '3']))
  expect(byId('trips-all')).toHaveTextContent('All trips (500)')

  await press('Check a trip')
  await pickPlace('trip-from', 'Roma')
  await press(byId('trip-save'))
  expect(byId('trip-bar')).toHaveTextContent(/You can save up to 500 trips/)
  expect(savedTrips()).toHaveLength(MAX_TRIPS)
})

describe('a commute', () => {
  async function setCommute(out, back) {
    await act(async () => router.push('/line/milan-m1'))
    await settle()
    await press(byId('commute-add'))
    await setField(TimeField, parseMinutes(out), 0)
    await setField(TimeField, parseMinutes(back), 1)
  }

  test('follows its line, leads Today and marks the bar', async () => {
    savePreferences()
    calendar.answer = freshFeedOf({
      text: '24 ore con fasce di garanzia da inizio servizio alle 8.45 e dalle 15.00 alle 18.00',
    })
    await launch(at('06:00'))
    await setCommute('07:40', '18:10')
    await relaunch(at('06:30'))
    expect(byId('today-banner')).toHaveTextContent(/Your 18:10 on M1 is at risk/)
    expect(screen.getAllByTestId('departure-mark', { includeHiddenElements: true })).toHaveLength(2)
    expect(screen.queryByTestId('commute-milan-m1')).toBeNull()
  })

  test('keeps at least one day, and a night shift comes back the next', async () => {
    savePreferences()
    await launch()
    await setCommute('22:00', '06:00')
    for (const day of ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sun']) await press(day)
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen()
    expect(savedTrips()).toMatchObject([
      { lineId: 'milan-m1', date: null, places: [], time: '22:00', weekdays: [7] },
      { lineId: 'milan-m1', date: null, places: [], time: '06:00', weekdays: [1] },
    ])
  })

  test('stays in sight once its line is no longer followed, until it is removed', async () => {
    savePreferences()
    calendar.answer = freshFeedOf(WITH_WINDOW)
    await launch()
    await setCommute('07:40', '18:10')
    await flip(byId('line-toggle-milan-m1'))
    await relaunch(at('10:05'))
    expect(byId('commute-milan-m1')).toHaveTextContent(/M1Mon–Fri · 07:40, 18:10\sNo longer followed/)

    await press(byId('commute-milan-m1'))
    await press(byId('commute-remove'))
    expect(savedTrips()).toEqual([])
    await press('Undo')
    expect(savedTrips().map(({ time }) => time)).toEqual(['07:40', '18:10'])
  })

  test("opens its operator's screen from a leg's address", async () => {
    const leg = { id: 'leg', mode: 'train', weekdays: [5], time: '07:00', operatorId: 'trenord' }
    savePreferences({ trips: [leg], followedOperatorIds: ['trenord'] })
    await launch(at('06:00'), '/trip/leg')
    expect(screen).toHavePathname('/operator/trenord')
  })
})
