import { Card, CardBody } from '@/components/ui/Card'
import { Quote } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import type { StoppageAnswer } from '@/lib/answers/stoppage'
import { useWording } from '@/lib/hooks/useWording'
import { groupBy, sortedBy, unique } from '@/lib/lists'
import { isRecordId } from '@/lib/strikes/notices'
import { unionKeys } from '@/lib/strikes/unions'
import type { Stoppage } from '@/lib/travel/stoppages'
import { dayText } from '@/lib/wording/dateText'
import { boundText } from '@/lib/wording/hours'
import { exclusionName, placeText, strikeName } from '@/lib/wording/titles'
import { capitalised } from '@/lib/wording/wording'

export function StrikeFacts({ answer, stoppage }: { answer: StoppageAnswer; stoppage: Stoppage }) {
  const wording = useWording()
  const { t } = wording
  const { notice, start, end, excluded, announcedOn, register } = answer
  const spared = unique(excluded.targets.map((target) => capitalised(exclusionName(wording, target))))
  // The heading gives the name that riders know.
  const isNamed =
    notice.companyIsPhrase || isRecordId(notice.id) || notice.companyName === strikeName(wording, notice)
  const who = [...(isNamed ? [] : [notice.companyName]), ...register.who]
  const spellings = sortedBy(stoppage.notices, ({ id }) => [Number(isRecordId(id))]).flatMap((one) =>
    one.unions.split(',').map((union) => union.trim()),
  )
  const unions = groupBy(spellings.filter(Boolean), (union) => unionKeys(union).join() || union).map(
    ([first]) => first,
  )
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
        {who.length > 0 && <Row icon="general" title={who.join('\n')} subtitle={t('detail.who')} />}
        {unions.length > 0 && <Row icon="people" title={unions.join(', ')} subtitle={t('detail.unions')} />}
        {announcedOn !== null && (
          <Row
            icon="calendar"
            title={dayText(wording, announcedOn, 'full')}
            subtitle={t('detail.announcedOn')}
          />
        )}
      </Card>
    </>
  )
}
