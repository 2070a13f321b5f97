import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { addManyClients } from "../testing/busySalon.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

const change = (type, data) => ({ id: newId(), type, updatedAt: new Date().toISOString(), data });
const newClient = (name) => change("client.save", { id: newId(), name });

test("a batch stops at its first refusal and keeps what came before", async () => {
  const { owner } = await server.createSalon();
  const changes = [newClient("Jo"), newClient(""), newClient("Kim")];
  const { status, body } = await owner.post("/changes", { changes });
  assert.deepEqual([status, body.applied, body.refused], [422, [changes[0].id], changes[1].id]);
  assert.equal(body.error.message, "The name is required.");
  assert.deepEqual(
    (await owner.records("clients")).map(({ name }) => name),
    ["Jo"],
  );
});

test("a change that was already applied counts as applied, before any other check", async () => {
  const { owner } = await server.createSalon();
  const first = newClient("Jo");
  await owner.post("/changes", { changes: [first] });
  const { body } = await owner.post("/changes", { changes: [{ id: first.id, type: "nonsense" }] });
  assert.deepEqual(body.applied, [first.id]);
  assert.ok((await owner.get("/sync?since=0")).body.appliedChanges.includes(first.id));
});

test("the last write wins field by field, and a stamp from the future counts as now", async () => {
  const { owner } = await server.createSalon();
  const id = newId();
  await owner.change("client.save", { id, name: "Jo" }, "2020-01-01T10:00:00Z");
  await owner.change("client.save", { id, name: "Joanna" }, "2020-01-01T12:00:00Z");
  await owner.change("client.save", { id, name: "Stale", notes: "Kept" }, "2020-01-01T11:00:00Z");
  await owner.change("client.save", { id, tags: ["future"] }, "2099-01-01T00:00:00Z");
  await owner.change("client.save", { id, tags: ["now"] }, "2098-01-01T00:00:00Z");
  const { name, notes, tags } = await owner.record("clients", id);
  assert.deepEqual({ name, notes, tags }, { name: "Joanna", notes: "Kept", tags: ["now"] });
});

test("staff may not edit tax, and do not get a colleague's rate", async () => {
  const { addStaff, owner } = await server.createSalon();
  const ben = await addStaff();
  assert.equal((await ben.attempt("business.save", { taxRatePct: 0 })).status, 403);
  assert.equal((await ben.record("staff", owner.user.staffId)).commissionPct, undefined);
  assert.equal((await ben.record("staff", ben.user.staffId)).commissionPct, 40);
});

test("an id from one business names nothing in another", async () => {
  const [ours, theirs] = [await server.createSalon(), await server.createSalon()];
  assert.equal((await theirs.owner.attempt("service.save", { id: ours.service.id, priceCents: 1 })).status, 404);
  assert.equal((await (await server.signIn()).attempt("business.setup", ours.business)).status, 409);
  assert.equal((await ours.owner.record("services", ours.service.id)).priceCents, 5000);
});

test("a role change resets the member's sync once, and deactivation ends it", async () => {
  const { addStaff, owner } = await server.createSalon();
  const ben = await addStaff();
  const { until } = (await ben.get("/sync?since=0")).body;
  await owner.change("staff.save", { id: ben.user.staffId, role: "owner" });
  assert.equal((await ben.get(`/sync?since=${until}`)).body.reset, true);
  const fresh = (await ben.get("/sync?since=0")).body;
  assert.equal((await ben.get(`/sync?since=${fresh.until}`)).body.reset, undefined);

  await owner.change("staff.save", { id: ben.user.staffId, active: false });
  assert.equal((await ben.get("/sync?since=0")).status, 401);
  assert.equal((await owner.attempt("staff.save", { id: owner.user.staffId, role: "staff" })).status, 409);
});

test("a long history arrives whole, in pages, and a phone that is cut off resumes where it was", async () => {
  const { owner } = await server.createSalon();
  await addManyClients(owner, 2200);
  assert.equal((await owner.get("/sync?since=0")).body.more, true);
  assert.equal((await owner.records("clients")).length, 2200);

  const link = {
    async meddle(send) {
      const response = await send();
      link.down ||= JSON.parse(response.data).more === true;
      return response;
    },
  };
  const { disk } = await createTestPhone(server, { session: owner, link });
  const restarted = await createTestPhone(server, { disk, link });
  const { ready, recordsFetched } = restarted.state.getState();
  assert.deepEqual({ ready, recordsFetched }, { ready: false, recordsFetched: 2000 });
  link.down = false;
  await restarted.sync();
  assert.deepEqual([restarted.state.getState().ready, restarted.all("clients").length], [true, 2200]);
});

test("today at a glance is the business's own day, without cancellations or a colleague's appointments", async (t) => {
  const salon = await startSalonOnClock(t);
  const ben = await salon.addStaff();
  const jo = await salon.addClient();
  await salon.book(jo, "2027-06-02T02:00:00Z");
  await salon.book(jo, "2027-06-02T04:00:00Z");
  await salon.setStatus(await salon.book(jo, "2027-06-01T14:00:00Z"), "cancelled");

  const { date, appointments } = (await salon.owner.get("/sync/today")).body;
  assert.deepEqual(
    [date, appointments.map(({ times, clientName, serviceName }) => [times, clientName, serviceName])],
    ["2027-06-01", [["10:00 – 11:00 pm", "Jo Walker", "Cut"]]],
  );
  assert.deepEqual((await ben.get("/sync/today")).body.appointments, []);
});
