import assert from "node:assert/strict";

import { fingerOn } from "./support/finger.js";
import { journey } from "./support/journey.js";
import { enlargeText } from "./support/largeText.js";
import { TABS } from "./support/routes.js";
import { faultsOn } from "./support/screenFaults.js";
import { createWordySalon } from "./support/wordySalon.js";

const LONG_NAME = "Maximiliana";

async function dragDown(app) {
  const card = app.control(/^Maximiliana.*confirmed/i);
  await card.scrollIntoViewIfNeeded();
  const { x, y } = await card.boundingBox();
  const finger = await fingerOn(app.page);
  await finger.hold({ x: x + 30, y: y + 20 });
  await finger.slide({ down: 60 });
  await finger.up();
}

/** By screen, the controls or gestures that open a sheet. */
const OPENERS = {
  Schedule: ["Add", "Jump to a date", "Filter by member", dragDown],
  Appointment: ["Cancel", "Mark complete", "Take a deposit", "Check out"],
  NewAppointment: [/^Maximiliana.*1,234\.50/, "Save appointment"],
  Checkout: [
    ...["Client", LONG_NAME, "Service", "Product", "Gift card", "Package", "Other", "Coupon", "Custom"],
    ...["Cash", "Check", "Use gift card", "Split", "Empty the cart"],
  ],
  Receipt: ["Email", "Text"],
  Sales: ["Filter"],
  Sale: ["Correct the method"],
  Till: ["Pay out"],
  Roster: [/^Ana, Sat/],
  Client: ["Add photo"],
  ProductForm: ["Adjust stock"],
  TimeOff: ["Who"],
  OpeningHours: ["Monday"],
  Analytics: ["Choose dates"],
  ClientReviews: ["Reply"],
};

async function tour(app, label, paramsOf, checks) {
  const sheet = app.page.getByRole("dialog");
  const faults = [];
  await app.control("Notifications").waitFor();
  for (const [screen, openers] of Object.entries(OPENERS)) {
    await app.goTo(`${screen}?${new URLSearchParams(paramsOf[screen])}`);
    if (!TABS.includes(screen)) await app.control("Back").waitFor();
    for (const opener of openers) {
      await (typeof opener === "function" ? opener(app) : app.tap(opener));
      await sheet.getByRole("heading").first().click({ trial: true });
      faults.push(
        ...(await faultsOn(app, `${label} ${screen} ${opener.name ?? opener}`, { widths: [360], ...checks })),
      );
      await app.control("Close").click({ position: { x: 5, y: 5 } });
      await sheet.waitFor({ state: "detached" });
    }
    if (!TABS.includes(screen)) await app.tap("Back");
    await app.control("Add").waitFor();
  }
  return faults;
}

journey("sheets fit a small phone with long names, and pass an axe scan", async ({ server, open }) => {
  const { owner, paramsOf } = await createWordySalon(server);
  assert.deepEqual(await tour(await open({ as: owner }), "sheet", paramsOf), []);
});

journey("sheets fit a small phone with its text at twice the size", async ({ server, open }) => {
  const { owner, paramsOf } = await createWordySalon(server);
  const app = await open({ as: owner });
  await enlargeText(app);
  assert.deepEqual(await tour(app, "large sheet", paramsOf, { scan: false }), []);
});
