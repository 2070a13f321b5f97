import assert from "node:assert/strict";

import { DAY, toIso } from "../domain/time/units.js";
import { cameraPhoto } from "../server/testing/photos.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";
import { chooseFromLibrary, seePhoto } from "./support/photoSteps.js";
import { linkSentTo } from "./support/steps.js";

journey(
  "acceptance 3, a marketplace booking drops onto Schedule, and its client can cancel it",
  async ({ server, open }) => {
    const { owner } = await server.createSalon({ name: "Violet Studio" });
    await owner.change("business.save", { address: "12 Orchard Street, New York" });
    await owner.change("profile.save", { description: "A small, calm studio for cuts, curls and colour." });
    await owner.change("staff.save", { id: newId(), name: "Ben" });
    const app = await open({ as: owner });
    await app.see("No appointments");

    const visitor = await open({ path: "/marketplace", viewport: { width: 360, height: 844 } });
    await visitor.type("Salon or service", "violet");
    await visitor.tap("Search");
    await visitor.screenshot("outside marketplace");
    await visitor.tap("Violet Studio");
    await visitor.screenshot("outside business");
    await visitor.tap("Book Cut");
    await visitor.tap("Later week");
    await visitor.page.waitForLoadState();
    await visitor.type("Your name", "Gus Tanaka");
    await visitor.tap("Later week");
    await visitor.tap("10:00 am");
    await visitor.screenshot("outside time");
    await visitor.type("Email", "gus@example.com");
    await visitor.tap("Request this time");

    await app.see("Gus Tanaka · Cut with Ana");
    await app.see("Pending 1");
    await app.control("Notifications, 1 new").waitFor();
    await app.screenshot("outside alert");
    await app.tap("Accept");
    await app.seeNo("Pending 1");
    await visitor.see("Request sent");
    await visitor.screenshot("outside requested");
    assert.equal((await owner.records("appointments"))[0].source, "marketplace");

    await visitor.page.goto(server.url + (await linkSentTo(server, "gus@example.com")));
    await visitor.see("Cut with Ana · $50.00");
    await visitor.screenshot("outside client");
    await visitor.tap("Messages");
    await visitor.screenshot("outside messages");
    await visitor.page.goBack();
    await visitor.tap("Cancel");
    await visitor.tap("Cancel appointment");
    await visitor.see("Your appointment is cancelled.");
    await app.control("Notifications, 2 new").waitFor();
  },
);

journey("the owner sends a campaign, and answers the review of a client who got it", async ({ server, open }) => {
  const { owner, business, service, addClient } = await server.createSalon();
  const jo = await addClient({ email: "jo@example.com", marketingOptIn: true, tags: ["VIP"] });
  await addClient({ name: "Sam Lee", email: "sam@example.com", marketingOptIn: true });
  const visit = { id: newId(), clientId: jo.id, serviceId: service.id, staffId: business.ownerStaffId };
  await owner.change("appointment.book", { ...visit, start: toIso(Date.now() - 90 * DAY) });
  await owner.change("appointment.setStatus", { id: visit.id, status: "completed" });

  const app = await open({ as: owner, path: "/app/Marketing", permissions: ["clipboard-read", "clipboard-write"] });
  await app.tap("New campaign");
  await app.see("Reaches 2 clients");
  await app.tap("Last visit");
  await app.see("Reaches 1 client");
  await app.type("Name", "We miss you");
  await app.type("Message", "Come back this month for 10% off.");
  await app.tap("Later");
  await app.screenshot("outside campaign editor");
  await app.tap("Schedule");
  await app.see("Scheduled");
  await app.tap("We miss you");
  await app.tap("Now");
  await app.tap("Send now");
  await app.see("Send to 1 client now?");
  await app.tap("Send");
  await app.see("Saved locally");
  await app.screenshot("outside marketing");
  await app.tap("We miss you");
  await app.screenshot("outside campaign report");
  await app.tap("Back");
  await app.tap("Emails and texts");
  await app.see(jo.email);
  await app.screenshot("outside send log");

  const client = await open({ path: await linkSentTo(server, jo.email) });
  await client.tap("Unsubscribe");
  await client.tap("Leave a review");
  await client.tap("4 stars");
  await client.type("Your review", "Lovely <b>cut</b>");
  await client.screenshot("outside review form");
  await client.tap("Publish review");

  await app.page.goto(`${server.url}/app/Presence`);
  await app.tap("Your website");
  await app.see("Off. The link takes no bookings.");
  await app.tap("Copy link: Social");
  const copied = await app.page.evaluate(() => navigator.clipboard.readText());
  await app.screenshot("outside presence");
  await app.tap("Profile");
  await app.tap("Cut");
  await app.tap("Back");
  await app.tap("Discard");
  await app.tap("Profile");
  assert.equal(await app.control("Cut").getAttribute("aria-checked"), "true");
  await app.type("Description", "Cuts and colour.");
  await app.tap("Add photo");
  await chooseFromLibrary(app, await cameraPhoto());
  await seePhoto(app, "Photo 1");
  await app.screenshot("outside profile");
  await app.tap("Save");
  await app.tap("Reviews");
  await app.see("Lovely <b>cut</b>");
  await app.tap("Reply");
  await app.type("Your reply", "Thank you, Jo.");
  await app.tap("Save reply");
  await app.see("Edit reply");
  await app.screenshot("outside reviews");

  assert.match(copied, /source=social$/);
  await client.page.goto(copied);
  for (const words of ["Cuts and colour.", "Lovely <b>cut</b>", "Thank you, Jo."]) await client.see(words);
  await client.page.locator(".photos img").evaluate((image) => image.decode());
  await client.screenshot("outside business reviewed");
});
