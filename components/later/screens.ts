import { create } from 'zustand'

export const useScreens = create<Partial<typeof import('./routes')> & { hasFailed?: boolean }>(() => ({}))

export const fetchScreens = (): Promise<void> =>
  import('./routes').then(
    ({ screenNamed }) => useScreens.setState({ screenNamed }),
    () => useScreens.setState({ hasFailed: true }),
  )
