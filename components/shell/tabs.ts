export const TABS = [
  { route: 'index', label: 'today', icon: 'today' },
  { route: 'upcoming', label: 'upcoming', icon: 'calendar' },
  { route: 'map', label: 'map', icon: 'map' },
  { route: 'metro', label: 'metro', icon: 'metro' },
  { route: 'settings', label: 'settings', icon: 'settings' },
] as const
