import { Chip } from '@/components/ui/Chip'
import { Deferred } from '@/components/ui/Deferred'
import { Strip } from '@/components/ui/Strip'
import { MAP_DAYS } from '@/lib/answers/map'
import { useWording } from '@/lib/hooks/useWording'
import { range } from '@/lib/lists'
import type { Day } from '@/lib/time/days'
import { dayName } from '@/lib/wording/dateText'

/** As many as a phone shows without scrolling. */
const DRAWN_FIRST = 4

export function DayChips({ today, chosen, onChoose }: { today: Day; chosen: Day; onChoose(day: Day): void }) {
  const wording = useWording()
  const chips = range(today, today + MAP_DAYS).map((day) => (
    <Chip
      key={day}
      label={dayName(wording, day, today)}
      selected={day === chosen}
      onPress={() => onChoose(day)}
    />
  ))
  return (
    <Strip>
      {chips.slice(0, DRAWN_FIRST)}
      <Deferred>{chips.slice(DRAWN_FIRST)}</Deferred>
    </Strip>
  )
}
