import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { Tick } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { Toggle } from '@/components/ui/Toggle'
import { Touchable } from '@/components/ui/Touchable'
import { MODES, type Mode } from '@/constants/modes'
import { space } from '@/constants/theme'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { toggleFilter } from '@/lib/storage/preferences'

/** It keeps its size when it is unticked, so that the next row stays under the finger. */
function TransportRow({ mode }: { mode: Mode }) {
  const { t } = useWording()
  const isTicked = usePreference('sectors').includes(mode)
  const isOccasional = usePreference('occasionalSectors').includes(mode)
  const name = t(`mode.${mode}`)
  const effect = !isTicked ? 'unticked' : isOccasional ? 'occasional' : 'everyday'
  return (
    <View style={[layout.row, styles.row]}>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        onPress={() => toggleFilter('sectors', mode)}
        style={[layout.wideRow, layout.fill, styles.choice]}
      >
        <Tick checked={isTicked} />
        <View style={[layout.fill, layout.lines]}>
          <View style={layout.row}>
            <Icon name={mode} />
            <Text variant="lead" style={layout.fill}>
              {name}
            </Text>
          </View>
          <Footnote>{t(`filters.${effect}`)}</Footnote>
        </View>
      </Touchable>
      {isTicked && (
        <Toggle
          label={`${name}: ${t('filters.onlyForTrips')}`}
          value={isOccasional}
          onChange={() => toggleFilter('occasionalSectors', mode)}
          testID={`occasional-toggle-${mode}`}
        />
      )}
    </View>
  )
}

export function TransportPicker() {
  const { t } = useWording()
  return (
    <>
      <Card>
        <Text variant="pill" muted style={styles.switchesTitle}>
          {t('filters.onlyForTrips')}
        </Text>
        {MODES.map((mode) => (
          <TransportRow key={mode} mode={mode} />
        ))}
      </Card>
      <Note text={t('filters.onlyForTripsHint')} tone="grey" />
    </>
  )
}

const styles = StyleSheet.create({
  row: { paddingRight: space.gutter },
  choice: { paddingLeft: space.gutter, paddingVertical: space.small },
  switchesTitle: { paddingHorizontal: space.gutter, paddingVertical: space.small, textAlign: 'right' },
})
