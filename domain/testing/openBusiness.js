import { applyChange } from "../applyChange.js";
import { ChangeContext } from "../core/ChangeContext.js";
import { deriveId } from "../core/ids.js";
import { runSync } from "../core/RecordReader.js";

/** A New York business whose owner is the first of `team`. One context stands in for the store. */
export function openBusiness({ now, team: [ownerStaffId, ...others], hours }) {
  const actor = { userId: "user", staffId: ownerStaffId, role: "owner", active: true };
  const ctx = new ChangeContext({ businessId: deriveId("business"), actor, at: now, now });
  const read = (query, ...args) => runSync(query(ctx, ...args), ({ op }) => (op === "get" ? null : []));
  const change = (type, data) => read(applyChange, { type, data });
  const details = { name: "Salon", timeZone: "America/New_York", currency: "USD", taxRatePct: 0, ownerName: "Ana" };
  change("business.setup", { ...details, id: ctx.businessId, hours, ownerStaffId });
  for (const id of others) change("staff.save", { id, name: "Ben" });
  return { change, read };
}
