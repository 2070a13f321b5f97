import { toIso } from "../../domain/time/units.js";
import { dateOf, instantAt } from "../../domain/time/zone.js";
import { newId } from "../../server/testing/testClient.js";
import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

const server = serverForThisFile();

test("the day is out of reach behind the week, and returns with what was booked meanwhile", async () => {
  const { owner, business, service, addClient } = await server.createSalon();
  const { timeZone, ownerStaffId: staffId } = business;
  const { id: clientId } = await addClient();
  const app = await openApp({ as: owner });
  const columns = () => app.screen.queryAllByRole("button", { name: /^Book with/ });
  await app.control("Book with Ana");

  await app.tap("Week");
  expect(columns()).toHaveLength(7);
  const start = toIso(instantAt(dateOf(Date.now(), timeZone), 600, timeZone));
  await owner.change("appointment.book", { id: newId(), clientId, serviceId: service.id, staffId, start });
  await app.control("Jo Walker");

  await app.tap("Day");
  expect(columns()).toHaveLength(1);
  expect(app.screen.getAllByRole("button", { name: /^Jo Walker/ })).toHaveLength(1);
  await app.phone.close();
});
