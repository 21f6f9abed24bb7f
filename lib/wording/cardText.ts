// A stoppage's card in words.
import type { StrikeCard } from '@/lib/answers/cards'
import { hoursText } from './hours'
import { companiesNamed, coverageTitle, coveredModesText, exceptText, modesText, placeText } from './titles'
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

type Missed = Pick<StrikeCard, 'miss' | 'modes' | 'limitedTo'> & Partial<Pick<StrikeCard, 'exceptions'>>

/** Why a strike is nearby, and not the user's own. */
export function missText(
  wording: Wording,
  { miss, modes, limitedTo, exceptions = [] }: Missed,
): string | null {
  const { t } = wording
  if (miss === null) return null
  if (miss === 'excluded') return exceptText(wording, exceptions) ?? t('miss.excluded')
  if (miss === 'limited' && !limitedTo) return t('miss.otherModes')
  return t(`miss.${miss === 'delays' ? 'indirect' : miss}`, {
    part: limitedTo ?? '',
    modes: modesText(wording, modes),
  })
}

/** The small print of a card. */
export function cardRemarks(wording: Wording, card: StrikeCard): string[] {
  const { t } = wording
  const { status, miss, limitedTo, exceptions } = card
  if (status === 'revoked' || status === 'postponed') return []
  return [
    cardHours(wording, card)?.differ && t('strike.hoursDiffer'),
    missText(wording, card),
    miss !== 'excluded' && exceptText(wording, exceptions),
    miss !== 'limited' && limitedTo && t('miss.limited', { part: limitedTo }),
  ].flatMap((remark) => remark || [])
}
