import { useState } from 'react'
import { MomentField } from '@/components/pickers/MomentField'
import { Button } from '@/components/ui/Button'
import { CardBody } from '@/components/ui/Card'
import { Footnote, Note } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { deviceZone, now } from '@/lib/clock'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setOnStoppage } from '@/lib/reminders/actions'
import { refusalOf, suggestedTime, type Controls, type Refusal } from '@/lib/reminders/controls'
import { customAt } from '@/lib/reminders/times'
import { MINUTE, type Instant } from '@/lib/time/days'
import { romeMinutes, romeTime } from '@/lib/time/rome'
import type { Stoppage } from '@/lib/travel/stoppages'

/** A refusal belongs to the time that was refused, and goes with it. */
type Draft = { fireAt: Instant; refusal: Refusal | null }

const draftAt = (instant: Instant): Draft => ({
  fireAt: Math.floor(instant / MINUTE) * MINUTE,
  refusal: null,
})

export function CustomReminder({ stoppage, controls }: { stoppage: Stoppage; controls: Controls }) {
  const { t } = useWording()
  const travel = usePreferences()
  const [draft, setDraft] = useState<Draft | null>(null)
  if (!draft) {
    return (
      <CardBody>
        <Button
          label={t('reminders.addCustom')}
          icon="add"
          onPress={() => setDraft(draftAt(suggestedTime(stoppage, controls, now())))}
        />
      </CardBody>
    )
  }

  const { fireAt } = draft
  const save = () => {
    const refusal = refusalOf(fireAt, controls.end, now())
    setDraft(refusal && { fireAt, refusal })
    if (!refusal) void setOnStoppage(stoppage, customAt(fireAt, stoppage, travel))
  }
  return (
    <CardBody>
      <Text variant="row">{t('reminders.when')}</Text>
      <MomentField
        label={t('reminders.when')}
        mode="datetime"
        value={fireAt}
        onChange={(value) => setDraft(draftAt(value))}
      />
      {deviceZone.minutesAt(fireAt) !== romeMinutes(fireAt) && (
        <Footnote>{t('reminders.deviceClock', { time: romeTime(fireAt) })}</Footnote>
      )}
      {draft.refusal && <Note text={t(`reminders.${draft.refusal}`)} tone="red" />}
      <Button label={t('reminders.save')} onPress={save} primary />
      <Button label={t('action.cancel')} onPress={() => setDraft(null)} />
    </CardBody>
  )
}
