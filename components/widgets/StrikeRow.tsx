import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { IconTile } from '@/components/ui/Row'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours, space, tones } from '@/constants/theme'
import type { StrikeCard } from '@/lib/answers/cards'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import { unbroken } from '@/lib/platform/unbroken'
import { isSupport } from '@/lib/strikes/companyKeys'
import type { Mode, Strike } from '@/lib/strikes/model'
import { cardHours, cardRemarks, cardScope } from '@/lib/wording/cardText'
import { strikeGloss, strikeName } from '@/lib/wording/titles'
import { capitalised } from '@/lib/wording/wording'

/** The icon of what is stopped, which for one part of a company is not always its sector's. */
export function strikeIcon({ sector }: Strike, modes: Mode[]): IconName {
  if (sector === 'general' || sector === 'other') return 'general'
  return modes.includes(sector) ? sector : (modes[0] ?? sector)
}

export const LEVEL_TONES = { yours: 'red', nearby: 'amber', elsewhere: 'grey' } as const

type Props = {
  card: StrikeCard
  date?: string
  /** In place of all its small print. */
  remarks?: string[]
  /** The stoppages that share its card. Each keeps a way to its own screen. */
  alike?: StrikeCard[]
  onOpen?(id: string): void
}

export const StrikeRow = memo(function StrikeRow({
  card,
  date,
  alike = [],
  onOpen = openStrike,
  ...given
}: Props) {
  const wording = useWording()
  const { notice, status, level, modes } = card
  const isOff = status === 'revoked' || status === 'postponed'
  const isOn = status === 'scheduled'
  const hours = cardHours(wording, card)
  const remarks = given.remarks ?? cardRemarks(wording, card)
  // A local operator's gloss would only repeat its types and town.
  const gloss =
    (isSupport(notice) || notice.scope === 'national' || notice.sector === 'flight') &&
    strikeGloss(wording, notice)
  return (
    <Card>
      <Touchable onPress={() => onOpen(notice.id)} style={styles.row} testID={`strike-${notice.id}`}>
        {date && <Text variant="row">{date}</Text>}
        <View style={layout.wideRow}>
          <IconTile
            name={strikeIcon(notice, modes)}
            colour={tones[isOn ? LEVEL_TONES[level] : 'grey'].solid}
          />
          <View style={[layout.fill, layout.lines]}>
            <Text variant="cardTitle" numberOfLines={3} struck={isOff} muted={isOff}>
              {strikeName(wording, notice)}
            </Text>
            {gloss && <Footnote>{capitalised(gloss)}</Footnote>}
            <Text variant="caption" colour={isOff ? colours.muted : colours.accent}>
              {cardScope(wording, card)}
            </Text>
            {hours && (
              <Text struck={isOff} muted={!isOn}>
                {unbroken(hours)}
              </Text>
            )}
          </View>
          <Icon name="forward" colour={colours.muted} />
        </View>
        {!isOn && (
          <View style={layout.wrap}>
            <Tag label={wording.t(`strike.${status}`)} tone="grey" icon={isOff ? 'revoked' : 'finish'} />
          </View>
        )}
        {remarks.length > 0 && <Footnote>{remarks.join('\n')}</Footnote>}
      </Touchable>
      {alike.map(({ notice: other }) => (
        <Touchable
          key={other.id}
          onPress={() => onOpen(other.id)}
          style={[layout.row, styles.row]}
          testID={`strike-${other.id}`}
        >
          <Text variant="caption" muted style={layout.fill}>
            {wording.t('today.alike', { name: strikeName(wording, other) })}
          </Text>
          <Icon name="forward" colour={colours.muted} />
        </Touchable>
      ))}
    </Card>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.gap, gap: space.small },
})
