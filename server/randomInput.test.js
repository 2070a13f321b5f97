import assert from "node:assert/strict";
import { after, test } from "node:test";

import fc from "fast-check";

import { changeDefinitions } from "../domain/changes.js";
import { limits } from "../domain/core/limits.js";
import { clientLink } from "./pages/clientLink.js";
import { createBusySalon } from "./testing/busySalon.js";
import { openExampleSalon } from "./testing/examples/index.js";
import { inputsFor, junk } from "./testing/inputsFor.js";
import { startTestServer } from "./testing/startTestServer.js";

const RUNS = Number(process.env.RUNS ?? 10);
const SEED = 8;
// These would end the session that the rest of the test uses.
const LEAVING = /^staff\.|sign-out/;

// Held, so that no example straddles midnight.
const startedAt = Date.now();
const server = await startTestServer({ now: () => startedAt });
after(() => server.close());
const { owner, team, records } = await createBusySalon(server);
const { businessId } = owner.user;
const linkToken = clientLink(server.services, records.clients[0]).split("/").at(-1);

async function lastWrite({ user }) {
  const rows = server.services.db.selectFrom("records").select("clock").where("businessId", "=", user.businessId);
  // The delivery worker marks messages and campaigns in its own time.
  return (
    await rows.where("kind", "not in", ["messages", "campaigns"]).orderBy("clock", "desc").limit(1).executeTakeFirst()
  ).clock;
}

test("random input to a route never gives a 500", async () => {
  const fields =
    "id email code from to q search since serviceId staffId saleId clientId start name phone channel text source date rating";
  const plausible = fc.constantFrom(...Object.values(records).map(([first]) => first.id), "2027-01-12", "email", "sms");
  const values = fc.oneof(junk, plausible);
  const bodies = fc.oneof(
    junk,
    fc.record(Object.fromEntries(fields.split(" ").map((name) => [name, values])), { requiredKeys: [] }),
  );
  const asText = (value) =>
    encodeURIComponent((typeof value === "string" ? value : JSON.stringify(value)).toWellFormed().slice(0, 200));

  for (const { method, url } of server.routes.filter(
    (route) => route.method !== "HEAD" && !LEAVING.test(route.url) && route.url !== "/auth/sample",
  )) {
    for (const [body, param] of fc.sample(fc.tuple(bodies, fc.oneof(values, fc.constant(businessId))), {
      seed: SEED,
      numRuns: RUNS,
    })) {
      const query = Object.entries(body ?? {})
        .slice(0, 20)
        .map(([name, value]) => `${asText(name)}=${asText(value)}`);
      const route = `${url.replace(":token", linkToken).replace(/:\w+|\*/g, asText(param))}?${query.join("&")}`;
      const options = { token: owner.token, headers: { "content-type": "application/json" }, maxRedirects: 0 };
      const { status } = await server.request(
        method,
        route,
        method === "GET" ? undefined : JSON.stringify(body),
        options,
      );
      assert.ok(status < 500, `${method} ${route} with ${JSON.stringify(body).slice(0, 300)}`);
    }
  }
});

test("input past a limit gets a clear refusal", async () => {
  const tooMany = await owner.post("/changes", { changes: Array(limits.changesPerBatch + 1).fill({}) });
  assert.deepEqual([tooMany.status, tooMany.body.error.message], [422, "Send at most 200 changes at a time."]);
  const tooLong = await owner.attempt("client.save", {
    id: records.clients[0].id,
    notes: "x".repeat(limits.noteLength + 1),
  });
  assert.equal(tooLong.body.error.message, "Notes can have at most 5000 characters.");
  const tooLarge = await server.app.inject({
    method: "POST",
    url: "/changes",
    headers: { authorization: `Bearer ${owner.token}` },
    payload: { changes: ["x".repeat(limits.bodyBytes)] },
  });
  assert.equal(tooLarge.json().error.message, "That is too large to send. The limit is 2 MB.");
});

const varied = { accepted: 0, tried: 0 };

/** Sends data, and gives whether it was accepted. */
async function tryOut(user, type, data) {
  const before = await lastWrite(user);
  const { status } = await user.attempt(type, data);
  assert.ok(status < 500, `${type} must refuse this, not throw: ${JSON.stringify(data).slice(0, 600)}`);
  if (status !== 200) assert.equal(await lastWrite(user), before, `${type} was refused, but wrote something.`);
  return status === 200;
}

const leavingLast = ([a], [b]) => LEAVING.test(a) - LEAVING.test(b);

for (const [type, { input }] of Object.entries(changeDefinitions).sort(leavingLast)) {
  test(`random input to ${type} never gives a 500 or a partial write`, async () => {
    const inputs = fc.oneof(inputsFor(type, input, records), inputsFor(type, input, records, { spoiled: true }));
    const samples = fc.sample(inputs, { seed: SEED, numRuns: RUNS });
    let gotIn = false;
    for (const [index, data] of samples.entries())
      gotIn = (await tryOut(index % 3 ? owner : team[0], type, data)) || gotIn;
    if (type === "business.setup") return;

    // Wholly random data seldom gets past a rule's first check. A valid example with one random field does.
    const salon = await openExampleSalon(server);
    const fields = samples.flatMap((data) => (typeof data === "object" ? Object.entries(data ?? {}) : []));
    const example = await salon.example(type);
    for (const [field, value] of new Map(fields)) {
      const isIn = await tryOut(salon.owner, type, { ...example, [field]: value });
      varied.tried += 1;
      varied.accepted += Number(isIn);
      gotIn ||= isIn;
    }
    gotIn ||= await tryOut(salon.owner, type, example);
    assert.ok(
      gotIn,
      `No ${type} was accepted, so its rule went untested. Mend its example in server/testing/examples/.`,
    );
  });
}

test("a good share of the examples with a random field got through their rules", (t) => {
  t.diagnostic(`${varied.accepted} of ${varied.tried}`);
  assert.ok(varied.accepted > varied.tried / 4);
});
