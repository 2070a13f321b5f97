/** Gives the record `delivery: { state, error }`, its state being "sent", "saved" or "failed". */
const mark =
  (fieldsFor) =>
  ({ commit }, { aboutKind, aboutId }, delivery) =>
    commit(function* (ctx) {
      const record = yield* ctx.get(aboutKind, aboutId);
      if (record) ctx.put(aboutKind, { ...record, delivery, ...fieldsFor?.(delivery) });
    });

const markers = {
  messages: mark(({ state }) => ({ state: state === "failed" ? "failed" : "sent" })),
};

/** Tells the record that a delivery was `about` how it ended, inside that business's transaction. */
export const markOutcome = (transaction, row, outcome) => (markers[row.aboutKind] ?? mark())(transaction, row, outcome);
