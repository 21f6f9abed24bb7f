import { unique } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'
import { mapInSteps, type Steps } from '@/lib/steps'
import { hoursOf } from '@/lib/strikes/hours'
import type { Strike } from '@/lib/strikes/model'
import { dayFrom, type Day } from '@/lib/time/days'
import { safeLink } from './noticeLinks'
import { readArea } from './places'
import type { CalendarRow } from './rows'
import { MAX_TEXT_LENGTH, parseText, readText } from './text'
import { readTrade } from './trade'

const withPlainSpaces = (text: string) => text.trim().replace(/[^\S\n]+/g, ' ')

/** One oversized field must not fill the phone's storage. The official notice has the whole of it. */
export const bounded = (text: string) =>
  text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}…` : withPlainSpaces(text)

/** A mistyped year must still give dates that can be written and saved. */
const onCalendar = (day: Day) => Math.min(Math.max(day, 0), LAST_DAY)
const LAST_DAY = dayFrom(9990, 1, 1)

function unionsOf(published: string): string {
  if (!/[:|\n]/.test(published)) return published
  const names = published.split(/proclamante:|aderente:|[|,\n]/i).map((name) => name.trim())
  return unique(names.filter(Boolean)).join(', ')
}

/** The provider's cleaning leaves a bracket at the end of some texts. */
const withoutStrayBracket = (text: string) => (text.includes('[') ? text : text.replace(/\]/g, ''))

/** Null for a row of another trade. */
export function readRow(row: CalendarRow, parse = parseText) {
  const companyName = bounded(row.azienda)
  const area = readArea(bounded(row.ambito_geografico))
  const trade = readTrade(row.settore, companyName, area)
  if (!trade) return null
  const days = { first: onCalendar(row.first), last: onCalendar(row.last) }
  const noticeText = bounded(withoutStrayBracket(row.modalita ?? ''))
  const text = readText(parse(noticeText), { trade, area, days })
  if (trade.needsText && text.modes.length === 0) return null
  return { companyName, area, trade, days, noticeText, text }
}

export function rowToStrike(row: CalendarRow, readAt: string, parse = parseText): Strike | null {
  const reading = readRow(row, parse)
  if (!reading) return null
  const { companyName, area, trade, days, noticeText, text } = reading
  return {
    id: row.id,
    sector: trade.sector,
    companyName,
    companyId: trade.operatorIds[0] ?? null,
    unions: unionsOf(bounded(row.sindacato ?? '')),
    scope: area.scope,
    regionCodes: area.regionCodes,
    provinceCodes: area.provinceCodes,
    ...hoursOf(text.services, days),
    status: row.revocato ? 'revoked' : 'scheduled',
    revokedAt: null,
    noticeUrl: safeLink(row.dettagli_link),
    announcedAt: null,
    sourceUpdatedAt: readAt,
    modes: text.modes,
    noticeText,
    placeNames: area.placeNames,
    unplaced: area.unplaced,
    operatorIds: trade.operatorIds,
    companies: trade.companies,
    unreadText: text.unreadText,
    namesOtherCompany: trade.namesOtherCompany,
    sectorWide: trade.sectorWide,
    companyIsPhrase: trade.sectorWide,
    mainline: trade.mainline,
    indirect: trade.indirect && !text.namesCrew,
    limitedTo: text.limitedTo,
    limit: text.limit,
    exclusionText: text.exclusionText,
    exclusions: text.exclusions,
  }
}

/** Notices that stop no passenger service are left out. */
export function* rowsToStrikes(rows: CalendarRow[], readAt: string): Steps<Strike[]> {
  // Half the notices of a file repeat another's wording.
  const parse = memoByKey(parseText)
  const strikes = yield* mapInSteps(rows, (row) => rowToStrike(row, readAt, parse))
  return strikes.filter((strike) => strike !== null)
}
