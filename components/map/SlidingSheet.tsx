import BottomSheet, { BottomSheetFlatList, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { colours, space } from '@/constants/theme'
import { useBackButton } from '@/lib/hooks/useBackButton'
import { openStrike } from '@/lib/navigation'
import { RegionStrikes, type SheetProps } from './RegionStrikes'

const HEIGHTS = ['55%', '90%']

// The library's own background and handle are sliders with English labels.
const Background = ({ style }: BottomSheetBackgroundProps) => <View style={[style, styles.sheet]} />
const Handle = () => <View style={styles.handle} />

export default function SlidingSheet({ onClose, ...content }: SheetProps) {
  const sheet = useRef<BottomSheet>(null)
  const chosenStrike = useRef<string | null>(null)
  // A modal that opens over a moving sheet can leave it stuck, so the strike waits until it has closed.
  const closeAndOpen = (id: string) => {
    chosenStrike.current = id
    sheet.current?.close()
  }
  const onClosed = () => {
    onClose()
    if (chosenStrike.current) openStrike(chosenStrike.current)
  }
  useBackButton(() => {
    sheet.current?.close()
    return true
  })
  return (
    <GestureHandlerRootView style={styles.overlay}>
      <BottomSheet
        ref={sheet}
        snapPoints={HEIGHTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClosed}
        // By default the whole sheet is one control, which hides its rows from screen readers.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <RegionStrikes
          {...content}
          List={BottomSheetFlatList as never}
          onOpen={closeAndOpen}
          onClose={() => sheet.current?.close()}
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
})
