import { useStore } from 'zustand'
import { IconButton } from '@/components/ui/Button'
import { Row } from '@/components/ui/Row'
import { deviceZone } from '@/lib/clock'
import { useWording } from '@/lib/hooks/useWording'
import { clearFromStoppage, setOnStoppage } from '@/lib/reminders/actions'
import type { Listed } from '@/lib/reminders/controls'
import { deliveryStore } from '@/lib/reminders/reconcile'
import { romeMinutes, romeTime } from '@/lib/time/rome'
import type { Stoppage } from '@/lib/travel/stoppages'
import { deviceTimeText } from '@/lib/wording/dateText'

export function ReminderRow({ stoppage, reminder }: { stoppage: Stoppage; reminder: Listed }) {
  const wording = useWording()
  const { t } = wording
  const isBlocked = useStore(
    deliveryStore,
    ({ permission }) => permission !== null && permission !== 'granted',
  )
  const { fireAt, setting } = reminder
  const when = deviceTimeText(wording, fireAt, deviceZone)
  const kind = t(`reminders.${reminder.kind}`, {
    minutes: setting?.kind === 'beforeStart' ? setting.minutes : null,
  })
  const details = [
    kind,
    !setting && t('reminders.forTrip'),
    deviceZone.minutesAt(fireAt) !== romeMinutes(fireAt) &&
      t('reminders.deviceClock', { time: romeTime(fireAt) }),
    isBlocked && t('reminders.disabled'),
  ]
  return (
    <Row
      title={when}
      subtitle={details.filter(Boolean).join(' · ')}
      control={
        setting && (
          <IconButton
            icon="close"
            label={t('reminders.remove', { reminder: `${kind}, ${when}` })}
            onPress={() =>
              (setting.kind === 'removed' ? setOnStoppage : clearFromStoppage)(stoppage, setting)
            }
          />
        )
      }
    />
  )
}
