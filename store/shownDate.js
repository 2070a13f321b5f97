import { createStore } from "zustand/vanilla";

/** The day other than today that the schedule is showing, so that + can start from it. */
export const shownDate = createStore(() => ({ date: null }));
