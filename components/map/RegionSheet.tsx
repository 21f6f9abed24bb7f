import type { SheetProps } from './RegionStrikes'
import SlidingSheet from './SlidingSheet'

export const RegionSheet = (props: SheetProps) => <SlidingSheet {...props} />
