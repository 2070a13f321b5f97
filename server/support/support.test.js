import assert from "node:assert/strict";
import { test } from "node:test";

import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const stored = ({ services }, { id }) => services.records.read(id, (db) => db.all("supportRequests"));

test("a demo request sent twice is stored and emailed once, and reaches no phone", async (t) => {
  const server = await startTestServer({ env: { SUPPORT_EMAIL: "help@example.com" } });
  t.after(() => server.close());
  const { owner, business } = await server.createSalon();
  const request = { id: newId(), kind: "demo", preferredTime: "Monday", text: "Show me the till" };
  await owner.post("/support", request);
  await owner.post("/support", request);
  await server.services.delivery.wake();

  const mail = server.outbox().filter(({ to }) => to === "help@example.com");
  assert.deepEqual(
    mail.map(({ subject }) => subject),
    ["Demo request from Test Salon"],
  );
  assert.equal(mail[0].text, `From: Ana <${owner.user.email}>\nWhen: Monday\n\nShow me the till`);
  assert.equal((await stored(server, business)).length, 1);
  assert.deepEqual(await owner.records("supportRequests"), []);
});

test("without a support address, feedback and its correction are only stored; empty feedback is refused", async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { owner, business } = await server.createSalon();
  assert.equal((await owner.post("/support", { id: newId(), kind: "feedback", text: " " })).status, 422);
  const feedback = { id: newId(), kind: "feedback", text: "More colours" };
  const { body } = await owner.post("/support", feedback);
  assert.deepEqual(body, { emailed: false });
  assert.equal((await stored(server, business))[0].text, "More colours");

  for (let tries = 0; tries < 2; tries++) await owner.post("/support", { ...feedback, text: "Fewer colours" });
  assert.deepEqual((await stored(server, business)).map(({ text }) => text).sort(), ["Fewer colours", "More colours"]);
});
