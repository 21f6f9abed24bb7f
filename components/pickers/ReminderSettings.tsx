import { useStore } from 'zustand'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Footnote, Note } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { Toggle } from '@/components/ui/Toggle'
import { deviceZone } from '@/lib/clock'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { openSystemSettings } from '@/lib/platform/links'
import { askPermission } from '@/lib/reminders/actions'
import { deliveryStore, reconcileReminders } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'
import { setPreferences } from '@/lib/storage/preferences'
import { dayFrom, formatMinutes, parseMinutes } from '@/lib/time/days'
import { MomentField } from './MomentField'

/** Why reminders will not ring, if they will not, and what to do about it. */
export function DeliveryNote() {
  const { t } = useWording()
  const { permission, failed } = useStore(deliveryStore)
  if (permission === 'denied') {
    return (
      <Note text={t('reminders.denied')}>
        <Button label={t('reminders.openSettings')} onPress={openSystemSettings} />
      </Note>
    )
  }
  if (permission === 'undetermined') {
    return (
      <Note text={t('reminders.ask')}>
        <Button label={t('reminders.allow')} onPress={askPermission} primary />
      </Note>
    )
  }
  if (failed) {
    return (
      <Note text={t('reminders.failed')} tone="red">
        <Button label={t('action.retry')} onPress={reconcileReminders} />
      </Note>
    )
  }
  return scheduler.rings ? null : <Note text={t('reminders.webOnly')} tone="grey" />
}

export function DefaultRemindersRow({ value, onChange }: { value: boolean; onChange(value: boolean): void }) {
  const { t } = useWording()
  const label = t('reminders.defaults')
  return (
    <Row
      title={label}
      subtitle={t('reminders.defaultsHint')}
      control={<Toggle label={label} value={value} onChange={onChange} />}
    />
  )
}

/** Pickers need a date for their time. On this one, no clock changes. */
const ORDINARY_DAY = dayFrom(2025, 1, 15)

export function ReminderSettings() {
  const { t } = useWording()
  const preferences = usePreferences()
  return (
    <>
      <DeliveryNote />
      <Card>
        <DefaultRemindersRow
          value={preferences.defaultRemindersOn}
          onChange={(defaultRemindersOn) => setPreferences({ defaultRemindersOn })}
        />
        {(['evening', 'morning'] as const).map((kind) => (
          <Row
            key={kind}
            title={t(`reminders.${kind}`)}
            control={
              <MomentField
                label={t(`reminders.${kind}`)}
                mode="time"
                value={deviceZone.instantAt(ORDINARY_DAY, parseMinutes(preferences[`${kind}Time`]))}
                onChange={(value) =>
                  setPreferences({ [`${kind}Time`]: formatMinutes(deviceZone.minutesAt(value)) })
                }
              />
            }
          />
        ))}
      </Card>
      <Footnote>{t('reminders.phoneTime')}</Footnote>
      {process.env.EXPO_OS === 'android' && (
        <Note text={t('reminders.exact')} tone="grey">
          <Button label={t('reminders.openSettings')} onPress={openSystemSettings} />
        </Note>
      )}
    </>
  )
}
