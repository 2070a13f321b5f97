import assert from "node:assert/strict";

import { addDays } from "../domain/time/dates.js";
import { dateOf } from "../domain/time/zone.js";
import { journey } from "./support/journey.js";
import { signInAs } from "./support/steps.js";

journey("a new merchant sets up, books, takes cash, and finds it all after a restart", async ({ server, open }) => {
  const date = addDays(dateOf(Date.now(), "America/New_York"), 1);
  const app = await open();
  await signInAs(app, server, "ana@example.com");
  await app.type("Business name", "Ana's Studio");
  await app.type("Your name", "Ana");
  await app.type("Sales tax", "8");
  await app.tap("Continue");
  await app.tap("Continue");
  await app.type("Service name", "Cut and style");
  await app.type("Price", "50");
  await app.tap("Continue");
  await app.tap("Continue");
  await app.tap("Open my schedule");
  await app.see("No appointments — tap + to add one");

  await app.tap("Add");
  await app.tap("New appointment");
  await app.tap("New client");
  await app.type("Name", "Jo Walker");
  await app.tap("Add client");
  await app.tap("Cut and style");
  await app.type("Date", date);
  await app.type("Start", "10:00");
  await app.tap("Save appointment");

  await app.tap(/Jo Walker/);
  await app.tap("Check out");
  await app.tap("Cash");
  await app.tap("Take $54.00");
  await app.see(/^Receipt \d+$/);

  await server.stop("SIGKILL");
  await server.start();
  const owner = await server.signIn("ana@example.com");
  const another = await open({ as: owner, path: `/app/Schedule?date=${date}` });
  await another.tap(/Jo Walker.*completed/i);
  await another.tap("View sale");
  await another.see("$54.00");
  const [[sale], [appointment]] = [await owner.records("sales"), await owner.records("appointments")];
  assert.deepEqual([sale.status, sale.totalCents, appointment.saleId], ["paid", 5400, sale.id]);
});
