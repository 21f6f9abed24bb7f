import { Suspense, lazy } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { layout } from '@/components/ui/layout'
import { RegionStrikes, type SheetProps } from './RegionStrikes'

const PlainSheet = (props: SheetProps) => (
  <View style={[StyleSheet.absoluteFill, layout.screen]}>
    <RegionStrikes {...props} List={FlatList} />
  </View>
)

// The sheet brings Reanimated and the gesture handler, so it is downloaded apart. Offline, a plain list stands in.
const Sheet = lazy(() => import('./SlidingSheet').catch(() => ({ default: PlainSheet })))

export const RegionSheet = (props: SheetProps) => (
  <Suspense>
    <Sheet {...props} />
  </Suspense>
)
