// Which changes to a stoppage this user should hear of, and when.
import hash from '@emotion/hash'
import type { Preferences } from '@/lib/storage/preferencesSchema'
import type { Strike } from '@/lib/strikes/model'
import { isRecordId } from '@/lib/strikes/notices'
import { DAY, MINUTE, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { travelSchema, type Travel } from '@/lib/travel/model'
import { allNotices, idsOf, type Stoppage } from '@/lib/travel/stoppages'
import { anchorOf } from './anchors'
import type { KnownStoppage, Standing } from './model'
import { nextRisk } from './risks'
import { changeOf, isLive, standingOf, type Change } from './standing'
import { morningAfter, type Due } from './times'
import { everydayTravel, type Situation, type TripWatch, type Watch } from './watches'

export type News = {
  /** Null for news that goes out at once. */
  fireAt: Instant | null
} & ((Change & { stoppage: Stoppage; knew: Standing | null }) | { kind: 'trip'; trip: TripWatch })

export type Review<Known> = { known: Known[]; news: News[] }

/** Held news that a phone missed by being off is still shown for this long. */
export const NEWS_KEEPS = DAY

export const ONE_SYNC = 10 * MINUTE

export function basisOf(preferences: Preferences): string {
  const travel = everydayTravel(preferences)
  const fields = Object.keys(travelSchema.shape).map((field) => travel[field as keyof Travel])
  const { defaultRemindersOn, earlyNoticeOn, onboarded } = preferences
  return hash(JSON.stringify([fields, defaultRemindersOn, earlyNoticeOn, onboarded, ...(travel.stays ?? [])]))
}

/** Whether some strikes come to light only through a new reader or the first register, and were not just added. */
export const isFoundByUpgrade = (notices: Strike[], { saved, sources, now }: Situation): boolean =>
  saved.sources !== sources &&
  notices.every(({ addedAt }) => !addedAt || Date.parse(addedAt) < now - ONE_SYNC)

/** When the calendar last changed one of some notices. 0 for records. */
export const lastEdit = (notices: Strike[]): Instant =>
  Math.max(
    0,
    ...notices.flatMap(({ id, sourceUpdatedAt }) => (isRecordId(id) ? [] : Date.parse(sourceUpdatedAt))),
  )

type Held = { fireAt: Instant } | null | undefined

export const stillWaiting = <One extends Held>(held: One, now: Instant) =>
  held && held.fireAt > now ? held : null

export const stillKept = <One extends Held>(held: One, now: Instant) =>
  held && held.fireAt <= now && now < held.fireAt + NEWS_KEEPS ? held : null

/** Format 2 did not note it, but "Early notice" told of every strike. */
export function wasTold({ told, held, noticeIds }: KnownStoppage, situation: Situation): boolean {
  const { preferences, saved, now } = situation
  const hasRung = saved.reminders.some(
    (one) => noticeIds.includes(one.strikeId) && Date.parse(one.fireAt) <= now,
  )
  return (
    (told ? told === 'yes' : preferences.earlyNoticeOn) || hasRung || (held !== null && held.fireAt <= now)
  )
}

/**
 * The calendar's edit of a notice is news to all. The register sharpens most strikes at some point, which is news
 * only to those who were told of them. What a new reader makes of the same notices is none.
 */
function isChangeNews(stoppage: Stoppage, before: KnownStoppage, isTold: boolean, situation: Situation) {
  const { editedAt = situation.now - ONE_SYNC, noticeIds } = before
  if (editedAt > 0 && lastEdit(allNotices(stoppage)) > editedAt) return true
  const hasRecords = [...noticeIds, ...idsOf(stoppage.notices)].some(isRecordId)
  return hasRecords ? isTold : situation.saved.sources === situation.sources
}

/** A strike needs no message of its own while its evening reminder is to come, or a morning one in time. */
function isWorthAnnouncing(
  { kind }: Change,
  watch: Watch,
  dues: Due[],
  begins: Instant,
  situation: Situation,
) {
  const { preferences, saved, now } = situation
  if (kind === 'spared' || saved.choices.some(({ key }) => key === watch.stoppage.key)) return false
  const isLate = !dues.some(
    (due) =>
      due.day === romeDay(begins) && due.fireAt > now && (due.kind === 'evening' || due.fireAt <= begins),
  )
  return kind === 'changed' ? isLate && watch.hasDefaults : isLate || preferences.earlyNoticeOn
}

export function reviewStoppage(
  watch: Watch,
  dues: Due[],
  before: KnownStoppage | undefined,
  situation: Situation,
): Review<KnownStoppage> {
  const { preferences, saved, now } = situation
  const { stoppage } = watch
  const waiting = stillWaiting(before?.held, now)
  const knew = waiting ? waiting.knew : (before?.standing ?? null)
  const standing = standingOf(watch, dues, knew, situation)
  if (!standing) return { known: [], news: [] }
  const isTold = watch.settings.length > 0 || (before !== undefined && wasTold(before, situation))
  const records = stoppage.notices.every(({ id }) => isRecordId(id)) ? stoppage.notices : undefined
  const editedAt = records ? 0 : lastEdit(allNotices(stoppage))
  const known = (held: KnownStoppage['held'], told = before?.told ?? 'no') => [
    { ...anchorOf(stoppage), standing, held, told: isTold ? 'yes' : told, editedAt, records },
  ]
  const tell = (change: Change, knew: Standing | null): Review<KnownStoppage> => {
    const begins = nextRisk([...standing.risks, ...(knew?.risks ?? [])], now)
    const fireAt = change.kind === 'calledOff' ? null : morningAfter(situation, begins)
    const news = [{ ...change, stoppage, knew, fireAt }]
    return { known: fireAt === null ? known(null, 'yes') : known({ fireAt, knew }), news }
  }

  // What an upgrade kept back is announced when the calendar next speaks of it.
  const isOwed = !isTold && before?.told === 'owed' && editedAt > before.editedAt! && isLive(standing)
  const change = changeOf(isOwed ? null : knew, standing, stoppage, situation)
  if (change?.kind === 'calledOff' || (change?.kind === 'unlisted' && isTold)) return tell(change, knew)
  if (change && (waiting || saved.basis === basisOf(preferences))) {
    if (change.kind !== 'announced' && (waiting || isChangeNews(stoppage, before!, isTold, situation)))
      return tell(change, knew)
    if (isLive(standing) && isWorthAnnouncing(change, watch, dues, nextRisk(standing.risks, now), situation))
      return waiting || !isFoundByUpgrade(stoppage.notices, situation)
        ? tell({ kind: 'announced' }, null)
        : { known: known(null, 'owed'), news: [] }
  }
  // Someone who was not told that it is off must not hear that it is on again.
  if (change && !isLive(standing)) return { known: [], news: [] }
  const held = stillKept(before?.held, now)
  const missed = held && changeOf(held.knew, standing, stoppage, situation)
  return { known: known(held), news: missed ? [{ ...missed, ...held, stoppage }] : [] }
}
