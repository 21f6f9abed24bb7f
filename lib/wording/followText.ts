// The state of a line or an operator in words.
import { linesWithIds } from '@/constants/metroLines'
import { operatorWithId, type Operator } from '@/constants/operators'
import type { FollowCard } from '@/lib/answers/follows'
import { unique } from '@/lib/lists'
import type { Outlook } from '@/lib/strikes/outlook'
import { isWindow } from '@/lib/strikes/timeline'
import { romeTime } from '@/lib/time/rome'
import type { Follow } from '@/lib/travel/rides'
import { dayText } from './dateText'
import { endTime, hoursText, undrawnText, untilText } from './hours'
import { exceptText } from './titles'
import type { Wording } from './wording'

export const operatorOf = ({ kind, id }: Follow): Operator =>
  operatorWithId(kind === 'line' ? linesWithIds([id])[0]!.operatorId : id)!

function nextStrikeText(wording: Wording, { next, day }: FollowCard): string | null {
  if (!next) return null
  return next.day === day + 1
    ? wording.t('line.tomorrow', { hours: hoursText(wording, next.services[0]!.segments) })
    : wording.t('today.next', { day: dayText(wording, next.day) })
}

/** The second line: why it has its status, and until when. */
export function phaseText(wording: Wording, card: FollowCard): string {
  const { t } = wording
  const { state: status, lastNight, isDoubtful, day } = card
  const outlook = card.services[0]?.outlook
  if (outlook?.phase === 'ended') return t('line.ended', { time: endTime(outlook.until.at) })
  if (outlook?.phase === 'hoursUnknown' && outlook.ahead.length === 0) return t('line.noHours')
  if (outlook) return t(`line.${outlook.phase}`, { until: untilText(wording, outlook.until, day) })
  if (lastNight) return t('line.lastNight')
  if (status === 'revoked') return t('line.calledOff')
  return nextStrikeText(wording, card) ?? t(isDoubtful ? 'line.stale' : 'line.quiet')
}

function thenText({ t }: Wording, { phase, until, ahead: [next, after] }: Outlook): string | null {
  if (next?.start !== until.at) return null
  if (phase === 'guaranteed' || phase === 'usual') return isWindow(next) ? null : t('line.thenAtRisk')
  if (!isWindow(next)) return phase === 'atRisk' ? t('line.thenUnknown') : null
  if (phase !== 'notBegun' || after?.start !== next.end) return t('line.thenGuaranteed')
  return t(next.kind === 'usual' ? 'line.usualBeforeRisk' : 'line.guaranteedBeforeRisk', {
    time: romeTime(next.end),
  })
}

/** What qualifies the status: what comes next, and how sure it is that this service takes part. */
export function followNotes(wording: Wording, card: FollowCard): string[] {
  const { t } = wording
  const { follow, next, day, state: status, lastNight } = card
  const { outlook, notNamed, notice, undrawn = [] } = card.services[0] ?? {}
  const operator = operatorOf(follow).name
  const during = (now: Outlook) => [
    lastNight && now.phase === 'notBegun' && `${t('line.lastNight')}.`,
    thenText(wording, now),
    notNamed && t('line.notNamed', { operator }),
    notice?.limitedTo &&
      t(card.companyOnly ? 'line.otherPart' : 'line.limited', { operator, part: notice.limitedTo }),
    exceptText(wording, card.exceptions),
    ...undrawn.map((usual) => undrawnText(wording, usual)),
  ]
  const saysNextAlready = !outlook && !lastNight && status !== 'revoked'
  return unique([
    ...(outlook && outlook.phase !== 'ended' ? during(outlook) : []),
    !saysNextAlready && next?.day === day + 1 && `${nextStrikeText(wording, card)}.`,
    card.eve && t('caution.trainsOnEve'),
  ]).flatMap((note) => note || [])
}
