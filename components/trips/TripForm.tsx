import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Deferred } from '@/components/ui/Deferred'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { ModalScreen } from '@/components/ui/Screen'
import {
  MAX_YEARS_AHEAD,
  changedDraft,
  dateProblemOf,
  problemOf,
  tripOf,
  type DraftProblem,
  type TripDraft,
} from '@/lib/answers/tripDraft'
import { MAX_TRIPS } from '@/lib/answers/tripList'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { askPermission } from '@/lib/reminders/actions'
import { hasRoomFor, saveTrip } from '@/lib/storage/tripChanges'
import type { Trip } from '@/lib/travel/model'
import { LeavingBar, SaveBar } from './FormBars'
import { TripAdvice } from './TripAdvice'
import { TripFields } from './TripFields'
import { TripVerdict } from './TripVerdict'
import { useTripAnswer } from './useTrips'

function Outcome({ trip }: { trip: Trip }) {
  const answer = useTripAnswer(trip)
  return (
    <>
      <TripVerdict answer={answer} />
      <Footnote>{useWording().t('trip.watched')}</Footnote>
      <TripAdvice answer={answer} />
    </>
  )
}

type Props = {
  initial: TripDraft
  /** For a saved trip. A mere check can be left with no question. */
  onLeave?(): void
  onSaved?(): void
}

export function TripForm({ initial, onLeave, onSaved }: Props) {
  const { t } = useWording()
  const navigation = useNavigation()
  const today = useToday()
  const [draft, setDraft] = useState(initial)
  const [refusal, setRefusal] = useState<DraftProblem | null>(null)
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  const trip = useMemo(() => tripOf(draft), [draft])
  const problem = problemOf(draft, today)
  const dateProblem = dateProblemOf(draft, today)
  const message = refusal ?? problem
  const problemText = (one: DraftProblem) =>
    t(`tripProblem.${one.kind}`, { query: '', ...one, years: MAX_YEARS_AHEAD, most: MAX_TRIPS })

  const isEdited = Boolean(onLeave) && JSON.stringify(draft) !== JSON.stringify(initial)
  usePreventRemove(isEdited, ({ data }) => setLeaving(data.action))

  function change(changes: Partial<TripDraft>) {
    setRefusal(null)
    setLeaving(null)
    setDraft((before) => changedDraft(before, changes))
  }

  function save() {
    const reason = problem ?? (hasRoomFor(trip.id) ? null : { kind: 'full' })
    setRefusal(reason)
    if (reason) return
    void saveTrip(trip).then(askPermission)
    onSaved?.()
  }

  return (
    <View style={layout.screen}>
      <ModalScreen>
        <Deferred>
          <TripFields
            draft={draft}
            trip={trip}
            dateProblem={dateProblem && problemText(dateProblem)}
            onChange={change}
          />
          {onLeave && <Button label={t('action.cancel')} onPress={onLeave} />}
          {!problem && <Outcome trip={trip} />}
        </Deferred>
      </ModalScreen>
      {leaving ? (
        <LeavingBar onStay={() => setLeaving(null)} onLeave={() => navigation.dispatch(leaving)} />
      ) : (
        <SaveBar
          trip={trip}
          problem={message && problemText(message)}
          isRefused={refusal !== null}
          onSave={save}
        />
      )}
    </View>
  )
}
