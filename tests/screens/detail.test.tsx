import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { scheduler } from '@/lib/reminders/scheduler'
import { launch, pendingTimes, press, returnToApp, settle } from '../support/app'
import { calendar, savePreferences, saved } from '../support/device'
import { ATAC, FRIDAY, GENERAL, RAIL, at, freshFeedOf, recordsOf } from '../support/notices'

const MONDAY = at('10:00', FRIDAY - 4)
const shows = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen())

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

describe('a strike', () => {
  test('has its facts, its exclusions in translation and its own words', async () => {
    const text = 'dalle 9 alle 19, esclusa la regione Sicilia'
    await open(freshFeedOf({ ...RAIL, text }))
    shows(
      'TRENITALIA',
      'Scheduled',
      'National',
      'Sindacato Esempio',
      'Fri 12 March, 09:00',
      'Sicily',
      text,
      'Website of Trenitalia',
    )
    shows(
      '09:00–18:00 service at risk',
      '18:00–19:00 usually guaranteed',
      /^Windows cover regional trains/,
      /Check with your operator/,
    )
    expect(screen.queryByText('Short notice')).toBeNull()
  })

  test('shows no clock time that nobody published', async () => {
    await open(freshFeedOf({ company: 'AUTOLINEE ESEMPIO', text: '4 ore' }))
    shows('All day: may be at risk, exact hours unknown')
    expect(screen.getAllByText('Fri 12 March, hours unknown')).toHaveLength(2)
  })

  test('has a lane for each service whose hours differ', async () => {
    await open(freshFeedOf({ text: 'metro dalle 9 alle 13, superficie dalle 14 alle 18' }))
    shows(
      'Metro',
      '09:00–13:00 service at risk',
      'Buses, Trams',
      '“superficie”',
      '14:00–18:00 service at risk',
    )
  })

  test('that is revoked says so, and says when another keeps it on', async () => {
    await open(freshFeedOf({ revoked: true }, GENERAL))
    shows('Revoked', 'Another notice keeps this service on strike.')
    expect(screen.queryByText('Add custom reminder')).toBeNull()
  })

  test('that spares transport says when another notice of the same day does not', async () => {
    await open(freshFeedOf({ ...GENERAL, text: '24 ore, esclusi i trasporti' }, GENERAL))
    shows('Transport is excluded.', 'Another notice keeps this service on strike.')
  })

  test('announced late and with no link has the tag, and no notice button', async () => {
    await open(recordsOf({ announcedAt: '2027-03-08', noticeUrl: null }), '/strike/s-1')
    shows('Short notice')
    expect(screen.queryByText('Open official notice')).toBeNull()
  })

  test('opens its official notice in one tap, with a way on if that fails', async () => {
    await open(freshFeedOf({}))
    await press('Open official notice')
    expect(screen.getByTestId('notice-browser').props.source.uri).toMatch(/^https:\/\/example\.org\/.*\/1$/)
    fireEvent(screen.getByTestId('notice-browser'), 'httpError')
    shows('The notice could not be loaded.')
    await press('Retry')
    expect(screen.getByTestId('notice-browser')).toBeOnTheScreen()
  })

  test('with an unknown id is not found', async () => {
    await open(freshFeedOf({}), '/strike/404')
    shows('This strike is not in the saved calendar.')
    await press('Go to Today')
    expect(screen).toHavePathname('/')
  })
})

describe('reminders', () => {
  test('a custom one refuses a past time, and can be set and removed', async () => {
    await open(freshFeedOf(ATAC))
    await press('Add custom reminder')
    await pick('Date and time', at('09:00', FRIDAY - 4))
    await press('Set reminder')
    shows('That time has already passed. Choose a later one.')

    await pick('Date and time', at('18:15', FRIDAY - 2))
    await press('Set reminder')
    expect(pendingTimes()).toEqual(['2027-03-10T18:15'])
    await press(screen.getByLabelText('Remove: Custom reminder, Wed 10 Mar, 18:15'))
    expect(pendingTimes()).toEqual([])
  })

  test('one default reminder can be removed by itself', async () => {
    await open(freshFeedOf({}))
    await press(screen.getByLabelText(/^Remove: Evening before/))
    expect(pendingTimes()).toEqual(['2027-03-12T07:00'])
  })

  test('those saved as disabled come alive once permission is granted', async () => {
    scheduler.setPermission('denied')
    await open(freshFeedOf({ text: 'dalle 9 alle 13' }))
    await press('60 min')
    scheduler.setPermission('granted')
    await returnToApp()
    expect(pendingTimes()).toEqual(['2027-03-11T20:00', '2027-03-12T07:00', '2027-03-12T08:00'])
  })

  test('a tap that started the app opens its strike, and so does a later one', async () => {
    let tap
    scheduler.onTap = (listener) => {
      tap = listener
      listener({ strikeId: '1' })
      return () => {}
    }
    await open(freshFeedOf({}, ATAC), '/')
    expect(screen).toHavePathname('/strike/1')
    await act(async () => tap({ strikeId: '2' }))
    expect(screen).toHavePathname('/strike/2')
  })

  test('a new time or language in Settings reaches the pending ones at once', async () => {
    await open(freshFeedOf({}), '/settings')
    await pick('Evening before', at('18:45'))
    await press('Deutsch')
    shows('Sprache')
    expect(saved('preferences')).toMatchObject({ eveningTime: '18:45', language: 'de' })
    expect([pendingTimes()[0], scheduler.pending()[0].title]).toEqual(['2027-03-11T18:45', 'Morgen Streik'])
  })

  test('the first run has a way back, and asks for permission when it is finished', async () => {
    scheduler.setPermission('undetermined')
    calendar.answer = freshFeedOf(RAIL)
    await launch(MONDAY)
    await press('Next')
    shows('Each ticked type brings reminders before its strikes.')
    for (const label of ['Back', 'Next', 'Next', 'Next', 'Done']) await press(label)
    expect(pendingTimes()).toEqual(['2027-03-11T20:00', '2027-03-12T07:00'])
  })
})

test('Upcoming filters by chip without saving, and ends by saying how far it knows', async () => {
  await open(freshFeedOf({}, ATAC, RAIL), '/upcoming')
  const listed = () =>
    screen
      .getAllByTestId(/^strike-/)
      .map(({ props }) => props.testID)
      .sort()
  expect(listed()).toEqual(['strike-1', 'strike-3'])
  await press('All regions')
  await press(screen.getByLabelText('Buses'))
  expect(listed()).toEqual(['strike-1', 'strike-2'])
  expect(saved('preferences').regionCodes).toEqual(['03'])
  shows(/^Strikes are known up to Wed 7 April\./, /10 days’ notice/)
})
