// What a reader must know about the windows of a timeline, drawn or not.
import { operatorsWithIds } from '@/constants/operators'
import { intersects, uniqueBy } from '@/lib/lists'
import type { DayRun } from '@/lib/strikes/dayRuns'
import { operatorLanes, type Lane } from '@/lib/strikes/lanes'

export type WindowNote =
  | { kind: 'usualNote' | 'trainNote' | 'listNote' | 'localNote' }
  /** `weakNote` is thinly sourced. `unreadNote` may be crossed by hours that could not be read. */
  | { kind: 'weakNote' | 'unreadNote'; hours: string[] }

/** The usual windows that a service would have, had its notice been understood. */
function withheld({ strike, service, covers }: Lane): string[] {
  if (service.takesUsualWindows || service.windows.length > 0 || strike.unreadText === null) return []
  return operatorsWithIds(covers.companies.flatMap(({ operatorId }) => operatorId ?? []))
    .flatMap((operator) =>
      operatorLanes(strike, { ...service, takesUsualWindows: true }, covers.modes, operator),
    )
    .flatMap(({ usual }) => usual?.hours.join() || [])
    .slice(0, 1)
    .flatMap((hours) => hours.split(','))
}

function notesOf(lane: Lane): WindowNote[] {
  const { strike, service, covers, usual } = lane
  const hours = withheld(lane)
  if (hours.length > 0) return [{ kind: 'unreadNote', hours }]
  if (usual?.weak) return [{ kind: 'weakNote', hours: usual.hours }]
  if (usual?.hours.length === 0) return [{ kind: 'listNote' }]
  if (strike.mainline && covers.modes.includes('train') && (usual || service.windows.length > 0))
    return [{ kind: 'trainNote' }]
  const lacksOperator =
    covers.companies.length === 0 && service.takesUsualWindows && intersects(covers.modes, ['bus', 'metro'])
  return lacksOperator ? [{ kind: 'localNote' }] : []
}

export function windowNotesOf(lanes: Lane[], runs: DayRun[]): WindowNote[] {
  const drawsUsual = runs.some(({ services }) =>
    services.some(({ segments }) => segments.some(({ kind }) => kind === 'usual')),
  )
  const notes = [...(drawsUsual ? [{ kind: 'usualNote' } as const] : []), ...lanes.flatMap(notesOf)]
  return uniqueBy(notes, (note) => JSON.stringify(note))
}
