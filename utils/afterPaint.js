/** Runs `work` once what has just changed is on the screen. */
export const afterPaint = (work) => requestAnimationFrame(() => setTimeout(work));
