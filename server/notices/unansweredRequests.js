import { LAPSE_AFTER_DAYS } from "../../domain/business/policy.js";
import { DAY, toMs } from "../../domain/time/units.js";
import { scheduleJob } from "../jobs/scheduleJob.js";
import { upcomingWrites } from "./clientNotices.js";
import { announce } from "./merchantAlerts.js";

/** A reaction: starts the clock on each request. An imported one never lapses, since its client would be told. */
export async function watchRequests(transaction) {
  if (transaction.change?.inBulk) return;
  for (const { id, before, after } of upcomingWrites(transaction.ctx)) {
    if (after.status !== "requested" || before?.status === "requested") continue;
    const now = toMs(transaction.ctx.now);
    await scheduleJob(transaction, "requestReminder", id, now + DAY);
    await scheduleJob(transaction, "requestLapse", id, now + LAPSE_AFTER_DAYS * DAY);
  }
}

/** A job that runs `rule(ctx, request)` if the request is still unanswered and still ahead. */
const ifUnanswered = (rule) => ({
  perform: ({ commit }, id) =>
    commit(function* (ctx) {
      const request = yield* ctx.get("appointments", id);
      if (request?.status === "requested" && request.start > ctx.now) yield* rule(ctx, request);
    }),
});

export const requestReminderJob = ifUnanswered((ctx, request) =>
  announce(ctx, "request_waiting", "is still waiting to hear about", request),
);

export const requestLapseJob = ifUnanswered(function* (ctx, request) {
  const cancelReason = `Not answered within ${LAPSE_AFTER_DAYS} days`;
  ctx.put("appointments", { ...request, status: "cancelled", cancelledAs: "lapsed", cancelReason });
  yield* announce(ctx, "request_lapsed", "got no answer in time about", request);
});
