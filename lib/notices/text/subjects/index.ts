// Whom a clause's hours are for.
import type { Network } from '@/constants/modes'
import { unique } from '@/lib/lists'
import { isGeneralNotice, type Notice } from '../notice'
import { quoteRuns } from '../quoting'
import {
  EVERYWHERE,
  isPartOfMode,
  modesMeant,
  namedIn,
  namesPlaceOrCompany,
  placesIn,
  type Named,
} from './targets'
import { has, isComma, isSeparator, meaningsOf, saysWho, splitAt, type Kind, type Token } from '../tokens'

export type ClauseSubject = Named & {
  words: Token[]
  label: string | null
  network: Network | null
  /** Those who run no passenger service. */
  aside: 'offices' | 'otherTrade' | null
  /** Some of its words were not understood. */
  isUnread: boolean
  /** It is all of the services that it names and no others, so its hours replace the notice's general ones. */
  isExact: boolean
}

export const EVERYONE: ClauseSubject = {
  ...EVERYWHERE,
  modes: [],
  operatorIds: [],
  lineIds: [],
  modeWords: [],
  words: [],
  label: null,
  network: null,
  aside: null,
  isUnread: false,
  isExact: true,
}

export const isUnreadWord = ({ kind }: Token): boolean =>
  kind === 'unknown' || kind === 'misfit' || kind === 'letter'

const namesSomeoneAside = ({ meaning }: Token) => meaning.kind === 'reason' && meaning.namesSomeone

const LABEL_LEAD: Kind[] = ['neutral', 'staff', 'only', 'linked', 'placeWord', 'ofThe']

/** A label starts and ends on a word that says something. */
function labelOf(words: Token[]): string | null {
  const tells = (word: Token) => saysWho(word) || word.kind === 'joiner'
  let start = words.findIndex(tells)
  if (start < 0) return null
  const end = words.findLastIndex(tells)
  while (start > 0 && LABEL_LEAD.includes(words[start - 1]!.kind)) start--
  while (words[start]!.kind === 'ofThe') start++
  // A subject on both sides of its hours is quoted in two parts.
  return quoteRuns([words.slice(start, end + 1)], ' ')
}

function asideOf(item: Token[]): ClauseSubject['aside'] {
  if (has(item, 'otherTrade')) return 'otherTrade'
  return has(item, 'offices') && !has(item, 'operating') ? 'offices' : null
}

/** An item that names nothing known may be any service: "metro e Pincopallo". */
const mayBeAnything = (item: Token[]) =>
  has(item, 'unknown', 'otherCompany', 'unit', 'everyoneElse') &&
  !has(item, 'mode', 'lines', 'operator', 'place')

/** A limit holds for a list only if it holds for each of its items. */
function widened(named: Named, items: Token[][]): Named {
  if (items.length < 2) return named
  // After a dash, such words only say which part of the item before them is meant.
  if (items.some((item, at) => mayBeAnything(item) && (at === 0 || !has(item.slice(0, 1), 'dash', 'slash'))))
    return { ...named, ...EVERYONE, modeWords: named.modeWords }
  const listed = splitAt(items.flat(), ({ kind }) => kind === 'and')
  const some = (test: (item: Token[]) => boolean) => listed.length > 1 && listed.some(test)
  const isCompanyAlone = (item: Token[]) => has(item, 'operator') && !has(item, 'mode', 'lines')
  return {
    ...(some((item) => has(item, 'operator') && !has(item, 'place')) ? EVERYWHERE : placesIn(named)),
    modeWords: named.modeWords,
    modes: some(isCompanyAlone) ? [] : named.modes,
    operatorIds:
      some((item) => !has(item, 'operator') && has(item, 'mode', 'place')) &&
      !has(listed.at(-1)!, 'operator') &&
      some(isCompanyAlone)
        ? []
        : named.operatorIds,
    lineIds: some((item) => !has(item, 'lines')) ? [] : named.lineIds,
  }
}

const limitsOf = ({ modes, operatorIds, lineIds, regionCodes }: Named) =>
  modes.length + operatorIds.length + lineIds.length + regionCodes.length

/** "Autobus urbani" are buses, where "servizio urbano e metropolitana" is a list. */
function modesOfItems(items: Token[][], named: Named): Named {
  const entries = items.flatMap((item) => {
    const own = meaningsOf(item, 'mode').map(({ entry }) => entry)
    const isQualified = has(item, 'lines') || own.some((entry) => !entry.network && entry.modes.length <= 3)
    return isQualified ? own.filter((entry) => entry.network) : []
  })
  const listed = named.modeWords.filter((entry) => !entries.includes(entry))
  return entries.length > 0 ? { ...named, modes: modesMeant(listed) } : named
}

/** In "extraurbano e metropolitana" the network is one item's, and so no limit. A metro is always urban. */
function networkOf({ modeWords, modes }: Named): Network | null {
  const networks = unique(modeWords.flatMap((entry) => entry.network ?? []))
  const [only = null] = networks
  return networks.length === 1 && (only === 'urban' || !modes.includes('metro')) ? only : null
}

/** Urban and interurban services together are all that a company runs. */
const isEveryNetwork = ({ modeWords }: Named) =>
  modeWords.every((entry) => entry.network) &&
  modeWords.some((entry) => entry.network === 'urban') &&
  modeWords.some((entry) => entry.network === 'interurban')

/** Whether all of a list's items run no passenger service. A general strike's unknown ones are other trades too. */
function asideOfAll(items: Token[][], notice: Notice): ClauseSubject['aside'] {
  const runsService = (word: Token) =>
    saysWho(word) && word.kind !== 'place' && !(word.kind === 'unknown' && isGeneralNotice(notice))
  return items.some((item) => !asideOf(item) && item.some(runsService))
    ? null
    : (items.map(asideOf).find(Boolean) ?? null)
}

/** Words that start with an unknown one and end at a comma may be a remark, whatever else they name. */
function opensWithRemark(words: Token[]): boolean {
  const first = words.findIndex(saysWho)
  return words[first]?.kind === 'unknown' && has(words.slice(first), 'comma')
}

/** Whether a list is of those who run no service, and which of its items count. */
function sortedOut(items: Token[][], isOpen: boolean, followsAnd: boolean, notice: Notice) {
  const words = items.flat()
  // In a company's strike, hours drop out only if all the words about another trade are understood.
  // So do the offices' after an "and", which may go on with the hours before it.
  const mayBeRemark = has(words, 'otherTrade') || (followsAnd && has(words, 'offices'))
  if (!isGeneralNotice(notice) && mayBeRemark && words.some(isUnreadWord))
    return { aside: null, counted: items }
  const aside = isOpen ? null : asideOfAll(items, notice)
  return { aside, counted: aside ? items : items.filter((item) => !asideOf(item)) }
}

/** A part that is added to its whole is no limit: "trasporto marittimo e portuale". */
function namesOnlyPart(items: Token[][], named: Named, notice: Notice): boolean {
  const isPart = (words: Token[], some: Named) =>
    has(words, 'part', 'unit', 'crew', 'otherCompany') || isPartOfMode(some)
  if (!isPart(items.flat(), named)) return false
  if (items[1]?.[0]!.kind !== 'and' || namesPlaceOrCompany(named)) return true
  const first = namedIn(items[0]!, notice)
  return isPart(items[0]!, first) || first.modes.length < Math.max(named.modes.length, 1)
}

export function readSubject(words: Token[], notice: Notice): ClauseSubject {
  if (!words.some((word) => saysWho(word) || word.kind === 'joiner' || namesSomeoneAside(word)))
    return EVERYONE
  const all = splitAt(words, isComma).filter((item) => item.some(saysWho))
  const isOpen = has(words, 'include', 'misfit') || opensWithRemark(words)
  const { aside, counted } = sortedOut(all, isOpen, words[0]!.kind === 'and', notice)
  const named = modesOfItems(counted, namedIn(counted.flat(), notice))
  const target = isOpen ? { ...EVERYONE, modeWords: named.modeWords } : widened(named, counted)
  const isUnread = counted.flat().some(isUnreadWord) || words.some(namesSomeoneAside)
  const isPart = has(words, 'joiner') || namesOnlyPart(counted, named, notice)
  return {
    ...target,
    modes: isEveryNetwork(target) && !isGeneralNotice(notice) ? [] : target.modes,
    words,
    label: labelOf(words),
    network: target.modes.length > 0 ? networkOf(target) : null,
    aside,
    isUnread,
    isExact: !isUnread && !isOpen && !isPart && limitsOf(target) === limitsOf(named),
  }
}

/** It singles out no mode, line, company or place. */
export const isWide = (subject: ClauseSubject): boolean =>
  subject.modes.length === 0 && !namesPlaceOrCompany(subject)

/** The runs of words, between marks, that hold one which was not understood. */
export const unreadIn = (words: Token[]): Token[][] =>
  splitAt(words, (word) => isSeparator(word) && word.kind !== 'and' && word.kind !== 'slash').filter((run) =>
    run.some(isUnreadWord),
  )
