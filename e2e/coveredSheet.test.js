import assert from "node:assert/strict";

import { addDays } from "../domain/time/dates.js";
import { toIso } from "../domain/time/units.js";
import { dateOf, instantAt } from "../domain/time/zone.js";
import { bookTomorrow } from "../server/testing/checkoutFixtures.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

async function openCheckout({ server, open }) {
  const salon = await server.createSalon();
  const { owner, business, service } = salon;
  await owner.change("service.save", { id: newId(), name: "Colour", durationMin: 90, priceCents: 9500 });
  const visit = await bookTomorrow(salon);
  const app = await open({ as: owner });
  await app.control("Notifications").waitFor();
  await app.goTo(`Checkout?appointmentId=${visit.id}`);

  async function acceptBookingFromAlert() {
    const start = toIso(instantAt(addDays(dateOf(Date.now(), business.timeZone), 2), 600, business.timeZone));
    const booking = { id: newId(), serviceId: service.id, start, name: "Gus", source: "social" };
    await server.request("POST", `/public/businesses/${business.id}/bookings`, booking);
    await app.page.getByRole("button", { name: "View", exact: true }).click();
    await app.tap("Accept");
    await app.tap("Back");
  }
  return { app, acceptBookingFromAlert };
}

journey("a sheet steps aside for a booking opened from its alert, and keeps what was typed", async (tools) => {
  const { app, acceptBookingFromAlert } = await openCheckout(tools);
  await app.tap("Cash");
  await app.type("Cash handed over", "70");
  await acceptBookingFromAlert();
  assert.equal(await app.page.getByLabel("Cash handed over").inputValue(), "70");
});

journey("a sheet opened from a sheet steps aside with it", async (tools) => {
  const { app, acceptBookingFromAlert } = await openCheckout(tools);
  await app.tap("Cut");
  await app.tap("Service");
  await app.page.getByRole("dialog", { name: "Service" }).waitFor();
  await acceptBookingFromAlert();
  await app.page.getByRole("dialog", { name: "Service" }).waitFor();
});
