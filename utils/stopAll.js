/** Makes one unsubscribe function of several. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());
