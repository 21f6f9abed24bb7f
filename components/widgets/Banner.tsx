import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { Deferred } from '@/components/ui/Deferred'
import { Icon } from '@/components/ui/Icon'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours, radius, scenery, space, tones } from '@/constants/theme'
import { noticeBehind, type Alert } from '@/lib/answers/alerts'
import type { TodayAnswer } from '@/lib/answers/today'
import { openStrike } from '@/lib/navigation'
import { unbroken } from '@/lib/platform/unbroken'
import type { TopText } from '@/lib/wording/today'
import { sentencesText } from '@/lib/wording/wording'
import { BannerPanel } from './BannerPanel'
import { OfflineBadge } from './DataNotes'
import { FreshnessPill } from './FreshnessPill'
import { LANDSCAPE_HEIGHT, Landscape } from './Landscape'
import { PlacesPill } from './PlacesPill'

const ICONS = { red: 'warning', amber: 'info', green: 'clear', grey: 'unknown' } as const

const iconOf = ({ tone, alerts }: TodayAnswer): IconName =>
  tone === 'grey' && alerts[0]?.kind === 'ended' ? 'finish' : ICONS[tone]

function Ribbon({ text, lead }: { text: string; lead: Alert }) {
  return (
    <Touchable
      onPress={() => openStrike(noticeBehind(lead)!.id)}
      style={[layout.row, styles.ribbon]}
      testID="tomorrow-ribbon"
    >
      <Icon name="warning" size={16} colour={colours.background} />
      <Text variant="pill" colour={colours.background} style={layout.fill}>
        {unbroken(text)}
      </Text>
      <Icon name="forward" size={16} colour={colours.background} />
    </Touchable>
  )
}

type Props = { text: TopText; answer: TodayAnswer }

function Words({ text, answer }: Props) {
  return (
    <View testID="today-banner" aria-live="polite" style={styles.statement}>
      <View style={layout.row}>
        <Icon name={iconOf(answer)} size={text.overline ? 18 : 24} colour={tones[answer.tone].text} />
        {text.overline && (
          <Text variant="row" style={layout.shrink}>
            {text.overline}
          </Text>
        )}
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
      {text.details.length > 0 && (
        <Text
          variant={answer.tone === 'red' ? 'answer' : 'lead'}
          colour={colours.white}
          style={layout.centred}
        >
          {unbroken(sentencesText(text.details))}
        </Text>
      )}
      {text.remarks.length > 0 && <Text style={layout.centred}>{text.remarks.join(' ')}</Text>}
      {text.warnings.map((warning) => (
        <Text key={warning} variant="row" colour={tones.amber.text} style={layout.centred}>
          {warning}
        </Text>
      ))}
    </View>
  )
}

export function Banner({ text, answer }: Props) {
  const { tone, tomorrow, alerts, cards } = answer
  const [lead] = alerts
  const noticeId = ((lead && noticeBehind(lead)) ?? (text.overline ? cards[0]?.notice : null))?.id
  const words = <Words text={text} answer={answer} />
  return (
    <View style={layout.bleed}>
      <LinearGradient colors={tones[tone].sky} style={styles.sky}>
        <View style={[layout.row, styles.top]}>
          <PlacesPill day={answer.day} />
          <OfflineBadge />
          <FreshnessPill />
        </View>
        {text.ribbon && <Ribbon text={text.ribbon} lead={tomorrow[0]!} />}
        {noticeId ? <Touchable onPress={() => openStrike(noticeId)}>{words}</Touchable> : words}
      </LinearGradient>
      <View style={[styles.ground, { backgroundColor: scenery[tone].trees }]}>
        <Deferred>
          <Landscape tone={tone} />
        </Deferred>
        <BannerPanel {...text} tone={tone} />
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
    paddingTop: 78,
    paddingBottom: space.gap,
  },
})
