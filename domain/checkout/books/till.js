import { z } from "zod";

import { cents, localDate, optionalText } from "../../core/fields.js";
import { deriveId } from "../../core/ids.js";
import { invalid } from "../../core/refusal.js";
import { saveFields } from "../../core/saveFields.js";
import { sum } from "../../money/arithmetic.js";
import { dateOf, rangeOfDates } from "../../time/zone.js";
import { METHOD_NAMES } from "../payment/paymentInput.js";

const tillIdOf = (db, date) => deriveId("till", db.businessId, date);
const isReal = ({ practice }) => !practice;
const succeeded = ({ status }) => status === "succeeded";
const total = (records, field = "amountCents") => sum(records, (record) => record[field]);

/** What the drawer should hold, and how far a count is from that. Below 0 is short. */
export function countTill({ cashCents }, floatCents, countedCents = null) {
  const expectedCents = floatCents + cashCents;
  return { expectedCents, differenceCents: countedCents === null ? null : countedCents - expectedCents };
}

/** One local day's takings. Money counts on the day it moved, and tax and tips on the day the sale closed. */
export function* tillReport(db, date) {
  const day = rangeOfDates(date, date, (yield* db.business()).timeZone);
  const payments = (yield* db.during("payments", ...day)).filter(succeeded);
  const refunds = yield* db.during("refunds", ...day);
  const returns = refunds.flatMap((refund) => refund.returns);
  const sales = (yield* db.during("sales", ...day)).filter(isReal);
  const realRefunds = refunds.filter(isReal);

  const methods = Object.keys(METHOD_NAMES).map((method) => {
    const [taken, returned] = [payments, returns].map((all) =>
      all.filter((one) => one.method === method && isReal(one)),
    );
    const [takenCents, refundedCents] = [total(taken), total(returned.filter(succeeded))];
    return { method, count: taken.length, takenCents, refundedCents, netCents: takenCents - refundedCents };
  });
  const net = (field) => total(sales, field) - total(realRefunds, field);
  return {
    date,
    methods,
    saleCount: sales.length,
    till: yield* db.get("tills", tillIdOf(db, date)),
    takenCents: total(methods, "takenCents"),
    refundedCents: total(methods, "refundedCents"),
    netCents: total(methods, "netCents"),
    taxCents: net("taxCents"),
    tipCents: net("tipCents"),
    cashCents: methods.find(({ method }) => method === "cash").netCents,
    refundDueCents: total(returns.filter((part) => isReal(part) && !succeeded(part))),
    practiceCents: total(payments.filter(({ practice }) => practice)),
  };
}

export const tillChanges = {
  "till.save": {
    who: "runTill",
    refusal: "Only the owner and the front desk can close the till.",
    input: z.object({
      date: localDate("The date"),
      floatCents: cents("The opening float"),
      countedCents: cents("The counted cash").nullish(),
      note: optionalText("The note", 500).optional(),
    }),
    describe: ({ date }) => `Save the till for ${date}`,
    *apply(ctx, fields) {
      if (fields.date > dateOf(ctx.now, (yield* ctx.business()).timeZone)) {
        throw invalid("That day has not begun yet.", "date");
      }
      const defaults = { countedCents: null, note: "" };
      const till = yield* saveFields(ctx, "tills", { ...fields, id: tillIdOf(ctx, fields.date) }, { defaults });
      const count = countTill(yield* tillReport(ctx, till.date), till.floatCents, till.countedCents);
      ctx.put("tills", { ...till, ...count, closedAt: till.countedCents === null ? null : ctx.at });
    },
  },
};
