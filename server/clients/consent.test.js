import assert from "node:assert/strict";
import { test } from "node:test";

import { tagsInUse } from "../../domain/clients/tags.js";
import { contactToAdopt } from "../../domain/presence/bookingClient.js";
import { HOUR, MINUTE } from "../../domain/time/units.js";
import { unsubscribeAddresses } from "../database/migrations/consent.js";
import { clientLink } from "../pages/clientLink.js";
import { startCarriers } from "../testing/carriers.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { newId } from "../testing/testClient.js";

const JO = { email: "jo@example.com", phone: "+12125550100" };

async function openSalon(t) {
  const salon = await startSalonOnClock(t);
  const { business, service } = salon;
  let bookings = 0;
  return Object.assign(salon, {
    subscriber: (fields) => salon.addClient({ marketingOptIn: true, ...fields }),
    read: (...query) => salon.server.services.records.read(business.id, ...query),
    async byLink(client, page, fields) {
      const { pathname } = new URL(clientLink(salon.server.services, { ...client, businessId: business.id }));
      await salon.server.request("POST", pathname + page, new URLSearchParams(fields));
      await salon.settle();
    },
    async sendCampaign(channel = "email") {
      const campaign = { id: newId(), name: newId(), channel, audience: { type: "all" }, body: "10% off" };
      await salon.owner.post("/campaigns", campaign);
      await salon.settle();
      const sent = salon.server.outbox().filter(({ subject }) => subject === campaign.name);
      return { campaign, sent, reached: sent.map(({ to }) => to).sort() };
    },
    async bookOutside(who) {
      const booking = {
        id: newId(),
        serviceId: service.id,
        start: `2027-06-${10 + bookings++}T14:00:00Z`,
        source: "web",
      };
      await salon.server.request("POST", `/public/businesses/${business.id}/bookings`, { ...booking, ...who });
      await salon.pass(MINUTE);
      return salon.owner.record("appointments", booking.id);
    },
  });
}

test("an address gets a campaign once, and stays unsubscribed through any record until its owner returns", async (t) => {
  const salon = await openSalon(t);
  const jo = await salon.subscriber(JO);
  const twin = await salon.subscriber({ name: "Jo", email: JO.email });
  await salon.subscriber({ name: "Bo Walker", email: "bo@example.com", phone: JO.phone });
  const { campaign, reached } = await salon.sendCampaign();
  assert.deepEqual(reached, ["bo@example.com", JO.email]);
  assert.equal((await salon.owner.record("campaigns", campaign.id)).recipients, 2);
  assert.equal((await salon.owner.post("/campaigns", { ...campaign, body: "20% off" })).status, 409);

  await salon.byLink(jo, "/unsubscribe");
  await salon.pass(MINUTE);
  await salon.subscriber({ name: "J. Walker", email: "JO@example.com" });
  for (const { id } of [jo, twin]) await salon.owner.change("client.save", { id, marketingOptIn: true });
  assert.deepEqual((await salon.sendCampaign()).reached, ["bo@example.com"]);
  assert.deepEqual((await salon.sendCampaign("sms")).reached, []);
  const { marketingOptIn, unsubscribedFrom } = await salon.owner.record("clients", twin.id);
  assert.deepEqual([marketingOptIn, unsubscribedFrom], [false, ["email"]]);

  await salon.byLink(jo, "/subscribe");
  assert.deepEqual((await salon.sendCampaign()).reached, ["bo@example.com", JO.email]);
});

test("an unsubscribe stored by 0.1.0 passes to its address", async (t) => {
  const salon = await openSalon(t);
  const [jo, twin] = [await salon.addClient(JO), await salon.subscriber({ email: JO.email })];
  const { db, records } = salon.server.services;
  await records.write(salon.business.id, function* (ctx) {
    ctx.put("clients", { ...(yield* ctx.need("clients", jo.id)), unsubscribedAt: ctx.now });
  });
  const { until } = (await salon.owner.get("/sync")).body;
  await unsubscribeAddresses(db);

  const { clients } = (await salon.owner.get(`/sync?since=${until}`)).body.records;
  assert.equal(clients.find(({ id }) => id === twin.id).marketingOptIn, false);
  await salon.subscriber({ email: JO.email });
  assert.deepEqual((await salon.sendCampaign()).reached, []);
});

test("a campaign or review request that was already queued is held back from someone who unsubscribes", async (t) => {
  const carriers = await startCarriers(t);
  const salon = await openSalon(t);
  const jo = await salon.subscriber(JO);
  await salon.subscriber({ email: "sam@example.com" });
  await salon.restart(carriers.env);
  carriers.down = true;
  await salon.setStatus(await salon.book(jo, "2027-05-31T14:00:00Z"), "completed");
  await salon.pass(2 * HOUR);
  const { campaign } = await salon.sendCampaign();
  await salon.byLink(jo, "/unsubscribe");
  carriers.down = false;
  await salon.pass(HOUR);

  assert.deepEqual(
    carriers.received.map(({ to }) => to),
    ["sam@example.com"],
  );
  const { state, results } = await salon.owner.record("campaigns", campaign.id);
  assert.deepEqual([state, results], ["sent", { sent: 1, saved: 0, failed: 0, skipped: 1 }]);
  const { deliveries } = (await salon.owner.get("/deliveries")).body;
  assert.equal(deliveries.filter((delivery) => delivery.state === "skipped").length, 2);
});

test("one bad address does not fail a campaign, and can be found", async (t) => {
  const salon = await openSalon(t);
  for (const email of [JO.email, "gone@example.com"]) await salon.subscriber({ email });
  t.mock.method(salon.server.services.transport, "send", async ({ to }) => {
    if (to === JO.email) return "sent";
    throw Object.assign(new Error("No such address."), { permanent: true });
  });
  const { campaign } = await salon.sendCampaign();
  for (let retry = 0; retry < 5; retry++) await salon.pass(2 * HOUR);

  const { state, results, error } = await salon.owner.record("campaigns", campaign.id);
  assert.deepEqual([state, results, error], ["sent", { sent: 1, saved: 0, failed: 1 }, null]);
  const { deliveries } = (await salon.owner.get(`/deliveries?failedIn=${campaign.id}`)).body;
  assert.deepEqual(
    deliveries.map(({ recipient }) => recipient),
    ["gone@example.com"],
  );
});

test("a booking from outside joins the one client whom its contact and name fit, and changes no contact", async (t) => {
  const salon = await openSalon(t);
  const jo = await salon.addClient({ email: JO.email, archived: true });
  await salon.addClient({ name: "Bo Walker", email: JO.email });
  assert.equal((await salon.bookOutside({ name: "jo", email: JO.email, phone: "212 555 0123 x4" })).clientId, jo.id);
  const { phone, archived } = await salon.owner.record("clients", jo.id);
  assert.deepEqual([phone, archived, salon.sentTo("+12125550123")], [null, false, []]);
  assert.deepEqual(await salon.read(contactToAdopt, jo.id), { phone: "+12125550123", phoneExtension: "4" });
  await salon.owner.change("client.save", { id: jo.id, phone: "212 555 0123" });
  assert.equal(await salon.read(contactToAdopt, jo.id), null);

  for (const name of ["Walker", "Jo Lee"]) await salon.bookOutside({ name, email: JO.email });
  assert.equal((await salon.owner.records("clients")).length, 4);
});

test("staff cannot come by the link of a client who is a colleague's too", async (t) => {
  const salon = await openSalon(t);
  const [ben, desk] = [await salon.addStaff(), await salon.addStaff({ role: "desk" })];
  const [jo, unbooked] = [await salon.subscriber(JO), await salon.addClient({ name: "Sam Lee" })];
  await salon.book(jo, "2027-06-04T14:00:00Z");
  const cases = [
    [ben, jo, { email: ben.user.email }, 403],
    [ben, jo, { email: "ben.at.home@example.com" }, 403],
    [ben, jo, { phone: "212 555 0199", notes: "Fringe" }, 200],
    [ben, jo, { email: null }, 403],
    [ben, unbooked, { email: ben.user.email }, 403],
    [ben, unbooked, { email: "sam@example.com" }, 200],
    [desk, jo, { email: "jo.walker@example.com" }, 200],
  ];
  for (const [member, { id }, fields, status] of cases) {
    assert.equal((await member.attempt("client.save", { id, ...fields })).status, status, JSON.stringify(fields));
  }

  const [, link] = (await salon.sendCampaign("sms")).sent[0].text.match(/(\/c\/\S+)\/unsubscribe/);
  assert.equal((await salon.server.request("GET", link)).status, 404);
  assert.equal((await salon.server.request("GET", `${link}/unsubscribe`)).status, 200);
});

test("with the app closed, the owner is emailed of a cancellation, a run of messages and each new review", async (t) => {
  const salon = await openSalon(t);
  const { owner } = salon;
  const desk = await salon.addStaff({ role: "desk" });
  const jo = await salon.addClient(JO);
  await salon.setStatus(await salon.book(jo, "2027-05-10T14:00:00Z"), "completed");
  await salon.byLink(jo, `/cancel/${(await salon.book(jo, "2027-06-04T14:00:00Z")).id}`);
  for (const text of ["Sorry", "See you soon"]) await salon.byLink(jo, "/messages", { text });
  await salon.byLink(jo, "/review", { rating: 5, text: "Lovely" });
  const [{ id }] = await owner.records("reviews");
  await owner.change("review.reply", { id, reply: "Thank you!" });
  await salon.byLink(jo, "/review", { rating: 5, text: "Lovely" });
  assert.equal((await owner.record("reviews", id)).reply, "Thank you!");

  await salon.pass(MINUTE);
  await salon.byLink(jo, "/review", { rating: 1, text: "It grew out" });
  await owner.change("review.reply", { id, reply: "So glad!" }, "2027-06-01T12:00:30Z");
  assert.equal((await owner.record("reviews", id)).reply, null);
  const alertsOf = ({ user }) =>
    salon
      .sentTo(user.email)
      .filter(({ text }) => text.includes(jo.name))
      .map(({ subject }) => subject)
      .sort();
  assert.deepEqual(alertsOf(desk), ["A client has cancelled", "New message from a client"]);
  assert.deepEqual(alertsOf(owner), [...alertsOf(desk), "New review", "New review"]);
});

test("tags that differ only in case are one", async (t) => {
  const salon = await openSalon(t);
  const { id } = await salon.addClient({ tags: ["vip", "colour", "Vip"] });
  await salon.addClient({ tags: ["VIP"] });
  assert.deepEqual((await salon.owner.record("clients", id)).tags, ["vip", "colour"]);
  assert.deepEqual(await salon.read(tagsInUse), ["colour", "VIP"]);
});
