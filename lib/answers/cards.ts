// A stoppage on one day, as every list shows it.
import { modesIn } from '@/lib/strikes/lanes'
import type { Mode, Strike, Target } from '@/lib/strikes/model'
import type { Edge } from '@/lib/strikes/outlook'
import type { Day, Instant } from '@/lib/time/days'
import type { Concern, Level, Miss } from '@/lib/travel/concern'
import { limitedNotice, type Stoppage } from '@/lib/travel/stoppages'
import { hasEnded, serviceStatuses, type ServiceStatus } from '@/lib/travel/serviceStatus'

export type StrikeCard = {
  key: string
  day: Day
  /** The notice that gives its name and place, and opens it. */
  notice: Strike
  status: Strike['status'] | 'ended'
  level: Level
  miss: Miss | null
  modes: Mode[]
  /** The user's own services, the lead one first. */
  services: ServiceStatus[]
  /** When the lead service's strike ends, if it runs on past midnight. */
  runsOnUntil: Edge | null
  exceptions: Target[]
  limited: Strike | null
  order?: Strike['order']
  newDate: Stoppage['newDate']
}

export function cardOf(
  { stoppage, level, miss, lanes, exceptions }: Concern,
  day: Day,
  now: Instant,
): StrikeCard {
  const { key, status, notices } = stoppage
  const services = serviceStatuses(lanes, day, now)
  const [lead] = services
  const notice = lanes[0]?.strike ?? notices[0]
  // One union's strike can be postponed while another's goes on.
  const { order } = notices.find((one) => one.order === 'shortens') ?? notice
  return {
    key,
    day,
    notice,
    status: status === 'scheduled' && lead && hasEnded(lead) ? 'ended' : status,
    level,
    miss,
    modes: modesIn(services.flatMap(({ covers }) => covers)),
    services,
    runsOnUntil: lead?.segments.at(-1)?.runsOn ? lead.outlook.end : null,
    exceptions,
    limited: limitedNotice(stoppage),
    order,
    newDate: stoppage.newDate,
  }
}
