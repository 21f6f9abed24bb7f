import type { IconName } from '@/components/ui/icons'
import type { Tone } from '@/constants/theme'
import type { DayMark } from '@/lib/answers/dayMarks'

/** Each state of a day has a shape of its own, as well as a colour. */
export const DAY_LOOKS: Record<DayMark['state'], { tone: Tone; icon: IconName }> = {
  yours: { tone: 'red', icon: 'warning' },
  nearby: { tone: 'amber', icon: 'info' },
  eve: { tone: 'amber', icon: 'train' },
  elsewhere: { tone: 'green', icon: 'info' },
  elsewhereSoFar: { tone: 'grey', icon: 'info' },
  clear: { tone: 'green', icon: 'clear' },
  clearSoFar: { tone: 'grey', icon: 'check' },
  noneYet: { tone: 'grey', icon: 'calendar' },
  unpublished: { tone: 'grey', icon: 'clock' },
  unsure: { tone: 'grey', icon: 'unknown' },
}
