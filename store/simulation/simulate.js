import assert from "node:assert/strict";

import { AxiosError } from "axios";

import { carriesMoney } from "../../domain/applyChange.js";
import { Refusal } from "../../domain/core/refusal.js";
import { DAY, HOUR } from "../../domain/time/units.js";
import { backUpInMemory } from "../../server/testing/backUpInMemory.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { newId } from "../../server/testing/testClient.js";
import { createTestPhone } from "../testing/createTestPhone.js";
import { seededRandom } from "../testing/seededRandom.js";
import { actions } from "./actions.js";
import { checkInvariants, moneyOnRecord } from "./invariants.js";

const STEPS = 60;

/** Loses, repeats and delays requests, and notes what the server says to each batch of changes. */
function unreliable(random, world) {
  const lost = () => new AxiosError("Lost on the way.", "ERR_NETWORK");
  const note = ({ data }) => {
    const { applied = [], refused } = JSON.parse(data);
    for (const id of applied) world.applied.add(id);
    if (refused && world.shownOffline.has(refused)) world.refused.add(refused);
  };

  return async (deliver) => {
    const send = () =>
      deliver().then(
        (response) => (note(response), response),
        (error) => (error.response && note(error.response), Promise.reject(error)),
      );
    const fault = world.calm
      ? "none"
      : random.pick(["drop", "loseReply", "repeat", "delay", ...Array(12).fill("none")]);
    if (fault === "delay") world.delayed.push(send);
    if (fault === "repeat" || fault === "loseReply") await Promise.allSettled([send()]);
    if (fault === "none" || fault === "repeat") return send();
    throw lost();
  };
}

async function openSalon(server, world) {
  const { owner, service, addStaff, addClient } = await server.createSalon();
  await addClient();
  const resourceIds = [newId(), newId()];
  for (const id of resourceIds) await owner.change("resource.save", { id, name: "Room" });
  await owner.change("service.save", { id: service.id, resourceIds });
  await owner.change("service.save", {
    id: newId(),
    name: "Colour",
    durationMin: 90,
    priceCents: 9000,
    gapStartMin: 30,
    gapMin: 30,
    bufferMin: 10,
    resourceIds: resourceIds.slice(0, 1),
  });
  await owner.change("product.save", {
    id: newId(),
    name: "Shampoo",
    barcode: "036000291452",
    priceCents: 1200,
    costCents: 500,
    stock: world.openingStock,
    lowStockAt: 2,
  });
  await owner.change("package.save", {
    id: newId(),
    name: "Two cuts",
    serviceId: service.id,
    sessions: 2,
    priceCents: 9000,
  });
  return [owner, await addStaff({ name: "Chloe", role: "owner" }), await addStaff()];
}

/**
 * Three phones run the real store against the real server over a bad network, and then the server is restored
 * from a backup made on the way. Throws if anything is lost.
 */
export async function simulate(seed) {
  const random = seededRandom(seed);
  let time = Date.parse("2030-12-01T15:00:00Z");
  const world = {
    openingStock: 8,
    taken: new Map(),
    giftCodes: [],
    delayed: [],
    calm: true,
    applied: new Set(),
    refused: new Set(),
    shownOffline: new Set(),
  };
  const server = await startTestServer({ now: () => (time += 1) });
  const seats = [];

  try {
    for (const session of await openSalon(server, world)) {
      const skew = random.pick([0, 0, -3 * DAY, 5 * HOUR]);
      const device = {
        link: { meddle: unreliable(seededRandom(random.below(2 ** 30)), world) },
        now: () => time + skew,
      };
      seats.push({ session, device, phone: await createTestPhone(server, { session, ...device }) });
    }
    world.calm = false;

    let restore;
    for (let step = 0; step < STEPS; step += 1) {
      if (step === seed % STEPS) restore = await backUpInMemory(server);
      const seat = random.pick(seats);
      time += random.chance(5) ? 2 * DAY : random.below(HOUR);
      if (random.chance(15)) seat.device.link.down = !seat.device.link.down;
      if (random.chance(20)) await Promise.allSettled([world.delayed.shift()?.()]);
      if (random.chance(6)) {
        await seat.phone.close();
        seat.phone = await createTestPhone(server, { disk: seat.phone.disk, ...seat.device });
      }
      try {
        await random.pick([actions.book, actions.book, ...Object.values(actions)])({
          phone: seat.phone,
          random,
          world,
        });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      for (const { change, serverDecides } of seat.phone.state.getState().queue)
        if (!serverDecides) world.shownOffline.add(change.id);
      if (random.chance(70)) await seat.phone.sync();
    }

    world.calm = true;
    for (const { device } of seats) device.link.down = false;
    for (const { phone } of [...seats, ...seats]) await phone.sync();
    await checkInvariants(seats, world);

    const moved = await moneyOnRecord(seats[0].session);
    await restore();
    const first = random.below(seats.length);
    for (const { phone } of [...seats.slice(first), ...seats]) await phone.sync();
    assert.deepEqual(await moneyOnRecord(seats[0].session), moved);
    for (const { phone } of seats)
      assert.deepEqual(
        phone.refused().filter(({ change }) => carriesMoney(change)),
        [],
      );
    return { payments: world.taken.size, applied: world.applied.size, refused: world.refused.size };
  } finally {
    await Promise.all(seats.map(({ phone }) => phone.close()));
    await server.close();
  }
}
