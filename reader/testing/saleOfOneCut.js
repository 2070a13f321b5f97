import { newId } from "../../server/testing/testClient.js";

/** A 54.00 sale of the salon's one service. */
export const saleOfOneCut = ({ owner, service }) => ({
  id: newId(),
  staffId: owner.user.staffId,
  taxRatePct: 8,
  lines: [{ id: newId(), kind: "service", refId: service.id, qty: 1, unitCents: 5000, taxable: true }],
});
