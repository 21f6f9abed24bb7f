import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Dimensions } from 'react-native'
import { launch, press, relaunch, settle } from '../support/app'
import { calendar, savePreferences, saved } from '../support/device'
import { AIR, ATAC, FRIDAY, RAIL, at, freshFeedOf } from '../support/notices'
import { phone, setOnline } from '../support/phone'

const MONDAY = at('10:00', FRIDAY - 4)
const shows = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen())
const tap = (testID) => press(screen.getByTestId(testID, { includeHiddenElements: true }))
// On iOS, Today is mounted beside it.
const upcoming = () => within(screen.getByTestId('upcoming'))
const listed = () =>
  upcoming()
    .queryAllByTestId(/^strike-/)
    .map(({ props }) => props.testID.slice(7))
    .sort()
const setScreen = (width, height) => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } })

async function open(url, feed, preferences = {}, now = MONDAY) {
  savePreferences(preferences)
  calendar.answer = feed
  await launch(now, url)
}

async function follow(day) {
  act(() => router.navigate({ pathname: '/upcoming', params: { day } }))
  await settle()
}

beforeEach(() => setScreen(390, 844))

describe('Upcoming', () => {
  test('names what it shows, and shows another region or type without saving it', async () => {
    await open('/upcoming', freshFeedOf({}, ATAC, RAIL))
    expect(screen.getByTestId('upcoming-places')).toHaveTextContent('LombardyAll transport')
    expect(listed()).toEqual(['1', '3'])
    shows(/^More strikes may be announced/)

    await tap('upcoming-places')
    await press('Lazio')
    await press(screen.getByLabelText('Buses'))
    expect(screen.getByTestId('upcoming-places')).toHaveTextContent('LazioBuses')
    expect(listed()).toEqual(['2'])
    shows('Not one of your rides.')
    // The chips hide the rail strike, which still marks its day.
    expect(upcoming().getByLabelText('Friday 12 March: Your strike')).toBeOnTheScreen()

    await tap('upcoming-places')
    await press('All regions')
    expect(listed()).toEqual(['1', '2'])
    expect(saved('preferences').regionCodes).toEqual(['03'])
  })

  test('marks each day, explains the marks, and jumps to a day', async () => {
    await open('/upcoming', freshFeedOf({}, { ...RAIL, first: FRIDAY + 10 }))
    expect(upcoming().getByLabelText('Friday 12 March: Your strike')).toBeOnTheScreen()
    expect(within(screen.getByTestId('month-legend')).getByText('Clear so far')).toBeOnTheScreen()

    await tap('day-2027-03-20')
    shows(/^No strike announced for this day so far/)
    expect(listed()).toEqual(['2'])

    await press(screen.getByLabelText('Next month'))
    await tap('day-2027-04-20')
    shows('This day is not published yet, and may have strikes.')
    expect(screen.queryByText(/No strike announced/)).toBeNull()

    await press(screen.getByLabelText('From today'))
    expect(listed()).toEqual(['1', '2'])
  })

  test('starts as one week on a small phone, and unfolds', async () => {
    setScreen(320, 568)
    await open('/upcoming', freshFeedOf({}))
    expect(screen.getAllByTestId(/^day-/)).toHaveLength(7)
    await tap('month-fold')
    expect(screen.getAllByTestId(/^day-/)).toHaveLength(24)
  })

  test('honours a link to a day each time, with the user’s own travel', async () => {
    await open('/upcoming?day=2027-03-12', freshFeedOf({}, ATAC))
    expect(screen.getByTestId('chosen-day')).toHaveTextContent('Friday 12 March')
    for (const other of ['day-2027-03-15', 'day-2027-03-12']) {
      await tap(other)
      await press(screen.getByLabelText('Ferries'))
      act(() => router.navigate('/'))
      await follow('2027-03-12')
      expect(screen.getByTestId('chosen-day')).toHaveTextContent('Friday 12 March')
      expect(listed()).toEqual(['1'])
    }
  })

  test.each(['2027-02-30', '2027-03-07', '2028-01-01'])('says that it cannot show %s', async (day) => {
    await open(`/upcoming?day=${day}`, freshFeedOf({}))
    shows('That is not a date in the next 60 days.')
    expect(listed()).toEqual(['1'])
  })

  test("tags today's ended strikes", async () => {
    await open('/upcoming', freshFeedOf({ text: 'dalle 5 alle 9' }), {}, at('10:00'))
    expect(within(upcoming().getByTestId('strike-1')).getByText('Ended')).toBeOnTheScreen()
  })

  test('opens the trip check on the chosen day', async () => {
    await open('/upcoming?day=2027-03-20', freshFeedOf({}))
    await tap('upcoming-check-trip')
    expect(screen).toHavePathnameWithParams('/trip/new?date=2027-03-20')
  })

  test('brings more days as the list is scrolled', async () => {
    await open('/upcoming', freshFeedOf({ last: FRIDAY + 19 }))
    const length = () => screen.getByTestId('upcoming').props.data.length
    expect(length()).toBe(12)
    fireEvent(screen.getByTestId('upcoming'), 'endReached')
    await settle()
    expect(length()).toBe(20)
  })
})

describe('Map', () => {
  const sheet = () => within(screen.getByTestId('region-sheet'))

  test('says which types it leaves out, and can show them', async () => {
    const feed = freshFeedOf(
      { ...AIR, area: 'CAGLIARI' },
      { company: 'ARST', area: 'SARDEGNA', revoked: true },
    )
    await open('/map', feed, { sectors: ['train', 'metro'] }, at('10:00'))
    expect(screen.getByTestId('map-types')).toHaveTextContent('Trains, MetroAll types +1')
    shows('1 strike of another type is not shown.')

    await tap('region-20')
    expect(screen.queryByText(/No strike announced/)).toBeNull()
    await press('Show all types')
    expect(screen.getByTestId('map-types')).toHaveTextContent(/^All transport/)
    expect(within(sheet().getByTestId('strike-1')).getByText('Not one of your rides.')).toBeOnTheScreen()
    expect(within(sheet().getByTestId('strike-2')).getByText('Revoked')).toBeOnTheScreen()
    expect(saved('preferences').sectors).toEqual(['train', 'metro'])
  })

  test('calls a region clear only while the data can be trusted', async () => {
    await open('/map', freshFeedOf({}))
    await tap('region-20')
    expect(sheet().getByText('No strike announced for this day.')).toBeOnTheScreen()

    phone.isOnline = false
    await relaunch(at('10:00', FRIDAY + 12), '/map')
    await press(screen.getByLabelText('Sardinia, Not known'))
    expect(sheet().getByText('This day is not known: strikes may be missing.')).toBeOnTheScreen()
  })
})

test.each(['upcoming', 'map'])('%s shows the offline badge', async (tab) => {
  await open(`/${tab}`, freshFeedOf({}))
  const badge = () => within(screen.getByTestId(tab)).queryByText('Offline')
  expect(badge()).toBeNull()
  await act(async () => setOnline(false))
  expect(badge()).toBeOnTheScreen()
})
