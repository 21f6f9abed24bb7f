// The one service that the banner and the reminders speak of.
import type { Strike, Target } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import type { Travel } from '@/lib/travel/model'
import { statusesAt, type ServiceStatus } from '@/lib/travel/status'
import type { TripStatus } from '@/lib/travel/trips'
import { alertsOf } from './alerts'

export type Lead = ServiceStatus & { exceptions: Target[]; hoursDiffer: boolean; departures: TripStatus[] }

export const leadsAt = (strikes: readonly Strike[], travel: Travel, now: Instant): Lead[] =>
  alertsOf(statusesAt(strikes, travel, now)).flatMap((alert) => {
    const { isHit, services, exceptions, departures } = alert.status
    const service = alert.kind === 'service' ? alert.cause : services[0]!
    const timed = departures.filter(({ departure }) => departure !== null)
    return isHit ? { ...service, exceptions, hoursDiffer: services.length > 1, departures: timed } : []
  })
