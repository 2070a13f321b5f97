import assert from "node:assert/strict";

import { journey } from "./support/journey.js";
import { enlargeText } from "./support/largeText.js";
import { STACKED, TABS } from "./support/routes.js";
import { faultsOn } from "./support/screenFaults.js";
import { createWordySalon } from "./support/wordySalon.js";

const OTHER_VIEWS = { Schedule: ["Week", "List"] };

async function tour(app, label, paramsOf, checks) {
  const faults = [];
  await app.control("Notifications").waitFor();
  for (const name of [...TABS, ...STACKED]) {
    await app.goTo(`${name}?${new URLSearchParams(paramsOf[name])}`);
    if (!TABS.includes(name)) await app.control("Back").waitFor();
    faults.push(...(await faultsOn(app, `${label} ${name}`, checks)));
    for (const view of OTHER_VIEWS[name] ?? []) {
      await app.tap(view);
      faults.push(...(await faultsOn(app, `${label} ${name} ${view}`, checks)));
    }
    if (!TABS.includes(name)) await app.tap("Back");
    await app.control("Add").waitFor();
  }
  return faults;
}

journey("every screen of a new business fits and passes an axe scan", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  assert.deepEqual(await tour(await open({ as: owner }), "empty", {}), []);
});

journey("every screen and public page fits with long names, and passes an axe scan", async ({ server, open }) => {
  const { owner, paramsOf, publicPages } = await createWordySalon(server);
  const faults = await tour(await open({ as: owner }), "full", paramsOf);

  const visitor = await open({ path: "/marketplace" });
  for (const [name, path] of Object.entries(publicPages)) {
    assert.equal((await visitor.page.goto(server.url + path)).status(), 200, name);
    faults.push(...(await faultsOn(visitor, `public ${name}`)));
  }
  assert.deepEqual(faults, []);
});

journey("every screen fits a small phone with its text at twice the size", async ({ server, open }) => {
  const { owner, paramsOf } = await createWordySalon(server);
  const app = await open({ as: owner });
  await enlargeText(app);
  assert.deepEqual(await tour(app, "large", paramsOf, { widths: [360], scan: false }), []);
});
