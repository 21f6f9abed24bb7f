// The items of an exclusion. Each is a clause of its own, and one that is not understood frees nothing.
import { MODES } from '@/constants/modes'
import { operatorsWithIds } from '@/constants/operators'
import { common, intersects, unique, without } from '@/lib/lists'
import { setOf } from '../words/lexicon'
import { withNames } from '../subjects/naming'
import type { Notice } from '../notice'
import { isPartOfMode, namedIn, namesPlace, namesPlaceOrCompany, type Named } from '../subjects/targets'
import {
  has,
  isComma,
  isIdle,
  isSeparator,
  meaningsOf,
  quote,
  saysWho,
  splitAt,
  wordBefore,
  type Kind,
  type Rule,
  type Token,
} from '../tokens'
import { AND_FREIGHT, ARTICLES, IN_PLACE, NAMED_FIRM } from '../words/vocabulary'

/** An item is unread, or names staff or services that the app does not tell apart, or frees its target. */
type Verdict = 'unread' | 'nothing' | 'frees'
export type Item = Named & { words: Token[]; verdict: Verdict }

const firstWord = (words: Token[]) => words.find((word) => !isSeparator(word) && word.kind !== 'neutral')

const articles = setOf(ARTICLES)
const inPlace = setOf(IN_PLACE)

const fillerBefore = (item: Token[]) => wordBefore(item.find((word) => !isSeparator(word))!)

const NARROWING: Kind[] = ['only', 'condition', 'which', 'not', 'colon']
const NEW_ITEM: Kind[] = ['mode', 'otherTrade', 'unknown']

/** "Tpl - Atac" and "Gtt - Torino" say which, where "Gtt Torino - Atac" and "Roma - regione Molise" are lists. */
const isDashedList = (previous: Token[], rest: Token[]) =>
  has(splitAt(rest, isSeparator)[0]!, 'operator', 'otherCompany')
    ? has(previous, 'place', 'operator', 'unknown')
    : firstWord(rest)?.kind === 'placeWord' && has(previous, 'place')

/** "…, ma solo a Roma" and "… - regione Sardegna" carry on the item before them. */
function carriesOn(rest: Token[], previous: Token[]): boolean {
  const first = firstWord(rest)
  if (first && NARROWING.includes(first.kind)) return true
  if (rest[0]!.kind === 'comma' && has(previous, 'some') && !has(previous, 'mode')) return true
  if (/^,[ (]*(?:di|presso) /i.test(quote(rest))) return true
  const isFor = first?.kind === 'for' && rest[0]!.kind !== 'and'
  if (isFor && has(rest.slice(0, 4), 'firms')) return true
  const who = rest.find(saysWho)
  return (
    (isFor || (rest[0]!.kind === 'dash' && !isDashedList(previous, rest))) &&
    who !== undefined &&
    !NEW_ITEM.includes(who.kind)
  )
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
    list.slice(0, at).findLast(({ kind }) => kind === 'open' || kind === 'close')?.kind === 'open'
  const opens = (word: Token, at: number) =>
    !isInBrackets(at) &&
    (isComma(word) || word.kind === 'semicolon') &&
    !carriesOn(list.slice(at), splitAt(list.slice(0, at), isSeparator).at(-1)!) &&
    !isSeparator(list[at - 1])
  const items = splitAt(list, opens)
  const resumes = ([first, second]: Token[] = []) =>
    first?.kind === 'semicolon' || (first?.kind === 'comma' && second?.kind === 'and')
  const last = items.findIndex((item, at) => reasonNamesSomeone(item) && !resumes(items[at + 1]))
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

/** "La ferrovia Roma-Viterbo" is not every train of those provinces. */
const isOneRailway = (words: Token[], named: Named) =>
  namesPlace(named) &&
  named.modes.join() === 'train' &&
  words.some(({ key }) => key === 'ferrovia' || key === 'linea')

/** "La Società Trasporti Brindisi" is not all transport there. */
const isOneFirm = (words: Token[], named: Named) =>
  named.operatorIds.length === 0 &&
  namesPlace(named) &&
  NAMED_FIRM.test(`${fillerBefore(words)} ${quote(words)}`)

/** "Il tpl, cioè i bus" is only the buses. */
function asSpeltOut(words: Token[], named: Named): Named {
  const at = words.findIndex(({ kind }) => kind === 'colon' || kind === 'open')
  const listed = at < 0 ? [] : meaningsOf(words.slice(at), 'mode').flatMap(({ entry }) => entry.modes)
  return intersects(named.modes, listed) ? { ...named, modes: common(named.modes, listed) } : named
}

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
      const isPlural = has(words, 'firms') || named.modeWords.some((entry) => entry.countable)
      return (
        has(words, ...QUALIFIERS) ||
        (isPlural && has(words, 'national', 'remark', 'linked', 'to', 'strike', 'arrangement'))
      )
    },
    examples: { '24 ore esclusi i bus in partenza': 'unread', '24 ore esclusi i bus per le isole': 'unread' },
  },
  {
    name: 'an excluded firm that is not known',
    verdict: 'unread',
    applies: isOneFirm,
    examples: {
      '24 ore esclusa la società trasporti roma': 'unread',
    },
  },
  {
    name: 'an excluded part of a mode',
    verdict: 'nothing',
    applies: (words, named) =>
      isPartOfMode(named) ||
      named.modeWords.some((entry) => entry.network) ||
      (has(words, 'line') && named.modeWords.every((entry) => entry.vague)) ||
      isOneRailway(words, named),
    examples: { '24 ore esclusa la linea 14': 'nothing', '24 ore esclusi i bus extraurbani': 'nothing' },
  },
]

function readItem(words: Token[], notice: Notice): Item {
  const named = asSpeltOut(words, namedIn(words, notice))
  const rule = ITEM_RULES.find(({ applies }) => applies(words, named))
  notice.steps.push({ rule: rule?.name ?? 'an excluded item', tokens: words, made: rule?.verdict ?? 'frees' })
  return { ...named, words, verdict: rule?.verdict ?? 'frees' }
}

const namesOnlyPlaces = (words: Token[]) => words.filter(saysWho).every(({ kind }) => kind === 'place')
const isPlaceAlone = ({ words }: Item) => namesOnlyPlaces(words)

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
  if (isLocal || firstWho(next) === 'place' || next.operatorIds.length > 0 !== item.operatorIds.length > 0)
    return item
  if (mayEndInPlace(next)) return { ...item, verdict: 'unread', words: [...item.words, ...next.words] }
  if (!namesPlace(next) || next.modes.length + next.operatorIds.length === 0) return item
  const words = [...item.words, ...next.words.filter(({ kind }) => kind === 'place')]
  return { ...namedIn(words, notice), words, verdict: 'frees' }
}

/** "I trasporti, aereo e marittimo" may spell out which, unless it says "all". */
function isSpeltOut(item: Item, next: Item | undefined): boolean {
  if (!next || next.modes.length === 0 || has(item.words, 'every')) return false
  const [link] = next.words
  return next.words.some(({ key }) => key === 'ovvero')
    ? without(next.modes, item.modes).length === 0
    : item.modes.length === MODES.length && link!.kind !== 'and'
}

const isCountable = ({ modeWords }: Item) => modeWords.some((entry) => entry.countable)
const firstWho = ({ words }: Item) => words.find(saysWho)!.kind
const firstPlaces = ({ words }: Item) => words.filter(({ kind }) => kind === 'place')
const sharing = (item: Item, other: Item): Item => ({
  ...item,
  verdict: other.verdict,
  words: [...other.words, ...item.words],
})

/** Words before one item's mode hold for the next, unless that has an article: "varie aziende del tpl e delle ferrovie". */
function underHeadOf(previous: Item | undefined, item: Item, notice: Notice): Item {
  if (!previous || previous.modes.length === 0 || firstWho(previous) === 'mode' || item.verdict !== 'frees')
    return item
  if (item.modes.length === 0 || namesPlaceOrCompany(item)) return item
  if (previous.verdict === 'frees') {
    const words = firstWho(previous) === 'place' ? [...firstPlaces(previous), ...item.words] : item.words
    return { ...namedIn(words, notice), words, verdict: 'frees' }
  }
  return articles.has(fillerBefore(item.words)) || has(item.words, 'semicolon')
    ? item
    : sharing(item, previous)
}

/** Words after the last of some vehicles may hold for all: "bus e treni già in viaggio". */
function withEndOf(next: Item, item: Item): Item {
  if (AND_FREIGHT.test(quote(next.words))) return { ...item, verdict: 'unread' }
  const isShared =
    item.verdict === 'frees' && next.verdict !== 'frees' && firstWho(next) === 'mode' && !namesPlace(item)
  return isShared && isCountable(item) && isCountable(next) ? sharing(item, next) : item
}

/** A place between commas says where: "il tpl, in Sardegna", or "per la Sardegna, il tpl". */
function saysWhere(first: Token[], second: Token[]): boolean {
  if (second[0]!.kind !== 'comma' || has(first, 'place') === has(second, 'place')) return false
  if (namesOnlyPlaces(second)) {
    const isOwnItem = !has(first, 'mode') && second[1]!.kind === 'placeWord' && fillerBefore(second) === ''
    return !isOwnItem && !articles.has(fillerBefore(second))
  }
  return namesOnlyPlaces(first) && (has(first, 'for', 'only') || inPlace.has(fillerBefore(first)))
}

function withPlacesJoined(items: Token[][]): Token[][] {
  const joined: Token[][] = []
  for (const words of items) {
    if (joined.length > 0 && saysWhere(joined.at(-1)!, words)) joined.push([...joined.pop()!, ...words])
    else joined.push(words)
  }
  return joined
}

export function readItems(list: Token[], notice: Notice): Item[] {
  // Each item with the places that are listed after it.
  const groups: Item[][] = []
  for (const words of withPlacesJoined(itemsIn(withNames(list, notice, true)))) {
    const [previous, read] = [groups.at(-1)?.at(-1), readItem(words, notice)]
    const listed = onTermsOf(previous, read, notice)
    if (listed === read) groups.push([underHeadOf(previous, read, notice)])
    else groups.at(-1)!.push(listed)
  }
  for (let at = groups.length - 2; at >= 0; at--) {
    const next = groups[at + 1]!
    groups[at] = unique(
      groups[at]!.flatMap((item) => next.map((one) => withPlaceOf(one, withEndOf(one, item), notice))),
    )
  }
  const items = groups.flat()
  return items.filter((item, at) => !isSpeltOut(item, items[at + 1]))
}
