import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { strikeIcon } from '@/components/widgets/StrikeRow'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import type { Stay } from '@/lib/travel/model'
import { dayText } from '@/lib/wording/dateText'
import { strikeName } from '@/lib/wording/titles'
import { stayName } from '@/lib/wording/tripText'
import { capitalised } from '@/lib/wording/wording'
import { useStayStrikes } from './useTrips'

/** The stay that a trip begins, with the strikes that fall in it. */
export function StayCard({ stay }: { stay: Stay }) {
  const wording = useWording()
  const { t } = wording
  const found = useStayStrikes(stay.tripId)
  return (
    <Card>
      <Row
        icon="place"
        title={stayName(wording, stay)}
        subtitle={t('trip.stayHint', { day: dayText(wording, stay.last, 'short') })}
        testID="trip-stay"
      />
      {found.map(({ notice, day }) => (
        <Row
          key={notice.id}
          icon={strikeIcon(notice, notice.modes)}
          title={`${t('strike.title')} · ${capitalised(dayText(wording, day, 'short'))}`}
          subtitle={strikeName(wording, notice)}
          onPress={() => openStrike(notice.id)}
          testID={`stay-strike-${notice.id}`}
        />
      ))}
    </Card>
  )
}
