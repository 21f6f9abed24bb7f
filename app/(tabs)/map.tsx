import { useCallback, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { DayChips } from '@/components/map/DayChips'
import { MapKey } from '@/components/map/MapKey'
import { MapTypes } from '@/components/map/MapTypes'
import { RegionMap } from '@/components/map/RegionMap'
import { RegionSheet } from '@/components/map/RegionSheet'
import { onceShown } from '@/components/shell/onceShown'
import { Deferred } from '@/components/ui/Deferred'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { TabScreen, useContentStyle } from '@/components/ui/Screen'
import { TabFrame } from '@/components/ui/TabFrame'
import { QuietNote } from '@/components/upcoming/QuietNote'
import { NoData } from '@/components/widgets/DataNotes'
import type { RegionCode } from '@/constants/regions'
import { saysNoStrike } from '@/lib/answers/browsing'
import { MAP_DAYS, answerMap } from '@/lib/answers/map'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { useToday } from '@/lib/hooks/useLive'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { MODES } from '@/lib/strikes/model'

function MapScreen() {
  const { t } = useWording()
  const own = usePreference('sectors')
  const today = useToday()
  const contentStyle = useContentStyle()
  const [chosenDay, setDay] = useState(today)
  const [showsAll, setShowsAll] = useState(false)
  const [selected, setSelected] = useState<RegionCode | null>(null)
  const day = Math.min(Math.max(chosenDay, today), today + MAP_DAYS)
  const modes = showsAll ? MODES : own
  const answer = useAnswer(
    useCallback(
      ({ strikes, trust, now }: Facts) => trust && answerMap(strikes, modes, trust, day, now),
      [modes, day],
    ),
  )
  if (!answer) {
    return (
      <TabScreen title={t('tabs.map')}>
        <NoData />
      </TabScreen>
    )
  }

  const { regions, hidden, quiet, doubt } = answer
  const region = regions.find(({ code }) => code === selected)
  return (
    <TabFrame>
      <ScrollView contentContainerStyle={[contentStyle, styles.content]} testID="map">
        <DayChips today={today} chosen={day} onChoose={setDay} />
        <MapTypes own={own} showsAll={showsAll} hidden={hidden} onShowAll={setShowsAll} />
        {doubt ? <Note text={t(`doubt.${doubt}`)} /> : !saysNoStrike(quiet) && <QuietNote quiet={quiet} />}
        {regions.some(({ isEve }) => isEve) && <Note text={t('caution.trainsOnEve')} />}
        <Deferred>
          <View style={[styles.map, layout.bleed]}>
            <RegionMap regions={regions} selected={selected} onSelect={setSelected} />
          </View>
          {hidden > 0 && <Footnote>{t('map.hidden', { count: hidden })}</Footnote>}
          <MapKey regions={regions} quiet={quiet} onSelect={setSelected} />
        </Deferred>
      </ScrollView>
      {region && (
        <RegionSheet
          region={region}
          day={day}
          modes={modes}
          quiet={quiet}
          onShowAll={() => setShowsAll(true)}
          onClose={() => setSelected(null)}
        />
      )}
    </TabFrame>
  )
}

export default onceShown(MapScreen)

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // On a small phone the screen scrolls, rather than the map shrinking.
  map: { flexGrow: 1, minHeight: 320 },
})
