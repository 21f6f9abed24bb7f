import { useStore } from 'zustand'
import { Button } from '@/components/ui/Button'
import { Note } from '@/components/ui/Note'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { exactAlarmsStartDenied, requestExactAlarms } from '@/lib/platform/exactAlarms'
import { openSystemSettings } from '@/lib/platform/links'
import { askPermission } from '@/lib/reminders/actions'
import { deliveryStore, reconcileReminders } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'
import { remindersStore } from '@/lib/reminders/store'
import { setListed } from '@/lib/storage/preferences'

const EXACT_ALARMS = 'exactAlarms'

/** The app cannot learn the user's answer, so it asks once. */
async function allowExactAlarms() {
  await requestExactAlarms()
  await setListed('dismissed', EXACT_ALARMS, true)
}

/** For Settings too, since the grant can be withdrawn without the app knowing. */
export function ExactAlarmsButton() {
  const { t } = useWording()
  return <Button label={t('ringing.allowAlarms')} onPress={allowExactAlarms} />
}

/** Says why reminders that are on cannot ring, or not on time, with the way to fix it. */
export function RingingNote() {
  const { t } = useWording()
  const { permission, failed } = useStore(deliveryStore)
  const hasDefaults = usePreference('defaultRemindersOn')
  const hasEarlyNotice = usePreference('earlyNoticeOn')
  const hasAny = useStore(remindersStore, ({ value }) => value.reminders.length > 0)
  const dismissed = usePreference('dismissed')
  if (!scheduler.rings || permission === null || !(hasDefaults || hasEarlyNotice || hasAny)) return null

  if (permission !== 'granted') {
    return (
      <Note text={t('ringing.blocked')}>
        {permission === 'denied' ? (
          <Button label={t('reminders.openSettings')} onPress={openSystemSettings} />
        ) : (
          <Button label={t('reminders.allow')} onPress={askPermission} />
        )}
      </Note>
    )
  }
  if (failed) {
    return (
      <Note text={t('reminders.failed')}>
        <Button label={t('action.retry')} onPress={reconcileReminders} />
      </Note>
    )
  }
  if (!exactAlarmsStartDenied() || dismissed.includes(EXACT_ALARMS)) return null
  return (
    <Note text={t('ringing.late')}>
      <ExactAlarmsButton />
    </Note>
  )
}
