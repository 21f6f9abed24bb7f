// What has changed for a dated trip since the last plan.
import hash from '@emotion/hash'
import { isRecordId } from '@/lib/strikes/notices'
import { romeInstant } from '@/lib/time/rome'
import type { Trip } from '@/lib/travel/model'
import { idsOf, stoppageWithNotice } from '@/lib/travel/stoppages'
import type { KnownTrip, Outcome } from './model'
import { isFoundByUpgrade, lastEdit, ONE_SYNC, stillKept, stillWaiting, type News, type Review } from './news'
import { morningAfter, setsOff } from './times'
import { needsReminding, type Situation, type TripWatch } from './watches'

export const NO_STRIKE: Outcome = { verdict: 'clear', arriveBy: null }

export const tripKey = (trip: Trip): string => hash(JSON.stringify(trip))

/** A trip that has just been saved or edited has no `before`, and so no news. */
export function reviewTrip(
  trip: TripWatch,
  before: KnownTrip | undefined,
  situation: Situation,
): Review<KnownTrip> {
  const { strikes, saved, sources, now } = situation
  const { notices, day, verdict, arriveBy } = trip.status
  const noticeIds = notices.map(({ id }) => id)
  const known = (held: KnownTrip['held'], isOwed = false) => [
    { trip: tripKey(trip.trip), outcome: { verdict, arriveBy }, noticeIds, held, isOwed },
  ]
  if (!before) return { known: known(null), news: [] }

  const knew = stillWaiting(before.held, now)?.knew ?? before.outcome
  const differs = (outcome: Outcome) => outcome.verdict !== verdict || outcome.arriveBy !== arriveBy
  const isKeptBack = before.isOwed
    ? String(noticeIds) === String(before.noticeIds)
    : before.noticeIds.length === 0 && !before.held && isFoundByUpgrade(notices, situation)
  if (isKeptBack) return { known: known(null, needsReminding(trip.status)), news: [] }
  const stoppage = stoppageWithNotice(strikes, before.noticeIds[0] ?? '')
  const behind = [...notices, ...(stoppage?.notices ?? [])]
  const isRereading =
    saved.sources !== sources &&
    !before.held &&
    lastEdit(behind) < now - ONE_SYNC &&
    !idsOf(behind).some(isRecordId)
  if (isRereading || (!differs(knew) && !before.isOwed)) {
    const held = stillKept(before.held, now)
    return {
      known: known(held),
      news: held && differs(held.knew) ? [{ kind: 'trip', trip, fireAt: held.fireAt }] : [],
    }
  }
  const calledOff: News[] =
    needsReminding(knew) && stoppage?.status === 'revoked'
      ? [{ kind: 'calledOff', stoppage, knew: null, fireAt: null }]
      : []
  const fireAt =
    calledOff.length > 0 ? null : morningAfter(situation, setsOff(trip.status) ?? romeInstant(day))
  const heard = before.isOwed ? NO_STRIKE : knew
  return {
    known: known(fireAt === null ? null : { knew: heard, fireAt }),
    news: [{ kind: 'trip', trip, fireAt }, ...calledOff],
  }
}
