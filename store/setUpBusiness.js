import { toIso } from "../domain/time/units.js";
import { phone } from "./phone.js";

/**
 * Sends the wizard's answers. `idFor(name)` must give the same id each time, so that a second try
 * after a lost reply makes nothing twice.
 */
export async function setUpBusiness({ business, hours, service, team, calendarSync }, idFor) {
  const drafts = [
    ["business.setup", { ...business, hours, id: idFor("business"), ownerStaffId: idFor("owner") }],
    ["service.save", { ...service, id: idFor("service") }],
    ...team.map((member) => ["staff.save", { ...member, id: idFor(member.email), role: "staff", commissionPct: 0 }]),
  ];
  const updatedAt = toIso(phone.now());
  const changes = drafts.map(([type, data]) => ({ id: idFor(`change ${data.id}`), type, updatedAt, data }));
  await phone.setUp(changes);
  if (calendarSync) await phone.setLocal("calendarSync", calendarSync);
}
