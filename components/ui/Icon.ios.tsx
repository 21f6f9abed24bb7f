import { Image } from 'expo-image'
import { colours } from '@/constants/theme'
import { icons, type IconProps } from './icons'

export function Icon({ name, size = 18, colour = colours.accent }: IconProps) {
  return (
    <Image
      source={`sf:${icons[name].symbol}`}
      tintColor={colour}
      contentFit="contain"
      style={{ width: size, height: size }}
      aria-hidden
    />
  )
}
