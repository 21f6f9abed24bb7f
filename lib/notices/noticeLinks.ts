/** Only `https:` links are ever opened. */
export function safeLink(link: string | null): string | null {
  const trimmed = link?.trim() ?? ''
  return /^https:\/\/[^\s/]\S*$/i.test(trimmed) ? `https${trimmed.slice(5)}` : null
}

/** A notice's number is the last path segment of its link. Empty when the link has none. */
export function noticeNumber(link: string): string {
  const last = link.slice(link.lastIndexOf('/') + 1)
  if (Number(last) > 0) return last.trim()
  const [path = '', ...query] = link.split(/[?#]/)
  const segment =
    path
      .split('/')
      .map((part) => part.trim())
      .filter(Boolean)
      .pop() ?? ''
  // In "detail?id=7" the segment is a page's name, which every notice would share.
  return query.length > 0 && !/\d/.test(segment) ? '' : segment.toLowerCase()
}
