import assert from "node:assert/strict";
import { after, test } from "node:test";

import { QueryObserver } from "@tanstack/react-query";

import { startTestServer } from "../server/testing/startTestServer.js";
import { newId } from "../server/testing/testClient.js";
import { createServerAnswers } from "./createServerAnswers.js";
import { createTestPhone } from "./testing/createTestPhone.js";

const server = await startTestServer();
after(() => server.close());

async function ownersPhone() {
  const salon = await server.createSalon();
  return { ...salon, phone: await createTestPhone(server, { session: salon.owner }) };
}

test("an offline change shows at once, survives a restart and lands once", async () => {
  const { owner, phone } = await ownersPhone();
  phone.link.down = true;
  const id = newId();
  await phone.dispatch("client.save", { id, name: "Jo", phone: "(212) 555-0100" });
  assert.equal(phone.get("clients", id).phone, "+12125550100");
  await phone.close();

  const restarted = await createTestPhone(server, { disk: phone.disk, link: phone.link });
  assert.equal(restarted.state.getState().online, false);
  assert.equal(restarted.get("clients", id).name, "Jo");
  Object.assign(restarted.link, { down: false, loseReplies: true });
  await restarted.sync();
  restarted.link.loseReplies = false;
  await restarted.sync();

  assert.equal((await owner.records("clients")).length, 1);
  assert.deepEqual(restarted.state.getState().queue, []);
  assert.deepEqual(
    [...phone.disk.rows.keys()].filter((key) => key.includes("/queue/")),
    [],
  );
});

test("a refused change reverts, holds back what names its record, and lets the rest go on", async () => {
  const { owner, phone } = await ownersPhone();
  const [ben, jo] = [newId(), newId()];
  phone.link.down = true;
  await phone.dispatch("staff.save", { id: ben, name: "Ben", email: "ben@example.com" });
  await phone.dispatch("staff.save", { id: ben, commissionPct: 30 });
  await phone.dispatch("client.save", { id: jo, name: "Jo" });
  await owner.change("staff.save", { id: newId(), name: "Benjamin", email: "ben@example.com" });
  phone.link.down = false;
  await phone.sync();

  const [refused, ...others] = phone.refused();
  assert.deepEqual([refused.error.code, others], ["email_in_use", []]);
  assert.equal(phone.get("staff", ben), null);
  assert.equal((await owner.record("clients", jo)).name, "Jo");

  await phone.retry(refused.change.id, { type: "staff.save", data: { id: ben, name: "Ben", email: "b@example.com" } });
  await phone.sync();
  assert.equal((await owner.record("staff", ben)).commissionPct, 30);
  assert.deepEqual(phone.state.getState().queue, []);
});

test("a change that the disk cannot hold is refused and not shown", async () => {
  const { phone } = await ownersPhone();
  phone.disk.full = true;
  await assert.rejects(phone.dispatch("client.save", { id: newId(), name: "Jo" }), { code: "storage_full" });
  assert.deepEqual(phone.all("clients"), []);
});

test("a demoted owner's phone starts afresh, and its tax edit is refused", async () => {
  const { business, owner, addStaff, phone } = await ownersPhone();
  const partner = await addStaff({ role: "owner", commissionPct: 55 });
  await phone.sync();
  phone.link.down = true;
  await phone.dispatch("business.save", { taxRatePct: 20 });
  await partner.change("staff.save", { id: owner.user.staffId, role: "staff" });
  phone.link.down = false;
  await phone.sync();

  assert.equal(phone.refused()[0].error.code, "forbidden");
  assert.equal(phone.get("businesses", business.id).taxRatePct, 8);
  assert.equal(phone.get("staff", partner.user.staffId).commissionPct, undefined);
  assert.equal(phone.state.getState().role, "staff");
});

test("a change that only the server may decide fails at once offline, with nothing queued", async () => {
  const { phone } = await ownersPhone();
  const draft = { type: "client.save", data: { id: newId(), name: "Jo" } };
  phone.link.down = true;
  await phone.sync();
  await assert.rejects(phone.dispatchOnline([draft]), { code: "connection_needed" });
  assert.deepEqual(phone.state.getState().queue, []);

  phone.link.down = false;
  await phone.sync();
  await phone.dispatchOnline([draft]);
  assert.equal(phone.get("clients", draft.data.id).name, "Jo");
});

test("a damaged cache is fetched again, and the queue is kept", async () => {
  for (const damage of [(text) => text.slice(0, -9), (text) => text.replace("[", "?")]) {
    const { owner, addClient, phone } = await ownersPhone();
    await addClient({ name: "Cached" });
    await phone.sync();
    phone.link.down = true;
    await phone.dispatch("client.save", { id: newId(), name: "Queued" });
    await phone.close();
    const [key, text] = [...phone.disk.rows].find(([name]) => name.includes("/cache/clients/"));
    phone.disk.rows.set(key, damage(text));

    const restarted = await createTestPhone(server, { disk: phone.disk });
    restarted.all("clients");
    await restarted.sync();
    assert.deepEqual(
      restarted
        .all("clients")
        .map(({ name }) => name)
        .sort(),
      ["Cached", "Queued"],
    );
    assert.equal((await owner.records("clients")).length, 2);
  }
});

test("an ended session keeps the queue for that user, and nobody else sees or sends it", async () => {
  const { owner, addStaff, phone } = await ownersPhone();
  const ben = await addStaff();
  phone.link.down = true;
  await phone.dispatch("client.save", { id: newId(), name: "Jo" });
  await owner.post("/auth/sign-out");
  phone.link.down = false;
  await phone.sync();
  assert.equal(phone.state.getState().user, null);

  await phone.signIn(ben);
  await phone.sync();
  assert.deepEqual([phone.all("clients"), await ben.records("clients")], [[], []]);

  await phone.signOut();
  const returned = await server.signIn(owner.user.email);
  await phone.signIn(returned);
  await phone.sync();
  assert.equal((await returned.records("clients"))[0].name, "Jo");
});

test("a deactivated member's phone hands over its cash, erases the rest and says why", async () => {
  const { owner, service, addClient, addStaff } = await server.createSalon();
  await addClient({ name: "Jo Walker" });
  const ben = await addStaff();
  const { staffId } = ben.user;
  const phone = await createTestPhone(server, { session: ben });
  phone.link.down = true;
  const lines = [{ id: newId(), kind: "service", refId: service.id, qty: 1, unitCents: 5000, taxable: true }];
  const sale = { id: newId(), staffId, taxRatePct: 8, discountType: "none", discountValue: 0, tipCents: 0, lines };
  const cash = { id: newId(), saleId: sale.id, method: "cash", amountCents: 5400, status: "succeeded" };
  await phone.dispatch("client.save", { id: newId(), name: "Kim Walker" });
  await phone.dispatch("sale.save", { ...sale, alreadyTaken: true });
  await phone.dispatch("payment.record", { ...cash, alreadyTaken: true });
  await phone.setLocal("analytics", { topClients: ["Jo Walker"] });
  for (const active of [false, true]) await owner.change("staff.save", { id: staffId, active });
  phone.link.down = false;
  await phone.sync();

  const { user, farewell } = phone.state.getState();
  assert.equal(user, null);
  assert.match(farewell, /no longer on the team at Test Salon/);
  assert.doesNotMatch(JSON.stringify([...phone.disk.rows]), /Walker/);
  const { status, needsReview } = await owner.record("sales", sale.id);
  assert.deepEqual([status, needsReview], ["paid", true]);
});

test("what the server answered an owner leaves the phone when they are demoted, and all of it at sign-out", async (t) => {
  const salon = await server.createSalon();
  const partner = await salon.addStaff({ role: "owner" });
  const phone = await createTestPhone(server, { session: partner });
  const answers = createServerAnswers(phone);
  const queryFn = () => phone.api.get("/books", { from: "2027-01-01", to: "2027-01-31" });
  const books = new QueryObserver(answers, { queryKey: ["/books"], queryFn });
  t.after(books.subscribe(() => {}));
  assert.equal((await books.refetch()).data.revenueCents, 0);
  await phone.setLocal("analytics", { revenueCents: 0 });

  await salon.owner.change("staff.save", { id: partner.user.staffId, role: "desk" });
  await phone.sync();
  assert.deepEqual([books.getCurrentResult().data, phone.state.getState().local.analytics ?? null], [undefined, null]);
  assert.equal((await books.refetch()).error.status, 403);

  await phone.signOut();
  assert.deepEqual(answers.getQueryCache().getAll(), []);
});
