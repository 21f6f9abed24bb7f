import { useCallback } from 'react'
import { View } from 'react-native'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { tones, type Tone } from '@/constants/theme'
import type { FollowCard } from '@/lib/answers/follows'
import { useFollowCard } from '@/lib/hooks/useAnswer'
import { useLive } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { unbroken } from '@/lib/platform/unbroken'
import type { Follow } from '@/lib/travel/rides'
import { followLimit } from '@/lib/wording/followText'
import { timeLeftText } from '@/lib/wording/hours'
import type { FollowRowText } from '@/lib/wording/today'

const LOOKS: Record<FollowCard['state'], { tone: Tone; icon: IconName }> = {
  runs: { tone: 'green', icon: 'clear' },
  guaranteed: { tone: 'amber', icon: 'guaranteed' },
  strike: { tone: 'red', icon: 'warning' },
  revoked: { tone: 'grey', icon: 'revoked' },
  unsure: { tone: 'grey', icon: 'unknown' },
}

/** A strike at another part of the company is nearby, as the banner has it. */
const NEARBY = { tone: 'amber', icon: 'info' } as const

export function StatusTag({ card, testID }: { card: FollowCard; testID?: string }) {
  const { t } = useWording()
  return (
    <Tag
      label={t(`lineStatus.${card.state}`)}
      {...(card.companyOnly ? NEARBY : LOOKS[card.state])}
      testID={testID}
    />
  )
}

/** The live status of any line or operator, followed or not, with what its strike is limited to. */
export function FollowStatusTag(follow: Follow) {
  const wording = useWording()
  const card = useFollowCard(follow)
  if (!card) return null
  const limit = followLimit(wording, card)
  return (
    <>
      <StatusTag card={card} />
      {limit && <Footnote>{limit}</Footnote>}
    </>
  )
}

type ReasonProps = { card: FollowCard } & Pick<FollowRowText, 'phase' | 'departures' | 'notes'>

/** The second line with its countdown, and whatever qualifies it. */
export function StatusReason({ card, phase, departures, notes }: ReasonProps) {
  const wording = useWording()
  const { mayBeStopped, isHit, delays, next, day } = card
  const outlook = card.services[0]?.outlook ?? null
  const isActive = outlook !== null && outlook.phase !== 'ended'
  const countsDownTo =
    isActive && isHit && !outlook.until.inWords && outlook.phase !== 'hoursUnknown' ? outlook.until.at : null
  const timeLeft = useLive(
    useCallback((now) => countsDownTo && timeLeftText(wording, countsDownTo, now), [wording, countsDownTo]),
  )
  const isWary = !outlook && (mayBeStopped || delays || (card.state !== 'revoked' && next?.day === day + 1))
  return (
    <View style={layout.lines}>
      <Text
        variant={isActive || isWary ? 'row' : 'body'}
        muted={!isActive}
        colour={isWary ? tones.amber.text : undefined}
      >
        {unbroken([phase, timeLeft].filter(Boolean).join(' · '))}
      </Text>
      {departures.map(({ text, warns }) => (
        <Text key={text} colour={warns ? tones.red.text : undefined}>
          {text}
        </Text>
      ))}
      {notes.length > 0 && <Footnote>{unbroken(notes.join(' '))}</Footnote>}
    </View>
  )
}
