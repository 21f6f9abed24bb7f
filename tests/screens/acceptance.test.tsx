// The twelve acceptance checks of the specification, through the screens.
import { screen, within } from '@testing-library/react-native'
import { Linking, processColor } from 'react-native'
import { REGION_CODES } from '@/constants/regions'
import { mapShades } from '@/constants/theme'
import { scheduler } from '@/lib/reminders/scheduler'
import { flip, launch, pendingTimes, press, pullToRefresh, relaunch, settle, waitUntil } from '../support/app'
import { calendar, savePreferences, saved } from '../support/device'
import { FRIDAY, at, recordsOf } from '../support/notices'
import { phone } from '../support/phone'

const TOMORROW_AT_NINE = { startAt: '2027-03-13T09:00:00+01:00', endAt: '2027-03-13T13:00:00+01:00' }
const banner = () => screen.getByTestId('today-banner')

test('acceptance 1: filters hide a Lazio bus strike, and a general strike passes them', async () => {
  calendar.answer = recordsOf(
    { id: 'bus', sector: 'bus', companyName: 'Autolinee Lazio', regionCodes: ['12'] },
    { id: 'general', sector: 'general', companyName: 'Tutti i settori', scope: 'national', regionCodes: [] },
  )
  await launch()
  await press('Lombardy')
  await press('Next')
  for (const mode of ['Metro', 'Buses', 'Trams', 'Flights', 'Ferries', 'Taxis']) await press(mode)
  for (const label of ['Next', 'Skip', 'Done']) await press(label)

  expect(saved('preferences')).toMatchObject({ regionCodes: ['03'], sectors: ['train'], onboarded: true })
  expect(screen.getByText('Tutti i settori')).toBeOnTheScreen()
  expect(screen.queryByText(/Autolinee Lazio/)).toBeNull()
})

test('acceptance 2: a cached strike shows in airplane mode, with the offline badge', async () => {
  savePreferences()
  calendar.answer = recordsOf({})
  await launch(at('06:30'))
  phone.isOnline = false
  await relaunch(at('10:00'))

  expect(banner()).toHaveTextContent(/^Strike today/)
  expect(screen.getByText('ATM Milano')).toBeOnTheScreen()
  expect(screen.getByText('Offline')).toBeOnTheScreen()
  expect(screen.getByText('Last updated 06:30')).toBeOnTheScreen()
})

test('acceptance 3: a first run with no network ends in the empty message and Retry', async () => {
  phone.isOnline = false
  await launch()
  for (let step = 0; step < 4; step++) await press(screen.getByTestId('onboarding-skip'))

  expect(screen.getByText('No data yet — connect to load strikes')).toBeOnTheScreen()
  expect(screen.queryByTestId('today-banner')).toBeNull()
  phone.isOnline = true
  await press('Retry')
  expect(banner()).toHaveTextContent(/^No strike today/)
})

test('acceptance 4: M1 goes from a guaranteed window to strike with no reload', async () => {
  savePreferences({ followedLineIds: ['milan-m1'] })
  calendar.answer = recordsOf({ guaranteeWindows: [{ start: '06:00', end: '09:00' }] })
  await launch(at('08:50'))
  expect(screen.getByTestId('line-status-milan-m1')).toHaveTextContent('Guaranteed window now')
  expect(screen.getByText('Guaranteed until 09:00 · 10 min left')).toBeOnTheScreen()

  await waitUntil(at('10:00'))
  expect(screen.getByTestId('line-status-milan-m1')).toHaveTextContent('Strike')
})

test('acceptance 5: a strike from 21:00 to 21:00 is split at midnight', async () => {
  savePreferences()
  calendar.answer = recordsOf({
    sector: 'train',
    startAt: '2027-03-12T21:00:00+01:00',
    endAt: '2027-03-13T21:00:00+01:00',
  })
  await launch(at('10:00'), '/strike/s-1')

  for (const text of [
    'Friday 12 March',
    '21:00–24:00 service at risk',
    'Saturday 13 March',
    '00:00–21:00 service at risk',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
  const redSpans = screen
    .getAllByTestId('day-bar', { includeHiddenElements: true })
    .map((bar) => within(bar).UNSAFE_getByProps({ fill: '#ef4444' }).props)
  expect(redSpans).toMatchObject([
    { x: '87.5%', width: '12.5%' },
    { x: '0%', width: '87.5%' },
  ])
})

test('acceptance 6: default reminders are pending for the evening and the morning', async () => {
  savePreferences({ defaultRemindersOn: false, eveningTime: '20:00' })
  calendar.answer = recordsOf(TOMORROW_AT_NINE)
  await launch(at('10:00'), '/strike/s-1')
  expect(pendingTimes()).toEqual([])

  await flip(screen.getByLabelText('Default reminders'))
  expect(pendingTimes()).toEqual(['2027-03-12T20:00', '2027-03-13T07:00'])
})

test('acceptance 7: a revocation cancels reminders, is announced once, and leaves the lists', async () => {
  const nextWeek = { startAt: '2027-03-19T09:00:00+01:00', endAt: '2027-03-19T13:00:00+01:00' }
  savePreferences()
  calendar.answer = recordsOf(nextWeek)
  await launch()
  expect(pendingTimes()).toHaveLength(2)

  calendar.answer = recordsOf({ ...nextWeek, status: 'revoked', revokedAt: '2027-03-12T09:30:00+01:00' })
  await pullToRefresh()
  await relaunch(at('11:00'), '/upcoming')
  expect(pendingTimes()).toEqual([])
  expect(scheduler.fired().map(({ title }) => title)).toEqual(['ATM Milano strike on Fri 19 Mar revoked'])
  expect(within(screen.getByTestId('strike-s-1')).getByText('Revoked')).toBeOnTheScreen()
  expect(screen.getByText('ATM Milano')).toHaveStyle({ textDecorationLine: 'line-through' })

  await waitUntil(at('11:00', FRIDAY + 4))
  expect(screen.queryByTestId('strike-s-1')).toBeNull()
})

test('acceptance 8: 30 minutes before a 09:00 strike is pending at 08:30', async () => {
  savePreferences({ defaultRemindersOn: false })
  calendar.answer = recordsOf(TOMORROW_AT_NINE)
  await launch(at('10:00'), '/strike/s-1')
  await press('30 min')
  expect(pendingTimes()).toEqual(['2027-03-13T08:30'])
})

test('acceptance 9: with permission denied there is an explanation, a link and no scheduling', async () => {
  scheduler.setPermission('denied')
  const schedule = jest.spyOn(scheduler, 'schedule')
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  savePreferences()
  calendar.answer = recordsOf(TOMORROW_AT_NINE)
  await launch(at('10:00'), '/strike/s-1')
  await press('30 min')
  await press('Open system settings')

  expect(screen.getByText(/^Notifications are turned off/)).toBeOnTheScreen()
  expect(openSettings).toHaveBeenCalledTimes(1)
  expect(schedule).not.toHaveBeenCalled()
  expect(saved('reminders').reminders.map(({ enabled }) => enabled)).toEqual([false, false, false])
})

test('acceptance 10: a Sicilian ferry strike shades only Sicily, and a tap lists it', async () => {
  savePreferences()
  calendar.answer = recordsOf({
    ...TOMORROW_AT_NINE,
    sector: 'ferry',
    companyName: 'Traghetti Esempio',
    regionCodes: ['19'],
  })
  await launch(at('10:00'), '/map')
  const shape = (code) => screen.getByTestId(`region-${code}`, { includeHiddenElements: true })
  // Apple's map on iOS, and the drawn one on an Android build with no key.
  const isPlain = ({ props }) =>
    props.fillColor?.startsWith(mapShades[0]) ?? props.fill.payload === processColor(mapShades[0])
  const shaded = () => REGION_CODES.filter((code) => !isPlain(shape(code)))
  expect(shaded()).toEqual([])

  await press(screen.getByLabelText('Tomorrow'))
  expect(shaded()).toEqual(['19'])
  await press(shape('19'))
  await settle()
  await press('Traghetti Esempio')
  expect(screen).toHavePathname('/strike/s-1')
})

test('acceptance 11: a Ukrainian device gets Ukrainian labels and unchanged company names', async () => {
  phone.language = 'uk'
  savePreferences()
  calendar.answer = recordsOf({})
  await launch()
  expect(banner()).toHaveTextContent(/^Сьогодні страйк/)
  expect(screen.getByText('Метро · Ломбардія')).toBeOnTheScreen()
  expect(screen.getByText('ATM Milano')).toBeOnTheScreen()
})

test('acceptance 12: malformed JSON gives the toast, and the strikes remain', async () => {
  savePreferences()
  calendar.answer = recordsOf({})
  await launch()
  calendar.answer = '[{"id": "s-'
  await pullToRefresh()

  expect(screen.getByText("Couldn't update — showing saved data")).toBeOnTheScreen()
  expect(screen.getByText('The download was incomplete or not a calendar.')).toBeOnTheScreen()
  expect(screen.getByText('ATM Milano')).toBeOnTheScreen()
})
