import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { HAIRLINE, colours, radius, space, tones, type Tone } from '@/constants/theme'
import { useIsSyncing } from '@/lib/hooks/useFeed'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import type { Today, Verdict } from '@/lib/strikes/today'
import type { Freshness } from '@/lib/sync/freshness'
import { refresh } from '@/lib/refresh/refresh'
import { bannerFacts } from '@/lib/wording/bannerFacts'
import { dayText } from '@/lib/wording/dates'
import { bannerLines } from '@/lib/wording/stoppages'
import { capitalised } from '@/lib/wording/wording'
import { Aqueduct } from './Aqueduct'

const LOOKS: Record<Verdict['kind'] | 'unsure', { tone: Tone; icon: IconName }> = {
  direct: { tone: 'red', icon: 'warning' },
  aside: { tone: 'amber', icon: 'info' },
  ended: { tone: 'grey', icon: 'finish' },
  none: { tone: 'green', icon: 'clear' },
  unsure: { tone: 'grey', icon: 'unknown' },
}

function FreshnessPill({ ageInDays, doubt }: Freshness) {
  const { t } = useWording()
  const isSyncing = useIsSyncing()
  const age = ageInDays === 0 ? t('data.fresh') : t('data.age', { count: ageInDays })
  return (
    <Touchable
      onPress={refresh}
      aria-label={`${age}. ${t('action.refresh')}`}
      aria-busy={isSyncing}
      style={layout.shrink}
    >
      <View style={[layout.row, styles.frosted, styles.pill]}>
        <View style={[styles.dot, { backgroundColor: tones[doubt ? 'amber' : 'green'].solid }]} />
        <Text variant="tick" style={layout.shrink}>
          {age}
        </Text>
        <Icon name="refresh" size={12} colour={isSyncing ? colours.accent : colours.text} />
      </View>
    </Touchable>
  )
}

export function Banner({ today, freshness }: { today: Today; freshness: Freshness }) {
  const wording = useWording()
  const { t } = wording
  const hasRegions = usePreference('regionCodes').length > 0
  const isQuiet = today.verdict.kind === 'none'
  const isUnknown = isQuiet && freshness.doubt === 'cannotCover'
  const { tone, icon } = LOOKS[isQuiet && freshness.doubt ? 'unsure' : today.verdict.kind]
  const lines = isUnknown ? [] : bannerLines(wording, today, hasRegions)
  return (
    <LinearGradient colors={tones[tone].sky} style={styles.banner}>
      <Aqueduct />
      <View style={[layout.row, styles.top]}>
        <Text variant="caption" style={layout.shrink}>
          {capitalised(dayText(wording, today.day, 'long'))}
        </Text>
        <FreshnessPill {...freshness} />
      </View>
      <View testID="today-banner" aria-live="polite" style={styles.statement}>
        <Icon name={icon} size={26} colour={tones[tone].text} />
        <Text
          variant="hero"
          heading={1}
          colour={colours.white}
          maxFontSizeMultiplier={1.3}
          style={layout.centred}
        >
          {t(isUnknown ? 'banner.cannotCover' : isQuiet ? 'banner.none' : 'banner.strike')}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="lead" style={layout.centred}>
            {line}
          </Text>
        ))}
        {freshness.doubt && (
          <Text variant="row" colour={tones.amber.text} style={layout.centred}>
            {t(`doubt.${freshness.doubt}`)}
          </Text>
        )}
      </View>
      <View style={styles.facts}>
        {bannerFacts(wording, today, freshness).map(({ label, value }) => (
          <View key={label} accessible style={[styles.frosted, styles.fact]}>
            <Text variant="tick" style={layout.centred}>
              {label}
            </Text>
            <Text variant="row" colour={colours.white} style={layout.centred}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    overflow: 'hidden',
  },
  top: { justifyContent: 'space-between', marginTop: space.tight },
  statement: { alignItems: 'center', gap: space.tight },
  frosted: {
    backgroundColor: colours.frost,
    borderWidth: HAIRLINE,
    borderColor: colours.frostEdge,
    borderRadius: radius.card,
  },
  pill: { gap: space.tight, paddingHorizontal: space.small, paddingVertical: space.tight },
  dot: { width: 6, height: 6, borderRadius: 3 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small, marginTop: 32 },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.tight,
    paddingVertical: space.small,
  },
})
