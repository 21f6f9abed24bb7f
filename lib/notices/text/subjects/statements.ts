// Clauses become statements about passenger services. Other trades' and offices' hours drop out,
// and a clause that only adds to another, as windows do, joins it.
import { MODES } from '@/constants/modes'
import type { Clause } from '../clauses'
import { withNames } from './naming'
import { isGeneralNotice, type Notice } from '../notice'
import { areTwoShort, couldBeWindows, fillsTheDay } from '../hours/roles'
import { EVERYONE, isUnreadWord, isWide, readSubject, unreadIn, type ClauseSubject } from '.'
import { namesPlaceOrCompany } from './targets'
import {
  addsUp,
  isDate,
  isRange,
  isTold,
  lengthOf,
  rangesOf,
  tokensOf,
  type Cue,
  type Timing,
} from '../clauses/timings'
import { has, isIdle, isSeparator, saysWho, tokenOf, type Rule, type Token } from '../tokens'

export type HoursStatement = {
  subject: ClauseSubject
  leads: boolean
  hours: Timing[]
  closing: Cue
  /** Words beside its hours were not understood, though they were taken for a remark. */
  hasRemark: boolean
}

export const hasRange = ({ hours }: HoursStatement): boolean => hours.some(isRange)
export const givesOnlyWindows = ({ hours }: HoursStatement): boolean =>
  hours.some(isTold) &&
  hours.every((timing) => isTold(timing) || isDate(timing)) &&
  couldBeWindows(hours.filter(isRange))
export const isDayLong = ({ hours }: HoursStatement): boolean => has(tokensOf(hours), 'wholeDay', 'dayLength')

/** Staff words alone ("personale viaggiante") single out no service. */
export const isDefault = ({ subject }: HoursStatement): boolean =>
  isWide(subject) && subject.isExact && subject.aside === null && subject.modeWords.length === 0

const isOperating = ({ words }: ClauseSubject) => has(words, 'operating', 'crew')

/** "ferrovie: impianti fissi …, restante personale …": a group of staff shares the heading of the one before it. */
function underHeading(subject: ClauseSubject, previous: ClauseSubject | undefined): ClauseSubject {
  const isStaff = isWide(subject) && has(subject.words, 'operating', 'remainingStaff')
  if (previous?.aside !== 'offices' || !isStaff) return subject
  return { ...subject, modes: previous.modes, modeWords: previous.modeWords }
}

const firstTelling = (words: Token[]) =>
  words.find((word) => !isIdle(word) && !isSeparator(word) && word.kind !== 'respect' && word.kind !== 'only')

type Opening = { subject: ClauseSubject; leads: boolean; isAlone: boolean; notice: Notice }
type RemarkRule = Rule & { isRemark: boolean; applies: (opening: Opening) => boolean }

/** Whether the words around a text's first hours only comment on them. The first rule that applies decides. */
export const REMARK_RULES: RemarkRule[] = [
  {
    name: "a general strike's first hours, for some trade",
    isRemark: false,
    applies: ({ subject: { aside, isUnread, words }, leads, isAlone, notice }) =>
      isGeneralNotice(notice) &&
      (aside !== null ||
        (leads && has(words, 'otherTrade')) ||
        (leads && isUnread && (!isAlone || has(words, 'for', 'staff')))),
    examples: { 'general | per i pincopallini dalle 9 alle 13': 'subject' },
  },
  {
    name: "words about one company after a whole sector's hours",
    isRemark: true,
    applies: ({ subject, leads, isAlone, notice }) =>
      !leads && isAlone && notice.trade.sectorWide && subject.operatorIds.length > 0,
    examples: { 'general | dalle 9 alle 13, in Atac solo i dipendenti della metro': 'remark' },
  },
  {
    name: 'words that single out nobody',
    isRemark: true,
    applies: ({ subject, leads, isAlone }) => {
      if (!isWide(subject) || subject.isExact) return false
      if (subject.isUnread) return isAlone || !leads
      return !subject.aside && !has(subject.words, 'unit', 'part', 'crew')
    },
    examples: { 'dalle 9 alle 14 in materia di sicurezza': 'remark' },
  },
  {
    name: 'a service named in passing',
    isRemark: true,
    applies: ({ subject, leads }) => {
      const first = firstTelling(subject.words)
      return !leads && subject.isUnread && (first === undefined || isUnreadWord(first) || !saysWho(first))
    },
    examples: { 'dalle 9 alle 13 con presidio davanti alla metro': 'remark' },
  },
]

function isRemark(opening: Opening): boolean {
  const rule = opening.subject === EVERYONE ? undefined : REMARK_RULES.find(({ applies }) => applies(opening))
  if (!rule) return false
  opening.notice.steps.push({
    rule: rule.name,
    tokens: opening.subject.words,
    made: rule.isRemark ? 'remark' : 'subject',
  })
  return rule.isRemark
}

/** "Fasce garantite: Perugia 6-9, Terni 6.30-9.30": the heading holds for every place after it. */
function inListOfWindows(statement: HoursStatement, previous: HoursStatement | undefined): HoursStatement {
  const { hours, subject } = statement
  const isUncued = hours.every((timing) => isRange(timing) && timing.cue === null)
  if (!previous?.hours.some(isTold) || !isUncued || subject.aside === 'otherTrade' || subject === EVERYONE)
    return statement
  const continuesList =
    previous.subject !== EVERYONE && givesOnlyWindows(previous)
      ? couldBeWindows(hours)
      : areTwoShort(hours) && !previous.hours.some((one) => isRange(one) && !isTold(one))
  return continuesList
    ? { ...statement, hours: hours.map((timing) => ({ ...timing, cue: 'guarantee' })) }
    : statement
}

/** Whether some ranges only spell out a length that was announced without any: "4 ore, per ordinanza: dalle 9…". */
export function spellsOut(statement: HoursStatement, announced: HoursStatement): boolean {
  const ranges = statement.hours.filter(isRange)
  if (hasRange(announced) || ranges.length === 0) return false
  return isDayLong(announced) ? fillsTheDay(ranges) : addsUp(rangesOf(ranges), lengthOf(announced.hours))
}

/** Windows with no subject belong to the clause before them, unless that has clock times or runs no service. */
function ownerOfWindows(
  statement: HoursStatement,
  earlier: HoursStatement[],
  notice: Notice,
): HoursStatement | undefined {
  const { subject } = statement
  if (!isDefault(statement))
    return subject.isExact ? earlier.find((other) => other.subject.label === subject.label) : undefined
  const [main, previous] = [earlier.find(isDefault), earlier.at(-1)]
  const skipsPrevious =
    !previous ||
    subject !== EVERYONE ||
    previous.subject.aside === 'offices' ||
    (main && !isGeneralNotice(notice) && hasRange(previous))
  return skipsPrevious ? (main ?? earlier.find((other) => !other.subject.aside)) : previous
}

const isAnnouncement = (one: HoursStatement) =>
  one.subject === EVERYONE && (!hasRange(one) || givesOnlyWindows(one))

/** The earlier statement that a clause only adds to, if there is one. */
function ownerOf(
  statement: HoursStatement,
  earlier: HoursStatement[],
  notice: Notice,
): HoursStatement | undefined {
  if (givesOnlyWindows(statement)) return ownerOfWindows(statement, earlier, notice)
  const { subject } = statement
  const main = earlier.find(isDefault)
  if (!main || !isWide(subject) || subject.aside || (isGeneralNotice(notice) && subject !== EVERYONE))
    return undefined
  if (has(subject.words, 'joiner', 'misfit', 'remainingStaff')) return undefined
  // Clock times with no subject, after another's clause, may be that one's.
  if (subject === EVERYONE && hasRange(statement) && earlier.at(-1) !== main) return undefined
  const belongs = isDefault(statement)
    ? isAnnouncement(main) || isAnnouncement(statement)
    : spellsOut(statement, main)
  return belongs ? main : undefined
}

/** "Personale di deposito", or "di terra" anywhere but at an airport. */
function staysAtBase({ meaning }: Token, { trade }: Notice): boolean {
  const limit = 'limit' in meaning ? meaning.limit : undefined
  if (limit?.kind === 'depot') return limit.names.length === 0
  return limit?.kind === 'staff' && limit.names.includes('ground') && !trade.modes.includes('flight')
}

/** Beside the staff who run the services, such a group or an unknown one runs none if it strikes by shifts. */
function worksAside(statement: HoursStatement, all: HoursStatement[], notice: Notice): boolean {
  const { subject, hours } = statement
  const isByShift = !hasRange(statement) && !has(tokensOf(hours), 'stray')
  const isGroup =
    isWide(subject) &&
    (subject.isUnread || subject.words.some((word) => staysAtBase(word, notice))) &&
    has(subject.words, 'staff', 'linked') &&
    !isOperating(subject) &&
    !has(subject.words, 'joiner')
  return isGroup && isByShift && all.some((other) => isOperating(other.subject) && hasRange(other))
}

/** "Trasporto" before a word that the reader does not know may be any kind of transport, or none. */
const namesTransport = (subject: ClauseSubject) =>
  namesPlaceOrCompany(subject) ||
  subject.modeWords.some((entry) => entry.modes.length < MODES.length || !subject.isUnread)

/** A general strike's text lists trades without end, so there a group that is not known is probably another. */
export const mayBeOtherTrade = ({ subject }: HoursStatement, notice: Notice): boolean =>
  isGeneralNotice(notice) &&
  subject.isUnread &&
  !namesTransport(subject) &&
  !has(subject.words, 'misfit', 'joiner', 'include')

/** On a row of several days, the unknown word in "dalle 9 alle 17 del …" may be the day on which they end. */
function withUnreadDate(hours: Timing[], words: Token[], { days }: Notice): Timing[] {
  const next = words.find(
    ({ start, kind }) => start > hours[0]!.token.start && kind !== 'ofThe' && kind !== 'day',
  )
  const [range] = rangesOf(hours.slice(-1))
  const isOpen = days.last > days.first && range !== undefined && !range.to?.date
  if (!isOpen || (next?.kind !== 'unknown' && next?.kind !== 'chatter')) return hours
  return [...hours, { token: tokenOf([next], { kind: 'stray' }), cue: null, before: [] }]
}

function addTo(owner: HoursStatement, { subject, hours, closing, hasRemark }: HoursStatement): void {
  if (owner.subject === EVERYONE && subject.isExact) owner.subject = subject
  Object.assign(owner, {
    hours: [...owner.hours, ...hours],
    closing,
    hasRemark: owner.hasRemark || hasRemark,
  })
}

export function readStatements(clauses: Clause[], isJoiners: (token: Token) => boolean, notice: Notice) {
  const all: HoursStatement[] = []
  const subjects = clauses.map(({ subject: words, leads, hours, closing }, at) => {
    const previous = all.at(-1)
    const read = underHeading(readSubject(withNames(words, notice), notice), previous?.subject)
    const subject = at > 0 && isJoiners(hours[0]!.token) ? { ...read, isExact: false } : read
    if (!subject.aside) notice.unread.push(...unreadIn(subject.words))
    let statement: HoursStatement = {
      subject,
      leads,
      hours: withUnreadDate(hours, words, notice),
      closing,
      hasRemark: subject.isUnread || has(words, 'reason'),
    }
    if (
      at === 0 &&
      !hours.some(isTold) &&
      isRemark({ subject, leads, isAlone: clauses.length === 1, notice })
    )
      statement.subject = EVERYONE
    if (!isGeneralNotice(notice)) statement = inListOfWindows(statement, previous)
    const owner = ownerOf(statement, all, notice)
    if (owner) addTo(owner, statement)
    else all.push(statement)
    return statement.subject
  })
  const passenger = all.filter(({ subject }) => subject.aside !== 'otherTrade')
  const operating = passenger.filter(
    (statement) => !statement.subject.aside && !worksAside(statement, all, notice),
  )
  // A company's strike with no other hours keeps those that it has, whoever they are for, but not their windows.
  const others = passenger.length > 0 ? passenger : all.filter(({ hours }) => !hours.some(isTold))
  const statements = operating.length > 0 || isGeneralNotice(notice) ? operating : others
  return { statements, subjects }
}
