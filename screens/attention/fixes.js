import RefusedTimeFix from "../booking/RefusedTimeFix.js";

/** By change type, a component that takes `{ entry }` and offers a better way out than trying again. */
export const fixesByType = {
  "appointment.book": RefusedTimeFix,
  "visit.book": RefusedTimeFix,
  "appointment.move": RefusedTimeFix,
};
