/** A stored row's value, or null when the row is missing or damaged. One bad row must not stop the app. */
export function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
