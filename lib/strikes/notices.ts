// Facts about a notice itself, rather than about its hours.
import { DAY, parseDay, type Instant } from '@/lib/time/days'
import type { Strike } from './model'

const REVOKED_DAYS_SHOWN = 3

/** The notice that the law asks for. */
const DAYS_OF_NOTICE = 10

export const isShortNotice = ({ announcedAt, firstDay }: Strike): boolean =>
  announcedAt !== null && firstDay - parseDay(announcedAt.slice(0, 10)) < DAYS_OF_NOTICE

/** The first instant at which it is no longer listed. */
export const dropsOutAt = ({ status, revokedAt, endAt }: Strike): Instant =>
  status === 'revoked' ? Date.parse(revokedAt ?? endAt) + REVOKED_DAYS_SHOWN * DAY + 1 : Infinity

export const RECORD_ID_PREFIX = 'mit-'

/** It is the id of one of the ministry's records, and not of a notice of the calendar. */
export const isRecordId = (id: string): boolean => id.startsWith(RECORD_ID_PREFIX)
