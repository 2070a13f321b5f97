import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import { casePath } from "../server/imports/testing/importing.js";
import { journey } from "./support/journey.js";
import { setUpSalon } from "./support/steps.js";

// The morning of the day on which two of the imported appointments clash.
const shift = Date.parse("2027-11-16T15:00:00Z") - Date.now();

journey(
  "a new business moves in, checks out an imported appointment with an imported gift card, and exports",
  async ({ server, open }) => {
    const app = await open();
    await setUpSalon(app, server, "Sales tax", "0");

    async function pick(kind, name) {
      const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap(kind)]);
      await chooser.setFiles(casePath(name));
    }
    async function finish(what, meanwhile) {
      await app.tap(`Import ${what}`);
      await app.see(`${what} added`);
      await meanwhile?.();
      await app.tap("Done");
    }

    await app.tap("Clients");
    await app.tap("Import from a file");
    await pick(/contact cards/, "square-clients");
    await app.see("Zoë O'Neil");
    await app.tap(/columns left out/);
    await app.tap("First Visit");
    await app.tap("Notes");
    await app.see("First Visit: 2025-03-02");
    await finish("4 clients", () => app.see("It has no name"));
    await pick(/contact cards/, "fresha-clients");
    await finish("3 clients");
    await pick("Products", "square-items");
    await finish("3 products");
    await pick("Products", "own-sheet");
    await app.tap("Read it as services");
    await finish("3 services");
    await pick("Gift cards", "vagaro-gift-cards");
    await finish("1 gift card");

    await pick("Appointments", "acuity-appointments");
    await app.tap("Cut (1 row)");
    await app.tap("Cut and style");
    await finish("1 appointment", async () => {
      await app.tap("Take this import back");
      await app.tap("Take it back");
      await app.see("Taken back");
    });
    await pick("Appointments", "fresha-appointments");
    await app.tap("Cut (3 rows)");
    await app.tap("Cut and style");
    await app.tap("Colour (1 row)");
    await app.tap("Add as a new service");
    await finish("4 appointments", () => app.see("2 appointments to be moved"));

    await app.tap("Back");
    await app.tap("Schedule");
    await app.tap(/Ada Quinn/);
    await app.tap("Check out");
    await app.tap("Use gift card");
    await app.type("Gift card code", "00481516");
    await app.tap("Show the balance");
    assert.deepEqual(
      server.outbox().map(({ subject }) => subject),
      ["Your sign-in code"],
    );
    await app.tap("Apply $95.00");
    await app.see("$217.40");

    await app.page.goto(`${server.url}/app/Books`);
    await app.tap("Export these books");
    const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap("Download the file")]);
    assert.equal(download.suggestedFilename(), "books_2027-11-01_2027-11-30.csv");
    assert.match(
      readFileSync(await download.path(), "utf8"),
      /^\ufeffDate,.*\r\n2027-11-16,1,95.00,0.00,0.00,-95.00,0.00,0.00,/,
    );
  },
  { now: () => Date.now() + shift },
);
