import { useCallback } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { QuietNote } from '@/components/upcoming/QuietNote'
import type { Quiet } from '@/lib/answers/doubt'
import { blankReason, regionCards, type RegionDay } from '@/lib/answers/map'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import type { Mode } from '@/lib/strikes/model'
import type { Day } from '@/lib/time/days'
import { typesText } from '@/lib/wording/calendar'
import { dayName } from '@/lib/wording/dateText'
import { RegionSheet } from './RegionSheet'

type Props = {
  region: RegionDay
  day: Day
  modes: readonly Mode[]
  quiet: Quiet
  onShowAll(): void
  onClose(): void
}

/** The sheet of the region that was tapped. Only its cards are worked out. */
export function OpenRegion({ region, day, modes, quiet, onShowAll, onClose }: Props) {
  const wording = useWording()
  const { t } = wording
  const today = useToday()
  const { code, hidden, isEve } = region
  const cards = useAnswer(
    useCallback(
      ({ strikes, travel, now }: Facts) => regionCards(strikes, travel, { code, modes, day }, now),
      [code, modes, day],
    ),
  )
  const reason = blankReason(region, quiet)
  const notes = (reason || hidden > 0 || isEve) && (
    <View style={layout.cards}>
      {isEve && <Note text={t('caution.trainsOnEve')} />}
      {hidden > 0 && (
        <Note text={t('map.hidden', { count: hidden })}>
          <Button label={t('map.showAll')} onPress={onShowAll} />
        </Note>
      )}
      {reason && <QuietNote quiet={reason} />}
    </View>
  )
  return (
    <RegionSheet
      title={t(`region.${code}`)}
      subtitle={`${dayName(wording, day, today, 'long')} · ${typesText(wording, modes)}`}
      cards={cards}
      notes={notes || null}
      onClose={onClose}
    />
  )
}
