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
import type { Follow } from '@/lib/travel/rides'
import { mayNotRun } from '@/lib/travel/trips'
import { departureLines, followNotes, phaseText } from '@/lib/wording/followText'
import { timeLeftText } from '@/lib/wording/hours'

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

/** The live status of any line or operator, followed or not. */
export function FollowStatusTag({ testID, ...follow }: Follow & { testID?: string }) {
  const card = useFollowCard(follow)
  return card && <StatusTag card={card} testID={testID} />
}

/** The second line with its countdown, and whatever qualifies it. */
export function StatusReason({ card }: { card: FollowCard }) {
  const wording = useWording()
  const { mayBeStopped, isHit, delays, next, day } = card
  const outlook = card.services[0]?.outlook ?? null
  const isActive = outlook !== null && outlook.phase !== 'ended'
  const countsDownTo =
    isActive && isHit && !outlook.until.inWords && outlook.phase !== 'hoursUnknown' ? outlook.until.at : null
  const timeLeft = useLive(
    useCallback((now) => countsDownTo && timeLeftText(wording, countsDownTo, now), [wording, countsDownTo]),
  )
  const warns = !outlook && (mayBeStopped || delays || (card.state !== 'revoked' && next?.day === day + 1))
  const notes = followNotes(wording, card)
  return (
    <View style={layout.lines}>
      <Text
        variant={isActive || warns ? 'row' : 'body'}
        muted={!isActive}
        colour={warns ? tones.amber.text : undefined}
      >
        {[phaseText(wording, card), timeLeft].filter(Boolean).join(' · ')}
      </Text>
      {departureLines(wording, card).map(({ text, trip }) => (
        <Text key={text} colour={mayNotRun(trip) ? tones.red.text : undefined}>
          {text}
        </Text>
      ))}
      {notes.length > 0 && <Footnote>{notes.join(' ')}</Footnote>}
    </View>
  )
}
