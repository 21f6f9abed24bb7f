import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card, CardBody } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote, Quote } from '@/components/ui/Note'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { operatorsWithIds } from '@/constants/operators'
import { useWording } from '@/lib/hooks/useWording'
import { openNotice } from '@/lib/platform/links'
import type { MinistryRecord, Strike } from '@/lib/strikes/model'
import { isRecordId } from '@/lib/strikes/notices'
import { allNotices, type Stoppage } from '@/lib/travel/stoppages'
import { labelled } from '@/lib/wording/wording'
import { OperatorLink } from './OperatorLink'

function Notice({ notice, isOneOfMany }: { notice: Strike; isOneOfMany: boolean }) {
  const wording = useWording()
  const { t } = wording
  const { id, unions, companyName, status, noticeText, noticeUrl } = notice
  const name = unions || companyName
  return (
    <CardBody>
      {isOneOfMany && (
        <View style={layout.wrap}>
          <Text variant="row" struck={status !== 'scheduled'} style={layout.shrink}>
            {name}
          </Text>
          {status !== 'scheduled' && <Tag label={t(`strike.${status}`)} tone="grey" icon="revoked" />}
        </View>
      )}
      {noticeText !== '' && <Quote>{noticeText}</Quote>}
      {isOneOfMany && noticeUrl && (
        <Button
          label={t('detail.openNotice')}
          spokenLabel={labelled(wording, t('detail.openNotice'), name)}
          icon="notice"
          onPress={() => openNotice({ id, noticeUrl })}
        />
      )}
    </CardBody>
  )
}

/** Every notice of a stoppage in its own words, each one tap from its official page, and then the ministry's. */
export function StrikeSources({ stoppage, records }: { stoppage: Stoppage; records: MinistryRecord[] }) {
  const { t } = useWording()
  const notices = allNotices(stoppage).filter(({ id }) => !isRecordId(id))
  const isOneOfMany = notices.length > 1
  return (
    <>
      {notices.some(({ noticeText }) => isOneOfMany || noticeText) && (
        <Card title={t(isOneOfMany ? 'detail.notices' : 'detail.text')} icon="notice">
          {notices.map((notice) => (
            <Notice key={notice.id} notice={notice} isOneOfMany={isOneOfMany} />
          ))}
        </Card>
      )}
      {records.length > 0 && (
        <Card title={t('register.words')} icon="notice">
          {records.map(({ id, who, hours, note, isRevoked }) => (
            <CardBody key={id}>
              {isRevoked && <Footnote>{t('strike.revoked')}</Footnote>}
              <Quote>{[who, hours, note].filter(Boolean).join('\n')}</Quote>
            </CardBody>
          ))}
        </Card>
      )}
      {operatorsWithIds(stoppage.notices[0].operatorIds).map((operator) => (
        <OperatorLink key={operator.id} operator={operator} />
      ))}
    </>
  )
}
