import assert from "node:assert/strict";

import { addDays } from "../../../domain/time/dates.js";
import { dateOf } from "../../../domain/time/zone.js";
import { openShop } from "../openShop.js";
import { businessExamples } from "./business.js";
import { checkoutExamples } from "./checkout.js";
import { clientExamples } from "./clients.js";
import { scheduleExamples } from "./schedule.js";

/*
 * For each type of change, `(salon) => data`: it makes what the change needs, and gives data that
 * `salon.me` may send and that writes something. It names every kind of id that the change takes.
 */
const examples = { ...businessExamples, ...clientExamples, ...scheduleExamples, ...checkoutExamples };

/** A test shop with Ben, a staff member. `example(type, me)` gives valid data for a change. */
export async function openExampleSalon(server) {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const today = dateOf(server.services.now(), shop.business.timeZone);
  let days = 1;

  const salon = {
    ...shop,
    ben,
    today,
    staffId: ben.user.staffId,
    freeDate: () => addDays(today, (days += 1)),
    /** Runs a rule as the server, for what only clients bring about. */
    write: (rule) => server.services.records.write(shop.business.id, rule),

    async example(type, me = shop.owner) {
      assert.ok(examples[type], `Add a valid example of "${type}" to server/testing/examples/.`);
      /** Makes another example's change, as the owner unless `by` says otherwise, and gives its data. */
      const make = async (other, fields, by = shop.owner) =>
        by.change(other, { ...(await salon.example(other, by)), ...fields });
      return examples[type]({ ...salon, me, make });
    },
  };
  return salon;
}
