import { router } from 'expo-router'
import { memo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SectionLabel } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { space, tones } from '@/constants/theme'
import type { DayMark } from '@/lib/answers/dayMarks'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import { isoDate, partsOf } from '@/lib/time/days'
import { dayText } from '@/lib/wording/dateText'
import { labelled } from '@/lib/wording/wording'
import { DAY_LOOKS } from './dayLooks'

function openDay({ day, noticeId }: DayMark) {
  if (noticeId) openStrike(noticeId)
  else router.navigate({ pathname: '/upcoming', params: { day: isoDate(day) } })
}

export const WeekStrip = memo(function WeekStrip({ week }: { week: DayMark[] }) {
  const wording = useWording()
  const { t } = wording
  return (
    <View style={layout.cards}>
      <SectionLabel>{t('today.week')}</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={layout.card}
        contentContainerStyle={styles.days}
      >
        {week.map((mark) => {
          const { tone, icon } = DAY_LOOKS[mark.state]
          return (
            <Touchable
              key={mark.day}
              onPress={() => openDay(mark)}
              aria-label={labelled(wording, dayText(wording, mark.day, 'long'), t(`dayState.${mark.state}`))}
              style={[
                styles.day,
                (tone === 'red' || tone === 'amber') && { backgroundColor: tones[tone].tint },
              ]}
              testID={`week-${isoDate(mark.day)}`}
            >
              <Text variant="overline">{dayText(wording, mark.day, 'weekday')}</Text>
              <Text variant="cardTitle">{partsOf(mark.day).date}</Text>
              <Icon name={icon} size={16} colour={tones[tone].solid} />
            </Touchable>
          )
        })}
      </ScrollView>
    </View>
  )
})

const styles = StyleSheet.create({
  days: { flexGrow: 1 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.hair,
    paddingVertical: space.small,
    paddingHorizontal: space.tight,
  },
})
