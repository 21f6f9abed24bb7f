import { Button } from '@/components/ui/Button'
import { Card, CardBody } from '@/components/ui/Card'
import { Quote } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { operatorsWithIds, type Operator } from '@/constants/operators'
import { useStrikes } from '@/lib/hooks/useFeed'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import { openNotice, openWebsite } from '@/lib/platform/links'
import type { Strike } from '@/lib/strikes/model'
import { siblingsOf } from '@/lib/strikes/stoppages'
import { boundsText } from '@/lib/wording/hours'
import { exclusionNames, placeText } from '@/lib/wording/names'

export function StrikeFacts({ strike }: { strike: Strike }) {
  const wording = useWording()
  const { t } = wording
  const { start, end } = boundsText(wording, strike)
  const excluded = exclusionNames(wording, strike)
  return (
    <>
      {strike.exclusionText && (
        <Card title={t('detail.excluded')} icon="clear">
          <CardBody>
            {excluded.length > 0 && <Text>{excluded.join('\n')}</Text>}
            <Quote>{strike.exclusionText}</Quote>
          </CardBody>
        </Card>
      )}
      <Card>
        <Row icon="clock" title={start} subtitle={t('detail.start')} />
        <Row icon="finish" title={end} subtitle={t('detail.end')} />
        <Row
          icon="place"
          title={t(`scope.${strike.scope}`)}
          subtitle={placeText(wording, strike, Infinity)}
        />
        {strike.unions !== '' && <Row icon="people" title={strike.unions} subtitle={t('detail.unions')} />}
      </Card>
    </>
  )
}

export function OperatorLink({ operator: { name, website } }: { operator: Operator }) {
  const { t } = useWording()
  return website ? (
    <Button
      label={t('detail.operatorSite', { operator: name })}
      icon="link"
      onPress={() => openWebsite(website)}
    />
  ) : null
}

export function StrikeSources({ strike }: { strike: Strike }) {
  const { t } = useWording()
  const { id, noticeUrl, noticeText } = strike
  const others = siblingsOf(strike, useStrikes()).filter((other) => other.id !== id)
  return (
    <>
      {noticeText !== '' && (
        <Card title={t('detail.text')} icon="notice">
          <CardBody>
            <Quote>{noticeText}</Quote>
          </CardBody>
        </Card>
      )}
      {noticeUrl && (
        <Button
          label={t('detail.openNotice')}
          icon="notice"
          onPress={() => openNotice({ id, noticeUrl })}
          primary
        />
      )}
      {operatorsWithIds(strike.operatorIds).map((operator) => (
        <OperatorLink key={operator.id} operator={operator} />
      ))}
      {others.length > 0 && (
        <Card title={t('detail.otherNotices')} icon="people">
          {others.map((other) => (
            <Row
              key={other.id}
              title={other.unions || other.companyName}
              subtitle={other.noticeText}
              onPress={() => openStrike(other.id)}
            />
          ))}
        </Card>
      )}
    </>
  )
}
