import { useCallback, useMemo, useState } from 'react'
import { FlatList, View } from 'react-native'
import { onceShown } from '@/components/shell/onceShown'
import { SectionLabel } from '@/components/ui/Card'
import { Chip, Strip } from '@/components/ui/Chip'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { TabFrame, Title, useContentStyle, usePullToRefresh } from '@/components/ui/Screen'
import { DoubtNote, ItalianTimeNote, NoData } from '@/components/widgets/DataNotes'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import { useFreshness, useStrikes } from '@/lib/hooks/useFeed'
import { useLive, useToday } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { toggled } from '@/lib/lists'
import { narrowedTravel, upcomingCards } from '@/lib/answers/upcoming'
import { MODES, type Mode } from '@/lib/strikes/model'
import { dayName, dayText } from '@/lib/wording/dates'

function UpcomingScreen() {
  const wording = useWording()
  const { t } = wording
  const strikes = useStrikes()
  const preferences = usePreferences()
  const freshness = useFreshness()
  const today = useToday()
  const [modes, setModes] = useState<Mode[]>([])
  const [allRegions, setAllRegions] = useState(false)
  const filters = useMemo(
    () => narrowedTravel(preferences, modes, allRegions),
    [preferences, modes, allRegions],
  )
  const cards = useLive(useCallback((now) => upcomingCards(strikes, filters, now), [strikes, filters]))

  return (
    <TabFrame>
      <FlatList
        testID="upcoming"
        data={cards}
        keyExtractor={({ day, key }) => `${day}${key}`}
        renderItem={({ item, index }) => (
          <View style={layout.stack}>
            {cards[index - 1]?.day !== item.day && (
              <SectionLabel>{dayName(wording, item.day, today, 'long')}</SectionLabel>
            )}
            <StrikeRow card={item} />
          </View>
        )}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        ListHeaderComponent={
          <View style={layout.cards}>
            <Title>{t('tabs.upcoming')}</Title>
            <Strip>
              <Chip
                label={t('upcoming.allRegions')}
                icon="place"
                selected={allRegions}
                onPress={() => setAllRegions(!allRegions)}
              />
              {MODES.map((mode) => (
                <Chip
                  key={mode}
                  label={t(`mode.${mode}`)}
                  icon={mode}
                  selected={modes.includes(mode)}
                  onPress={() => setModes(toggled(modes, mode))}
                />
              ))}
            </Strip>
            <DoubtNote />
            {filters.regionCodes.length === 0 && (
              <Footnote>{`${t('today.addRegions')}. ${t('today.addRegionsHint')}`}</Footnote>
            )}
            <ItalianTimeNote />
          </View>
        }
        ListEmptyComponent={
          freshness ? <EmptyState icon="calendar" text={t('upcoming.empty')} /> : <NoData />
        }
        ListFooterComponent={
          freshness && (
            <View style={layout.cards}>
              <Note
                text={t('upcoming.knownUntil', { day: dayText(wording, freshness.knownUntil) })}
                tone="grey"
              />
              <Footnote>{t('upcoming.noticeRule')}</Footnote>
            </View>
          )
        }
        contentContainerStyle={useContentStyle()}
        refreshControl={usePullToRefresh()}
      />
    </TabFrame>
  )
}

export default onceShown(UpcomingScreen)
