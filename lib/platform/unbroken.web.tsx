import type { ReactNode } from 'react'
import { TIME_RANGE } from './ranges'

/** A style keeps each range on one line, and leaves the page's text as it is, to be found and copied. */
export const unbroken = (text: string): ReactNode =>
  text.split(TIME_RANGE).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  )
