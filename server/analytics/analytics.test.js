import assert from "node:assert/strict";
import { after, test } from "node:test";

import { sellForCash } from "../testing/sellForCash.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer({ now: () => Date.parse("2027-03-20T16:00:00Z") });
after(() => server.close());

const reportOf = async (owner, from = "2027-03-01", to = "2027-03-31") =>
  (await owner.get(`/analytics?from=${from}&to=${to}`)).body;

test("revenue is after discounts and refunds, without tax, tips or gift cards", async () => {
  const { owner, service, addClient } = await server.createSalon();
  const client = await addClient();
  const comb = await owner.change("product.save", { id: newId(), name: "Comb", priceCents: 1000 });
  const sale = await sellForCash(
    owner,
    [
      { refId: service.id, unitCents: 5000 },
      { kind: "product", refId: comb.id, qty: 3, unitCents: 1000 },
      { kind: "giftcard", refId: newId(), unitCents: 10_000, taxable: false },
    ],
    { clientId: client.id, discountType: "percent", discountValue: 10, tipCents: 900 },
  );
  await owner.change("sale.refund", { id: newId(), saleId: sale.id, lines: [{ lineId: sale.lines[1].id, qty: 1 }] });

  const report = await reportOf(owner);
  assert.deepEqual(report.revenueByKind, { service: 4500, product: 1800 });
  assert.deepEqual(report.revenueByService, [{ serviceId: service.id, name: "Cut", cents: 4500 }]);
  assert.deepEqual(report.topClients, [{ clientId: client.id, name: "Jo Walker", cents: 6300 }]);
  assert.deepEqual(report.topStaff, [{ staffId: owner.user.staffId, name: "Ana", cents: 6300 }]);
});

test("a day is the business's own, on the day that clocks change too", async () => {
  const { owner, service } = await server.createSalon();
  const instants = ["2027-03-14T04:59:00Z", "2027-03-14T05:00:00Z", "2027-03-15T03:59:00Z", "2027-03-15T04:00:00Z"];
  for (const [index, at] of instants.entries()) {
    await sellForCash(owner, [{ refId: service.id, unitCents: 10 ** index }], { at });
  }
  assert.equal((await reportOf(owner, "2027-03-14", "2027-03-14")).revenueCents, 110);
  assert.equal((await reportOf(owner)).revenueCents, 1111);
});

test("cancellations are counted apart, and the no-show rate is of visits that were completed or missed", async () => {
  const { owner, service, business } = await server.createSalon();
  const slot = { serviceId: service.id, staffId: owner.user.staffId };
  for (const [index, status] of ["completed", "completed", "no_show", "cancelled"].entries()) {
    const id = newId();
    await owner.change("appointment.book", { ...slot, id, clientId: null, start: `2027-03-1${index}T15:00:00Z` });
    await owner.change("appointment.setStatus", { id, status, cancelReason: "Ill" });
  }
  await server.request("POST", `/public/businesses/${business.id}/bookings`, {
    ...slot,
    id: newId(),
    start: "2027-03-22T15:00:00Z",
    name: "Gus",
    email: "gus@example.com",
    source: "social",
  });

  const { appointments, cancelled, noShowRatePct, bookingsBySource } = await reportOf(owner);
  assert.deepEqual([appointments, cancelled, noShowRatePct], [4, 1, 33.3]);
  assert.deepEqual(bookingsBySource, [
    { source: "manual", count: 3, percent: 75 },
    { source: "social", count: 1, percent: 25 },
  ]);
});

test("staff get no analytics, and a bad range gets a reason", async () => {
  const { owner, addStaff } = await server.createSalon();
  assert.equal((await reportOf(await addStaff())).error.code, "forbidden");
  assert.match((await reportOf(owner, "2027-03-02", "2027-03-01")).error.message, /before the first/);
  assert.match((await reportOf(owner, "2000-01-01")).error.message, /at most/);
  assert.match((await reportOf(owner, "2027-02-30")).error.message, /must be a date/);
});

test("a report that was asked for before follows later sales, refunds and moves", async () => {
  const { owner, service } = await server.createSalon();
  const sell = (at) => sellForCash(owner, [{ refId: service.id, unitCents: 5000 }], { at });
  async function figures() {
    const { revenueCents, appointments } = await reportOf(owner);
    return [revenueCents, appointments];
  }
  assert.deepEqual(await figures(), [0, 0]);

  const sale = await sell("2027-03-10T15:00:00Z");
  const { id } = await owner.change("appointment.book", {
    id: newId(),
    clientId: null,
    serviceId: service.id,
    staffId: owner.user.staffId,
    start: "2027-03-25T15:00:00Z",
  });
  assert.deepEqual(await figures(), [5000, 1]);
  assert.deepEqual(await figures(), [5000, 1]);
  await sell("2027-03-10T16:00:00Z");
  assert.deepEqual(await figures(), [10_000, 1]);
  await owner.change("sale.refund", { id: newId(), saleId: sale.id, lines: [{ lineId: sale.lines[0].id, qty: 1 }] });
  await owner.change("appointment.move", { id, start: "2027-04-05T15:00:00Z" });
  assert.deepEqual(await figures(), [5000, 0]);
});
