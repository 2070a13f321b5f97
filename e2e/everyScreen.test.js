import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";

import axe from "axe-core";

import { everythingSeenBy } from "../server/testing/busySalon.js";
import { journey } from "./support/journey.js";

const WIDTHS = [360, 390, 820];
const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh de la Cruz";
// Opening these starts a charge or a refund; the card journeys cover them.
const MOVE_MONEY = ["CardPayment", "CardRefund", "ManualCard"];

// Read from each area's list of routes, so that a new screen cannot be missed.
const areas = readdirSync("screens", { recursive: true }).filter((file) => /^\w+.index\.js$/.test(file));
const stacked = areas.flatMap(
  (file) => readFileSync(`screens/${file}`, "utf8").match(/\w+(?=: (\w+\()?\w+Screen)/g) ?? [],
);
const TABS = ["Schedule", "Clients", "Messages", "More"];
const SCREENS = [...TABS, ...stacked].filter((name) => !MOVE_MONEY.includes(name));

/** Runs in the page: the text that sticks out past the window's edge, outside any sideways scroller. */
function textPastTheEdge() {
  const scrollsSideways = (node) =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll("[dir=auto]")]
    .filter(
      (node) =>
        node.getBoundingClientRect().right > innerWidth + 1 &&
        !node.closest("[aria-hidden=true]") &&
        !scrollsSideways(node),
    )
    .map((node) => node.textContent);
}

async function inspect(app, label, paramsOf) {
  const faults = [];
  await app.control("Notifications").waitFor();
  await app.page.evaluate(axe.source);
  for (const name of SCREENS) {
    await app.goTo(`${name}?${new URLSearchParams(paramsOf[name])}`);
    if (!TABS.includes(name)) await app.control("Back").waitFor();
    for (const width of WIDTHS) {
      await app.page.setViewportSize({ width, height: 844 });
      if (process.env.SCREENSHOTS) await app.screenshot(`${label} ${width} ${name}`);
      await app.page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
      for (const text of await app.page.evaluate(textPastTheEdge)) faults.push(`${name} at ${width} clips "${text}"`);
    }
    const { violations } = await app.page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
    for (const { id, impact, nodes } of violations) {
      if (["serious", "critical"].includes(impact)) faults.push(`${name}: ${id} in ${nodes[0].html.slice(0, 200)}`);
    }
    if (!TABS.includes(name)) await app.tap("Back");
    await app.control("Add").waitFor();
  }
  assert.deepEqual(faults, []);
}

journey("every screen of a new business fits and passes an axe scan", async ({ server, open }) => {
  const { owner } = await server.createSalon();
  await inspect(await open({ as: owner }), "empty", {});
});

journey("every screen of the sample salon, with long names, fits and passes an axe scan", async ({ server, open }) => {
  const app = await open();
  await app.tap("Look around a sample salon");
  await app.control("Notifications").waitFor();
  await app.screenshot("sample schedule");
  const owner = server.actAs(JSON.parse(await app.page.evaluate(() => localStorage.session)));
  const { appointments, sales, products, staff } = await everythingSeenBy(owner);
  const { id, clientId, serviceId } = appointments.findLast((visit) => visit.status === "confirmed" && visit.clientId);
  const saleId = sales.find(({ status }) => status === "paid").id;

  await owner.change("business.save", { name: LONG_NAME });
  const renamed = { client: clientId, service: serviceId, product: products[0].id, staff: staff.at(-1).id };
  for (const [kind, recordId] of Object.entries(renamed))
    await owner.change(`${kind}.save`, { id: recordId, name: LONG_NAME });

  await inspect(app, "full", {
    ...{
      Appointment: { id },
      Reschedule: { id },
      NewAppointment: { clientId, serviceId },
      Checkout: { appointmentId: id },
    },
    ...{ Client: { id: clientId }, ClientForm: { id: clientId }, CustomPrices: { clientId }, Thread: { clientId } },
    ...{ Sale: { id: saleId }, Receipt: { saleId }, Refund: { saleId } },
    ...{ ProductForm: { id: renamed.product }, ServiceForm: { id: serviceId }, StaffForm: { id: renamed.staff } },
  });
});
