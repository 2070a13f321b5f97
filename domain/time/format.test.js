import assert from "node:assert/strict";
import { test } from "node:test";

import { startOfWeek, weekdaysOf } from "./dates.js";
import { formatDate, formatDayAndTime, formatHour, formatTime, formatTimeRange } from "./format.js";

const inCountry = (country, more) => ({ timeZone: "UTC", country, ...more });
const at = (clock) => `2027-01-12T${clock}:00Z`;

test("the country sets the clock and the order of a date, and the clock can be switched", () => {
  const written = (...business) => formatDayAndTime(at("13:05"), inCountry(...business));
  assert.equal(written("US"), "Tue January 12, 1:05 pm");
  assert.equal(written("DE"), "Tue 12 January, 13:05");
  assert.equal(written("AU"), "Tue 12 January, 1:05 pm");
  assert.equal(written(undefined), "Tue 12 January, 1:05 pm");
  assert.equal(written("US", { clock24: true }), "Tue January 12, 13:05");
  assert.equal(written("GB", { clock24: false }), "Tue 12 January, 1:05 pm");
  assert.equal(written("GB", { clock24: null }), "Tue 12 January, 13:05");
  assert.equal(formatDate("2027-01-12", inCountry("US"), "ddd D MMM YYYY"), "Tue Jan 12, 2027");
  assert.equal(formatDate("2027-01-12", inCountry("US"), "MMMM YYYY"), "January 2027");
});

test("ranges and hours drop only what is repeated", () => {
  assert.equal(formatTimeRange(at("12:30"), at("13:30"), inCountry("US")), "12:30 – 1:30 pm");
  assert.equal(formatTimeRange(at("11:30"), at("12:30"), inCountry("US")), "11:30 am – 12:30 pm");
  assert.equal(formatTimeRange(at("09:30"), at("13:30"), inCountry("FR")), "09:30 – 13:30");
  assert.deepEqual([formatHour(780, inCountry("US")), formatHour(780, inCountry("FR"))], ["1 pm", "13:00"]);
});

test("the week starts on the country's day", () => {
  const starts = ["US", "GB", "EG"].map((country) => startOfWeek("2027-01-10", inCountry(country)));
  assert.deepEqual(starts, ["2027-01-10", "2027-01-04", "2027-01-09"]);
  assert.equal(weekdaysOf(inCountry("US")).join(" "), "sun mon tue wed thu fri sat");
});

test("no time is ever written in the zone of the machine", () => {
  assert.throws(() => formatTime(at("13:05"), {}), /time zone is needed/);
});
