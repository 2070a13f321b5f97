import assert from "node:assert/strict";

import { DAY, toIso } from "../domain/time/units.js";
import { cameraPhoto } from "../server/testing/photos.js";
import { sellForCash } from "../server/testing/sellForCash.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";
import { chooseFromLibrary, seePhoto } from "./support/photoSteps.js";

journey(
  "acceptance 11, a client without sales is deleted, and one with sales is archived",
  async ({ server, open }) => {
    const { owner, service, addClient } = await server.createSalon();
    const jo = await addClient();
    const zoe = await addClient({ name: "Zoë Featherstonehaugh-Cholmondeley", phone: "212 555 0100", tags: ["VIP"] });
    const book = (client, days) =>
      owner.change("appointment.book", {
        id: newId(),
        clientId: client.id,
        serviceId: service.id,
        staffId: owner.user.staffId,
        start: toIso(Date.now() + days * DAY),
      });
    await book(jo, 2);
    await owner.change("appointment.setStatus", { id: (await book(zoe, -200)).id, status: "completed" });
    await sellForCash(owner, [{ refId: service.id, unitCents: 5000 }], { clientId: zoe.id });

    const app = await open({ as: owner, path: "/app/Clients", viewport: { width: 360, height: 740 } });
    await app.see("Jo Walker");
    await app.screenshot("clients list");
    await app.tap("Jo Walker");
    await app.tap("Delete client");
    await app.see("This cancels 1 upcoming appointment.");
    await app.tap("Delete");
    await app.type("Search by name or phone", "");
    await app.seeNo("Jo Walker");

    await app.type("Search by name or phone", "nobody");
    await app.see("No client matches");
    await app.type("Search by name or phone", "555-0100");
    await app.tap("Zoë");
    await app.see("$54.00");
    await app.screenshot("clients detail");
    // This visit is too old to be on the phone.
    await app.see("Completed");
    assert.equal(await app.control("Delete client").count(), 0);
    await app.tap("Archive client");
    await app.screenshot("clients archive");
    await app.tap("Archive");
    await app.see("No client matches");
    await app.tap("Archived");
    await app.tap("Zoë");
    await app.control("Restore client").waitFor();
  },
);

journey("a client is added, edited, and given a custom price and a photo", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  const app = await open({ as: owner, path: "/app/Clients" });
  await app.tap("Add a client");
  await app.type("Name", "Rosa Álvarez");
  await app.type("Phone", "555");
  await app.type("Tags", "VIP, colour");
  await app.tap("Save client");
  await app.see("Enter a full phone number");
  await app.screenshot("clients form");
  await app.type("Phone", "212.555.0101");
  await app.tap("Save client");
  await app.see("No marketing");

  await app.tap("Edit client");
  await app.type("Notes", "Allergic to PPD.");
  await app.tap("Agrees to marketing");
  await app.type("Remind to rebook after", "42");
  await app.tap("Save client");
  await app.see("Due to rebook 42 days after a visit");

  await app.tap("Set a custom price");
  await app.type("Cut", "40");
  await app.screenshot("clients prices");
  await app.tap("Save prices");
  await app.see("$40.00");

  await app.tap("Add photo");
  await chooseFromLibrary(app, Buffer.from("not a picture"));
  await app.see("That file is not an image");
  const uploaded = app.page.waitForResponse((response) => response.request().postData()?.includes("client.addPhoto"));
  await chooseFromLibrary(app, await cameraPhoto());
  await uploaded;
  const [saved] = await owner.records("clients");
  assert.deepEqual([saved.phone, saved.tags, saved.marketingOptIn], ["+12125550101", ["VIP", "colour"], true]);
  assert.equal((await owner.records("clientPrices"))[0].priceCents, 4000);

  const other = await open({ as: owner, path: `/app/Client?id=${saved.id}` });
  await seePhoto(other, "Photo 1");
  await other.screenshot("clients photos");
  await other.tap("Open photo 1");
  await other.screenshot("clients photo");
  await other.tap("Remove photo");
  await other.tap("Remove");
  await app.control("Open photo 1").waitFor({ state: "detached" });
});

journey(
  "a late invitation is taken up, a duplicate merged and erased, and the member let go",
  async ({ server, open }) => {
    const { owner, business, service, addClient } = await server.createSalon();
    const jo = await addClient({ email: "jo@example.com", notes: "Likes tea" });
    await sellForCash(owner, [{ refId: service.id, unitCents: 5000 }], { clientId: jo.id });
    const partner = (await server.createSalon({ name: "Started by mistake" })).owner;
    const place = await owner.change("staff.save", {
      id: newId(),
      name: "Bea",
      email: partner.user.email,
      role: "owner",
    });

    const app = await open({ as: partner, path: "/app/Settings" });
    await app.tap(business.name);
    await app.screenshot("clients give up");
    await app.tap("Give up and join");
    await app.control(`Business details ${business.name}`).waitFor();

    await app.goTo("ClientForm");
    await app.type("Name", "Jo");
    await app.type("Phone", "011 44 20 7946 0958 x12");
    await app.type("Email", "Jo@example.com");
    await app.see("Already a client?");
    await app.screenshot("clients already");
    await app.tap("Save client");
    await app.tap("Possible duplicate of Jo Walker");
    await app.see("After merging");
    await app.screenshot("clients merge");
    await app.tap("Merge clients");
    await app.tap("Merge");
    for (const words of ["Clients merged", "Likes tea", "+44 20 7946 0958 ext. 12"]) await app.see(words);

    await app.tap("Erase personal data");
    await app.screenshot("clients erase");
    await app.tap("Erase for good");
    await app.see("Client erased");
    assert.deepEqual([await owner.records("clients"), (await owner.records("sales"))[0].clientName], [[], null]);

    await owner.change("staff.save", { id: place.id, active: false });
    await app.see(`You are no longer on the team at ${business.name}`);
    await app.screenshot("clients farewell");
  },
);
