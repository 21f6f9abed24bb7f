import { router } from 'expo-router'

export const openStrike = (id: string): void => router.push({ pathname: '/strike/[id]', params: { id } })

export const openLine = (id: string): void => router.push({ pathname: '/line/[id]', params: { id } })

export const openOperator = (id: string): void => router.push({ pathname: '/operator/[id]', params: { id } })

/** A screen opened by its address has nothing behind it. */
export const closeScreen = (): void => (router.canGoBack() ? router.back() : router.replace('/'))
