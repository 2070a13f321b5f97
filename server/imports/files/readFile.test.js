import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";

import iconv from "iconv-lite";
import Papa from "papaparse";

import { caseFile, workbookOf } from "../testing/importing.js";
import { readFile } from "./readFile.js";

const business = { timeZone: "America/New_York", currency: "USD" };

async function rowsIn(kind, content, options) {
  const found = [];
  const now = Date.parse("2027-01-06");
  for await (const { rows = [] } of readFile(Buffer.from(content), { kind, business, now, ...options }))
    found.push(...rows);
  return found;
}

const valuesIn = async (...file) => (await rowsIn(...file)).map(({ values, skip }) => values ?? skip);

/** What each of `cells` gives as `field`, in a column after the `fixed` ones. */
async function column(kind, fixed, header, field, cells, options) {
  const file = Papa.unparse(cells.map((cell) => ({ ...fixed, [header]: cell })));
  return (await valuesIn(kind, file, options)).map((values) => values[field]);
}

test("a single accent is read rightly, however much plain text comes before it", async () => {
  const plain = "Ann,she likes the chair in the corner and a coffee\n";
  for (const rows of [1, 5000]) {
    for (const encoding of ["utf-8", "windows-1252"]) {
      const file = iconv.encode(`Name,Notes\n${plain.repeat(rows)}José,`, encoding);
      assert.equal((await valuesIn("clients", file)).at(-1).name, "José", encoding);
    }
  }
});

test("a table gives the same rows however it is saved", async () => {
  const table = [
    ["Service", "Duration", "Price"],
    ['Crème brûlée, "délice"', "45", "42.50"],
    ["Balayage", "135", "1120"],
  ];
  const csv = (options, rows = table) => Papa.unparse(rows, { newline: "\n", ...options });
  const clean = csv();
  const ways = {
    clean,
    semicolons: csv({ delimiter: ";" }).replace("42.50", "42,50").replace("1120", "1.120"),
    tabs: csv({ delimiter: "\t" }),
    "spaces after commas": csv({ delimiter: ", ", quotes: true }),
    "a sep line": `sep=|\n${csv({ delimiter: "|" })}`,
    "mixed line ends": clean.replace("\n", "\r\n").replace("\nB", "\rB"),
    "a title, gaps and a total": `Prices, 2027\n\n${clean.replace("\nB", "\n,,\nB")}\nTotal,180,1162.50\nExported on 6 January`,
    "other headers": clean.replace("Service,Duration,Price", " SERVICE_NAME ,duration (mins),Price ($)"),
    "a repeated header": csv({}, [table[0], table[1], table[0], table[2]]),
    "a byte-order mark": `\ufeff${clean}`,
    "UTF-16": iconv.encode(clean, "utf-16"),
    "big-endian UTF-16": iconv.encode(`\ufeff${clean}`, "utf-16be"),
    "Windows-1252": iconv.encode(clean, "windows-1252"),
    "UTF-16 with no mark": iconv.encode(clean, "utf-16le"),
    "big-endian UTF-16 with no mark": iconv.encode(clean, "utf-16be"),
    "Excel on a Mac": iconv.encode(clean, "macintosh"),
    "decomposed accents": clean.normalize("NFD"),
    "a second sheet": workbookOf({
      Empty: [],
      Prices: [["Prices"], [], table[0], [table[1][0], 45, 42.49999999999999], ["Balayage", { serial: 0.09375 }, 1120]],
    }),
  };
  for (const [way, file] of Object.entries(ways)) {
    const expected = [
      { name: table[1][0], durationMin: 45, priceCents: 4250 },
      { name: "Balayage", durationMin: 135, priceCents: 112_000 },
    ];
    assert.deepEqual(await valuesIn("services", file), expected, way);
  }
});

test("lengths, dates and times are read however they are written", async () => {
  const lengths = [
    "90",
    "90 min",
    "1h 30m",
    "1h30",
    "1:30",
    "01:30:00",
    "1.5 hours",
    "1,5 h",
    "1 hr and 30 mins",
    "PT1H30M",
  ];
  assert.deepEqual(
    await column("services", { Name: "Cut", Price: 1 }, "Duration", "durationMin", lengths),
    lengths.map(() => 90),
  );

  const starts = async (...cells) =>
    (await column("appointments", { Client: "Jo" }, "Start", "start", cells)).map(
      (start) => start && [start.date, start.minutes, start.offsetMin],
    );
  for (const text of [
    "2027-11-16T14:30:00",
    "11/16/27 2:30 PM",
    "16.11.2027 14.30",
    "Tue, 16th Nov 2027 at 2:30p.m.",
    "16 novembre 2027 14h30",
    "Nov 16, 2027 2:30-3pm",
    "46707.604167",
  ]) {
    assert.deepEqual(await starts(text), [["2027-11-16", 870, undefined]], text);
  }
  for (const text of ["2027-11-16T14:30:00-05:00", "2027-11-16 2:30 PM EST"])
    assert.deepEqual(await starts(text), [["2027-11-16", 870, -300]]);
  assert.deepEqual(await starts("2027-02-30 10:00", "2027-02-03 25:00"), [undefined, undefined]);
  assert.equal((await starts("3/4/2027", "13/4/2027"))[0][0], "2027-04-03");
  assert.equal((await starts("3/4/2027", "4/13/2027"))[0][0], "2027-03-04");
  await assert.rejects(starts("3/4/2027"), /3\/4\/2027 in row 2 could have the day first/);
  await assert.rejects(starts("13/4/2027", "4/13/2027"), /disagree/);
});

test("a workbook's dates are right from either first day, to the second", async () => {
  for (const [properties, day] of [
    ["", 46_707],
    ['date1904="1"', 45_245],
    ['date1904="true"', 45_245],
  ]) {
    const [{ start }] = await valuesIn(
      "appointments",
      workbookOf({ Diary: [["Start"], [{ serial: day + 0.5833333 }]] }, properties),
    );
    assert.deepEqual([start.date, start.minutes], ["2027-11-16", 840]);
  }
});

test("numbers that lost their plus or their zero are mended, and rounded ones are not trusted", async () => {
  const phones = async (cells, country) =>
    (await column("clients", { Name: "Jo" }, "Phone", "phone", cells, { business: { ...business, country } })).map(
      (found) => found.map(({ phone }) => phone).join(),
    );
  assert.deepEqual(await phones(["6465550100.0", "447400123456", "2.12555E+09", "212/555-0100 / 212-555-0101"]), [
    "+16465550100",
    "+447400123456",
    "",
    "+12125550100,+12125550101",
  ]);
  assert.deepEqual(await phones(["491570156"], "AU"), ["+61491570156"]);
  assert.equal((await phones(["4915123456789", "4915123456780", "61491570156"], "DE"))[2], "+61491570156");
});

test("address books give their mobile number, whichever column or line holds it", async () => {
  const [home, mobile] = ["212 555 0101", "646 555 0100"];
  const files = [
    `First Name,Labels,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\nZoë,* myContacts ::: VIP,Home,${home},Mobile,${mobile}`,
    `First Name,Home Phone,Mobile Phone,Categories\nZoë,${home},${mobile},VIP`,
    `First Name,Email,Day,Night,Mobile,Tags\nZoë,---,${home},---,${mobile},VIP`,
    `BEGIN:VCARD\nVERSION:2.1\nN;ENCODING=QUOTED-PRINTABLE:;Zo=C3=\n=AB;;;\nTEL;HOME:${home}\nTEL;CELL:${mobile}\nTEL;FAX:1\nCATEGORIES:VIP\nEND:VCARD`,
  ];
  for (const file of files) {
    const [row] = await valuesIn("clients", file);
    assert.deepEqual(
      [row.name ?? row.firstName, row.mobile[0].phone, row.phone.length, row.tags],
      ["Zoë", "+16465550100", 1, ["VIP"]],
    );
  }
});

test("a series with no zone keeps the business's wall time, less its exceptions", async () => {
  const event = ["UID:1", "DTSTART:20270305T100000", "RRULE:FREQ=WEEKLY;COUNT=3", "EXDATE:20270312T100000"];
  const file = ["BEGIN:VCALENDAR", "BEGIN:VEVENT", ...event, "END:VEVENT", "END:VCALENDAR"].join(" \r\n");
  assert.deepEqual(
    (await valuesIn("appointments", file)).map(({ start }) => start),
    [
      { date: "2027-03-05", minutes: 15 * 60, offsetMin: 0 },
      { date: "2027-03-19", minutes: 14 * 60, offsetMin: 0 },
    ],
  );
});

test("a file with no header loses no row, and a row with too many cells is skipped", async () => {
  const [first, second] = await valuesIn("clients", "Jo,jo@example.com\nLee, Al,al@example.com\nCy,", {
    columns: ["name", "email"],
  });
  assert.deepEqual(first, { name: "Jo", email: ["jo@example.com"] });
  assert.match(second, /more cells/);
});

test("a file of the wrong kind, or past a limit, is refused with its cause", async () => {
  const workbook = workbookOf({ Clients: [["Name"], ["Jo"]] });
  const swollen = workbookOf({ Clients: [[randomBytes(200_000).toString("hex")]] });
  swollen.writeUInt32LE(2 ** 27, swollen.lastIndexOf("PK\x01\x02") + 24);
  const refused = [
    ["%PDF-1.7", /not a CSV/],
    [Buffer.from("d0cf11e0a1b11ae1", "hex"), /old \.xls/],
    [workbook.subarray(0, 200), /damaged/],
    [swollen, /unpacks to over 100 MB/],
    [`Name${"\nJo".repeat(100_001)}`, /100,000 rows/],
    ['Name,Notes\nJo,"6 inches\nAl,', /Row 2 has a stray quote/],
    ["BEGIN:VCALENDAR\nEND:VCALENDAR", /file of appointments/],
    ["Name,Duration,Price\nCut,45,50", /file of services/],
    [caseFile("square-items"), /file of products/],
    ["Who,How\nJo,Walk-in", /No column was found for the client's name/],
    [" \n", /empty/],
  ];
  for (const [file, cause] of refused) await assert.rejects(rowsIn("clients", file), cause);
});
