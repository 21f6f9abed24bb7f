import { useStore } from 'zustand'
import { DeliveryNote } from '@/components/reminders/DeliveryNote'
import { Button } from '@/components/ui/Button'
import { Note } from '@/components/ui/Note'
import type { Tone } from '@/constants/theme'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { exactAlarmsStartDenied, requestExactAlarms } from '@/lib/platform/exactAlarms'
import { deliveryStore } from '@/lib/reminders/reconcile'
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
export function ExactAlarmsNote({ tone }: { tone?: Tone }) {
  const { t } = useWording()
  if (!exactAlarmsStartDenied()) return null
  return (
    <Note text={t('ringing.late')} tone={tone}>
      <Button label={t('ringing.allowAlarms')} onPress={allowExactAlarms} />
    </Note>
  )
}

/** Says why reminders that are on cannot ring, or not on time, with the way to fix it. */
export function RingingNote() {
  const { permission, failed } = useStore(deliveryStore)
  const hasDefaults = usePreference('defaultRemindersOn')
  const hasEarlyNotice = usePreference('earlyNoticeOn')
  const hasAny = useStore(remindersStore, ({ value }) => value.reminders.length > 0)
  const dismissed = usePreference('dismissed')
  if (!scheduler.rings || permission === null || !(hasDefaults || hasEarlyNotice || hasAny)) return null

  if (permission !== 'granted' || failed) return <DeliveryNote />
  return dismissed.includes(EXACT_ALARMS) ? null : <ExactAlarmsNote />
}
