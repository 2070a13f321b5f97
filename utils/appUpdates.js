/** A phone's app opens offline as it is, and its store updates it. */
export function keepAppOffline() {}
