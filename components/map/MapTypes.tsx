import { View } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { OfflineBadge } from '@/components/widgets/DataNotes'
import { colours } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { MODES, type Mode } from '@/lib/strikes/model'
import { typesText } from '@/lib/wording/calendar'

type Props = { own: Mode[]; showsAll: boolean; hidden: number; onShowAll(showsAll: boolean): void }

/** Says which types the map shows, and what that leaves out. */
export function MapTypes({ own, showsAll, hidden, onShowAll }: Props) {
  const wording = useWording()
  const { t } = wording
  return (
    <View style={layout.wideRow} testID="map-types">
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <Text variant="row" style={layout.shrink}>
            {typesText(wording, showsAll ? MODES : own)}
          </Text>
          <OfflineBadge />
        </View>
        {hidden > 0 && (
          <Text variant="caption" colour={colours.accent}>
            {t('map.hidden', { count: hidden })}
          </Text>
        )}
      </View>
      {MODES.some((mode) => !own.includes(mode)) && (
        <Chip label={t('map.allTypes')} selected={showsAll} onPress={() => onShowAll(!showsAll)} />
      )}
    </View>
  )
}
