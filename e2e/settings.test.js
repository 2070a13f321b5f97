import assert from "node:assert/strict";

import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

async function synced(read, expected) {
  const matches = async () => JSON.stringify(await read()) === JSON.stringify(expected);
  for (let tries = 0; tries < 100 && !(await matches()); tries += 1) await new Promise((done) => setTimeout(done, 100));
  assert.deepEqual(await read(), expected);
}

journey("the owner edits the business, a service and the team, and sends feedback", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  const app = await open({ as: owner, path: "/app/More" });
  await app.see("Takings");
  await app.screenshot("more");
  await app.tap("Settings");
  await app.screenshot("settings");

  await app.tap("Business details");
  await app.type("Business name", "Ana's Studio");
  await app.tap("Country");
  await app.type("Search", "canada");
  await app.tap("Canada");
  await app.screenshot("settings-business");
  await app.tap("Save");
  await app.tap("Opening hours");
  await app.tap("Sunday");
  await app.tap("Open");
  await app.tap("Done");
  await app.tap("Save");
  await app.see("Mon, Tue, Wed, Thu, Fri, Sat");

  await app.tap("Services");
  await app.tap("New service");
  await app.type("Service name", "Colour");
  await app.type("Price", "95");
  await app.type("Gap starts after", "30");
  await app.type("Gap lasts", "40");
  await app.type("Clean-up time", "10");
  await app.tap("Save");
  await app.see("The gap must start after the service begins and end within it.");
  await app.screenshot("settings-service");
  await app.type("Duration", "90");
  await app.tap("Save");
  await app.see("1 h 30 min · 40 min gap · 10 min clean-up");
  await app.screenshot("settings-services");
  await app.tap("Back");

  await app.tap("Staff");
  await app.tap("New staff member");
  await app.type("Name", "Ben");
  await app.type("Email", "ben@example.com");
  await app.type("Commission", "40");
  await app.screenshot("settings-staff");
  await app.tap("Works the opening hours");
  await app.tap("Monday");
  await app.tap("Add a break");
  await app.tap("Done");
  await app.tap("Performs every service");
  await app.tap("Colour");
  await app.tap("Save and invite");
  await app.see("Invited");
  await app.screenshot("settings-team");
  await synced(async () => {
    const ben = (await owner.records("staff")).find(({ name }) => name === "Ben");
    const invitation = server.outbox().find(({ to }) => to === "ben@example.com");
    return [ben?.commissionPct, ben?.hours.mon.length, ben?.serviceIds.length, invitation?.subject];
  }, [40, 2, 1, "Join Ana's Studio"]);
  assert.equal((await owner.records("businesses"))[0].country, "CA");

  await app.tap("Back");
  await app.tap("Leave this business");
  await app.tap(/^Leave$/);
  await app.see("A business needs an owner.");
  await app.tap("Back");
  await app.tap("Request a demo");
  await app.type("When suits you?", "Mondays");
  await app.screenshot("settings-demo");
  await app.tap("Save");
  await app.see("It is saved on your server.");
  await app.tap("Questions and feedback");
  await app.tap("Save");
  await app.see("A message is required.");
  await app.type("Your message", "More colours, please");
  await app.tap("Save");
  await app.seeNo("Your message");
});

journey("staff are offered no edit of tax, prices or compensation, and can leave", async ({ server, open }) => {
  const { owner, addStaff } = await server.createSalon();
  await owner.change("product.save", { id: newId(), name: "Shampoo", priceCents: 2000, costCents: 900 });
  const ben = await addStaff();
  const app = await open({ as: ben, path: "/app/Tax" });
  const offers = (name) => app.control(name).count();
  await app.see("You have joined");
  await app.tap("Continue");
  await app.see("This is for the owner");
  await app.tap("Back");

  await app.tap("More");
  await app.tap("Inventory");
  await app.tap("Shampoo");
  await app.see("Price, set by the owner");
  assert.equal((await app.field("Price").count()) + (await app.field("Cost").count()), 0);
  await app.tap("Back");
  await app.tap("Back");
  await app.see("Takings");
  assert.deepEqual([await offers("Analytics"), await offers("Coupons"), await offers("Sales")], [0, 0, 1]);

  await app.tap("Settings");
  await app.see("8%");
  assert.equal(await offers("Sales tax"), 0);
  await app.tap("Services");
  await app.see("$50.00");
  assert.deepEqual([await offers("Cut"), await offers("New service")], [0, 0]);
  await app.tap("Back");
  await app.tap("Staff");
  await app.see("40% commission");
  assert.equal(await app.text("commission").count(), 1);
  assert.deepEqual([await offers("Ben"), await offers("Ana"), await offers("New staff member")], [0, 0, 0]);
  await app.tap("Back");

  await app.tap("Leave this business");
  await app.tap("Leave");
  await app.see("Your salon, in one hand");
  assert.equal((await owner.record("staff", ben.user.staffId)).active, false);
});

journey("an owner demoted while offline edits the tax, and sees it refused and reverted", async ({ server, open }) => {
  const { owner, addStaff } = await server.createSalon();
  const partner = await addStaff({ role: "owner" });
  const app = await open({ as: owner, path: "/app/More" });
  await app.see("Takings");
  await server.stop();
  await app.page.context().setOffline(true);
  await app.see("Offline");
  await server.start();
  await partner.change("staff.save", { id: owner.user.staffId, role: "staff" });

  await app.tap("Settings");
  await app.tap("Sales tax");
  await app.type("Tax rate", "12.5");
  await app.tap("Save");
  await app.see("12.5%");
  await app.tap("Back");
  await app.tap("Sign out");
  await app.see("1 change not sent yet");
  await app.screenshot("sign-out-warning");
  await app.tap("Stay signed in");
  await app.tap("Settings");

  await app.page.context().setOffline(false);
  await app.see("Needs attention: 1 change not saved");
  await app.see(/^8%$/);
  await app.tap("Needs attention");
  await app.see("Only the owner can change the business's details and tax.");
  assert.equal((await partner.records("businesses"))[0].taxRatePct, 8);
});

journey("a passkey is added, signs in, and is removed", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  const app = await open({ as: owner, path: "/app/Passkeys" });
  const devtools = await app.page.context().newCDPSession(app.page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });

  await app.see("No passkeys yet");
  await app.tap("Add a passkey");
  await app.see("Not used yet");
  await app.tap("Add a passkey");
  await app.see("This device already has a passkey");
  await app.screenshot("passkeys");
  await app.tap("Back");
  await app.tap("More");
  await app.tap("Sign out");
  await app.screenshot("sign-in-passkey");
  await app.tap("Use a passkey");

  await app.tap("More");
  await app.tap("Settings");
  await app.tap("Passkeys");
  await app.see("Last used");
  await app.tap("Remove Browser");
  await app.see("Remove this passkey?");
  await app.tap("Remove");
  await app.see("No passkeys yet");
  await app.tap("Back");
  await app.tap("Back");
  await app.tap("Sign out");
  await app.tap("Use a passkey");
  await app.see("That passkey was not accepted.");
});

journey("each area in More opens, and what a team needs appears with the team", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  const app = await open({ as: owner, path: "/app/More" });
  const areas =
    "Sales,Till,Earnings,Services,Packages,Coupons,Marketing,Web presence,Calendar sync,Card reader,Needs attention";
  for (const area of areas.split(",")) {
    await app.tap(area);
    await app.page.waitForURL((url) => url.pathname !== "/app/More");
    await app.tap("Back");
    await app.page.waitForURL("**/app/More");
  }

  const forTeams = ["Team hours", "Waitlist"];
  for (const area of forTeams) await app.seeNo(area);
  await owner.change("staff.save", { id: newId(), name: "Ben" });
  for (const area of forTeams) await app.see(area);
});
