export function leaveForPage(url: string): void {
  window.open(url, '_blank', 'noopener,noreferrer')
}

export function openNotice({ noticeUrl }: { noticeUrl: string }): void {
  leaveForPage(noticeUrl)
}

/** A browser has no system settings, and its reminders need no permission. */
export function openSystemSettings(): void {}
