// What stays under the trip's form while that scrolls.
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { BottomBar } from '@/components/ui/BottomBar'
import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { colours, space, tones } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import type { Trip } from '@/lib/travel/model'
import { useTripAnswer, useTripReason } from './useTrips'
import { VerdictTag } from './VerdictTag'

const LEAST_TEXT_WIDTH = 140
/** With larger text the reason would cover the form, and it is on the page too. */
const LARGEST_SCALE_WITH_REASON = 1.3

function ShortVerdict({ trip }: { trip: Trip }) {
  const answer = useTripAnswer(trip)
  const reason = useTripReason(answer)
  const { fontScale } = useWindowDimensions()
  return (
    <>
      <View style={layout.wrap}>
        <VerdictTag answer={answer} testID="trip-bar-verdict" />
      </View>
      {fontScale <= LARGEST_SCALE_WITH_REASON && <Text variant="caption">{reason}</Text>}
    </>
  )
}

type SaveProps = { trip: Trip; problem: string | null; isRefused: boolean; onSave(): void }

/** The verdict so far, or what keeps the form from having one. */
export function SaveBar({ trip, problem, isRefused, onSave }: SaveProps) {
  const { t } = useWording()
  const minWidth = LEAST_TEXT_WIDTH * Math.min(useWindowDimensions().fontScale, 2)
  return (
    <BottomBar testID="trip-bar">
      <View style={layout.wrap}>
        <View style={[layout.fill, styles.verdict, { minWidth }]} aria-live="polite">
          {problem ? (
            <Text colour={isRefused ? tones.red.text : colours.muted} role={isRefused ? 'alert' : undefined}>
              {problem}
            </Text>
          ) : (
            <ShortVerdict trip={trip} />
          )}
        </View>
        <Button label={t('trip.save')} onPress={onSave} primary={!problem} testID="trip-save" />
      </View>
    </BottomBar>
  )
}

export function LeavingBar({ onStay, onLeave }: { onStay(): void; onLeave(): void }) {
  const { t } = useWording()
  return (
    <BottomBar testID="trip-bar">
      <Text role="alert">{t('trip.unsaved')}</Text>
      <Button label={t('trip.keepEditing')} onPress={onStay} primary />
      <Button label={t('trip.discard')} onPress={onLeave} />
    </BottomBar>
  )
}

const styles = StyleSheet.create({ verdict: { gap: space.tight } })
