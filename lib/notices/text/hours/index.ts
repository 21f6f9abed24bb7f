// Each statement's hours, and those of whatever no statement singles out. Nothing narrows unless it is understood.
import { FLIGHT_WINDOWS, operatorsWithIds } from '@/constants/operators'
import { without } from '@/lib/lists'
import { MINUTES_PER_DAY } from '@/lib/time/days'
import { isGeneralNotice, type Notice } from '../notice'
import { areTwoShort, startsEarly } from './roles'
import { asUnknown, covers, daysPlan, readPlan, together, type HoursPlan } from './schedule'
import {
  givesOnlyWindows,
  hasRange,
  isDayLong,
  isDefault,
  mayBeOtherTrade,
  spellsOut,
  type HoursStatement,
} from '../subjects/statements'
import { dayOf, lastEndOf, wholeDays, type Stretch } from './stretches'
import { EVERYONE, isWide, type ClauseSubject } from '../subjects'
import { isDate, isRange, isTold, rangesOf, tokensOf, type Range, type Timing } from '../clauses/timings'
import { has, isIdle, isSeparator, tokenOf } from '../tokens'

export type Planned = { subject: ClauseSubject; leads: boolean; plan: HoursPlan }

export type Plans = {
  parts: Planned[]
  /** The hours of everything that the parts leave uncovered. */
  rest: HoursPlan
  /** Some of the text's hours are for everyone, or may be. */
  speaksOfAll: boolean
  /** `rest` holds the text's general hours, or a general strike's whole day. */
  hasMain: boolean
}

type TextFacts = {
  deniesWindows: boolean
  isOneClause: boolean
  /** The text has exclusions or other trades' hours, which presuppose a whole day for the rest. */
  hasExceptions: boolean
}

/** An exception that gives only its start ends with the rest of the strike. */
function closedBy(main: Timing[], hours: Timing[]): Timing[] {
  const [only] = rangesOf(hours)
  const to = rangesOf(main.filter((timing) => !isTold(timing))).at(-1)?.to
  if (hours.length > 1 || !only || only.to || !to) return hours
  return [{ ...hours[0]!, token: tokenOf([hours[0]!.token], { ...only, to }) }]
}

/** A part's hours, with what it takes from the general ones. */
function hoursOf(statement: HoursStatement, main: HoursStatement | undefined, notice: Notice): Timing[] {
  const { hours } = statement
  if (!main) return hours
  const own = main.hours.filter((timing) => !isTold(timing))
  const ranges = hours.filter(isRange)
  const areItsWindows =
    !isGeneralNotice(notice) && isDayLong(main) && areTwoShort(ranges) && startsEarly(ranges)
  if (givesOnlyWindows(statement) || areItsWindows) return [...own, ...hours]
  if (hours.every(isDate)) return [...hours, ...main.hours.filter((timing) => !isDate(timing))]
  return ranges.length > 0
    ? closedBy(main.hours, hours)
    : [
        ...hours,
        ...(isDayLong(statement) || !hasRange(main) || givesOnlyWindows(main)
          ? main.hours.filter(isTold)
          : []),
      ]
}

function usualHoursOf({ operatorIds }: ClauseSubject, { trade }: Notice): string[][] {
  const own = operatorIds.length > 0 ? operatorIds : trade.operatorIds
  const operators = operatorsWithIds(trade.mainline ? ['trenitalia', ...own] : own)
  const usual = operators.flatMap((one) => one.usualWindows)
  if (trade.modes.includes('flight')) usual.push(FLIGHT_WINDOWS)
  return usual.flatMap((one) => [one.hours, one.holidayHours ?? []])
}

function planOf(
  statement: HoursStatement,
  main: HoursStatement | undefined,
  text: TextFacts,
  notice: Notice,
): HoursPlan {
  const isMain = isDefault(statement)
  const hours = isMain ? statement.hours : hoursOf(statement, main, notice)
  const row = { ...notice.days, mayStartOnEve: !isMain && (isGeneralNotice(notice) || main !== undefined) }
  const mayBeWindows =
    (statement.hasRemark && statement.leads) ||
    (notice.unread.length > 0 && startsEarly(hours)) ||
    (!isMain && !isGeneralNotice(notice) && main !== undefined && isDayLong(main))
  const plan = readPlan(
    hours,
    row,
    {
      closing: statement.closing,
      mayBeWindows,
      deniesWindows: text.deniesWindows,
      isAlone: text.isOneClause,
      usualHours: hours.length > 1 ? usualHoursOf(statement.subject, notice) : [],
    },
    notice,
  )
  // A window needs its whole clause understood.
  if (plan.windows.length === 0 || !statement.subject.isUnread) return plan
  notice.unread.push(tokensOf(statement.hours))
  return {
    ...plan,
    stretches: [...plan.stretches, wholeDays(notice.days, false)],
    windows: [],
    isDoubtful: true,
  }
}

function looksLikeGroup({ words }: ClauseSubject): boolean {
  const firstTelling = words.findIndex((word) => !isIdle(word) && !isSeparator(word))
  return has(words.slice(0, firstTelling), 'staff', 'neutral', 'firms', 'placeWord')
}

/** Unread words with hours are a remark on the whole strike, unless they look like one more of its groups. */
function isUnreadRemark(statement: HoursStatement, hasMain: boolean, notice: Notice): boolean {
  const { subject, hours } = statement
  if (!subject.isUnread || !isWide(subject) || mayBeOtherTrade(statement, notice)) return false
  if (has(subject.words, 'misfit')) return true
  if (isGeneralNotice(notice) && subject.modeWords.length > 0) return false
  return !hours.some(isRange) || (hasMain && !looksLikeGroup(subject))
}

/** Another trade's night shift is no reason for an alarm on the eve. */
function onRowDays(plan: HoursPlan, { days }: Notice): HoursPlan {
  const row = wholeDays(days, false)
  const stretches = plan.stretches.map((one) => ({
    ...one,
    start: Math.max(one.start, row.start),
    end: Math.min(one.end, row.end),
    known: false,
  }))
  return { stretches: stretches.filter(({ start, end }) => end > start), windows: [], isDoubtful: false }
}

/**
 * A day at either end of the row that no hours touch has unknown hours. If some words were not understood,
 * so has the night that leads to it.
 */
function emptyDays(plans: HoursPlan[], ranges: Range[], { days, unread }: Notice): Stretch[] {
  const stretches = plans.flatMap((plan) => plan.stretches)
  const start = Math.min(...stretches.map((stretch) => stretch.start))
  const end = Math.max(...stretches.map(lastEndOf))
  const row = wholeDays(days, false)
  const touched =
    unread.length > 0 ? { start, end } : wholeDays({ first: dayOf(start), last: dayOf(end - 1) }, false)
  // Midnight accounts for both its days: "dalle 24 del 12/3", "dalle 21 alle 24".
  const slack = (isSaid: boolean) => Number(isSaid && unread.length === 0)
  const startsAt24 = ranges.some(({ from }) => from?.minutes === MINUTES_PER_DAY)
  return [
    ...(dayOf(start - slack(startsAt24)) > days.first ? [{ ...row, end: touched.start }] : []),
    ...(dayOf(end - 1 + slack(true)) < days.last ? [{ ...row, start: touched.end }] : []),
  ]
}

/** "Restante personale" after those who run the services covers only what they leave. */
const isRemainder = (statement: HoursStatement, all: HoursStatement[]) =>
  has(statement.subject.words, 'remainingStaff') &&
  isWide(statement.subject) &&
  all.some(
    (other) =>
      has(other.subject.words, 'operating') ||
      (other.subject === EVERYONE &&
        hasRange(other) &&
        tokensOf(statement.hours).every(({ kind }) => kind === 'shift')),
  )

function mainOf(statements: HoursStatement[], notice: Notice): HoursStatement[] {
  const defaults = statements.filter((one) => isDefault(one) && !isRemainder(one, statements))
  // "4 ore: servizio urbano dalle 9 alle 13" announces the hours that follow, and gives none of its own.
  const isSpeltOut = (main: HoursStatement) =>
    !isGeneralNotice(notice) && !isDayLong(main) && statements.some((one) => spellsOut(one, main))
  return defaults.filter((main) => !isSpeltOut(main))
}

const merged = (plans: HoursPlan[]) =>
  plans.reduce((sum, plan) =>
    covers(sum, plan) ? { ...sum, isDoubtful: sum.isDoubtful || plan.isDoubtful } : together([sum, plan]),
  )

/** A text that gives only exceptions or windows means the whole day for the rest. */
function unstatedRest(statements: HoursStatement[], text: TextFacts, notice: Notice): HoursPlan {
  const isUnsure = statements.some(({ subject }) => subject.isUnread && isWide(subject))
  const isWholeDay = isGeneralNotice(notice)
    ? text.hasExceptions && !isUnsure
    : statements.every(givesOnlyWindows) && (statements.length > 0 || text.hasExceptions)
  return daysPlan(
    notice.days,
    isWholeDay,
    !isGeneralNotice(notice) && statements.length > 0 && notice.unread.length > 0,
  )
}

/** Hours for some of a service, or for who knows what, add to the general ones and never replace them. */
function addedTo(general: HoursPlan, part: Planned, { trade }: Notice): Planned[] {
  if (part.subject.isExact) return [part]
  if (covers(general, part.plan) && !part.plan.isDoubtful) return []
  const plan = together([general, part.plan])
  // A short local strike has no usual windows, and must not gain them by growing.
  const mayGainWindows = !trade.sectorWide && trade.modes.includes('bus')
  return [
    { ...part, plan: { ...plan, isDoubtful: plan.isDoubtful || mayGainWindows || part.subject.isUnread } },
  ]
}

export function readPlans(statements: HoursStatement[], text: TextFacts, notice: Notice): Plans {
  const mains = mainOf(statements, notice)
  const others = statements.filter((one) => !isDefault(one))
  const hasMain = mains.length > 0 || isGeneralNotice(notice)
  const plan = (statement: HoursStatement) => planOf(statement, mains[0], text, notice)
  const remarks = others.filter((one) => isUnreadRemark(one, hasMain, notice))
  const trades = others.filter((one) => mayBeOtherTrade(one, notice))
  for (const { hours } of remarks) notice.unread.push(tokensOf(hours))

  const own = without(others, [...remarks, ...trades]).map((one) => ({
    subject: one.subject,
    leads: one.leads,
    plan: plan(one),
  }))
  const fallbacks = hasMain ? mains : statements.filter((one) => isRemainder(one, statements))
  const stated = fallbacks.length > 0 ? fallbacks.map(plan) : [unstatedRest(others, text, notice)]
  const general = merged([...stated, ...trades.map((one) => onRowDays(plan(one), notice))])
  const parts = hasMain ? own.flatMap((part) => addedTo(general, part, notice)) : own

  const all = [...(hasMain || parts.length === 0 ? [general] : []), ...parts.map((part) => part.plan)]
  const unknown = [
    ...emptyDays(all, rangesOf(statements.flatMap(({ hours }) => hours)), notice),
    ...remarks.flatMap((one) => asUnknown(plan(one).stretches, notice.days)),
  ]
  const finished = (some: HoursPlan, isCrossed: boolean): HoursPlan => ({
    stretches: [...some.stretches, ...unknown],
    windows: remarks.length > 0 ? [] : some.windows,
    isDoubtful: some.isDoubtful || remarks.length > 0 || text.deniesWindows || isCrossed,
  })
  return {
    parts: parts.map((part) => ({ ...part, plan: finished(part.plan, false) })),
    rest: finished(general, !isGeneralNotice(notice) && own.some(({ subject }) => subject.isUnread)),
    speaksOfAll: fallbacks.length > 0 || remarks.length > 0,
    hasMain,
  }
}
