import { useState } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Row } from '@/components/ui/Row'
import type { AdviceTopicId } from '@/constants/adviceFacts'
import { adviceFor, type AdviceQuestion, type AdviceSection } from '@/lib/answers/advice'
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

function Topic({ topic, facts, startsOpen }: AdviceSection & { startsOpen: boolean }) {
  const { t } = useWording()
  const [chosen, setChosen] = useState<boolean>()
  const isOpen = chosen ?? startsOpen
  return (
    <>
      <Row
        title={t(`adviceTopic.${topic}`)}
        subtitle={t(`adviceHint.${topic}`)}
        icon={ICONS[topic]}
        action={isOpen ? 'fold' : 'unfold'}
        expanded={isOpen}
        onPress={() => setChosen(!isOpen)}
        testID={`advice-${topic}`}
      />
      {isOpen &&
        facts.map((fact) => (
          <View key={fact.id} style={layout.divided}>
            <AdviceItem fact={fact} />
          </View>
        ))}
    </>
  )
}

export function WhatToDo(question: AdviceQuestion) {
  const { t } = useWording()
  const sections = adviceFor(question)
  if (sections.length === 0) return null
  const isShort = sections.flatMap(({ facts }) => facts).length <= MOST_UNFOLDED
  return (
    <Card title={t('whatToDo.title')} icon="advice">
      {sections.map((section) => (
        <Topic key={section.topic} {...section} startsOpen={isShort} />
      ))}
    </Card>
  )
}
