import { useCallback, type ComponentType } from 'react'
import { StyleSheet, View, type FlatListProps } from 'react-native'
import { Button, IconButton } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { useContentStyle } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { QuietNote } from '@/components/upcoming/QuietNote'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import type { Mode } from '@/constants/modes'
import { space } from '@/constants/theme'
import type { Quiet } from '@/lib/answers/doubt'
import { blankReason, regionCards, type RegionDay } from '@/lib/answers/map'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import type { StrikeCard } from '@/lib/answers/cards'
import type { Day } from '@/lib/time/days'
import { typesText } from '@/lib/wording/calendar'
import { dayName } from '@/lib/wording/dateText'

export type SheetProps = {
  region: RegionDay
  day: Day
  modes: readonly Mode[]
  quiet: Quiet
  onShowAll(): void
  onClose(): void
}

type Props = SheetProps & { List: ComponentType<FlatListProps<StrikeCard>>; onOpen?(id: string): void }

/** What the sheet of a tapped region holds. Only its cards are worked out. */
export function RegionStrikes({ region, day, modes, quiet, onShowAll, onClose, onOpen, List }: Props) {
  const wording = useWording()
  const { t } = wording
  const today = useToday()
  const { code, hidden, isEve } = region
  const cards = useAnswer(
    useCallback(
      ({ strikes, travel, now }: Facts) => regionCards(strikes, travel, { code, modes, day }, now),
      [code, modes, day],
    ),
  )
  const reason = blankReason(region, quiet)
  const notes = (reason || hidden > 0 || isEve) && (
    <View style={layout.cards}>
      {isEve && <Note text={t('caution.trainsOnEve')} />}
      {hidden > 0 && (
        <Note text={t('map.hidden', { count: hidden })}>
          <Button label={t('map.showAll')} onPress={onShowAll} />
        </Note>
      )}
      {reason && <QuietNote quiet={reason} />}
    </View>
  )
  return (
    <>
      <View style={[layout.row, layout.column, styles.header]}>
        <View style={layout.fill}>
          <Text variant="title" heading={2}>
            {t(`region.${code}`)}
          </Text>
          <Text muted>{`${dayName(wording, day, today, 'long')} · ${typesText(wording, modes)}`}</Text>
        </View>
        <IconButton icon="close" label={t('action.close')} onPress={onClose} />
      </View>
      <List
        testID="region-sheet"
        data={cards}
        keyExtractor={(card) => card.key}
        renderItem={({ item }) => <StrikeRow card={item} onOpen={onOpen} />}
        ListHeaderComponent={notes || null}
        contentContainerStyle={useContentStyle(true)}
        initialNumToRender={5}
      />
    </>
  )
}

const styles = StyleSheet.create({ header: { paddingLeft: space.gutter, paddingRight: space.small } })
