import { z } from "zod";

import { email, text } from "../core/fields.js";
import { invalid } from "../core/refusal.js";

const invitation = z.object({ name: text("A name"), email });

const isFilled = (row) => Boolean(row.name.trim() || row.email.trim());

/** For each row of people to invite, what is wrong with it, by field. An empty row is fine. */
export function invitationFaults(rows, ownEmail) {
  const addresses = rows.map((row) => email.safeParse(row.email).data);
  return rows.map((row, index) => {
    const issues = (isFilled(row) && invitation.safeParse(row).error?.issues) || [];
    const faults = Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
    const isRepeated = addresses[index] && [ownEmail, ...addresses.slice(0, index)].includes(addresses[index]);
    return isRepeated ? { ...faults, email: `${addresses[index]} is already on the team.` } : faults;
  });
}

/** The filled-in rows, checked. */
export function checkInvitations(rows, ownEmail) {
  const faulty = invitationFaults(rows, ownEmail).findIndex((faults) => Object.keys(faults).length > 0);
  if (faulty >= 0) throw invalid(`Check the details of ${rows[faulty].name.trim() || `person ${faulty + 1}`}.`);
  return rows.filter(isFilled).map((row) => invitation.parse(row));
}
