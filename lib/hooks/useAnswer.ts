import { useCallback } from 'react'
import type { Trust } from '@/lib/answers/doubt'
import { followCard, type FollowCard } from '@/lib/answers/follows'
import type { Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import type { Follow } from '@/lib/travel/rides'
import type { Travel } from '@/lib/travel/model'
import { useStrikes, useTrust } from './useFeed'
import { useLive } from './useLive'
import { usePreferences } from './usePreferences'

export type Facts = { strikes: readonly Strike[]; travel: Travel; trust: Trust | null; now: Instant }

/** An answer that follows the feed, the user's travel and the clock. `answer` must keep its identity. */
export function useAnswer<Answer>(answer: (facts: Facts) => Answer): Answer {
  const strikes = useStrikes()
  const travel = usePreferences()
  const trust = useTrust()
  return useLive(
    useCallback((now) => answer({ strikes, travel, trust, now }), [answer, strikes, travel, trust]),
  )
}

export const useFollowCard = ({ kind, id }: Follow): FollowCard | null =>
  useAnswer(
    useCallback(
      ({ strikes, travel, trust, now }) => followCard({ kind, id }, strikes, travel, trust, now),
      [kind, id],
    ),
  )
