import { useCallback } from 'react'
import { useStore } from 'zustand'
import { BeforeStart } from '@/components/reminders/BeforeStart'
import { CustomReminder } from '@/components/reminders/CustomReminder'
import { DeliveryNote } from '@/components/reminders/DeliveryNote'
import { ReminderRow } from '@/components/reminders/ReminderRow'
import { SwitchRow } from '@/components/reminders/SwitchRow'
import { Card, CardBody } from '@/components/ui/Card'
import { Footnote } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { StorageNote } from '@/components/widgets/DataNotes'
import { RingingNote } from '@/components/widgets/RingingNote'
import { deviceZone } from '@/lib/clock'
import { useStrikes } from '@/lib/hooks/useFeed'
import { useLive } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setOnStoppage } from '@/lib/reminders/actions'
import { controlsOf } from '@/lib/reminders/controls'
import { deliveryStore } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'
import { remindersStore } from '@/lib/reminders/store'
import type { Stoppage } from '@/lib/travel/stoppages'
import { dayText } from '@/lib/wording/dateText'

export function ReminderControls({ stoppage }: { stoppage: Stoppage }) {
  const wording = useWording()
  const { t } = wording
  const strikes = useStrikes()
  const preferences = usePreferences()
  const saved = useStore(remindersStore, (state) => state.value)
  const isPermitted = useStore(deliveryStore, ({ permission }) => permission === 'granted')
  const controls = useLive(
    useCallback(
      (now) => controlsOf(stoppage, { strikes, preferences, saved, now, zone: deviceZone }),
      [stoppage, strikes, preferences, saved],
    ),
  )
  if (!controls) return null

  const { defaults, listed, noMorningOn, start, offsets } = controls
  return (
    <>
      <Card title={t('reminders.title')} icon="bell">
        {defaults === 'passed' ? (
          <Row title={t('reminders.defaults')} subtitle={t('reminders.passed')} />
        ) : (
          <SwitchRow
            name="defaults"
            value={defaults === 'on'}
            onChange={(on) => setOnStoppage(stoppage, { kind: 'defaults', on })}
          />
        )}
        {listed.map((reminder) => (
          <ReminderRow key={JSON.stringify(reminder)} stoppage={stoppage} reminder={reminder} />
        ))}
        {noMorningOn !== null && (
          <CardBody>
            <Footnote>
              {t('reminders.noMorning', {
                day: dayText(wording, noMorningOn, 'short'),
                time: preferences.morningTime,
              })}
            </Footnote>
          </CardBody>
        )}
        {(start === null || offsets.length > 0) && <BeforeStart stoppage={stoppage} controls={controls} />}
        <CustomReminder stoppage={stoppage} controls={controls} />
      </Card>
      {/* A missing permission is explained here even before any reminder is on. */}
      {isPermitted && scheduler.rings ? <RingingNote /> : <DeliveryNote />}
      <StorageNote />
    </>
  )
}
