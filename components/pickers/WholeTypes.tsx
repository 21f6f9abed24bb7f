import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { Toggle } from '@/components/ui/Toggle'
import { MODES, type Mode } from '@/constants/modes'
import { MIN_TARGET, space } from '@/constants/theme'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { common, without } from '@/lib/lists'
import { setWholeType } from '@/lib/storage/preferences'
import { existsFor } from '@/lib/travel/rides'
import { wholeTypesText, wholeTypeText } from '@/lib/wording/settings'

/** A switch for each of some types that is ticked: "All buses in Rome". */
export function WholeTypes({ modes }: { modes: Mode[] }) {
  const wording = useWording()
  const travel = usePreferences()
  const shown = common(MODES, common(modes, travel.sectors)).filter((mode) => existsFor(mode, travel))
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

/** Says so when a change on this screen has left a place with no pick, and whole types are rides again. */
export function TypesBackNote() {
  const wording = useWording()
  const travel = usePreferences()
  const [wereReplaced] = useState(travel.replacedSectors)
  const types = wholeTypesText(wording, travel, without(wereReplaced, travel.switchedSectors))
  return types ? <Note text={wording.t('picker.typesBack', { types })} /> : null
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET, paddingHorizontal: space.gutter, paddingVertical: space.tight },
})
