import { Share } from "react-native";

import { addDays } from "../../domain/time/dates.js";
import { toIso } from "../../domain/time/units.js";
import { dateOf, instantAt } from "../../domain/time/zone.js";
import { newId } from "../../server/testing/testClient.js";
import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

const server = serverForThisFile();

test("a channel's link is shared, and a booking made through it is accepted from the alert", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const { owner, business, service } = await server.createSalon();
  const app = await openApp({ as: owner });
  await app.tap("More");
  await app.tap("Web presence");
  await app.tap("Share link: Social");
  expect(share).toHaveBeenCalledWith({ message: `${server.url}/book/${business.id}?source=social` });

  const tomorrow = addDays(dateOf(Date.now(), business.timeZone), 1);
  const start = toIso(instantAt(tomorrow, 10 * 60, business.timeZone));
  const booking = { id: newId(), serviceId: service.id, start, name: "Gus Tanaka", source: "social" };
  await server.request("POST", `/public/businesses/${business.id}/bookings`, booking);
  await app.tap("Accept");
  await app.see("Last booking received");
  await app.phone.sync();
  expect((await owner.record("appointments", booking.id)).status).toBe("confirmed");
});
