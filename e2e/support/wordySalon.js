import { saleOfOneCut } from "../../reader/testing/saleOfOneCut.js";
import { addShampoo, bookTomorrow } from "../../server/testing/checkoutFixtures.js";
import { sellForCash } from "../../server/testing/sellForCash.js";
import { newId } from "../../server/testing/testClient.js";
import { addDays } from "../../domain/time/dates.js";
import { DAY, toIso, toMs } from "../../domain/time/units.js";
import { dateOf } from "../../domain/time/zone.js";
import { paramsFor } from "./routes.js";
import { linkSentTo } from "./steps.js";

const name = "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh de la Cruz";

async function refundToCard(salon) {
  const { owner } = salon;
  const { id: saleId, lines } = await owner.change("sale.save", saleOfOneCut(salon));
  const card = { method: "card_reader", status: "succeeded", brand: "Mastercard", last4: "4444" };
  await owner.change("payment.record", { id: newId(), saleId, amountCents: 5400, ...card });
  await owner.change("sale.refund", { id: newId(), saleId, lines: [{ lineId: lines[0].id, qty: 1 }] });
  return saleId;
}

/**
 * A salon with one of everything, each under a very long name, and the same on any day. Gives its
 * `owner`, the `paramsOf` each screen that opens a record, and the paths of its `publicPages`.
 */
export async function createWordySalon(server) {
  const salon = await server.createSalon({ name });
  const { owner, business } = salon;
  const save = async (kind, fields) => (await owner.change(`${kind}.save`, { id: newId(), ...fields })).id;
  const serviceId = await save("service", { name, durationMin: 90, priceCents: 123450 });
  const staffId = await save("staff", { name, email: "invited@example.com", commissionPct: 40 });
  const client = await salon.addClient({ name, email: "client@example.com", phone: "212 555 0100", tags: ["VIP"] });
  const clientId = client.id;
  const product = await addShampoo(salon, { name, stock: 2 });
  const couponId = await save("coupon", { code: "WELCOME10", type: "percent", value: 10 });
  const packageId = await save("package", { name, serviceId, sessions: 5, priceCents: 500000 });
  const campaignId = await save("campaign", { name, channel: "email", audience: { type: "all" }, body: name });

  const { id, start } = await bookTomorrow(salon, { clientId, serviceId, staffId });
  const request = { id: newId(), serviceId, start, name, source: "marketplace" };
  await server.request("POST", `/public/businesses/${business.id}/bookings`, request);
  const visit = await bookTomorrow(salon, { clientId, serviceId, staffId, start: toIso(toMs(start) - 3 * DAY) });
  const lines = [
    { refId: serviceId, unitCents: 123450, appointmentId: visit.id, staffId },
    { kind: "product", refId: product.id, unitCents: product.priceCents },
  ];
  const { id: saleId } = await sellForCash(owner, lines, { clientId });
  const unpaid = { saleId: (await owner.change("sale.save", saleOfOneCut(salon))).id };
  await owner.change("message.send", { id: newId(), clientId, text: `Hello ${name}` });

  const home = await linkSentTo(server, client.email);
  await server.request("POST", `${home}/review`, new URLSearchParams({ rating: 4, text: name }));
  const date = addDays(dateOf(Date.now(), business.timeZone), 1);
  const booking = `/book/${business.id}`;

  return {
    owner,
    paramsOf: {
      Schedule: { date },
      ...paramsFor({ appointment: { id, clientId, serviceId }, saleId, productId: product.id, staffId }),
      // A time that is taken, so that saving it shows the conflict.
      NewAppointment: { clientId, serviceId, staffId, start },
      CardPayment: unpaid,
      ManualCard: unpaid,
      CardRefund: { saleId: await refundToCard(salon) },
      CouponForm: { id: couponId },
      PackageForm: { id: packageId },
      Campaign: { id: campaignId },
    },
    publicPages: {
      marketplace: "/marketplace",
      business: booking,
      time: `${booking}/time?serviceId=${serviceId}&date=${date}`,
      home,
      messages: `${home}/messages`,
      review: `${home}/review`,
      cancel: `${home}/cancel/${id}`,
    },
  };
}
