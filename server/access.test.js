import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";

import fc from "fast-check";
import { io } from "socket.io-client";

import { changeDefinitions } from "../domain/changes.js";
import { capabilities, may } from "../domain/core/capabilities.js";
import { clientLink } from "./pages/clientLink.js";
import { createBusySalon, everythingSeenBy } from "./testing/busySalon.js";
import { inputsFor } from "./testing/inputsFor.js";
import { startTestServer } from "./testing/startTestServer.js";
import { newId } from "./testing/testClient.js";

// Generated from the lists of changes and routes, so that a new one cannot be missed.

const server = await startTestServer();
after(() => server.close());

const { owner, team, records } = await createBusySalon(server);
const [staff, former] = team;
await owner.change("staff.save", { id: former.user.staffId, active: false });
const rival = (await server.createSalon()).owner;
const linkToken = clientLink(server.services, records.clients[0]).split("/").at(-1);
const [client, nobody] = [server.actAs({ token: linkToken }), server.actAs({})];

const samplesOf = (type, count) =>
  fc.sample(inputsFor(type, changeDefinitions[type].input, records), { seed: 8, numRuns: count });
const clockOf = async (user) => (await user.get(`/sync?since=0&trimTo=1`)).body.clock;

async function changedBy(action) {
  const since = await clockOf(owner);
  await action();
  const { records: written, removed } = (await owner.get(`/sync?since=${since}`)).body;
  return { ...written, ...removed };
}

test("each route turns away those below its level", async () => {
  const routes = server.routes.filter(
    ({ method, access }) => method !== "HEAD" && !["public", "link"].includes(access),
  );
  assert.ok(routes.length > 10);
  for (const { method, url, access } of routes) {
    const statusAs = async ({ token }) =>
      (await server.request(method, url.replace(/:\w+/g, newId()), method === "GET" ? undefined : {}, { token }))
        .status;
    const turnedAway = [
      [nobody, 401],
      [client, 401],
      access !== "changes" && [former, 401],
      access in capabilities && !may(staff.user, access) && [staff, 403],
    ];
    for (const [user, status] of turnedAway.filter(Boolean))
      assert.equal(await statusAs(user), status, `${method} ${url}`);
  }
});

test("each client page refuses a link that was not signed for it", async () => {
  const routes = server.routes.filter(({ method, access }) => method !== "HEAD" && access === "link");
  const forged = linkToken.slice(0, -4) + (linkToken.endsWith("AAAA") ? "BBBB" : "AAAA");
  assert.ok(routes.length > 0);
  for (const { method, url } of routes) {
    const { status } = await server.request(
      method,
      url.replace(":token", forged).replace(/:\w+/g, newId()),
      method === "GET" ? undefined : {},
    );
    assert.ok(status >= 400 && status < 500, `${method} ${url} answered ${status}`);
  }
});

test("no route shows another business's owner a record of ours", async () => {
  const ours = Object.values(records).map(([first]) => first.id);
  for (const { url } of server.routes.filter(({ method, access }) => method === "GET" && access in capabilities)) {
    for (const id of url.includes(":") ? ours : [""]) {
      const body = JSON.stringify((await rival.get(url.replace(/:\w+/g, id))).body);
      assert.ok(!body.includes(owner.user.businessId) || id === owner.user.businessId, url);
    }
  }
});

for (const [type, { who }] of Object.entries(changeDefinitions)) {
  test(`${type} changes nothing for those who may not make it`, async () => {
    const refusals = [[nobody, 401], [client, 401], [former, 403], ...(may(staff.user, who) ? [] : [[staff, 403]])];
    const changed = await changedBy(async () => {
      for (const data of samplesOf(type, 3)) {
        const ordinary = { ...data, alreadyTaken: undefined };
        for (const [user, status] of refusals) assert.equal((await user.attempt(type, ordinary)).status, status);
        assert.ok((await rival.attempt(type, data)).status < 500);
      }
    });
    assert.deepEqual(changed, {});
  });
}

test("a staff member's sync holds nothing that must not leave", async () => {
  const seen = await everythingSeenBy(staff);
  const { staffId } = staff.user;
  for (const kind of ["appointments", "sales", "commissions"]) {
    assert.deepEqual(new Set(seen[kind].map((record) => record.staffId)), new Set([staffId]), kind);
  }
  const ownSales = new Set(seen.sales.map(({ id }) => id));
  assert.ok([...seen.saleLines, ...seen.payments].every(({ saleId }) => ownSales.has(saleId)));
  assert.ok(seen.products.every((product) => !("costCents" in product)));
  assert.deepEqual(
    seen.staff.filter((member) => "commissionPct" in member).map(({ id }) => id),
    [staffId],
  );
  assert.deepEqual(
    ["giftCards", "campaigns", "reviews"].filter((kind) => seen[kind]),
    [],
  );
  const ownClients = new Set(seen.appointments.map(({ clientId }) => clientId));
  assert.ok((seen.messageThreads ?? []).every(({ clientId }) => ownClients.has(clientId)));
});

test("a staff member's socket hears nothing of a colleague's booking, and closes on deactivation", async (t) => {
  const socket = io(server.url, { transports: ["websocket"], auth: { token: staff.token } });
  t.after(() => socket.close());
  const heard = [];
  socket.onAny((name) => heard.push(name));
  await once(socket, "connect");

  const booking = { id: newId(), clientId: null, serviceId: records.services[0].id, start: "2031-01-06T15:00:00Z" };
  await Promise.all([
    once(socket, "sync"),
    owner.change("appointment.book", { ...booking, staffId: owner.user.staffId }),
  ]);
  assert.deepEqual([...new Set(heard)], ["sync"]);

  await Promise.all([
    once(socket, "disconnect"),
    owner.change("staff.save", { id: staff.user.staffId, active: false }),
  ]);
});
