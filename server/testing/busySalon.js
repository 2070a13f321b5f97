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
  for (const { id, role } of await owner.records("staff")) {
    if (role === "owner") continue;
    const { email } = await owner.change("staff.save", { id, email: `${newId()}@example.com` });
    team.push(await server.signIn(email));
  }
  return { owner, team, records: await everythingSeenBy(owner) };
}
