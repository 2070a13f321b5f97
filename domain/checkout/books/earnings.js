import { byName } from "../../business/queries.js";
import { sum } from "../../money/arithmetic.js";
import { rangeOfDates } from "../../time/zone.js";

function addUp(entries) {
  const total = (field) => sum(entries, (entry) => (entry.practice ? 0 : entry[field]));
  const [commissionCents, tipCents] = [total("amountCents"), total("tipCents")];
  return {
    serviceCount: total("serviceCount"),
    serviceCents: total("serviceCents"),
    commissionCents,
    tipCents,
    earnedCents: commissionCents + tipCents,
    practiceCents: sum(entries, (entry) => (entry.practice ? entry.amountCents + entry.tipCents : 0)),
  };
}

/**
 * Services, commission and tips by member between two local dates, or those of `onlyStaffId`. A
 * refund counts on the day it was given, so a period that has been paid out never changes.
 */
export function* earningsReport(db, { from, to }, onlyStaffId = null) {
  const period = rangeOfDates(from, to, (yield* db.business()).timeZone);
  const isShown = (staffId) => !onlyStaffId || staffId === onlyStaffId;
  const entries = (yield* db.during("commissions", ...period)).filter(({ staffId }) => isShown(staffId));

  const members = [];
  for (const { id, name, active, commissionPct } of yield* db.all("staff")) {
    const theirs = entries.filter(({ staffId }) => staffId === id);
    if (isShown(id) && (active || theirs.length)) members.push({ staffId: id, name, commissionPct, ...addUp(theirs) });
  }
  members.sort((a, b) => b.earnedCents - a.earnedCents || byName(a, b));
  return { members, total: addUp(entries), isEmpty: !entries.length };
}
