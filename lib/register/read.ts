// The register's file to strikes. It brings in the whole reader.
import { groupBy } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'
import { byStart } from '@/lib/notices'
import { readLines, textOf } from '@/lib/notices/lines'
import { dayIn, isOptionalText } from '@/lib/notices/rowFields'
import { isFilled, MANY_ROWS, SOME_ROWS, type Fields } from '@/lib/notices/shape'
import { bounded } from '@/lib/notices/strikes'
import { parseText } from '@/lib/notices/text'
import { mayConcernPassengers } from '@/lib/notices/trade'
import { toUnread } from '@/lib/notices/unreadRows'
import { finish, mapInSteps, type Steps } from '@/lib/steps'
import { dayFrom, type Day, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { withSavedIds } from './identity'
import { isOnUnreadDay, type Register } from './model'
import { strikesOfRecord } from './records'
import type { RegisterRow } from './rows'

/** `note` may be null throughout. */
const JUDGED_FROM = {
  settore: SOME_ROWS,
  categoria: SOME_ROWS,
  regione: SOME_ROWS,
  data_ricezione: SOME_ROWS,
  modalita: MANY_ROWS,
  sindacati: MANY_ROWS,
}
const REQUIRED = ['stato', 'settore', 'categoria', 'regione']
const OPTIONAL = ['modalita', 'note', 'sindacati', 'provincia']

/** The register writes the day first. */
function italianDay(field: unknown): Day {
  const parts = /(\d\d?)\D(\d\d?)\D(\d{4})/.exec(String(field))
  return parts ? dayFrom(Number(parts[3]), Number(parts[2]), Number(parts[1])) : dayIn(field)
}

type Checked = { fields: Fields; first: Day; last: Day }

function check(fields: Fields): Checked | string {
  const first = dayIn(fields.inizio_iso)
  const last = dayIn(fields.fine_iso)
  if (Number.isNaN(first + last)) return 'inizio_iso or fine_iso'
  return (
    REQUIRED.find((name) => !isFilled(fields[name])) ??
    OPTIONAL.find((name) => !isOptionalText(fields[name])) ?? { fields, first, last: Math.max(first, last) }
  )
}

const SAYS_HOURS = /\bORE\b|GIORNATA/i

function rowOf({ fields, first, last }: Checked): RegisterRow {
  const text = (name: string) => bounded(String(fields[name] ?? ''))
  const [modalita, sindacati] = [text('modalita'), text('sindacati')]
  const isSwapped = SAYS_HOURS.test(sindacati) && !SAYS_HOURS.test(modalita)
  return {
    first,
    last,
    settore: text('settore'),
    categoria: text('categoria'),
    modalita: isSwapped ? sindacati : modalita,
    sindacati: isSwapped ? modalita : sindacati,
    note: text('note'),
    place:
      [text('provincia'), text('regione')]
        .find((name) => !/^(?:tutte|italia|)$/i.test(name))
        ?.toUpperCase() ?? null,
    isRevoked: /^revocat/i.test(text('stato')),
    announcedOn: italianDay(fields.data_proclamazione) || null,
    receivedAt: text('data_ricezione'),
  }
}

/** The file's records that end on or after `from`. Throws a FeedError for a file that is refused. */
export function* readRecordRows(file: string, today: Day, from: Day) {
  const rows: RegisterRow[] = []
  const unreadDays: Register['unreadDays'] = []
  let lastReceivedOn: Day | null = null
  const { faults } = yield* readLines(textOf(file), {
    judgedFrom: JUDGED_FROM,
    toRow: check,
    onRow(checked) {
      const receivedOn = italianDay(checked.fields.data_ricezione)
      if (receivedOn <= today) lastReceivedOn = Math.max(receivedOn, lastReceivedOn ?? receivedOn)
      if (checked.last >= from && mayConcernPassengers(checked.fields.settore as string))
        rows.push(rowOf(checked))
    },
    onSpoilt({ settore, inizio, fine, inizio_iso, fine_iso }) {
      const unread = toUnread({ settore, data: [inizio, fine, inizio_iso, fine_iso].join(' ') })
      unreadDays.push(...(unread?.days.filter(({ last }) => last >= from) ?? []))
    },
  })
  // One that was announced after its day has a mistyped date.
  return {
    rows: rows.filter(({ announcedOn, last }) => (announcedOn ?? last) <= last),
    unreadDays,
    lastReceivedOn,
    faults,
  }
}

/** The passenger strikes from `from` on, under the ids that they had in the `previous` reading. */
export function* readRegisterInSteps(
  file: string,
  now: Instant,
  from: Day = -Infinity,
  previous: Register | null = null,
): Steps<Register & { faults: string[] }> {
  const { rows, ...facts } = yield* readRecordRows(file, romeDay(now), from)
  const [readAt, parse] = [new Date(now).toISOString(), memoByKey(parseText)]
  const read = yield* mapInSteps(rows, (row) => strikesOfRecord(row, readAt, parse))
  // Of exact twins, the strike stands while either does.
  const records = groupBy(read.flat(), ({ id }) => id).map(
    (twins) => twins.find(({ status }) => status === 'scheduled') ?? twins[0],
  )
  const saved = previous?.strikes.filter(({ lastDay }) => lastDay >= from) ?? []
  const strikes = withSavedIds(records, saved)
  const ids = new Set(strikes.flatMap(({ id, aliases = [] }) => [id, ...aliases]))
  const standing = saved.filter((one) => !ids.has(one.id) && isOnUnreadDay(facts, one))
  return { ...facts, strikes: [...strikes, ...standing].sort(byStart) }
}

export const readRegister = (...input: Parameters<typeof readRegisterInSteps>) =>
  finish(readRegisterInSteps(...input))
