import { fireEvent, screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { launch, pendingTimes, press, relaunch } from '../support/app'
import { calendar, savePreferences, saved } from '../support/device'
import { ATAC, FRIDAY, GENERAL, RAIL, WITH_WINDOW, at, freshFeedOf, recordsOf } from '../support/notices'

const MONDAY = at('10:00', FRIDAY - 4)
const shows = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen())

async function open(feed, url = '/strike/1', preferences = {}) {
  savePreferences(preferences)
  calendar.answer = feed
  await launch(MONDAY, url)
}

describe('a strike', () => {
  test('has its facts, its exclusions in translation and its own words', async () => {
    const text = 'dalle 9 alle 19, esclusa la regione Sicilia'
    await open(freshFeedOf({ ...RAIL, text }))
    shows(
      'TRENITALIA',
      'Announced',
      'National',
      'Sindacato Esempio',
      'Fri 12 March, 09:00',
      'Not affected by this strike: Sicily',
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
    shows('At any time: may be at risk, exact hours unknown')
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
    shows('Revoked', 'Another strike still stops this service.')
    expect(screen.queryByText('Add custom reminder')).toBeNull()
  })

  test('has the joined hours of its notices, and no exclusion that only one of them makes', async () => {
    await open(
      freshFeedOf({ text: 'dalle 9 alle 12, esclusa la metropolitana' }, { text: 'dalle 11 alle 17' }),
    )
    shows(
      'Buses, Trams',
      '09:00–17:00 service at risk',
      'Metro',
      '11:00–17:00 service at risk',
      'Fri 12 March, 17:00',
    )
    expect(screen.queryByText(/^Not affected/)).toBeNull()
  })

  test('has the user’s own services first, and the others folded', async () => {
    await open(freshFeedOf(GENERAL), '/strike/1', { sectors: ['train'] })
    shows('Trains', '06:00–09:00 usually guaranteed')
    expect(screen.queryByText('07:00–10:00 usually guaranteed')).toBeNull()
    await press('Other services in this strike')
    shows('Flights', '07:00–10:00 usually guaranteed')
  })

  test('says what it did not understand, and does not call that unaffected', async () => {
    await open(freshFeedOf({ text: 'dalle 9 alle 13, escluse le navette dello stadio' }))
    shows(/^Part of the notice was not understood/, '09:00–13:00 service at risk')
    expect(screen.queryByText(/^Not affected/)).toBeNull()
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

describe('choices on a strike', () => {
  const BUSES = { company: 'Autolinee Esempio S.r.l.', area: 'MILANO' }
  const today = async () => {
    await relaunch(at('10:00'))
    return screen.getByTestId('today-banner')
  }

  test('"Not my transport" works for any name, cancels its reminders, and can be undone', async () => {
    await open(freshFeedOf(BUSES))
    await press('Not my transport')
    expect(pendingTimes()).toEqual([])
    await press('Undo')
    expect(pendingTimes()).toHaveLength(2)
    await press('Not my transport')
    expect(await today()).toHaveTextContent(/No strike on your rides/)
  })

  test('"Follow" makes a strike elsewhere the user’s own, and can be undone', async () => {
    await open(freshFeedOf(ATAC))
    await press('Follow ATAC')
    await press('Stop following ATAC')
    expect(saved('preferences').followedOperatorIds).toEqual([])
    await press('Follow ATAC')
    expect(await today()).toHaveTextContent(/^Strike today · ATACATAC is at risk/)
  })

  test('a general strike cannot be muted', async () => {
    await open(freshFeedOf(GENERAL))
    expect(screen.queryByText('Not my transport')).toBeNull()
  })
})

test('a general strike says what to do, for the user’s own types', async () => {
  await open(freshFeedOf(GENERAL), '/strike/1', { sectors: ['train'] })
  expect(screen.getByTestId('advice-regionalTrains')).toBeOnTheScreen()
  expect(screen.queryByTestId('advice-flights')).toBeNull()
})

test('a strike is shared as text in the user’s language', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await open(freshFeedOf(WITH_WINDOW), '/strike/1', { language: 'de' })
  await press(screen.getByTestId('share-text'))
  expect(share.mock.calls[0][0].message.split('\n').slice(0, 7)).toEqual([
    'Streik · ATM MILANO · Mailand',
    '',
    'Freitag, 12. März',
    'U-Bahn, Busse, Trams',
    '• 08:45–15:00 Ausfälle drohen',
    '• 15:00–18:00 garantiert',
    '• 18:00–Betriebsende: Ausfälle drohen',
  ])
})
