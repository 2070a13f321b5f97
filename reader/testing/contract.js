import { randomUUID } from "node:crypto";

import { expect } from "expect";

/**
 * What every CardReader must do, as tests for either runner's `test`. `createRig` gives
 * `{ reader, id?, battery, declineNext, holdNext, cutLink }`. Without an id, the reader is found by scanning.
 */
export function testContract(test, name, createRig) {
  const clause = (title, check) =>
    test(`${name} ${title}`, async () => {
      const rig = await createRig();
      const { reader } = rig;
      await reader.connect(rig.id ?? (await reader.scan())[0].id);
      await check({ reader, rig, request: { paymentId: randomUUID(), currency: "USD", age: 0 } });
    });

  clause("reports its battery while connected", async ({ reader, rig }) => {
    expect(await reader.battery()).toBe(rig.battery);
    await reader.disconnect();
    expect(await reader.battery()).toBeNull();
  });

  clause("refuses an id that is not nearby", ({ reader }) =>
    expect(reader.connect("nobody")).rejects.toMatchObject({ code: "reader_unreachable" }),
  );

  clause("charges with prompts, and repeats the outcome when asked", async ({ reader, request }) => {
    const prompts = [];
    const outcome = await reader.charge(9160, { ...request, onProgress: (prompt) => prompts.push(prompt) });
    expect(outcome).toMatchObject({ status: "succeeded", amountCents: 9160, processorRef: expect.any(String) });
    expect(`${outcome.brand} ${outcome.last4}`).toMatch(/^(Visa|Mastercard) \d{4}$/);
    expect(prompts[0]).toMatch(/Tap|carte/);
    expect(await reader.recover(9160, request)).toEqual(outcome);
  });

  clause("gives a decline's reason", async ({ reader, request, rig }) => {
    rig.declineNext();
    expect(await reader.charge(100, request)).toEqual({ status: "failed", reason: "The bank declined the card." });
  });

  clause("is unknown while it runs, and can be cancelled", async ({ reader, request, rig }) => {
    rig.holdNext();
    const charging = reader.charge(100, request);
    expect(await reader.recover(100, request)).toEqual({ status: "unknown" });
    await reader.cancel(request);
    expect(await charging).toMatchObject({ status: "cancelled" });
  });

  clause("says when it is disconnected", async ({ reader, request, rig }) => {
    let disconnections = 0;
    reader.listen({ onDisconnect: () => (disconnections += 1) });
    await rig.cutLink();
    expect(await reader.charge(100, request)).toMatchObject({ status: "disconnected" });
    expect(disconnections).toBe(1);
  });

  clause("knows that a request which never arrived was not charged", async ({ reader, request }) => {
    expect(await reader.recover(100, request)).toMatchObject({ status: "failed" });
  });

  clause("adds a tip when told to ask for one", async ({ reader, request }) => {
    const outcome = await reader.charge(2000, { ...request, askTip: true });
    expect(outcome).toMatchObject({ status: "succeeded", amountCents: 2300, tipCents: 300 });
    expect(await reader.recover(2000, request)).toEqual(outcome);
  });

  for (const [title, amountCents, reverse] of [
    ["refunds part of a payment", 400, false],
    ["reverses part of a payment", 400, true],
    ["reverses all of a payment", 1000, true],
  ]) {
    clause(title, async ({ reader, request }) => {
      const original = await reader.charge(1000, request);
      const refund = { ...request, paymentId: randomUUID(), original, reverse };
      const outcome = await reader.refund(amountCents, refund);
      expect(outcome).toMatchObject({ status: "succeeded", amountCents });
      expect(await reader.recover(amountCents, refund)).toEqual(outcome);
    });
  }
}
