import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startTestServer } from "./testing/startTestServer.js";
import { newId } from "./testing/testClient.js";

const server = await startTestServer({
  env: { PUBLIC_URL: "https://salon.example.com", SMTP_URL: "smtp://mail.invalid" },
});
after(() => server.close());
const sent = [];
server.services.transport.send = async (message) => sent.push(message);

const from = (address) => ({ headers: { "x-forwarded-for": address } });

test("outside local mode, one visitor's bookings are limited, and another's are not held up", async () => {
  const book = (address) => server.request("POST", `/public/businesses/${newId()}/bookings`, {}, from(address));
  for (let count = 0; count < 20; count += 1) assert.equal((await book("203.0.113.1")).status, 404);
  const { status, body } = await book("203.0.113.1");
  assert.deepEqual([status, body.error.code], [429, "rate_limited"]);
  assert.equal((await book("203.0.113.2")).status, 404);
});

test("one address gets ten sign-in codes an hour, from wherever they are asked for", async () => {
  const statuses = [];
  for (let count = 1; count <= 11; count += 1) {
    statuses.push(
      (await server.request("POST", "/auth/email-code", { email: "ana@example.com" }, from(`203.0.113.${count}`)))
        .status,
    );
  }
  assert.deepEqual([statuses, sent.length], [[...Array(10).fill(202), 429], 10]);
});

test("outside local mode there is no sample salon", async () => {
  assert.equal((await server.request("POST", "/auth/sample", {})).status, 404);
});
