// Stage 3: hours and the words around them become clauses, each a subject with its hours, and exclusions.
import { MINUTES_PER_DAY } from '@/lib/time/days'
import type { Hours, Item } from './hours'
import type { Kind } from './scanning'
import type { Word } from './words'

export type Clause = {
  subject: Word[]
  hours: Hours[]
  /** Its hours were introduced as guaranteed. */
  guaranteed: boolean
  /** Its subject came before its hours. */
  leads: boolean
}

export type Sentences = {
  clauses: Clause[]
  /** The words after each "except". */
  exclusions: Word[][]
  /** The text says that no windows are guaranteed. */
  deniesWindows: boolean
}

const kindOf = (word: Word | undefined) => word?.meaning.kind

const SUBJECT_KINDS = new Set<Kind>([
  'mode',
  'operator',
  'place',
  'otherTrade',
  'offices',
  'operating',
  'remainingStaff',
  'everyoneElse',
  'crew',
  'part',
  'line',
  'unknown',
])
export const saysWho = (word: Word): boolean => SUBJECT_KINDS.has(word.meaning.kind)

const has = (words: Word[], kind: Kind) => words.some((word) => word.meaning.kind === kind)
const separates = (words: Word[]) => has(words, 'comma') || has(words, 'and')
const isBreak = (word: Word) => word.meaning.kind === 'stop' || word.meaning.kind === 'whereas'

/** Hours that follow each other, with the words that come before them. */
type Run = { before: Word[]; hours: Hours[] }

function intoRuns(items: Item[]): { runs: Run[]; rest: Word[] } {
  const runs: Run[] = []
  let words: Word[] = []
  for (const item of items) {
    if (!('hours' in item)) {
      words.push(item)
      continue
    }
    const last = runs.at(-1)
    const namesNobody = !words.some((word) => saysWho(word) && word.meaning.kind !== 'unknown')
    // "24 ore, ridotto con ordinanza a 4 ore" and "dalle 13 alle 17 anziché dalle 10" keep the newer hours alone.
    if (
      last &&
      namesNobody &&
      item.hours.kind !== 'dates' &&
      (has(words, 'reduced') || has(words, 'insteadOf'))
    ) {
      if (has(words, 'reduced')) last.hours = [item.hours]
      words = []
      continue
    }
    const isExcepted = item.hours.kind === 'range' && has(words, 'exclude')
    const continues = !isExcepted && !words.some((word) => saysWho(word) || word.meaning.kind === 'guarantee')
    const resumes =
      item.hours.kind === 'range' && has(words, 'strike') && last && has(last.before, 'guarantee')
    if (last && continues && !resumes) last.hours.push(item.hours)
    // A date inside a subject or an exclusion is part of its wording.
    else if (item.hours.kind === 'dates' && (has(words, 'exclude') || has(words, 'reduced'))) continue
    else runs.push({ before: words, hours: [item.hours] })
    words = []
  }
  return { runs, rest: words }
}

function lastIndexWhere(words: Word[], test: (word: Word, at: number) => boolean): number {
  let at = words.length - 1
  while (at >= 0 && !test(words[at]!, at)) at--
  return at
}

/** Where the words between two runs stop belonging to the first and start to introduce the second. */
function boundary(words: Word[], firstAwaitsSubject: boolean, subjectsFollow: boolean): number {
  const sentence = lastIndexWhere(words, isBreak)
  if (sentence >= 0) return sentence
  const lastWho = lastIndexWhere(words, saysWho)
  if (lastWho < 0) return 0
  const exclusion = lastIndexWhere(words, (word, at) => word.meaning.kind === 'exclude' && at < lastWho)
  const firstWho = words.findIndex((word, at) => at > exclusion && saysWho(word))
  const tail = words.slice(lastWho + 1)
  const lastInside = (kind: Kind) =>
    lastIndexWhere(words, (word, at) => word.meaning.kind === kind && at > firstWho && at < lastWho)

  if (exclusion >= 0) {
    // "eccetto i voli per Catania, che scioperano dalle 12": the exception gets the hours.
    if (has(tail, 'which')) return exclusion
    if (separates(tail) || has(tail, 'guarantee')) return lastWho + 1
    return Math.max(lastInside('for'), lastInside('comma'), exclusion)
  }
  // "tpl con le fasce di garanzia, vigili del fuoco dalle 9": the first subject has had its say.
  const afterRemark = lastIndexWhere(
    words,
    (word, at) => word.meaning.kind === 'comma' && at > firstWho && at < lastWho && !saysWho(words[at - 1]!),
  )
  if (afterRemark >= 0) return afterRemark
  if (separates(words.slice(0, firstWho))) return 0
  // "… per la Lombardia e dalle 19.30": the next hours follow with no subject before them.
  if (separates(tail)) return lastWho + 1
  if (!firstAwaitsSubject) return 0
  if (subjectsFollow || has(tail, 'guarantee')) return lastWho + 1
  const comma = words.findIndex((word, at) => word.meaning.kind === 'comma' && at > firstWho)
  return lastInside('for') >= 0 ? lastInside('for') : Math.max(comma, 0)
}

/** Takes the exclusions out of some words, and returns the rest of their first sentence. */
function takeExclusions(words: Word[], exclusions: Word[][]): Word[] {
  const kept: Word[] = []
  let sentenceStart = 0
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!
    if (word.meaning.kind !== 'exclude') {
      kept.push(word)
      if (isBreak(word) || word.meaning.kind === 'comma') sentenceStart = kept.length
      continue
    }
    let end = at + 1
    while (end < words.length && !isBreak(words[end]!) && kindOf(words[end]) !== 'include') end++
    const after = words.slice(at + 1, end)
    const firstWho = after.findIndex(saysWho)
    const namesSomeone = firstWho >= 0 && !has(after.slice(0, firstWho), 'because')
    if (!has(after, 'guarantee')) {
      const start = after.findIndex((one) => saysWho(one) || one.meaning.kind === 'neutral')
      if (namesSomeone) exclusions.push(after.slice(start))
      // "il trasporto aereo è escluso".
      else if (kept.slice(sentenceStart).some(saysWho)) exclusions.push(kept.splice(sentenceStart))
    }
    at = end - 1
  }
  return kept
}

/** The subject that follows some hours ends with its sentence, and leaves out asides about who is included. */
function trailingSubject(words: Word[]): Word[] {
  const end = words.findIndex((word) => isBreak(word) || word.meaning.kind === 'include')
  return end < 0 ? words : words.slice(0, end)
}

/** Whether the last mention of a guarantee affirms it, denies it ("non garantito"), or there is none. */
function guaranteeIn(words: Word[]): 'stated' | 'denied' | null {
  const at = lastIndexWhere(words, (word) => word.meaning.kind === 'guarantee')
  if (at < 0) return null
  const lead = words.slice(Math.max(at - 6, 0), at)
  const not = lastIndexWhere(lead, (word) => word.meaning.kind === 'not')
  return not >= 0 && !lead.slice(not).some((word) => saysWho(word) || isBreak(word)) ? 'denied' : 'stated'
}

const lastOf = (words: Word[], kind: Kind) => lastIndexWhere(words, (word) => word.meaning.kind === kind)
const isRange = (hours: Hours) => hours.kind === 'range'

/** The clause that some words introduce. Exclusions among them are moved to `exclusions`. */
function clauseAfter(lead: Word[], hours: Hours[], isFirst: boolean, exclusions: Word[][]): Clause {
  const guarantee = guaranteeIn(lead)
  const lastWho = lastIndexWhere(lead, saysWho)
  const exception = lastOf(lead.slice(0, Math.max(lastWho, 0)), 'exclude')
  // An exception that gets strike hours of its own is a subject, and excludes nobody.
  const excludes = exception >= 0 && (isFirst || guarantee !== null)
  const subject = excludes ? takeExclusions(lead, exclusions) : lead.slice(exception + 1)
  const isGuaranteed = guarantee === 'stated' && lastOf(lead, 'guarantee') > lastOf(lead, 'strike')
  // "intera giornata, tranne dalle 6 alle 9" excepts hours rather than anyone.
  const exceptsHours = !isFirst && lastOf(lead, 'exclude') > lastWho
  return {
    subject,
    hours,
    guaranteed: (isGuaranteed || exceptsHours) && hours.some(isRange),
    leads: subject.some(saysWho),
  }
}

/** "24 ore, dalle 6 alle 9 il servizio è garantito". A mention of "fasce" there is only the usual formula. */
function withClosingGuarantee(clause: Clause, after: Word[]): Clause[] {
  const [first, ...ranges] = clause.hours
  const isWholeDay =
    first?.kind === 'wholeDay' || (first?.kind === 'length' && first.minutes === MINUTES_PER_DAY)
  const applies = isWholeDay && ranges.length > 0 && ranges.every(isRange) && guaranteeIn(after) === 'stated'
  if (!applies || after.some((word) => /fasc|minim/i.test(word.text))) return [clause]
  return [
    { ...clause, hours: [first] },
    { subject: [], hours: ranges, guaranteed: true, leads: false },
  ]
}

export function readClauses(items: Item[]): Sentences {
  const { runs, rest } = intoRuns(items)
  const clauses: Clause[] = []
  const exclusions: Word[][] = []
  const closingExclusions: Word[][] = []
  const closing = trailingSubject(takeExclusions(rest, closingExclusions))
  const subjectsFollow =
    closing.some(saysWho) && runs[0]?.hours[0]?.kind === 'range' && !runs[0].before.some(saysWho)
  let deniesWindows = guaranteeIn(rest) === 'denied'

  for (const { before, hours } of runs) {
    const previous = clauses.at(-1)
    const split = previous
      ? boundary(before, !previous.leads && previous.hours.some(isRange), subjectsFollow)
      : Math.max(lastIndexWhere(before, isBreak), 0)
    const trailing = trailingSubject(takeExclusions(before.slice(0, split), exclusions))
    previous?.subject.push(...trailing)
    if (guaranteeIn(before) === 'denied') deniesWindows = true
    clauses.push(clauseAfter(before.slice(split), hours, !previous, exclusions))
  }
  const last = clauses.pop()
  if (last) clauses.push(...withClosingGuarantee({ ...last, subject: [...last.subject, ...closing] }, rest))
  return { clauses, exclusions: [...exclusions, ...closingExclusions], deniesWindows }
}
