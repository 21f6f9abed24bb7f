// A stoppage's card in words.
import type { StrikeCard } from '@/lib/answers/cards'
import type { Strike } from '@/lib/strikes/model'
import { dayText } from './dateText'
import { hoursText } from './hours'
import { limitText } from './limitText'
import { companiesNamed, coverageTitle, coveredModesText, exceptText, isSupport, placeText } from './titles'
import { capitalised, type Wording } from './wording'

/** "Buses, Trams · Milan" */
export const cardScope = (wording: Wording, { services, notice }: StrikeCard): string =>
  capitalised(
    [
      coveredModesText(
        wording,
        services.flatMap(({ covers }) => covers),
      ),
      placeText(wording, notice),
    ]
      .filter(Boolean)
      .join(' · '),
  )

/** The lead service's hours, under its title where the others' differ. */
export function cardHours(
  wording: Wording,
  { services, notice, runsOnUntil }: StrikeCard,
): { title: string | null; hours: string; differ: boolean } | null {
  const [lead] = services
  if (!lead) return null
  const differ = services.some(
    ({ segments }) => hoursText(wording, segments) !== hoursText(wording, lead.segments),
  )
  return {
    title: services.length > 1 ? coverageTitle(wording, lead.covers, companiesNamed(notice)) : null,
    hours: hoursText(wording, lead.segments, runsOnUntil),
    differ,
  }
}

/** "Limited to the Magliana depot." Words that were not understood are quoted. */
export function limitSentence(wording: Wording, notice: Strike | null): string | null {
  if (!notice?.limitedTo) return null
  const part = limitText(wording, notice)
  return part ? wording.t('miss.limitedTo', { part }) : wording.t('miss.limited', { part: notice.limitedTo })
}

/** What a minister's order does to a strike. */
export const orderText = ({ t }: Wording, { order }: Pick<Strike, 'order'>): string | null =>
  order ? t(`byOrder.${order}`) : null

/** Why a strike is not the user's own, where its limit does not say so. */
export function missText(
  wording: Wording,
  { miss, notice }: Pick<StrikeCard, 'miss' | 'notice'>,
): string | null {
  if (notice.indirect) return isSupport(notice) ? wording.t('miss.indirect') : null
  return miss && wording.t(`miss.${miss === 'limited' ? 'notARide' : miss}`)
}

export const newDateText = (wording: Wording, { newDate }: Pick<StrikeCard, 'newDate'>): string | null =>
  newDate && wording.t('strike.newDate', { date: dayText(wording, newDate.day, 'short') })

/** The small print of a card. */
export function cardRemarks(wording: Wording, card: StrikeCard): string[] {
  const { status, miss, limited, exceptions } = card
  if (status === 'revoked' || status === 'postponed') return card.newDate ? [newDateText(wording, card)!] : []
  const except = exceptText(wording, exceptions)
  return [
    cardHours(wording, card)?.differ && wording.t('strike.hoursDiffer'),
    orderText(wording, card),
    limitSentence(wording, limited),
    !(miss === 'limited' && limited) && !(miss === 'excluded' && except) && missText(wording, card),
    except,
  ].flatMap((remark) => remark || [])
}
