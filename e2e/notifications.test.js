import assert from "node:assert/strict";

import { addDays } from "../domain/time/dates.js";
import { toIso } from "../domain/time/units.js";
import { dateOf, instantAt } from "../domain/time/zone.js";
import { addShampoo } from "../server/testing/checkoutFixtures.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";
import { linkSentTo } from "./support/steps.js";

journey(
  "a burst of bookings is one alert, and each kind of notification opens its record",
  async ({ server, open }) => {
    const { owner, business, service, addStaff } = await server.createSalon();
    const app = await open({ as: owner });
    await app.see("No appointments");

    const tomorrow = addDays(dateOf(Date.now(), business.timeZone), 1);
    const ids = [];
    for (const name of ["Gus", "Hana", "Ivo", "Jo"]) {
      const start = toIso(instantAt(tomorrow, (10 + ids.length) * 60, business.timeZone));
      const email = `${name.toLowerCase()}@example.com`;
      const booking = { id: newId(), serviceId: service.id, start, name, email, source: "search" };
      await server.request("POST", `/public/businesses/${business.id}/bookings`, booking);
      ids.push(booking.id);
    }
    await app.see("4 new booking requests");
    await app.see("Jo · Cut with Ana");
    assert.equal(await app.control("Accept").count(), 0);
    await app.screenshot("booking burst");
    await app.tap("See all requests");
    await app.see("Pending requests");
    await app.tap("Back");

    const home = await linkSentTo(server, "gus@example.com");
    await server.request("POST", `${home}/cancel/${ids[0]}`, new URLSearchParams());
    const reply = new FormData();
    reply.set("id", newId());
    reply.set("text", "Sorry, I am away.");
    await server.request("POST", `${home}/messages`, reply);

    // Cash taken at a price that is not the shop's needs review, and sells the shampoo down to its threshold.
    const ben = await addStaff();
    const shampoo = await addShampoo({ owner }, { stock: 2 });
    const lines = [{ id: newId(), kind: "product", refId: shampoo.id, qty: 1, unitCents: 100, taxable: true }];
    const sale = await ben.change("sale.save", {
      id: newId(),
      staffId: ben.user.staffId,
      taxRatePct: 8,
      lines,
      alreadyTaken: true,
    });
    const cash = { method: "cash", amountCents: 108, status: "succeeded", alreadyTaken: true };
    await ben.change("payment.record", { id: newId(), saleId: sale.id, ...cash });

    await app.tap("Notifications, 8 new");
    await app.screenshot("notifications");
    for (const [row, words] of [
      ["New booking, Hana", "Requested"],
      ["Cancelled, Gus", /^Reason:/],
      ["Message, Gus", /^Sorry, I am away.$/],
      ["Low stock, Shampoo", "Low · 1 left"],
      ["Sale to review", "$1.08"],
    ]) {
      await app.tap(row);
      await app.page.waitForURL((url) => url.pathname !== "/app/Notifications");
      await app.see(words);
      await app.tap("Back");
      await app.page.waitForURL("**/app/Notifications");
    }
    await app.tap("Back");
    await app.tap("Notifications, 3 new");
    await app.tap("Mark all read");
    await app.seeNo("Mark all read");
  },
);
