import { Share } from 'react-native'

/** `copied` is for the web, where a browser with no share sheet gets the text on its clipboard. */
export type ShareOutcome = 'offered' | 'copied'

export async function shareText(title: string, text: string): Promise<ShareOutcome> {
  await Share.share({ title, message: text }, { subject: title })
  return 'offered'
}
