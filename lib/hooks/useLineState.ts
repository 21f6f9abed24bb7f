export const useLineState = ({ id }: { id: string }) => ({ kind: 'line', id }) as const
