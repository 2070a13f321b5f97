import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startingPoint } from "../domain/schedule/booking/startingPoint.js";
import { addDays } from "../domain/time/dates.js";
import { toMs } from "../domain/time/units.js";
import { dateOf } from "../domain/time/zone.js";
import { openSchedule } from "../server/testing/openSchedule.js";
import { startTestServer } from "../server/testing/startTestServer.js";
import { newId } from "../server/testing/testClient.js";
import { createTestPhone } from "./testing/createTestPhone.js";

const server = await startTestServer();
after(() => server.close());

test("a walk-in gets whoever is free soonest today, and a client their member's first opening", async () => {
  const salon = await openSchedule(server, addDays(dateOf(Date.now(), "America/New_York"), 1));
  const { ana, at, service } = salon;
  const chloe = await salon.addMember("Chloe");
  const { id: jo } = await salon.addClient();
  await salon.book("10:00", { end: at("13:00") });
  await salon.book("10:00", { staffId: chloe });
  const phone = await createTestPhone(server, { session: salon.owner });

  function suggested(clock, clientId = null, staffIds = null) {
    const draft = { id: newId(), clientId, parts: [{ id: newId(), service, staffId: ana, minutes: 60 }] };
    const { start, staffId } = phone.read(startingPoint, draft, { staffIds, now: toMs(at(clock)) });
    return [start, staffId];
  }

  assert.deepEqual(suggested("10:47"), [at("11:00"), chloe]);
  assert.deepEqual(suggested("11:22"), [at("11:20"), chloe]);
  assert.deepEqual(suggested("14:07"), [at("14:05"), ana]);
  assert.deepEqual(suggested("16:40"), [at("16:40"), ana], "too late to fit, but here now");
  assert.deepEqual(suggested("10:47", null, [ana]), [at("13:00"), ana]);
  assert.deepEqual(suggested("10:47", jo), [at("13:00"), ana]);
});
