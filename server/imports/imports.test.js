import assert from "node:assert/strict";
import { after, test } from "node:test";

import { entriesToMove } from "../../domain/schedule/agenda/entries.js";
import { DAY, toIso, toMs } from "../../domain/time/units.js";
import { assertRefused, openShop } from "../testing/openShop.js";
import { spawnOnTestDatabase } from "../testing/spawnOnTestDatabase.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";
import { caseFile, importFile, reportWhen, sendFile, table, takeBackAs } from "./testing/importing.js";

const NOW = toMs("2027-01-06T15:00:00Z");
const server = await startTestServer({ now: () => NOW });
after(() => server.close());

async function openSalon(business) {
  const salon = await server.createSalon(business);
  await salon.owner.change("service.save", { id: newId(), name: "Colour", durationMin: 90, priceCents: 9500 });
  return salon;
}

const rowsOf = (reasons) => reasons.map(({ row }) => row);
/** `[added, updated, unchanged, skipped rows, warned rows]` */
const countsOf = ({ added, updated, unchanged, skipped, warnings, error }) =>
  error ?? [added, updated, unchanged, rowsOf(skipped), rowsOf(warnings)];
const named = async (user, kind, name) => (await user.records(kind)).find((record) => record.name === name);

/** Previews a case, imports it, and imports it again. Gives the real import's report. */
async function importCase(owner, kind, name) {
  const { until } = (await owner.get("/sync?since=0")).body;
  const preview = await importFile(owner, kind, caseFile(name), { preview: 1 });
  assert.equal((await owner.get("/sync?since=0")).body.until, until, "a preview saves nothing");
  const report = await importFile(owner, kind, caseFile(name));
  assert.deepEqual(countsOf(preview), countsOf(report));
  const again = await importFile(owner, kind, caseFile(name));
  assert.deepEqual([again.added, again.updated, again.unchanged], [0, 0, report.added]);
  return report;
}

test("Square's clients: relatives stay two, a number stands in for a name, and only a clear yes is consent", async () => {
  const { owner } = await openSalon();
  assert.deepEqual(countsOf(await importCase(owner, "clients", "square-clients")), [4, 0, 0, [6], []]);
  assert.deepEqual(await table(owner, "clients", "name", "phone", "email", "marketingOptIn", "notes", "lastVisitAt"), [
    ["(212) 555-0103", "+12125550103", null, false, "", null],
    ["Mia O'Neil", "+12125550101", "zoe@example.com", false, "", null],
    ["Sam Park", "+12125550102", "sam@example.com", false, "", "2026-06-01T16:00:00.000Z"],
    [
      "Zoë O'Neil",
      "+12125550101",
      "zoe@example.com",
      true,
      "Colour 7.1, 6%\nAllergic to PPD",
      "2026-11-20T17:00:00.000Z",
    ],
  ]);
  assert.ok((await named(owner, "clients", "Sam Park")).unsubscribedAt);
  const later = await importFile(
    owner,
    "clients",
    "Name,Email,Accepts marketing\nSam Park,sam@example.com,Yes\nS Park,sam@example.com,Yes",
  );
  assert.deepEqual(countsOf(later), [1, 0, 1, [], []]);
  for (const name of ["Sam Park", "S Park"]) assert.equal((await named(owner, "clients", name)).marketingOptIn, false);
});

test("Fresha's clients, then appointments that only name them: clashes land and are listed", async () => {
  const { owner, business } = await openSalon();
  assert.deepEqual(countsOf(await importCase(owner, "clients", "fresha-clients")), [3, 0, 0, [], [4]]);
  assert.deepEqual(countsOf(await importCase(owner, "appointments", "fresha-appointments")), [4, 0, 0, [], [3, 4]]);
  assert.deepEqual(
    await table(owner, "clients", "name", "phone", "alert", "tags", "marketingOptIn", "notes", "visitCount"),
    [
      ["Ada Quinn", "+12125550111", "Patch test first", ["VIP"], true, "", 1],
      ["Bo Reyes", "+61491570156", null, [], false, "", null],
      ["Cy Stone", null, null, [], false, "Mobile Number: 12345", null],
    ],
  );
  assert.deepEqual(await table(owner, "appointments", "start", "end", "status", "priceCents"), [
    ["2026-12-17T16:30:00.000Z", "2026-12-17T17:20:00.000Z", "completed", 5000],
    ["2027-11-16T19:00:00.000Z", "2027-11-16T20:30:00.000Z", "confirmed", 9500],
    ["2027-11-16T20:00:00.000Z", "2027-11-16T20:50:00.000Z", "confirmed", 5000],
    ["2027-11-17T15:00:00.000Z", "2027-11-17T15:50:00.000Z", "cancelled", 5000],
  ]);
  assert.equal((await server.services.records.read(business.id, entriesToMove, toIso(NOW))).length, 2);
  assert.deepEqual(await owner.records("sales"), []);
});

test("Acuity's appointment brings its client, price and note", async () => {
  const { owner } = await openSalon();
  const report = await importCase(owner, "appointments", "acuity-appointments");
  assert.deepEqual([countsOf(report), report.newClients], [[1, 0, 0, [], []], 1]);
  const { id, phone } = await named(owner, "clients", "Di Vance");
  assert.equal(phone, "+12125550121");
  assert.deepEqual(await table(owner, "appointments", "clientId", "start", "end", "priceCents", "note"), [
    [id, "2027-11-18T19:15:00.000Z", "2027-11-18T20:15:00.000Z", 5500, "Fringe only"],
  ]);
});

test("Square's items: a ruined barcode is a warning, and a lost zero comes back", async () => {
  const { owner } = await openSalon();
  assert.deepEqual(countsOf(await importCase(owner, "products", "square-items")), [3, 0, 0, [], [3]]);
  assert.deepEqual(
    await table(owner, "products", "name", "barcode", "priceCents", "costCents", "stock", "lowStockAt"),
    [
      ["Comb", "042100005264", 450, 0, 0, 0],
      ["Shampoo 1 l", null, 4800, 1900, 2, 0],
      ["Shampoo 250 ml", "036000291452", 2000, 750, 12, 3],
    ],
  );
});

test("a price list as a European spreadsheet saves it", async () => {
  const { owner } = await server.createSalon({ currency: "EUR" });
  assert.deepEqual(countsOf(await importCase(owner, "services", "own-sheet")), [3, 0, 0, [], []]);
  assert.deepEqual(await table(owner, "services", "name", "durationMin", "priceCents"), [
    ["Balayage", 135, 112_000],
    ["Consultation", 15, 0],
    ["Coupe épaules", 45, 4250],
    ["Cut", 60, 5000],
  ]);
});

test("opening balances are owed and can be spent, are neither revenue nor takings, and stay once used", async () => {
  const shop = await openShop(server);
  const { owner } = shop;
  const cards = await importCase(owner, "giftCards", "vagaro-gift-cards");
  assert.deepEqual(countsOf(cards), [1, 0, 0, [5], []]);
  assert.deepEqual(await table(owner, "giftCards", "code", "balanceCents"), [["00481516", 31_240]]);
  const file = `Client,Package,Service,Sessions left,Sessions,Price paid${"\nJo Walker,Five cuts,Cut,3,5,200".repeat(2)}`;
  const packages = await importFile(owner, "clientPackages", file);
  assert.deepEqual(countsOf(await importFile(owner, "clientPackages", file)), [0, 0, 2, [], []]);

  async function books() {
    const { body } = await owner.get("/books?from=2027-01-01&to=2027-01-31");
    return ["revenue", "tax", "tip", "prepaid", "unsettled", "money"].map((figure) => body[`${figure}Cents`]);
  }
  assert.deepEqual(await books(), [0, 0, 0, 0, 0, 0]);
  assert.equal((await owner.get("/books/owed")).body.totalCents, 31_240 + 6 * 4000);

  const [held] = await owner.records("clientPackages");
  const sale = await shop.open([shop.cut(), shop.cut({ clientPackageId: held.id, unitCents: 0 })]);
  await shop.pay(sale, { method: "gift_card", giftCardCode: "00481516" });
  assert.deepEqual(await books(), [5000, 400, 0, -5400, 0, 0]);
  assert.deepEqual((await takeBackAs(server, owner, cards)).body, { removed: 0, kept: 1 });
  assert.deepEqual((await takeBackAs(server, owner, packages)).body, { removed: 1, kept: 1 });
  assert.equal((await owner.get("/books/owed")).body.totalCents, 25_840 + 2 * 4000);
});

test("an import fills gaps, overwrites nothing, and says where the file differs", async () => {
  const { owner, addClient } = await openSalon();
  await addClient({ email: "jo@example.com", notes: "Ours", marketingOptIn: false });
  const file =
    "Name,Email,Home Phone,Mobile,Notes,Marketing\njo walker,JO@example.com,,212 555 0100 x12,Theirs,yes\nAl,,212 555 0101,646 555 0102,Card 4111 1111 1111 1111,";
  assert.deepEqual(countsOf(await importFile(owner, "clients", file)), [1, 1, 0, [], [2, 3]]);
  assert.deepEqual(await table(owner, "clients", "name", "phone", "phoneExtension", "notes", "marketingOptIn"), [
    ["Al", "+16465550102", null, "Card •••• 1111\nOther phone: (212) 555-0101", false],
    ["Jo Walker", "+12125550100", "12", "Ours", false],
  ]);
});

test("unknown names are skipped whole until they are matched, and unclear dates are asked about", async () => {
  const { owner, service } = await openSalon();
  const file =
    "Date,Time,Client,Service,Stylist,Price\n3/4/2027,10:00,Jo,Trim,Ana,\n5/4/2027,10:00,Al,Perm,Bea,80\n6/4/2027,10:00,Cy,,Ana,";
  const asked = await importFile(owner, "appointments", file);
  assert.deepEqual([asked.state, asked.error.code], ["failed", "date_order"]);
  assert.deepEqual(countsOf(await importFile(owner, "appointments", file, { dateOrder: "dayFirst" })), [
    0,
    0,
    0,
    [2, 3, 4],
    [],
  ]);
  assert.deepEqual(await owner.records("clients"), []);

  const { unknown, unnamed } = await importFile(owner, "appointments", file, { dateOrder: "dayFirst", preview: 1 });
  assert.deepEqual([unknown.map(({ name }) => name), unnamed], [["Trim", "Bea", "Perm"], ["services"]]);
  const answers = { Trim: service.id, Bea: owner.user.staffId, Perm: "new" };
  const matches = unknown.map(({ key, name }) => `${key}:${answers[name]}`).join();
  const report = await importFile(owner, "appointments", file, {
    dateOrder: "dayFirst",
    matches,
    serviceId: service.id,
  });
  assert.deepEqual(await table(owner, "appointments", "start", "serviceId", "priceCents"), [
    ["2027-04-03T14:00:00.000Z", service.id, 5000],
    ["2027-04-05T14:00:00.000Z", (await named(owner, "services", "Perm")).id, 8000],
    ["2027-04-06T14:00:00.000Z", service.id, 5000],
  ]);
  assert.deepEqual((await takeBackAs(server, owner, report)).body, { removed: 7, kept: 0 });
});

test("a calendar's titles find clients and services, and make no client of a lunch", async () => {
  const { owner, service } = await openSalon();
  const event = (title, hour) =>
    `BEGIN:VEVENT\nUID:${hour}\nSUMMARY:${title}\nDTSTART:20270301T${hour}0000\nEND:VEVENT\n`;
  const file = `BEGIN:VCALENDAR\n${event("Colour with Di Vance", 10)}${event("Lunch", 13)}END:VCALENDAR`;
  await importFile(owner, "appointments", file, { serviceId: service.id });
  assert.deepEqual(await table(owner, "appointments", "start", "priceCents", "clientId", "note"), [
    ["2027-03-01T15:00:00.000Z", 9500, (await named(owner, "clients", "Di Vance")).id, null],
    ["2027-03-01T18:00:00.000Z", 5000, null, "Lunch"],
  ]);
});

test("taking back leaves what was edited or used, and the same file then brings back the rest", async () => {
  const { owner } = await openSalon();
  const clients = await importFile(owner, "clients", caseFile("fresha-clients"));
  const diary = await importFile(owner, "appointments", caseFile("fresha-appointments"));
  const bo = await named(owner, "clients", "Bo Reyes");
  const { id } = (await owner.records("appointments")).find(({ clientId }) => clientId === bo.id);
  await owner.change("appointment.move", { id, start: "2027-11-19T15:00:00Z" });

  await assertRefused(takeBackAs(server, (await server.createSalon()).owner, diary), 404);
  assert.deepEqual((await takeBackAs(server, owner, clients)).body, { removed: 0, kept: 3 });
  assert.deepEqual((await takeBackAs(server, owner, diary)).body, { removed: 3, kept: 1 });
  assert.equal((await named(owner, "clients", "Ada Quinn")).lastVisitAt, null);
  assert.deepEqual((await takeBackAs(server, owner, clients)).body, { removed: 2, kept: 1 });
  assert.deepEqual(await table(owner, "clients", "name"), [["Bo Reyes"]]);
  assert.deepEqual(countsOf(await importFile(owner, "appointments", caseFile("fresha-appointments"))), [
    3,
    0,
    1,
    [],
    [4],
  ]);
});

test("the same file undoes neither a merge nor an erasure, and an erasure reaches what imports keep", async () => {
  const { owner, addClient } = await openSalon();
  const file = "Name,Email,Phone\nUna Zed,una@example.com,not a phone\nJo W,jo@example.com,";
  await importFile(owner, "clients", file, { preview: 1 });
  await importFile(owner, "clients", file, { name: "Una_Zed.csv" });
  await owner.change("client.merge", {
    id: (await named(owner, "clients", "Jo W")).id,
    intoId: (await addClient()).id,
  });
  await owner.change("client.erase", { id: (await named(owner, "clients", "Una Zed")).id });
  assert.deepEqual(countsOf(await importFile(owner, "clients", file)), [0, 0, 1, [2], []]);
  for (const stored of ["imports", "importSlices"]) {
    assert.doesNotMatch(
      JSON.stringify(await server.services.db.selectFrom(stored).selectAll().execute()),
      /una.zed|una@|not a phone/i,
    );
  }
});

test("a request that cannot be an import is refused at once", async () => {
  const { owner } = await openSalon();
  await assertRefused(sendFile(owner, "sales", "a"), 404, /clients, services/);
  await assertRefused(sendFile(owner, "clients", ""), 422, /empty/);
  await assertRefused(sendFile(owner, "clients", "a", { columns: "name,name" }), 422, /Only one column/);
  await assertRefused(sendFile(owner, "appointments", "a", { staffId: newId() }), 404, /staff member/);
  await assertRefused(sendFile(owner, "clients", Buffer.alloc(21 * 1024 * 1024, "a")), 413, /20 MB/);
});

test("an import sends nothing, but a future appointment gets its reminder", async (t) => {
  const salon = await startSalonOnClock(t);
  const { owner } = salon;
  await salon.addClient({ email: "jo@example.com", rebookAfterDays: 2 });
  await importFile(owner, "clients", "Name,Email,Last visit,Days until rebooking\nAl,al@example.com,2027-05-31,3");
  const rows = [
    "2027-05-31 10:00,Jo Walker,jo@example.com,",
    "2027-06-20 10:00,Cy,cy@example.com,pending",
    "2027-06-20 12:00,Di,di@example.com,accepted",
  ];
  const file = ["Start,Client,Email,Status", ...rows].join("\n");
  assert.equal((await importFile(owner, "appointments", file, { serviceId: salon.service.id })).added, 3);
  const sent = () =>
    salon.server
      .outbox()
      .filter(({ subject }) => subject !== "Your sign-in code")
      .map(({ to }) => to)
      .sort();
  for (const days of [0, 1, 9]) await salon.pass(days * DAY);
  assert.deepEqual(sent(), []);
  await salon.settle("2027-06-19T17:00:00Z");
  assert.deepEqual(sent(), ["cy@example.com", "di@example.com"]);
});

test("after a crash, the counts are true and the same file finishes the job", async (t) => {
  const { servers, env } = await spawnOnTestDatabase(t);
  const [crashing] = servers;
  const { owner } = await crashing.createSalon();
  const count = 3000;
  const file = [
    "Name,Email",
    ...Array.from({ length: count }, (_, at) => `Client ${at},${at % 2 ? `c${at}@example.com` : ""}`),
  ].join("\n");
  const { id } = (await sendFile(owner, "clients", file)).body;
  await reportWhen(owner, id, ({ done }) => done > 0);
  await crashing.stop("SIGKILL");

  const restarted = await startTestServer({ env, now: () => Date.now() + 60_000 });
  try {
    const sameOwner = restarted.actAs(owner);
    const { state, error, added } = (await sameOwner.get(`/imports/${id}`)).body;
    assert.deepEqual([state, error.code], ["failed", "interrupted"]);
    assert.deepEqual(countsOf(await importFile(sameOwner, "clients", file)), [count - added, 0, added, [], []]);
    assert.equal((await sameOwner.records("clients")).length, count);
  } finally {
    await restarted.close();
  }
});
