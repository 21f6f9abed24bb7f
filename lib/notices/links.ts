/** Only `https:` links are ever opened. */
export function safeLink(link: string | null): string | null {
  const trimmed = link?.trim() ?? ''
  return /^https:\/\/[^\s/]\S*$/i.test(trimmed) ? `https${trimmed.slice(5)}` : null
}

/** A notice's number is the last path segment of its link. */
export function noticeNumber(link: string): string {
  const last = link.slice(link.lastIndexOf('/') + 1)
  if (Number(last) > 0) return last.trim()
  return (
    link
      .split(/[?#]/)[0]!
      .split('/')
      .map((segment) => segment.trim())
      .filter(Boolean)
      .pop()
      ?.toLowerCase() ?? ''
  )
}
