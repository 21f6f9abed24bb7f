// What a notice's exclusions free, each within the clause that it stands in.
import { MODES, type Mode } from '@/constants/modes'
import { operatorsWithIds } from '@/constants/operators'
import { common, intersects, without } from '@/lib/lists'
import type { Target } from '@/lib/strikes/model'
import type { ExclusionClause } from '../clauses'
import { readItems, type Item } from './items'
import { withNames } from '../subjects/naming'
import { isGeneralNotice, type Notice } from '../notice'
import { EVERYONE, isUnreadWord, readSubject, type ClauseSubject } from '../subjects'
import { namesPlace, namesPlaceOrCompany, placesIn } from '../subjects/targets'
import { has, meaningsOf, saysWho, type Token } from '../tokens'

/** An item inside a clause about something else is about that too: "ferrovie dalle 9 alle 17, esclusa la Sardegna". */
function within(scope: ClauseSubject, item: Item): Item {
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
export type Placed = ExclusionClause & { scope: ClauseSubject; isJoiners: boolean }

function itemsOf({ token, before, scope, isJoiners }: Placed, notice: Notice): Item[] {
  if (isJoiners) return []
  const lead = withNames(before, notice)
  if (lead.some(isUnreadWord)) {
    notice.unread.push([...lead, token])
    return []
  }
  // An aside on who is included does not say whom the exclusion is about.
  const own = has(lead, 'include') ? EVERYONE : readSubject(lead, notice)
  const { list } = meaningsOf([token], 'exclusion')[0]!
  const items = readItems(list, notice).map((item) => within(own === EVERYONE ? scope : own, item))
  // "Per la sanità è escluso il trasporto aereo" frees no whole mode.
  const isConfined = own.aside !== null || !own.isExact
  return items.filter((item) => !isConfined || item.verdict !== 'frees' || namesPlaceOrCompany(item))
}

function isNested({ token, before }: Placed, previous: Placed | undefined): boolean {
  if (!previous || has(before, 'and') || /[.;]/.test(token.source.slice(previous.token.end, token.start)))
    return false
  const isAdjacent = !/[,\d-]/.test(token.source.slice(previous.token.end, token.start))
  return meaningsOf([token], 'exclusion')[0]!.takesBack || isAdjacent
}

export type Excluded = { modes: Mode[]; targets: Target[]; words: Token[][] }

/** An exclusion never takes a named company's last mode, nor the company itself. */
function leavesNothing(item: Item, items: Item[], notice: Notice): boolean {
  const { trade } = notice
  if (isGeneralNotice(notice) || namesPlace(item) || item.lineIds.length > 0) return false
  if (item.operatorIds.length > 0)
    return (
      !trade.namesOtherCompany &&
      !trade.sectorWide &&
      item.modes.length === 0 &&
      without(trade.operatorIds, item.operatorIds).length === 0
    )
  const freed = items.filter((other) => !namesPlaceOrCompany(other)).flatMap((other) => other.modes)
  const modesByCompany = [
    trade.modes,
    ...operatorsWithIds(trade.operatorIds).map(({ modes }) => common(modes, trade.modes)),
  ]
  return modesByCompany.some((modes) => intersects(modes, item.modes) && without(modes, freed).length === 0)
}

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
  for (const item of all) if (item.verdict === 'unread') notice.unread.push(item.words)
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
    words: applied.map(({ words }) => words),
  }
}
