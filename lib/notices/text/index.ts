// The reader of `modalita`, a notice's free text. A notice starts as wide as its row, and only what is
// understood to its last word narrows it.
import { MODES, type Mode } from '@/constants/modes'
import { intersects, without } from '@/lib/lists'
import type { Service, Strike } from '@/lib/strikes/model'
import { readClauses, type Clauses } from './clauses'
import { tokensOf } from './clauses/timings'
import { readExclusions, type Placed } from './exclusions'
import { applyGrammar } from './grammar'
import { limitOf } from './services/limits'
import { withNames } from './subjects/naming'
import { isGeneralNotice, type Notice } from './notice'
import { readPlans } from './hours'
import { quoteRuns } from './quoting'
import { modesOnStrike, modesWithText, readServices } from './services'
import { readStatements } from './subjects/statements'
import { EVERYONE, unreadIn, type ClauseSubject } from './subjects'
import { has, isStop, meaningsOf, splitAt, type RuleStep, type Token } from './tokens'
import { readWords } from './words'

export const MAX_TEXT_LENGTH = 2000

type ParsedText = Clauses & { tokens: Token[]; steps: RuleStep[] }

export type TextReading = Pick<
  Strike,
  'modes' | 'services' | 'limitedTo' | 'limit' | 'exclusions' | 'exclusionText' | 'unreadText'
> & {
  /** Pilots or cabin crew strike, whatever the company is called. */
  namesCrew: boolean
  steps: RuleStep[]
  /** The words that shaped the result, or are quoted as unread. */
  accountedFor: Token[][]
}

/** The stages that depend on nothing but the text. */
export function parseText(text: string): ParsedText {
  const steps: RuleStep[] = []
  const tokens = text.length > MAX_TEXT_LENGTH ? [] : applyGrammar(readWords(text, steps), steps)
  return { ...readClauses(tokens, steps), tokens, steps }
}

const between = (tokens: Token[], start: number, end: number) =>
  tokens.filter((token) => token.start >= start && token.end <= end)

/** What follows a joining union, to the end of its sentence, is that union's alone. */
function isJoiners(tokens: Token[], { start }: Token): boolean {
  const mark = between(tokens, 0, start).findLast((token) => has([token], 'joiner', 'stop', 'close'))
  return mark?.kind === 'joiner'
}

function placedExclusions({ exclusions, clauses, tokens }: ParsedText, subjects: ClauseSubject[]): Placed[] {
  return exclusions.map((exclusion) => {
    const { start } = exclusion.token
    const at = clauses.findLastIndex(({ hours }) => hours[0]!.token.start < start)
    const isInside = at >= 0 && !between(tokens, clauses[at]!.hours.at(-1)!.token.end, start).some(isStop)
    const scope = isInside ? subjects[at]! : EVERYONE
    return {
      ...exclusion,
      scope,
      isJoiners: isJoiners(tokens, exclusion.token) || has(exclusion.before, 'joiner'),
    }
  })
}

const modesIn = (words: Token[]): Mode[] =>
  meaningsOf(words, 'mode').flatMap(({ entry }) => (entry.modes.length < MODES.length ? entry.modes : []))

/** Words that belong to no clause undo a limit if they name other services, or go on with its list. */
const mayNameOthers = (words: Token[]) =>
  has(words, 'mode', 'lines', 'operator', 'place', 'include') ||
  (!isStop(words[0]) && has(words, 'unknown', 'misfit'))

/** Sentences about a service that belong to no hours: "garantiti i voli da e per Olbia". Including one changes nothing. */
const unappliedIn = (loose: Token[]): Token[][] =>
  splitAt(loose, isStop).filter(
    (words) => has(words, 'mode', 'lines', 'operator', 'place') && !has(words, 'include'),
  )

const droppedWindows = (services: Service[], { windows }: Notice): Token[][] =>
  windows
    .filter(({ spans }) => !services.some((service) => intersects(service.windows, spans)))
    .map(({ words }) => words)

/** What a parsed text means for one notice. */
export function readText(parsed: ParsedText, row: Omit<Notice, 'steps' | 'unread' | 'windows'>): TextReading {
  const { tokens, clauses } = parsed
  const notice: Notice = { ...row, steps: [...parsed.steps], unread: [], windows: [] }
  const loose = parsed.loose.map((words) => withNames(words, notice))
  notice.unread.push(...loose.flatMap(unreadIn))
  const { statements, subjects } = readStatements(clauses, (token) => isJoiners(tokens, token), notice)

  const struck = [...modesIn(loose.flat()), ...statements.flatMap(({ subject }) => modesIn(subject.words))]
  const excluded = readExclusions(placedExclusions(parsed, subjects), struck, notice)
  const named = row.trade.needsText
    ? modesOnStrike([...loose, ...subjects.map(({ words }) => words)])
    : modesWithText(notice, statements)
  const modes = without(named, excluded.modes)

  const hasExceptions = parsed.exclusions.length > 0 || (isGeneralNotice(notice) && clauses.length > 0)
  const text = {
    deniesWindows: has(tokens, 'denied'),
    isOneClause: clauses.length === 1,
    hasExceptions,
  }
  const plans = readPlans(statements, text, notice)
  const mentionsOthers = loose.some(mayNameOthers)
  const services = readServices(plans, modes, mentionsOthers, notice)
  const unapplied = row.trade.needsText ? [] : loose.flatMap(unappliedIn)
  const unread = [...notice.unread, ...droppedWindows(services, notice), ...unapplied]
  return {
    modes,
    services,
    ...limitOf(plans.speaksOfAll || mentionsOthers ? [] : plans.parts.map(({ subject }) => subject), notice),
    exclusions: excluded.targets,
    exclusionText: quoteRuns(excluded.words) || null,
    unreadText: quoteRuns(unread) || null,
    namesCrew: statements.some(({ subject }) => has(subject.words, 'crew')),
    steps: notice.steps,
    accountedFor: [
      ...unread,
      ...excluded.words,
      ...statements.flatMap(({ subject, hours }) => [subject.words, tokensOf(hours)]),
    ],
  }
}
