import assert from "node:assert/strict";
import { test } from "node:test";

import { dialLinkOf, formatPhoneNumber, parsePhone, parsePhoneNumber, phoneOf } from "./phoneNumber.js";

test("a number is shown as it is dialled from the business's country", () => {
  assert.equal(formatPhoneNumber("+12125550100", {}), "(212) 555-0100");
  assert.equal(formatPhoneNumber("+442079460958", { country: "GB" }), "020 7946 0958");
  assert.equal(formatPhoneNumber("+442079460958", { country: "US" }), "+44 20 7946 0958");
  assert.equal(formatPhoneNumber("+12125550100", { country: "ZZ" }), "+1 212 555 0100");
});

test("a number from abroad is read after any country's international prefix, or 00", () => {
  const cases = [
    ["AU", "0011 1 212 555 0100"],
    ["KR", "00700 1 212 555 0100"],
    ["KR", "001 1 212 555 0100"],
    ["KR", "001 212 555 0100"],
    ["JP", "010 1 212 555 0100"],
    ["RU", "8 10 1 212 555 0100"],
    ["GB", "001 212 555 0100"],
    ["US", "(001) 212 555 0100"],
    ["DE", "+001 212 555 0100"],
    ["FR", "\u202a+1 (212) 555\u20110100\u202c"],
  ];
  for (const [country, typed] of cases) assert.equal(parsePhoneNumber(typed, { country }), "+12125550100", typed);
  for (const typed of ["011 44 20 7946 0958", "0044 20 7946 0958", "+44 (0)20 7946 0958"]) {
    assert.equal(parsePhoneNumber(typed, {}), "+442079460958", typed);
  }
  for (const typed of ["0011", "555", "212 555 0100 / 212 555 0101"]) {
    assert.throws(() => parsePhone(typed, {}), /full phone number/, typed);
  }
});

test("an extension is kept, shown and dialled, and refused where the number is only texted", () => {
  const office = { phone: "+12125550100", phoneExtension: "12" };
  for (const ending of ["x12", " ext. 12", " #12", ",12", " extension 12", " (ext 12)", ";ext=12"]) {
    assert.deepEqual(parsePhone(`212 555 0100${ending}`, {}), office, ending);
  }
  for (const country of ["US", "GB"]) assert.deepEqual(parsePhone(phoneOf(office, { country }), { country }), office);
  assert.equal(dialLinkOf(office), "tel:+12125550100,12");
  assert.throws(() => parsePhoneNumber("212 555 0100 x12", {}), /cannot reach an extension/);
});
