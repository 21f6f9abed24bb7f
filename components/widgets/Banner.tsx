import { LinearGradient } from 'expo-linear-gradient'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { Deferred } from '@/components/ui/Deferred'
import { Icon } from '@/components/ui/Icon'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { HAIRLINE, colours, radius, space, tones } from '@/constants/theme'
import type { Lead } from '@/lib/answers/lead'
import type { Statement, TodayAnswer } from '@/lib/answers/today'
import { useLive } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import { bannerText, ribbonText, type BannerText, type Fact } from '@/lib/wording/banner'
import { FreshnessPill } from './FreshnessPill'
import { LANDSCAPE_HEIGHT, Landscape } from './Landscape'
import { PlacesPill } from './PlacesPill'

function iconOf(statement: Statement): IconName {
  if (statement.tone !== 'grey')
    return ({ red: 'warning', amber: 'info', green: 'clear' } as const)[statement.tone]
  return 'endedAt' in statement ? 'finish' : 'unknown'
}

function Ribbon({ lead }: { lead: Lead }) {
  const wording = useWording()
  return (
    <Touchable
      onPress={() => openStrike(lead.notice.id)}
      style={[layout.row, styles.ribbon]}
      testID="tomorrow-ribbon"
    >
      <Icon name="warning" size={16} colour={colours.background} />
      <Text variant="pill" colour={colours.background} style={layout.fill}>
        {ribbonText(wording, lead)}
      </Text>
      <Icon name="forward" size={16} colour={colours.background} />
    </Touchable>
  )
}

function Words({ text, statement }: { text: BannerText; statement: Statement }) {
  return (
    <View testID="today-banner" aria-live="polite" style={styles.statement}>
      <View style={layout.row}>
        <Icon name={iconOf(statement)} size={text.overline ? 18 : 24} colour={tones[statement.tone].text} />
        {text.overline && <Text variant="row">{text.overline}</Text>}
      </View>
      <Text
        variant="hero"
        heading={1}
        colour={colours.white}
        maxFontSizeMultiplier={1.3}
        style={layout.centred}
      >
        {text.headline}
      </Text>
      {text.sentence && (
        <Text
          variant={statement.tone === 'red' ? 'answer' : 'lead'}
          colour={colours.white}
          style={layout.centred}
        >
          {text.sentence}
        </Text>
      )}
      {text.smallPrint && (
        <Text variant="caption" style={layout.centred}>
          {text.smallPrint}
        </Text>
      )}
      {text.warnings.map((warning) => (
        <Text key={warning} variant="row" colour={tones.amber.text} style={layout.centred}>
          {warning}
        </Text>
      ))}
    </View>
  )
}

function FactChip({ icon, label, value }: Fact) {
  return (
    <View accessible style={styles.fact}>
      <View style={styles.factLabel}>
        <Icon name={icon} size={13} />
        <Text variant="tick" style={[layout.centred, layout.shrink]}>
          {label}
        </Text>
      </View>
      <Text variant="row" colour={colours.white} style={layout.centred}>
        {value}
      </Text>
    </View>
  )
}

export function Banner({ answer }: { answer: TodayAnswer }) {
  const wording = useWording()
  const text = useLive(useCallback((now) => bannerText(wording, answer, now), [wording, answer]))
  const { statement, noticeId, tomorrow } = answer
  const words = <Words text={text} statement={statement} />
  return (
    <View style={layout.bleed}>
      <LinearGradient colors={tones[statement.tone].sky} style={styles.sky}>
        <View style={[layout.row, styles.top]}>
          <PlacesPill />
          <FreshnessPill />
        </View>
        {tomorrow && <Ribbon lead={tomorrow} />}
        {noticeId ? <Touchable onPress={() => openStrike(noticeId)}>{words}</Touchable> : words}
      </LinearGradient>
      <View style={styles.ground}>
        <Deferred>
          <Landscape tone={statement.tone} />
        </Deferred>
        <View style={styles.facts}>
          {text.facts.map((fact) => (
            <FactChip key={fact.icon} {...fact} />
          ))}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  sky: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  top: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  ribbon: {
    marginBottom: space.small,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.card,
    backgroundColor: tones.amber.solid,
  },
  statement: { alignItems: 'center', gap: space.tight },
  ground: {
    minHeight: LANDSCAPE_HEIGHT,
    justifyContent: 'flex-end',
    paddingTop: 84,
    paddingBottom: space.small,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.tight + space.hair,
    marginHorizontal: space.gap,
  },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.tight,
    paddingVertical: space.small,
    backgroundColor: colours.deepFrost,
    borderWidth: HAIRLINE,
    borderColor: colours.frostEdge,
    borderRadius: radius.card,
  },
  factLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.tight },
})
