import { creditOf } from "../../domain/checkout/sale/credit.js";
import { askedToStop } from "../../domain/marketing/consent.js";
import { byStart } from "../../domain/schedule/heldTime.js";
import { priceOf } from "../../domain/schedule/prices.js";
import { toMs } from "../../domain/time/units.js";
import { rangeOfDates } from "../../domain/time/zone.js";
import { amount, CLIENT_COLUMNS, wallTime } from "./cells.js";
import { byDates, everyRecord } from "./sources.js";

// These headers are the ones that imports/files/layouts.js reads back.

const OWN_ID = { "Chairside ID": ({ id }) => id };
const CLIENT_ID = { "Client ID": ({ client }) => client?.id };

const FOR_SALE = {
  Taxed: ({ taxable }) => taxable,
  "Tax rate": ({ taxRatePct }) => taxRatePct,
  Active: ({ active }) => active,
  ...OWN_ID,
};

function* appointmentsOn(db, { from, to }) {
  const span = rangeOfDates(from, to, (yield* db.business()).timeZone);
  const rows = [];
  for (const appointment of (yield* db.during("appointments", ...span)).sort(byStart)) {
    if (toMs(appointment.start) < span[0]) continue;
    rows.push({
      ...appointment,
      client: yield* db.get("clients", appointment.clientId),
      priceCents: yield* priceOf(db, appointment),
    });
  }
  return rows;
}

function* withMembers(db, service) {
  const terms = [];
  for (const own of service.byStaff ?? []) terms.push({ ...own, name: (yield* db.need("staff", own.staffId)).name });
  return { ...service, terms };
}

const termsLine = ({ name, priceCents, durationMin }, business) =>
  `${name}: ${[amount(priceCents, business)?.figure, durationMin && `${durationMin} min`].filter(Boolean).join(", ")}`;

export const listTables = {
  clients: {
    rows: everyRecord("clients"),
    columns: {
      Name: ({ name }) => name,
      Phone: (client) => CLIENT_COLUMNS.Phone({ client }),
      Email: ({ email }) => email,
      Notes: ({ notes }) => notes,
      Alert: ({ alert }) => alert,
      Tags: ({ tags }) => tags.join(", "),
      "Accepts marketing": (client) => (askedToStop(client) ? "Unsubscribed" : client.marketingOptIn),
      "Last visit": ({ lastVisitAt }, business) => lastVisitAt && wallTime(lastVisitAt, business),
      "Days until rebooking": ({ rebookAfterDays }) => rebookAfterDays,
      Archived: ({ archived }) => archived,
      "Total spent": ({ totalSpendCents }, business) => amount(totalSpendCents, business),
      Credit: (client, business) => amount(creditOf(client), business),
      ...OWN_ID,
    },
  },

  appointments: {
    rows: byDates(["appointments"], appointmentsOn),
    columns: {
      Start: ({ start }, business) => wallTime(start, business),
      End: ({ end }, business) => wallTime(end, business),
      ...CLIENT_COLUMNS,
      Service: ({ serviceId }, business, names) => names.get(serviceId),
      Member: ({ staffId }, business, names) => names.get(staffId),
      Status: ({ status }) => status.replace("_", "-"),
      Price: ({ priceCents }, business) => amount(priceCents, business),
      Notes: ({ note }) => note,
      "Cancellation reason": ({ cancelReason }) => cancelReason,
      "Booked through": ({ source }) => source,
      "Weeks between repeats": ({ repeatWeeks }) => repeatWeeks,
      "Repeats before it": ({ seriesId, occurrence }) => seriesId && occurrence,
      "Series ID": ({ seriesId }) => seriesId,
      "Visit ID": ({ visitId }) => visitId,
      ...CLIENT_ID,
      ...OWN_ID,
    },
  },

  services: {
    rows: everyRecord("services", withMembers),
    columns: {
      Name: ({ name }) => name,
      Category: ({ category }) => category,
      "Duration (min)": ({ durationMin }) => durationMin,
      Price: ({ priceCents }, business) => amount(priceCents, business),
      "Gap starts after (min)": ({ gapStartMin }) => gapStartMin ?? 0,
      "Gap (min)": ({ gapMin }) => gapMin ?? 0,
      "Clean-up (min)": ({ bufferMin }) => bufferMin ?? 0,
      "Members' own terms": ({ terms }, business) => terms.map((own) => termsLine(own, business)).join("\n"),
      "Shown online": ({ listed }) => listed !== false,
      ...FOR_SALE,
    },
  },

  products: {
    rows: everyRecord("products"),
    columns: {
      Name: ({ name }) => name,
      Barcode: ({ barcode }) => barcode,
      Price: ({ priceCents }, business) => amount(priceCents, business),
      Cost: ({ costCents }, business) => amount(costCents, business),
      Stock: ({ stock }) => stock,
      "Low-stock level": ({ lowStockAt }) => lowStockAt,
      ...FOR_SALE,
    },
  },
};
