import { useDeferredValue, useState, type ReactNode } from 'react'
import { Card } from './Card'
import type { IconName } from './icons'
import { Row } from './Row'

type Props = {
  title: string
  subtitle?: string
  icon?: IconName
  startsOpen?: boolean
  testID?: string
  children: ReactNode
}

/** A card that draws its rows only once it is opened. */
export function Fold({ startsOpen = false, children, ...heading }: Props) {
  const [chosen, setChosen] = useState<boolean>()
  const isOpen = chosen ?? startsOpen
  // A long list is drawn in slices, after the chevron has turned.
  const showsRows = useDeferredValue(isOpen)
  return (
    <Card>
      <Row
        {...heading}
        action={isOpen ? 'fold' : 'unfold'}
        expanded={isOpen}
        onPress={() => setChosen(!isOpen)}
      />
      {showsRows && children}
    </Card>
  )
}
