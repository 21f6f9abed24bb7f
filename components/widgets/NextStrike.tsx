import { memo } from 'react'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import type { Stoppage } from '@/lib/strikes/stoppages'
import type { Today } from '@/lib/strikes/today'
import type { Day } from '@/lib/time/days'
import { dayText } from '@/lib/wording/dates'
import { stoppageSentences } from '@/lib/wording/stoppages'

function ComingRow({ stoppage, today }: { stoppage: Stoppage; today: Day }) {
  const wording = useWording()
  const { t } = wording
  const isTomorrow = stoppage.day === today + 1
  return (
    <Row
      icon={stoppage.miss ? 'info' : isTomorrow ? 'warning' : 'calendar'}
      title={isTomorrow ? t('today.tomorrow') : t('today.next', { day: dayText(wording, stoppage.day) })}
      subtitle={stoppageSentences(wording, stoppage)
        .map(({ text }) => text)
        .slice(0, 2)
        .join('\n')}
      onPress={() => openStrike(stoppage.strikes[0].id)}
    />
  )
}

type Props = Pick<Today, 'next' | 'asideTomorrow' | 'day'> & { knownUntil: Day }

export const NextStrike = memo(function NextStrike({ next, asideTomorrow, day, knownUntil }: Props) {
  const wording = useWording()
  return (
    <Card>
      {asideTomorrow && <ComingRow stoppage={asideTomorrow} today={day} />}
      {next && <ComingRow stoppage={next} today={day} />}
      {!next && knownUntil > day && (
        <Row icon="calendar" title={wording.t('today.noneAhead', { day: dayText(wording, knownUntil) })} />
      )}
    </Card>
  )
})
