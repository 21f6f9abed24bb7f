import { View } from 'react-native'
import { Card, CardBody } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Quote } from '@/components/ui/Note'
import { Tag } from '@/components/ui/Tag'
import { useWording } from '@/lib/hooks/useWording'
import type { MinistryRecord } from '@/lib/strikes/model'

export function MinistryWords({ records }: { records: MinistryRecord[] }) {
  const { t } = useWording()
  if (records.length === 0) return null
  return (
    <Card title={t('register.words')} icon="notice">
      {records.map(({ id, who, hours, note, isRevoked }) => (
        <CardBody key={id}>
          {isRevoked && (
            <View style={layout.wrap}>
              <Tag label={t('strike.revoked')} tone="grey" icon="revoked" />
            </View>
          )}
          <Quote>{[who, hours, note].filter(Boolean).join('\n')}</Quote>
        </CardBody>
      ))}
    </Card>
  )
}
