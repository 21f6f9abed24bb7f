// What has changed for this user since the last plan, and when they should hear of it.
import hash from '@emotion/hash'
import { memoByObject } from '@/lib/memo'
import type { Preferences } from '@/lib/storage/preferencesSchema'
import type { Strike } from '@/lib/strikes/model'
import { DAY, MINUTE, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { travelSchema, type Travel, type Trip } from '@/lib/travel/model'
import { allNotices, isScheduled, type Stoppage } from '@/lib/travel/stoppages'
import type { TripStatus } from '@/lib/travel/trips'
import { anchorOf, stoppageAt } from './anchors'
import type { KnownStoppage, KnownTrip, Standing } from './model'
import { addsTo, nextRisk, risksOf } from './risks'
import { morningAfter, setsOff, type Due } from './times'
import { daysOf, everydayTravel, type Situation, type TripWatch, type Watch } from './watches'

type StoppageChange = 'announced' | 'affects' | 'changed' | 'spared' | 'calledOff'

export type News = {
  /** Null for news that goes out at once. */
  fireAt: Instant | null
} & ({ kind: StoppageChange; stoppage: Stoppage; knew: Standing | null } | { kind: 'trip'; trip: TripWatch })

export type Review<Known> = { known: Known[]; news: News[] }

/** Held news that a phone missed by being off is still shown for this long. */
export const NEWS_KEEPS = DAY

/** A strike's later days are compared only as they come within this many. */
const DAYS_COMPARED = 7

const ONE_SYNC = 10 * MINUTE

export const basisOf = memoByObject((preferences: Preferences): string => {
  const travel = everydayTravel(preferences)
  const fields = Object.keys(travelSchema.shape).map((field) => travel[field as keyof Travel])
  const { defaultRemindersOn, earlyNoticeOn, onboarded } = preferences
  return hash(JSON.stringify([fields, defaultRemindersOn, earlyNoticeOn, onboarded]))
})

/** Whether a difference is only a new release's reading of notices that the calendar has not just changed. */
const isRereading = (notices: Strike[], { saved, readerVersion, now }: Situation) =>
  saved.readerVersion !== readerVersion &&
  notices.every(({ sourceUpdatedAt }) => Math.abs(now - Date.parse(sourceUpdatedAt)) > ONE_SYNC)

const stillWaiting = <Held extends { fireAt: Instant }>(held: Held | null | undefined, now: Instant) =>
  held && held.fireAt > now ? held : null

const stillKept = <Held extends { fireAt: Instant }>(held: Held | null | undefined, now: Instant) =>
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
function isWorthAnnouncing(
  { key }: Stoppage,
  dues: Due[],
  begins: Instant,
  { preferences, saved, now }: Situation,
) {
  const isSeen = saved.choices.some((choice) => choice.key === key)
  if (isSeen) return false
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
  const waiting = stillWaiting(before?.held, now)
  const knew = waiting ? waiting.knew : (before?.standing ?? null)
  const standing = standingOf(watch, dues, knew, situation)
  const { stoppage } = watch
  const isOwnDoing =
    !waiting && (saved.basis !== basisOf(preferences) || isRereading(allNotices(stoppage), situation))
  if (!standing || (isOwnDoing && standing.level === 'spared' && isLive(knew))) return { known: [], news: [] }
  const known = (held: KnownStoppage['held']) => [{ ...anchorOf(stoppage), standing, held }]

  const kind = changeOf(knew, standing, now)
  const begins = nextRisk([...standing.risks, ...(knew?.risks ?? [])], now)
  const isNews =
    kind === 'calledOff' ||
    (kind && !isOwnDoing && (kind !== 'announced' || isWorthAnnouncing(stoppage, dues, begins, situation)))
  if (kind && isNews) {
    const fireAt = kind === 'calledOff' ? null : morningAfter(situation, begins)
    return {
      known: known(fireAt === null ? null : { fireAt, knew }),
      news: [{ kind, stoppage, knew, fireAt }],
    }
  }
  const held = stillKept(before?.held, now)
  const heldKind = held && changeOf(held.knew, standing, now)
  return { known: known(held), news: heldKind ? [{ ...held, kind: heldKind, stoppage }] : [] }
}

const savedVerdict = ({ verdict, arriveBy }: TripStatus): Pick<KnownTrip, 'verdict' | 'caveat'> =>
  verdict === 'mayStop' ? { verdict: 'clear', caveat: verdict } : { verdict, caveat: String(arriveBy ?? '') }

export const tripKey = memoByObject((trip: Trip): string => hash(JSON.stringify(trip)))

/** A trip that has just been saved or edited has no `before`, and so no news. */
export function reviewTrip(
  trip: TripWatch,
  before: KnownTrip | undefined,
  situation: Situation,
): Review<KnownTrip> {
  const { strikes, now } = situation
  const { notices, day } = trip.status
  const current = savedVerdict(trip.status)
  const noticeIds = notices.map(({ id }) => id)
  const known = (held: KnownTrip['held']) => [{ trip: tripKey(trip.trip), ...current, noticeIds, held }]
  if (!before) return { known: known(null), news: [] }

  const told = stillWaiting(before.held, now) ?? { knew: before.verdict, caveat: before.caveat }
  const differs = ({ knew, caveat }: typeof told) => knew !== current.verdict || caveat !== current.caveat
  const stoppage = stoppageAt({ key: '', noticeIds: before.noticeIds.slice(0, 1) }, strikes)
  if (
    !differs(told) ||
    (!before.held && isRereading([...notices, ...(stoppage?.notices ?? [])], situation))
  ) {
    const held = stillKept(before.held, now)
    return {
      known: known(held),
      news: held && differs(held) ? [{ kind: 'trip', trip, fireAt: held.fireAt }] : [],
    }
  }
  const hadReminders = told.knew === 'atRisk' || told.caveat !== ''
  const calledOff: News[] =
    hadReminders && stoppage?.status === 'revoked'
      ? [{ kind: 'calledOff', stoppage, knew: null, fireAt: null }]
      : []
  const fireAt =
    calledOff.length > 0 ? null : morningAfter(situation, setsOff(trip.status) ?? romeInstant(day))
  return {
    known: known(fireAt === null ? null : { ...told, fireAt }),
    news: [{ kind: 'trip', trip, fireAt }, ...calledOff],
  }
}
