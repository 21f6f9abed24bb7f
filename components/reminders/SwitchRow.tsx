import { Row } from '@/components/ui/Row'
import { Toggle } from '@/components/ui/Toggle'
import { useWording } from '@/lib/hooks/useWording'

type Props = { name: 'defaults' | 'early'; value: boolean; onChange(value: boolean): void }

export function SwitchRow({ name, value, onChange }: Props) {
  const { t } = useWording()
  const label = t(`reminders.${name}`)
  return (
    <Row
      title={label}
      subtitle={t(`reminders.${name}Hint`)}
      control={<Toggle label={label} value={value} onChange={onChange} />}
    />
  )
}
