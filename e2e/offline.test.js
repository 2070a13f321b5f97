import assert from "node:assert/strict";

import { addShampoo, bookTomorrow } from "../server/testing/checkoutFixtures.js";
import { drive } from "./support/drive.js";
import { journey } from "./support/journey.js";
import { controlLink } from "./support/link.js";
import { signInAs } from "./support/steps.js";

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
    for (const name of ["Check out", "No, check out now", "Cash", "Take $54.00"]) await app.tap(name);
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

/** Runs in the page: spoils every stored shard of the cache. */
async function damageCache() {
  const opened = await new Promise((resolve) => (indexedDB.open("salon").onsuccess = resolve));
  const transaction = opened.target.result.transaction("rows", "readwrite");
  transaction.objectStore("rows").openCursor().onsuccess = ({ target: { result: cursor } }) => {
    if (cursor?.key.includes("/cache/")) cursor.update("damaged");
    cursor?.continue();
  };
  await new Promise((resolve) => (transaction.oncomplete = resolve));
}

journey("a queue outlives a damaged cache, an ended session and another user's visit", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  const stranger = (await server.createSalon({ name: "Other Salon" })).owner;
  const app = await open({ as: owner });
  await app.see("No appointments");
  const link = await controlLink(app.page.context());
  link.down = true;
  await addClient(app, server, "Kim Lee");
  await app.page.evaluate(damageCache);
  await owner.post("/auth/sign-out");

  link.down = false;
  await app.page.goto(server.url);
  await signInAs(app, server, stranger.user.email);
  await app.see("Other Salon");
  await app.tap("Clients");
  await app.see("No clients yet");
  await app.tap("More");
  await app.tap("Sign out");

  await signInAs(app, server, owner.user.email);
  await app.tap("Clients");
  await app.see("Kim Lee");
  assert.deepEqual(await clientNames(await server.signIn(owner.user.email)), ["Kim Lee"]);
  assert.deepEqual(await clientNames(await server.signIn(stranger.user.email)), []);
});

journey("a full disk refuses a save, and keeps what was typed", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  const app = await open({ as: owner, path: "/app/ClientForm" });
  await app.type("Name", "Kim Lee");
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full.", "QuotaExceededError");
    };
  });
  await app.tap("Save client");
  await app.see("This could not be saved on the phone");
  assert.equal(await app.field("Name").inputValue(), "Kim Lee");
  assert.deepEqual(await clientNames(owner), []);
});

journey("a desk tablet reloads with no server, and an update keeps its cart and queue", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  const app = await open({ as: owner, serviceWorkers: "allow" });
  await app.control("Notifications").waitFor();
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);

  const bundle = await app.page.locator("script[src]").getAttribute("src");
  const { headers } = await server.request("HEAD", bundle, undefined, { decompress: false });
  assert.equal(headers["content-encoding"], "br");
  assert.match(headers["cache-control"], /immutable/);
  const devTools = await app.page.context().newCDPSession(app.page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  assert.deepEqual([errors, JSON.parse(data).display], [[], "standalone"]);

  await server.stop();
  await addClient(app, server, "Kim Lee");
  await app.page.goto(`${server.url}/app/Checkout`);
  await app.tap("Add Cut");
  await app.see("$54.00");

  // Another address for the worker stands in for a new release.
  const link = await controlLink(app.page.context());
  link.down = true;
  await server.start();
  await app.page.evaluate(() => navigator.serviceWorker.register("/service-worker.js?next").then(() => {}));
  await app.see("A new version is ready");
  await Promise.all([app.page.waitForEvent("load"), app.text("Reload").click()]);
  await app.see("$54.00");
  assert.deepEqual(await clientNames(owner), []);

  link.down = false;
  await app.page.reload();
  while (!(await clientNames(owner)).length) await app.page.waitForTimeout(100);
  assert.deepEqual(await clientNames(owner), ["Kim Lee"]);
  await app.page.goto(`${server.url}/marketplace`);
  assert.equal(await app.page.locator("#root").count(), 0);
});
