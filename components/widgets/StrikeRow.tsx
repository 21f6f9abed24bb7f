import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { DayBar } from '@/components/timeline/DayBar'
import { Icon } from '@/components/ui/Icon'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { IconTile } from '@/components/ui/Row'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours, space, tones } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import type { Strike } from '@/lib/strikes/model'
import type { Stoppage } from '@/lib/strikes/stoppages'
import { hoursText } from '@/lib/wording/hours'
import { laneModesText, placeText, strikeName } from '@/lib/wording/names'
import { stoppageRemarks } from '@/lib/wording/stoppages'
import { capitalised } from '@/lib/wording/wording'

export const sectorIcon = ({ sector }: Strike): IconName => (sector === 'other' ? 'general' : sector)

type Props = { stoppage: Stoppage; date?: string; withTimeline?: boolean; onOpen?(id: string): void }

export const StrikeRow = memo(function StrikeRow({
  stoppage,
  date,
  withTimeline,
  onOpen = openStrike,
}: Props) {
  const wording = useWording()
  const { strikes, modes, lanes, segments, day, miss } = stoppage
  const [strike] = strikes
  const remarks = stoppageRemarks(wording, stoppage)
  const isOff = strike.status !== 'scheduled'
  const where = [laneModesText(wording, lanes, modes), placeText(wording, strike)].filter(Boolean).join(' · ')
  return (
    <Touchable
      onPress={() => onOpen(strike.id)}
      style={[layout.card, styles.row]}
      testID={`strike-${strike.id}`}
    >
      {date && <Text variant="row">{date}</Text>}
      <View style={layout.wideRow}>
        <IconTile name={sectorIcon(strike)} colour={tones[isOff ? 'grey' : miss ? 'amber' : 'red'].solid} />
        <View style={[layout.fill, layout.lines]}>
          <Text variant="cardTitle" numberOfLines={3} struck={isOff} muted={isOff}>
            {strikeName(wording, strike)}
          </Text>
          <Text variant="caption" colour={isOff ? colours.muted : colours.accent}>
            {capitalised(where)}
          </Text>
          {segments.length > 0 && (
            <Text struck={isOff} muted={isOff}>
              {capitalised(hoursText(wording, segments))}
            </Text>
          )}
        </View>
        <Icon name="forward" colour={colours.muted} />
      </View>
      {isOff && (
        <View style={layout.wrap}>
          <Tag label={wording.t(`strike.${strike.status}`)} tone="grey" icon="revoked" />
        </View>
      )}
      {withTimeline && !isOff && segments.length > 0 && <DayBar day={day} segments={segments} compact />}
      {remarks.length > 0 && <Footnote>{remarks.join('\n')}</Footnote>}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.gap, gap: space.small },
})
