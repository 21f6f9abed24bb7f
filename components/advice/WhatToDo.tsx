import { Card } from '@/components/ui/Card'
import { Fold } from '@/components/ui/Fold'
import type { IconName } from '@/components/ui/icons'
import type { AdviceTopicId } from '@/constants/adviceFacts'
import { adviceFor, type AdviceQuestion } from '@/lib/answers/advice'
import { useWording } from '@/lib/hooks/useWording'
import { AdviceItem } from './AdviceItem'

const ICONS: Record<AdviceTopicId, IconName> = {
  regionalTrains: 'train',
  longDistanceTrains: 'train',
  localTransport: 'bus',
  flights: 'flight',
  ferries: 'ferry',
  taxis: 'taxi',
  airportLinks: 'trip',
}

/** With more facts than this in all, each topic starts folded. */
const MOST_UNFOLDED = 3

export function WhatToDo(question: AdviceQuestion) {
  const { t } = useWording()
  const sections = adviceFor(question)
  if (sections.length === 0) return null
  const isShort = sections.flatMap(({ facts }) => facts).length <= MOST_UNFOLDED
  return (
    <Card title={t('whatToDo.title')} icon="advice">
      {sections.map(({ topic, facts }) => (
        <Fold
          key={topic}
          title={t(`adviceTopic.${topic}`)}
          subtitle={t(`adviceHint.${topic}`)}
          icon={ICONS[topic]}
          startsOpen={isShort}
          testID={`advice-${topic}`}
        >
          {facts.map((fact) => (
            <AdviceItem key={fact.id} fact={fact} />
          ))}
        </Fold>
      ))}
    </Card>
  )
}
