import assert from "node:assert/strict";
import { after, test } from "node:test";

import { addDays } from "../../../domain/time/dates.js";
import { startTestServer } from "../../testing/startTestServer.js";
import { importFile, table, takeBackAs } from "../testing/importing.js";

const server = await startTestServer({ now: () => Date.parse("2027-01-06T15:00:00Z") });
after(() => server.close());

test("a diary's end dates and all-day marks count, and Walk-In is no client", async () => {
  const { owner, service } = await server.createSalon();
  const bringIn = (...lines) => importFile(owner, "appointments", lines.join("\n"), { serviceId: service.id });
  await bringIn("Client,Start Date,End Date", "Walk-In,2027-11-15 14:00,2027-11-15 16:00");
  const { skipped } = await bringIn(
    "Start Date,Start Time,End Date,End Time,All day event,Description",
    "11/16/2027,2:00 PM,11/16/2027,2:30 PM,False,Fringe",
    "11/17/2027,12:00 AM,11/18/2027,12:00 AM,True,",
    "11/19/2027,9:00 AM,11/21/2027,5:00 PM,False,",
  );
  assert.match(skipped.map(({ row, reason }) => `${row} ${reason}`).join(), /^3 All-day.*,4 .*can last at most/);
  assert.deepEqual(await table(owner, "appointments", "start", "end", "clientId", "note"), [
    ["2027-11-15T19:00:00.000Z", "2027-11-15T21:00:00.000Z", null, null],
    ["2027-11-16T19:00:00.000Z", "2027-11-16T19:30:00.000Z", null, "Fringe"],
  ]);
  assert.deepEqual(await owner.records("clients"), []);
});

test("a column of unsubscribes beats a column of consent", async () => {
  const { owner } = await server.createSalon();
  await importFile(
    owner,
    "clients",
    "Name,Email,Marketing,Unsubscribed\nAl,al@example.com,yes,no\nJo,jo@example.com,yes,yes",
  );
  assert.deepEqual(await table(owner, "clients", "name", "marketingOptIn", "unsubscribedAt"), [
    ["Al", true, null],
    ["Jo", false, "2027-01-06T15:00:00.000Z"],
  ]);
});

test("gift cards that list their holders' contacts are still gift cards, and find those holders", async () => {
  const { owner, addClient } = await server.createSalon();
  await addClient({ email: "other@example.com" });
  const { id } = await addClient({ email: "jo@example.com" });
  await importFile(owner, "giftCards", "Code,Balance,Email,First name,Last name\nAB1234,$20,jo@example.com,Jo,Walker");
  assert.deepEqual(await table(owner, "giftCards", "balanceCents", "clientId"), [[2000, id]]);
});

test("a regular's visits count once a day, across files and when taken back", async () => {
  const { owner } = await server.createSalon();
  const diary = (first, time) =>
    ["Client,Service,Start", ...Array.from({ length: 40 }, (_, at) => `Jo,Cut,${addDays(first, at)} ${time}`)].join(
      "\n",
    );
  const figures = () => table(owner, "clients", "visitCount", "lastVisitAt");
  const mornings = await importFile(owner, "appointments", diary("2026-01-01", "10:00"));
  const evenings = await importFile(owner, "appointments", diary("2026-01-11", "21:00"));
  assert.deepEqual(await figures(), [[50, "2026-02-20T02:00:00.000Z"]]);
  const twin = await importFile(owner, "appointments", "Client,Service,Staff,Start\nJo,Cut,Ana,2026-01-01 10:00");
  assert.equal(twin.unchanged, 1);
  await takeBackAs(server, owner, evenings);
  assert.deepEqual(await figures(), [[40, "2026-02-09T15:00:00.000Z"]]);
  assert.deepEqual((await takeBackAs(server, owner, mornings)).body, { removed: 41, kept: 0 });
});

test("a zone that one calendar spells out is not used for the next", async () => {
  const { owner, service } = await server.createSalon();
  const zone =
    "BEGIN:VTIMEZONE\nTZID:Ours\nBEGIN:STANDARD\nDTSTART:19700101T000000\nTZOFFSETFROM:+0300\nTZOFFSETTO:+0300\nEND:STANDARD\nEND:VTIMEZONE\n";
  const event = "BEGIN:VEVENT\nUID:1\nDTSTART;TZID=Ours:20270301T180000\nEND:VEVENT\n";
  const preview = (parts) =>
    importFile(owner, "appointments", `BEGIN:VCALENDAR\n${parts}END:VCALENDAR`, { serviceId: service.id, preview: 1 });
  assert.equal((await preview(zone + event)).added, 1);
  assert.match((await preview(event)).skipped[0].reason, /time zone is not known/);
});
