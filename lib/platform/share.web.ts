import type { ShareOutcome } from './share'

export async function shareText(title: string, text: string): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text)
    return 'copied'
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    // A browser reports a closed sheet as an error.
    if (error.name !== 'AbortError') throw error
  })
  return 'offered'
}
