import type { ReactNode } from 'react'
import { Note } from '@/components/ui/Note'
import { saysNoStrike } from '@/lib/answers/browsing'
import type { Quiet } from '@/lib/answers/doubt'
import { useWording } from '@/lib/hooks/useWording'

/** What can honestly be said of a day with no strike. */
export function QuietNote({ quiet, children }: { quiet: Quiet; children?: ReactNode }) {
  const { t } = useWording()
  return (
    <Note text={t(`quietDay.${quiet}`)} tone={saysNoStrike(quiet) ? 'grey' : 'amber'}>
      {children}
    </Note>
  )
}
