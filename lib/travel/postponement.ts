// The calendar postpones a strike by revoking its notices and adding others. Nothing in it ties the two.
import { intersects } from '@/lib/lists'
import type { Strike } from '@/lib/strikes/model'
import { unionKeys } from '@/lib/strikes/unions'
import { romeDay } from '@/lib/time/rome'

const DAYS_APART = 7

/** Whether the device first saw a notice at about the time that it saw the same union revoke another. */
export function cameWithRevocation(added: Strike, revoked: Strike): boolean {
  if (!added.addedAt || !revoked.revokedAt) return false
  const revokedOn = romeDay(Date.parse(revoked.revokedAt))
  return (
    Math.abs(romeDay(Date.parse(added.addedAt)) - revokedOn) <= DAYS_APART &&
    added.lastDay >= revokedOn &&
    intersects(unionKeys(added.unions), unionKeys(revoked.unions))
  )
}
