import type { Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import type { FeedFacts } from './doubt'

const NO_STRIKES: Strike[] = []

/** The strikes that screens, reminders and the widget work from. */
export const strikesIn = ({ snapshot }: FeedFacts, _now: Instant): Strike[] => snapshot?.strikes ?? NO_STRIKES
