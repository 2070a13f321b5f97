import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";

import pg from "pg";
import { io } from "socket.io-client";

import { spawnOnTestDatabase } from "./testing/spawnOnTestDatabase.js";
import { newId } from "./testing/testClient.js";

const options = { skip: !process.env.TEST_DATABASE_URL && "needs PostgreSQL", timeout: 120_000 };

test("two processes on one PostgreSQL act as one server", options, async (t) => {
  const { servers, env } = await spawnOnTestDatabase(t, 2);
  const [first, second] = servers;
  const { owner, service, addClient } = await first.createSalon();
  const ownerOnSecond = second.actAs(owner);
  const client = await addClient({ email: "jo@example.com" });
  const booking = (start) => ({
    id: newId(),
    clientId: client.id,
    serviceId: service.id,
    staffId: owner.user.staffId,
    start,
  });

  await t.test("a race for a slot has one winner", async () => {
    const race = Array.from({ length: 20 }, (_, index) =>
      (index % 2 ? owner : ownerOnSecond).attempt("appointment.book", booking("2031-01-06T15:00:00Z")),
    );
    assert.deepEqual((await Promise.all(race)).map(({ status }) => status).sort(), [200, ...Array(19).fill(409)]);
  });

  await t.test("an event reaches a phone on the other process", async () => {
    const socket = io(second.url, { transports: ["websocket"], auth: { token: owner.token } });
    await once(socket, "connect");
    const data = booking("2031-01-07T15:00:00Z");
    const [[{ appointment }]] = await Promise.all([
      once(socket, "appointment.updated"),
      owner.change("appointment.book", data),
    ]);
    socket.close();
    assert.equal(appointment.id, data.id);
  });

  await t.test("both outlive the loss of every connection, as in a restart, and events cross again", async () => {
    while (first.outbox().filter(({ to }) => to === client.email).length < 2) await setTimeout(50);
    const socket = io(second.url, { transports: ["websocket"], auth: { token: owner.token } });
    await once(socket, "connect");
    const dropped = once(socket, "disconnect");
    const admin = new pg.Client(env.DATABASE_URL);
    await admin.connect();
    await admin.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()",
    );
    await admin.end();

    // A phone is dropped once events flow again, so that it syncs what it missed.
    await dropped;
    await once(socket.connect(), "connect");
    const [[{ until }]] = await Promise.all([once(socket, "sync"), addClient()]);
    socket.close();
    assert.equal(until, (await ownerOnSecond.get("/sync?since=0")).body.until);
  });

  await t.test("each notice goes once", async () => {
    const notices = () => first.outbox().filter(({ to }) => to === client.email);
    while (notices().length < 2) await setTimeout(50);
    await first.stop("SIGKILL");
    assert.equal(notices().length, 2);
  });

  await t.test("killing one process loses nothing", async () => {
    await ownerOnSecond.change("appointment.book", booking("2031-01-08T15:00:00Z"));
    assert.equal((await ownerOnSecond.records("appointments")).length, 3);
  });
});
