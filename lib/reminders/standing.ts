// How a stoppage stands for this user, and how that differs from what they knew.
import { linesWithIds } from '@/constants/metroLines'
import { without } from '@/lib/lists'
import { DAY } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { isScheduled, stoppagesBetween, stoppageWithNotice, type Stoppage } from '@/lib/travel/stoppages'
import type { Risks, Standing } from './model'
import { beyond, nextRisk, risksOf, servicesAdded } from './risks'
import type { Due } from './times'
import { daysOf, everydayTravel, watchOf, type Situation, type Watch } from './watches'

/** A strike's later days are compared only as they come within this many. */
const DAYS_COMPARED = 7

export const isLive = (standing: Standing | null): standing is Standing & { level: 'yours' | 'picked' } =>
  standing?.level === 'yours' || standing?.level === 'picked'

function hoursOf(stoppage: Stoppage, { preferences, now }: Situation) {
  const days = daysOf(stoppage, everydayTravel(preferences), romeDay(now))
  const risks = days.slice(0, DAYS_COMPARED).flatMap(({ services }) => services.flatMap(risksOf))
  return { risks, end: days.at(-1)?.end ?? now }
}

/** Null for a stoppage that the user is not waiting to hear about. */
export function standingOf(
  watch: Watch,
  dues: Due[],
  knew: Standing | null,
  situation: Situation,
): Standing | null {
  const { stoppage, settings, isYours, switched, hasDefaults } = watch
  const isListed = stoppageWithNotice(situation.strikes, stoppage.notices[0].id) === stoppage
  if (!isListed || !isScheduled(stoppage))
    return isLive(knew) ? { ...knew, level: isListed ? 'calledOff' : 'unlisted' } : knew
  const isWatched =
    dues.length > 0 ||
    settings.some(({ kind }) => kind === 'custom' || kind === 'beforeStart') ||
    (hasDefaults && !settings.some(({ kind }) => kind === 'removed')) ||
    (isYours && situation.preferences.earlyNoticeOn && switched !== false)
  if (isWatched) return { level: isYours ? 'yours' : 'picked', ...hoursOf(stoppage, situation) }
  const wasTheirs = knew?.level === 'yours' || knew?.level === 'spared'
  return wasTheirs && !isYours ? { ...knew, level: 'spared' } : null
}

/** What the user's other strikes stop anyway. "Trains" may be another company's, unless all of them strike. */
const stoppedAnyway = (stoppage: Stoppage, situation: Situation): Risks[] =>
  stoppagesBetween(situation.strikes, stoppage.firstDay, stoppage.lastDay, situation.now)
    .filter((other) => other !== stoppage && watchOf(other, [], situation.preferences).isYours)
    .flatMap((other) => {
      const isWhole = other.notices.every(({ sectorWide, scope }) => sectorWide && scope === 'national')
      return hoursOf(other, situation).risks.filter(
        ({ service }) => isWhole || linesWithIds([service]).length > 0,
      )
    })

export type Change = {
  kind: 'announced' | 'affects' | 'changed' | 'spared' | 'calledOff' | 'unlisted'
  /** The lines and types whose hours are new. */
  changed?: string[]
  /** Those of them that the strike no longer stops. */
  lifted?: string[]
}

function changeOfHours(
  knew: Standing,
  standing: Standing,
  stoppage: Stoppage,
  situation: Situation,
): Change | null {
  const { now } = situation
  // A long strike's next day coming into view is no change.
  const seenTo = Math.max(...knew.risks.flatMap(({ spans }) => spans.map(({ end }) => end)))
  const inView =
    knew.end === standing.end && seenTo < knew.end - DAY
      ? standing.risks.filter(({ spans }) => spans.every(({ end }) => end <= seenTo))
      : standing.risks
  const differing = (anyway: Risks[]) => [
    ...servicesAdded(beyond(knew.risks, anyway), beyond(inView, anyway), now),
    ...servicesAdded(beyond(standing.risks, anyway), beyond(knew.risks, anyway), now),
  ]
  const changed = differing([]).length > 0 ? differing(stoppedAnyway(stoppage, situation)) : []
  if (changed.length === 0) return null
  const [was, is] = [servicesAdded([], knew.risks, now), servicesAdded([], standing.risks, now)]
  // "The metro" that becomes "line C" is not lifted.
  const lifted = without(is, was).length > 0 ? [] : without(was, is)
  return is.length > 0 ? { kind: 'changed', changed, lifted } : { kind: 'spared' }
}

export function changeOf(
  knew: Standing | null,
  standing: Standing,
  stoppage: Stoppage,
  situation: Situation,
): Change | null {
  const { now } = situation
  const { level } = standing
  const isAhead = nextRisk(standing.risks, now) < Infinity
  if (level === 'calledOff' || level === 'unlisted')
    return isLive(knew) && knew.end > now ? { kind: level } : null
  if (!knew) return isAhead ? { kind: 'announced' } : null
  if (knew.level === 'yours' && level !== 'yours') return knew.end > now ? { kind: 'spared' } : null
  const wasOff = knew.level === 'calledOff' || knew.level === 'unlisted'
  if (wasOff || (level === 'yours' && knew.level !== 'yours')) return isAhead ? { kind: 'affects' } : null
  return isLive(knew) ? changeOfHours(knew, standing, stoppage, situation) : null
}
