import { ReminderControls } from '@/components/detail/ReminderControls'
import { StrikeFacts, StrikeSources } from '@/components/detail/StrikeFacts'
import { StrikeHeading } from '@/components/detail/StrikeHeading'
import { WithStrike } from '@/components/detail/WithStrike'
import { StrikeTimeline } from '@/components/timeline/StrikeTimeline'
import { Deferred } from '@/components/ui/Deferred'
import { Footnote } from '@/components/ui/Note'
import { ModalScreen } from '@/components/ui/Screen'
import { useWording } from '@/lib/hooks/useWording'

export default function StrikeScreen() {
  const { t } = useWording()
  return (
    <WithStrike>
      {(strike) => (
        <ModalScreen>
          <StrikeHeading strike={strike} />
          <StrikeTimeline strike={strike} />
          <Deferred>
            <StrikeFacts strike={strike} />
            <StrikeSources strike={strike} />
            <ReminderControls strike={strike} />
            <Footnote>{t('detail.disclaimer')}</Footnote>
          </Deferred>
        </ModalScreen>
      )}
    </WithStrike>
  )
}
