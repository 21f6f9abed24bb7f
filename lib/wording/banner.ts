// Today's banner in words.
import type { Alert } from '@/lib/answers/alerts'
import type { BannerAnswer } from '@/lib/answers/banner'
import { unique } from '@/lib/lists'
import { roundedUp } from '@/lib/strikes/timeline'
import type { Instant } from '@/lib/time/days'
import { existsIn } from '@/lib/travel/networks'
import { alertText, alsoAffectedText, wholeDayText, type Statement } from './alertText'
import { limitSentence, orderText } from './cardText'
import { endTime } from './hours'
import { rideName, strikerText } from './rideNames'
import { exceptText } from './titles'
import { capitalised, listText, sentencesText, type Wording } from './wording'

export type BannerText = {
  headline: string
  detail: string | null
  /** "Strike today · ATAC", where the large text says something else. */
  overline: string | null
  /** What qualifies the answer. */
  remarks: string[]
  warnings: string[]
}

const MOST_RIDES_NAMED = 2

function reassurance(wording: Wording, { statuses }: BannerAnswer): Statement {
  const rides = statuses.map(({ ride }) => ride)
  const names = unique(
    rides.flatMap((ride) =>
      ride.operator
        ? rideName(wording, ride)
        : ride.modes.flatMap((mode) => (existsIn(mode, ride.spots) ? wording.t(`modeWord.${mode}`) : [])),
    ),
  )
  return names.length <= MOST_RIDES_NAMED && rides.every(({ kind }) => kind === 'line' || kind === 'operator')
    ? { headline: wording.t('banner.spared', { rides: listText(wording, names, 'or') }), details: [] }
    : { headline: wording.t('banner.sparedAll'), details: [capitalised(listText(wording, names))] }
}

function statementOf(wording: Wording, answer: BannerAnswer, isStrikeDay: boolean, now: Instant): Statement {
  const { t } = wording
  const { alerts, doubt, unwatched, only } = answer
  const [lead] = alerts
  if (lead?.kind === 'ended' && answer.cards[0]?.status === 'ended')
    return {
      headline: t('banner.ended', { time: endTime(roundedUp(lead.cause.outlook.until.at)) }),
      details: [],
    }
  if (lead) return alertText(wording, lead, now)
  if (doubt === 'cannotCover' || doubt === 'noCalendar' || (isStrikeDay && doubt))
    return { headline: t('banner.unknown'), details: [] }
  if (only === 'trips' || (only && !isStrikeDay)) return { headline: t(`banner.${only}Only`), details: [] }
  if (!isStrikeDay) return { headline: t('banner.none'), details: [] }
  return unwatched[0]
    ? { headline: t(`banner.${unwatched[0] === 'noRegion' ? 'noRegion' : 'noRide'}`), details: [] }
    : reassurance(wording, answer)
}

/** What follows the answer. Departures and main networks get a line each. Other firms and municipalities share one. */
export function furtherLines(
  wording: Wording,
  alerts: Alert[],
  now: Instant,
): { text: string; alert: Alert }[] {
  const said = new Set<string>()
  const isSide = (alert: Alert) => alert !== alerts[0] && alert.kind === 'service' && !alert.cause.isMain
  const lines = alerts.flatMap((alert) => {
    const { headline, details } = alertText(wording, alert, now)
    if (said.has(headline) || (alert !== alerts[0] && alert.kind === 'ended')) return []
    said.add(headline)
    return { alert, text: sentencesText([headline, ...(alert.kind === 'service' ? details : [])]) }
  })
  const sides = lines.map(({ alert }) => alert).filter(isSide)
  const also = alsoAffectedText(wording, sides)
  return [
    ...lines.slice(1).filter(({ alert }) => !isSide(alert)),
    ...(also ? [{ text: also, alert: sides[0]! }] : []),
  ]
}

export function bannerText(wording: Wording, answer: BannerAnswer, now: Instant): BannerText {
  const { t } = wording
  const { alerts, cards, doubt, unwatched } = answer
  const [lead] = alerts
  const striker = cards.find(({ status }) => status === 'scheduled' || status === 'ended')
  const remarks = lead?.status.isHit
    ? [
        lead.kind === 'service' && lead.cause.isLimited && limitSentence(wording, lead.cause.notice),
        exceptText(wording, lead.status.exceptions),
      ]
    : []
  const { headline, details } = statementOf(wording, answer, Boolean(striker), now)
  const order = striker && orderText(wording, striker)
  return {
    headline,
    detail: sentencesText(details) || null,
    overline: striker
      ? `${t('banner.strike')} · ${strikerText(wording, striker)}`
      : lead && !doubt
        ? t(answer.only ? `banner.${answer.only}Only` : 'banner.none')
        : null,
    remarks: [...remarks, order].flatMap((remark) => (remark && !details.includes(remark) ? remark : [])),
    warnings: [...(doubt ? [t(`doubt.${doubt}`)] : []), ...unwatched.map((what) => t(`caution.${what}`))],
  }
}

/** "Strike tomorrow · Your 08:55 on M2 is at risk", and what else is. */
export const ribbonText = (wording: Wording, [lead, ...rest]: Alert[]): string =>
  [
    `${wording.t('banner.tomorrow')} · ${wholeDayText(wording, lead!)}`,
    alsoAffectedText(
      wording,
      rest.filter((alert) => alert.kind !== 'service' || alert.cause.isMain),
    ),
  ]
    .filter(Boolean)
    .join('. ')
