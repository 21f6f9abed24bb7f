// What the text in a trip's company field says. It names a company only when every word is understood.
import type { Operator } from '@/constants/operators'
import { LONG_DISTANCE_NUMBER, PLAIN_WORDS } from '@/constants/services'
import { unique } from '@/lib/lists'
import { lazily } from '@/lib/memo'
import type { Mode } from '@/lib/strikes/model'
import { carrierNames, carriersWithKey, carrierWords, runsAt, type CarrierName } from './carrierNames'
import { joinNames } from './longestNames'
import type { Place } from './model'

type Carrier = {
  /** With none, every company's strike counts. */
  operator?: Operator
  mode: Mode
  /** Null where the text does not say. */
  longDistance: boolean | null
}

/** Enough of "Frecciarossa" to tell it, however it goes on. */
const TELLING_LETTERS = 4
const NUMBER = /^\d+[a-z]?$/

const plainWords = lazily(() => carrierWords(PLAIN_WORDS))

function meaningsOf(key: string, mode: Mode, places: Place[]): CarrierName[] {
  const here = carriersWithKey(key).filter((name) => runsAt(name, places))
  const ofMode = here.filter(({ modes }) => modes.includes(mode))
  // A city's railways pass for its metro.
  const isRailway = ({ kind, modes, longDistance, isCategory }: CarrierName) =>
    kind === 'company' ? modes.includes('train') : longDistance === false && !isCategory
  const corrects = (name: CarrierName) => name.kind === 'service' || (mode === 'metro' && isRailway(name))
  return ofMode.length > 0 ? ofMode : here.filter(corrects)
}

/** The ways to read a word as a name with a number joined on: "fr1234", "u23851". */
const withoutNumber = (word: string): string[] =>
  [/^([a-z]+)\d+[a-z]?$/, /^(\w\w)\d+[a-z]?$/].flatMap((form) => form.exec(word)?.[1] ?? [])

/** Each name among some words, as all that it may mean. An unknown word means nothing. */
function namesAmong(words: string[], meanings: (key: string) => CarrierName[]): CarrierName[][] {
  const isPlain = (key: string) => plainWords().includes(key)
  return joinNames(words, (key) => meanings(key).length > 0 || isPlain(key)).flatMap((key, at) => {
    // "No" is Neos' code only where it comes first.
    if (NUMBER.test(key) || (at > 0 && isPlain(key))) return []
    const found = [key, ...withoutNumber(key)].map(meanings).find(({ length }) => length > 0)
    return found || !isPlain(key) ? [found ?? []] : []
  })
}

/** "DE" is Condor's code, and how "Delta" begins. */
function isHalfTyped(key: string, meant: CarrierName[], mode: Mode): boolean {
  const goesOn = (other: CarrierName) => other.modes.includes(mode) && other.key.startsWith(key)
  return meant.every(
    ({ kind, operator }) =>
      kind === 'code' && carrierNames().some((other) => other.operator !== operator && goesOn(other)),
  )
}

/** Even half a name counts here, since regional windows must not make such a train look guaranteed. */
const soundsLongDistance = (word: string): boolean =>
  LONG_DISTANCE_NUMBER.test(word) ||
  carrierNames().some(
    ({ key, kind, longDistance }) =>
      longDistance && kind === 'service' && word.startsWith(key.slice(0, TELLING_LETTERS)),
  )

export function readCarrier(typed: string, mode: Mode, places: Place[]): Carrier {
  const words = carrierWords(typed)
  const names = namesAmong(words, (key) => meaningsOf(key, mode, places))
  const hasUnknown = names.some(({ length }) => length === 0)
  const all = names.flat()
  const specific = all.filter(({ isCategory }) => !isCategory)
  const meant = specific.length > 0 ? specific : all
  const [operator, ...rivals] = unique(meant.map((name) => name.operator))
  const says = (longDistance: boolean) => all.some((name) => name.longDistance === longDistance)
  const isUnderstood = rivals.length === 0 && !hasUnknown && !isHalfTyped(words.join(''), meant, mode)
  const soundsSo = !(isUnderstood && operator?.regionCodes.length) && words.some(soundsLongDistance)
  const longDistance = says(true) || (says(false) && (isUnderstood || !soundsSo) ? false : soundsSo || null)
  if (!isUnderstood) return { mode, longDistance }

  const { modes } = meant.find(({ kind }) => kind === 'service') ?? meant[0]!
  const type = [mode, 'train' as const].find((one) => modes.includes(one)) ?? modes[0]!
  return { operator, mode: type, longDistance }
}
