import { ShareActions } from '@/components/share/ShareActions'
import type { StoppageAnswer } from '@/lib/answers/stoppage'
import { useWording } from '@/lib/hooks/useWording'
import { romeInstant } from '@/lib/time/rome'
import { sharedStrike } from '@/lib/wording/sharing'

export function StrikeSharing({ answer }: { answer: StoppageAnswer }) {
  const { title, text } = sharedStrike(useWording(), answer)
  const { notice, link, status, start, end } = answer
  const days = { start: romeInstant(start.day), end: romeInstant(end.day + 1) }
  // Hours that nobody published are not put in a calendar.
  const hours = start.at !== null && end.at !== null ? { start: start.at, end: end.at } : days
  const allDay = hours.start === days.start && hours.end === days.end
  const event = {
    id: `strike-${notice.id}`,
    title,
    notes: text,
    url: link?.noticeUrl ?? null,
    ...hours,
    allDay,
  }
  return <ShareActions title={title} text={text} event={status === 'scheduled' ? event : null} />
}
