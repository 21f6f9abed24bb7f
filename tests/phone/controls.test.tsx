// The web view's and the pickers' own JavaScript runs for real, and so does React Native's BackHandler.
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { DeviceEventEmitter, Platform } from 'react-native'
import { MomentField } from '@/components/pickers/MomentField'
import { DateField, TimeField } from '@/components/pickers/WallFields'
import { zoneNamed } from '@/lib/time/zone'
import { launch, press, settle } from '../support/app'
import { calendar, savePreferences } from '../support/device'
import { FRIDAY, at, recordsOf } from '../support/notices'
import { phone } from '../support/phone'

jest.unmock('react-native-webview')
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ __esModule: true, default: {} }))
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: require('react-native').View,
  Commands: { goBack: jest.fn() },
}))
jest.unmock('@react-native-community/datetimepicker')
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: jest.fn(),
}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}))
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 47, right: 0, bottom: 34, left: 0 }),
}))

const IS_ANDROID = Platform.OS === 'android'
const onAndroid = IS_ANDROID ? test : () => {}

async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
  await settle()
}

async function go(path) {
  await act(async () => router.navigate(path))
  await settle()
}

beforeEach(() => {
  savePreferences()
  calendar.answer = recordsOf({})
})

describe('the notice page', () => {
  const url = 'https://example.org/notice/1'
  const isLoading = () => screen.queryByLabelText('Loading the notice') !== null

  async function send(event, fields = {}) {
    const nativeEvent = { url, canGoBack: false, ...fields }
    const handle = screen.getByTestId('notice-browser').props[event]
    await act(async () => handle({ nativeEvent, persist() {}, isDefaultPrevented: () => false }))
  }

  async function load(fields) {
    await send('onLoadingStart', fields)
    await send('onLoadingFinish', fields)
  }

  beforeEach(async () => {
    await launch(at('10:00'), '/strike/s-1')
    await press('Open official notice')
  })

  test('shows that it is loading, and then the page clear of the home bar', async () => {
    expect([screen.getByTestId('notice-browser').props.source.uri, isLoading()]).toEqual([url, true])
    await load()
    expect(isLoading()).toBe(false)
    expect(screen.getByTestId('notice-frame')).toHaveStyle({ paddingBottom: 34 })
  })

  test.each([
    ['onLoadingError', { code: -2, description: 'no such host' }],
    ['onHttpError', { statusCode: 503 }],
    [IS_ANDROID ? 'onRenderProcessGone' : 'onContentProcessDidTerminate', {}],
  ])('after %s says so, and Retry loads it afresh', async (event, fields) => {
    await send(event, fields)
    expect(screen.getByText('The notice could not be loaded.')).toBeOnTheScreen()
    await press('Retry')
    expect(isLoading()).toBe(true)
    await load()
    expect(isLoading()).toBe(false)
  })

  onAndroid('goes back through its own history, and then to the strike', async () => {
    const { goBack } = require('react-native-webview/lib/RNCWebViewNativeComponent').Commands
    await load({ url: `${url}/annex`, canGoBack: true })
    await pressBack()
    expect(screen).toHavePathname('/notice/s-1')
    await load()
    await pressBack()
    expect(screen).toHavePathname('/strike/s-1')
    expect(goBack).toHaveBeenCalledTimes(1)
  })
})

describe('the map sheet', () => {
  const isOpen = () => screen.queryByTestId('region-sheet', { includeHiddenElements: true }) !== null

  async function openSheet() {
    await launch(at('10:00'))
    await go('/map')
    await press(screen.getByTestId('region-03', { includeHiddenElements: true }))
    await settle()
    expect(isOpen()).toBe(true)
  }

  onAndroid('closes on Back, and the next Back leaves the map', async () => {
    await openSheet()
    await pressBack()
    expect(isOpen()).toBe(false)
    expect(screen).toHavePathname('/map')
    await pressBack()
    expect(screen).toHavePathname('/')
  })

  onAndroid('leaves Back to a screen that is in front of it', async () => {
    await openSheet()
    await go('/strike/s-1')
    await pressBack()
    expect(screen).toHavePathname('/map')
    expect(isOpen()).toBe(true)
  })
})

// Native pickers show an instant in the system's zone. JavaScript's Date is still in Rome's, as after a flight.
describe('in New York, the picker', () => {
  const zone = zoneNamed('America/New_York')
  const onChange = jest.fn()
  let shown

  function turn(timestamp, { day = zone.dayAt(timestamp), minutes = zone.minutesAt(timestamp) }) {
    shown.push([zone.dayAt(timestamp), zone.minutesAt(timestamp)])
    return zone.instantAt(day, minutes)
  }

  /** A part that is null is cancelled. */
  async function choose(field, { day, minutes }) {
    render(field)
    if (!IS_ANDROID) {
      const picker = screen.getByLabelText('When')
      const timestamp = turn(picker.props.date, { day, minutes })
      return fireEvent(picker, 'change', { nativeEvent: { timestamp } })
    }
    const dialog = (name) =>
      require(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`).open
    dialog('DatePicker').mockImplementation(async ({ value }) => ({
      action: 'dateSetAction',
      timestamp: turn(value, { day }),
    }))
    dialog('TimePicker').mockImplementation(async ({ value }) =>
      minutes === null
        ? { action: 'dismissedAction' }
        : { action: 'timeSetAction', timestamp: turn(value, { minutes }) },
    )
    await press(screen.getByLabelText(/^When,/))
  }

  beforeEach(() => {
    jest.useFakeTimers()
    phone.timeZone = 'America/New_York'
    onChange.mockClear()
    shown = []
  })

  const lateOnFriday = (
    <MomentField label="When" mode="datetime" value={zone.instantAt(FRIDAY, 1380)} onChange={onChange} />
  )

  test('for a date and time shows and gives the local ones', async () => {
    await choose(lateOnFriday, { day: FRIDAY + 3, minutes: 390 })
    expect(shown[0]).toEqual([FRIDAY, 1380])
    expect(onChange.mock.calls).toEqual([[zone.instantAt(FRIDAY + 3, 390)]])
  })

  test('for a date alone opens once', async () => {
    await choose(<DateField label="When" value={FRIDAY} onChange={onChange} />, { day: FRIDAY + 3 })
    expect([shown.map(([day]) => day), onChange.mock.calls]).toEqual([[FRIDAY], [[FRIDAY + 3]]])
  })

  test('for a time alone opens once', async () => {
    await choose(<TimeField label="When" value={1200} onChange={onChange} />, { minutes: 1410 })
    expect([shown.map(([, minutes]) => minutes), onChange.mock.calls]).toEqual([[1200], [[1410]]])
  })

  onAndroid('changes nothing when its second dialog is cancelled', async () => {
    await choose(lateOnFriday, { day: FRIDAY + 3, minutes: null })
    expect(onChange).not.toHaveBeenCalled()
  })
})

onAndroid('screens end above the keyboard, and so do their bottom bars', async () => {
  await launch()
  const frame = screen.getByTestId('above-keyboard')
  fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } })
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 276 } }),
  )
  expect(frame).toHaveStyle({ paddingBottom: 300 })
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}))
  expect(frame).toHaveStyle({ paddingBottom: 0 })
})
