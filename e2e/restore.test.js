import assert from "node:assert/strict";

import { HOUR, toMs } from "../domain/time/units.js";
import { backUpInMemory } from "../server/testing/backUpInMemory.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

let offset = toMs("2027-06-01T12:00:00Z") - Date.now();

journey(
  "after a restore an owner sees the clash, releases and stops a held campaign, and declines all requests",
  async ({ server, open }) => {
    const { owner, business, service, addClient } = await server.createSalon();
    for (const name of ["ann", "bo", "cy"])
      await addClient({ name, email: `${name}@example.com`, marketingOptIn: true });
    const offer = { id: newId(), name: "June offer", channel: "email", audience: { type: "all" }, body: "10% off" };
    await owner.post("/campaigns", { ...offer, sendAt: "2027-06-01T13:00:00Z" });
    const restore = await backUpInMemory(server);
    const slot = { serviceId: service.id, start: "2027-06-04T15:00:00Z", source: "web" };
    const request = (name) =>
      server.request("POST", `/public/businesses/${business.id}/bookings`, { ...slot, id: newId(), name });
    await request("Ivo");

    const app = await open({ as: owner, path: "/app/Settings" });
    const visit = (screen) => app.page.goto(`${server.url}/app/${screen}`);
    await app.see("None yet");
    await app.screenshot("last backup");
    await app.page.goto("about:blank");
    offset += 2 * HOUR;
    await restore();
    await request("Jo");
    await visit("ToMove");
    await app.see("clashes with another appointment");

    const { transport } = server.services;
    const { send } = transport;
    let resumeMail;
    const mailResumes = new Promise((resolve) => (resumeMail = resolve));
    transport.send = (message) => mailResumes.then(() => send(message));
    try {
      await visit("SendLog");
      await app.tap("Send them");
      await app.see("Sending them now");
      await visit("Marketing");
      await app.page.getByText("Sending", { exact: true }).click();
      await app.tap("Stop sending");
      await app.tap("Stop campaign");
      await app.see("Stopped");
    } finally {
      resumeMail();
    }

    await visit("Requests");
    await app.tap("Decline all");
    await app.tap("Decline 2 requests");
    await app.see("No requests waiting");
    assert.equal((await owner.record("campaigns", offer.id)).results.skipped, 2);
  },
  { now: () => Date.now() + offset },
);
