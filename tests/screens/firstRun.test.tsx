import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { BackHandler, Platform } from 'react-native'
import { DateField } from '@/components/pickers/WallFields'
import { flip, launch, pendingTimes, press, settle } from '../support/app'
import { calendar, savePreferences, saved } from '../support/device'
import { FRIDAY, RAIL, at, freshFeedOf } from '../support/notices'

const preferences = () => saved('preferences')
const showsStep = (step) => expect(screen.getByText(`Step ${step} of 4`)).toBeOnTheScreen()
const skip = () => press(screen.getByTestId('onboarding-skip'))

async function type(text) {
  fireEvent.changeText(screen.getByLabelText('Add your town'), text)
  await settle()
}

async function addTown(text) {
  await type(text)
  await press(screen.getByTestId('town-search-result-0'))
}

/** A press by a finger, which has a time and a place. */
async function tap(text, pageY) {
  fireEvent.press(screen.getByText(text), { nativeEvent: { pageX: 200, pageY, timestamp: Date.now() } })
  await settle()
}

describe('towns', () => {
  test('picking a town ticks its region, and unticking the region drops the town', async () => {
    await launch()
    await addTown('florence')
    await addTown('Mailand')
    await addTown('MILANO')
    expect(preferences()).toMatchObject({
      regionCodes: ['09', '03'],
      towns: [
        { name: 'Firenze', provinceCode: '048' },
        { name: 'Milano', provinceCode: '015' },
      ],
    })
    expect(screen.getByRole('checkbox', { name: /Tuscany/ })).toBeChecked()

    await press('Tuscany')
    expect(screen.queryByLabelText('Remove Florence')).toBeNull()
    await press(screen.getByLabelText('Remove Milan'))
    expect(preferences()).toMatchObject({ regionCodes: [], towns: [] })
  })

  test.each([
    ['rome', [{ name: 'Roma', provinceCode: '058' }]],
    ['Castro', []],
    ['Bolo', []],
  ])('typing “%s” and going on gives the towns %j', async (text, towns) => {
    await launch()
    await type(text)
    await press('Next')
    expect(preferences().towns).toEqual(towns)
    showsStep(towns.length > 0 ? 2 : 1)
  })

  test('an airport outside its city’s province brings the city', async () => {
    await launch()
    await addTown('mxp')
    expect(preferences().towns.map(({ provinceCode }) => provinceCode)).toEqual(['012', '015'])
  })

  test('namesakes show their province, regions their cities, and an unknown place says what to try', async () => {
    await launch()
    expect(screen.getByRole('checkbox', { name: /Lazio/ })).toHaveTextContent(/Rome/)
    await type('Castro')
    expect(screen.getByTestId('town-search-result-0')).toHaveTextContent(
      'CastroProvince of Bergamo · Lombardy',
    )
    expect(screen.getByTestId('town-search-result-1')).toHaveTextContent('CastroProvince of Lecce · Apulia')
    await type('Paris ')
    expect(screen.getByText(/^No place in Italy matches “Paris”/)).toBeOnTheScreen()
  })
})

describe('whole types', () => {
  test('are preset when every step is skipped', async () => {
    await launch()
    for (let step = 0; step < 4; step++) await skip()
    expect(preferences()).toMatchObject({ onboarded: true, occasionalSectors: ['flight', 'ferry', 'taxi'] })
  })

  test('switch off when a line is picked, and one that is switched on again stays on', async () => {
    await launch()
    await addTown('Roma')
    await press('Next')
    expect([screen.getAllByRole('checkbox').length, screen.queryAllByRole('switch').length]).toEqual([7, 0])
    await press('Next')
    await press('Metro B')
    expect(preferences().occasionalSectors).toHaveLength(7)
    expect(screen.getByText(/off: All trains, All metro lines, All buses, All trams\.$/)).toBeOnTheScreen()
    await flip(screen.getByLabelText('All buses in Rome'))
    expect(screen.getByText(/off: All trains, All metro lines, All trams\.$/)).toBeOnTheScreen()
    await press('Metro A')
    expect(preferences().occasionalSectors).not.toContain('bus')

    await press(screen.getAllByTestId('commute-add')[1])
    expect(preferences().trips).toMatchObject([{ lineId: 'rome-b', time: '08:00' }, { time: '18:00' }])
  })

  test('keep the vaporetti for someone who picks a bus firm in Venice', async () => {
    await launch()
    await addTown('Venice')
    await press('Next')
    await press('Next')
    expect(screen.queryByText(/switched off/)).toBeNull()
    await press('ATVO')
    expect(screen.getByText(/off: All trains, All buses, All trams\.$/)).toBeOnTheScreen()
    expect(screen.getByLabelText('All vaporetti and ferries in Venice')).toBeOnTheScreen()
    expect(preferences().occasionalSectors).toEqual(['train', 'metro', 'bus', 'tram', 'flight', 'taxi'])
  })

  test('do not change for someone who upgrades', async () => {
    savePreferences()
    await launch(undefined, '/onboarding')
    await addTown('Roma')
    expect(preferences().occasionalSectors).toEqual([])
  })
})

test('step 3 puts the town’s operators first, folds the rest, and a tap on a row follows it', async () => {
  await launch()
  await addTown('Bologna')
  await press('Next')
  await press('Next')
  expect(screen.getAllByTestId(/(line|operator)-toggle-/)[0].props.testID).toBe('operator-toggle-tper')
  expect(screen.queryByText('Ryanair')).toBeNull()

  await press('TPER')
  await press(screen.getByTestId('line-rome-b'))
  await press('Airlines')
  await flip(screen.getByTestId('operator-toggle-ryanair'))
  expect(preferences()).toMatchObject({
    followedLineIds: ['rome-b'],
    followedOperatorIds: ['tper', 'ryanair'],
  })
  expect(screen.getByText('Following Ryanair')).toBeOnTheScreen()
})

test('step 3 finds an operator by the name of its service', async () => {
  await launch()
  await skip()
  await skip()
  fireEvent.changeText(screen.getByTestId('ride-search'), 'Metromare')
  await press('Cotral')
  expect(preferences().followedOperatorIds).toEqual(['cotral'])
})

describe('a visitor', () => {
  async function close() {
    await act(async () => router.back())
    await settle()
  }

  test('who leaves the trip unsaved is back at step 1', async () => {
    await launch()
    await press('Only visiting? Add a trip')
    await close()
    showsStep(1)
    expect(preferences().onboarded).toBe(false)
  })

  test('is reminded of a saved trip, and goes on to Today with no way back', async () => {
    calendar.answer = freshFeedOf(RAIL)
    await launch(at('10:00', FRIDAY - 4))
    await press('Only visiting? Add a trip')
    await act(async () => screen.UNSAFE_getByType(DateField).props.onChange(FRIDAY))
    fireEvent.changeText(screen.getByTestId('trip-from'), 'Roma')
    await settle()
    await press(screen.getByTestId('trip-from-result-0'))
    await press(screen.getByTestId('trip-save'))
    expect(screen).toHavePathname('/trip/new')
    expect(preferences()).toMatchObject({ onboarded: true, occasionalSectors: preferences().sectors })
    expect(pendingTimes()).toContain('2027-03-11T20:00')
    await close()
    expect(screen.getByTestId('today-banner')).toBeOnTheScreen()
    expect(router.canGoBack()).toBe(false)
  })
})

describe('taps', () => {
  test('a double tap on Next goes one step, and a later tap goes another', async () => {
    await launch()
    await tap('Next', 800)
    await tap('Next', 804)
    showsStep(2)
    await settle(500)
    await tap('Next', 800)
    showsStep(3)
  })

  test('quick taps on neighbouring rows all count', async () => {
    await launch()
    for (const [row, region] of ['Abruzzo', 'Aosta Valley', 'Apulia'].entries())
      await tap(region, 400 + 44 * row)
    expect(preferences().regionCodes).toEqual(['13', '02', '16'])
  })

  test('Done uncovers the tab bar only once a double tap is over', async () => {
    await launch()
    for (let step = 0; step < 3; step++) await skip()
    await tap('Done', 700)
    showsStep(4)
    await settle(500)
    expect(screen).toHavePathname('/')
  })
})

if (Platform.OS === 'android') {
  test('Android’s Back goes to the previous step, and leaves only from the first', async () => {
    const handlers = new Set()
    const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.add(handler)
      return { remove: () => handlers.delete(handler) }
    })
    const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()))
    await launch()
    await press('Next')
    await press('Next')
    for (const step of [2, 1]) {
      expect(await pressBack()).toBe(true)
      showsStep(step)
    }
    expect(await pressBack()).toBe(false)
    listening.mockRestore()
  })
}
