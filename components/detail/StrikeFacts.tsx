import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import type { StoppageAnswer } from '@/lib/answers/stoppage'
import { useWording } from '@/lib/hooks/useWording'
import { sortedBy, uniqueBy } from '@/lib/lists'
import { isRecordId } from '@/lib/strikes/notices'
import { unionKeys } from '@/lib/strikes/unions'
import type { Stoppage } from '@/lib/travel/stoppages'
import { dayText } from '@/lib/wording/dateText'
import { boundText } from '@/lib/wording/hours'
import { placeText, strikeName } from '@/lib/wording/titles'

export function StrikeFacts({ answer, stoppage }: { answer: StoppageAnswer; stoppage: Stoppage }) {
  const wording = useWording()
  const { t } = wording
  const { notice, start, end, announcedOn, register } = answer
  // The heading gives the name that riders know.
  const isNamed =
    notice.companyIsPhrase || isRecordId(notice.id) || notice.companyName === strikeName(wording, notice)
  const who = [...(isNamed ? [] : [notice.companyName]), ...register.who]
  const spellings = sortedBy(stoppage.notices, ({ id }) => [Number(isRecordId(id))]).flatMap((one) =>
    one.unions.split(',').map((union) => union.trim()),
  )
  const unions = uniqueBy(spellings.filter(Boolean), (union) => unionKeys(union).join() || union)
  return (
    <Card>
      <Row icon="clock" title={boundText(wording, start, 'serviceStart')} subtitle={t('detail.start')} />
      <Row icon="finish" title={boundText(wording, end, 'serviceEnd')} subtitle={t('detail.end')} />
      <Row icon="place" title={t(`scope.${notice.scope}`)} subtitle={placeText(wording, notice, Infinity)} />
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
  )
}
