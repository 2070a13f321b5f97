import assert from "node:assert/strict";

import { addDays } from "../domain/time/dates.js";
import { toIso } from "../domain/time/units.js";
import { dateOf, instantAt } from "../domain/time/zone.js";
import { saleOfOneCut } from "../reader/testing/saleOfOneCut.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

journey(
  "a sheet steps aside for a booking opened from its alert, and keeps what was typed",
  async ({ server, open }) => {
    const salon = await server.createSalon();
    const { owner, business, service } = salon;
    const { id: saleId } = await owner.change("sale.save", saleOfOneCut(salon));
    const app = await open({ as: owner });
    await app.control("Notifications").waitFor();
    await app.goTo(`Checkout?saleId=${saleId}`);
    await app.tap("Cash");
    await app.type("Cash handed over", "70");

    const start = toIso(instantAt(addDays(dateOf(Date.now(), business.timeZone), 1), 600, business.timeZone));
    const booking = { id: newId(), serviceId: service.id, start, name: "Gus", source: "social" };
    await server.request("POST", `/public/businesses/${business.id}/bookings`, booking);
    await app.page.getByRole("button", { name: "View", exact: true }).click();
    await app.tap("Accept");
    await app.tap("Back");
    assert.equal(await app.page.getByLabel("Cash handed over").inputValue(), "70");
  },
);
