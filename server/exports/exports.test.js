import assert from "node:assert/strict";
import { after, test } from "node:test";

import { sum } from "../../domain/money/arithmetic.js";
import { addDays, dateFromUtc } from "../../domain/time/dates.js";
import { exportBytes, exportRows, importFile } from "../imports/testing/importing.js";
import { assertRefused, openShop } from "../testing/openShop.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

const sample = server.actAs((await server.request("POST", "/auth/sample", {})).body);
const today = dateFromUtc(Date.now());
const total = (rows, column) => sum(rows, (row) => Math.round(row[column] * 100));

// Ids are the business's own, and what a client spent or holds as credit comes from sales.
const comparable = (rows) =>
  rows
    .map((row) => JSON.stringify(Object.entries(row).filter(([column]) => !/ ID$|^Total spent$|^Credit$/.test(column))))
    .sort();

async function emptyTwinOf(source) {
  const founder = await server.signIn();
  const [{ timeZone, currency, taxRatePct, hours }] = await source.records("businesses");
  const team = await source.records("staff");
  const [first, ...others] = team;
  await founder.change("business.setup", {
    id: newId(),
    name: "Twin",
    timeZone,
    currency,
    taxRatePct,
    hours,
    ownerStaffId: newId(),
    ownerName: first.name,
  });
  for (const { name } of others) {
    await founder.change("staff.save", {
      id: newId(),
      name,
      email: `${newId()}@example.com`,
      role: "staff",
      commissionPct: 0,
    });
  }
  return founder;
}

async function assertMovesWhole(source, kinds) {
  const twin = await emptyTwinOf(source);
  for (const kind of kinds) {
    const [file, rows] = [await exportBytes(source, kind), await exportRows(source, kind)];
    assert.ok(rows.length > 0, kind);
    const [moved, back] = [await importFile(twin, kind, file), await importFile(source, kind, file)];
    assert.deepEqual(
      [moved.error, moved.skipped, moved.added, moved.newClients],
      [undefined, [], rows.length, 0],
      kind,
    );
    assert.deepEqual([back.unchanged, back.warnings], [rows.length, []], kind);
  }
  for (const kind of kinds)
    assert.deepEqual(comparable(await exportRows(twin, kind)), comparable(await exportRows(source, kind)));
}

test("the sample salon moves into an empty one whole, and into itself unchanged", () =>
  assertMovesWhole(sample, ["clients", "services", "products", "appointments", "giftCards", "clientPackages"]));

test("each report's export adds up to its screen", async () => {
  const range = { from: addDays(today, -20), to: addDays(today, -2) };
  const screen = async (route) => (await sample.get(`${route}?${new URLSearchParams(range)}`)).body;
  const books = await screen("/books");
  assert.ok(books.revenueCents > 0);
  for (const kind of ["sales", "books"]) {
    const rows = await exportRows(sample, kind, range);
    const columns = ["Revenue", "Tax", kind === "sales" ? "Tip" : "Tips"];
    assert.deepEqual(
      columns.map((column) => total(rows, column)),
      [books.revenueCents, books.taxCents, books.tipCents],
    );
  }
  for (const kind of ["payments", "books"])
    assert.equal(total(await exportRows(sample, kind, range), "Takings"), books.moneyCents);
  const earned = await exportRows(sample, "earnings", range);
  for (const { name, earnedCents } of (await screen("/earnings")).members) {
    assert.equal(
      total(
        earned.filter(({ Member }) => Member === name),
        "Earned",
      ),
      earnedCents,
    );
  }
  assert.equal(total(await exportRows(sample, "balances"), "Owed"), (await screen("/books/owed")).totalCents);
});

test("in a spreadsheet, formulas stay text, codes keep their zeros and refunds are numbers below 0", async () => {
  const shop = await openShop(server);
  const { owner } = shop;
  const notes = '\'=1+1, "quoted";\n@second line';
  await owner.change("client.save", { id: shop.client.id, name: "=SUM(A1) Zoë", phone: "212 555 0100 x7", notes });
  await shop.addClient({ name: "Jo", notes: "-" });
  await shop.addClient({ name: "Jo", notes: "None", alert: "n/a" });
  await shop.addClient({ name: "Total" });
  // The second of the two times that the clock shows 01:30.
  await shop.book({ start: "2037-11-01T06:30:00Z" });
  const sale = await shop.sell([shop.shampoo()]);
  await shop.refund(sale, sale.lines);

  assert.deepEqual([...(await exportBytes(owner, "clients")).subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.equal((await exportRows(owner, "products"))[0].Barcode, "'036000291452");
  assert.deepEqual(
    (await exportRows(owner, "sales")).map(({ Client, Quantity, Revenue, Total }) => [
      Client,
      Quantity,
      Revenue,
      Total,
    ]),
    [
      ["'=SUM(A1) Zoë", "1", "20.00", "21.60"],
      ["'=SUM(A1) Zoë", "-1", "-20.00", "-21.60"],
    ],
  );
  assert.deepEqual(
    (await exportRows(owner, "payments")).map(({ Amount }) => Amount),
    ["21.60", "-21.60"],
  );
  await assertMovesWhole(owner, ["clients", "services", "products", "appointments"]);
});

test("an appointment is exported at the price that its screen shows, on its local date", async () => {
  const { owner, client, service, book } = await openShop(server);
  await book({ start: "2037-06-02T02:00:00Z" });
  await owner.change("clientPrice.save", { id: newId(), clientId: client.id, serviceId: service.id, priceCents: 4200 });
  const on = async (date) =>
    (await exportRows(owner, "appointments", { from: date, to: date })).map(({ Start, Price }) => [Start, Price]);
  assert.deepEqual([await on("2037-06-01"), await on("2037-06-02")], [[["2037-06-01 22:00", "42.00"]], []]);
  await assertRefused(owner.get("/exports/sales.csv?from=2027-02-01&to=2027-01-01"), 422, /before the first/);
  await assertRefused(owner.get("/exports/staff.csv"), 404, /clients/);
});
