// Whether a clause's ranges are its strike or its guaranteed windows. A stated length settles it.
import { MINUTES_PER_DAY, parseMinutes } from '@/lib/time/days'
import {
  addsUp,
  isRange,
  isTold,
  lengthOf,
  minutesOf,
  rangesOf,
  tokensOf,
  totalOf,
  type Cue,
  type Range,
  type Timing,
} from '../clauses/timings'
import { has, type Moment, type Rule, type RuleStep } from '../tokens'

/** What the rest of the text says about a clause. */
export type Surroundings = {
  closing: Cue
  /** The clause may be about the windows of a whole-day strike, whatever it says itself. */
  mayBeWindows: boolean
  deniesWindows: boolean
  /** No other clause gives any hours. */
  isAlone: boolean
  /** Each set of usual windows of those whom the clause is about, as "HH:mm-HH:mm". */
  usualHours: string[][]
}

type Facts = Surroundings & {
  hours: Timing[]
  length: number | null
  /** "24 hours", "the whole day", or a range of about that. */
  isDayLong: boolean
  /** The ranges but those of a whole day. */
  ranges: Timing[]
  /** Those introduced as guaranteed, and the others. */
  told: Timing[]
  plain: Timing[]
}

const FIRST_SERVICE = 5 * 60
/** The end of service counts as midnight, but may come this much later. */
const LAST_SERVICE = 3 * 60
const LONGEST_WINDOW = 4.5 * 60
/** The law guarantees about six hours. */
const LONGEST_GUARANTEE = 9 * 60
const MOST_OF_A_DAY = 10 * 60
const ABOUT_A_DAY = 20 * 60
const MORNING_PEAK = 7.5 * 60

/** The hours before the first service do not count. */
function serviceMinutes({ from, to }: Range): number {
  if (!to) return Infinity
  const start = from?.minutes ?? 0
  return Math.max((to.minutes <= start ? MINUTES_PER_DAY : to.minutes) - Math.max(start, FIRST_SERVICE), 0)
}

export const couldBeWindows = (ranges: Timing[]): boolean =>
  ranges.length > 0 &&
  rangesOf(ranges).reduce((sum, range) => sum + serviceMinutes(range), 0) <= LONGEST_GUARANTEE &&
  !rangesOf(ranges).some((range) => minutesOf(range) > MOST_OF_A_DAY)

const endsTheDay = ({ to }: Range) => to !== null && to.minutes >= MINUTES_PER_DAY - 1

const areShort = (ranges: Timing[]) =>
  couldBeWindows(ranges) &&
  rangesOf(ranges).every((range) => serviceMinutes(range) <= LONGEST_WINDOW && !endsTheDay(range))

export const areTwoShort = (ranges: Timing[]): boolean => ranges.length > 1 && areShort(ranges)

export const startsEarly = (ranges: Timing[]): boolean =>
  (rangesOf(ranges)[0]?.from?.minutes ?? 0) <= MORNING_PEAK

/** A day's strike, less its windows. */
export const fillsTheDay = (ranges: Timing[]): boolean =>
  totalOf(rangesOf(ranges)) >= MOST_OF_A_DAY || (ranges.length > 1 && rangesOf(ranges).some(endsTheDay))

const overlap = (first: Timing[], second: Timing[]) =>
  rangesOf(first).some((one) =>
    rangesOf(second).some(
      (other) =>
        (one.from?.minutes ?? 0) <= (other.to?.minutes ?? 0) &&
        (other.from?.minutes ?? 0) <= (one.to?.minutes ?? 0),
    ),
  )

const isNear = (moment: Moment | null, time = '') =>
  Math.abs((moment?.minutes ?? NaN) - parseMinutes(time)) <= 1

const areSame = (ranges: Range[], windows: string[]) =>
  ranges.length === windows.length &&
  windows.every((window) => {
    const [start, end] = window.split('-')
    return ranges.some(({ from, to }) => (!from || from.inWords || isNear(from, start)) && isNear(to, end))
  })

const isCalledGuaranteed = ({ told }: Facts) => told.some(({ cue }) => cue === 'guarantee')
const isOnlyStart = (ranges: Timing[]) =>
  ranges.length === 1 && rangesOf(ranges).every(({ from, to }) => from && !to)

type RoleRule = Rule & {
  /** "Windows" are all of `ranges`, and "as introduced" only those of `told`. */
  verdict: 'strike' | 'unknown' | 'windows' | 'windows, as introduced'
  applies: (facts: Facts) => boolean
}

/** The first that applies decides. Ranges that none applies to are the strike. */
export const ROLE_RULES: RoleRule[] = [
  {
    name: 'a time that is not understood',
    verdict: 'unknown',
    applies: ({ hours }) => has(tokensOf(hours), 'stray'),
    examples: { 'dalle 9 alle 13 e in serata': 'unknown' },
  },
  {
    name: 'ranges that add up to the stated length',
    verdict: 'strike',
    applies: (facts) =>
      !facts.isDayLong &&
      addsUp(rangesOf(facts.ranges), facts.length) &&
      !(isCalledGuaranteed(facts) && facts.told.length > 1),
    examples: { '4 ore nel rispetto delle fasce di garanzia dalle 9 alle 13': 'strike' },
  },
  {
    name: "bare ranges that are the operator's usual windows",
    verdict: 'windows',
    applies: ({ ranges, usualHours, deniesWindows }) =>
      ranges.length > 1 &&
      !deniesWindows &&
      ranges.every(({ cue }) => cue !== 'strike') &&
      usualHours.some((hours) => areSame(rangesOf(ranges), hours)),
    examples: { 'da inizio servizio alle 8.45 e dalle 15 alle 17.59': 'windows' },
  },
  {
    name: 'windows that are then denied',
    verdict: 'unknown',
    applies: ({ told, closing }) => told.length > 0 && closing === 'denied',
    examples: { '24 ore, fasce di garanzia 6-9 e 12-15 non garantite': 'unknown' },
  },
  {
    name: 'one late window, and no strike hours',
    verdict: 'unknown',
    applies: ({ hours, told, isAlone }) =>
      isAlone && hours.length === 1 && told.length === 1 && couldBeWindows(told) && !startsEarly(told),
    examples: { 'fasce di garanzia: dalle 11 alle 15': 'unknown' },
  },
  {
    name: 'a range that may be the second window',
    verdict: 'unknown',
    applies: ({ told, plain }) => told.length === 1 && plain[0]?.cue === 'mention' && areShort(plain),
    examples: { 'fasce garantite dalle 6 alle 9. dalle 12 alle 15': 'unknown' },
  },
  {
    name: 'ranges that are called guaranteed',
    verdict: 'windows, as introduced',
    applies: (facts) =>
      isCalledGuaranteed(facts) &&
      couldBeWindows(facts.told) &&
      !addsUp(rangesOf(facts.told), facts.plain.length > 0 ? null : facts.length),
    examples: { 'fasce garantite 6-9 e 12-15': 'windows, as introduced' },
  },
  {
    name: 'short ranges after the usual formula',
    verdict: 'windows, as introduced',
    applies: ({ told, plain, isDayLong, length }) => {
      if (!areShort(told)) return false
      if (plain.length > 0) return isDayLong || told.length > 1 || overlap(told, plain)
      return isDayLong || (length === null && told.length > 1 && startsEarly(told))
    },
    examples: { '24 ore nel rispetto della fascia di garanzia 6-9': 'windows, as introduced' },
  },
  {
    name: 'ranges that may be windows or the strike',
    verdict: 'unknown',
    applies: (facts) =>
      areShort(facts.told) ||
      (isCalledGuaranteed(facts) && !(facts.told.length > 1 && fillsTheDay(facts.told))),
    examples: {
      '8 ore nel rispetto delle fasce di garanzia dalle 9 alle 13': 'unknown',
      'servizio garantito dalle 6 alle 21': 'unknown',
    },
  },
  {
    name: 'two short ranges in a whole-day strike',
    verdict: 'windows',
    applies: ({ ranges, isDayLong, closing, deniesWindows }) =>
      isDayLong &&
      !deniesWindows &&
      ranges.every(({ cue }) => cue !== 'strike') &&
      (areTwoShort(ranges) || (closing === 'guarantee' && couldBeWindows(ranges))),
    examples: {
      '24 ore: 6.00-9.00 e 12.00-15.00': 'windows',
      '24 ore, dalle 6 alle 9 il servizio è garantito': 'windows',
    },
  },
  {
    name: 'ranges too short for a whole-day strike',
    verdict: 'unknown',
    applies: ({ ranges, isDayLong, length }) =>
      isDayLong && ranges.length > 0 && !fillsTheDay(ranges) && !(length && isOnlyStart(ranges)),
    examples: { '24 ore dalle 9 alle 13': 'unknown' },
  },
  {
    name: 'ranges that miss the stated length',
    verdict: 'unknown',
    applies: ({ hours, length, isDayLong }) => {
      const total = totalOf(rangesOf(hours))
      if (length === null || total === 0 || length >= MINUTES_PER_DAY || addsUp(rangesOf(hours), length))
        return false
      const runsLate = rangesOf(hours).at(-1)!.to?.inWords
      return (
        total + (runsLate ? LAST_SERVICE : 0) < length ||
        (total > length &&
          !isDayLong &&
          isRange(hours[0]!) &&
          !hours.some((one) => addsUp(rangesOf([one]), length)))
      )
    },
    examples: { '8 ore dalle 9 alle 13': 'unknown', 'dalle 9 alle 13 e ultime 2 ore del turno': 'unknown' },
  },
  {
    name: 'short ranges beside a guarantee, and no length',
    verdict: 'unknown',
    applies: ({ ranges, closing, mayBeWindows }) => {
      if (closing === 'guarantee') return areShort(ranges)
      return areTwoShort(ranges) && (closing === 'mention' || ranges[0]!.cue === 'mention' || mayBeWindows)
    },
    examples: { 'dalle 6 alle 9 e dalle 12 alle 15 fasce garantite': 'unknown' },
  },
]

function factsOf(hours: Timing[], surroundings: Surroundings): Facts {
  const length = lengthOf(hours)
  const ranges = hours.filter(
    (timing) => isRange(timing) && !(minutesOf(timing.token.meaning as Range) >= ABOUT_A_DAY),
  )
  const isDayLong = has(tokensOf(hours), 'wholeDay', 'dayLength') || ranges.length < rangesOf(hours).length
  return {
    ...surroundings,
    hours,
    length,
    isDayLong,
    ranges,
    told: ranges.filter(isTold),
    plain: ranges.filter((one) => !isTold(one)),
  }
}

/** `strike` is null where the text says when, but not in a way that can be told. */
export function readRoles(
  hours: Timing[],
  surroundings: Surroundings,
  steps: RuleStep[],
): { strike: Timing[] | null; windows: Range[] } {
  const facts = factsOf(hours, surroundings)
  const rule = ROLE_RULES.find(({ applies }) => applies(facts))
  if (!rule) return { strike: hours, windows: [] }
  steps.push({ rule: rule.name, tokens: tokensOf(hours), made: rule.verdict })
  if (rule.verdict === 'strike' || rule.verdict === 'unknown')
    return { strike: rule.verdict === 'strike' ? hours : null, windows: [] }
  const windows = rule.verdict === 'windows' ? facts.ranges : facts.told
  const rest = hours.filter((timing) => !windows.includes(timing))
  const { strike } = readRoles(
    rest,
    { closing: null, mayBeWindows: false, deniesWindows: true, isAlone: false, usualHours: [] },
    steps,
  )
  return { strike, windows: strike ? rangesOf(windows) : [] }
}
