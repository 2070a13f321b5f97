import { createStore } from "zustand/vanilla";

/** Whether the schedule is in view, and the day other than today that it shows, so that + can start from it. */
export const shownDate = createStore(() => ({ inView: false, date: null }));
