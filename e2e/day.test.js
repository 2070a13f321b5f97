import assert from "node:assert/strict";
import { after } from "node:test";
import { setTimeout } from "node:timers/promises";

import { addDays } from "../domain/time/dates.js";
import { formatDate } from "../domain/time/format.js";
import { dateOf } from "../domain/time/zone.js";
import { startCarriers } from "../server/testing/carriers.js";
import { openSchedule } from "../server/testing/openSchedule.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

const { SMTP_URL } = (await startCarriers({ after })).env;
const today = () => dateOf(Date.now(), "America/New_York");

async function until(isDone) {
  while (!(await isDone())) await setTimeout(100, null, { ref: false });
}

journey(
  "a staff member sees a regular out: message, another service, Wi-Fi drop, receipt, next visit",
  async ({ server, open }) => {
    const salon = await openSchedule(server, addDays(today(), 1));
    await salon.addService();
    const ben = await salon.addStaff();
    const { id: clientId } = await salon.addClient({ phone: "212 555 0100" });
    const { id } = await salon.book("10:00", { clientId, staffId: ben.user.staffId });
    const app = await open({ as: ben, path: `/app/Schedule?date=${salon.date}` });
    await app.tap("Continue");

    await app.tap("Jo Walker");
    await app.screenshot("day appointment");
    await app.tap("Message client");
    await app.type("Message", "We are ready for you");
    await app.tap("Send");
    await app.see(/^Sent$/);
    await app.tap("Back");

    await app.tap("Check out");
    await app.tap("No, check out now");
    await app.tap("Cut");
    await app.tap("Service, Cut");
    await app.tap("Colour");
    await app.see("Total$102.60");
    await server.stop();
    await app.tap("Manual card");
    await app.see("Connection needed.");
    await app.tap("Split");
    await app.tap("Cash");
    await app.tap("$60.00");
    await app.tap("Take $60.00");
    await app.see("Give $8.70 change");
    await app.tap("Cash");
    await app.tap("Take $51.30");
    await app.tap("Text");
    assert.equal(await app.field("Phone number").inputValue(), "(212) 555-0100");
    await app.tap("Send");
    await app.see("will be sent when the phone is back online");
    await app.screenshot("day receipt kept");
    await server.start();
    await app.see("The text was saved locally");
    const [sale] = await salon.owner.records("sales");
    assert.deepEqual([sale.status, sale.needsReview], ["paid", false]);
    assert.equal((await salon.owner.record("appointments", id)).saleId, sale.id);

    await app.tap("Done");
    await app.tap(/^Jo Walker.*Paid/);
    await app.tap("View sale");
    await app.see("Sale 1");
    await app.tap("Back");
    await app.tap("Book again");
    await app.see(`${formatDate(addDays(salon.date, 28), {})}, 10:00 am`);
    await app.tap("+6 wk");
    await app.screenshot("day next visit");
    await app.tap("Save appointment");
    await app.see(`Booked for ${formatDate(addDays(salon.date, 42), {})}, 10:00 am`);
  },
);

// The server reads these afresh at each start.
const settings = {};

journey(
  "the owner sends a failed notice again, cancels the rest of a series and voids a sale back to its card",
  async ({ server, open }) => {
    const salon = await openSchedule(server, addDays(today(), 1));
    const { owner } = salon;
    const { id: clientId } = await salon.addClient({ phone: "212 555 0100" });

    // Outside local mode, a text with no gateway fails at once.
    await server.stop();
    Object.assign(settings, { PUBLIC_URL: server.url, SMTP_URL });
    await server.start();
    const repeat = { everyWeeks: 1, count: 4 };
    await owner.change("visit.book", { id: newId(), clientId, repeat, items: [salon.booking("10:00")] });
    await until(async () => (await salon.appointments())[0].delivery);
    await server.stop();
    Object.assign(settings, { PUBLIC_URL: undefined, SMTP_URL: undefined });
    await server.start();

    const [first, , third] = await salon.appointments();
    const app = await open({ as: owner, path: `/app/Appointment?id=${first.id}` });
    await app.control(/The client was not told/).waitFor();
    await app.screenshot("day failed notice");
    await app.tap(/Send again/);
    await app.seeNo("The client was not told");
    assert.match(server.outbox().at(-1).text, /is confirmed/);

    await app.tap("Check out");
    await app.tap("No, check out now");
    await app.tap("Split");
    await app.tap("Card reader");
    await app.tap("Pair a reader");
    await app.tap("Practice reader");
    await app.tap("Continue");
    await app.tap("Charge $27.00");
    await app.tap("Void sale");
    await app.see("Visa ending 4242: return $27.00 in the next step.");
    await app.screenshot("day void");
    await app.tap("Void sale");
    await app.tap("Refund to the card");
    await app.tap("Done");
    await app.see("Returned on voiding");
    await until(async () => (await owner.records("sales"))[0].refundDueCents === 0);

    await app.goTo(`Appointment?id=${third.id}`);
    await app.tap("Cancel");
    await app.tap("This and following (2)");
    await app.tap("Client asked");
    await app.screenshot("day cancel series");
    await app.tap("Cancel appointment");
    await app.see("Reason: Client asked");
    await until(async () => (await salon.appointments())[2].cancelReason);
    assert.deepEqual(
      (await salon.appointments()).map(({ status }) => status),
      ["confirmed", "confirmed", "cancelled", "cancelled"],
    );
  },
  { env: settings },
);
