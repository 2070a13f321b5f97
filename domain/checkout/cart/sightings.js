const OUT_OF_VIEW = 1500;

/**
 * A camera reports a code for as long as it is in view. Gives `isNew(code, now)`, which is true
 * only when the code has just come into view.
 */
export function watchSightings() {
  const lastSeen = new Map();
  return (code, now) => {
    const wasInView = now - lastSeen.get(code) < OUT_OF_VIEW;
    lastSeen.set(code, now);
    return !wasInView;
  };
}
