// Plays each user in a process of their own, as many at once as there are cores.
import { fork } from 'node:child_process'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import type { Sync } from './history'
import type { Report } from './report'
import type { User } from './users'

const playedApart = (user: User, syncs: Sync[]) =>
  new Promise<Report>((resolve, reject) => {
    // Unlike JSON, this keeps what several syncs share as one object.
    fork(join(__dirname, 'player.ts'), { serialization: 'advanced' })
      .once('message', resolve)
      .once('error', reject)
      .once('close', () => reject(new Error(`the replay of "${user.name}" failed`)))
      .send({ user, syncs })
  })

/** In the users' order. The last, who takes longest, starts first. */
export async function reportsOn(users: User[], syncs: Sync[]): Promise<Report[]> {
  const waiting = [...users]
  const reports: Report[] = []
  async function playOn() {
    for (let user; (user = waiting.pop());) reports[users.indexOf(user)] = await playedApart(user, syncs)
  }
  await Promise.all(Array.from({ length: availableParallelism() }, playOn))
  return reports
}
