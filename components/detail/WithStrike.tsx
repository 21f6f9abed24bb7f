import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ModalScreen } from '@/components/ui/Screen'
import { NoData } from '@/components/widgets/DataNotes'
import { useStrikes, useTrust } from '@/lib/hooks/useFeed'
import { useWording } from '@/lib/hooks/useWording'
import type { Strike } from '@/lib/strikes/model'
import { stoppageWithNotice } from '@/lib/travel/stoppages'
import { NotFound } from './NotFound'

/** Finds the strike that the address names, or says why there is none. */
export function WithStrike({ children }: { children(strike: Strike): ReactNode }) {
  const { t } = useWording()
  const { id } = useLocalSearchParams<{ id: string }>()
  const strikes = useStrikes()
  if (!useTrust()) {
    return (
      <ModalScreen>
        <NoData />
      </ModalScreen>
    )
  }
  const strike = strikes.find((other) => other.id === id) ?? stoppageWithNotice(strikes, id)?.notices[0]
  return strike ? children(strike) : <NotFound text={t('detail.notFound')} />
}
