import { Fold } from '@/components/ui/Fold'
import type { StrikeCard } from '@/lib/answers/cards'
import { useWording } from '@/lib/hooks/useWording'
import { unique } from '@/lib/lists'
import { strikerText } from '@/lib/wording/rideNames'
import { capitalised, labelled, shortList } from '@/lib/wording/wording'
import { StrikeRow } from './StrikeRow'

/** The strikes that are neither the user's own nor nearby share one row, which names them and unfolds. */
export function OtherStrikes({ cards }: { cards: StrikeCard[] }) {
  const wording = useWording()
  const { t } = wording
  if (cards.length === 0) return null
  const { status } = cards[0]!
  // After a mixed list, "revoked" would read as said of all of it.
  const names = cards.filter((card) => card.status === status).map((card) => strikerText(wording, card))
  const who = capitalised(shortList(unique(names), 4))
  return (
    <Fold
      icon="info"
      title={t('today.others')}
      subtitle={status === 'scheduled' ? who : labelled(wording, who, t(`strike.${status}`).toLowerCase())}
      testID="other-strikes"
    >
      {cards.map((card) => (
        <StrikeRow key={card.key} card={card} />
      ))}
    </Fold>
  )
}
