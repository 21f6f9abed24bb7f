// What is saved about a stoppage follows it through revocations, reissues and edits.
import { memoByObject } from '@/lib/memo'
import type { Strike } from '@/lib/strikes/model'
import { allNotices, isScheduled, stoppagesOf, type Stoppage } from '@/lib/travel/stoppages'
import type { Anchor } from './model'

export const anchorOf = ({ key, notices }: Stoppage): Anchor => ({
  key,
  noticeIds: notices.map(({ id }) => id),
})

const indexOf = memoByObject((strikes: readonly Strike[]) => {
  const all = stoppagesOf(strikes)
  return {
    byKey: new Map(all.map((stoppage) => [stoppage.key, stoppage])),
    byNotice: new Map(all.flatMap((stoppage) => allNotices(stoppage).map(({ id }) => [id, stoppage]))),
  }
})

export function stoppageAt({ key, noticeIds }: Anchor, strikes: readonly Strike[]): Stoppage | undefined {
  const { byKey, byNotice } = indexOf(strikes)
  const found = [byKey.get(key), ...noticeIds.map((id) => byNotice.get(id))].flatMap((one) => one ?? [])
  return found.find(isScheduled) ?? found[0]
}

/** Saved items by their stoppage. Those whose stoppage is not in the feed are under `undefined`. */
export function byStoppage<Item extends Anchor>(
  items: readonly Item[],
  strikes: readonly Strike[],
): Map<Stoppage | undefined, Item[]> {
  const groups = new Map<Stoppage | undefined, Item[]>()
  for (const item of items) {
    const stoppage = stoppageAt(item, strikes)
    groups.set(stoppage, [...(groups.get(stoppage) ?? []), item])
  }
  return groups
}
