import * as Linking from 'expo-linking'
import { router } from 'expo-router'

export function leaveForPage(url: string): void {
  Linking.openURL(url).catch(() => {})
}

/** The address carries the strike's id and never a URL, so no outside link can open a page in the app. */
export function openNotice({ id }: { id: string; noticeUrl: string }): void {
  router.push({ pathname: '/notice/[id]', params: { id } })
}

export function openSystemSettings(): void {
  Linking.openSettings().catch(() => {})
}
