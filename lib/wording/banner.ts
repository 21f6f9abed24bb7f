// Today's banner in words.
import type { Lead } from '@/lib/answers/lead'
import type { Statement, TodayAnswer } from '@/lib/answers/today'
import type { Edge } from '@/lib/strikes/outlook'
import type { Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeTime } from '@/lib/time/rome'
import { missText } from './cardText'
import { dayText } from './dateText'
import { endTime, hoursText, rangeText } from './hours'
import { leadRemarks, leadSentence, leadSubject } from './leadText'
import { modesText, placeText, strikeGloss, strikeName } from './titles'
import { capitalised, type Wording } from './wording'

export type Fact = { icon: 'clock' | 'finish' | 'guaranteed'; label: string; value: string }

export type BannerText = {
  /** "Strike today", where the large line says something else. */
  overline: string | null
  headline: string
  sentence: string | null
  /** Whose strike it is, what qualifies it, and how many others there are. */
  smallPrint: string | null
  warnings: string[]
  facts: Fact[]
}

function factsOf(wording: Wording, { outlook, ...service }: Lead, today: Day): Fact[] {
  const { t } = wording
  const { phase, start, end, window } = outlook
  const edgeText = (edge: Edge | null, words: 'serviceStart' | 'serviceEnd') => {
    if (!edge) return t('banner.notKnown')
    const isEnd = words === 'serviceEnd'
    const day = romeDay(isEnd ? edge.at - 1 : edge.at)
    const time = edge.inWords ? t(`hours.${words}`) : isEnd ? endTime(edge.at) : romeTime(edge.at)
    return day === today
      ? time
      : `${dayText(wording, day, Math.abs(day - today) > 5 ? 'short' : 'weekday')} ${time}`
  }
  const windowText = (next: Segment) => {
    const hours = next.fromServiceStart
      ? t('hours.until', { time: endTime(next.end) })
      : rangeText(wording, next)
    return romeDay(next.start) === today
      ? hours
      : `${dayText(wording, romeDay(next.start), 'weekday')} ${hours}`
  }
  const hadWindow = service.segments.some(({ kind }) => kind === 'usual' || kind === 'guaranteed')
  const variesByOperator =
    service.covers[0].companies.length === 0 &&
    service.covers[0].modes.some((mode) => mode === 'bus' || mode === 'metro')
  const noWindow = t(
    hadWindow ? 'banner.noMoreWindows' : variesByOperator ? 'banner.windowsVary' : 'banner.noWindow',
  )
  const isAllDay = start?.at === romeInstant(today) && end?.at === romeInstant(today + 1)
  const edges: Fact[] = [
    {
      icon: 'clock',
      label: t(phase === 'notBegun' ? 'banner.starts' : 'banner.since'),
      value: edgeText(start, 'serviceStart'),
    },
    { icon: 'finish', label: t('banner.until'), value: edgeText(end, 'serviceEnd') },
  ]
  const whole: Fact = {
    icon: 'clock',
    label: t('strike.title'),
    value: t(isAllDay ? 'hours.allDay' : 'hours.unknown'),
  }
  const facts: Fact[] = [
    ...(isAllDay || (!start && !end) ? [whole] : edges),
    {
      icon: 'guaranteed',
      label: t(window?.kind === 'usual' ? 'banner.usual' : 'banner.guaranteed'),
      value: window ? windowText(window) : noWindow,
    },
  ]
  return facts.map((fact) => ({ ...fact, value: capitalised(fact.value) }))
}

function sentenceOf(wording: Wording, statement: Statement, isWatched: boolean, now: Instant): string | null {
  const { t } = wording
  if ('lead' in statement) return leadSentence(wording, statement.lead, now)
  if ('endedAt' in statement) return t('banner.ended', { time: endTime(statement.endedAt) })
  if ('card' in statement) return missText(wording, statement.card)
  return statement.headline === 'none' && isWatched ? t('banner.noneForYou') : null
}

const SAYS_TYPES: unknown[] = ['delays', 'indirect', 'onlyForTrips']

function smallPrintOf(wording: Wording, { statement, others }: TodayAnswer): string | null {
  const { t } = wording
  const notice =
    'lead' in statement ? statement.lead.notice : 'card' in statement ? statement.card.notice : null
  if (!notice) return null
  const name = strikeName(wording, notice)
  const where = (notice.scope === 'national' && strikeGloss(wording, notice)) || placeText(wording, notice, 2)
  const ownEndedAt = 'ownEndedAt' in statement ? statement.ownEndedAt : null
  const nearbyHours = statement.tone === 'amber' && statement.card.services[0]
  const types =
    statement.tone === 'amber' &&
    !SAYS_TYPES.includes(statement.card.miss) &&
    modesText(wording, statement.card.modes)
  const source = [
    name,
    types,
    where,
    nearbyHours && hoursText(wording, nearbyHours.segments),
    others > 0 && t('banner.others', { count: others }),
  ]
  return [
    ...('lead' in statement ? leadRemarks(wording, statement.lead) : []),
    ...(ownEndedAt ? [t('banner.ownEnded', { time: endTime(ownEndedAt) })] : []),
    source.filter(Boolean).join(' · '),
  ].join('\n')
}

export function bannerText(wording: Wording, answer: TodayAnswer, now: Instant): BannerText {
  const { t } = wording
  const { statement, doubt, cautions, day } = answer
  return {
    overline: statement.tone === 'amber' ? t('banner.strike') : null,
    headline: t(`banner.${statement.headline}`),
    sentence: sentenceOf(wording, statement, statement.tone === 'green', now),
    smallPrint: smallPrintOf(wording, answer),
    warnings: [
      ...(doubt ? [t(`doubt.${doubt}`)] : []),
      ...cautions.map((caution) => t(`caution.${caution}`)),
    ],
    facts: 'lead' in statement ? factsOf(wording, statement.lead, day) : [],
  }
}

/** "Strike tomorrow · M1: 08:45–15:00" */
export const ribbonText = (wording: Wording, lead: Lead): string =>
  wording.t('banner.ribbon', {
    service: leadSubject(wording, lead).text,
    hours: hoursText(wording, lead.segments),
  })
