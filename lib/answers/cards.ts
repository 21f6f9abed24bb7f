// A stoppage on one day, as every list shows it.
import { unique } from '@/lib/lists'
import { lanesExtent } from '@/lib/strikes/laneDays'
import { modesOf } from '@/lib/strikes/lanes'
import type { Mode, Strike, Target } from '@/lib/strikes/model'
import { outlookOf, type Edge } from '@/lib/strikes/outlook'
import { plainHours, servicesOn, type ServiceHours } from '@/lib/strikes/services'
import type { Day, Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import type { Concern, Miss } from '@/lib/travel/concern'
import { leadService } from '@/lib/travel/serviceOrder'

export type StrikeCard = {
  key: string
  day: Day
  /** The notice that gives its name and place, and opens it. */
  notice: Strike
  status: Strike['status'] | 'ended'
  /** Null when it is the user's own. */
  miss: Miss | null
  modes: Mode[]
  /** The user's own services, the lead one first. */
  services: ServiceHours[]
  /** When the lead service's strike ends, if it runs on past midnight. */
  runsOnUntil: Edge | null
  exceptions: Target[]
  /** The notice's words for what it is confined to, if all of its notices are. */
  limitedTo: string | null
}

export function cardOf({ stoppage, miss, lanes, exceptions }: Concern, day: Day, now: Instant): StrikeCard {
  const { key, status, notices } = stoppage
  const services = servicesOn(lanes, day)
  const lead = leadService(services, Math.max(now, romeInstant(day)))
  const last = lead?.service.segments.at(-1)
  const hasEnded = lead ? lead.outlook.phase === 'ended' : now >= romeInstant(day + 1)
  const runsOn = lead && last?.runsOn && lanesExtent(lead.service.lanes).end > last.end
  return {
    key,
    day,
    notice: lanes[0]?.strike ?? notices[0],
    status: status === 'scheduled' && hasEnded ? 'ended' : status,
    miss,
    modes: modesOf(services.flatMap(({ covers }) => covers.map((one) => ({ covers: one })))),
    services: unique([...(lead ? [lead.service] : []), ...services]).map(plainHours),
    runsOnUntil: runsOn ? outlookOf(lead.service, last.start).end : null,
    exceptions,
    limitedTo: notices.every(({ limitedTo }) => limitedTo) ? notices[0].limitedTo : null,
  }
}
