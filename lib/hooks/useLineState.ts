import { useCallback } from 'react'
import type { MetroLine } from '@/constants/metroLines'
import { lineState, type LineState } from '@/lib/metro/status'
import { useFreshness, useStrikes } from './useFeed'
import { useLive } from './useLive'

export function useLineState(line: MetroLine): { state: LineState; isDoubtful: boolean } {
  const strikes = useStrikes()
  const freshness = useFreshness()
  const state = useLive(useCallback((now) => lineState(strikes, line, now), [strikes, line]))
  return { state, isDoubtful: !freshness || freshness.doubt !== null }
}
