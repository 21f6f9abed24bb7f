// Stage 3: hours and the words around them become clauses.
import { BOUNDARY_RULES, opensBracket, type Gap } from './boundaries'
import { LEAD_SEAM_RULES, runsNoService, TAIL_SEAM_RULES, type Run } from './seams'
import {
  closingCueIn,
  cueIn,
  isDate,
  isRange,
  isTold,
  rangesOf,
  tokensOf,
  type Cue,
  type Timing,
} from './timings'
import {
  has,
  isHours,
  isIdle,
  isPause,
  isSeparator,
  isStop,
  lastIndexWhere,
  quote,
  saysWho,
  splitAt,
  tokenOf,
  type Step,
  type Token,
} from '../tokens'

export type Clause = {
  /** The words that say whom its hours are for. */
  subject: Token[]
  /** Its subject came before its hours. */
  leads: boolean
  hours: Timing[]
  closing: Cue
}

export type ExclusionClause = {
  token: Token
  /** The words just before it, which may confine it: "for flights, except ENAV". */
  before: Token[]
}

export type Clauses = { clauses: Clause[]; exclusions: ExclusionClause[]; loose: Token[][] }

/** Leaves a comma in the place of each exclusion, and of the words that introduce it. */
function takeExclusions(tokens: Token[], exclusions: ExclusionClause[]): Token[] {
  const kept: Token[] = []
  for (const token of tokens) {
    if (token.kind !== 'exclusion') {
      kept.push(token)
      continue
    }
    const edge = lastIndexWhere(kept, (one) => isHours(one) || isStop(one) || isPause(one))
    const isItsOwn = !isHours(kept[edge]) && kept.some(isHours)
    exclusions.push({ token, before: isItsOwn ? kept.splice(edge + 1) : kept.slice(edge + 1) })
    kept.push({ ...tokenOf([token], { kind: 'comma' }), end: token.start })
  }
  return kept
}

const namesSomeone = (token: Token) =>
  saysWho(token) || token.kind === 'joiner' || (token.meaning.kind === 'reason' && token.meaning.namesSomeone)

const isDateWord = (token?: Token) => token?.kind === 'date' || token?.kind === 'period'

/** In "… - 11/3 tpl intera giornata", the date is part of the next subject. */
function isHeading(tokens: Token[], at: number): boolean {
  if (!isDateWord(tokens[at])) return false
  const previous =
    tokens[
      lastIndexWhere(tokens, (token, index) => index < at && token.kind !== 'day' && token.kind !== 'for')
    ]
  const rest = tokens.slice(at + 1)
  const words = rest.slice(0, Math.max(rest.findIndex(isHours), 0))
  return (
    (!previous ||
      isSeparator(previous) ||
      previous.kind === 'colon' ||
      (isDateWord(tokens[0]) && isHours(previous))) &&
    words.some(saysWho) &&
    !words.some(isStop)
  )
}

/** "Set locally" gives hours to a service that is named before it, and otherwise adds nothing. */
const isIdleFormula = (token: Token, before: Token[]) =>
  token.kind === 'setLocally' && before.every((word) => !saysWho(word) || word.kind === 'unknown')

/** A cue ends with the bracket that it stands in. A whole bracket is only an aside. */
const leavesBracket = (words: Token[]) =>
  words.find(({ kind }) => kind === 'open' || kind === 'close')?.kind === 'close'

function timingOf(token: Token, before: Token[], previous?: Timing): Timing {
  const carried = previous && isTold(previous) && !leavesBracket(before) ? previous.cue : null
  return { token, before, cue: cueIn(before) ?? (carried && has(before, 'stop') ? 'mention' : carried) }
}

/** "(metro compresa)," adds nobody to hours that are everyone's. */
function onlyIncludes(words: Token[], { lead }: Run): boolean {
  const last = lastIndexWhere(words, saysWho)
  const isOneItem = !words.slice(words.findIndex(saysWho), last).some(isPause) && !words.some(isStop)
  const isClosed = words[last + 1]?.kind === 'include' && words.slice(last).some(isSeparator)
  return last >= 0 && isOneItem && isClosed && !lead.some(saysWho)
}

function isSetOff(words: Token[]): boolean {
  const marked = words.filter(({ kind }) => kind !== 'and')
  return (
    has(marked.slice(0, 1), 'comma', 'dash', 'open') &&
    has(marked.slice(-1), 'comma', 'dash', 'close') &&
    !has(marked.slice(1, 2), 'for', 'staff', 'only') &&
    !marked.some(isStop)
  )
}

function mayBeSubject(words: Token[]): boolean {
  const continuesList = has([words[0]!, words.at(-1)!], 'and')
  if (has(words, 'unknown')) return !continuesList && cueIn(words) !== null
  return (
    has(words, 'mode', 'lines', 'name') ||
    !(continuesList || (runsNoService(words) && has(words, 'guarantee', 'include')))
  )
}

/**
 * Words that are set off between two ranges of a strike take neither: "… e, biglietterie chiuse, dalle 18".
 * They are a subject if they open as one, or if the second range has a bracket to match.
 */
function isRemarkBetween(words: Token[], { lead, hours }: Run, [range, next]: Token[]): boolean {
  const previous = hours.at(-1)!
  const isStrike = isRange(previous) && !isTold(previous) && !has(lead, 'guarantee') && !runsNoService(lead)
  if (!isStrike || range!.kind !== 'range' || !isSetOff(words)) return false
  if (words[0]!.kind === 'open' && next?.kind === 'open') return false
  return !mayBeSubject(words)
}

/** Hours with nobody named between them. `lead` is for now every word since the run before. */
function intoRuns(tokens: Token[], loose: Token[][]): { runs: Run[]; rest: Token[] } {
  const runs: Run[] = []
  let words: Token[] = []
  tokens.forEach((token, at) => {
    if (!isHours(token) || isHeading(tokens, at) || (runs.length > 0 && isIdleFormula(token, words)))
      return words.push(token)
    const last = runs.at(-1)
    if (last && words.some(namesSomeone) && isRemarkBetween(words, last, tokens.slice(at, at + 2)))
      loose.push(words.splice(0))
    if (last && (!words.some(namesSomeone) || onlyIncludes(words, last)))
      last.hours.push(timingOf(token, words, last.hours.at(-1)))
    else runs.push({ lead: words, hours: [{ token, before: [], cue: null }], tail: [] })
    words = []
  })
  return { runs, rest: words }
}

const endsService = (timing: Timing) => rangesOf([timing]).some(({ to }) => to?.inWords && !to.ofShift)

/** A clause that is set inside a list of ranges does not end it: "dalle 9 alle 15 (uffici 4 ore) e dalle 18…". */
function resumeList({ hours }: Run, aside: Run): void {
  const followsAnd = aside.lead[0]?.kind === 'and' && isPause(aside.lead[1])
  const resumes = (timing: Timing, at: number) => {
    const { before } = timing
    if (opensBracket(aside.lead)) return leavesBracket(before)
    const isSetApart = before.some(isPause) && (followsAnd || has(before, 'and'))
    return (
      at > 0 && runsNoService(aside.lead) && (isSetApart || (endsService(timing) && !hours.some(endsService)))
    )
  }
  const at = aside.hours.findIndex(resumes)
  const first = aside.hours[at]
  if (!first || !isRange(first) || !(isRange(hours.at(-1)!) || isTold(first))) return
  const before = first.before.filter(({ kind }) => kind !== 'close')
  hours.push({ ...first, before }, ...aside.hours.slice(at + 1))
  // The later ranges may be a service's own too, so it keeps them.
  if (runsNoService(aside.lead)) aside.hours.splice(at)
}

/** The words that follow some hours with no mark between. */
const attached = (words: Token[]) =>
  words.slice(0, words.some(isSeparator) ? words.findIndex(isSeparator) : undefined)

function boundaryOf(first: Run, second: Run, afterSecond: Token[], isLast: boolean, steps: Step[]): number {
  const words = second.lead
  const behind = attached(afterSecond)
  const gap: Gap = {
    words,
    firstWho: words.findIndex(namesSomeone),
    lastWho: lastIndexWhere(words, namesSomeone),
    firstHasSubject: first.lead.some(saysWho),
    firstAwaitsSubject: !first.lead.some(saysWho) && first.hours.some(isRange),
    secondIsFollowed:
      behind.some((word) => saysWho(word) && word.kind !== 'unknown') &&
      (isLast || first.hours.some(isRange) || behind.length < afterSecond.length),
  }
  for (const { name, split } of BOUNDARY_RULES) {
    const at = split(gap)
    if (at === null) continue
    steps.push({
      rule: name,
      tokens: words,
      made: `"${quote(words.slice(0, at))}" | "${quote(words.slice(at))}"`,
    })
    return at
  }
  return 0
}

/** The cue of a run's first hours is known only once its lead is. */
function withCues({ lead, hours, tail }: Run): Run {
  const timings: Timing[] = []
  hours.forEach(({ token, before }, at) =>
    timings.push(timingOf(token, at === 0 ? lead : before, timings.at(-1))),
  )
  return { lead, hours: timings, tail }
}

const isAside = (words: Token[]) =>
  has(words, 'include', 'guarantee', 'denied', 'misfit') ||
  words.find((word) => !isIdle(word) && !isSeparator(word))?.kind === 'reason'

function parted(run: Run, steps: Step[]): Run[] {
  if (run.hours.length < 2) return [run]
  const behind = attached(run.tail)
  const who = behind.filter(saysWho)
  const isRemark = who.every(({ kind }) => kind === 'unknown') && !has(behind, 'for', 'staff')
  const isFollowed = who.length > 0 && !isRemark && !isAside(behind)
  for (const { name, seam } of isFollowed ? TAIL_SEAM_RULES : LEAD_SEAM_RULES) {
    const at = seam({ ...run, tail: behind })
    if (at < 1) continue
    const [earlier, later] = [run.hours.slice(0, at), run.hours.slice(at)]
    const made = `"${quote(tokensOf(earlier))}" | "${quote(tokensOf(later))}"`
    steps.push({ rule: name, tokens: tokensOf(run.hours), made })
    return [
      { lead: run.lead, hours: earlier, tail: [] },
      { lead: [], hours: later, tail: run.tail },
    ]
  }
  return [run]
}

/** "24 ore, ridotto a 4 ore" and "dalle 13 alle 17 anziché dalle 10" keep the newer hours alone. */
function latest(hours: Timing[]): Timing[] {
  const reduction = lastIndexWhere(hours, (timing) => timing.cue === 'reduced' && !isDate(timing))
  const kept =
    reduction > 0 ? [...hours.slice(0, reduction).filter(isDate), ...hours.slice(reduction)] : hours
  const withdrawn = kept.findIndex(({ cue }, at) => at > 0 && cue === 'insteadOf')
  return kept.filter((_, at) => at !== withdrawn)
}

const isSetApartRemark = (part: Token[]) =>
  isSeparator(part[0]) && part.find(saysWho)?.kind === 'unknown' && !has(part, 'only', 'for')

/** The words after some hours that may be their subject, up to an aside about who is included or guaranteed. */
function trailingSubject({ lead, tail }: Run): Token[] {
  const end = tail.findIndex((word) => isStop(word) || word.kind === 'joiner')
  const sentence = end < 0 ? tail : tail.slice(0, end)
  if (lead.some(saysWho)) {
    const isList = attached(sentence).some(saysWho) && !isAside(sentence) && !has(sentence, 'unknown')
    const words = isList ? splitAt(sentence, isPause)[0]! : attached(sentence)
    return isAside(words) || has(words, 'unknown') ? [] : words
  }
  const parts = splitAt(sentence, (word) => isPause(word) || word.kind === 'open')
  const cut = parts.findIndex((part) => isAside(part) || isSetApartRemark(part))
  return parts.slice(0, cut < 0 ? undefined : cut).flat()
}

function clauseOf(run: Run, loose: Token[][]): Clause {
  const trailing = trailingSubject(run)
  loose.push(run.tail.slice(trailing.length))
  const headings = run.lead.filter(isDateWord).map((token): Timing => ({ token, before: [], cue: null }))
  return {
    subject: [...run.lead.filter((word) => !isHours(word)), ...trailing],
    leads: run.lead.some(saysWho),
    hours: [...headings, ...latest(run.hours)],
    closing: closingCueIn(run.tail),
  }
}

const isPreamble = (part: Token[]) =>
  !has(part, 'guarantee', 'respect') &&
  (has(part, 'include', 'misfit', 'joiner', 'reason') ||
    (part.find(saysWho)?.kind === 'unknown' && !has(part, 'for', 'staff')))

/** How many of a text's first words are sentences or remarks of their own, and no subject of its first hours. */
function preambleOf(lead: Token[]): number {
  const closes = (word: Token, at: number) => {
    const earlier = lead.slice(0, at)
    if (isStop(word)) return earlier.some(namesSomeone)
    if (!isPause(word)) return false
    const part = splitAt(earlier, isPause).at(-1) ?? []
    // "Treni garantiti, personale viaggiante dalle…": the hours are the second subject's alone.
    return isPreamble(part) || (has(part, 'guarantee') && part.some(saysWho) && lead.slice(at).some(saysWho))
  }
  return Math.max(lastIndexWhere(lead, closes), 0)
}

export function readClauses(tokens: Token[], steps: Step[]): Clauses {
  const exclusions: ExclusionClause[] = []
  const loose: Token[][] = []
  const { runs, rest } = intoRuns(
    has(tokens, 'exclusion') ? takeExclusions(tokens, exclusions) : tokens,
    loose,
  )
  if (runs.length === 0) loose.push(rest)
  for (let at = runs.length - 1; at > 0; at--) resumeList(runs[at - 1]!, runs[at]!)
  runs.forEach((run, at) => {
    const [previous, next] = [runs[at - 1], runs[at + 1]]
    const split = previous
      ? boundaryOf(previous, run, next?.lead ?? rest, !next, steps)
      : preambleOf(run.lead)
    if (previous) previous.tail = run.lead.slice(0, split)
    else loose.push(run.lead.slice(0, split))
    run.lead = run.lead.slice(split)
    if (!next) run.tail = rest
  })
  const clauses = runs.flatMap((run) => parted(withCues(run), steps)).map((run) => clauseOf(run, loose))
  return { clauses, exclusions, loose }
}
