import type { IconName } from '@/components/ui/icons'
import { Tag } from '@/components/ui/Tag'
import { DAY_LOOKS } from '@/components/widgets/dayLooks'
import type { Tone } from '@/constants/theme'
import type { TripAnswer, TripState } from '@/lib/answers/trip'
import { useWording } from '@/lib/hooks/useWording'
import { verdictLabel } from '@/lib/wording/tripText'

const LOOKS: Record<TripState, { tone: Tone; icon: IconName }> = {
  ...DAY_LOOKS,
  atRisk: { tone: 'red', icon: 'warning' },
  guaranteed: { tone: 'amber', icon: 'guaranteed' },
  usual: { tone: 'amber', icon: 'guaranteed' },
  delays: { tone: 'amber', icon: 'info' },
  mayStop: { tone: 'amber', icon: 'warning' },
  lastNight: { tone: 'amber', icon: 'warning' },
  clearIf: { tone: 'amber', icon: 'warning' },
  past: { tone: 'grey', icon: 'finish' },
}

export function VerdictTag({ answer, ...props }: { answer: TripAnswer; solid?: boolean; testID?: string }) {
  return <Tag label={verdictLabel(useWording(), answer)} {...LOOKS[answer.state]} {...props} />
}
