import { memo } from 'react'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import type { Today } from '@/lib/strikes/today'
import type { Day } from '@/lib/time/days'
import { dayText } from '@/lib/wording/dates'
import { stoppageSentences } from '@/lib/wording/stoppages'

export const NextStrike = memo(function NextStrike({
  next,
  day,
  knownUntil,
}: Pick<Today, 'next' | 'day'> & { knownUntil: Day }) {
  const wording = useWording()
  const { t } = wording
  if (!next && knownUntil <= day) return null
  return (
    <Card>
      {next ? (
        <Row
          icon={next.day === day + 1 ? 'warning' : 'calendar'}
          title={
            next.day === day + 1 ? t('today.tomorrow') : t('today.next', { day: dayText(wording, next.day) })
          }
          subtitle={stoppageSentences(wording, next)[0]?.text}
          onPress={() => openStrike(next.strikes[0].id)}
        />
      ) : (
        <Row icon="calendar" title={t('today.noneAhead', { day: dayText(wording, knownUntil) })} />
      )}
    </Card>
  )
})
