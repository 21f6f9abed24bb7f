/** An extra header needs a preflight, which the feed's host refuses. The browser revalidates by itself. */
export const conditionalHeaders = (): Record<string, string> => ({})
