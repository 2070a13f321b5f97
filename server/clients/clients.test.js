import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { DAY, toIso } from "../../domain/time/units.js";
import { uploadPhoto } from "../testing/photos.js";
import { sellForCash } from "../testing/sellForCash.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function salonWithClient() {
  const salon = await server.createSalon();
  const client = await salon.addClient({ email: `${newId()}@example.com` });
  const book = (days, { user } = salon.owner) =>
    salon.owner.change("appointment.book", {
      id: newId(),
      clientId: client.id,
      serviceId: salon.service.id,
      staffId: user.staffId,
      start: toIso(Date.now() + days * DAY),
    });
  return { ...salon, client, book };
}

test("deleting a client cancels what is to come, and removes their prices, messages and photos", async () => {
  const { owner, business, service, client, book } = await salonWithClient();
  const [past, future] = [await book(-3), await book(3)];
  await owner.change("clientPrice.save", { id: newId(), clientId: client.id, serviceId: service.id, priceCents: 4000 });
  await owner.change("client.addPhoto", { id: client.id, imageId: await uploadPhoto(owner) });
  await owner.change("message.send", { id: newId(), clientId: client.id, imageId: await uploadPhoto(owner) });
  await owner.change("client.delete", { id: client.id });

  for (const kind of ["clients", "clientPrices", "messageThreads", "messages"])
    assert.deepEqual(await owner.records(kind), [], kind);
  assert.deepEqual(
    await server.services.db.selectFrom("images").select("id").where("businessId", "=", business.id).execute(),
    [],
  );
  assert.equal((await owner.record("appointments", future.id)).status, "cancelled");
  assert.equal((await owner.record("appointments", past.id)).status, "confirmed");
});

test("a client with sales cannot be deleted, nor can staff delete a colleague's booked client", async () => {
  const { owner, service, client, book, addStaff } = await salonWithClient();
  await book(3);
  assert.equal((await (await addStaff()).attempt("client.delete", { id: client.id })).status, 403);

  await sellForCash(owner, [{ kind: "service", refId: service.id, qty: 1, unitCents: 5000 }], { clientId: client.id });
  const { status, body } = await owner.attempt("client.delete", { id: client.id });
  assert.deepEqual([status, body.error.code], [409, "has_sales"]);
  assert.equal((await owner.records("appointments"))[0].status, "confirmed");
});

test("older history comes in pages, and staff get only their own", async () => {
  const { owner, client, book, addStaff } = await salonWithClient();
  const ben = await addStaff();
  await book(-10);
  const old = [];
  for (let day = 100; day < 132; day += 1) old.push((await book(-day, day === 105 ? ben : owner)).id);
  const historyFor = (user, query = "") => user.get(`/clients/${client.id}/history${query}`);

  const pages = [(await historyFor(owner)).body, (await historyFor(owner, "?offset=30")).body];
  assert.deepEqual(
    pages.map(({ more }) => more),
    [true, false],
  );
  assert.deepEqual(
    pages.flatMap(({ appointments }) => appointments.map(({ id }) => id)),
    old,
  );
  assert.deepEqual(
    (await historyFor(ben)).body.appointments.map(({ id }) => id),
    [old[5]],
  );
  assert.equal((await historyFor((await server.createSalon()).owner)).status, 404);
  assert.equal((await historyFor(owner, "?offset=-1")).status, 422);
});
