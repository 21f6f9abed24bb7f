import { Card, CardBody } from '@/components/ui/Card'
import { Quote } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import type { StoppageAnswer } from '@/lib/answers/stoppage'
import { useWording } from '@/lib/hooks/useWording'
import { unique } from '@/lib/lists'
import type { Stoppage } from '@/lib/travel/stoppages'
import { boundText } from '@/lib/wording/hours'
import { exclusionName, modesText, placeText } from '@/lib/wording/titles'
import { capitalised } from '@/lib/wording/wording'

export function StrikeFacts({ answer, stoppage }: { answer: StoppageAnswer; stoppage: Stoppage }) {
  const wording = useWording()
  const { t } = wording
  const { notice, start, end, excluded } = answer
  const names = [
    modesText(wording, excluded.modes),
    ...excluded.targets.map((target) => exclusionName(wording, target)),
  ]
  const spared = unique(names.filter(Boolean)).map(capitalised)
  const unions = unique(
    stoppage.notices.flatMap((one) => one.unions.split(',').map((union) => union.trim())),
  ).filter(Boolean)
  return (
    <>
      {spared.length + excluded.quotes.length > 0 && (
        <Card title={t('detail.excluded')} icon="clear">
          <CardBody>
            {spared.length > 0 && <Text>{spared.join('\n')}</Text>}
            {excluded.quotes.length > 0 && <Quote>{excluded.quotes.join('\n')}</Quote>}
          </CardBody>
        </Card>
      )}
      <Card>
        <Row icon="clock" title={boundText(wording, start, 'serviceStart')} subtitle={t('detail.start')} />
        <Row icon="finish" title={boundText(wording, end, 'serviceEnd')} subtitle={t('detail.end')} />
        <Row
          icon="place"
          title={t(`scope.${notice.scope}`)}
          subtitle={placeText(wording, notice, Infinity)}
        />
        {unions.length > 0 && <Row icon="people" title={unions.join(', ')} subtitle={t('detail.unions')} />}
      </Card>
    </>
  )
}
