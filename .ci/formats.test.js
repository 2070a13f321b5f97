// Imports files that other programs wrote. FORMATS_DIR holds them: the vCards from mangstadt/ez-vcard, the calendars
// from jens-maus/node-ical and allenporter/ical, and the workbooks from wireservice/csvkit.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";

import { exportRows, importFile } from "../server/imports/testing/importing.js";
import { startTestServer } from "../server/testing/startTestServer.js";

const folder = process.env.FORMATS_DIR;
assert.ok(folder, "Set FORMATS_DIR to the folder that holds the sample files.");

const server = await startTestServer({ now: () => Date.parse("2027-01-06T12:00:00Z") });
after(() => server.close());

async function bringIn(kind, name, query) {
  const { owner, service, business } = await server.createSalon();
  const report = await importFile(owner, kind, readFileSync(path.join(folder, name)), {
    serviceId: service.id,
    ...query,
  });
  assert.equal(report.error, undefined);
  return { owner, report, records: await server.services.records.read(business.id, (db) => db.all(kind)) };
}

const startsOf = ({ records }) => records.map(({ start }) => start.replace(":00.000", "")).sort();

test("Android's six cards, in quoted-printable", async () => {
  const { report, records } = await bringIn("clients", "John_Doe_ANDROID.vcf");
  assert.deepEqual([report.total, report.added], [6, 6]);
  assert.equal(records.filter(({ name, email }) => name === email).length, 2);
  assert.equal(records.find(({ email }) => email === "henry@company.com").name, "ÑÑÑÑ");
});

for (const name of ["John_Doe_GMAIL.vcf", "John_Doe_IPHONE.vcf"]) {
  test(`${name} gives its mobile number`, async () => {
    const { records } = await bringIn("clients", name);
    assert.deepEqual(
      records.map(({ phone, email }) => [phone, email]),
      [["+19055551234", "john.doe@ibm.com"]],
    );
    assert.match(records[0].notes, /Other phone: \(905\) 666-1234/);
  });
}

test("Google's changed date comes before its series", async () => {
  assert.deepEqual(startsOf(await bringIn("appointments", "google-recurrence-order.ics")), [
    "2026-02-10T17:00Z",
    "2026-02-11T17:30Z",
    "2026-02-12T17:00Z",
  ]);
});

test("Exchange's own time zone is followed across a clock change", async () => {
  const starts = startsOf(await bringIn("appointments", "bad_ms_tz.ics"));
  assert.deepEqual([starts.length, starts[0], starts.at(-1)], [34, "2020-08-25T14:35Z", "2020-12-17T15:35Z"]);
});

test("Apple's all-day events are skipped, and its endless series stops a year ahead", async () => {
  const imported = await bringIn("appointments", "apple_ical.ics");
  const starts = startsOf(imported);
  assert.equal(starts.filter((start) => start < "2024").length, 479);
  assert.deepEqual(
    imported.report.skipped.map(({ reason }) => /All-day/.test(reason)),
    [true, true],
  );
  assert.equal(starts.at(-1), "2028-01-05T17:00Z");
  assert.equal((await exportRows(imported.owner, "appointments")).length, starts.length);
});

for (const [name, firstRow] of [
  ["sheets.xlsx", 2],
  ["test_skip_lines.xlsx", 5],
]) {
  test(`${name} has five rows under its header`, async () => {
    const { report } = await bringIn("clients", name, { preview: 1, columns: "name" });
    assert.deepEqual([report.total, report.columns[0].header, report.samples[0].row], [5, "text", firstRow]);
  });
}
