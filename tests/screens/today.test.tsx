import { act, screen, within } from '@testing-library/react-native'
import * as strikeRules from '@/lib/answers/today'
import * as sentences from '@/lib/wording/cardText'
import * as titles from '@/lib/wording/titles'
import { flip, launch, press, relaunch, returnToApp, settle, waitUntil } from '../support/app'
import { calendar, savePreferences, saved } from '../support/device'
import { AIR, FRIDAY, GENERAL, RAIL, WITH_WINDOW, at, feedOf, freshFeedOf } from '../support/notices'
import { phone, setOnline } from '../support/phone'

const M1 = { followedLineIds: ['milan-m1'] }
const banner = () => screen.getByTestId('today-banner')

afterEach(() => jest.restoreAllMocks())

test('it turns to the new day at midnight in Rome', async () => {
  savePreferences()
  calendar.answer = freshFeedOf({})
  await launch(at('23:58', FRIDAY - 1))
  expect(banner()).toHaveTextContent(/^No strike today/)
  expect(screen.getByText(/^Strike tomorrow · ATM Milano at risk: all day/)).toBeOnTheScreen()
  await settle(2 * 60_000)
  expect(banner()).toHaveTextContent(/^Strike today/)
})

test('the saved answer shows while the network hangs', async () => {
  savePreferences()
  calendar.answer = freshFeedOf({})
  await launch(at('06:00'))
  let answer
  calendar.answer = () => new Promise((resolve) => (answer = resolve))
  await relaunch(at('10:00'))
  expect(banner()).toHaveTextContent(/^Strike today/)

  answer(freshFeedOf({ revoked: true }))
  await settle()
  expect(banner()).toHaveTextContent(/^No strike today/)
})

test('it refreshes on return only after 15 minutes, and when the network is back', async () => {
  savePreferences()
  await launch(at('10:00'))
  await returnToApp(at('10:14'))
  expect(calendar.requests).toBe(1)
  await act(async () => setOnline(false))
  await returnToApp(at('10:16'))
  await act(async () => setOnline(true))
  await settle()
  expect(calendar.requests).toBe(3)
  expect(screen.queryByText('Offline')).toBeNull()
})

test('the hint leads to a picker, whose choice shows at once', async () => {
  savePreferences({ regionCodes: [] })
  calendar.answer = freshFeedOf({})
  await launch()
  expect(banner()).toHaveTextContent(/^No strike today/)
  await press(screen.getByTestId('today-places'))
  for (const label of ['Lombardy', 'Done']) await press(label)
  expect(banner()).toHaveTextContent(/^Strike today/)
  expect(screen.queryByText('Add your regions')).toBeNull()
})

test('a line followed on the Metro tab is saved, and shows whatever the filters are', async () => {
  savePreferences({ regionCodes: ['12'], sectors: ['flight'] })
  calendar.answer = freshFeedOf(WITH_WINDOW)
  await launch(at('16:00'), '/metro')
  expect(screen.getAllByTestId(/^line-toggle-/)[0].props.testID).toBe('line-toggle-rome-a')
  await flip(screen.getByTestId('line-toggle-milan-m3'))
  expect(saved('preferences').followedLineIds).toEqual(['milan-m3'])

  await relaunch(at('16:00'))
  expect(banner()).toHaveTextContent(/M3 runs until 18:00/)
  await press(screen.getByTestId('line-card-milan-m3'))
  expect(screen.getByText('15:00–18:00 guaranteed')).toBeOnTheScreen()
  expect(screen.getByText('Until 08:45, 15:00–18:00')).toBeOnTheScreen()
})

test('notices of one stoppage share a card and a screen, and each is one tap from there', async () => {
  savePreferences()
  calendar.answer = freshFeedOf({ unions: 'Uno' }, { unions: 'Due' }, { unions: 'Tre', revoked: true })
  await launch()
  expect(screen.getAllByTestId(/^strike-/)).toHaveLength(1)
  await press(screen.getByTestId('strike-1'))
  expect(screen.getByText('Uno, Due')).toBeOnTheScreen()
  expect(screen.getByText('Revoked')).toBeOnTheScreen()
  await press(screen.getByLabelText('Open official notice: Due'))
  expect(screen).toHavePathname('/notice/2')
})

test('a shared card leads to each of its stoppages', async () => {
  savePreferences()
  calendar.answer = freshFeedOf(RAIL, { ...RAIL, company: 'AZIENDE DEL SETTORE' })
  await launch()
  expect(screen.getByTestId('strike-2')).toHaveTextContent(/^National rail strike/)
  await press('Separate notice: TRENITALIA')
  expect(screen).toHavePathname('/strike/1')
})

test('lines that share a row keep their own status, and their own screen has the caveat and the timeline', async () => {
  savePreferences({
    followedLineIds: ['milan-m1', 'milan-m2'],
    sectors: ['metro'],
    occasionalSectors: ['metro'],
  })
  calendar.answer = freshFeedOf(GENERAL)
  await launch(at('10:00'))
  expect(screen.getAllByTestId(/^line-status-/).map(({ props }) => props.children)).toEqual([
    'Strike',
    'Strike',
  ])
  expect(screen.getAllByTestId('day-bar', { includeHiddenElements: true })).toHaveLength(1)
  expect(screen.getAllByText(/is not named/)).toHaveLength(1)
  await press(screen.getByTestId('line-card-milan-m1'))
  expect(screen.getByText(/^Usually runs again .* ATM Milano is not named/)).toBeOnTheScreen()
  expect(screen.getByText('15:00–18:00 usually guaranteed')).toBeOnTheScreen()
})

test('on the Metro tab, a line’s status comes with its strike’s limit', async () => {
  savePreferences()
  calendar.answer = freshFeedOf({ text: 'dalle 15 alle 19 rimessa di Sarca' })
  await launch(at('10:00'), '/metro')
  expect(screen.getByTestId('line-milan-m1')).toHaveTextContent(/StrikeLimited to the Sarca depot\.$/)
})

test.each([
  ['the banner', 'today-banner', '/strike/1'],
  ['a tile', 'stat-bus', '/strike/1'],
  ['a day with one strike', 'week-2027-03-15', '/strike/2'],
  ['a quiet day', 'week-2027-03-16', '/upcoming'],
  ['the places', 'today-places', '/filters'],
])('%s opens what it is about', async (_name, testID, path) => {
  savePreferences()
  calendar.answer = freshFeedOf({}, { first: FRIDAY + 3 })
  await launch()
  await press(screen.getByTestId(testID))
  expect(screen).toHavePathname(path)
})

test('invitations stay dismissed', async () => {
  savePreferences()
  calendar.answer = freshFeedOf()
  await launch()
  await press(screen.getByLabelText('Dismiss: Add your town'))
  await relaunch()
  expect(screen.queryByText('Add your town')).toBeNull()
  await press(screen.getByLabelText('Dismiss: Follow a line or operator'))
  expect(saved('preferences').dismissed).toEqual(['towns', 'follow'])
})

test('a followed operator has a card and a screen like a line’s', async () => {
  savePreferences({ followedOperatorIds: ['tper'] })
  calendar.answer = freshFeedOf({ company: 'TPER', area: 'BOLOGNA' })
  await launch(at('07:30'))
  expect(banner()).toHaveTextContent(/TPER may stop at 08:30Usually runs again 16:30–\u206019:30/)
  expect(screen.getByTestId('operator-status-tper')).toHaveTextContent('Guaranteed window now')
  await press(screen.getByTestId('operator-card-tper'))
  expect(screen.getByText('Until 08:30, 16:30–19:30')).toBeOnTheScreen()
})

test('after a month offline it says that it does not know, and no line is green', async () => {
  savePreferences(M1)
  calendar.answer = freshFeedOf()
  await launch()
  expect(screen.getByTestId('line-status-milan-m1')).toHaveTextContent('Runs')
  phone.isOnline = false
  await relaunch(at('10:00', FRIDAY + 31))
  expect(banner()).toHaveTextContent(/^Today is not known.*does not cover today/)
  expect(screen.getByTestId('line-status-milan-m1')).toHaveTextContent('Not known')
  expect(within(screen.getByTestId('stat-train')).getByText('Not known')).toBeOnTheScreen()
})

test('a stalled source and unreadable notices are both reported', async () => {
  savePreferences()
  calendar.answer = `${feedOf(...Array(30).fill({ first: FRIDAY - 1 }))}{}`
  await launch()
  expect(banner()).toHaveTextContent(/^No strike today.*The source may be out of date/)
  expect(screen.getByText('1 notice could not be read.')).toBeOnTheScreen()
})

test('a tick redraws the countdown, and not the banner or the rows', async () => {
  savePreferences(M1)
  calendar.answer = freshFeedOf(WITH_WINDOW)
  await launch(at('17:30'))
  const redraws = [jest.spyOn(titles, 'travelPlaces'), jest.spyOn(sentences, 'cardRemarks')]
  await waitUntil(at('17:35'))
  expect(screen.getByText('Guaranteed until 18:00 · 25 min left')).toBeOnTheScreen()
  for (const redraw of redraws) expect(redraw).not.toHaveBeenCalled()
  await waitUntil(at('18:00'))
  expect(redraws[0]).toHaveBeenCalled()
})

test('a crash offers a way on', async () => {
  savePreferences()
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const answerToday = jest.spyOn(strikeRules, 'answerToday').mockImplementation(() => {
    throw new Error('broken')
  })
  await launch()
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  answerToday.mockRestore()
  await press('Retry')
  expect(banner()).toBeOnTheScreen()
})

test('settings that cannot be read are reported, with no first run in their place', async () => {
  savePreferences(M1)
  phone.canRead = false
  await launch()
  expect(screen.getByText(/^Your saved settings could not be read/)).toBeOnTheScreen()
  phone.canRead = true
  await press('Retry')
  expect(screen.getByTestId('line-status-milan-m1')).toBeOnTheScreen()
})

test('the row of other strikes calls none revoked while one of them is on', async () => {
  savePreferences({ occasionalSectors: ['flight'] })
  calendar.answer = freshFeedOf({ ...AIR, company: 'EASYJET' }, { ...AIR, company: 'VOLOTEA', revoked: true })
  await launch()
  expect(screen.getByTestId('other-strikes')).toHaveTextContent('Other strikes todayeasyJet flights')
})
