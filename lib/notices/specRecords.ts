// A JSON array in the specification's own Strike shape: accepted or refused whole, and taken as given.
import * as z from 'zod'
import { operatorWithId } from '@/constants/operators'
import { PROVINCES } from '@/constants/regions'
import { unique } from '@/lib/lists'
import { MODES, recordSchema, type Mode, type Strike, type StrikeRecord } from '@/lib/strikes/model'
import { parseMinutes } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { FeedError } from './feedError'
import { safeLink } from './noticeLinks'
import { readCompaniesOf } from './trade'
import { dailyWindow } from './text/hours/statedWindows'

const recordsSchema = () =>
  z.array(
    recordSchema.refine(({ startAt, endAt }) => Date.parse(startAt) < Date.parse(endAt), {
      path: ['endAt'],
      error: 'must be after startAt',
    }),
  )

/** A record's `companyId`, when the table has it, says who an unknown name is. */
function whoStrikes(record: StrikeRecord, modes: Mode[]) {
  const named = readCompaniesOf(record.companyName, modes, record)
  const given = operatorWithId(record.companyId)
  const isGiven = given && named.companies.every(({ operatorId }) => operatorId === null)
  const companies = isGiven ? [{ name: record.companyName, operatorId: given.id }] : named.companies
  const operatorIds = unique(
    [given?.id ?? [], companies.flatMap(({ operatorId }) => operatorId ?? [])].flat(),
  )
  const sectorWide = record.sector === 'general' || (named.sectorWide && !given)
  return {
    operatorIds,
    companies: record.sector === 'general' ? [] : companies,
    namesOtherCompany: operatorIds.length === 0 || companies.some(({ operatorId }) => operatorId === null),
    sectorWide,
  }
}

function recordToStrike(record: StrikeRecord): Strike[] {
  const { sector } = record
  if (sector === 'other') return []
  const start = Date.parse(record.startAt)
  const end = Date.parse(record.endAt)
  const days = { first: romeDay(start), last: romeDay(end - 1) }
  const modes = sector === 'general' ? [...MODES] : [sector]
  const service = {
    label: null,
    network: null,
    modes,
    operatorIds: [],
    lineIds: [],
    regionCodes: [],
    provinceCodes: [],
    spans: [{ start, end, days: 1, known: true, fromServiceStart: false, toServiceEnd: false }],
    windows: record.guaranteeWindows.map((window) =>
      dailyWindow(parseMinutes(window.start), parseMinutes(window.end), days),
    ),
    takesUsualWindows: false,
  }
  return [
    {
      ...record,
      noticeUrl: safeLink(record.noticeUrl),
      modes,
      hoursKnown: true,
      firstDay: days.first,
      lastDay: days.last,
      noticeText: '',
      placeNames: record.provinceCodes.map((code) => PROVINCES[code]?.name ?? code),
      unplaced: record.scope !== 'national' && record.regionCodes.length === 0,
      ...whoStrikes(record, modes),
      unreadText: null,
      companyIsPhrase: false,
      mainline: modes.includes('train'),
      indirect: false,
      limitedTo: null,
      limit: null,
      exclusionText: null,
      exclusions: [],
      services: [service],
    },
  ]
}

export function readRecords(text: string): Strike[] {
  let value: unknown
  try {
    value = JSON.parse(text)
  } catch {
    throw new FeedError('notJson')
  }
  const { data, error } = recordsSchema().safeParse(value)
  if (!data)
    throw new FeedError('invalidRecords', `${error.issues[0]!.path.join('.')}: ${error.issues[0]!.message}`)
  return [...new Map(data.map((record) => [record.id, record])).values()].flatMap(recordToStrike)
}
