// What is saved about a stoppage follows it through revocations, reissues and edits.
import type { Strike } from '@/lib/strikes/model'
import { isScheduled, stoppagesOf, stoppageWithNotice, type Stoppage } from '@/lib/travel/stoppages'
import type { Anchor } from './model'

export const anchorOf = ({ key, notices }: Stoppage): Anchor => ({
  key,
  noticeIds: notices.map(({ id }) => id),
})

/** Only its own notices can call it off: a revoked one that merely shares its key says nothing of it. */
export function stoppageAt({ key, noticeIds }: Anchor, strikes: readonly Strike[]): Stoppage | undefined {
  const found = noticeIds.flatMap((id) => stoppageWithNotice(strikes, id) ?? [])
  return [...stoppagesOf(strikes).filter((one) => one.key === key), ...found].find(isScheduled) ?? found[0]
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
