import { useCallback } from 'react'
import { WhatToDo } from '@/components/advice/WhatToDo'
import { ReminderControls } from '@/components/detail/ReminderControls'
import { StrikeChoices } from '@/components/detail/StrikeChoices'
import { StrikeFacts } from '@/components/detail/StrikeFacts'
import { StrikeHeading } from '@/components/detail/StrikeHeading'
import { StrikeSharing } from '@/components/detail/StrikeSharing'
import { StrikeSources } from '@/components/detail/StrikeSources'
import { WithStrike } from '@/components/detail/WithStrike'
import { StrikeTimeline } from '@/components/timeline/StrikeTimeline'
import { Deferred } from '@/components/ui/Deferred'
import { Footnote } from '@/components/ui/Note'
import { ModalScreen } from '@/components/ui/Screen'
import { answerStoppage } from '@/lib/answers/stoppage'
import { useAnswer } from '@/lib/hooks/useAnswer'
import { useStrikes } from '@/lib/hooks/useFeed'
import { useWording } from '@/lib/hooks/useWording'
import { stoppageWithNotice } from '@/lib/travel/stoppages'

function StoppageDetail({ noticeId }: { noticeId: string }) {
  const { t } = useWording()
  const stoppage = stoppageWithNotice(useStrikes(), noticeId)!
  const answer = useAnswer(
    useCallback(({ strikes, travel, now }) => answerStoppage(stoppage, strikes, travel, now), [stoppage]),
  )
  return (
    <ModalScreen>
      <StrikeHeading answer={answer} />
      <StrikeTimeline answer={answer} />
      <Deferred>
        {answer.advice && <WhatToDo {...answer.advice} />}
        <StrikeChoices answer={answer} />
        <ReminderControls stoppage={stoppage} />
        <StrikeSharing answer={answer} />
        <StrikeFacts answer={answer} stoppage={stoppage} />
        <StrikeSources stoppage={stoppage} records={answer.register.records} />
        <Footnote>{t('detail.disclaimer')}</Footnote>
      </Deferred>
    </ModalScreen>
  )
}

export default function StrikeScreen() {
  return <WithStrike>{({ id }) => <StoppageDetail noticeId={id} />}</WithStrike>
}
