import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { toMs } from "../../domain/time/units.js";
import { createTestDatabase, startTestServer } from "./startTestServer.js";
import { newId } from "./testClient.js";

/**
 * A salon on a stored database and a clock that the test holds, from Tuesday 1 June 2027, 08:00 in
 * New York. `restart(env)` replaces its server with another on the same data.
 */
export async function startSalonOnClock(t, business) {
  const dataDir = await mkdtemp(path.join(tmpdir(), "salon-clock-"));
  const database = await createTestDatabase();
  const shared = { DATA_DIR: dataDir, ...(database && { DATABASE_URL: database.url }) };
  let time = toMs("2027-06-01T12:00:00Z");
  const start = (env) => startTestServer({ env: { ...shared, ...env }, now: () => time });
  const world = { server: await start() };
  t.after(async () => {
    await world.server.close();
    await database?.drop();
    await rm(dataDir, { recursive: true, force: true });
  });

  const salon = await world.server.createSalon(business);
  return Object.assign(world, {
    ...salon,
    addClient: (fields) => world.owner.change("client.save", { id: newId(), name: "Jo Walker", ...fields }),
    book: (client, start) =>
      world.owner.change("appointment.book", {
        id: newId(),
        clientId: client.id,
        serviceId: salon.service.id,
        staffId: salon.business.ownerStaffId,
        start,
      }),
    setStatus: ({ id }, status) => world.owner.change("appointment.setStatus", { id, status }),

    /** Moves the clock to an instant, if given, and has the server do what is due. */
    async settle(instant = time) {
      time = toMs(instant);
      await world.server.services.jobs.wake();
      await world.server.services.delivery.wake();
    },
    pass: (milliseconds) => world.settle(time + milliseconds),
    sentTo: (address) => world.server.outbox().filter(({ to }) => to === address),

    async restart(env) {
      await world.server.close();
      world.server = await start(env);
      world.owner = world.server.actAs(salon.owner);
    },
  });
}
