import { useCallback, useState, type ReactElement, type Ref } from 'react'
import { FlatList, View } from 'react-native'
import { SectionLabel } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { useHasOpened } from '@/components/ui/Deferred'
import { useContentStyle } from '@/components/ui/Screen'
import { usePullToRefresh } from '@/components/ui/usePullToRefresh'
import { NoData } from '@/components/widgets/DataNotes'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import type { StrikeCard } from '@/lib/answers/cards'
import { mayLackStrikes, upcomingPage, type Scope } from '@/lib/answers/upcoming'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { useTrust } from '@/lib/hooks/useFeed'
import { useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import type { Day } from '@/lib/time/days'
import { dayName } from '@/lib/wording/dateText'

const CARDS_PER_PAGE = 12

type Props = {
  scope: Scope
  /** The list starts here, and the header names this day. */
  chosen: Day | null
  header: ReactElement
  ref: Ref<FlatList<StrikeCard>>
}

export function UpcomingList({ scope, chosen, header, ref }: Props) {
  const wording = useWording()
  const { t } = wording
  const trust = useTrust()
  const today = useToday()
  const first = chosen ?? today
  const [paging, setPaging] = useState({ first, area: scope.area, wanted: CARDS_PER_PAGE })
  // The first cards come just after the header, so that opening the tab is two short tasks.
  const isReady = useHasOpened()
  const isSameList = paging.first === first && paging.area === scope.area
  const wanted = !isReady ? 0 : isSameList ? paging.wanted : CARDS_PER_PAGE
  const { cards, hasMore } = useAnswer(
    useCallback(
      ({ strikes, now }: Facts) => upcomingPage(strikes, scope, first, wanted, now),
      [scope, first, wanted],
    ),
  )
  const empty = chosen === null && !hasMore && (
    <EmptyState
      icon="calendar"
      text={t(trust && mayLackStrikes(trust, today) ? 'upcoming.emptyUnsure' : 'upcoming.empty')}
    />
  )
  return (
    <FlatList
      ref={ref}
      testID="upcoming"
      data={cards}
      keyExtractor={({ day, key }) => `${day}${key}`}
      renderItem={({ item, index }) => (
        <View style={layout.stack}>
          {(cards[index - 1]?.day ?? chosen) !== item.day && (
            <SectionLabel>{dayName(wording, item.day, today, 'long')}</SectionLabel>
          )}
          <StrikeRow card={item} />
        </View>
      )}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      onEndReached={() =>
        hasMore && setPaging({ first, area: scope.area, wanted: cards.length + CARDS_PER_PAGE })
      }
      ListHeaderComponent={header}
      ListEmptyComponent={trust ? empty || null : <NoData />}
      ListFooterComponent={trust && !hasMore ? <Footnote>{t('upcoming.noticeRule')}</Footnote> : null}
      contentContainerStyle={useContentStyle()}
      refreshControl={usePullToRefresh()}
    />
  )
}
