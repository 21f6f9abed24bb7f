import geography from '@/constants/geography/regions.geo.json'
import type { RegionCode } from '@/constants/regions'
import { mapShades } from '@/constants/theme'
import type { RegionDay } from '@/lib/answers/map'

export type RegionMapProps = {
  regions: RegionDay[]
  selected: RegionCode | null
  onSelect(code: RegionCode): void
}

type Point = { latitude: number; longitude: number }

export const ITALY = { west: 6.5, east: 18.7, south: 35.4, north: 47.2 }

/** Each region's outlines: its mainland and its islands. */
export const outlinesOf = (code: RegionCode): Point[][] =>
  geography.features
    .filter((feature) => feature.properties.code === code)
    .flatMap((feature) => feature.geometry.coordinates)
    .map(([ring]) => ring!.map(([longitude, latitude]) => ({ latitude: latitude!, longitude: longitude! })))

export const shadeOf = (count: number): string => mapShades[Math.min(count, mapShades.length - 1)]!
