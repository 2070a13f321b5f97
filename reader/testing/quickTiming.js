import { pause } from "../../utils/pause.js";
import { readerTiming } from "../timing.js";

/** Short waits where running out is harmless. The wait for a login's reply stays long, for slow machines. */
export const quickTiming = {
  ...readerTiming,
  scan: 20,
  payment: 400,
  afterCancel: 200,
  heartbeat: 50,
  betweenChecks: 2,
  practiceStep: 10,
};

export async function until(isTrue) {
  while (!isTrue()) await pause(2);
}
