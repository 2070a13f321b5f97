import { radio } from "./testing/fakeBlePlx.js";

import { openCardReturns } from "../domain/checkout/refund/refundPlan.js";
import { saleDetails } from "../domain/checkout/sale/queries.js";
import { spawnServer } from "../server/testing/spawnServer.js";
import { newId } from "../server/testing/testClient.js";
import { openTill } from "./testing/openTill.js";
import { until } from "./testing/quickTiming.js";
import { saleOfOneCut } from "./testing/saleOfOneCut.js";

// RUNS=1000 is the full set. FIRST_SEED=n with RUNS=1 repeats one run.
const RUNS = Number(process.env.RUNS ?? 24);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const FAULTS = ["link drop", "app restart", "server outage"];
const PLANS = [
  {},
  {},
  {},
  { delay: 15 },
  { decline: "Refusal" },
  { approve: 20 },
  { garbled: true },
  { hold: true },
  { hold: true, ignoreAbort: true },
];
// About how many bytes cross the link, and how many steps touch the disk, in one payment.
const BYTES = 3000;
const DISK_STEPS = 24;

let server;
beforeAll(async () => void (server = await spawnServer()));
afterAll(() => server.close());

function seeded(seed) {
  let state = seed;
  return (below) => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) % below;
  };
}

const after = (count, action) => {
  let left = count;
  return () => left-- === 0 && action();
};

/** Runs `act` with one fault at a random point, then lets recovery end. Gives the till that is then running. */
async function withFault(till, { device, fault, random, tally }, act) {
  let killed;
  const death = new Promise((resolve) => (killed = resolve));
  function strike() {
    tally.faults += 1;
    if (fault === "link drop") device.drop();
    else if (fault === "server outage") till.network[random(2) ? "down" : "loseReplies"] = true;
    else killed(till.kill());
  }
  if (fault === "link drop" || random(2)) device.onByte = after(random(BYTES), strike);
  else till.onStep = after(random(DISK_STEPS), strike);

  const acting = act().catch((error) => expect(error.code).toBe("connection_needed"));
  await Promise.race([acting, death]);
  await Promise.race([till.phone.sync(), death]);
  [device.onByte, till.onStep] = [null, null];
  Object.assign(till.network, { down: false, loseReplies: false });

  const next = till.alive ? till : await openTill(server, { disk: till.disk });
  // A client who was still looking for their card finds it.
  if (!till.alive) device.reader.presentCard();
  await next.desk.resume();
  expect(await next.phone.sync()).toBe(true);
  return next;
}

async function run(seed, tally) {
  const random = seeded(seed);
  radio.reset();
  const device = radio.add({ mtu: seed % 2 ? 23 : 185, cut: (most) => 1 + random(most) });
  const { reader } = device;
  reader.nestsStatus = random(2) === 0;
  const conditions = { device, fault: FAULTS[seed % 3], random, tally };
  const salon = await server.createSalon();
  const { id: saleId, lines } = await salon.owner.change("sale.save", saleOfOneCut(salon));
  let till = await openTill(server, { session: salon.owner });
  await till.readerLink.pair(device);
  if (random(2)) device.drop();
  const details = () => till.phone.read(saleDetails, saleId);

  const plan = PLANS[random(PLANS.length)];
  reader.script.push(plan);
  till = await withFault(till, conditions, async () => {
    const { desk } = till;
    let ended = false;
    const taps = Promise.all([1, 2].map(() => desk.charge({ saleId, amountCents: 5400 }))).finally(
      () => (ended = true),
    );
    if (plan.hold) until(() => ended || reader.isWaitingForCard).then(() => ended || desk.cancel(saleId));
    await taps;
  });
  expect(reader.requests("Payment").length).toBeLessThanOrEqual(1);

  // The cashier takes whatever the app says is still due.
  reader.script.length = 0;
  if (details().dueCents) await till.desk.charge({ saleId, amountCents: details().dueCents });
  await till.phone.sync();

  if (random(3) === 0) {
    await till.phone.dispatchOnline([
      { type: "sale.refund", data: { id: newId(), saleId, lines: [{ lineId: lines[0].id, qty: 1 }] } },
    ]);
    till = await withFault(till, conditions, () => till.desk.refund(openCardReturns(details())[0]));
    for (const part of openCardReturns(details())) await till.desk.refund(part);
    await till.phone.sync();
    tally.refunds += 1;
  }

  const { records } = (await salon.owner.get("/sync?since=0")).body;
  const returns = (records.refunds ?? []).flatMap((refund) => refund.returns);
  const recorded = [...records.payments, ...returns].filter(({ status }) => status !== "failed");
  const charges = reader.ledger.filter(({ kind }) => kind === "Normal");
  expect(recorded.map(({ status, processorRef, amountCents }) => [status, processorRef, amountCents]).sort()).toEqual(
    reader.ledger.map(({ ref, amount }) => ["succeeded", ref, amount * 100]).sort(),
  );
  expect(new Set(reader.ledger.map(({ id }) => id)).size).toBe(reader.ledger.length);
  expect(charges.reduce((total, { amount }) => total + amount, 0)).toBe(54);
  expect(records.sales).toMatchObject([{ status: returns.length ? "refunded" : "paid", needsReview: false }]);
  expect(till.phone.state.getState().queue).toEqual([]);
  expect(till.phone.getLocal("cardAttempts")).toEqual([]);
  await till.phone.close();
}

test(
  `over ${RUNS} runs with a fault at a random point, the reader's ledger and the server agree`,
  async () => {
    const tally = { faults: 0, refunds: 0 };
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed += 1) {
      await run(seed, tally).catch((error) => {
        error.message = `Seed ${seed} (${FAULTS[seed % 3]}): ${error.message}`;
        throw error;
      });
    }
    radio.reset();
    expect(tally.faults).toBeGreaterThanOrEqual(Math.floor(RUNS / 2));
    if (process.env.RUNS)
      process.stdout.write(`${RUNS} runs: ${tally.faults} faults struck, ${tally.refunds} refunds\n`);
  },
  60_000 + RUNS * 5000,
);
