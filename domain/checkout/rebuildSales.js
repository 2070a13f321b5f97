import { saleDetails } from "./queries.js";

/** The money that a member took and a phone can vouch for. A gift card's balance is the server's to keep. */
export function* paymentsTakenBy(db, staffId) {
  const taken = ({ createdBy, status, method }) =>
    createdBy === staffId && status === "succeeded" && method !== "gift_card";
  return (yield* db.all("payments")).filter(taken).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

/** The changes that ring a payment and its sale up again, on a server restored from before them. */
export function* changesToRebuild(db, payment) {
  const details = yield* saleDetails(db, payment.saleId);
  if (!details || details.sale.status === "voided") return [];
  const common = { updatedAt: payment.createdAt };
  return [
    { ...common, type: "sale.save", data: { ...details.sale, lines: details.lines, alreadyTaken: true } },
    { ...common, type: "payment.record", data: { ...payment, alreadyTaken: true } },
  ];
}
