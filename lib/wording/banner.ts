// Today's banner in words.
import { CITY_OPERATORS, VENICE } from '@/constants/cityNetworks'
import { isSafe, type Alert } from '@/lib/answers/alerts'
import type { BannerAnswer } from '@/lib/answers/banner'
import { intersects, unique } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import { roundedUp } from '@/lib/strikes/timeline'
import type { Instant } from '@/lib/time/days'
import { townsStruck } from '@/lib/travel/localFirms'
import { existsIn } from '@/lib/travel/networks'
import type { Ride } from '@/lib/travel/rides'
import type { RideStatus } from '@/lib/travel/status'
import { alertText, alsoAffectedText, wholeDayText, type Statement } from './alertText'
import { limitSentence, orderText } from './cardText'
import { endTime } from './hours'
import { townName } from './placeText'
import { rideName, strikerText } from './rideNames'
import { exceptText, strikeGloss } from './titles'
import { capitalised, labelled, listText, sentencesText, shortList, type Wording } from './wording'

type BannerText = Statement & {
  overline: string | null
  /** What qualifies the answer. */
  remarks: string[]
  warnings: string[]
}

const MOST_RIDES_NAMED = 2

function reassurance(wording: Wording, { statuses, cards }: BannerAnswer): Statement {
  const rides = statuses.map(({ ride }) => ride)
  const kinds = rides.flatMap<Ride | Mode | 'vaporetto'>((ride) =>
    ride.operator
      ? ride
      : ride.modes
          .filter((mode) => existsIn(mode, ride.spots))
          .map((mode) => (mode === 'ferry' && ride.homes.join() === VENICE ? 'vaporetto' : mode)),
  )
  const names = unique(
    unique(kinds).map((one) =>
      typeof one === 'string' ? wording.t(`modeWord.${one}`) : rideName(wording, one),
    ),
  )
  const types = listText(wording, names)
  // Another municipality's buses are on strike, so it must say whose are not.
  const spots = townsStruck(cards[0]!.notice).length > 0 ? rides.flatMap((ride) => ride.spots) : []
  const towns = spots.flatMap(({ name, ...spot }) => (name ? townName(wording, { name, ...spot }) : []))
  const covered = towns.length > 0 ? labelled(wording, shortList(unique(towns), 2), types) : types
  return names.length <= MOST_RIDES_NAMED && rides.every(({ kind }) => kind === 'line' || kind === 'operator')
    ? { headline: wording.t('banner.spared', { rides: listText(wording, names, 'or') }), details: [] }
    : { headline: wording.t('banner.sparedAll'), details: [capitalised(covered)] }
}

const noStrikeText = ({ t }: Wording, { only }: BannerAnswer) =>
  t(only ? `banner.${only}Only` : 'banner.none')

const strikerIn = ({ cards }: BannerAnswer) =>
  cards.find(({ status }) => status === 'scheduled' || status === 'ended')

export function statementOf(wording: Wording, answer: BannerAnswer, now: Instant): Statement {
  const isStrikeDay = Boolean(strikerIn(answer))
  const { t } = wording
  const { alerts, doubt, unwatched, only } = answer
  const [lead] = alerts
  const say = (headline: string) => ({ headline, details: [] })
  if (lead?.kind === 'ended' && answer.cards[0]?.status === 'ended')
    return say(t('banner.ended', { time: endTime(roundedUp(lead.cause.outlook.until.at)) }))
  if (lead) return alertText(wording, lead, now)
  if (doubt === 'cannotCover' || doubt === 'noCalendar' || (isStrikeDay && doubt))
    return say(t('banner.unknown'))
  if (!isStrikeDay || only === 'trips') return say(noStrikeText(wording, answer))
  if (!unwatched[0]) return reassurance(wording, answer)
  return say(t(unwatched[0] === 'noRegion' ? 'banner.noRegion' : 'banner.noRide'))
}

/** A town's own operator needs no introduction, and neither does one that is followed. */
const isOtherFirm = (alert: Alert): alert is Alert & { kind: 'service' } =>
  alert.kind === 'service' &&
  !alert.cause.isMain &&
  !alert.status.ride.operator &&
  !intersects(alert.cause.notice.operatorIds, Object.values(CITY_OPERATORS).flat())

/** "Strike today · ATAC", where the large text says something else. */
export function overlineText(wording: Wording, answer: BannerAnswer): string | null {
  const striker = strikerIn(answer)
  if (striker) return `${wording.t('banner.strike')} · ${strikerText(wording, striker)}`
  return answer.alerts[0] && !answer.doubt ? noStrikeText(wording, answer) : null
}

export function bannerText(wording: Wording, answer: BannerAnswer, now: Instant): BannerText {
  const { t } = wording
  const { alerts, doubt, unwatched } = answer
  const [lead] = alerts
  const striker = strikerIn(answer)
  const remarks = lead?.status.isHit
    ? [
        lead.kind === 'service' && lead.cause.isLimited && limitSentence(wording, lead.cause.notice),
        exceptText(wording, lead.status.exceptions),
        isOtherFirm(lead) && capitalised(strikeGloss(wording, lead.cause.notice) ?? ''),
      ]
    : []
  const { headline, details } = statementOf(wording, answer, now)
  const reason =
    striker?.miss === 'noTransport' ? t('miss.noTransport') : striker && orderText(wording, striker)
  const cautions = unwatched.filter((what) => what !== 'noRide' || headline !== t('banner.noRide'))
  return {
    headline,
    details,
    overline: overlineText(wording, answer),
    remarks: [...remarks, reason].flatMap((remark) => (remark && !details.includes(remark) ? remark : [])),
    warnings: [...(doubt ? [t(`doubt.${doubt}`)] : []), ...cautions.map((what) => t(`caution.${what}`))],
  }
}

/** "Strike tomorrow · Your 08:55 on M2 is at risk", and what else is. Rides that are `told` of give their own windows. */
export function ribbonText(
  wording: Wording,
  [lead, ...rest]: Alert[],
  told: Pick<RideStatus, 'ride' | 'services'>[] = [],
): string {
  const hasWindows = !told.some(
    ({ ride, services }) => ride === lead!.status.ride && services.some(({ outlook }) => outlook.nextDay[0]),
  )
  const main = rest.filter((alert) => (alert.kind === 'service' ? alert.cause.isMain : !isSafe(alert)))
  return sentencesText([
    `${wording.t('banner.tomorrow')} · ${wholeDayText(wording, lead!, hasWindows)}`,
    alsoAffectedText(wording, main),
  ])
}
