import { HOUR, MINUTE } from "../domain/time/units.js";

/** How long each wait lasts, in milliseconds. */
export const readerTiming = {
  scan: 6000,
  connect: 10_000,
  reply: 8000,
  payment: 2 * MINUTE,
  question: MINUTE,
  heartbeat: 10_000,
  idle: 5000,
  afterCancel: 10_000,
  betweenChecks: 3000,
  checkFor: 90_000,
  // A reader forgets old requests, so after this "not found" no longer proves "not charged".
  trustNotFound: 10 * MINUTE,
  watchFor: 24 * HOUR,
  practiceStep: 900,
};
