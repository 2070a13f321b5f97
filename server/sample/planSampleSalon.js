import { randomUUID } from "node:crypto";

import { WEEKDAYS } from "../../domain/time/dates.js";
import { DAY } from "../../domain/time/units.js";
import { planAppointments } from "./planAppointments.js";
import { planMarketing } from "./planMarketing.js";
import { planMessages } from "./planMessages.js";
import { planProducts } from "./planProducts.js";
import { planRosters } from "./planRosters.js";
import { planSales } from "./planSales.js";

const SERVICES = [
  { name: "Cut and style", durationMin: 60, priceCents: 5000 },
  { name: "Colour", durationMin: 90, priceCents: 9500, gapStartMin: 30, gapMin: 40 },
  { name: "Blow-dry", durationMin: 45, priceCents: 3500 },
  { name: "Highlights", durationMin: 90, priceCents: 12000, bufferMin: 15 },
  { name: "Beard trim", durationMin: 30, priceCents: 2000 },
  { name: "Fringe trim", durationMin: 15, priceCents: 1000 },
];

const CLIENTS = `Dana Reyes, Eli Moreau, Farah Khan, Gus Tanaka, Hana Silva, Ivo Petrov, Jo Walker, Kemi Adeyemi,
  Léa Dubois, Marco Rossi, Nadia Haddad, Owen Brooks, Priya Nair, Quinn O'Neill, Rosa Álvarez, Sam Lindqvist,
  Tessa Young, Umar Farouk, Vera Novak, Wes Carter, Ximena Soto, Yuki Mori, Zoë Fischer, Aaron Levy`.split(/,\s+/);

const withId = (fields) => ({ id: randomUUID(), ...fields });

/** An invented salon around today's date: its `changes`, as `{ type, data, at? }`, and outside booking `requests`. */
export function planSampleSalon({ now, timeZone }) {
  const [owner, ...team] = ["Ana", "Ben", "Chloe"].map((name) => withId({ name, commissionPct: 40 }));
  const services = SERVICES.map((service) => withId({ ...service, category: "Hair" }));
  const products = planProducts();
  const clients = CLIENTS.map((name, index) =>
    withId({
      name,
      phone: `+1212555${String(100 + index).padStart(4, "0")}`,
      email: `client${index + 1}@example.com`,
      marketingOptIn: index % 3 !== 2,
      tags: index % 5 === 0 ? ["VIP"] : [],
    }),
  );
  const business = withId({
    name: "Sample Salon",
    timeZone,
    currency: "USD",
    country: "US",
    taxRatePct: 8,
    hours: Object.fromEntries(WEEKDAYS.map((day) => [day, [["09:00", "18:00"]]])),
    ownerStaffId: owner.id,
    ownerName: owner.name,
  });

  const opened = now - 60 * DAY;
  const saveEach = (type, records) => records.map((data, index) => ({ type, data, at: opened + index + 1 }));
  const schedule = planAppointments({ now, timeZone, team: [owner, ...team], services, clients });
  const changes = [
    { type: "business.setup", data: business, at: opened },
    ...saveEach("staff.save", team),
    ...saveEach("service.save", services),
    ...saveEach("product.save", products),
    ...saveEach("client.save", clients),
    ...planMarketing(),
    ...planMessages({ clients, now }),
    ...planRosters({ now, business, team: [owner, ...team], services, clients }),
    ...schedule.changes,
    ...planSales({ now, taxRatePct: business.taxRatePct, ...schedule, services, products }),
  ];
  return { changes, requests: schedule.requests };
}
