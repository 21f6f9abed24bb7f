// Notifications answer the question by themselves: who, which lines, the hours and the windows.
import hash from '@emotion/hash'
import { groupBy, unique } from '@/lib/lists'
import { isDefault, reminderName, type Message, type Reminder } from '@/lib/reminders/model'
import type { Revocations } from '@/lib/reminders/news'
import { dayForUser, disruptsRestOfDay } from '@/lib/reminders/times'
import type { Strike } from '@/lib/strikes/model'
import { lanesOf } from '@/lib/strikes/lanes'
import { servicesOn, type ServiceHours } from '@/lib/strikes/services'
import { concernOf } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { stoppagesOf } from '@/lib/travel/stoppages'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { dayText } from './dates'
import { hoursText, rangeText } from './hours'
import { companiesNamed, coverageTitle, placeText, strikeName } from './titles'
import { capitalised, type Wording } from './wording'

const MAX_LINES = 5

/** The id changes with the text, so that a changed notification is scheduled anew. */
function message({ t }: Wording, name: string, title: string, lines: string[], strikeId: string): Message {
  const more = lines.length > MAX_LINES ? [t('notification.more', { more: lines.length - MAX_LINES })] : []
  const body = [...lines.slice(0, MAX_LINES), ...more].join('\n')
  return { id: `${name}:${hash(`${title}${body}${strikeId}`)}`, title, body, strikeId }
}

type DatedStrike = { strike: Strike; day: Day }

function withWindows(wording: Wording, strike: Strike, { covers, segments }: ServiceHours): string {
  const who = `${strikeName(wording, strike)} (${placeText(wording, strike, 2)})`
  const text = `${coverageTitle(wording, covers, companiesNamed(strike))}: ${who}, ${hoursText(wording, segments)}.`
  const windows = (['guaranteed', 'usual'] as const).flatMap((kind) => {
    const hours = segments
      .filter((segment) => segment.kind === kind)
      .map((segment) => rangeText(wording, segment))
    return hours.length > 0 ? wording.t(`notification.${kind}`, { hours: hours.join(', ') }) : []
  })
  return [text, ...windows].join(' ')
}

/** A line for each stoppage. Those not on `impliedDay` start with their date. */
function describe(wording: Wording, dated: DatedStrike[], filters: Travel, impliedDay: Day | null) {
  const days = groupBy(dated, ({ day }) => day).sort(([a], [b]) => a.day - b.day)
  const lines = days.flatMap((group) => {
    const { day } = group[0]
    const date = day === impliedDay ? '' : `${capitalised(dayText(wording, day, 'short'))} · `
    return stoppagesOf(unique(group.map(({ strike }) => strike))).flatMap((stoppage) => {
      const lanes = concernOf(stoppage, filters, day)?.lanes ?? stoppage.notices.flatMap(lanesOf)
      return servicesOn(lanes, day).map(
        (service) => date + withWindows(wording, stoppage.notices[0], service),
      )
    })
  })
  return { lines, strikeId: days[0]![0].strike.id }
}

const fromNow = (strike: Strike, filters: Travel, now: Instant): DatedStrike => ({
  strike,
  day: dayForUser(strike, filters, romeDay(now)),
})

const describeFromNow = (wording: Wording, strikes: Strike[], filters: Travel, now: Instant) =>
  describe(
    wording,
    strikes.map((strike) => fromNow(strike, filters, now)),
    filters,
    null,
  )

export function reminderMessage(
  wording: Wording,
  due: { reminder: Reminder; strike: Strike }[],
  filters: Travel,
  fireAt: Instant,
  deviceDay: Day,
): Message {
  const { t } = wording
  const dated = due.flatMap(({ reminder, strike }) => {
    if (!isDefault(reminder)) return fromNow(strike, filters, fireAt)
    // At 20:00, "tomorrow, 00:00–21:00" alone would make tonight's trains look safe.
    const days = disruptsRestOfDay(strike, filters, fireAt)
      ? [romeDay(fireAt), reminder.strikeDay]
      : [reminder.strikeDay]
    return days.map((day) => ({ strike, day }))
  })
  const day = Math.min(...dated.map((one) => one.day))
  const { lines, strikeId } = describe(wording, dated, filters, day)
  const when = day === deviceDay ? 'today' : day === deviceDay + 1 ? 'tomorrow' : 'later'
  return message(
    wording,
    reminderName(fireAt),
    t(`notification.${when}`, { day: dayText(wording, day) }),
    lines,
    strikeId,
  )
}

export function lateMessage(wording: Wording, strikes: Strike[], filters: Travel, now: Instant): Message {
  const { lines, strikeId } = describeFromNow(wording, strikes, filters, now)
  return message(wording, 'late', wording.t('notification.late'), lines, strikeId)
}

export function revocationMessage(
  wording: Wording,
  { revoked, stillOn }: Revocations,
  filters: Travel,
  now: Instant,
): Message {
  const { t } = wording
  const calledOff = unique(
    revoked.map((strike) =>
      t('notification.calledOff', {
        strike: `${strikeName(wording, strike)} (${stillOn.length > 0 ? strike.unions : placeText(wording, strike, 2)})`,
        day: dayText(wording, strike.firstDay, 'short'),
      }),
    ),
  )
  const name = `revoked:${revoked[0]!.id}`
  if (stillOn.length === 0)
    return message(wording, name, t('notification.revoked'), calledOff, revoked[0]!.id)
  const { lines, strikeId } = describeFromNow(wording, stillOn, filters, now)
  const continuing = lines.slice(0, 2).map((strike) => t('notification.continues', { strike }))
  return message(wording, name, t('notification.stillOn'), [...continuing, ...calledOff], strikeId)
}
