import assert from "node:assert/strict";
import { test } from "node:test";

import { waysRound } from "../../domain/schedule/booking/proposals.js";
import { openSchedule } from "../../server/testing/openSchedule.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { createTestPhone } from "../testing/createTestPhone.js";

const now = () => Date.parse("2027-01-11T12:00:00Z");

test("of two phones that book one slot, the first to reach the server holds it and the other gets free times", async (t) => {
  const server = await startTestServer({ now });
  const salon = await openSchedule(server, "2027-01-12");
  const { id: clientId } = await salon.addClient({ email: "jo@example.com" });
  const offline = await createTestPhone(server, { session: salon.owner, now });
  t.after(() => offline.close().then(server.close));
  const noticesToJo = () =>
    server.services.db.selectFrom("deliveries").select("id").where("recipient", "=", "jo@example.com").execute();

  offline.link.down = true;
  const late = salon.booking("10:00", { clientId });
  await offline.dispatch("appointment.book", late);
  const first = await salon.book("10:00");
  offline.link.down = false;
  await offline.sync();

  const [{ change, error }] = offline.refused();
  assert.equal(error.code, "conflict");
  assert.deepEqual(
    offline.all("appointments").map(({ id }) => id),
    [first.id],
  );
  assert.deepEqual(await noticesToJo(), []);

  const [way] = offline.read(waysRound, change, { now: now() });
  await offline.retry(change.id, way.proposal);
  await offline.sync();
  assert.equal((await salon.owner.record("appointments", late.id)).start, salon.at("11:00"));
  assert.deepEqual(offline.refused(), []);
  assert.equal((await noticesToJo()).length, 1);
});
