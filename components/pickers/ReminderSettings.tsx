import { DeliveryNote } from '@/components/reminders/DeliveryNote'
import { SwitchRow } from '@/components/reminders/SwitchRow'
import { Card } from '@/components/ui/Card'
import { Footnote } from '@/components/ui/Note'
import { ExactAlarmsNote } from '@/components/widgets/RingingNote'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { SLOTS } from '@/lib/reminders/model'
import { isAfterMidnight } from '@/lib/reminders/times'
import { setPreferences } from '@/lib/storage/preferences'
import { formatMinutes, parseMinutes } from '@/lib/time/days'
import { TimeField } from './WallFields'

export function ReminderSettings() {
  const { t } = useWording()
  const preferences = usePreferences()
  return (
    <>
      <DeliveryNote />
      <Card>
        <SwitchRow
          name="defaults"
          value={preferences.defaultRemindersOn}
          onChange={(defaultRemindersOn) => setPreferences({ defaultRemindersOn })}
        />
        {SLOTS.map((slot) => (
          <TimeField
            key={slot}
            label={t(`reminders.${slot}`)}
            hint={
              slot === 'evening' && isAfterMidnight(preferences.eveningTime)
                ? t('reminders.afterMidnight')
                : undefined
            }
            value={parseMinutes(preferences[`${slot}Time`])}
            onChange={(minutes) => setPreferences({ [`${slot}Time`]: formatMinutes(minutes) })}
          />
        ))}
        <SwitchRow
          name="early"
          value={preferences.earlyNoticeOn}
          onChange={(earlyNoticeOn) => setPreferences({ earlyNoticeOn })}
        />
      </Card>
      <Footnote>{t('reminders.phoneTime')}</Footnote>
      <ExactAlarmsNote tone="grey" />
    </>
  )
}
