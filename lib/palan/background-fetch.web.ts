/** A closed page cannot fetch. */
export async function registerBackgroundFetch(): Promise<void> {}
