import Constants from 'expo-constants'
import { StyleSheet } from 'react-native'
import MapView, { Polygon } from 'react-native-maps'
import { colours } from '@/constants/theme'
import { memoByKey } from '@/lib/memo'
import { DrawnMap } from './DrawnMap'
import { ITALY, outlinesOf, shadeOf, type RegionMapProps } from './shapes'

const WHOLE_OF_ITALY = {
  latitude: (ITALY.north + ITALY.south) / 2,
  longitude: (ITALY.east + ITALY.west) / 2,
  latitudeDelta: ITALY.north - ITALY.south,
  longitudeDelta: ITALY.east - ITALY.west,
}
const SEE_THROUGH = 'cc'

const outlines = memoByKey(outlinesOf)

function SystemMap({ regions, selected, onSelect }: RegionMapProps) {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={WHOLE_OF_ITALY}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      aria-hidden
    >
      {regions.flatMap(({ code, count }) =>
        outlines(code).map((coordinates, index) => (
          <Polygon
            key={`${code}-${index}`}
            testID={index === 0 ? `region-${code}` : undefined}
            coordinates={coordinates}
            fillColor={`${shadeOf(count)}${SEE_THROUGH}`}
            strokeColor={code === selected ? colours.white : colours.outline}
            strokeWidth={code === selected ? 2 : 1}
            tappable
            onPress={() => onSelect(code)}
          />
        )),
      )}
    </MapView>
  )
}

// Google's map crashes an Android build that has no key.
export const RegionMap =
  process.env.EXPO_OS === 'ios' || Constants.expoConfig?.extra?.hasMapKey ? SystemMap : DrawnMap
