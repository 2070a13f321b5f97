import { may } from "../../domain/core/capabilities.js";
import { limits } from "../../domain/core/limits.js";
import { newId } from "./testClient.js";

/** Everything that a user may see, by kind. */
export async function everythingSeenBy(user) {
  const byKind = {};
  for (let page = { until: 0, more: true }; page.more;) {
    page = (await user.get(`/sync?since=${page.until}`)).body;
    for (const [kind, records] of Object.entries(page.records)) (byKind[kind] ??= []).push(...records);
  }
  return byKind;
}

/** The sample salon as a real business, with its owner and its two staff members signed in. */
export async function createBusySalon(server) {
  const owner = server.actAs((await server.request("POST", "/auth/sample", {})).body);
  const { businessId } = owner.user;
  await server.services.db
    .updateTable("businessClocks")
    .set({ sample: 0 })
    .where("businessId", "=", businessId)
    .execute();
  const team = [];
  for (const member of await owner.records("staff")) {
    if (may(member, "manageBusiness")) continue;
    const { email } = await owner.change("staff.save", { id: member.id, email: `${newId()}@example.com` });
    team.push(await server.signIn(email));
  }
  return { owner, team, records: await everythingSeenBy(owner) };
}

/** Enough clients to fill a page of a sync, or a wave of a campaign. `fieldsOf(index)` adds to each. */
export async function addManyClients(owner, count, fieldsOf = () => ({})) {
  const changes = Array.from({ length: count }, (_, index) => ({
    id: newId(),
    type: "client.save",
    updatedAt: "2027-01-01T00:00:00Z",
    data: { id: newId(), name: `Client ${index}`, ...fieldsOf(index) },
  }));
  while (changes.length) await owner.post("/changes", { changes: changes.splice(0, limits.changesPerBatch) });
}
