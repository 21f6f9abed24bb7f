// Cuts the font and the icon set down to what the app uses, into generated/.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import subsetFont from 'subset-font'

const require = createRequire(import.meta.url)

/** The app's name for each icon: its Material icon, and its SF Symbol for iOS. */
const ICONS = {
  train: ['mdiTrain', 'train.side.front.car'],
  metro: ['mdiAlphaMBox', 'm.square.fill'],
  bus: ['mdiBus', 'bus.fill'],
  tram: ['mdiTram', 'tram.fill'],
  flight: ['mdiAirplane', 'airplane'],
  ferry: ['mdiFerry', 'ferry.fill'],
  taxi: ['mdiTaxi', 'car.fill'],
  general: ['mdiBullhorn', 'megaphone.fill'],
  today: ['mdiHome', 'house.fill'],
  calendar: ['mdiCalendarMonth', 'calendar'],
  map: ['mdiMap', 'map.fill'],
  settings: ['mdiCog', 'gearshape.fill'],
  check: ['mdiCheck', 'checkmark'],
  clear: ['mdiCheckCircle', 'checkmark.circle.fill'],
  warning: ['mdiAlert', 'exclamationmark.triangle.fill'],
  guaranteed: ['mdiShieldCheck', 'checkmark.shield.fill'],
  revoked: ['mdiCancel', 'nosign'],
  unknown: ['mdiHelpCircle', 'questionmark.circle.fill'],
  info: ['mdiInformationOutline', 'info.circle'],
  clock: ['mdiClockOutline', 'clock'],
  finish: ['mdiFlagCheckered', 'flag.checkered'],
  place: ['mdiMapMarker', 'mappin.and.ellipse'],
  people: ['mdiAccountGroup', 'person.3.fill'],
  notice: ['mdiFileDocumentOutline', 'doc.text'],
  link: ['mdiOpenInNew', 'arrow.up.right.square'],
  bell: ['mdiBell', 'bell.fill'],
  evening: ['mdiWeatherNight', 'moon.fill'],
  morning: ['mdiWhiteBalanceSunny', 'sun.max.fill'],
  offline: ['mdiCloudOffOutline', 'wifi.slash'],
  refresh: ['mdiRefresh', 'arrow.clockwise'],
  add: ['mdiPlus', 'plus'],
  close: ['mdiClose', 'xmark'],
  back: ['mdiChevronLeft', 'chevron.left'],
  unfold: ['mdiChevronDown', 'chevron.down'],
  fold: ['mdiChevronUp', 'chevron.up'],
  search: ['mdiMagnify', 'magnifyingglass'],
  trip: ['mdiBagSuitcase', 'suitcase.fill'],
  commute: ['mdiSwapHorizontal', 'arrow.left.arrow.right'],
  follow: ['mdiStar', 'star.fill'],
  mute: ['mdiBellOff', 'bell.slash.fill'],
  undo: ['mdiUndo', 'arrow.uturn.backward'],
  share: ['mdiShareVariant', 'square.and.arrow.up'],
  addEvent: ['mdiCalendarPlus', 'calendar.badge.plus'],
  edit: ['mdiPencil', 'pencil'],
  remove: ['mdiDelete', 'trash.fill'],
  advice: ['mdiLightbulbOn', 'lightbulb.fill'],
  forward: ['mdiChevronRight', 'chevron.right'],
}

const WEIGHTS = ['300Light', '400Regular', '600SemiBold']

// Latin for four languages, Cyrillic for Ukrainian, and punctuation.
const CHARACTER_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0xff],
  [0x152, 0x153],
  [0x2bc, 0x2bc],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x2010, 0x2026],
  [0x202f, 0x202f],
]
const characters = CHARACTER_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('')

mkdirSync('generated', { recursive: true })

const paths = require('@mdi/js')
const icons = Object.entries(ICONS).map(([name, [material, symbol]]) => [
  name,
  { path: paths[material], symbol },
])
writeFileSync('generated/icons.json', JSON.stringify(Object.fromEntries(icons)))

for (const weight of WEIGHTS) {
  const whole = readFileSync(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`))
  const subset = await subsetFont(whole, characters, { targetFormat: 'truetype', noLayoutClosure: true })
  writeFileSync(`generated/Inter_${weight}.ttf`, subset)
}
