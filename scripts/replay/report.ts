import { romeIso } from '@/lib/time/rome'
import type { Sync } from './history'
import { faultsIn, isNews } from './oracle'
import { play } from './phone'
import { textFigures } from './reading'
import type { User } from './users'

/** Lines to print. */
export type Report = { summary: string[]; faults: string[]; rung: string[] }

export async function reportOn(user: User, syncs: Sync[]): Promise<Report> {
  const steps = await play(syncs, user)
  const rung = steps.flatMap(({ atSync, afterwards }) => [...atSync, ...afterwards])
  const faults = faultsIn(steps, user)
  if (rung.length > (user.most ?? Infinity)) faults.push(`more than ${user.most} notifications`)
  const pending = Math.max(0, ...steps.map((step) => step.pending))
  return {
    summary: [
      `${user.name}: ${rung.length} notifications, ${rung.filter(isNews).length} of them news at once; ` +
        `at most ${pending} pending; ${faults.length} faults`,
      ...(rung.length > 0 ? [`- ${textFigures(rung, user)}`] : []),
    ],
    faults: faults.map((fault) => `  ${fault}`),
    rung: rung.map(
      ({ fireAt, title, body }) =>
        `  ${romeIso(fireAt).slice(0, 16)} ${title} | ${body.replaceAll('\n', ' ')}`,
    ),
  }
}
