import assert from "node:assert/strict";

import { journey } from "./support/journey.js";
import { bookFirstClient, setUpSalon } from "./support/steps.js";

/** A running clock that a journey can move forward. */
function clockFrom(instant) {
  let ahead = Date.parse(instant) - Date.now();
  return {
    now: () => Date.now() + ahead,
    /** Gives the app as Ana finds it on opening another phone at that time. */
    async reopenAt(later, { server, open }) {
      ahead = Date.parse(later) - Date.now();
      const app = await open({ as: await server.signIn("ana@example.com") });
      await app.control("More").waitFor();
      return app;
    },
  };
}

async function tapAll(app, ...names) {
  for (const name of names) await app.tap(name);
}

/** Checks rows that can be tapped, by their label and the figure that they end in. */
async function seeFigures(app, figures) {
  for (const [label, value] of Object.entries(figures)) {
    const [start, end] = [label, value].map((words) => words.replace(/[$.]/g, "\\$&"));
    await app.control(new RegExp(`^${start} (.* )?${end}$`)).waitFor();
  }
}

async function printed(app) {
  await app.tap("Print");
  const paper = app.page.frameLocator("#printed-page").locator("body:has(h1)");
  return (await paper.innerHTML()).replace(/(<[^>]+>|\s)+/g, " ");
}

const newYork = clockFrom("2027-02-01T09:00-05:00");

journey(
  "two days from an empty start match a hand calculation, and the second leaves the first alone",
  async (stage) => {
    let app = await stage.open();
    await setUpSalon(app, stage.server, "Sales tax", "8");
    await bookFirstClient(app, "2027-02-01", "10:00");
    await tapAll(app, /Jo Walker/, "Reschedule");
    await app.type("Start", "09:30");
    await tapAll(app, "Move appointment", "Cancel", "Cancel appointment", "Undo");

    // 50.00 + 4.00 tax + 10.00 tip, in cash.
    await tapAll(app, "Check out", "20%", "Cash", "Take $64.00", "Done");
    // 54.00 by check, rung up as cash by mistake.
    await app.goTo("Sales");
    await tapAll(app, "New sale", "Service", "Cut and style", "Cash", "Take $54.00", "Done");
    await tapAll(app, "Walk-in", "Correct the method", "Check");
    await app.see("Corrected from cash by Ana");
    await app.screenshot("books corrected");

    const dayOne = {
      Cash: "$64.00",
      Check: "$54.00",
      Takings: "$118.00",
      Revenue: "$100.00",
      Tax: "$8.00",
      Tips: "$10.00",
    };
    await app.goTo("Till");
    await app.type("Opening float", "100");
    await app.type("Counted cash", "164");
    await app.tap("Close the till");
    await app.see(/^Closed .* by Ana: exactly right\.$/);
    await seeFigures(app, dayOne);
    await app.goTo("Books");
    await seeFigures(app, dayOne);

    // Jo's 54.00 goes back and her tip stays. A cut at 10% off is 45.00 + 3.60.
    app = await newYork.reopenAt("2027-02-02T10:00-05:00", stage);
    await tapAll(app, "More", "Sales", "Jo Walker", "Refund", "Cut and style", "Refund $54.00", "Give refund");
    await app.see("Refunds");
    await tapAll(app, "Back", "New sale", "Service", "Cut and style");
    await app.type("Discount", "10");
    await tapAll(app, "Cash", "Take $48.60", "Done", "Back", "Till", "Count notes and coins");

    // Yesterday's float of 100.00 − 54.00 + 48.60 is 94.60, and the drawer holds 94.50.
    for (const [worth, count] of Object.entries({ "$20.00": "4", "$10.00": "1", "$1.00": "4", "$0.25": "2" })) {
      await app.type(worth, count);
    }
    await app.see("$94.60");
    await app.screenshot("books counting");
    await app.tap("Close the till");
    await app.see(/^Closed .*\$0\.10 short\.$/);
    await seeFigures(app, { Cash: "−$5.40", Takings: "−$5.40", Revenue: "−$5.00", Tax: "−$0.40", Tips: "$0.00" });

    await app.tap("Previous day");
    await app.see(/^Closed .* by Ana: exactly right\.$/);
    await seeFigures(app, dayOne);
    await app.seeNo(/not been checked out/);
    await tapAll(app, "Back", "Books");
    await seeFigures(app, { Cash: "$58.60", Takings: "$112.60", Revenue: "$95.00", Tax: "$7.60", Total: "$112.60" });
    await tapAll(app, "Back", "Earnings", "Ana");
    await seeFigures(app, { "Jo Walker · Refund": "$0.00", "Jo Walker Sale 1": "$10.00" });
    await tapAll(app, "Back", "Back", "Analytics");
    await app.see("$95.00");
    await tapAll(app, "Day", "Previous day");
    await app.see("$100.00");
    await app.goTo("Schedule?date=2027-02-01");
    await app.tap(/Jo Walker/);
    await app.see("Completed · refunded");
    await app.control("Check out again").waitFor();
    await app.screenshot("books refunded visit");
  },
  { now: newYork.now },
);

const berlin = clockFrom("2027-02-01T09:00+01:00");

journey(
  "a Berlin salon takes a deposit, checks out, refunds, pays out, closes and reads its month",
  async (stage) => {
    let app = await stage.open({ locale: "de-DE", timezoneId: "Europe/Berlin" });
    await setUpSalon(app, stage.server, "MwSt.", "19");
    await bookFirstClient(app, "2027-02-05", "10:00");
    await tapAll(app, /Jo Walker/, "Take a deposit");
    await app.type("Another amount", "20");
    await tapAll(app, "Go to payment", "Cash", "Take €20.00", "Done");
    await app.goTo("ProductForm");
    for (const [label, typed] of [
      ["Product name", "Tea"],
      ["Price", "10,70"],
      ["Stock", "9"],
      ["Its own rate (optional)", "7"],
    ]) {
      await app.type(label, typed);
    }
    await app.tap("Save");
    await app.seeNo("New product");
    await app.goTo("Settings");
    await app.tap("Sales tax");
    await app.see("A €50.00 price costs the client €50.00, of which €7.98 is tax");
    await app.type("Your tax number", "DE123456789");
    await app.screenshot("books tax");
    await tapAll(app, "Save", "Staff", "Ana");
    await app.type("Commission", "40");
    await app.type("Commission on products", "10");
    await app.tap("Save");
    await app.see(/40% commission/);
    await app.goTo("Books");
    await seeFigures(app, { Takings: "€20.00", Revenue: "€0.00", Prepaid: "€20.00" });
    await app.tap("What you owe");
    await seeFigures(app, { "Jo Walker": "€20.00" });

    // 50.00 + 2 × 10.70 is 71.40, less the deposit. One tea then comes back, for cash.
    app = await berlin.reopenAt("2027-02-05T11:00+01:00", stage);
    await tapAll(app, /Jo Walker/, "Check out", "Product", "Tea", "Product", "Tea", "Cash", "Take €51.40");
    await app.see(/DE123456789/);
    await app.tap("Done");
    await app.goTo("Sales");
    await tapAll(app, /^Jo Walker.*€71\.40/, "Refund", "Increase Tea", "Cash", "Refund €10.70", "Give refund");
    await app.see("Part refunded");

    // 100.00 + 51.40 − 10.70 − 12.00 is 128.70.
    await app.goTo("Till");
    await app.tap("Pay out");
    await app.type("Amount", "12");
    await app.tap("Record cash out");
    await app.see("The reason is required.");
    await app.type("Reason", "Milk <b>");
    await app.tap("Record cash out");
    await app.type("Opening float", "100");
    await app.type("Counted cash", "128,70");
    await app.tap("Close the till");
    await app.see(/exactly right\.$/);
    await seeFigures(app, { Takings: "€40.70", Revenue: "€52.02", Prepaid: "−€20.00", Credit: "€20.00" });
    await app.screenshot("books till closed");
    assert.match(await printed(app), /Counted €128\.70 Difference exactly right .*Milk &lt;b&gt; .*−€12\.00/);

    // 50.00 holds 7.98 at 19%, and 10.70 holds 0.70 at 7%.
    await app.goTo("Books");
    await seeFigures(app, {
      Takings: "€60.70",
      Revenue: "€52.02",
      "MwSt.": "€8.68",
      "MwSt. 19% On €42.02": "€7.98",
      "MwSt. 7% On €10.00": "€0.70",
      "Paid out": "−€12.00",
    });
    assert.match(await printed(app), /DE123456789 Books for February 2027 .*Takings €60\.70 .*Total €60\.70/);
    await app.tap("MwSt. 7%");
    await seeFigures(app, { "Jo Walker Sale 2 · Refund": "−€0.70", "Jo Walker Sale 2": "€1.40" });
    await app.tap("Jo Walker");
    await app.see("Part refunded");
    // 40% of 42.02 is 16.81, and 10% of 10.00 is 1.00.
    await app.goTo("Earnings");
    await seeFigures(app, { Ana: "€17.81" });
  },
  { now: berlin.now },
);
