// Which of Today's words may stand where others can see them.
import { barOf, type Alert } from '@/lib/answers/alerts'
import type { BannerAnswer } from '@/lib/answers/banner'
import type { Day, Instant } from '@/lib/time/days'
import { mayNotRun } from '@/lib/travel/trips'
import { alsoAffectedText, wholeDayText } from '@/lib/wording/alertText'
import { overlineText, statementOf } from '@/lib/wording/banner'
import { dayText } from '@/lib/wording/dateText'
import { capitalised, sentencesText, type Wording } from '@/lib/wording/wording'
import { faceOf, type WidgetFace } from './face'

/** The answer for the same user with no trips, and its words, which cannot give a trip away. */
export type Tripless = BannerAnswer & { said: string[]; also: string | null }

type Moment = { at: Instant; own: BannerAnswer; tripless: Tripless; nextStrike: Day | undefined }

/** It has no date, since it may stay for good. */
export const openAppFace = ({ t }: Wording): WidgetFace =>
  faceOf('grey', { date: '', status: t('app.name'), answer: t('widget.openApp'), detail: '', next: '' })

function isOnlyAboutTrip(lead: Alert, { alerts }: BannerAnswer): boolean {
  if (lead.kind === 'departure' && (mayNotRun(lead.trip) || !lead.status.isHit)) return true
  return !alerts.some(({ status }) => status.ride.key === lead.status.ride.key)
}

export function withWords(
  wording: Wording,
  answer: BannerAnswer,
  at: Instant,
  isWholeDay: boolean,
): Tripless {
  const [first, ...rest] = answer.alerts
  const also = alsoAffectedText(wording, rest)
  if (isWholeDay && first?.kind === 'service')
    return { ...answer, also, said: [wholeDayText(wording, first)] }
  const statement = first && statementOf(wording, answer, at)
  return { ...answer, also, said: statement ? [statement.headline, ...statement.details] : [] }
}

/** The answer first. */
function sentencesOf(wording: Wording, { at, own, tripless }: Moment): (string | null)[] {
  const [lead] = own.alerts
  if (!lead) return own.doubt ? [] : [statementOf(wording, own, at).headline]
  if (!isOnlyAboutTrip(lead, tripless)) return [...tripless.said, tripless.also]
  const trip = lead.kind === 'ended' ? 'tripEnded' : own.tone === 'red' ? 'trip' : 'tripMaybe'
  return [wording.t(`widget.${trip}`), ...tripless.said.slice(0, 1)]
}

export function answerFace(wording: Wording, moment: Moment): WidgetFace {
  const { t } = wording
  const { own, tripless, nextStrike } = moment
  const [answer, ...details] = [...sentencesOf(wording, moment), own.doubt && t('widget.openApp')]
  // Who strikes could tell where a trip goes.
  const isSameStriker =
    own.cards[0]?.key === tripless.cards[0]?.key &&
    !(own.alerts[0] && isOnlyAboutTrip(own.alerts[0], tripless))
  const overline = overlineText(wording, own) ?? ''
  const text = {
    date: capitalised(dayText(wording, own.day, 'short')),
    status: !isSameStriker && overline.startsWith(t('banner.strike')) ? t('banner.strike') : overline,
    answer: answer!,
    detail: sentencesText(details),
    next: nextStrike ? t('today.next', { day: dayText(wording, nextStrike, 'short') }) : '',
  }
  return faceOf(own.tone, text, tripless.alerts[0] && barOf(tripless.alerts[0])?.segments)
}
