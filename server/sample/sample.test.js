import assert from "node:assert/strict";
import { test } from "node:test";

import { startTestServer } from "../testing/startTestServer.js";

test("the sample salon has bookings from every source, a deposit and reviews", async (t) => {
  const server = await startTestServer({ now: () => Date.parse("2027-01-15T15:00:00Z") });
  t.after(() => server.close());
  const owner = server.actAs((await server.request("POST", "/auth/sample", {})).body);
  const { bookingsBySource } = (await owner.get("/analytics?from=2027-01-01&to=2027-01-31")).body;
  assert.equal(bookingsBySource.filter(({ percent }) => percent > 5 && percent < 50).length, 5);
  assert.deepEqual(
    (await owner.records("appointments")).flatMap(({ depositCents }) => depositCents || []),
    [3000],
  );
  assert.deepEqual((await owner.records("businesses"))[0].ratings, { count: 2, total: 9 });
});
