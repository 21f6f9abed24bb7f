import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import type { MetroLine } from '@/constants/metroLines'
import { inkOn, radius, space } from '@/constants/theme'

export function LineBadge({ line }: { line: MetroLine }) {
  return (
    <View style={[styles.badge, { backgroundColor: line.colour }]}>
      <Text variant="row" colour={inkOn(line.colour)}>
        {line.code}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: 28,
    paddingHorizontal: space.tight,
    borderRadius: radius.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
