import Svg, { Path } from 'react-native-svg'
import { colours } from '@/constants/theme'
import { icons, type IconProps } from './icons'

const KEEP_SIZE = { flexShrink: 0 }

export function Icon({ name, size = 18, colour = colours.accent }: IconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={KEEP_SIZE} aria-hidden>
      <Path d={icons[name].path} fill={colour} />
    </Svg>
  )
}
