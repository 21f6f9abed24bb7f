// A company's or a sector's notice, and what its records add to it.
import { common, indexBy, intersects, sortedBy, unique } from '@/lib/lists'
import { holdsArea } from '@/lib/strikes/area'
import { daysOf, wholeSpan } from '@/lib/strikes/hours'
import type { Service, Span, Strike } from '@/lib/strikes/model'
import { dayInterval, extentOf, isWholeDays } from '@/lib/strikes/spans'
import { HOUR, MINUTE } from '@/lib/time/days'
import { madeByAll } from '@/lib/travel/freed'
import { isScheduled } from '@/lib/travel/stoppages'
import { excluding, limited, withServices } from './bounds'
import { companyClues, isInSameArea, namesAllOf, sharesCompany, sharesDay, sharesUnion } from './matching'
import type { RecordStrike } from './model'

const isWithin = (inner: Strike, outer: Strike) =>
  Date.parse(outer.startAt) - MINUTE <= Date.parse(inner.startAt) &&
  Date.parse(inner.endAt) <= Date.parse(outer.endAt) + MINUTE

/** Another union's record is a strike of its own, unless the notice already says all that it does. */
const addsNothing = (record: Strike, notice: Strike) =>
  isScheduled(record)
    ? isScheduled(notice) &&
      !notice.limitedTo &&
      (record.indirect || !notice.indirect) &&
      isWithin(record, notice)
    : !isScheduled(notice)

/** Finds the notices that a record belongs to. */
export function noticeFinder(notices: readonly Strike[]): (record: RecordStrike) => Strike[] {
  const byClue = indexBy(notices, (notice) => [
    ...companyClues(notice),
    ...notice.modes.map((mode) => `${notice.sectorWide} ${mode}`),
  ])
  return (record) => {
    const isOnItsDay = (notice: Strike) => sharesDay(record, notice) && intersects(record.modes, notice.modes)
    const near = (clues: string[]) =>
      unique(unique(clues).flatMap((clue) => byClue.get(clue)?.filter(isOnItsDay) ?? []))
    const ofModes = (sectorWide: boolean) => record.modes.map((mode) => `${sectorWide} ${mode}`)
    const alike = near([...companyClues(record), ...ofModes(true)])
    const isOwn = (notice: Strike) => sharesUnion(record, notice) && isInSameArea(record, notice)
    const own = alike.filter((notice) => isOwn(notice) && sharesCompany(record, notice))
    // A union may call two groups of a company's staff out on one day, each for its own hours.
    const hasItsHours = (notice: Strike) => isWithin(record, notice) && isWithin(notice, record)
    if (own.some(hasItsHours)) return own.filter((notice) => hasItsHours(notice) || !notice.hoursKnown)
    if (own.length > 0) return own
    // One file may list the companies where the other says "the sector".
    const ofSector = (record.sectorWide ? near(ofModes(false)) : alike).filter(
      (notice) =>
        notice.sectorWide !== record.sectorWide && notice.indirect === record.indirect && isOwn(notice),
    )
    if (ofSector.length > 0) return ofSector
    return alike.filter(
      (one) => sharesCompany(record, one) && addsNothing(record, one) && isInSameArea(record, one),
    )
  }
}

/** The clock hours that a record has on days that the notice lacks. */
function withOtherDays(notice: Strike, record: Strike): Strike {
  if (notice.firstDay <= record.firstDay && record.lastDay <= notice.lastDay) return notice
  const own = dayInterval(notice.firstDay, notice.lastDay)
  const outside = (span: Span) =>
    [
      { ...span, end: Math.min(span.end, own.start), toServiceEnd: false },
      { ...span, start: Math.max(span.start, own.end), fromServiceStart: false },
    ].filter(({ start, end }) => end - start > MINUTE)
  const services = notice.services.map((service) => {
    const added = record.services
      .filter(({ modes }) => intersects(modes, service.modes))
      .flatMap(({ spans }) => spans.filter((span) => span.known && span.days === 1 && !isWholeDays(span)))
      .flatMap(outside)
    return { ...service, spans: sortedBy([...service.spans, ...added], ({ start }) => [start]) }
  })
  return withServices(notice, services)
}

const isBareRanges = (text: string) => !/[a-z]/i.test(text.replace(/\b(?:d?alle(?: ore)?|e)\b/gi, ''))

const LONGEST_WINDOW = 4 * HOUR

/** Two short ranges with a gap between them, the other way round. */
function insideOut(service: Service): Service {
  const [[span], [gap]] = [service.spans, service.windows]
  if (!span || !gap || service.spans.length + service.windows.length > 2 || span.days > 1) return service
  const windows = [
    { ...gap, start: span.start, end: gap.start },
    { ...gap, start: gap.end, end: span.end },
  ]
  const { start, end } = extentOf(windows)
  const day = wholeSpan(daysOf(windows))
  const areShort = windows.every((one) => one.end - one.start <= LONGEST_WINDOW)
  return areShort && day.start < start && end < day.end ? { ...service, spans: [day], windows } : service
}

/** What all of a notice's live records say counts as the notice's own words would. */
function narrowedBy(notice: Strike, records: [RecordStrike, ...RecordStrike[]]): Strike {
  const [first] = records
  const all = (test: (record: RecordStrike) => unknown) => records.every(test)
  let strike = notice
  if (isBareRanges(notice.noticeText) && all(({ noticeText }) => /^24 ORE/i.test(noticeText)))
    strike = withServices(strike, strike.services.map(insideOut))
  if (all(({ order }) => order))
    strike = { ...strike, order: all(({ order }) => order === 'postpones') ? 'postpones' : 'shortens' }
  if (strike.order === 'postpones') strike = { ...strike, indirect: true }
  // Records for only some of its companies or places say nothing of the others.
  if (!namesAllOf(records, notice) || !records.some((record) => holdsArea(record, notice))) return strike
  if (all(({ limitedTo }) => limitedTo === first.limitedTo)) strike = limited(strike, first)
  if (all(({ exclusionText }) => exclusionText))
    strike = excluding(strike, {
      exclusionText: first.exclusionText,
      exclusions: madeByAll(first.exclusions, records),
      excludedModes: records.map(({ excludedModes }) => excludedModes).reduce(common),
    })
  return all(({ indirect }) => indirect) ? { ...strike, indirect: true } : strike
}

/** Another union's record never narrows a notice, and keeps its own union's from doing so. */
export function completed(notice: Strike, records: RecordStrike[], mayNarrow: boolean): Strike {
  const live = records.filter(isScheduled)
  const [first, ...rest] = live
  if (!first || !isScheduled(notice)) return notice
  const strike = live.reduce(withOtherDays, notice)
  return mayNarrow && live.every((record) => sharesUnion(record, notice))
    ? narrowedBy(strike, [first, ...rest])
    : strike
}
