import icons from '@/generated/icons.json'

export { icons }

export type IconName = keyof typeof icons

/** Icons are decoration: the words beside them say the same. */
export type IconProps = { name: IconName; size?: number; colour?: string }
