import { Redirect, router } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { PlaceSearchHandle } from '@/components/pickers/PlaceSearch'
import { PlacesPicker } from '@/components/pickers/PlacesPicker'
import { ReminderSettings } from '@/components/pickers/ReminderSettings'
import { RidePicker } from '@/components/pickers/RidePicker'
import { TransportPicker } from '@/components/pickers/TransportPicker'
import { StepHeader } from '@/components/shell/StepHeader'
import { BottomBar } from '@/components/ui/BottomBar'
import { Button } from '@/components/ui/Button'
import { KeyboardScroll } from '@/components/ui/KeyboardScroll'
import { layout } from '@/components/ui/layout'
import { Title } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { StorageNote } from '@/components/widgets/DataNotes'
import { useBackButton } from '@/lib/hooks/useBackButton'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { openTripCheck } from '@/lib/navigation'
import { askPermission } from '@/lib/reminders/actions'
import { beginFirstRun, setPreferences } from '@/lib/storage/preferences'
import { hasJourney } from '@/lib/travel/wholeTypes'
import { typesOffText } from '@/lib/wording/settings'

const STEPS = [
  { name: 'regions', Picker: PlacesPicker },
  { name: 'transport', Picker: TransportPicker },
  { name: 'lines', Picker: RidePicker },
  { name: 'reminders', Picker: ReminderSettings },
] as const

export default function OnboardingScreen() {
  const wording = useWording()
  const { t } = wording
  const preferences = usePreferences()
  const [step, setStep] = useState(0)
  const { name, Picker } = STEPS[step]!
  const isLast = step === STEPS.length - 1
  const searchRef = useRef<PlaceSearchHandle>(null)
  const typesOff = name === 'lines' && typesOffText(wording, preferences)
  const isVisitor = hasJourney(preferences)

  function advance(wasSkipped: boolean) {
    if (!wasSkipped && searchRef.current?.takeTyped() === false) return
    if (!isLast) return setStep(step + 1)
    void setPreferences({ onboarded: true })
    if (!wasSkipped && preferences.defaultRemindersOn) void askPermission()
    router.replace('/')
  }

  useEffect(() => void beginFirstRun(), [])
  // First run ends as the trip is saved, so that its reminders ring even if its screen is never closed.
  useEffect(() => void (isVisitor && setPreferences({ onboarded: true })), [isVisitor])
  useBackButton(() => {
    if (step > 0) setStep(step - 1)
    return step > 0
  })

  if (isVisitor) return <Redirect href="/" />
  return (
    <View style={layout.screen}>
      <StepHeader step={step + 1} steps={STEPS.length} onBack={() => setStep(step - 1)} />
      <KeyboardScroll key={name} contentContainerStyle={[layout.column, layout.content]}>
        <Title>{t(`onboarding.${name}Title`)}</Title>
        <Text muted>{t(`onboarding.${name}Hint`)}</Text>
        <StorageNote />
        {name === 'regions' ? (
          <PlacesPicker searchRef={searchRef}>
            <Button label={t('onboarding.visitor')} icon="trip" onPress={() => openTripCheck()} />
          </PlacesPicker>
        ) : (
          <Picker />
        )}
      </KeyboardScroll>
      <BottomBar>
        {typesOff && (
          <Text variant="caption" role="alert">
            {typesOff}
          </Text>
        )}
        <View style={layout.wrap}>
          <Button
            label={t('action.skip')}
            onPress={() => advance(true)}
            waits={isLast}
            testID="onboarding-skip"
          />
          <View style={styles.main}>
            <Button
              label={t(isLast ? 'action.done' : 'action.next')}
              onPress={() => advance(false)}
              waits={isLast}
              primary
            />
          </View>
        </View>
      </BottomBar>
    </View>
  )
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } })
