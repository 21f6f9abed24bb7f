import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { OfflineBadge } from '@/components/widgets/DataNotes'
import { useWording } from '@/lib/hooks/useWording'
import { MODES, type Mode } from '@/lib/strikes/model'
import { typesText } from '@/lib/wording/calendar'

type Props = { own: Mode[]; showsAll: boolean; hidden: number; onShowAll(showsAll: boolean): void }

/** Says which types the map shows, and how many strikes the others would add. */
export function MapTypes({ own, showsAll, hidden, onShowAll }: Props) {
  const wording = useWording()
  const { t } = wording
  return (
    <View style={layout.wrap} testID="map-types">
      <View style={[layout.wrap, styles.types]}>
        <Text variant="row" style={layout.shrink}>
          {typesText(wording, showsAll ? MODES : own)}
        </Text>
        <OfflineBadge />
      </View>
      {MODES.some((mode) => !own.includes(mode)) && (
        <Chip
          label={hidden > 0 ? `${t('map.allTypes')} +${hidden}` : t('map.allTypes')}
          selected={showsAll}
          onPress={() => onShowAll(!showsAll)}
        />
      )}
    </View>
  )
}

// With large text, the chip moves to a line of its own.
const styles = StyleSheet.create({ types: { flexGrow: 1, flexShrink: 1, flexBasis: 120 } })
