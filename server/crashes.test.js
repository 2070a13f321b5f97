import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { connect } from "node:net";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";

import { spawnOnTestDatabase } from "./testing/spawnOnTestDatabase.js";
import { newId } from "./testing/testClient.js";

const ROUNDS = 20;
const WRITERS = 4;
const MOST_WRITES = 200;

test("twenty rounds of kill -9 under load lose no acknowledged change", async (t) => {
  const [server] = (await spawnOnTestDatabase(t)).servers;
  const { owner, addClient } = await server.createSalon();
  const acknowledged = [];

  for (let round = 0; round < ROUNDS; round += 1) {
    const killAt = acknowledged.length + 5 + round;
    let killed;
    async function write() {
      for (let count = 0; count < MOST_WRITES; count += 1) {
        if (acknowledged.push((await addClient()).id) === killAt) killed = server.stop("SIGKILL");
      }
    }
    await Promise.allSettled(Array.from({ length: WRITERS }, write));
    assert.ok(killed, "The server failed before it was killed.");
    await killed;
    await server.start();
  }

  const stored = new Set((await owner.records("clients")).map(({ id }) => id));
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
});

test("shutdown finishes a request in flight, and does not wait for an idle connection", async (t) => {
  const [server] = (await spawnOnTestDatabase(t)).servers;
  const { owner } = await server.createSalon();
  const idle = connect(new URL(server.url).port, "127.0.0.1").on("error", () => idle.destroy());
  const change = {
    id: newId(),
    type: "client.save",
    updatedAt: new Date().toISOString(),
    data: { id: newId(), name: "Jo" },
  };
  const headers = {
    authorization: `Bearer ${owner.token}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const slow = request(`${server.url}/changes`, { method: "POST", headers });
  await once(slow, "continue");

  const stopped = server.stop("SIGTERM");
  while ((await server.request("GET", "/health").catch(() => null))?.status === 200) await setTimeout(10);
  slow.end(JSON.stringify({ changes: [change] }));
  const [response] = await once(slow, "response");
  assert.equal(response.resume().statusCode, 200);

  await stopped;
  await server.start();
  assert.equal((await owner.record("clients", change.data.id)).name, "Jo");
});
