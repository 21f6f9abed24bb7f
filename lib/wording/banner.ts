// Today's banner in words.
import { CITY_OPERATORS } from '@/constants/cityNetworks'
import { isSafe, type Alert } from '@/lib/answers/alerts'
import type { BannerAnswer } from '@/lib/answers/banner'
import { intersects, unique } from '@/lib/lists'
import { roundedUp } from '@/lib/strikes/timeline'
import type { Instant } from '@/lib/time/days'
import { townsStruck } from '@/lib/travel/localFirms'
import { existsIn } from '@/lib/travel/networks'
import { alertText, alsoAffectedText, wholeDayText, type Statement } from './alertText'
import { limitSentence, orderText } from './cardText'
import { endTime } from './hours'
import { rideName, strikerText } from './rideNames'
import { townName } from './placeText'
import { exceptText, strikeGloss } from './titles'
import { capitalised, labelled, listText, sentencesText, shortList, type Wording } from './wording'

export type BannerText = Statement & {
  /** "Strike today · ATAC", where the large text says something else. */
  overline: string | null
  /** What qualifies the answer. */
  remarks: string[]
  warnings: string[]
}

const MOST_RIDES_NAMED = 2

function reassurance(wording: Wording, { statuses, cards }: BannerAnswer): Statement {
  const rides = statuses.map(({ ride }) => ride)
  const names = unique(
    rides.flatMap((ride) =>
      ride.operator
        ? rideName(wording, ride)
        : ride.modes.flatMap((mode) => (existsIn(mode, ride.spots) ? wording.t(`modeWord.${mode}`) : [])),
    ),
  )
  const types = listText(wording, names)
  // Another municipality's buses are on strike, so it must say whose are not.
  const towns =
    townsStruck(cards[0]!.notice).length > 0
      ? rides.flatMap(({ spots }) =>
          spots.flatMap(({ name, provinceCode }) => (name ? townName(wording, { name, provinceCode }) : [])),
        )
      : []
  const covered = towns.length > 0 ? labelled(wording, shortList(unique(towns), 2), types) : types
  return names.length <= MOST_RIDES_NAMED && rides.every(({ kind }) => kind === 'line' || kind === 'operator')
    ? { headline: wording.t('banner.spared', { rides: listText(wording, names, 'or') }), details: [] }
    : { headline: wording.t('banner.sparedAll'), details: [capitalised(covered)] }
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

/** A town's own operator needs no introduction, and neither does one that is followed. */
const isOtherFirm = (alert: Alert): alert is Alert & { kind: 'service' } =>
  alert.kind === 'service' &&
  !alert.cause.isMain &&
  !alert.status.ride.operator &&
  !intersects(alert.cause.notice.operatorIds, Object.values(CITY_OPERATORS).flat())

export function bannerText(wording: Wording, answer: BannerAnswer, now: Instant): BannerText {
  const { t } = wording
  const { alerts, cards, doubt, unwatched } = answer
  const [lead] = alerts
  const striker = cards.find(({ status }) => status === 'scheduled' || status === 'ended')
  const remarks = lead?.status.isHit
    ? [
        lead.kind === 'service' && lead.cause.isLimited && limitSentence(wording, lead.cause.notice),
        exceptText(wording, lead.status.exceptions),
        isOtherFirm(lead) && capitalised(strikeGloss(wording, lead.cause.notice) ?? ''),
      ]
    : []
  const { headline, details } = statementOf(wording, answer, Boolean(striker), now)
  const order = striker && orderText(wording, striker)
  return {
    headline,
    details,
    overline: striker
      ? `${t('banner.strike')} · ${strikerText(wording, striker)}`
      : lead && !doubt
        ? t(answer.only ? `banner.${answer.only}Only` : 'banner.none')
        : null,
    remarks: [...remarks, order].flatMap((remark) => (remark && !details.includes(remark) ? remark : [])),
    warnings: [...(doubt ? [t(`doubt.${doubt}`)] : []), ...unwatched.map((what) => t(`caution.${what}`))],
  }
}

/** "Strike tomorrow · Your 08:55 on M2 is at risk", and what else is. Today's answer may have given its windows. */
export function ribbonText(wording: Wording, [lead, ...rest]: Alert[], today?: Alert): string {
  const hasWindows = !(
    today?.kind === 'service' &&
    today.status.ride === lead!.status.ride &&
    today.cause.outlook.nextDay.length > 0
  )
  const main = rest.filter((alert) => (alert.kind === 'service' ? alert.cause.isMain : !isSafe(alert)))
  return sentencesText([
    `${wording.t('banner.tomorrow')} · ${wholeDayText(wording, lead!, hasWindows)}`,
    alsoAffectedText(wording, main),
  ])
}
