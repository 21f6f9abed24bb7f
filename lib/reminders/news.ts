// What has changed for this user since the last plan, and when they should hear of it.
import hash from '@emotion/hash'
import { memoByObject } from '@/lib/memo'
import type { Preferences } from '@/lib/storage/preferencesSchema'
import { DAY, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { travelSchema, type Travel, type Trip } from '@/lib/travel/model'
import { isScheduled } from '@/lib/travel/stoppages'
import type { Verdict } from '@/lib/travel/trips'
import { anchorOf, stoppageAt } from './anchors'
import type { Held, KnownStoppage, KnownTrip, Standing } from './model'
import { addsTo, nextRisk, risksOf } from './risks'
import { morningAfter, setsOff, type Due } from './times'
import { daysOf, everydayTravel, type Situation, type TripWatch, type Watch } from './watches'

export type StoppageChange = 'announced' | 'affects' | 'changed' | 'spared' | 'calledOff'

export type News = {
  /** Null for news that goes out at once. */
  fireAt: Instant | null
} & (
  | { kind: StoppageChange; watch: Watch; knew: Standing | null; trip?: undefined }
  | { kind: 'tripWorse' | 'tripBetter'; trip: TripWatch; watch?: undefined }
)

export type Review<Known> = { known: Known[]; news: News[] }

/** Held news that a phone missed by being off is still shown for this long. */
export const NEWS_KEEPS = DAY

/** A strike's later days are compared only as they come within this many. */
const DAYS_COMPARED = 7

export const basisOf = memoByObject((preferences: Preferences): string => {
  const travel = everydayTravel(preferences)
  const fields = Object.keys(travelSchema.shape).map((field) => travel[field as keyof Travel])
  const { defaultRemindersOn, earlyNoticeOn, onboarded } = preferences
  return hash(JSON.stringify([fields, defaultRemindersOn, earlyNoticeOn, onboarded]))
})

const isWaiting = <Knew>(held: Held<Knew> | undefined, now: Instant): held is NonNullable<Held<Knew>> =>
  (held?.fireAt ?? 0) > now

const stillKept = <Knew>(held: Held<Knew> | undefined, now: Instant) =>
  held && held.fireAt <= now && now < held.fireAt + NEWS_KEEPS ? held : null

const isLive = (standing: Standing | null): standing is Standing & { level: 'yours' | 'picked' } =>
  standing?.level === 'yours' || standing?.level === 'picked'

/** Null for a stoppage that the user is not waiting to hear about. */
function standingOf(watch: Watch, dues: Due[], knew: Standing | null, situation: Situation): Standing | null {
  const { stoppage, settings, isYours, switched, hasDefaults } = watch
  const { preferences, now } = situation
  if (!isScheduled(stoppage)) return knew && { ...knew, level: isLive(knew) ? 'calledOff' : knew.level }
  const isWatched =
    dues.length > 0 ||
    settings.some(({ kind }) => kind === 'custom' || kind === 'beforeStart') ||
    (hasDefaults && !settings.some(({ kind }) => kind === 'removed')) ||
    (isYours && preferences.earlyNoticeOn && switched !== false)
  if (!isWatched) {
    const wasTheirs = knew?.level === 'yours' || knew?.level === 'spared'
    return wasTheirs && !isYours ? { ...knew, level: 'spared' } : null
  }
  const days = daysOf(stoppage, everydayTravel(preferences), romeDay(now))
  return {
    level: isYours ? 'yours' : 'picked',
    risks: days.slice(0, DAYS_COMPARED).flatMap(({ services }) => services.flatMap(risksOf)),
    end: days.at(-1)?.end ?? now,
  }
}

function haveChanged(knew: Standing, standing: Standing, now: Instant): boolean {
  // A long strike's next day coming into view is no change.
  const seenTo = Math.max(...knew.risks.flatMap(({ spans }) => spans.map(({ end }) => end)))
  const inView =
    knew.end === standing.end && seenTo < knew.end - DAY
      ? standing.risks.filter(({ spans }) => spans.every(({ end }) => end <= seenTo))
      : standing.risks
  return addsTo(knew.risks, inView, now) || addsTo(standing.risks, knew.risks, now)
}

function changeOf(knew: Standing | null, standing: Standing, now: Instant): StoppageChange | null {
  const { level } = standing
  const isAhead = nextRisk(standing.risks, now) < Infinity
  if (level === 'calledOff') return isLive(knew) && knew.end > now ? 'calledOff' : null
  if (!knew) return isAhead ? 'announced' : null
  if (knew.level === 'yours' && level !== 'yours') return knew.end > now ? 'spared' : null
  if (knew.level === 'calledOff' || (level === 'yours' && knew.level !== 'yours'))
    return isAhead ? 'affects' : null
  if (!isLive(knew) || !haveChanged(knew, standing, now)) return null
  return isAhead ? 'changed' : 'spared'
}

/** A new strike needs no message of its own while its evening reminder is to come, or a morning one in time. */
function isWorthAnnouncing(watch: Watch, dues: Due[], begins: Instant, { preferences, now }: Situation) {
  if (watch.settings.length > 0) return false
  const isComing = ({ kind, day, fireAt }: Due) =>
    day === romeDay(begins) && fireAt > now && (kind === 'evening' || fireAt <= begins)
  return preferences.earlyNoticeOn || !dues.some(isComing)
}

export function reviewStoppage(
  watch: Watch,
  dues: Due[],
  before: KnownStoppage | undefined,
  situation: Situation,
): Review<KnownStoppage> {
  const { preferences, saved, now } = situation
  const waiting = isWaiting(before?.held, now) ? before.held : null
  const knew = waiting ? waiting.knew : (before?.standing ?? null)
  const standing = standingOf(watch, dues, knew, situation)
  const isUsersDoing = saved.basis !== basisOf(preferences) && !waiting
  if (!standing || (isUsersDoing && standing.level === 'spared' && isLive(knew)))
    return { known: [], news: [] }
  const known = (held: KnownStoppage['held']) => [{ ...anchorOf(watch.stoppage), standing, held }]

  const kind = changeOf(knew, standing, now)
  const begins = nextRisk([...standing.risks, ...(knew?.risks ?? [])], now)
  const isNews =
    kind === 'calledOff' ||
    (kind && !isUsersDoing && (kind !== 'announced' || isWorthAnnouncing(watch, dues, begins, situation)))
  if (kind && isNews) {
    const fireAt = kind === 'calledOff' ? null : morningAfter(situation, begins)
    return { known: known(fireAt === null ? null : { fireAt, knew }), news: [{ kind, watch, knew, fireAt }] }
  }
  const held = stillKept(before?.held, now)
  const heldKind = held && changeOf(held.knew, standing, now)
  return { known: known(held), news: heldKind ? [{ ...held, kind: heldKind, watch }] : [] }
}

const RISK: Record<Verdict, number> = { clear: 0, guaranteed: 1, delays: 2, mayStop: 3, atRisk: 4 }

export const tripKey = memoByObject((trip: Trip): string => hash(JSON.stringify(trip)))

/** A trip that has just been saved or edited has no `before`, and so no news. */
export function reviewTrip(
  trip: TripWatch,
  before: KnownTrip | undefined,
  situation: Situation,
): Review<KnownTrip> {
  const { strikes, now } = situation
  const { verdict, notices, day } = trip.status
  const noticeIds = notices.map(({ id }) => id)
  const known = (held: KnownTrip['held']) => [{ trip: tripKey(trip.trip), verdict, noticeIds, held }]
  const newsSince = (knew: Verdict, fireAt: Instant | null): News[] =>
    knew === verdict ? [] : [{ kind: RISK[verdict] > RISK[knew] ? 'tripWorse' : 'tripBetter', trip, fireAt }]

  const knew = isWaiting(before?.held, now) ? before.held.knew : (before?.verdict ?? verdict)
  if (knew === verdict) {
    const held = stillKept(before?.held, now)
    return { known: known(held), news: held ? newsSince(held.knew, held.fireAt) : [] }
  }
  const isCalledOff =
    knew === 'atRisk' &&
    stoppageAt({ key: '', noticeIds: before!.noticeIds.slice(0, 1) }, strikes)?.status === 'revoked'
  const fireAt = isCalledOff ? null : morningAfter(situation, setsOff(trip) ?? romeInstant(day))
  return { known: known(fireAt === null ? null : { fireAt, knew }), news: newsSince(knew, fireAt) }
}
