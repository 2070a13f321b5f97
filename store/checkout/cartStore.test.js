import assert from "node:assert/strict";
import { after, test } from "node:test";

import { AxiosError } from "axios";

import { tipFromShares } from "../../domain/checkout/cart/amounts.js";
import { cardAwaitingCredit } from "../../domain/checkout/cart/creditPlan.js";
import {
  addLine,
  changeLine,
  chooseClient,
  removeLine,
  setQuantity,
  swapService,
} from "../../domain/checkout/cart/edits.js";
import { appointmentsToAdd, payableInAdvance, unpaidCount } from "../../domain/checkout/cart/findCart.js";
import { priceCart, saleToCharge } from "../../domain/checkout/cart/priceCart.js";
import { HOUR, toIso, toMs } from "../../domain/time/units.js";
import { recentCounts, shelf } from "../../domain/checkout/cart/shelves.js";
import { dateOf } from "../../domain/time/zone.js";
import { addShampoo, bookTomorrow, sellUntaxed } from "../../server/testing/checkoutFixtures.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { newId } from "../../server/testing/testClient.js";
import { createCartStore, KEPT_CARTS } from "./cartStore.js";
import { createTestPhone } from "../testing/createTestPhone.js";

const server = await startTestServer();
after(() => server.close());

async function openCounter(options, from = {}) {
  const phone = await createTestPhone(server, options);
  const carts = createCartStore(phone);
  const opened = carts.find(from);
  await carts.edit(opened, (cart) => cart);
  const bill = () => phone.read(priceCart, carts.find({ saleId: opened.id }), Date.now());
  const edit = (change, ...args) => carts.edit(opened, (cart) => change(cart, ...args));
  return {
    phone,
    carts,
    bill,
    edit,
    add: (kind, refId, fields) => edit(addLine, { id: newId(), kind, refId, ...fields }),
    set: (fields) => edit((cart) => ({ ...cart, ...fields })),
    payCash: (amountCents = bill().dueCents) => carts.takeByHand(bill(), { id: newId(), method: "cash", amountCents }),
  };
}

test("a cart survives closing the app, and is gone once it is paid", async () => {
  const salon = await server.createSalon();
  const { id: productId } = await addShampoo(salon);
  const before = await openCounter({ session: salon.owner });
  await before.add("product", productId);
  await before.add("product", productId);
  await before.set({ tip: { percent: 15 } });
  await before.phone.close();

  const { carts, bill, payCash } = await openCounter({ disk: before.phone.disk });
  assert.deepEqual([bill().lines.length, bill().lines[0].qty, bill().totalCents], [1, 2, 4920]);
  await payCash();
  assert.deepEqual(carts.find({}).lines, []);
});

test("a cart follows a price change until its first payment, and not after", async () => {
  const { owner, service } = await server.createSalon({ taxRatePct: 0 });
  const { phone, add, bill, payCash } = await openCounter({ session: owner });
  await add("service", service.id);
  await phone.dispatch("service.save", { id: service.id, priceCents: 6000 });
  await payCash(2000);
  await phone.dispatch("service.save", { id: service.id, priceCents: 9000 });
  assert.deepEqual([bill().totalCents, bill().dueCents], [6000, 4000]);

  await payCash();
  await phone.sync();
  const sales = await owner.records("sales");
  assert.deepEqual(
    sales.map(({ status, needsReview }) => [status, needsReview]),
    [["paid", false]],
  );
});

test("what the server would refuse is refused before cash is taken", async () => {
  const salon = await server.createSalon();
  const { phone, add, set, edit, bill, payCash } = await openCounter({ session: await salon.addStaff() });
  await add("giftcard", newId(), { unitCents: 5000 });
  assert.throws(() => edit(setQuantity, bill().lines[0].id, -1), /quantity must be a whole number from 1/);
  for (const [type, typed, refusal] of [
    ["percent", "101", /between 0 and 100/],
    ["amount", "50.01", /more than the subtotal/],
    ["percent", "10", /Only the owner can discount a gift card/],
  ]) {
    await set({ discount: { type, typed } });
    await assert.rejects(payCash(), refusal);
  }
  assert.equal(bill().discountsGiftCard, true);
  assert.deepEqual(phone.state.getState().queue, []);
});

test("a repeated payment is taken once", async () => {
  const { owner, service } = await server.createSalon();
  const { phone, carts, add, bill } = await openCounter({ session: owner });
  await add("service", service.id);
  const [shown, payment] = [bill(), { id: newId(), method: "check", amountCents: 2000, checkNumber: "7" }];
  await Promise.all([carts.takeByHand(shown, payment), carts.takeByHand(shown, payment)]);
  await phone.sync();
  assert.deepEqual(
    (await owner.records("payments")).map(({ amountCents }) => amountCents),
    [2000],
  );
});

test("a package session needs a connection, and a total of 0 closes as cash of 0", async () => {
  const salon = await server.createSalon();
  const { owner, service } = salon;
  const { id: clientId } = await salon.addClient();
  const offer = { id: newId(), name: "Two cuts", serviceId: service.id, sessions: 2, priceCents: 8000 };
  await owner.change("package.save", offer);
  await sellUntaxed(salon, { kind: "package", refId: offer.id, unitCents: 8000 }, { clientId });
  const { id: appointmentId } = await bookTomorrow(salon, { clientId });
  const { phone, edit, bill, payCash } = await openCounter({ session: owner }, { appointmentId });
  const [line] = bill().lines;
  await edit(changeLine, line.id, { clientPackageId: line.offer.id });

  phone.link.down = true;
  await phone.refresh();
  await assert.rejects(payCash(0), { code: "connection_needed" });
  phone.link.down = false;
  await phone.refresh();
  await payCash(0);
  assert.equal(bill().status, "paid");
  assert.equal((await owner.records("clientPackages"))[0].remaining, 1);
});

test("a sale that was set aside resumes on another phone with the same figures", async () => {
  const { owner, service } = await server.createSalon();
  const first = await openCounter({ session: owner });
  await first.add("service", service.id);
  await first.set({ discount: { type: "amount", typed: "12,50" }, tip: { percent: 18 } });
  const shown = first.bill();
  await first.carts.setAside(shown);
  await first.phone.sync();
  assert.deepEqual(first.carts.find({}).lines, []);

  const second = await openCounter({ session: owner }, { saleId: shown.sale.id });
  assert.deepEqual(second.bill().figures, shown.figures);
  assert.equal(second.bill().totalCents, 4950);
});

test("the most sold product is offered first", async () => {
  const salon = await server.createSalon();
  await addShampoo(salon);
  const wax = await addShampoo(salon, { name: "Wax", barcode: "WAX" });
  await sellUntaxed(salon, { kind: "product", refId: wax.id, unitCents: 2000 });
  const { phone } = await openCounter({ session: salon.owner });
  const counts = phone.read(recentCounts, dateOf(Date.now(), salon.business.timeZone));
  const namesFor = (typed) => phone.read(shelf, "product", { counts, typed, limit: 5 }).items.map(({ name }) => name);
  assert.deepEqual(namesFor("poo"), ["Shampoo"]);
  assert.deepEqual(namesFor(""), ["Wax", "Shampoo"]);
});

test("cash is refused when less is due than the sheet was opened for", async () => {
  const { owner, service } = await server.createSalon();
  const { carts, add, bill, payCash } = await openCounter({ session: owner });
  await add("service", service.id);
  const shownEarlier = bill();
  await payCash(2000);
  await assert.rejects(payCash(5400), { code: "due_changed" });
  const cash = { id: newId(), method: "cash", amountCents: 5400 };
  await assert.rejects(carts.takeByHand(shownEarlier, cash), { code: "due_changed" });
});

test("a link that drops unnoticed never says that a payment will be sent later", async () => {
  const { owner, service } = await server.createSalon();
  const { phone, carts, add, bill } = await openCounter({ session: owner });
  await add("service", service.id);
  phone.link.down = true;
  await assert.rejects(carts.openOnline(bill()), { code: "connection_needed" });
});

test("a kept cart follows its appointment to a colleague, and another service takes its own price", async () => {
  const salon = await server.createSalon();
  const { staffId } = (await salon.addStaff()).user;
  const colour = await salon.owner.change("service.save", {
    id: newId(),
    name: "Colour",
    durationMin: 90,
    priceCents: 9500,
  });
  const { id, start } = await bookTomorrow(salon);
  const { phone, edit, set, bill } = await openCounter({ session: salon.owner }, { appointmentId: id });
  await set({ tip: { cents: 500 } });
  await phone.dispatch("appointment.move", { id, start, staffId });
  assert.deepEqual(bill().tips, [{ staffId, cents: 500 }]);

  await edit(changeLine, bill().lines[0].id, { unitCents: 4500 });
  await edit(swapService, bill().lines[0].id, colour.id);
  assert.deepEqual([bill().lines[0].unitCents, bill().lines[0].appointmentId], [9500, id]);
});

test("the unpaid appointments that end nearest to now are offered first, and counted once over", async () => {
  const salon = await server.createSalon();
  const morning = await bookTomorrow(salon);
  const after = (hours) => toMs(morning.start) + hours * HOUR;
  const noon = await bookTomorrow(salon, { start: toIso(after(2)) });
  const late = await bookTomorrow(salon, { start: toIso(after(3)) });
  const { phone } = await openCounter({ session: salon.owner });
  assert.deepEqual(
    phone.read(appointmentsToAdd, [], after(3)).map(({ id }) => id),
    [noon.id, late.id, morning.id],
  );
  assert.equal(phone.read(unpaidCount, dateOf(morning.start, salon.business.timeZone), after(3)), 2);
});

test("an appointment that another phone is taking money for is not charged again", async () => {
  const salon = await server.createSalon();
  const { id: appointmentId } = await bookTomorrow(salon);
  const counterFor = () => openCounter({ session: salon.owner }, { appointmentId });
  const [first, second] = [await counterFor(), await counterFor()];
  const shownOn = ({ phone }) => phone.read(priceCart, phone.getLocal(KEPT_CARTS)[0], Date.now());
  const payOn = (counter, amountCents) =>
    counter.carts.takeByHand(shownOn(counter), { id: newId(), method: "cash", amountCents });
  async function syncBoth() {
    for (const { phone } of [first, second, first]) await phone.sync();
  }

  await payOn(first, 2000);
  await syncBoth();
  await assert.rejects(payOn(second, 5400), /being paid for in another sale/);

  // Paid in full where this phone could not see, the rest is not taken either.
  await sellUntaxed(salon, { kind: "service", refId: salon.service.id, unitCents: 5000, appointmentId });
  await syncBoth();
  await assert.rejects(payOn(first, 3400), /has been paid for in another sale/);
});

async function goOffline(phone) {
  phone.link.down = true;
  await phone.refresh();
}

async function reconnect(phone) {
  Object.assign(phone.link, { down: false, meddle: null });
  await phone.refresh();
}

/** Requests arrive, but from the first that names `type`, no reply does. */
function loseRepliesFrom({ link }, type) {
  link.meddle = async (send, { data = "" }) => {
    const response = await send();
    if (!data.includes(type)) return response;
    link.down = true;
    throw new AxiosError("The reply was lost.", "ERR_NETWORK");
  };
}

test("after a gift card payment or a void whose reply is lost, nothing is taken until the server answers", async () => {
  const salon = await server.createSalon();
  await sellUntaxed(salon, { kind: "giftcard", unitCents: 3000, code: "GIFT1" });
  const { phone, carts, add, bill, payCash } = await openCounter({ session: salon.owner });
  await add("service", salon.service.id);
  const saleId = bill().sale.id;

  loseRepliesFrom(phone, "gift_card");
  const gift = { id: newId(), amountCents: 3000, giftCardCode: "GIFT1" };
  await assert.rejects(carts.spendGiftCard(bill(), gift), { code: "unconfirmed" });
  await assert.rejects(payCash(), { code: "awaited" });
  assert.notEqual(carts.find({}).id, saleId);
  await reconnect(phone);
  assert.equal(bill().dueCents, 2400);

  loseRepliesFrom(phone, "sale.void");
  await assert.rejects(phone.dispatchOnline([{ type: "sale.void", data: { id: saleId } }]), { code: "unconfirmed" });
  await phone.close();
  const reopened = await openCounter({ disk: phone.disk, link: phone.link }, { saleId });
  await assert.rejects(reopened.payCash(), { code: "awaited" });
  await reconnect(reopened.phone);
  assert.equal(reopened.bill().status, "voided");
});

test("an appointment finds its cart without its own line, and a new sale finds no emptied or part-paid one", async () => {
  const salon = await server.createSalon();
  const { id: productId } = await addShampoo(salon);
  const { id: clientId } = await salon.addClient();
  const { id: appointmentId } = await bookTomorrow(salon);
  const visit = await openCounter({ session: salon.owner }, { appointmentId });
  await visit.edit(removeLine, visit.bill().lines[0].id);
  await visit.add("product", productId);
  await visit.payCash(500);
  assert.equal(visit.carts.find({ appointmentId }).id, visit.bill().sale.id);

  const { carts, add, set, edit, bill, payCash } = await openCounter({ session: salon.owner });
  await add("product", productId);
  await set({ clientId, discount: { type: "percent", typed: "10" }, tip: { cents: 500 } });
  await edit(removeLine, bill().lines[0].id);
  assert.equal(carts.find({}).clientId, null);
  await add("product", productId);
  assert.equal(bill().totalCents, 2160);
  await payCash(500);
  assert.deepEqual(carts.find({}).lines, []);
});

test("a resumed sale takes a client's custom price and keeps its percent tip, and the owner's own price", async () => {
  const salon = await server.createSalon({ taxRatePct: 0 });
  const { owner, service } = salon;
  const { id: clientId } = await salon.addClient();
  await owner.change("clientPrice.save", { id: newId(), clientId, serviceId: service.id, priceCents: 4000 });
  const first = await openCounter({ session: owner });
  await first.add("service", service.id);
  await first.add("service", service.id, { unitCents: 1000 });
  await first.set({ tip: { percent: 20 } });
  await first.carts.setAside(first.bill());
  await first.phone.sync();

  const { edit, bill } = await openCounter({ session: owner }, { saleId: first.bill().sale.id });
  await edit(chooseClient, clientId);
  assert.deepEqual([...bill().lines.map(({ unitCents }) => unitCents), bill().sale.tipCents], [4000, 1000, 1000]);
});

test("a shared tip leaves a member whose line is removed", async () => {
  const salon = await server.createSalon();
  const [ana, ben] = [salon.owner, await salon.addStaff()].map(({ user }) => user.staffId);
  const { add, set, edit, bill } = await openCounter({ session: salon.owner });
  for (const staffId of [ana, ben]) await add("service", salon.service.id, { staffId });
  await set(tipFromShares({ [ana]: 300, [ben]: 700 }));
  await edit(removeLine, bill().lines[1].id);
  assert.deepEqual(bill().tips, [{ staffId: ana, cents: 1000 }]);
});

test("no cash is taken for a gift card code that is in use, or for a product that went off sale", async () => {
  const salon = await server.createSalon();
  const { id: productId } = await addShampoo(salon);
  await sellUntaxed(salon, { kind: "giftcard", unitCents: 3000, code: "GIFT1" });
  const { phone, add, edit, bill, payCash } = await openCounter({ session: await salon.addStaff() });
  await add("giftcard", newId(), { unitCents: 5000, code: "gift 1" });
  await assert.rejects(payCash(), /already in use/);
  await goOffline(phone);
  await assert.rejects(payCash(), /needs a connection/);

  await edit(changeLine, bill().lines[0].id, { code: null });
  await add("product", productId);
  await salon.owner.change("product.save", { id: productId, active: false });
  await reconnect(phone);
  await assert.rejects(payCash(), /Shampoo is no longer on sale/);
  assert.deepEqual(phone.all("payments"), []);
});

test("a deposit comes off its own visit by itself, and offline only the rest is asked for", async () => {
  const salon = await server.createSalon();
  const session = salon.owner;
  const { id: clientId } = await salon.addClient();
  const first = await bookTomorrow(salon, { clientId });
  const later = await bookTomorrow(salon, { clientId, start: toIso(toMs(first.start) + 48 * HOUR) });
  for (const [{ id }, amountCents] of [
    [first, "3000"],
    [later, "1000"],
  ]) {
    const deposit = await openCounter({ session }, { depositFor: id, amountCents });
    assert.equal(deposit.phone.read(payableInAdvance, id, Date.now()), 5400);
    await deposit.payCash();
    await deposit.phone.sync();
  }

  const { phone, set, bill, payCash } = await openCounter({ session }, { appointmentId: first.id });
  assert.equal(phone.read(payableInAdvance, first.id, toMs(first.start)), 0);
  for (const [credit, dueCents] of [
    ["none", 5400],
    ["all", 1400],
    [null, 2400],
  ]) {
    await set({ credit });
    assert.equal(bill().dueCents, dueCents);
  }
  await goOffline(phone);
  await assert.rejects(payCash(5400), { code: "due_changed" });
  await payCash(1000);
  await payCash();
  assert.deepEqual([bill().status, bill().dueCents], ["open", 0]);

  await reconnect(phone);
  const { creditCents, deposits } = phone.get("clients", clientId);
  assert.deepEqual([bill().status, creditCents, deposits], ["paid", 1000, { [later.id]: 1000 }]);
  assert.equal(phone.get("sales", bill().sale.id).needsReview, false);
});

test("a declined card leaves the deposit unspent and the tip free, and the deposit follows an approved one", async () => {
  const salon = await server.createSalon();
  const { id: clientId } = await salon.addClient();
  const { id: appointmentId } = await bookTomorrow(salon, { clientId });
  await sellUntaxed(salon, { kind: "deposit", refId: appointmentId, unitCents: 3000 }, { clientId });
  const { phone, carts, set, bill } = await openCounter({ session: salon.owner }, { appointmentId });
  const saleId = bill().sale.id;
  async function runCard(status) {
    await set({ afterCard: bill().credit.cents });
    await carts.openOnline(bill());
    const amountCents = phone.read(saleToCharge, saleId, phone.getLocal(KEPT_CARTS)).dueCents;
    await phone.dispatch("payment.record", { id: newId(), saleId, method: "card_reader", amountCents, status });
    return cardAwaitingCredit(carts.find({ saleId }), bill());
  }

  assert.equal(await runCard("failed"), null);
  await set({ tip: { cents: 500 } });
  const approved = await runCard("succeeded");
  await carts.followWithCredit(bill(), approved);
  await phone.sync();
  const { creditCents } = await salon.owner.record("clients", clientId);
  assert.deepEqual([approved.amountCents, bill().status, creditCents], [2900, "paid", 0]);
});
