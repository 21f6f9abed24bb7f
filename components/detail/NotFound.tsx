import { router } from 'expo-router'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ModalScreen } from '@/components/ui/Screen'
import { useWording } from '@/lib/hooks/useWording'

export function NotFound({ text }: { text: string }) {
  const { t } = useWording()
  return (
    <ModalScreen>
      <EmptyState icon="unknown" text={text}>
        <Button label={t('action.goHome')} onPress={() => router.dismissTo('/')} primary />
      </EmptyState>
    </ModalScreen>
  )
}
