import { settleCampaign } from "../campaigns/settleCampaign.js";
import { forgetPartingNotice } from "../clients/forgetDeliveries.js";
import { markReceipt } from "../receipts/markReceipt.js";

/** Gives the record `delivery: { state, error }`, its state being "sent", "saved" or "failed". */
const mark =
  ({ fieldsFor, when = () => true } = {}) =>
  ({ commit }, { aboutKind, aboutId }, delivery) =>
    commit(function* (ctx) {
      const record = yield* ctx.get(aboutKind, aboutId);
      if (record && when(record, delivery)) ctx.put(aboutKind, { ...record, delivery, ...fieldsFor?.(delivery) });
    });

const leaveUnmarked = () => {};

// Notices nearly always arrive, so only a failure, and its repair, are worth syncing to every phone.
const markNotice = mark({ when: (appointment, { state }) => state === "failed" || Boolean(appointment.delivery) });

const markers = {
  messages: mark({ fieldsFor: ({ state }) => ({ state: state === "failed" ? "failed" : "sent" }) }),
  async appointments(transaction, row, outcome) {
    await markNotice(transaction, row, outcome);
    await forgetPartingNotice(transaction, row);
  },
  sales: markReceipt,
  campaigns: settleCampaign,
  clients: leaveUnmarked,
  notifications: leaveUnmarked,
};

/** Tells the record that a delivery was `about` how it ended, inside that business's transaction. */
export const markOutcome = (transaction, row, outcome) => (markers[row.aboutKind] ?? mark())(transaction, row, outcome);
