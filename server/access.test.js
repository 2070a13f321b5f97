import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";

import { io } from "socket.io-client";

import { capabilities, may } from "../domain/core/capabilities.js";
import { addDays } from "../domain/time/dates.js";
import { clientLink } from "./pages/clientLink.js";
import { createBusySalon, everythingSeenBy } from "./testing/busySalon.js";
import { startTestServer } from "./testing/startTestServer.js";
import { newId } from "./testing/testClient.js";

// Generated from the list of routes and the table of capabilities, so that a new one cannot be missed.

const server = await startTestServer();
after(() => server.close());

const { owner, team, records } = await createBusySalon(server);
const [staff, former] = team.filter(({ user }) => user.role === "staff");
await owner.change("staff.save", { id: former.user.staffId, active: false });
const { email } = await owner.change("staff.save", {
  id: newId(),
  name: "Dee",
  role: "desk",
  email: "dee@example.com",
});
const desk = await server.signIn(email);
const rival = (await server.createSalon()).owner;
const linkToken = clientLink(server.services, records.clients[0]).split("/").at(-1);
const [client, nobody] = [server.actAs({ token: linkToken }), server.actAs({})];

const to = records.payments[0].createdAt.slice(0, 10);
const query = new URLSearchParams({ date: to, from: addDays(to, -30), to });

/** What each member's GET route answers to a user, as `[url, text]`, with one of our ids of each kind for a parameter. */
async function everyAnswerTo(user) {
  const answers = [];
  for (const { url } of server.routes.filter(({ method, access }) => method === "GET" && access in capabilities)) {
    for (const id of url.includes(":") ? Object.values(records).map(([first]) => first.id) : [""]) {
      const { status, body } = await user.get(`${url.replace(/:\w+/g, id)}?${query}`);
      if (status === 200) answers.push([url, JSON.stringify(body)]);
    }
  }
  return answers;
}

test("each route turns away those below its level, and no others", async () => {
  const routes = server.routes.filter(
    ({ method, access }) => method !== "HEAD" && !["public", "link"].includes(access),
  );
  assert.ok(routes.length > 10);
  for (const { method, url, access } of routes) {
    const statusAs = async ({ token }) =>
      (await server.request(method, url.replace(/:\w+/g, newId()), method === "GET" ? undefined : {}, { token }))
        .status;
    for (const user of [nobody, client, ...(access === "changes" ? [] : [former])]) {
      assert.equal(await statusAs(user), 401, `${method} ${url}`);
    }
    for (const member of access in capabilities ? [staff, desk, owner] : []) {
      assert.equal(
        (await statusAs(member)) !== 403,
        may(member.user, access),
        `${method} ${url} as ${member.user.role}`,
      );
    }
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
  const ours = [
    ...Object.values(records)
      .flat()
      .map(({ id }) => id),
    ...records.clients.map(({ name }) => name),
  ];
  const showingOurs = async (user) =>
    new Set(
      (await everyAnswerTo(user)).flatMap(([url, text]) => (ours.some((mark) => text.includes(mark)) ? url : [])),
    );
  assert.ok((await showingOurs(owner)).size >= 5);
  assert.deepEqual(await showingOurs(rival), new Set());
});

test("the front desk gets everyone's day, and no rate, commission or cost by any route", async () => {
  const seen = await everythingSeenBy(desk);
  for (const kind of ["appointments", "sales", "saleLines", "payments", "messageThreads", "messages"]) {
    assert.equal(seen[kind].length, records[kind].length, kind);
  }
  const PAY = /"\w*(commission|cost)\w*":(?!0\b|null)/i;
  assert.doesNotMatch(
    JSON.stringify(seen, (key, value) => (key === "stamps" ? undefined : value)),
    PAY,
  );
  const showingPay = async (user) => (await everyAnswerTo(user)).flatMap(([url, text]) => (PAY.test(text) ? url : []));
  assert.ok((await showingPay(owner)).includes("/earnings"));
  assert.deepEqual(await showingPay(desk), []);
});

test("the front desk's socket hears of a stylist's booking and of low stock, without the cost", async (t) => {
  const socket = io(server.url, { transports: ["websocket"], auth: { token: desk.token } });
  t.after(() => socket.close());
  await once(socket, "connect");
  const booking = { id: newId(), serviceId: records.services[0].id, start: "2031-01-07T15:00:00Z" };
  const stocked = records.products.find(({ stock, lowStockAt }) => stock > lowStockAt);
  const [[{ appointment }], [{ product }]] = await Promise.all([
    once(socket, "appointment.updated"),
    once(socket, "stock.low"),
    owner.change("appointment.book", { ...booking, staffId: owner.user.staffId }),
    owner.change("stock.adjust", { productId: stocked.id, by: -stocked.stock }),
  ]);
  assert.deepEqual([appointment.id, product.id, product.costCents], [booking.id, stocked.id, undefined]);
});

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
