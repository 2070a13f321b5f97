import { phoneOf } from "../clients/phoneNumber.js";
import { may } from "../core/capabilities.js";
import { inSequence } from "../core/order.js";
import { recentRestore } from "../core/recentRestore.js";
import { holdsTime } from "../schedule/heldTime.js";
import { toIso, toMs } from "../time/units.js";

// Besides money, what a phone gives back to a server that was restored from an older backup.

// A phone may not know that a member has since left, so it never says that one is active.
const member = ({ active, serviceIds, ...fields }) => ({ ...fields, ...(!active && { active }) });

const client = (fields, { business }) => ({ ...fields, phone: fields.phone && phoneOf(fields, business) });

const appointment = (fields, { actor }) => ({
  ...fields,
  notify: false,
  ...(may(actor, "setPrices") && { terms: fields }),
});

/** In order, so that each finds what it names: `[kind, change, capability, data]`. A record with no data is passed over. */
const STEPS = [
  ["businesses", "business.save", "manageBusiness"],
  ["businesses", "automations.save", "market"],
  ["resources", "resource.save", "manageBusiness"],
  ["staff", "staff.save", "manageBusiness", member],
  ["services", "service.save", "manageBusiness"],
  ["staff", "staff.save", "manageBusiness", ({ id, serviceIds = null }) => ({ id, serviceIds })],
  ["packages", "package.save", "manageBusiness"],
  ["coupons", "coupon.save", "manageBusiness"],
  ["products", "product.restore", "setPrices"],
  ["formerClients", "formerClient.restore", "moveData", (fields) => fields.erasedAt && { ...fields, notify: false }],
  ["clients", "client.restore", "member", client],
  ["formerClients", "formerClient.restore", "moveData", (fields) => fields.mergedInto && fields],
  ["clientPrices", "clientPrice.save", "setPrices"],
  ["appointments", "appointment.restore", "member", appointment],
  ["timeOff", "timeOff.save", "member"],
  ["closures", "closure.save", "manageBusiness"],
  ["shifts", "shift.save", "manageBusiness"],
  ["waitlist", "waitlist.save", "allSchedules"],
];

const stepsFor = (actor) => STEPS.filter(([, , capability]) => may(actor, capability));

// A count is set against everyone's payments, which only an owner's phone returns.
const DRAWER_KINDS = ["payments", "tills"];

export const RETURNED_KINDS = [...new Set(STEPS.map(([kind]) => kind)), ...DRAWER_KINDS];

export const kindsReturnedBy = (actor) =>
  new Set([...stepsFor(actor).map(([kind]) => kind), ...(may(actor, "refund") ? DRAWER_KINDS : [])]);

/** On the server: which of a phone's copies, `{ id, updatedAt }`, it lacks or may hold an older version of. */
export function* behindAmong(db, kind, copies, now) {
  const restore = yield* recentRestore(db, now);
  const behind = [];
  for (const { id, updatedAt } of restore ? copies : []) {
    const stored = yield* db.get(kind, id);
    const differs =
      !stored || updatedAt > stored.updatedAt || (updatedAt < stored.updatedAt && updatedAt > restore.backedUpAt);
    if (differs && updatedAt <= restore.restoredAt) behind.push({ id, updatedAt });
  }
  return behind;
}

// What gave up its time goes first, so that whatever took that time finds it free.
const inOrderMade = (a, b) => Number(holdsTime(a)) - Number(holdsTime(b)) || inSequence(a.updatedAt, b.updatedAt);

/** The changes that return the records in `behind`, by kind. */
export function* changesToReturn(db, actor, behind) {
  const business = yield* db.get("businesses", db.businessId);
  // An owner's copy of a client or an appointment says more, so it must count as the later.
  const earlierBy = (type) => Number(type.endsWith(".restore") && !may(actor, "setPrices"));
  return stepsFor(actor).flatMap(([kind, type, , dataOf = (record) => record], step) =>
    [...behind[kind]]
      .sort(inOrderMade)
      .map((record) => ({
        about: `${step}/${record.id}`,
        type,
        updatedAt: toIso(toMs(record.updatedAt) - earlierBy(type)),
        data: dataOf(record, { actor, business }),
      }))
      .filter(({ data }) => data),
  );
}

/** For payments that the server has. A lost one comes back with its method already corrected. */
export const correctionsToReturn = (payments) =>
  payments
    .filter(({ corrections }) => corrections?.length)
    .map(({ id, method, corrections }) => ({
      about: `correction/${id}`,
      type: "payment.correct",
      updatedAt: corrections.at(-1).at,
      data: { id, method },
    }));

/** These follow the money, since a phone's count already allows for the sales that it returns. */
export const stockToReturn = (products) =>
  products.map(({ id, stock, updatedAt }) => ({
    about: `stock/${id}`,
    type: "product.restore",
    updatedAt,
    data: { id, stock, recount: true },
  }));

/** Each count at the moment that it was made, and then the till as it last stood. These follow the money. */
export const countsToReturn = (tills) =>
  tills.flatMap((till) => {
    const { id, date, note, floatCents, closedAt, updatedAt, earlierCounts = [] } = till;
    const counts = [...earlierCounts, ...(closedAt ? [till] : [])].map((count) => ({
      updatedAt: count.closedAt,
      data: { date, floatCents: count.floatCents, countedCents: count.countedCents },
    }));
    const last = { updatedAt, data: { date, floatCents, note, ...(!closedAt && { countedCents: null }) } };
    return [...counts, last].map((save, index) => ({ ...save, about: `count/${id}/${index}`, type: "till.save" }));
  });
