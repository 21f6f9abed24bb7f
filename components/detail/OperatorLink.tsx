import { Button } from '@/components/ui/Button'
import type { Operator } from '@/constants/operators'
import { useWording } from '@/lib/hooks/useWording'
import { leaveForPage } from '@/lib/platform/links'

export function OperatorLink({ operator: { name, website } }: { operator: Operator }) {
  const { t } = useWording()
  if (!website) return null
  return (
    <Button
      label={t('detail.operatorSite', { operator: name })}
      icon="link"
      onPress={() => leaveForPage(website)}
    />
  )
}
