import { expect } from "expect";

import { openCardReturns } from "../../domain/checkout/refund/refundPlan.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { sum } from "../../domain/money/arithmetic.js";
import { newId } from "../../server/testing/testClient.js";
import { openTill } from "./openTill.js";
import { quickTiming, until } from "./quickTiming.js";
import { saleOfOneCut } from "./saleOfOneCut.js";

// RUNS=1000 is the full set. FIRST_SEED=n with RUNS=1 repeats one run.
export const RUNS = Number(process.env.RUNS ?? 12);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const FAULTS = ["link drop", "app restart", "server outage"];
const PLANS = [
  {},
  {},
  { tip: 9.5 },
  { tip: 8, fee: 1.24, delay: 15 },
  { fee: 0.81, garbled: true },
  { delay: 15 },
  { decline: "Refusal" },
  { approve: 20 },
  { garbled: true },
  { hold: true },
  { hold: true, ignoreAbort: true },
];
// About how many bytes cross the link, and how many steps touch the disk, in one payment.
const BYTES = 3600;
const DISK_STEPS = 24;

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
async function withFault(till, { device, fault, random, tally, open }, act) {
  let killed;
  const death = new Promise((resolve) => (killed = resolve));
  function strike() {
    tally.faults += 1;
    if (fault === "link drop") device.drop();
    else if (fault === "half-open link") device.freeze();
    else if (fault === "server outage") till.network[random(2) ? "down" : "loseReplies"] = true;
    else killed(till.kill());
  }
  if (fault.includes("link") || random(2)) device.onByte = after(random(BYTES), strike);
  else till.onStep = after(random(DISK_STEPS), strike);

  const acting = act().catch((error) => expect(error.code).toBe("connection_needed"));
  await Promise.race([acting, death]);
  await Promise.race([till.phone.sync(), death]);
  [device.onByte, till.onStep] = [null, null];
  Object.assign(till.network, { down: false, loseReplies: false });

  const next = till.alive ? till : await open({ disk: till.disk });
  // A client who was still looking for their card finds it.
  if (!till.alive) device.reader.presentCard();
  await next.desk.resume();
  expect(await next.phone.sync()).toBe(true);
  return next;
}

const cents = (amount = 0) => Math.round(amount * 100);

function expectAgreement(records, ledger) {
  const { payments, refunds = [], sales, commissions } = records;
  const recorded = [...payments, ...refunds.flatMap((refund) => refund.returns)].filter(
    ({ status }) => status !== "failed",
  );
  expect(recorded.map(({ status, processorRef, amountCents }) => [status, processorRef, amountCents]).sort()).toEqual(
    ledger.map(({ ref, amount }) => ["succeeded", ref, cents(amount)]).sort(),
  );
  expect(new Set(ledger.map(({ id }) => id)).size).toBe(ledger.length);

  const total = (kind, field) => sum(ledger, (entry) => (entry.kind === kind ? cents(entry[field]) : 0));
  const [totalCents, tipCents, feeCents] = ["amount", "tip", "fee"].map((field) => total("Normal", field));
  expect(totalCents).toBe(5400 + tipCents + feeCents);
  // Every refund was a reversal, however often it was interrupted.
  const refundedCents = total("Reversal", "amount");
  expect(sales).toMatchObject([
    { totalCents, tipCents, refundedCents, closedAt: expect.any(String), needsReview: false },
  ]);
  expect(sum(commissions, (entry) => entry.tipCents)).toBe(sales[0].tipRefunded ? 0 : tipCents);
}

async function run(server, { createReader, ...given }) {
  const { device, fault, random, tally } = given;
  const { reader } = device;
  reader.nestsStatus = random(2) === 0;
  // Only silence reveals a half-open link.
  const timing = { ...quickTiming, ...(fault === "half-open link" && { reply: 250 }) };
  const open = (options) => openTill(server, { createReader, device, timing, ...options });
  const conditions = { ...given, open };
  const salon = await server.createSalon();
  const sale = saleOfOneCut(salon);
  const lines = [{ ...sale.lines[0], qty: 2, unitCents: 2500 }];
  const { id: saleId } = await salon.owner.change("sale.save", { ...sale, lines });
  let till = await open({ session: salon.owner });
  await till.readerLink.pair(device);
  if (random(2)) device.drop();
  const details = () => till.phone.read(saleDetails, saleId);

  const plan = PLANS[random(PLANS.length)];
  reader.script.push(plan);
  let ended = false;
  till = await withFault(till, conditions, async () => {
    const { desk } = till;
    const taps = Promise.all([1, 2].map(() => desk.charge({ saleId, amountCents: 5400 }))).finally(
      () => (ended = true),
    );
    if (plan.hold) until(() => ended || reader.isWaitingForCard).then(() => ended || desk.cancel(saleId));
    await taps;
  });
  // The taps of a launch that was killed never end.
  ended = true;
  expect(reader.requests("Payment").length).toBeLessThanOrEqual(1);

  // The cashier takes whatever the app says is still due.
  reader.script.length = 0;
  while (details().dueCents) await till.desk.charge({ saleId, amountCents: details().dueCents });
  await till.phone.sync();

  if (random(3) === 0) {
    const back = { lines: [{ lineId: lines[0].id, qty: 1 + random(2) }], refundTip: random(2) === 0 };
    await till.phone.dispatchOnline([{ type: "sale.refund", data: { id: newId(), saleId, ...back } }]);
    till = await withFault(till, conditions, () => till.desk.refund(openCardReturns(details())[0]));
    while (details().sale.refundDueCents) await till.desk.refund(openCardReturns(details())[0]);
    await till.phone.sync();
    tally.refunds += 1;
  }

  expectAgreement((await salon.owner.get("/sync?since=0")).body.records, reader.ledger);
  expect(till.phone.state.getState().queue).toEqual([]);
  expect(till.phone.getLocal("cardAttempts").filter(({ stage }) => stage !== "closed")).toEqual([]);
  await till.readerLink.disconnect();
  await till.phone.close();
}

/**
 * Pays and refunds with a fault at a random point, and checks the reader's ledger against the server's.
 * `nextDevice(seed, random)` gives a fresh device for each run.
 */
export async function compareLedgers(server, { createReader, nextDevice, moreFaults = [] }) {
  const faults = [...FAULTS, ...moreFaults];
  const tally = { faults: 0, refunds: 0 };
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed += 1) {
    const [random, fault] = [seeded(seed), faults[seed % faults.length]];
    const device = await nextDevice(seed, random);
    await run(server, { createReader, device, fault, random, tally }).catch((error) => {
      error.message = `Seed ${seed} (${fault}): ${error.message}`;
      throw error;
    });
  }
  expect(tally.faults).toBeGreaterThanOrEqual(Math.floor(RUNS / 2));
  if (process.env.RUNS) process.stdout.write(`${RUNS} runs: ${tally.faults} faults struck, ${tally.refunds} refunds\n`);
}
