import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";

import { DAY, toIso } from "../../domain/time/units.js";
import { spawnOnTestDatabase } from "../testing/spawnOnTestDatabase.js";
import { newId } from "../testing/testClient.js";

const CLIENTS = 20;

test(
  "with two processes on one database, each reminder and campaign message goes once",
  { timeout: 90_000 },
  async (t) => {
    const { servers } = await spawnOnTestDatabase(t, 2);
    const { owner, business, service, addClient } = await servers[0].createSalon();
    const clients = [];
    for (let index = 0; index < CLIENTS; index++)
      clients.push(await addClient({ email: `client${index}@example.com`, marketingOptIn: true }));

    const dueAt = Date.now() + 8000;
    const booking = {
      serviceId: service.id,
      staffId: business.ownerStaffId,
      start: toIso(dueAt + DAY),
      override: true,
    };
    const campaign = { name: "Offer", channel: "email", audience: { type: "all" }, body: "10% off" };
    await owner.post("/changes", {
      changes: clients.map(({ id }) => ({
        id: newId(),
        type: "appointment.book",
        updatedAt: toIso(Date.now()),
        data: { ...booking, id: newId(), clientId: id },
      })),
    });
    await owner.post("/campaigns", { ...campaign, id: newId(), sendAt: toIso(dueAt) });

    // Each process looks for due work when it is given a campaign to send, so both now race for the same rows.
    await setTimeout(dueAt - Date.now());
    await Promise.all(
      servers.map((server) => server.actAs(owner).post("/campaigns", { ...campaign, id: newId(), name: "Nudge" })),
    );

    const reached = (subject) =>
      servers[0]
        .outbox()
        .filter((sent) => sent.subject.startsWith(subject))
        .map(({ to }) => to)
        .sort();
    while (["Reminder", "Offer"].some((subject) => reached(subject).length < CLIENTS))
      await setTimeout(100, null, { signal: t.signal });
    await Promise.all(servers.map((server) => server.stop()));

    const everyone = clients.map(({ email }) => email).sort();
    assert.deepEqual([reached("Reminder"), reached("Offer")], [everyone, everyone]);
    for (const server of servers) assert.doesNotMatch(server.output(), /failed|stopped/);
  },
);
