// Each library's JavaScript runs for real, from a sync to what its native side would draw.
import { act, screen } from '@testing-library/react-native'
import { AppRegistry, NativeModules, Platform } from 'react-native'
import { loadForScreens, refresh } from '@/lib/refresh/refresh'
import { scheduler } from '@/lib/reminders/scheduler'
import { setPreferences } from '@/lib/storage/preferences'
import { serveWidget } from '@/lib/widget/host'
import { launch, settle } from '../support/app'
import { calendar, restartApp, savePreferences } from '../support/device'
import { FRIDAY, WITH_WINDOW, at, freshFeedOf } from '../support/notices'
import { androidWidget, expoWidgets, homeScreen, renderOnIos } from './native/widgets'

const IS_IOS = Platform.OS === 'ios'
const only = (isRun) => (isRun ? describe : () => {})

const nodesOf = (node) => [
  node,
  ...[node.children ?? node.props.children ?? []].flat().filter(Boolean).flatMap(nodesOf),
]
const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text ?? [])
const modifier = (tree, name) => tree.props.modifiers.find(({ $type }) => $type === name)
const onIos = (widgetFamily) => renderOnIos(homeScreen.timeline[0].props, { widgetFamily })

const spoken = () =>
  IS_IOS
    ? modifier(onIos('systemSmall'), 'accessibilityLabel').label
    : homeScreen.pictures[0].props.accessibilityLabel

beforeEach(() => {
  jest.useFakeTimers({ now: at('06:00') })
  Object.assign(homeScreen, { name: null, timeline: [], widths: [150, 320], pictures: [], isBroken: false })
  expoWidgets.widgetsDirectory = 'file:///group/ExpoWidgets/'
  globalThis.expo.modules.ExpoWidgets = expoWidgets
  NativeModules.AndroidWidget = androidWidget
  savePreferences({ followedLineIds: ['milan-m1'], sectors: ['metro'], occasionalSectors: ['metro'] })
  calendar.answer = freshFeedOf(WITH_WINDOW, { first: FRIDAY + 7 })
})

describe('home-screen widget', () => {
  only(IS_IOS)('on iOS', () => {
    const [DATE, STATUS, ANSWER, DETAIL, NEXT] = [
      'Fri 12 Mar',
      'Strike today · ATM Milano',
      'M1 runs until 08:45',
      'Runs again 15:00–18:00',
      'Next strike: Fri 19 Mar',
    ]

    test.each([
      ['systemSmall', [DATE, STATUS, ANSWER, DETAIL, NEXT], 0],
      ['systemMedium', [DATE, STATUS, ANSWER, DETAIL, '0', '6', '12', '18', NEXT], 48],
      ['accessoryRectangular', [DATE, ANSWER, NEXT], 0],
    ])('%s draws the answer, and a placeholder from empty props', async (widgetFamily, texts, cells) => {
      await refresh()
      const [tree, empty] = [onIos(widgetFamily), renderOnIos({}, { widgetFamily })]
      expect([textsOf(tree), textsOf(empty)]).toEqual([texts, ['Italy Strike Calendar']])
      expect(nodesOf(tree).filter(({ type }) => type === 'RectangleView')).toHaveLength(cells)
      expect(modifier(tree, 'widgetURL').url).toBe('italystrikes:///')
      for (const root of [tree, empty]) expect(modifier(root, 'containerBackground').container).toBe('widget')
    })

    test('the system is told when to change', async () => {
      await refresh()
      expect(homeScreen.timeline.slice(0, 4).map(({ timestamp }) => timestamp)).toEqual(
        ['06:00', '08:45', '15:00', '18:00'].map((time) => at(time)),
      )
    })
  })

  only(!IS_IOS)('on Android', () => {
    const [HOURS, NEXT] = ['M1 at risk: 08:45–15:00, 18:00–end of service', 'Next strike: Fri 19 Mar']

    test('each size draws the day’s hours, and the wide one its bar', async () => {
      await refresh()
      expect(homeScreen.pictures.map(textsOf)).toEqual([
        ['Fri 12 Mar\nStrike today · ATM Milano', HOURS, NEXT],
        ['Fri 12 Mar · Strike today · ATM Milano', HOURS, '0', '6', '12', '18', NEXT],
      ])
      expect(homeScreen.pictures[0].props).toMatchObject({
        clickAction: 'OPEN_URI',
        clickActionData: { uri: 'italystrikes:///' },
      })
    })

    test('the system’s own request is answered from storage, with no screen and no download', async () => {
      await refresh()
      restartApp()
      jest.setSystemTime(at('06:00', FRIDAY + 1))
      const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {})
      await serveWidget(loadForScreens)
      await register.mock.calls[0][1]()({ widgetAction: 'WIDGET_UPDATE', widgetId: 0 })
      expect([spoken(), calendar.requests]).toEqual([`Sat 13 Mar. No strike today. ${NEXT}.`, 1])
    })
  })

  test('follows a change of rides, and of language', async () => {
    await launch(at('06:00'))
    expect(spoken()).toContain('M1')
    await act(() => setPreferences({ followedLineIds: ['milan-m3'], language: 'it' }))
    await settle(100)
    expect(spoken()).toMatch(/^Ven 12 mar.*M3/)
    screen.unmount()
  })

  test('says to open the app before first run', async () => {
    savePreferences({ onboarded: false })
    await refresh()
    expect(spoken()).toBe('Italy Strike Calendar. Open the app to check for strikes.')
  })

  test.each([
    ['fails', () => (homeScreen.isBroken = true), ['[fault] widget: Error: the widget host is gone']],
    ['is missing', () => (NativeModules.AndroidWidget = expoWidgets.widgetsDirectory = null), []],
  ])('harms neither sync nor reminders when it %s', async (_name, spoil, logged) => {
    spoil()
    console.info.mockClear()
    expect(await refresh()).toBe(true)
    const faults = console.info.mock.calls.flat().filter((line) => line.includes('widget'))
    expect([scheduler.pending().length, homeScreen.name, faults]).toEqual([3, null, logged])
  })
})
