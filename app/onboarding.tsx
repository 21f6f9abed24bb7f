import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RegionPicker, TransportPicker } from '@/components/pickers/FilterPickers'
import { LinePicker } from '@/components/pickers/LinePicker'
import { ReminderSettings } from '@/components/pickers/ReminderSettings'
import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { TabFrame, Title, useContentStyle } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { StorageNote } from '@/components/widgets/DataNotes'
import { colours, space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { askPermission } from '@/lib/reminders/actions'
import { preferencesStore, setPreferences } from '@/lib/storage/preferences'

const STEPS = [
  { name: 'regions', Picker: RegionPicker },
  { name: 'transport', Picker: TransportPicker },
  { name: 'lines', Picker: LinePicker },
  { name: 'reminders', Picker: ReminderSettings },
] as const

function finish(wasSkipped: boolean) {
  void setPreferences({ onboarded: true })
  if (!wasSkipped && preferencesStore.getState().value.defaultRemindersOn) void askPermission()
  router.replace('/')
}

export default function OnboardingScreen() {
  const { t } = useWording()
  const { bottom } = useSafeAreaInsets()
  const [step, setStep] = useState(0)
  const { name, Picker } = STEPS[step]!
  const isLast = step === STEPS.length - 1
  const advance = (wasSkipped: boolean) => (isLast ? finish(wasSkipped) : setStep(step + 1))

  useEffect(() => {
    if (step === 0 || process.env.EXPO_OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1)
      return true
    })
    return () => subscription.remove()
  }, [step])

  return (
    <TabFrame>
      <ScrollView key={name} contentContainerStyle={useContentStyle()}>
        <Text variant="pill" colour={colours.accent}>
          {`${t('app.name')} · ${t('onboarding.step', { step: step + 1, steps: STEPS.length })}`}
        </Text>
        <Title>{t(`onboarding.${name}Title`)}</Title>
        <Text muted>{t(`onboarding.${name}Hint`)}</Text>
        <StorageNote />
        <Picker />
      </ScrollView>
      <View style={[layout.divided, styles.bar, { paddingBottom: bottom + space.gap }]}>
        <View style={[layout.wrap, layout.column]}>
          {step > 0 && <Button label={t('action.back')} onPress={() => setStep(step - 1)} />}
          <Button label={t('action.skip')} onPress={() => advance(true)} testID="onboarding-skip" />
          <View style={styles.main}>
            <Button
              label={t(isLast ? 'action.done' : 'action.next')}
              onPress={() => advance(false)}
              primary
            />
          </View>
        </View>
      </View>
    </TabFrame>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingTop: space.gap, backgroundColor: colours.bars },
  main: { flexGrow: 1 },
})
