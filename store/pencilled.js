import { createStore } from "zustand/vanilla";

/** The unsaved placements of the form beside a desk's diary, each `{ staffId, start, end?, resourceId? }`. */
export const pencilled = createStore(() => []);
