import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { DayBar } from '@/components/timeline/DayBar'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import type { LineState } from '@/lib/metro/status'
import { openLine } from '@/lib/navigation'
import { LineBadge } from './LineBadge'
import { LineReason, LineStatusTag, type LineProps } from './LineStatus'

const LineRow = memo(function LineRow(props: LineProps) {
  const { t } = useWording()
  const { line, day, segments } = props.state
  return (
    <Touchable onPress={() => openLine(line.id)} style={styles.row} testID={`line-card-${line.id}`}>
      <View style={layout.wrap}>
        <LineBadge line={line} />
        <Text variant="row" style={styles.city}>
          {t(`city.${line.city}`)}
        </Text>
        <LineStatusTag {...props} testID={`line-status-${line.id}`} />
      </View>
      <LineReason {...props} />
      {segments.length > 0 && <DayBar day={day} segments={segments} />}
    </Touchable>
  )
})

export const LinesCard = memo(function LinesCard({
  lines,
  isDoubtful,
}: {
  lines: LineState[]
  isDoubtful: boolean
}) {
  const { t } = useWording()
  if (lines.length === 0) {
    return (
      <Card>
        <Row
          icon="metro"
          title={t('line.invite')}
          subtitle={t('line.inviteHint')}
          onPress={() => router.navigate('/metro')}
        />
      </Card>
    )
  }
  return (
    <Card title={t('line.cardTitle')} icon="metro">
      {lines.map((state) => (
        <LineRow key={state.line.id} state={state} isDoubtful={isDoubtful} />
      ))}
    </Card>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.gap, gap: space.small },
  city: { flexGrow: 1 },
})
