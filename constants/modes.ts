export const MODES = ['train', 'metro', 'bus', 'tram', 'flight', 'ferry', 'taxi'] as const
export type Mode = (typeof MODES)[number]

export const NETWORKS = ['urban', 'interurban', 'funicular'] as const
export type Network = (typeof NETWORKS)[number]
