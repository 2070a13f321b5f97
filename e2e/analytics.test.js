import { sellForCash } from "../server/testing/sellForCash.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

journey("acceptance 12, analytics: revenue by service, still readable offline", async ({ server, open }) => {
  const { owner, service: cut, addClient } = await server.createSalon();
  const colour = await owner.change("service.save", { id: newId(), name: "Colour", durationMin: 90, priceCents: 7500 });
  const { id: clientId } = await addClient();
  for (const { id, priceCents } of [colour, colour, cut]) {
    await sellForCash(owner, [{ refId: id, unitCents: priceCents }], { clientId, tipCents: 500 });
  }

  const app = await open({ as: owner, path: "/app/More" });
  const seeBar = (name) => app.page.getByRole("group", { name }).waitFor();
  await app.tap("Analytics");
  await seeBar("Colour, $150.00");
  await seeBar("Cut, $50.00");
  await app.screenshot("analytics");

  await app.tap("Previous month");
  await app.see("No service was paid for in this period.");
  await app.tap("Choose dates");
  await app.type("Last day", "2001-01-01");
  await app.tap("Show");
  await app.see("The last day cannot be before the first.");
  await app.type("First day", "2000-12-01");
  await app.tap("Show");
  await app.see("1 Dec 2000 – 1 Jan 2001");
  await app.tap("Year");
  await seeBar("Colour, $150.00");

  await server.stop();
  await app.tap("Back");
  await app.tap("Analytics");
  await app.see("Could not update.");
  await seeBar("Colour, $150.00");
  await server.start();
  await app.seeNo("Could not update.");
});
