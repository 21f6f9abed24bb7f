// Facts about a notice itself, rather than about its hours.
import { DAY, parseDay, type Instant } from '@/lib/time/days'
import type { Strike } from './model'

const REVOKED_DAYS_SHOWN = 3

/** The notice that the law asks for. */
const DAYS_OF_NOTICE = 10

export const isShortNotice = ({ announcedAt, firstDay }: Strike): boolean =>
  announcedAt !== null && firstDay - parseDay(announcedAt.slice(0, 10)) < DAYS_OF_NOTICE

export const isStillListed = ({ status, revokedAt, endAt }: Strike, now: Instant): boolean =>
  status !== 'revoked' || now - Date.parse(revokedAt ?? endAt) <= REVOKED_DAYS_SHOWN * DAY

export const RECORD_ID_PREFIX = 'mit-'

/** It is the id of one of the ministry's records, and not of a notice of the calendar. */
export const isRecordId = (id: string): boolean => id.startsWith(RECORD_ID_PREFIX)
