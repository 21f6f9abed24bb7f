// What a list after "except" frees. Each item is a clause of its own, and one that is not understood frees nothing.
import { MODES, type Mode } from '@/constants/modes'
import { operatorsWithIds } from '@/constants/operators'
import { common, intersects, unique, without } from '@/lib/lists'
import type { Target } from '@/lib/strikes/model'
import type { ExclusionClause } from './clauses'
import { withNames } from './naming'
import { isGeneral, type Notice } from './notice'
import { quoteRuns } from './quoting'
import { EVERYONE, isUnreadWord, readSubject, type Subject } from './subjects'
import { isPartOfMode, namedIn, namesPlace, namesPlaceOrCompany, placesIn, type Named } from './targets'
import {
  has,
  isComma,
  isIdle,
  isSeparator,
  lastIndexWhere,
  meaningsOf,
  saysWho,
  splitAt,
  type Kind,
  type Rule,
  type Token,
} from './tokens'

/** An item is unread, or names staff or services that the app does not tell apart, or frees its target. */
type Verdict = 'unread' | 'nothing' | 'frees'
type Item = Named & { words: Token[]; verdict: Verdict }

const firstWord = (words: Token[]) => words.find((word) => !isSeparator(word) && word.kind !== 'neutral')

/** "…, ma solo a Roma" and "… - regione Sardegna" carry on the item before them. */
function carriesOn(rest: Token[]): boolean {
  const kind = firstWord(rest)?.kind
  if (kind === 'only' || kind === 'condition' || kind === 'which' || kind === 'not') return true
  const isAside = rest[0]!.kind === 'dash' || (kind === 'for' && rest[0]!.kind !== 'and')
  const who = rest.find(saysWho)?.kind
  return isAside && who !== undefined && who !== 'mode' && who !== 'otherTrade' && who !== 'unknown'
}

/** "il tpl, già interessato da…" gives a reason, but "le aziende già interessate da…" picks some of them. */
const picksSome = (words: Token[]) =>
  !has(words, 'operator', 'place') &&
  (has(words, 'firms', 'staff', 'placeWord', 'line') ||
    meaningsOf(words, 'mode').some(({ entry }) => entry.countable))

function withoutReason(words: Token[]): Token[] {
  const at = words.findIndex(({ kind }) => kind === 'reason' || kind === 'affected' || kind === 'joiner')
  const isPicking = words[at]?.kind === 'affected' && picksSome(words.slice(0, at))
  return at < 0 || isPicking ? words : words.slice(0, at)
}

function reasonNamesSomeone(item: Token[]): boolean {
  const at = item.findIndex(({ kind }) => kind === 'affected')
  return (
    meaningsOf(item, 'reason').some(({ namesSomeone }) => namesSomeone) ||
    (at >= 0 && has(item.slice(at), 'mode', 'place', 'operator'))
  )
}

/** A reason may hold a list of its own, which is no part of this one. */
function itemsIn(list: Token[]): Token[][] {
  const isInBrackets = (at: number) =>
    list[lastIndexWhere(list, (word, index) => index < at && (word.kind === 'open' || word.kind === 'close'))]
      ?.kind === 'open'
  const opens = (word: Token, at: number) =>
    !isInBrackets(at) &&
    (isComma(word) || word.kind === 'semicolon') &&
    !carriesOn(list.slice(at)) &&
    !isSeparator(list[at - 1])
  const items = splitAt(list, opens)
  const endsList = (item: Token[], at: number) =>
    reasonNamesSomeone(item) &&
    !/^(?:semicolon|comma,and)/.test(items[at + 1]?.map(({ kind }) => kind).join() ?? '')
  const last = items.findIndex(endsList)
  return (last < 0 ? items : items.slice(0, last + 1)).map(withoutReason).filter((item) => item.some(saysWho))
}

const PLAIN: Kind[] = ['mode', 'lines', 'line', 'operator', 'place', 'only', 'condition']
const STAFF_OR_TRADE: Kind[] = [
  'otherTrade',
  'offices',
  'operating',
  'crew',
  'part',
  'unit',
  'remainingStaff',
  'everyoneElse',
  'otherCompany',
]

/** With no place or company beside them, these pick something that the reader cannot name. */
const QUALIFIERS: Kind[] = [
  'chatter',
  'local',
  'locally',
  'placeWord',
  'route',
  'with',
  'between',
  'start',
  'end',
  'band',
  'day',
]

type ItemRule = Rule & { verdict: Verdict; applies: (words: Token[], named: Named) => boolean }

/** The first that applies decides. An item that none applies to frees what it names. */
export const ITEM_RULES: ItemRule[] = [
  {
    name: 'an excluded item with words that are not understood',
    verdict: 'unread',
    applies: (words) =>
      words.some(
        (word) =>
          !isIdle(word) &&
          !isSeparator(word) &&
          !PLAIN.includes(word.kind) &&
          !STAFF_OR_TRADE.includes(word.kind),
      ),
    examples: {
      '24 ore escluse varie linee bus': 'unread',
      '24 ore esclusi i tram già in viaggio': 'unread',
    },
  },
  {
    name: 'excluded staff, or another trade',
    verdict: 'nothing',
    applies: (words) => has(words, ...STAFF_OR_TRADE),
    examples: {
      '24 ore escluse le officine della metro': 'nothing',
      '24 ore esclusi gli scuolabus': 'nothing',
    },
  },
  {
    name: 'an excluded item that may be only some of its mode',
    verdict: 'unread',
    applies: (words, named) => {
      if (has(words, 'condition') && !has(words, 'only')) return true
      if (namesPlaceOrCompany(named)) return false
      const isCountable = has(words, 'firms') || named.modeWords.some((entry) => entry.countable)
      return (
        has(words, ...QUALIFIERS) ||
        (isCountable && has(words, 'national', 'remark', 'linked', 'to', 'strike'))
      )
    },
    examples: { '24 ore esclusi i bus in partenza': 'unread', '24 ore esclusi i bus per le isole': 'unread' },
  },
  {
    name: 'an excluded part of a mode',
    verdict: 'nothing',
    applies: (words, named) =>
      isPartOfMode(named) ||
      named.modeWords.some((entry) => entry.network) ||
      (has(words, 'line') && named.modeWords.every((entry) => entry.vague)),
    examples: { '24 ore esclusa la linea 14': 'nothing', '24 ore esclusi i bus extraurbani': 'nothing' },
  },
]

function readItem(words: Token[], notice: Notice): Item {
  const read = namedIn(words, notice)
  // After "all transport", a bracket only gives examples.
  const isAll = has(words, 'every') && has(words, 'open') && read.modeWords[0]?.modes.length === MODES.length
  const named = isAll ? { ...read, modes: [...MODES], modeWords: [] } : read
  const rule = ITEM_RULES.find(({ applies }) => applies(words, named))
  notice.steps.push({ rule: rule?.name ?? 'an excluded item', tokens: words, made: rule?.verdict ?? 'frees' })
  return { ...named, words, verdict: rule?.verdict ?? 'frees' }
}

const isPlaceAlone = ({ words }: Item) => words.filter(saysWho).every(({ kind }) => kind === 'place')

/** In "i voli per Palermo e Venezia", Venice is excluded on the same terms as Palermo. */
function onTermsOf(previous: Item | undefined, item: Item, notice: Notice): Item {
  if (!previous || !isPlaceAlone(item)) return item
  const isListOfPlaces =
    namesPlace(previous) ||
    (previous.verdict === 'unread' && previous.modes.length > 0 && !has(item.words, 'placeWord'))
  if (!isListOfPlaces) return item
  const terms = previous.words.filter(({ kind }) => kind !== 'place')
  const isOwn = has(item.words, 'placeWord') && previous.operatorIds.length > 0
  return isOwn
    ? item
    : {
        ...namedIn([...terms, ...item.words], notice),
        words: [...terms, ...item.words],
        verdict: previous.verdict,
      }
}

/** Words after a mode that may be a place which the reader does not know: "le ferrovie della Valtellina". */
function mayEndInPlace({ words }: Item): boolean {
  const who = words.filter((word) => !isIdle(word) && !isSeparator(word))
  return (
    who[0]?.kind === 'mode' &&
    who.at(-1)!.kind === 'unknown' &&
    !has(words, 'condition', 'which', 'affected', 'with')
  )
}

/** A place after a list qualifies all of it, unless it follows another trade or belongs to a company. */
function withPlaceOf(next: Item, item: Item, notice: Notice): Item {
  if (namesPlace(item) || item.verdict !== 'frees' || has(next.words, 'otherTrade', 'semicolon')) return item
  const isLocal = operatorsWithIds(item.operatorIds).some(({ regionCodes }) => regionCodes.length > 0)
  if (isLocal || isPlaceAlone(next) || next.operatorIds.length > 0 !== item.operatorIds.length > 0)
    return item
  if (mayEndInPlace(next)) return { ...item, verdict: 'unread', words: [...item.words, ...next.words] }
  if (!namesPlace(next) || next.modes.length + next.operatorIds.length === 0) return item
  const words = [...item.words, ...next.words.filter(({ kind }) => kind === 'place')]
  return { ...namedIn(words, notice), words, verdict: 'frees' }
}

/** "I trasporti, aereo e marittimo" may spell out which, unless it says "all". */
const isSpeltOut = (item: Item, next: Item | undefined) =>
  item.modes.length === MODES.length &&
  !has(item.words, 'every') &&
  next?.words[0]!.kind === 'comma' &&
  next.modes.length > 0

function readItems(list: Token[], notice: Notice): Item[] {
  // Each item with the places that are listed after it.
  const groups: Item[][] = []
  for (const words of itemsIn(withNames(list, notice, true))) {
    const read = readItem(words, notice)
    const item = onTermsOf(groups.at(-1)?.at(-1), read, notice)
    if (item === read) groups.push([item])
    else groups.at(-1)!.push(item)
  }
  for (let at = groups.length - 2; at >= 0; at--)
    groups[at] = unique(
      groups[at]!.flatMap((item) => groups[at + 1]!.map((next) => withPlaceOf(next, item, notice))),
    )
  const items = groups.flat()
  return items.filter((item, at) => !isSpeltOut(item, items[at + 1]))
}

/** An item inside a clause about something else is about that too: "ferrovie dalle 9 alle 17, esclusa la Sardegna". */
function within(scope: Subject, item: Item): Item {
  if (item.verdict !== 'frees') return item
  if (item.modes.length + item.operatorIds.length === 0 && (scope.aside === 'otherTrade' || scope.isUnread))
    return { ...item, verdict: 'nothing' }
  const isOfScope = item.modes.length === 0 || scope.modes.length === 0 || intersects(item.modes, scope.modes)
  if (!isOfScope) return item
  return {
    ...item,
    ...(!namesPlace(item) &&
      namesPlace(scope) && { ...placesIn(scope), words: [...scope.words.filter(saysWho), ...item.words] }),
    modes: item.modes.length > 0 ? item.modes : scope.modes,
    operatorIds: item.operatorIds.length > 0 ? item.operatorIds : scope.operatorIds,
  }
}

/** "Esclusi i trasporti tranne il tpl": the second list takes some of the first back. */
function takenBack(items: Item[], others: Item[], clause: Token): Item[] {
  const isPlain = others.every((other) => other.verdict === 'frees' && !namesPlaceOrCompany(other))
  const modes = others.flatMap((other) => other.modes)
  return items.flatMap((item, at) => {
    const isMeant = intersects(item.modes, modes) || at === items.length - 1
    if (!isMeant) return item
    const left = without(item.modes.length > 0 ? item.modes : [...MODES], modes)
    const words = [...item.words, clause]
    return isPlain && left.length > 0
      ? { ...item, words, modes: left }
      : { ...item, words, verdict: 'unread' }
  })
}

/** `scope` is the subject of the clause that an exclusion stands in. A joining union's exclusion is only its own. */
export type Placed = ExclusionClause & { scope: Subject; isJoiners: boolean }

function itemsOf({ token, before, scope, isJoiners }: Placed, notice: Notice): Item[] {
  const [{ list } = { list: [] }] = meaningsOf([token], 'exclusion')
  const lead = withNames(before, notice)
  if (isJoiners) return []
  if (lead.some(isUnreadWord)) {
    notice.unread.push([...lead, token])
    return []
  }
  const own = readSubject(lead, notice)
  const items = readItems(list, notice).map((item) => within(own === EVERYONE ? scope : own, item))
  const isConfined = own.aside !== null || !own.isExact
  return isConfined && !namesPlace(items[0] ?? EVERYONE)
    ? items.map((item) => ({
        ...item,
        verdict: item.verdict === 'frees' && item.operatorIds.length === 0 ? 'nothing' : item.verdict,
      }))
    : items
}

function isNested({ token, before }: Placed, previous: Placed | undefined): boolean {
  if (!previous || has(before, 'and') || /[.;]/.test(token.source.slice(previous.token.end, token.start)))
    return false
  const isAdjacent = !/[,\d-]/.test(token.source.slice(previous.token.end, token.start))
  return meaningsOf([token], 'exclusion')[0]!.takesBack || isAdjacent
}

export type Excluded = { modes: Mode[]; targets: Target[]; text: string | null }

/** An exclusion never takes a named company's last mode, nor the company itself. */
function leavesNothing(item: Item, items: Item[], notice: Notice): boolean {
  const { trade } = notice
  if (isGeneral(notice) || namesPlace(item) || item.lineIds.length > 0) return false
  if (item.operatorIds.length > 0)
    return (
      !trade.namesOtherCompany &&
      !trade.sectorWide &&
      item.modes.length === 0 &&
      without(trade.operatorIds, item.operatorIds).length === 0
    )
  const freed = items.filter((other) => !namesPlaceOrCompany(other)).flatMap((other) => other.modes)
  return without(trade.modes, freed).length === 0
}

const wordsOf = ({ words }: Item) => words

/** `struck` are the modes that the text says elsewhere do strike. They outlast a wider exclusion. */
export function readExclusions(clauses: Placed[], struck: Mode[], notice: Notice): Excluded {
  const lists: Item[][] = []
  clauses.forEach((clause, at) => {
    const items = itemsOf(clause, notice)
    lists.push(
      isNested(clause, clauses[at - 1]) && lists.length > 0
        ? takenBack(lists.pop()!, items, clause.token)
        : items,
    )
  })
  const all = lists.flat()
  for (const item of all) if (item.verdict === 'unread') notice.unread.push(wordsOf(item))
  const freeing = all
    .filter((item) => item.verdict === 'frees' && (item.modes.length > 0 || namesPlaceOrCompany(item)))
    .map((item) => {
      const isWider = !namesPlaceOrCompany(item) && common(item.modes, struck).length < item.modes.length
      return isWider ? { ...item, modes: without(item.modes, struck) } : item
    })
  const applied = freeing.filter(
    (item) =>
      !leavesNothing(item, freeing, notice) &&
      (item.modes.length === 0 || intersects(item.modes, notice.trade.modes)),
  )
  return {
    modes: applied.filter((item) => !namesPlaceOrCompany(item)).flatMap((item) => item.modes),
    targets: applied.filter(namesPlaceOrCompany).map((item) => {
      const { modes, operatorIds, lineIds } = item
      return { modes, operatorIds, lineIds, ...placesIn(item) }
    }),
    text: applied.length > 0 ? quoteRuns(applied.map(wordsOf)) : null,
  }
}
