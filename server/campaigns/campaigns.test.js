import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR } from "../../domain/time/units.js";
import { addManyClients } from "../testing/busySalon.js";
import { startCarriers } from "../testing/carriers.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { newId } from "../testing/testClient.js";

const offer = (fields) => ({
  id: newId(),
  name: "June offer",
  channel: "email",
  audience: { type: "all" },
  body: "10% off",
  ...fields,
});

async function salonWithClients(t) {
  const salon = await startSalonOnClock(t);
  const add = (name, fields) =>
    salon.addClient({ name, email: `${name}@example.com`, marketingOptIn: true, ...fields });
  const jo = await add("jo", { tags: ["VIP"] });
  const sam = await add("sam", { phone: "212 555 0100" });
  await add("declined", { marketingOptIn: false, tags: ["VIP"] });
  await add("archived", { archived: true });
  await add("unreachable", { email: null });
  const reached = ({ name }) =>
    salon.server
      .outbox()
      .filter(({ subject }) => subject === name)
      .map(({ to }) => to)
      .sort();
  return { salon, jo, sam, reached };
}

test("a campaign reaches only its audience, and only those with consent and a contact", async (t) => {
  const { salon, sam, reached } = await salonWithClients(t);
  await salon.setStatus(await salon.book(sam, "2027-03-01T15:00:00Z"), "completed");
  const cases = [
    [{}, ["jo@example.com", "sam@example.com"]],
    [{ channel: "sms", body: "x".repeat(320) }, ["+12125550100"]],
    [{ audience: { type: "tag", tag: "vip" } }, ["jo@example.com"]],
    [{ audience: { type: "lastVisit", days: 60 } }, ["sam@example.com"]],
  ];
  for (const [fields, expected] of cases) {
    const campaign = offer({ name: newId(), ...fields });
    assert.equal((await salon.owner.post("/campaigns", campaign)).status, 202);
    await salon.settle();
    await salon.owner.post("/campaigns", campaign);
    await salon.settle();
    assert.deepEqual(reached(campaign), expected);
    assert.deepEqual((await salon.owner.record("campaigns", campaign.id)).results, {
      sent: 0,
      saved: expected.length,
      failed: 0,
    });
  }
});

test("a large campaign is queued a page at a time, and reaches each client once", async (t) => {
  const salon = await startSalonOnClock(t);
  await addManyClients(salon.owner, 520, (index) => ({
    email: `c${index}@example.com`,
    marketingOptIn: index % 4 === 0,
  }));
  const { realtime } = salon.server.services;
  const published = t.mock.method(realtime, "publish");
  const campaign = offer();
  await salon.owner.post("/campaigns", campaign);
  await salon.settle();

  const { state, recipients, results } = await salon.owner.record("campaigns", campaign.id);
  assert.deepEqual([state, recipients, results.saved], ["sent", 130, 130]);
  assert.equal(new Set(salon.server.outbox().map(({ to }) => to)).size, 130 + 1);
  const cursors = published.mock.calls.map(({ arguments: [, , [write]] }) => write.after.queuedUpTo);
  assert.equal(new Set(cursors.filter(Boolean)).size, 2);
});

test("a long text, a past time, an empty audience and a staff member are refused", async (t) => {
  const { salon } = await salonWithClients(t);
  const refused = [
    { channel: "sms", body: "x".repeat(321) },
    { sendAt: "2027-05-01T12:00:00Z" },
    { audience: { type: "lastVisit", days: 60 } },
  ];
  for (const fields of refused) assert.equal((await salon.owner.post("/campaigns", offer(fields))).status, 422);
  assert.equal((await (await salon.addStaff()).post("/campaigns", offer())).status, 403);
  assert.deepEqual(await salon.owner.records("campaigns"), []);
});

test("a scheduled campaign goes on time after a restart, and not after it is called off", async (t) => {
  const { salon, reached } = await salonWithClients(t);
  const [kept, unscheduled, deleted] = ["Kept", "Unscheduled", "Deleted"].map((name) => offer({ name }));
  for (const campaign of [kept, unscheduled, deleted])
    await salon.owner.post("/campaigns", { ...campaign, sendAt: "2027-06-02T12:00:00Z" });
  await salon.owner.change("campaign.save", unscheduled);
  await salon.owner.change("campaign.delete", { id: deleted.id });
  await salon.restart();
  await salon.pass(DAY - 1);
  assert.deepEqual(reached(kept), []);
  await salon.pass(1);
  assert.deepEqual([kept, unscheduled, deleted].map(reached), [["jo@example.com", "sam@example.com"], [], []]);
  assert.equal((await salon.owner.attempt("campaign.save", kept)).status, 409);
});

test("the unsubscribe link asks first, and then keeps the client out of the next campaign", async (t) => {
  const { salon, jo, reached } = await salonWithClients(t);
  await salon.owner.post("/campaigns", offer());
  await salon.settle();
  const [link] = salon.sentTo(jo.email)[0].text.match(/\/c\/\S+/);
  await salon.server.request("GET", link);
  assert.equal((await salon.owner.record("clients", jo.id)).marketingOptIn, true);
  assert.match((await salon.server.request("POST", link, new URLSearchParams())).body, /You are unsubscribed/);
  await salon.owner.change("client.save", { id: jo.id, marketingOptIn: true }, "2027-06-01T11:00:00Z");

  const next = offer({ name: "July offer" });
  await salon.owner.post("/campaigns", next);
  await salon.settle();
  assert.deepEqual(reached(next), ["sam@example.com"]);
});

test("a campaign is not sent while its mail is retried, and then fails with the cause", async (t) => {
  const carriers = await startCarriers(t);
  const { salon } = await salonWithClients(t);
  await salon.restart(carriers.env);
  carriers.down = true;
  const campaign = offer();
  await salon.owner.post("/campaigns", campaign);
  await salon.settle();
  assert.equal((await salon.owner.record("campaigns", campaign.id)).state, "scheduled");
  for (let retry = 0; retry < 5; retry++) await salon.pass(2 * HOUR);
  const { state, results, error } = await salon.owner.record("campaigns", campaign.id);
  assert.deepEqual([state, results.failed], ["failed", 2]);
  assert.match(error, /mail server is not available/);
});
