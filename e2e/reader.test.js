import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { saleOfOneCut } from "../reader/testing/saleOfOneCut.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

async function openCheckout(server, open) {
  const salon = await server.createSalon();
  const sale = await salon.owner.change("sale.save", saleOfOneCut(salon));
  const app = await open({ as: salon.owner, path: `/app/Checkout?saleId=${sale.id}` });
  return { ...salon, sale, app };
}

async function flipSwitches(app, ...names) {
  await app.tap("Practice reader");
  for (const name of names) await app.tap(name);
  await app.tap("Back");
}

journey(
  "the practice reader declines, disconnects, is cancelled, survives a restart, recovers a tip and refunds",
  async ({ server, open }) => {
    const { app, owner, sale } = await openCheckout(server, open);
    await app.tap("Card reader");
    await app.tap("Pair a reader");
    await app.screenshot("reader 1 pairing");
    await app.tap("Practice reader");
    await app.see("80%");
    await app.tap("Disconnect at payment");
    await app.tap("Forget this reader");
    await app.tap("Practice reader");
    assert.equal(await app.control("Disconnect at payment").isChecked(), false);
    await app.tap("Decline cards");
    await app.screenshot("reader 2 paired");
    await app.tap("Back");

    await app.tap("Charge $54.00");
    await app.see("Tap, insert or swipe");
    await app.screenshot("reader 3 waiting");
    await app.see("The bank declined the card. Nothing was charged.");
    await app.screenshot("reader 4 declined");

    await flipSwitches(app, "Decline cards", "Disconnect at payment");
    await app.tap("Try again");
    await app.see("Reader disconnected");
    await flipSwitches(app, "Disconnect at payment");
    await app.tap("Try again");
    await app.tap("Cancel payment");
    await app.see("It was cancelled.");
    await app.tap("Try again");
    await app.see("Tap, insert or swipe");
    await app.page.goto(server.url);
    await app.see("The request never reached the reader. Nothing was charged.");
    await flipSwitches(app, "Ask for the tip on the reader", "Lose the link after the card");
    await app.tap("Pay another way");

    await app.tap("Card reader");
    await app.see("Checking with the reader");
    await app.see("Paid in full");
    await app.see("Tip for Ana");
    await app.see("$62.10");
    await app.see("Visa ending 4242 (practice)");
    const payments = await owner.records("payments");
    assert.equal(payments.filter(({ status }) => status === "failed").length, 4);

    await app.page.goto(`${server.url}/app/Sale?id=${sale.id}`);
    await app.control("Refund").waitFor();
    await owner.change("sale.refund", { id: newId(), saleId: sale.id, lines: [{ lineId: sale.lines[0].id, qty: 1 }] });
    await app.tap("Refund with the reader");
    await app.screenshot("reader 5 refund");
    await app.tap("Refund to the card");
    await app.tap("Done");
    await app.seeNo("Card refund");
  },
);

journey(
  "a payment left by another phone is settled by hand, and another terminal takes the rest",
  async ({ server, open }) => {
    const { app, owner, sale } = await openCheckout(server, open);
    const pending = { id: newId(), saleId: sale.id, method: "card_reader", amountCents: 5400, status: "pending" };
    await owner.change("payment.record", pending);
    await app.tap("Finish the card payment");
    await app.see("In progress on another phone");
    await app.screenshot("reader 6 elsewhere");
    await app.tap("It shows approved");
    await app.type("Amount approved", "20");
    await app.type("Last four digits", "0005");
    await app.type("Approval code", "A1B2");
    await app.screenshot("reader 7 by hand");
    await app.tap("Record approval");
    await app.see("$34.00 is still due");
    await app.screenshot("reader 8 partial");
    await app.tap("Take the rest");

    await app.tap("Manual card");
    await app.type("Last four digits", "12");
    await app.tap("Record $34.00");
    await app.see("Enter the card's last four digits.");
    await app.screenshot("reader 9 terminal");
    await app.type("Last four digits", "1234");
    await app.type("Approval code", "Z9");
    await app.tap("Record $34.00");
    await app.see("Paid in full");
    await app.see("ending 1234");
  },
);

async function everythingStored() {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const rows = [{ ...localStorage }, { ...sessionStorage }, location.href, history.state];
  for (const { name } of await indexedDB.databases()) {
    const database = await done(indexedDB.open(name));
    for (const store of database.objectStoreNames)
      rows.push(await done(database.transaction(store).objectStore(store).getAll()));
  }
  return JSON.stringify(rows);
}

journey("a typed card's number reaches no storage, request or log", async ({ server, open }) => {
  const { app } = await openCheckout(server, open);
  const traffic = [];
  app.page.on("request", (request) => traffic.push(request.url(), request.postData()));
  app.page.on("websocket", (socket) => socket.on("framesent", ({ payload }) => traffic.push(payload)));
  app.page.on("console", (entry) => traffic.push(entry.text()));
  await app.page.reload();

  await app.tap("Manual card");
  await app.tap("Type card");
  await app.type("Card number", "5555 5555 5555 4445");
  await app.type("Expiry", `12/${(new Date().getFullYear() + 2) % 100}`);
  await app.type("Security code", "737");
  await app.tap("Charge $54.00");
  await app.see("Check the card number.");
  await app.screenshot("reader 10 typed");
  await app.type("Card number", "5555 5555 5555 4444");
  await Promise.all([
    app.page.waitForResponse((response) => response.request().postData()?.includes("Mastercard")),
    app.tap("Charge $54.00"),
  ]);
  await app.see("Mastercard ending 4444 (practice)");

  const files = readdirSync(server.dataDir, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const places = {
    traffic: traffic.join(),
    browser: await app.page.evaluate(everythingStored),
    server: files.map((file) => readFileSync(path.join(file.parentPath, file.name), "latin1")).join() + server.output(),
  };
  for (const [name, text] of Object.entries(places)) {
    assert.ok(text.includes("Mastercard"), `The payment itself is in ${name}.`);
    assert.ok(!/5555 ?5555 ?5555|"737\\?"/.test(text), `The card is not in ${name}.`);
  }
});
