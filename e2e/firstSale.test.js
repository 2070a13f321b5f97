import assert from "node:assert/strict";

import { addDays } from "../domain/time/dates.js";
import { dateOf } from "../domain/time/zone.js";
import { journey } from "./support/journey.js";
import { bookFirstClient, setUpSalon } from "./support/steps.js";

journey("a new merchant sets up, books, takes cash, and finds it all after a restart", async ({ server, open }) => {
  const date = addDays(dateOf(Date.now(), "America/New_York"), 1);
  const app = await open();
  await setUpSalon(app, server, "Sales tax", "8");
  await bookFirstClient(app, date, "10:00");

  await app.tap(/Jo Walker/);
  await app.tap("Check out");
  await app.tap("No, check out now");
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
