// Hours that follow each other with nobody named between them form a run, which later becomes a clause.
import { has, isHours, isPause, isSeparator, isStop, saysWho, type Token } from '../tokens'
import { opensBracket } from './boundaries'
import { runsNoService, type Run } from './seams'
import { cueIn, isRange, isTold, rangesOf, type Timing } from './timings'

export const namesSomeone = (token: Token) =>
  saysWho(token) || token.kind === 'joiner' || (token.meaning.kind === 'reason' && token.meaning.namesSomeone)

export const isDateWord = (token?: Token) => token?.kind === 'date' || token?.kind === 'period'

/** In "… - 11/3 tpl intera giornata", the date is part of the next subject. */
function isHeading(tokens: Token[], at: number): boolean {
  if (!isDateWord(tokens[at])) return false
  const previous = tokens.slice(0, at).findLast(({ kind }) => kind !== 'day' && kind !== 'for')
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
  const last = words.findLastIndex(saysWho)
  const isOneItem = !words.slice(words.findIndex(saysWho), last).some(isPause) && !words.some(isStop)
  const isClosed = words[last + 1]?.kind === 'include' && words.slice(last).some(isSeparator)
  return last >= 0 && isOneItem && isClosed && !lead.some(saysWho)
}

function isSetOff(words: Token[]): boolean {
  const marked = words.filter(({ kind }) => kind !== 'and')
  const last = marked.at(-1)?.kind
  return (
    has(marked.slice(0, 1), 'comma', 'dash', 'open') &&
    (last === 'comma' ||
      (last === 'dash' && has(marked.slice(0, 1), 'dash')) ||
      (last === 'close' && has(marked.slice(0, 2), 'open'))) &&
    !has(marked.slice(1, 2), 'for', 'staff', 'only') &&
    !marked.some(isStop)
  )
}

function mayBeSubject(words: Token[], lead: Token[]): boolean {
  const continuesList = has([words[0]!, words.at(-1)!], 'and')
  const opensAlike = words.find(saysWho)?.kind === 'mode' && has(lead, 'mode') && isPause(words[0])
  if (has(words, 'unknown')) return !continuesList && (opensAlike || cueIn(words) !== null)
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
  return !mayBeSubject(words, lead)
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

/** Hours with nobody named between them. `lead` is for now every word since the run before. */
export function intoRuns(tokens: Token[], loose: Token[][]): { runs: Run[]; rest: Token[] } {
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
  for (let at = runs.length - 1; at > 0; at--) resumeList(runs[at - 1]!, runs[at]!)
  return { runs, rest: words }
}

/** The cue of a run's first hours is known only once its lead is. */
export function withCues({ lead, hours, tail }: Run): Run {
  const timings: Timing[] = []
  hours.forEach(({ token, before }, at) =>
    timings.push(timingOf(token, at === 0 ? lead : before, timings.at(-1))),
  )
  return { lead, hours: timings, tail }
}
