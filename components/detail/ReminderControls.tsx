import { useCallback, useState } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { MomentField } from '@/components/pickers/MomentField'
import { DefaultRemindersRow, DeliveryNote } from '@/components/pickers/ReminderSettings'
import { Button, IconButton } from '@/components/ui/Button'
import { Card, CardBody } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { StorageNote } from '@/components/widgets/DataNotes'
import { deviceZone, now } from '@/lib/clock'
import { useStrikes } from '@/lib/hooks/useFeed'
import { useLive } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import {
  addReminder,
  refusalOf,
  removeReminder,
  setDefaultReminders,
  type Refusal,
} from '@/lib/reminders/actions'
import { MINUTES_BEFORE_START, isDefault, type Reminder } from '@/lib/reminders/model'
import { remindersStore } from '@/lib/reminders/store'
import { beforeStartReminder, customReminder, hasDefaultReminders } from '@/lib/reminders/times'
import type { Strike } from '@/lib/strikes/model'
import { HOUR, MINUTE, type Instant } from '@/lib/time/days'
import { deviceTimeText } from '@/lib/wording/dates'

/** A long strike has two default reminders a day, of which the next few are enough to show. */
const DEFAULTS_LISTED = 4

function ReminderRow({ reminder }: { reminder: Reminder }) {
  const wording = useWording()
  const { t } = wording
  const when = deviceTimeText(wording, Date.parse(reminder.fireAt), deviceZone)
  const kind = t(`reminders.${reminder.kind}`, { minutes: reminder.offsetMinutes })
  return (
    <Row
      title={when}
      subtitle={reminder.enabled ? kind : `${kind} · ${t('reminders.disabled')}`}
      control={
        <IconButton
          icon="close"
          label={t('reminders.remove', { reminder: `${kind}, ${when}` })}
          onPress={() => removeReminder(reminder)}
        />
      }
    />
  )
}

/** Adds a reminder, or says why it cannot be added. */
function useAdding(strike: Strike) {
  const { t } = useWording()
  const [refusal, setRefusal] = useState<Refusal | null>(null)
  const add = (reminder: Reminder): boolean => {
    const refused = refusalOf(reminder, strike)
    setRefusal(refused)
    if (!refused) void addReminder(reminder)
    return !refused
  }
  return { add, note: refusal && <Note text={t(`reminders.${refusal}`)} tone="red" /> }
}

function BeforeStart({ strike, reminders }: { strike: Strike; reminders: Reminder[] }) {
  const { t } = useWording()
  const { add, note } = useAdding(strike)
  return (
    <CardBody>
      <Text variant="row">{t('reminders.notifyBefore')}</Text>
      <View style={layout.wrap}>
        {MINUTES_BEFORE_START.map((minutes) => {
          const set = reminders.find((reminder) => reminder.offsetMinutes === minutes)
          return (
            <Chip
              key={minutes}
              label={t('reminders.minutes', { minutes })}
              selected={set !== undefined}
              onPress={() => (set ? removeReminder(set) : add(beforeStartReminder(strike, minutes)))}
            />
          )
        })}
      </View>
      {note}
    </CardBody>
  )
}

const wholeMinute = (instant: Instant) => Math.floor(instant / MINUTE) * MINUTE

function Custom({ strike }: { strike: Strike }) {
  const { t } = useWording()
  const { add, note } = useAdding(strike)
  const [draft, setDraft] = useState<Instant | null>(null)
  const suggest = () =>
    setDraft(wholeMinute(Math.max(Date.parse(strike.startAt) - HOUR, now() + 10 * MINUTE)))
  if (draft === null) {
    return (
      <CardBody>
        <Button label={t('reminders.addCustom')} icon="add" onPress={suggest} />
      </CardBody>
    )
  }
  return (
    <CardBody>
      <Text variant="row">{t('reminders.when')}</Text>
      <MomentField
        label={t('reminders.when')}
        mode="datetime"
        value={draft}
        onChange={(value) => setDraft(wholeMinute(value))}
      />
      {note}
      <Button
        label={t('reminders.save')}
        onPress={() => add(customReminder(strike, draft)) && setDraft(null)}
        primary
      />
      <Button label={t('action.cancel')} onPress={() => setDraft(null)} />
    </CardBody>
  )
}

export function ReminderControls({ strike }: { strike: Strike }) {
  const { t } = useWording()
  const strikes = useStrikes()
  const preferences = usePreferences()
  const { reminders, choices } = useStore(remindersStore, (state) => state.value)
  const hasEnded = useLive(useCallback((instant) => instant >= Date.parse(strike.endAt), [strike]))
  const coming = useLive(
    useCallback(
      (instant) =>
        reminders.filter(
          (reminder) => reminder.strikeId === strike.id && Date.parse(reminder.fireAt) > instant,
        ),
      [reminders, strike],
    ),
  )
  if (strike.status !== 'scheduled' || hasEnded) return null

  const listed = [
    ...coming.filter(isDefault).slice(0, DEFAULTS_LISTED),
    ...coming.filter((reminder) => !isDefault(reminder)),
  ]
  return (
    <>
      <Card title={t('reminders.title')} icon="bell">
        <DefaultRemindersRow
          value={hasDefaultReminders(strike, strikes, preferences, choices)}
          onChange={(on) => setDefaultReminders(strike, strikes, on)}
        />
        {listed
          .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt))
          .map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
        <BeforeStart strike={strike} reminders={coming} />
        <Custom strike={strike} />
      </Card>
      <DeliveryNote />
      <StorageNote />
    </>
  )
}
