import { FlatList, View } from 'react-native'
import { NextTrips } from '@/components/trips/NextTrips'
import { SectionLabel } from '@/components/ui/Card'
import { useHasOpened } from '@/components/ui/Deferred'
import { layout } from '@/components/ui/layout'
import { useContentStyle } from '@/components/ui/Screen'
import { TabFrame } from '@/components/ui/TabFrame'
import { usePullToRefresh } from '@/components/ui/usePullToRefresh'
import { Banner } from '@/components/widgets/Banner'
import { ItalianTimeNote, NoData, SkippedNote, StorageNote } from '@/components/widgets/DataNotes'
import { FollowsCard } from '@/components/widgets/FollowsCard'
import { Invitations } from '@/components/widgets/Invitations'
import { OtherStrikes } from '@/components/widgets/OtherStrikes'
import { RingingNote } from '@/components/widgets/RingingNote'
import { StatStrip } from '@/components/widgets/StatStrip'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import { WeekStrip } from '@/components/widgets/WeekStrip'
import type { StrikeCard } from '@/lib/answers/cards'
import { answerToday } from '@/lib/answers/today'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { useWording } from '@/lib/hooks/useWording'
import { without } from '@/lib/lists'

const today = ({ strikes, travel, trust, now }: Facts) => trust && answerToday(strikes, travel, trust, now)

const renderCard = ({ item }: { item: StrikeCard }) => <StrikeRow card={item} withTimeline />

export default function TodayScreen() {
  const { t } = useWording()
  const answer = useAnswer(today)
  // The banner is the answer, so nothing below it holds it up.
  const hasOpened = useHasOpened()
  const cards = answer?.cards.filter(({ level }) => level !== 'elsewhere') ?? []
  const header = (
    <View style={layout.cards}>
      {answer && <StatStrip tiles={answer.tiles} />}
      {answer && <Banner answer={answer} />}
      {hasOpened && (
        <>
          <ItalianTimeNote />
          <StorageNote />
          <SkippedNote />
          {answer ? <FollowsCard follows={answer.follows} /> : <NoData />}
          <RingingNote />
          {cards.length > 0 && <SectionLabel>{t('today.strikes')}</SectionLabel>}
        </>
      )}
    </View>
  )
  const footer = (
    <View style={layout.cards}>
      {answer && <OtherStrikes cards={without(answer.cards, cards)} />}
      {answer && <WeekStrip week={answer.week} />}
      <NextTrips />
      {answer && <Invitations />}
    </View>
  )
  return (
    <TabFrame>
      <FlatList
        testID="today"
        data={hasOpened ? cards : null}
        keyExtractor={(card) => card.key}
        renderItem={renderCard}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        ListHeaderComponent={header}
        ListFooterComponent={hasOpened ? footer : null}
        contentContainerStyle={useContentStyle()}
        refreshControl={usePullToRefresh()}
      />
    </TabFrame>
  )
}
