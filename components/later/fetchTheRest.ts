/** A phone has the whole app with it. */
export async function fetchTheRest(): Promise<void> {}
