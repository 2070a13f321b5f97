import assert from "node:assert/strict";

import { toIso } from "../domain/time/units.js";
import { addManyClients } from "../server/testing/busySalon.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";
import { signInAs } from "./support/steps.js";

journey("a new phone shows today and its progress at once, and resumes after a restart", async ({ server, open }) => {
  // A zone where it is about noon, so that today does not end during the test.
  const ahead = 12 - new Date().getUTCHours();
  const timeZone = `Etc/GMT${ahead > 0 ? "-" : "+"}${Math.abs(ahead)}`;
  const { owner, service, addClient } = await server.createSalon({ timeZone });
  const book = async (name, minutes) =>
    owner.change("appointment.book", {
      id: newId(),
      clientId: (await addClient({ name })).id,
      serviceId: service.id,
      staffId: owner.user.staffId,
      start: toIso(Date.now() + minutes * 60_000),
    });
  await addManyClients(owner, 2200);
  // Written last, so that it is on the sync's last page.
  await book("Dana Okafor", 30);

  const app = await open();
  const cursors = [];
  const held = [];
  let holding = true;
  await app.page.route(/\/sync\?/, (route) => {
    const since = Number(new URL(route.request().url()).searchParams.get("since"));
    cursors.push(since);
    return since && holding ? held.push(route) : route.fallback();
  });
  await signInAs(app, server, owner.user.email);
  await app.see("Dana Okafor");
  await app.see("Cut with Ana");
  // Nine tenths have come, of a total that the server estimates.
  await app.see(/\b[5-9]\d%/);
  await book("Eli Novak", 120);
  await app.see("Eli Novak");
  assert.equal(await app.page.getByRole("button").count(), 0);
  await app.screenshot("first sync");

  await app.page.route(/\/(sync|config)\b/, (route) => (holding ? route.abort() : route.fallback()));
  await held[0].abort();
  await app.see("Connection needed");
  await app.screenshot("first sync offline");
  await app.see("Dana Okafor");
  await app.page.reload();
  await app.see("Try again");
  holding = false;
  await app.page.reload();
  await app.tap("Clients");
  await app.see("Client 0");
  assert.deepEqual(
    cursors.filter((since) => since === 0),
    [0],
  );
});
