import assert from "node:assert/strict";

import { journey } from "./support/journey.js";
import { enlargeText } from "./support/largeText.js";
import { faultsOn } from "./support/screenFaults.js";
import { signInAs } from "./support/steps.js";

journey(
  "acceptance 1, empty start: a new merchant signs in, sets up and sees the empty schedule",
  async ({ server, open }) => {
    const app = await open();
    await enlargeText(app);
    const inspect = async (name) => assert.deepEqual(await faultsOn(app, name, { widths: [360] }), []);
    await app.type("Email", " Ana@Example.com ");
    await inspect("sign-in");
    await app.tap("Email me a code");
    await app.see("Enter your code");
    const code = server.lastCodeFor("ana@example.com");
    await app.type("Sign-in code", code === "000000" ? "111111" : "000000");
    await app.see("That code is not right");
    await inspect("sign-in-code");
    assert.equal(await app.field("Sign-in code").inputValue(), "");
    await app.type("Sign-in code", code);

    await app.type("Business name", "Ana's Studio");
    await app.tap("Continue");
    await app.see("Your name is required.");
    await app.type("Your name", "Ana");
    await app.type("Sales tax", "8,875");
    await inspect("setup-business");
    await app.tap("Continue");

    await app.tap("Saturday");
    await app.tap("Add a break");
    await inspect("setup-hours");
    await app.tap("Done");
    await app.tap("Continue");

    await app.type("Service name", "Cut and style");
    await app.type("Price", "12.3.4");
    await app.tap("Continue");
    await app.see("Enter an amount such as 12.50.");
    await inspect("setup-service");
    await app.tap("Back");
    await app.tap("Continue");
    assert.equal(await app.field("Service name").inputValue(), "Cut and style");
    await app.type("Price", "$1,234.50");
    await app.tap("Continue");

    await app.type("Name", "Ben");
    await app.tap("Continue");
    await app.see("Check the details of Ben.");
    await inspect("setup-team");
    await app.type("Email", "ben@example.com");
    await app.tap("Continue");

    await server.stop();
    await app.tap("Open my schedule");
    await app.see("Connection needed");
    await inspect("setup-offline");
    await server.start();
    await app.tap("Open my schedule");
    await app.see("No appointments — tap + to add one");
    await app.screenshot("schedule-empty");

    const owner = await server.signIn("ana@example.com");
    const [business] = await owner.records("businesses");
    assert.deepEqual([business.timeZone, business.currency, business.taxRatePct], ["America/New_York", "USD", 8.875]);
    assert.deepEqual(business.hours.sat, [
      ["09:00", "12:00"],
      ["13:00", "17:00"],
    ]);
    assert.equal((await owner.records("services"))[0].priceCents, 123450);

    const ben = await open();
    await signInAs(ben, server, "ben@example.com");
    await ben.see("You have joined Ana's Studio");
    await ben.screenshot("joined");
    await ben.tap("Leave and start my own business");
    await signInAs(ben, server, "ben@example.com");
    await ben.see("Step 1 of 5");
  },
);

journey(
  "an unreachable server keeps what was typed, and an ended session returns to Sign-in and the sample",
  async ({ server, open }) => {
    const { owner } = await server.createSalon();
    const visitor = await open();
    const app = await open({ as: owner });
    await app.see("No appointments");
    await visitor.type("Email", "ana@example.com");

    await server.stop();
    await visitor.tap("Email me a code");
    await visitor.see("The server can't be reached");
    assert.equal(await visitor.field("Email").inputValue(), "ana@example.com");
    await app.see("Offline");

    await server.start();
    await app.seeNo("Offline");
    await owner.post("/auth/sign-out");
    await app.see("Your salon, in one hand");
    await app.tap("Look around a sample salon");
    await app.see("Pending 3");
  },
);
