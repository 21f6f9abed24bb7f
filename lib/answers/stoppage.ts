// What a stoppage's own screen says.
import { AIRPORTS } from '@/constants/airports'
import { isFollowable, operatorsWithIds } from '@/constants/operators'
import { unique, without } from '@/lib/lists'
import { holdsProvince, regionOf } from '@/lib/strikes/area'
import { companyName, stopsOthers } from '@/lib/strikes/companyKeys'
import { dayRuns, type DayRun } from '@/lib/strikes/dayRuns'
import { lanesExtent } from '@/lib/strikes/laneDays'
import { modesOf, narrowed, type Lane } from '@/lib/strikes/lanes'
import { MODES, type Mode, type Span, type Strike, type Target } from '@/lib/strikes/model'
import { isShortNotice } from '@/lib/strikes/notices'
import { holdsServices } from '@/lib/strikes/services'
import { lastEnd } from '@/lib/strikes/spans'
import { parseDay, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import { concernOf, isYours, lanesIn, type Level, type Miss } from '@/lib/travel/concern'
import { madeByAll } from '@/lib/travel/freed'
import type { Travel } from '@/lib/travel/model'
import { keptOnBy } from '@/lib/travel/overlaps'
import { inLeadOrder } from '@/lib/travel/serviceOrder'
import { isScheduled, limitedNotice, stoppagesBetween, type Stoppage } from '@/lib/travel/stoppages'
import type { AdviceQuestion } from './advice'
import { registerFacts, type RegisterFacts } from './registerFacts'
import { windowNotesOf, type WindowNote } from './windowNotes'

export type Timeline = { modes: Mode[]; runs: DayRun[]; goesOnUntil: Day | null; notes: WindowNote[] }

/** An edge of a strike. Hours that nobody published have no time. */
export type Bound = { day: Day; at: Instant | null; inWords: boolean }

export type StoppageAnswer = {
  /** The notice that gives its name and place. */
  notice: Strike
  status: Strike['status'] | 'ended'
  hasBegun: boolean
  level: Level
  miss: Miss | null
  modes: Mode[]
  /** It stops a trip or something followed. */
  isFollowed: boolean
  /** The notice whose official page opens, if any has one. */
  link: { id: string; noticeUrl: string } | null
  announcedOn: Day | null
  isShortNotice: boolean
  register: RegisterFacts
  limited: Strike | null
  /** The user's own services, or all of them where it has none of theirs. */
  own: Timeline
  others: Timeline | null
  start: Bound
  end: Bound
  /** What every notice excludes. */
  excluded: { modes: Mode[]; targets: Target[]; quotes: string[] }
  /** The types that a general strike excludes, and that another strike stops on its days. */
  struckAnyway: Mode[]
  /** The notices' words that were not understood. */
  unread: string[]
  /** A notice of another strike that stops the same service, when this one is called off. */
  keptOnBy: string | null
  newDate: Stoppage['newDate']
  /** What to ask for advice on: the user's own types, while the strike is still to come or under way. */
  advice: AdviceQuestion | null
  followableIds: string[]
  /** The names that "Not my transport" mutes. None for a general or sector-wide strike. */
  mutableNames: string[]
}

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
    return modes.length > 0 ? narrowed(lane, { modes }) : []
  })

function boundsOf(lanes: Lane[], notice: Strike): Pick<StoppageAnswer, 'start' | 'end'> {
  const spans = lanes.flatMap(({ service }) => service.spans)
  const { start, end } =
    spans.length > 0
      ? lanesExtent(lanes)
      : { start: Date.parse(notice.startAt), end: Date.parse(notice.endAt) }
  const bound = (day: Day, at: Instant, atEdge: Span[], inWords: (span: Span) => boolean): Bound => ({
    day,
    at: atEdge.length === 0 || atEdge.some(({ known }) => known) ? at : null,
    inWords: atEdge.some(inWords),
  })
  return {
    start: bound(
      romeDay(start),
      start,
      spans.filter((span) => span.start === start),
      (span) => span.fromServiceStart,
    ),
    end: bound(
      romeDay(end - 1),
      end,
      spans.filter((span) => lastEnd(span) === end),
      (span) => span.toServiceEnd,
    ),
  }
}

function excludedBy({ notices }: Stoppage, own: Lane[]): StoppageAnswer['excluded'] {
  const [first] = notices
  const struck = notices.flatMap(({ modes }) => modes)
  const stopping = notices.filter(({ modes }) => modes.length > 0)
  // Where ships are excluded, the user's boats on a lake or the lagoon still strike with local transport.
  const modes = first.sector === 'general' ? without(MODES, [...struck, ...modesOf(own)]) : []
  const targets = madeByAll(first.exclusions, stopping)
  // The words are quoted only where no other notice takes back some of them.
  const holdsWhole = ({ modes: own, exclusions }: Strike) =>
    struck.every((mode) => own.includes(mode)) && exclusions.length === targets.length
  // The types of a general strike are already said in a line of their own.
  const isQuoted =
    notices.every(({ exclusionText }) => exclusionText) && (modes.length === 0 || targets.length > 0)
  const quotes = isQuoted ? notices.filter(holdsWhole) : []
  return { modes, targets, quotes: unique(quotes.map(({ exclusionText }) => exclusionText!)) }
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

export function answerStoppage(
  stoppage: Stoppage,
  strikes: readonly Strike[],
  travel: Travel,
  now: Instant,
): StoppageAnswer {
  const { notices } = stoppage
  const today = romeDay(now)
  const concern = concernOf(stoppage, travel)
  const all = inLeadOrder(lanesIn(stoppage), { ...travel, regionCodes: [], towns: [] })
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
    notice,
    status: isScheduled(stoppage) && hasEnded ? 'ended' : stoppage.status,
    hasBegun: now >= (start.at ?? romeInstant(start.day)),
    level: concern?.level ?? 'elsewhere',
    miss: concern ? concern.miss : 'notARide',
    modes: modesOf([...own, ...all]),
    isFollowed: concern?.isFollowed ?? false,
    link: linked ? { id: linked.id, noticeUrl: linked.noticeUrl! } : null,
    announcedOn: announced ? parseDay(announced.slice(0, 10)) : null,
    isShortNotice: notices.every(isShortNotice),
    register: registerFacts(stoppage, notice),
    limited: limitedNotice(stoppage),
    own: timelineOf(own, today),
    others: rest.length > 0 ? timelineOf(rest, today) : null,
    start,
    end,
    excluded,
    struckAnyway: excluded.modes.filter((mode) => isStruck(mode, stoppage, strikes, travel, now)),
    unread: unique(notices.flatMap(({ unreadText }) => unreadText ?? [])),
    keptOnBy: isScheduled(stoppage) ? null : (keptOnBy(stoppage, strikes, travel)[0]?.notices[0].id ?? null),
    newDate: stoppage.newDate,
    advice: isScheduled(stoppage) && !hasEnded && own.length > 0 ? adviceQuestion(own, notice, travel) : null,
    followableIds: operatorsWithIds(unique(notices.flatMap(({ operatorIds }) => operatorIds)))
      .filter(isFollowable)
      .map(({ id }) => id),
    mutableNames: unique(companies.map(companyName)),
  }
}
