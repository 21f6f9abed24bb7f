import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { MIN_TARGET, colours, space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { range } from '@/lib/lists'

/** The first run's progress. Back is up here so that the buttons below never move between steps. */
export function StepHeader({ step, steps, onBack }: { step: number; steps: number; onBack(): void }) {
  const { t } = useWording()
  const { top } = useSafeAreaInsets()
  return (
    <View style={[layout.column, styles.header, { paddingTop: top + space.tight }]}>
      <View style={[layout.wrap, styles.titles]}>
        {step > 1 ? (
          <Touchable onPress={onBack} style={[layout.row, styles.back]}>
            <Icon name="back" size={22} />
            <Text variant="cardTitle" colour={colours.accent}>
              {t('action.back')}
            </Text>
          </Touchable>
        ) : (
          <Text variant="pill" colour={colours.accent} style={layout.shrink}>
            {t('app.name')}
          </Text>
        )}
        <Text variant="pill" muted aria-live="polite">
          {t('onboarding.step', { step, steps })}
        </Text>
      </View>
      <View style={[layout.row, styles.segments]}>
        {range(1, steps).map((number) => (
          <View key={number} style={[styles.segment, number <= step && styles.reached]} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter },
  titles: { minHeight: MIN_TARGET, justifyContent: 'space-between', alignContent: 'center' },
  back: { gap: space.hair, marginLeft: -space.small, paddingRight: space.small },
  segments: { gap: space.tight },
  segment: { flex: 1, height: 3, borderRadius: 2, backgroundColor: colours.track },
  reached: { backgroundColor: colours.accent },
})
