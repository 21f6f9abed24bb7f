import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { Toggle } from '@/components/ui/Toggle'
import type { Mode } from '@/constants/modes'
import { MIN_TARGET, space } from '@/constants/theme'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { without } from '@/lib/lists'
import { setWholeType } from '@/lib/storage/preferences'
import { offeredAmong, replacedByPicks } from '@/lib/travel/wholeTypes'
import { wholeTypesText, wholeTypeText } from '@/lib/wording/settings'

/** A switch for each of some types that is ticked: "All buses in Rome". */
export function WholeTypes({ modes }: { modes: Mode[] }) {
  const wording = useWording()
  const travel = usePreferences()
  const shown = offeredAmong(modes, travel)
  if (shown.length === 0) return null
  return (
    <Card>
      {shown.map((mode) => {
        const label = wholeTypeText(wording, mode, travel)
        const isRide = !travel.occasionalSectors.includes(mode)
        return (
          <View key={mode} style={[layout.wideRow, styles.row]}>
            <Icon name={mode} />
            <Text variant="row" muted={!isRide} style={layout.fill}>
              {label}
            </Text>
            <Toggle
              label={label}
              value={isRide}
              onChange={(isOn) => setWholeType(mode, isOn)}
              testID={`type-toggle-${mode}`}
            />
          </View>
        )
      })}
    </Card>
  )
}

/** Says so when types that were off while this screen was open are rides again, for want of a pick. */
export function TypesBackNote() {
  const wording = useWording()
  const travel = usePreferences()
  const [wereOff, setWereOff] = useState(travel.replacedSectors)
  if (travel.replacedSectors.length > wereOff.length) setWereOff(travel.replacedSectors)
  const back = without(wereOff, [...replacedByPicks(travel), ...travel.switchedSectors])
  const types = wholeTypesText(wording, travel, back)
  return types ? <Note text={wording.t('picker.typesBack', { types })} /> : null
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET, paddingHorizontal: space.gutter, paddingVertical: space.tight },
})
