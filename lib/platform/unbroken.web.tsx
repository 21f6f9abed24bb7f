import type { ReactNode } from 'react'

/** A style keeps each range on one line, and leaves the page's text as it is, to be found and copied. */
export const unbroken = (text: string): ReactNode =>
  text.split(/(\S+–\S+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  )
