import { StyleSheet, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colours } from '@/constants/theme'
import { layout } from './layout'

/** What stays under a form while that scrolls. */
export function BottomBar(props: ViewProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={[styles.bar, layout.divided, { paddingBottom: bottom }]}>
      <View style={[layout.column, layout.padded, layout.stack]} {...props} />
    </View>
  )
}

const styles = StyleSheet.create({ bar: { backgroundColor: colours.bars } })
