import { useCallback } from 'react'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/ui/Button'
import { SectionLabel } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { isQuiet } from '@/lib/answers/dayMarks'
import { shownOn, stateOn, type Scope } from '@/lib/answers/upcoming'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import type { Day } from '@/lib/time/days'
import { openTripCheck } from '@/lib/navigation'
import { isScheduled } from '@/lib/travel/stoppages'
import { areaText, typesText } from '@/lib/wording/calendar'
import { dayName, dayText } from '@/lib/wording/dateText'
import { QuietNote } from './QuietNote'

type Props = { day: Day; scope: Scope; onClear(): void }

/** Heads the list when it starts at a chosen day, and says so when that day has no strike. */
export function ChosenDay({ day, scope, onClear }: Props) {
  const wording = useWording()
  const { t } = wording
  const today = useToday()
  const { state, isListed } = useAnswer(
    useCallback(
      ({ strikes, trust, now }: Facts) => ({
        state: trust && stateOn(strikes, scope, trust, day, now),
        isListed: shownOn(strikes, scope, day, now).some(({ stoppage }) => isScheduled(stoppage)),
      }),
      [scope, day],
    ),
  )
  const what = `${areaText(wording, scope)} · ${typesText(wording, scope.shown.sectors)}`
  return (
    <View testID="chosen-day" aria-live="polite">
      <View style={layout.row}>
        <View style={layout.fill}>
          <SectionLabel>{dayName(wording, day, today, 'long')}</SectionLabel>
        </View>
        <IconButton icon="close" label={t('upcoming.fromToday')} onPress={onClear} />
      </View>
      {state === 'eve' ? (
        <Note text={t('caution.trainsOnEve')} />
      ) : (
        state && !isQuiet(state) && !isListed && <Note text={t('upcoming.hidden')} />
      )}
      {state && isQuiet(state) && (
        <QuietNote quiet={state}>
          <Footnote>{t('upcoming.showing', { what })}</Footnote>
          <Button
            label={t('upcoming.checkTripOn', { day: dayText(wording, day, 'short') })}
            icon="trip"
            onPress={() => openTripCheck(day)}
          />
        </QuietNote>
      )}
    </View>
  )
}
