import { useCallback } from 'react'
import { View } from 'react-native'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { tones, type Tone } from '@/constants/theme'
import { useLive } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import type { LineState } from '@/lib/metro/status'
import { timeLeftText } from '@/lib/wording/hours'
import { lineNotes, phaseText, shownStatus, type ShownStatus } from '@/lib/wording/lines'

const LOOKS: Record<ShownStatus, { tone: Tone; icon: IconName }> = {
  runs: { tone: 'green', icon: 'clear' },
  guaranteed: { tone: 'amber', icon: 'guaranteed' },
  strike: { tone: 'red', icon: 'warning' },
  revoked: { tone: 'grey', icon: 'revoked' },
  unsure: { tone: 'grey', icon: 'unknown' },
}

export type LineProps = { state: LineState; isDoubtful: boolean }

export function LineStatusTag({ state, isDoubtful, testID }: LineProps & { testID?: string }) {
  const { t } = useWording()
  const status = shownStatus(state, isDoubtful)
  return <Tag label={t(`lineStatus.${status}`)} {...LOOKS[status]} testID={testID} />
}

/** The second line with its countdown, and whatever qualifies it. */
export function LineReason({ state, isDoubtful }: LineProps) {
  const wording = useWording()
  const { phase, next, day } = state
  const countsDownTo =
    'until' in phase && !phase.until.inWords && phase.reason !== 'hoursUnknown' ? phase.until.at : null
  const timeLeft = useLive(
    useCallback((now) => countsDownTo && timeLeftText(wording, countsDownTo, now), [wording, countsDownTo]),
  )
  const warns = phase.reason === 'lastNight' || (phase.reason === 'quiet' && next?.day === day + 1)
  const isActive = 'until' in phase
  const notes = lineNotes(wording, state)
  return (
    <View style={layout.lines}>
      <Text
        variant={isActive || warns ? 'row' : 'body'}
        muted={!isActive}
        colour={warns ? tones.amber.text : undefined}
      >
        {[phaseText(wording, state, isDoubtful), timeLeft].filter(Boolean).join(' · ')}
      </Text>
      {notes.length > 0 && <Footnote>{notes.join(' ')}</Footnote>}
    </View>
  )
}
