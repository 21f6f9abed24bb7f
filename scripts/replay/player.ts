// The process that plays one user.
import type { Sync } from './history'
import { reportOn } from './report'
import type { User } from './users'

process.once('message', async ({ user, syncs }: { user: User; syncs: Sync[] }) => {
  process.send!(await reportOn(user, syncs), () => process.disconnect())
})
