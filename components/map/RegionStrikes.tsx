import type { ComponentType, ReactElement } from 'react'
import { StyleSheet, View, type FlatListProps } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { useContentStyle } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import { space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import type { StrikeCard } from '@/lib/answers/cards'

export type SheetProps = {
  title: string
  subtitle: string
  cards: StrikeCard[]
  /** What goes above the cards, or in their place. */
  notes: ReactElement | null
  onClose(): void
}

type Props = SheetProps & { List: ComponentType<FlatListProps<StrikeCard>>; onOpen?(id: string): void }

/** What the region sheet holds. */
export function RegionStrikes({ title, subtitle, cards, notes, onClose, onOpen, List }: Props) {
  const { t } = useWording()
  return (
    <>
      <View style={[layout.row, layout.column, styles.header]}>
        <View style={layout.fill}>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          <Text muted>{subtitle}</Text>
        </View>
        <IconButton icon="close" label={t('action.close')} onPress={onClose} />
      </View>
      <List
        testID="region-sheet"
        data={cards}
        keyExtractor={(card) => card.key}
        renderItem={({ item }) => <StrikeRow card={item} onOpen={onOpen} />}
        ListHeaderComponent={notes}
        contentContainerStyle={useContentStyle(true)}
        initialNumToRender={5}
      />
    </>
  )
}

const styles = StyleSheet.create({ header: { paddingLeft: space.gutter, paddingRight: space.small } })
