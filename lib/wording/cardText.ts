// A stoppage's card in words.
import type { StrikeCard } from '@/lib/answers/cards'
import { intersects } from '@/lib/lists'
import { isSupport } from '@/lib/strikes/companyKeys'
import { modesIn } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { dayText } from './dateText'
import { hoursText } from './hours'
import { limitText } from './limitText'
import { companiesNamed, coverageTitle, coveredModesText, exceptText, placeText, supportName } from './titles'
import { capitalised, labelled, type Wording } from './wording'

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

/** The types whose hours are not the lead service's. */
const typesApart = (wording: Wording, { services }: StrikeCard) =>
  services
    .filter(({ segments }) => hoursText(wording, segments) !== hoursText(wording, services[0]!.segments))
    .flatMap(({ covers }) => modesIn(covers))

/** "Strike: 08:45–15:00". They are the lead service's, which is named where the others' differ. */
export function cardHours(wording: Wording, card: StrikeCard): string | null {
  const { services, notice, runsOnUntil } = card
  const [lead] = services
  if (!lead) return null
  const apart = typesApart(wording, card)
  const what = wording.t(notice.indirect ? 'verdict.delays' : 'strike.title')
  const service = intersects(modesIn(lead.covers), apart)
    ? coverageTitle(wording, lead.covers, companiesNamed(notice))
    : coveredModesText(wording, lead.covers)
  const hours = hoursText(wording, lead.segments, runsOnUntil)
  return labelled(wording, apart.length > 0 ? `${what} (${service})` : what, hours)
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
  const { status, miss, limited, exceptions, notice } = card
  if (status === 'revoked' || status === 'postponed') return card.newDate ? [newDateText(wording, card)!] : []
  const except = exceptText(wording, exceptions)
  return [
    typesApart(wording, card).length > 0 && wording.t('strike.hoursDiffer'),
    orderText(wording, card),
    limitSentence(wording, limited),
    // Its hours already speak of delays, and its title may name the staff.
    notice.indirect
      ? isSupport(notice) && !supportName(wording, notice) && wording.t('answer.supportOnly')
      : !(miss === 'limited' && limited) && !(miss === 'excluded' && except) && missText(wording, card),
    except,
  ].flatMap((remark) => remark || [])
}
