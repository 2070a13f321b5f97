import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { RecordReader, runSync } from "../core/RecordReader.js";
import { searchClients } from "./search.js";
import { parseTags } from "./tags.js";

const inParts = (clients) => [0, 1, 2].map((part) => clients.filter((_, index) => index % 3 === part));
const search = (clients, ...args) => runSync(searchClients(new RecordReader("salon"), ...args), () => inParts(clients));
const namesFor = (...args) => search(CLIENTS, ...args).map(({ name }) => name);

const CLIENTS = [
  { name: "Zoë O’Neill", phone: "+12125550100", lastVisitAt: "2027-01-02T15:00:00.000Z" },
  { name: "Anne-Marie Groß", phone: "+442079460958", lastVisitAt: "2027-01-05T15:00:00.000Z" },
  { name: "bo lind", phone: null, lastVisitAt: null },
  { name: "李雷", phone: null, lastVisitAt: null },
  { name: "Carl Gone", phone: null, lastVisitAt: null, archived: true },
];

test("clients are listed by last visit, then by name, with the archived apart", () => {
  assert.deepEqual(namesFor(""), ["Anne-Marie Groß", "Zoë O’Neill", "bo lind", "李雷"]);
  assert.deepEqual(namesFor("", { archived: true }), ["Carl Gone"]);
});

test("a name or number is found whatever its case, accents, order or punctuation", () => {
  for (const typed of [
    "ZOE",
    "o'neill",
    "oneill zo",
    "(212) 555-01",
    "+1 212 555 0100",
    "0100",
    "212 555 0100 ext. 12",
  ]) {
    assert.deepEqual(namesFor(typed), ["Zoë O’Neill"], typed);
  }
  for (const typed of ["anne marie", "Anne-Marie", "gross", "020 7946", "0044 20", "011 44 20 7946 0958"]) {
    assert.deepEqual(namesFor(typed), ["Anne-Marie Groß"], typed);
  }
  assert.deepEqual(namesFor("李"), ["李雷"]);
  assert.deepEqual(namesFor("999"), []);
});

test("a limited search gives the start of the whole list", () => {
  const visit = fc.option(fc.constantFrom("2027-01-01T10:00:00.000Z", "2027-01-02T10:00:00.000Z"));
  const clients = fc.array(fc.record({ name: fc.stringMatching(/^[abc]{1,3}$/), lastVisitAt: visit }), {
    maxLength: 40,
  });
  const property = fc.property(clients, fc.integer({ min: 1, max: 10 }), (all, limit) => {
    const expected = all
      .filter(({ name }) => name.includes("a"))
      .sort((a, b) => (b.lastVisitAt ?? "").localeCompare(a.lastVisitAt ?? "") || a.name.localeCompare(b.name));
    assert.equal(JSON.stringify(search(all, "a", { limit })), JSON.stringify(expected.slice(0, limit)));
  });
  fc.assert(property, { seed: 1 });
});

test("typed tags lose their blanks and repeats", () => {
  assert.deepEqual(parseTags(" VIP, colour ,, vip;new"), ["VIP", "colour", "new"]);
});
