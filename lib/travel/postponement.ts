// The calendar postpones a strike by revoking its notices and adding others. Nothing in it ties the two.
import { intersects } from '@/lib/lists'
import { nameKey } from '@/lib/strikes/companyKeys'
import type { Strike } from '@/lib/strikes/model'
import { romeDay } from '@/lib/time/rome'

const DAYS_APART = 3

/** The calendar writes "Usb, Cub" or "Proclamante:Usb|Aderente:Cub". */
const unionsOf = (notices: Strike[]) =>
  notices.flatMap(({ unions }) => unions.split(/[,|]|\w+:/).map(nameKey)).filter(Boolean)

/** Whether the device first saw some notices at about the time that it saw the same union revoke others. */
export function cameWithRevocation(added: Strike[], revoked: Strike[]): boolean {
  const seenGoing = revoked.filter(({ revokedAt }) => revokedAt)
  if (seenGoing.length === 0 || added.some(({ addedAt }) => !addedAt)) return false
  const revokedOn = romeDay(Math.max(...seenGoing.map(({ revokedAt }) => Date.parse(revokedAt!))))
  const addedOn = romeDay(Math.min(...added.map(({ addedAt }) => Date.parse(addedAt!))))
  return (
    Math.abs(addedOn - revokedOn) <= DAYS_APART &&
    added.some(({ lastDay }) => lastDay >= revokedOn) &&
    intersects(unionsOf(added), unionsOf(seenGoing))
  )
}
