// What the app answers at given instants, for `inspect`.
import { METRO_LINES } from '@/constants/metroLines'
import { common } from '@/lib/lists'
import { lineState } from '@/lib/metro/status'
import { lanesOf } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { stoppedModes } from '@/lib/strikes/timeline'
import { parseInstant } from './command'

export function stateAt(strikes: Strike[], at: string, _user?: unknown) {
  const instant = parseInstant(at)
  const stopped = strikes
    .filter((strike) => strike.status === 'scheduled')
    .map((strike) => [strike.id, common(strike.modes, stoppedModes(lanesOf(strike), instant))] as const)
  return {
    at,
    lines: Object.fromEntries(
      METRO_LINES.map((line) => [line.id, lineState(strikes, line, instant).phase.status]),
    ),
    stopped: Object.fromEntries(stopped.filter(([, modes]) => modes.length > 0)),
  }
}
