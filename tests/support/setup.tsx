// Stand-ins for everything that needs a phone.
import { resetDevice } from './device'
import { phone } from './phone'

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: require('./phone').storage,
}))
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: require('./phone').phone.language }],
  getCalendars: () => [{ timeZone: require('./phone').phone.timeZone }],
}))
jest.mock('expo-network', () => require('./phone').network)
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => require('./phone').tasks.set(name, task),
}))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}))
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({ startActivity: jest.fn() }))
jest.mock('@/lib/reminders/scheduler', () => ({ scheduler: {} }))

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }))
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: require('react-native').View,
  Polygon: require('react-native').View,
}))
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = require('react')
  function Sheet({ ref, onClose, children }) {
    useImperativeHandle(ref, () => ({ close: onClose }))
    return children
  }
  const { FlatList } = require('react-native')
  function List(props) {
    // The real list passes an array's items to StyleSheet.compose, which takes only two.
    if (props.contentContainerStyle.length > 2) throw new Error('too many styles')
    return <FlatList {...props} />
  }
  return { __esModule: true, default: Sheet, BottomSheetFlatList: List }
})

beforeEach(() => {
  phone.timeZone = 'Europe/Rome'
  resetDevice()
})
