import { screen } from '@testing-library/react-native'
import { METRO_LINES } from '@/constants/metroLines'
import { flip, launch, pendingTimes, press } from '../support/app'
import { calendar, savePreferences, saved } from '../support/device'
import { ATAC, FRIDAY, at, freshFeedOf, recordsOf } from '../support/notices'

const ROME = { name: 'Roma', provinceCode: '058' }

async function open(path, preferences) {
  savePreferences(preferences)
  await launch(undefined, path)
}

test('the summary names towns, whole regions, and the rides', async () => {
  await open('/settings', {
    regionCodes: ['12', '09'],
    towns: [ROME],
    sectors: ['bus', 'flight'],
    occasionalSectors: ['flight', 'taxi'],
  })
  expect(screen.getByRole('button', { name: /Towns and regions/ })).toHaveTextContent(/Rome, Tuscany$/)
  expect(screen.getByRole('button', { name: /Your rides/ })).toHaveTextContent(/ridesBuses$/)
})

test('a change in the filters shows in the summary on the way back', async () => {
  await open('/settings', { sectors: ['train', 'bus'] })
  await press('Your rides')
  await flip(screen.getByLabelText('All trains in Lombardy'))
  await press('Metro M2')
  await press('Done')
  expect(screen.getByText('M2, Buses')).toBeOnTheScreen()
})

test('a new place brings back the types that picks had replaced, and says so', async () => {
  const replaced = ['train', 'metro', 'bus', 'tram']
  await open('/filters', {
    regionCodes: ['12'],
    towns: [ROME],
    followedLineIds: ['rome-b'],
    occasionalSetBy: 'preset',
    occasionalSectors: replaced,
    replacedSectors: replaced,
  })
  expect(screen.queryByText(/your rides again/)).toBeNull()
  await press('Tuscany')
  expect(screen.getByText(/your rides again: Trains, Metro, Buses, Trams/)).toBeOnTheScreen()
  await press('Tuscany')
  expect(screen.queryByText(/your rides again/)).toBeNull()
  expect(saved('preferences').occasionalSectors).toEqual(expect.arrayContaining(replaced))
})

test('two towns of one name can be told apart and removed separately', async () => {
  const towns = ['016', '075'].map((provinceCode) => ({ name: 'Castro', provinceCode }))
  await open('/filters', { regionCodes: ['03', '16'], towns })
  await press(screen.getByLabelText('Remove Castro (Bergamo)'))
  expect(saved('preferences').towns).toEqual([towns[1]])
})

test('each muted company has its own undo, and the section goes with the last', async () => {
  await open('/settings', { mutedCompanies: ['COTRAL SPA', 'AUTOSERVIZI ESEMPIO'] })
  await press(screen.getByRole('button', { name: /COTRAL SPA/ }))
  expect(saved('preferences').mutedCompanies).toEqual(['AUTOSERVIZI ESEMPIO'])
  await press('Undo')
  expect(screen.queryByText('Not my transport')).toBeNull()
})

describe('muting', () => {
  async function openStrike(preferences, sample = ATAC) {
    savePreferences({ regionCodes: ['12'], ...preferences })
    calendar.answer = freshFeedOf({ text: 'dalle 9 alle 13', ...sample })
    await launch(at('10:00', FRIDAY - 4), '/strike/1')
  }

  test.each(['operator-toggle-atac', 'line-toggle-rome-b'])('is undone by %s', async (toggle) => {
    await open('/metro', { regionCodes: ['12'], mutedCompanies: ['ATAC', 'Cotral'] })
    await flip(screen.getByTestId(toggle))
    expect(saved('preferences').mutedCompanies).toEqual(['Cotral'])
  })

  test('keeps the reminders that the user added, and says so', async () => {
    await openStrike()
    await press(screen.getByText(/^30 min/))
    expect(pendingTimes()).toHaveLength(3)
    await press('Not my transport')
    expect(screen.getByText(/Reminders that you added yourself stay/)).toBeOnTheScreen()
    expect(pendingTimes()).toEqual(['2027-03-12T08:30'])
  })

  test.each([
    [[], 1],
    [['rome-b'], 0],
  ])('for ATAC’s buses, with the lines %j followed, is offered %i times', async (followedLineIds, times) => {
    await openStrike({ followedLineIds }, { ...ATAC, text: 'personale di superficie dalle 9 alle 13' })
    expect(screen.queryAllByTestId('mute')).toHaveLength(times)
  })
})

test('the Metro tab lists every line, the user’s city first, and a row opens its screen', async () => {
  await open('/metro', { regionCodes: ['12'], towns: [ROME] })
  const toggles = screen.getAllByTestId(/^line-toggle-/).map(({ props }) => props.testID)
  expect(toggles).toHaveLength(METRO_LINES.length)
  expect(toggles[0]).toBe('line-toggle-rome-a')

  await flip(screen.getByTestId('operator-toggle-atac'))
  expect(saved('preferences').followedOperatorIds).toEqual(['atac'])
  await press(screen.getByTestId('line-rome-b'))
  expect(screen).toHavePathname('/line/rome-b')
})

test('an operator’s row on the Metro tab shows its status, and opens its screen', async () => {
  calendar.answer = recordsOf({})
  await open('/metro', { regionCodes: ['03'] })
  expect(screen.getByTestId('operator-atm-milano')).toHaveTextContent(/trams and busesStrike$/)
  expect(screen.getByTestId('operator-trenord')).toHaveTextContent(/Runs$/)
  await press(screen.getByTestId('operator-trenord'))
  expect(screen).toHavePathname('/operator/trenord')
})
