// The calendar postpones a strike by revoking its notices and adding others. Nothing in it ties the two.
import { intersects } from '@/lib/lists'
import { nameKey } from '@/lib/strikes/companyKeys'
import type { Strike } from '@/lib/strikes/model'
import { romeDay } from '@/lib/time/rome'

const DAYS_APART = 7

/** The calendar writes "Usb, Cub" or "Proclamante:Usb|Aderente:Cub". */
const unionsOf = ({ unions }: Strike) =>
  unions
    .split(/[,|]|\w+:/)
    .map(nameKey)
    .filter(Boolean)

/** Whether the device first saw a notice at about the time that it saw the same union revoke another. */
export function cameWithRevocation(added: Strike, revoked: Strike): boolean {
  if (!added.addedAt || !revoked.revokedAt) return false
  const revokedOn = romeDay(Date.parse(revoked.revokedAt))
  return (
    Math.abs(romeDay(Date.parse(added.addedAt)) - revokedOn) <= DAYS_APART &&
    added.lastDay >= revokedOn &&
    intersects(unionsOf(added), unionsOf(revoked))
  )
}
