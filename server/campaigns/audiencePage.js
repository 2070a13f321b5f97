import { reaches } from "../../domain/marketing/audience.js";
import { recordsAfter } from "../records/lookups.js";

// Small enough that a booking hardly notices waiting behind one page.
const CLIENTS_PER_PAGE = 250;

/** A campaign's recipients among the next clients by id, and the id to go on from, or null at the end. */
export async function audiencePage(db, businessId, campaign, now, afterId) {
  const clients = await recordsAfter(db, businessId, "clients", afterId ?? "", CLIENTS_PER_PAGE);
  const next = clients.length === CLIENTS_PER_PAGE ? clients.at(-1).id : null;
  return { recipients: clients.filter(reaches(campaign, now)), next };
}
