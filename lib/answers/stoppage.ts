// What a stoppage's own screen says.
import { AIRPORTS } from '@/constants/airports'
import { isFollowable, operatorsWithIds } from '@/constants/operators'
import { unique, without } from '@/lib/lists'
import { holdsProvince, regionOf } from '@/lib/strikes/area'
import { companyName, stopsOthers } from '@/lib/strikes/companyKeys'
import { dayRuns, type DayRun } from '@/lib/strikes/dayRuns'
import { lanesExtent } from '@/lib/strikes/laneDays'
import { modesOf, withModes, type Lane } from '@/lib/strikes/lanes'
import { MODES, type Mode, type Span, type Strike, type Target } from '@/lib/strikes/model'
import { isShortNotice } from '@/lib/strikes/notices'
import { holdsServices } from '@/lib/strikes/services'
import { lastEnd } from '@/lib/strikes/spans'
import { parseDay, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { concernOf, isYours, lanesIn } from '@/lib/travel/concern'
import { madeByAll } from '@/lib/travel/freed'
import type { Travel } from '@/lib/travel/model'
import { keptOnBy } from '@/lib/travel/overlaps'
import { inLeadOrder } from '@/lib/travel/serviceOrder'
import { isScheduled, limitedNotice, stoppagesBetween, type Stoppage } from '@/lib/travel/stoppages'
import type { AdviceQuestion } from './advice'
import { registerFacts } from './registerFacts'
import { windowNotesOf, type WindowNote } from './windowNotes'

export type Timeline = { modes: Mode[]; runs: DayRun[]; goesOnUntil: Day | null; notes: WindowNote[] }

/** An edge of a strike. Hours that nobody published have no time. */
export type Bound = { day: Day; at: Instant | null; inWords: boolean }

export type StoppageAnswer = ReturnType<typeof answerStoppage>

function timelineOf(lanes: Lane[], today: Day): Timeline {
  const { runs, goesOnUntil } = dayRuns(lanes, today)
  return { modes: modesOf(lanes), runs, goesOnUntil, notes: windowNotesOf(lanes, runs) }
}

/** What is left of some lanes once the user's own are taken out. */
const besides = (all: Lane[], own: Lane[]) =>
  all.flatMap((lane) => {
    const isOwn = (mode: Mode) =>
      own.some(
        ({ service, covers }) =>
          service === lane.service &&
          covers.modes.includes(mode) &&
          holdsServices(covers, lane.covers, mode) &&
          covers.provinceCodes.join() === lane.covers.provinceCodes.join(),
      )
    const modes = lane.covers.modes.filter((mode) => !isOwn(mode))
    return modes.length > 0 ? withModes(lane, modes) : []
  })

function boundsOf(lanes: Lane[], notice: Strike): { start: Bound; end: Bound } {
  const spans = lanes.flatMap(({ service }) => service.spans)
  const { start, end } =
    spans.length > 0
      ? lanesExtent(lanes)
      : { start: Date.parse(notice.startAt), end: Date.parse(notice.endAt) }
  const first = spans.filter((span) => span.start === start)
  const last = spans.filter((span) => lastEnd(span) === end)
  const published = (at: Instant, atEdge: Span[]) =>
    atEdge.length === 0 || atEdge.some(({ known }) => known) ? at : null
  return {
    start: {
      day: romeDay(start),
      at: published(start, first),
      inWords: first.some((one) => one.fromServiceStart),
    },
    end: { day: romeDay(end - 1), at: published(end, last), inWords: last.some((one) => one.toServiceEnd) },
  }
}

/** What every notice excludes. */
function excludedBy({ notices }: Stoppage, own: Lane[]): { modes: Mode[]; targets: Target[] } {
  const [first] = notices
  // Where ships are excluded, the user's boats on a lake or the lagoon still strike with local transport.
  const struck = [...notices.flatMap(({ modes }) => modes), ...modesOf(own)]
  const stopping = notices.filter(({ modes }) => modes.length > 0)
  return {
    modes: first.sector === 'general' ? without(MODES, struck) : [],
    targets: madeByAll(first.exclusions, stopping),
  }
}

const isStruck = (mode: Mode, during: Stoppage, strikes: readonly Strike[], travel: Travel, now: Instant) =>
  stoppagesBetween(strikes, during.firstDay, during.lastDay, now)
    .filter(isScheduled)
    .filter((other) => other.notices[0].scope === 'national' || isYours(concernOf(other, travel)))
    .some(({ notices }) => notices.some(({ modes, indirect }) => !indirect && modes.includes(mode)))

function adviceQuestion(own: Lane[], notice: Strike, { regionCodes }: Travel): AdviceQuestion {
  const isNear = (code: string) =>
    holdsProvince(notice, code) && (notice.scope !== 'national' || regionCodes.includes(regionOf(code)))
  const airports = AIRPORTS.filter((airport) =>
    [airport.provinceCode, airport.cityProvinceCode].some((code) => code && isNear(code)),
  )
  const companies = own.flatMap(({ covers }) => covers.companies)
  const isForAnyone = notice.sectorWide || notice.indirect || companies.some(stopsOthers)
  return {
    modes: modesOf(own),
    operatorIds: isForAnyone ? [] : unique(companies.flatMap(({ operatorId }) => operatorId ?? [])),
    airportCodes: airports.map(({ code }) => code),
    longDistance: null,
  }
}

export function answerStoppage(stoppage: Stoppage, strikes: readonly Strike[], travel: Travel, now: Instant) {
  const { notices } = stoppage
  const today = romeDay(now)
  const concern = concernOf(stoppage, travel)
  const all = inLeadOrder(lanesIn(stoppage), { towns: [], modes: [] })
  const own = concern?.lanes ?? all
  const rest = besides(all, own)
  const notice = own[0]?.strike ?? notices[0]
  const { start, end } = boundsOf(own, notice)
  const hasEnded = now >= (end.at ?? romeInstant(end.day + 1))
  const companies = notice.sectorWide ? [] : notices.flatMap((one) => one.companies)
  const excluded = excludedBy(stoppage, own)
  const linked = [notice, ...notices].find(({ noticeUrl }) => noticeUrl)
  const [announced] = notices.flatMap(({ announcedAt }) => announcedAt ?? []).sort()
  return {
    /** The notice that gives its name and place. */
    notice,
    status: isScheduled(stoppage) && hasEnded ? ('ended' as const) : stoppage.status,
    hasBegun: now >= (start.at ?? romeInstant(start.day)),
    level: concern?.level ?? 'elsewhere',
    miss: concern ? concern.miss : ('notARide' as const),
    modes: modesOf([...own, ...all]),
    isFollowed: concern?.isFollowed ?? false,
    link: linked ? { id: linked.id, noticeUrl: linked.noticeUrl! } : null,
    announcedOn: announced ? parseDay(announced.slice(0, 10)) : null,
    isShortNotice: notices.every(isShortNotice),
    register: registerFacts(stoppage, notice),
    limited: limitedNotice(stoppage),
    /** The user's own services, or all of them where it has none of theirs. */
    own: timelineOf(own, today),
    others: rest.length > 0 ? timelineOf(rest, today) : null,
    start,
    end,
    excluded,
    /** The excluded types that another strike stops on its days. */
    struckAnyway: excluded.modes.filter((mode) => isStruck(mode, stoppage, strikes, travel, now)),
    unread: unique(notices.flatMap(({ unreadText }) => unreadText ?? [])),
    /** A notice of another strike that stops the same service, when this one is called off. */
    keptOnBy: isScheduled(stoppage) ? null : (keptOnBy(stoppage, strikes, travel)[0]?.notices[0].id ?? null),
    newDate: stoppage.newDate,
    advice: isScheduled(stoppage) && !hasEnded && own.length > 0 ? adviceQuestion(own, notice, travel) : null,
    followableIds: operatorsWithIds(unique(notices.flatMap(({ operatorIds }) => operatorIds)))
      .filter(isFollowable)
      .map(({ id }) => id),
    /** The names that "Not my transport" mutes. None for a general or sector-wide strike. */
    mutableNames: unique(companies.map(companyName)),
  }
}
