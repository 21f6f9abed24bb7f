import { StyleSheet, View } from 'react-native'
import { layout } from '@/components/ui/layout'
import { IconTile } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { LineBadge } from '@/components/widgets/LineBadge'
import { linesWithIds } from '@/constants/metroLines'
import { useWording } from '@/lib/hooks/useWording'
import type { Follow } from '@/lib/travel/rides'
import { operatorOf } from '@/lib/wording/followText'
import { lineTitle } from '@/lib/wording/titles'

/** A line's badge and name, or an operator's icon and name. */
export function FollowName({ follow, large }: { follow: Follow; large?: boolean }) {
  const wording = useWording()
  const [line] = follow.kind === 'line' ? linesWithIds([follow.id]) : []
  const operator = operatorOf(follow)
  const names = line ? [lineTitle(wording, line), ...(large ? [operator.name] : [])] : [operator.name]
  return (
    <View style={[layout.row, layout.shrink, styles.name]}>
      {line ? <LineBadge line={line} /> : <IconTile name={operator.modes[0]!} />}
      <Text variant={large ? 'title' : 'row'} heading={large ? 2 : undefined} style={layout.shrink}>
        {names.join(' · ')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ name: { flexGrow: 1 } })
