import { toIso } from "../domain/time/units.js";
import { phone } from "./phone.js";

/**
 * Sends the wizard's answers. `idFor(name)` must give the same id each time, so that a second try
 * after a lost reply makes nothing twice. It sends the answers again as edits, since they may have been corrected.
 */
export async function setUpBusiness({ business, hours, service, team, calendarSync }, idFor, earlierTries) {
  const corrections = [
    ["business.save", { ...business, hours }],
    ["staff.save", { id: idFor("owner"), name: business.ownerName }],
  ];
  const drafts = [
    ["business.setup", { ...business, hours, id: idFor("business"), ownerStaffId: idFor("owner") }, idFor("setup")],
    ...(earlierTries ? corrections : []),
    ["service.save", { ...service, id: idFor("service") }],
    ...team.map((member, row) => [
      "staff.save",
      { ...member, id: idFor(`member ${row}`), role: "staff", commissionPct: 0 },
    ]),
  ];
  const updatedAt = toIso(phone.now());
  const changes = drafts.map(([type, data, id = phone.newId()]) => ({ id, type, updatedAt, data }));
  await phone.setUp(changes);
  if (calendarSync) await phone.setLocal("calendarSync", calendarSync);
}
