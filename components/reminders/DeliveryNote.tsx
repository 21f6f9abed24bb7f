import { useStore } from 'zustand'
import { Button } from '@/components/ui/Button'
import { Note } from '@/components/ui/Note'
import { useWording } from '@/lib/hooks/useWording'
import { openSystemSettings } from '@/lib/platform/links'
import { askPermission } from '@/lib/reminders/actions'
import { deliveryStore, reconcileReminders } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'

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
