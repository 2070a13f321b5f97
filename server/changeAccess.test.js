import assert from "node:assert/strict";
import { after, test } from "node:test";

import { changeDefinitions } from "../domain/changes.js";
import { capabilities, may, ROLES } from "../domain/core/capabilities.js";
import { openExampleSalon } from "./testing/examples/index.js";
import { startTestServer } from "./testing/startTestServer.js";

// Generated from the list of changes and the table of capabilities, so that a new one cannot be missed.

const server = await startTestServer({ now: () => Date.parse("2027-01-11T15:00:00Z") });
after(() => server.close());

const [ours, theirs] = [await openExampleSalon(server), await openExampleSalon(server)];
const members = { owner: ours.owner, staff: ours.ben };
for (const role of ROLES) members[role] ??= await ours.addStaff({ role });
const former = await ours.addStaff({ role: "owner" });
await ours.owner.change("staff.save", { id: former.user.staffId, active: false });

const rowsOf = ({ business }) => server.services.db.selectFrom("records").where("businessId", "=", business.id);

/** Sends a change, and gives the answer with the bodies of the records that it wrote in a salon. */
async function send(user, type, data, salon = ours) {
  // The delivery worker marks messages in its own time.
  await server.services.delivery.wake();
  const { clock } = await rowsOf(salon).select("clock").orderBy("clock", "desc").limit(1).executeTakeFirst();
  const { status, body } = await user.attempt(type, data);
  const written = await rowsOf(salon).select("body").where("clock", ">", clock).execute();
  return { status, why: body.error?.message, written: written.map((row) => row.body) };
}

/** Each copy of `data` that has one string, below the top-level `id`, taken from the same place in `other`. */
function* withOneSwapped(data, other, path = []) {
  if (typeof data === "string" && path.join() !== "id") yield { copy: other, path: path.join("."), id: other };
  if (typeof data !== "object") return;
  for (const [key, value] of Object.entries(data ?? {})) {
    for (const { copy, ...swap } of [...withOneSwapped(value, other[key], [...path, key])]) {
      yield { ...swap, copy: Object.assign(structuredClone(data), { [key]: copy }) };
    }
  }
}

// Its maker has no business yet, so no role either.
const { "business.setup": _setup, ...definitions } = changeDefinitions;

for (const [type, { who }] of Object.entries(definitions)) {
  test(`${type} is for those with "${who}", and nobody else`, async () => {
    assert.ok(who in capabilities, `Give ${type} a "who" from domain/core/capabilities.js.`);
    const data = await ours.example(type);
    const below = Object.values(members).filter(({ user }) => !may(user, who));
    for (const user of [server.actAs({}), former, ...below]) {
      const { status, written } = await send(user, type, data);
      assert.deepEqual([status, written], [user.token ? 403 : 401, []], `as ${user.user?.role}`);
    }
    for (const role of capabilities[who]) {
      const me = type === "staff.leave" ? await ours.addStaff({ role }) : members[role];
      const { status, why, written } = await send(me, type, await ours.example(type, me));
      assert.equal(status, 200, `As ${role}, its example in server/testing/examples/ was refused: ${why}`);
      assert.ok(written.length, "Its example in server/testing/examples/ wrote nothing, so it proves nothing.");
    }
  });

  test(`${type} can do nothing with another business's ids`, async () => {
    const data = await ours.example(type);
    const rival = type === "staff.leave" ? await theirs.addStaff() : theirs.owner;
    const whole = await send(rival, type, data);
    assert.deepEqual([whole.status < 500, whole.written], [true, []]);

    for (const { copy, path, id } of withOneSwapped(await theirs.example(type), data)) {
      if (!(await rowsOf(ours).select("id").where("id", "=", id).executeTakeFirst())) continue;
      const { status, written } = await send(rival, type, copy, theirs);
      assert.ok(status < 500 && !written.join().includes(id), `${type} must look up "${path}" before it stores it.`);
    }
  });
}

test("business.setup cannot take over or replace a business", async () => {
  for (const user of [await server.signIn(), theirs.owner, ours.owner]) {
    const { status, written } = await send(user, "business.setup", ours.business);
    assert.deepEqual([status, written], [409, []]);
  }
});

test("the front desk cannot double-book, or set a price in any change that it may make", async () => {
  const { desk } = members;
  const beyond = [
    ["appointment.book", { override: true }],
    ["appointment.move", { override: true }],
    ["appointment.save", { priceCents: 1 }],
    ["product.save", { priceCents: 1 }],
    ["sale.save", { taxRatePct: 0 }],
    ["sale.save", { lines: [ours.cut({ unitCents: 1, staffId: ours.staffId })] }],
  ];
  for (const [type, fields] of beyond) {
    assert.equal((await send(desk, type, { ...(await ours.example(type, desk)), ...fields })).status, 403, type);
  }
});
