// Hours and the words around them become clauses.
import { BOUNDARY_RULES, type Gap } from './boundaries'
import { intoRuns, isDateWord, namesSomeone, withCues } from './runs'
import { LEAD_SEAM_RULES, TAIL_SEAM_RULES, type Run } from './seams'
import { closingCueIn, isDate, isRange, tokensOf, type Cue, type Timing } from './timings'
import {
  has,
  isHours,
  isIdle,
  isPause,
  isSeparator,
  isStop,
  quote,
  saysWho,
  splitAt,
  tokenOf,
  type RuleStep,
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
    const edge = kept.findLastIndex((one) => isHours(one) || isStop(one) || isPause(one))
    const isItsOwn = !isHours(kept[edge]) && kept.some(isHours) && kept.at(-1)!.kind !== 'open'
    exclusions.push({ token, before: isItsOwn ? kept.splice(edge + 1) : kept.slice(edge + 1) })
    kept.push({ ...tokenOf([token], { kind: 'comma' }), end: token.start })
  }
  return kept
}

/** The words that follow some hours with no mark between. */
const attached = (words: Token[]) =>
  words.slice(0, words.some(isSeparator) ? words.findIndex(isSeparator) : undefined)

function boundaryOf(
  first: Run,
  second: Run,
  afterSecond: Token[],
  isLast: boolean,
  steps: RuleStep[],
): number {
  const words = second.lead
  const behind = attached(afterSecond)
  const gap: Gap = {
    words,
    firstWho: words.findIndex(namesSomeone),
    lastWho: words.findLastIndex(namesSomeone),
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

const isAside = (words: Token[]) =>
  has(words, 'include', 'guarantee', 'denied', 'misfit') ||
  words.find((word) => !isIdle(word) && !isSeparator(word))?.kind === 'reason'

function parted(run: Run, steps: RuleStep[]): Run[] {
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
  const reduction = hours.findLastIndex((timing) => timing.cue === 'reduced' && !isDate(timing))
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
    // A remark after a subject does not part it from its hours.
    if (isPreamble(part)) return !has(splitAt(earlier.slice(0, -part.length), isStop).at(-1) ?? [], 'mode')
    // "Treni garantiti, personale viaggiante dalle…": the hours are the second subject's alone.
    return has(part, 'guarantee') && part.some(saysWho) && lead.slice(at).some(saysWho)
  }
  return Math.max(lead.findLastIndex(closes), 0)
}

export function readClauses(tokens: Token[], steps: RuleStep[]): Clauses {
  const exclusions: ExclusionClause[] = []
  const loose: Token[][] = []
  const { runs, rest } = intoRuns(
    has(tokens, 'exclusion') ? takeExclusions(tokens, exclusions) : tokens,
    loose,
  )
  if (runs.length === 0) loose.push(rest)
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
