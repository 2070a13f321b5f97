import assert from "node:assert/strict";

import { addShampoo, bookTomorrow } from "../server/testing/checkoutFixtures.js";
import { drive } from "./support/drive.js";
import { journey } from "./support/journey.js";
import { controlLink } from "./support/link.js";

async function addClient(app, server, name) {
  await app.page.goto(`${server.url}/app/Clients`);
  await app.tap("New client");
  await app.type("Name", name);
  await app.tap("Save client");
  await app.seeNo("Save client");
}

const clientNames = async (owner) => (await owner.records("clients")).map(({ name }) => name).sort();

journey(
  "offline, the app opens, reads, edits, books and sells, and it all lands afterwards",
  async ({ server, open }) => {
    const salon = await server.createSalon();
    const { owner } = salon;
    const visit = await bookTomorrow(salon, { clientId: (await salon.addClient()).id });
    await addShampoo(salon);
    const app = await open({ as: owner, path: "/app/Clients" });
    await app.see("Jo Walker");
    const link = await controlLink(app.page.context());
    const goTo = (path) => app.page.goto(`${server.url}/app/${path}`);

    link.down = true;
    await goTo("Inventory");
    await app.see("Shampoo");
    await app.see("Offline");
    await addClient(app, server, "Kim Lee");

    await goTo(`NewAppointment?staffId=${owner.user.staffId}&start=2031-01-06T15:00:00.000Z`);
    for (const name of ["Kim Lee", "Cut", "Save appointment"]) await app.tap(name);
    await app.seeNo("Save appointment");
    await goTo(`Appointment?id=${visit.id}`);
    for (const name of ["Check out", "Cash", "Take $54.00"]) await app.tap(name);
    await app.see("Book the next visit");

    await goTo("Schedule?date=2031-01-06");
    await app.see("Kim L");
    await app.see("4 changes saved on this phone");
    await app.screenshot("offline");
    assert.deepEqual(await owner.records("sales"), []);

    link.down = false;
    await app.page.reload();
    while (!(await owner.records("payments")).length) await app.page.waitForTimeout(100);
    assert.deepEqual(await clientNames(owner), ["Jo Walker", "Kim Lee"]);
    assert.deepEqual((await owner.records("appointments")).map(({ status }) => status).sort(), [
      "completed",
      "confirmed",
    ]);
    assert.deepEqual(
      (await owner.records("sales")).map(({ status }) => status),
      ["paid"],
    );
  },
);

journey("two tabs keep each other's queued changes", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  const first = await open({ as: owner });
  await first.see("No appointments");
  const link = await controlLink(first.page.context());
  link.down = true;
  const second = drive(await first.page.context().newPage());

  await addClient(first, server, "From the first");
  await addClient(second, server, "From the second");
  await second.page.close();
  link.down = false;
  await first.page.reload();
  while ((await clientNames(owner)).length < 2) await first.page.waitForTimeout(100);
  assert.deepEqual(await clientNames(owner), ["From the first", "From the second"]);
});
