import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { IconButton } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { useContentStyle } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import { colours, space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import type { Stoppage } from '@/lib/strikes/stoppages'

type Props = { title: string; subtitle: string; stoppages: Stoppage[]; emptyText: string; onClosed(): void }

const HEIGHTS = ['55%', '90%']

export default function RegionSheet({ title, subtitle, stoppages, emptyText, onClosed }: Props) {
  const { t } = useWording()
  const sheet = useRef<BottomSheet>(null)
  const chosenStrike = useRef<string | null>(null)
  // A modal that opens over a moving sheet can leave it stuck, so the strike waits until it has closed.
  const closeAndOpen = (id: string) => {
    chosenStrike.current = id
    sheet.current?.close()
  }
  const onClose = () => {
    onClosed()
    if (chosenStrike.current) openStrike(chosenStrike.current)
  }
  return (
    <GestureHandlerRootView style={styles.overlay}>
      <BottomSheet
        ref={sheet}
        snapPoints={HEIGHTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClose}
        // By default the sheet is one unnamed slider, which hides its rows from screen readers.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={({ style }) => <View style={[style, styles.sheet]} />}
        handleComponent={() => <View style={styles.handle} />}
      >
        <View style={[layout.row, layout.column, styles.header]}>
          <View style={layout.fill}>
            <Text variant="title" heading={2}>
              {title}
            </Text>
            <Text muted>{subtitle}</Text>
          </View>
          <IconButton icon="close" label={t('action.close')} onPress={() => sheet.current?.close()} />
        </View>
        <BottomSheetFlatList
          testID="region-sheet"
          data={stoppages}
          keyExtractor={(stoppage: Stoppage) => stoppage.key}
          renderItem={({ item }: { item: Stoppage }) => <StrikeRow stoppage={item} onOpen={closeAndOpen} />}
          ListEmptyComponent={<EmptyState icon="calendar" text={emptyText} />}
          contentContainerStyle={useContentStyle(true)}
          initialNumToRender={5}
        />
      </BottomSheet>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colours.bars,
    borderTopLeftRadius: space.section,
    borderTopRightRadius: space.section,
    borderTopWidth: 1,
    borderColor: colours.track,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginVertical: space.small,
    backgroundColor: colours.outline,
  },
  header: { paddingLeft: space.gutter, paddingRight: space.small },
})
