import { holdsCardNumber } from "../../core/cardNumbers.js";
import { cardNumberFault } from "../../core/fields.js";
import { deriveId } from "../../core/ids.js";
import { clash, forbidden, invalid } from "../../core/refusal.js";
import { appointmentOfDeposit, checkDepositFits, checkDepositHolder, isDeposit } from "./deposits.js";
import { giftCodeOf, giftLineName, isIssued } from "./giftCards.js";
import { listedPrice } from "./listedPrice.js";
import { clientPackageIdOf } from "./packages.js";
import { packagesBought, sessionsFreeFor, sessionsIn } from "./sessions.js";
import { taxRateOf } from "./totals.js";

export const CATALOGUES = { service: "services", product: "products", package: "packages" };

export function* linesOf(db, saleId) {
  return [...(yield* db.find("saleLines", "saleId", saleId))].sort((a, b) => a.position - b.position);
}

/** Why a line's item can no longer be sold, or null. A service that was booked or prepaid still can. */
export const offSaleFault = (item, { appointmentId, clientPackageId }) =>
  item?.active === false && !appointmentId && !clientPackageId ? `${item.name} is no longer on sale.` : null;

function checkPrice(scrutiny, sale, line, item) {
  if (line.priceSet) {
    scrutiny.object(
      forbidden(`Only the owner can change the price of ${item.name}.`),
      `${item.name} was not sold at its current price.`,
    );
  }
  if (line.taxable !== (item.taxable ?? true) || taxRateOf(sale, line) !== taxRateOf(sale, item)) {
    scrutiny.object(
      forbidden(`Only the owner can change the tax on ${item.name}.`),
      `${item.name} was not taxed as it is now.`,
    );
  }
}

function* sessionFields(scrutiny, bought, clientIds, { clientPackageId, refId }) {
  const held =
    bought.find(({ id }) => id === clientPackageId) ?? (yield* scrutiny.lookUp("clientPackages", clientPackageId));
  if (held && (held.serviceId !== refId || !clientIds.includes(held.clientId))) {
    scrutiny.object(invalid(`${held.name} is for another client or service.`, "lines"));
  }
  return { clientPackageId, sessionCents: held?.sessionCents ?? 0, unitCents: 0 };
}

function* giftCardFields(scrutiny, { refId, code, topUp }) {
  const fields = { name: giftLineName({ topUp }), taxable: false };
  const card = topUp ? yield* scrutiny.lookUp("giftCards", refId) : null;
  if (card?.practice) scrutiny.object(clash("practice_mixed", "A practice gift card cannot be topped up."));
  const isCardNumber = holdsCardNumber(code ?? "");
  if (isCardNumber && !topUp) scrutiny.object(invalid(cardNumberFault("The gift card's code"), "lines"));
  return { ...fields, ...(topUp && { topUp }), code: card?.code ?? (code && !isCardNumber ? code : giftCodeOf(refId)) };
}

function* customFields(ctx, scrutiny, sale, { id, refId, name, taxable = true, taxRatePct = null, staffId }) {
  if (!ctx.may("setPrices") && (taxRatePct ?? sale.taxRatePct) !== sale.taxRatePct) {
    scrutiny.object(forbidden(`Only the owner can change the tax on ${name}.`), `${name} has a tax rate of its own.`);
  }
  const member = yield* scrutiny.lookUp("staff", staffId);
  return { refId: refId || id, name, taxable, taxRatePct, staffId: member?.id ?? sale.staffId };
}

/** Money taken with no rate on its line was worked out at the sale's. */
function ownRate(scrutiny, { taxRatePct }, item) {
  if (taxRatePct !== undefined) return taxRatePct;
  return scrutiny.moneyTaken ? null : (item?.taxRatePct ?? null);
}

/**
 * A line as it is stored: checked against the catalogue, and with its name and staff member filled in.
 * `priceSet` marks a price that was not the listed one. `sale.bought` is from `packagesBought`.
 */
export function* resolveLine(ctx, scrutiny, sale, input) {
  const { id, kind, refId, qty, unitCents } = input;
  const common = { id, kind, refId, qty, unitCents, staffId: sale.staffId, appointmentId: null };
  if (kind === "giftcard") return { ...common, ...(yield* giftCardFields(scrutiny, input)) };
  if (kind === "deposit") {
    yield* checkDepositHolder(ctx, scrutiny, sale, input);
    return { ...common, name: "Deposit", taxable: false };
  }
  if (kind === "custom") return { ...common, ...(yield* customFields(ctx, scrutiny, sale, input)) };

  const item = yield* scrutiny.lookUp(CATALOGUES[kind], refId);
  const appointment = yield* scrutiny.lookUp("appointments", input.appointmentId);
  const member = yield* scrutiny.lookUp("staff", input.staffId);
  const line = {
    ...common,
    name: item?.name ?? (input.name || `Unknown ${kind}`),
    taxable: input.taxable ?? item?.taxable ?? true,
    taxRatePct: ownRate(scrutiny, input, item),
    staffId: member?.id ?? sale.staffId,
    appointmentId: input.appointmentId ?? null,
  };

  if (appointment && !ctx.may("allSchedules") && appointment.staffId !== ctx.actor.staffId) {
    scrutiny.object(
      forbidden("Only the owner and the front desk can add a colleague's appointment to a sale."),
      "It includes a colleague's appointment.",
    );
  }
  if (kind === "package" && !sale.clientId) {
    scrutiny.object(invalid("Choose the client who is buying the package.", "clientId"), "Its package has no client.");
  }
  if (input.clientPackageId) {
    return { ...line, ...(yield* sessionFields(scrutiny, sale.bought, [sale.clientId, appointment?.clientId], input)) };
  }
  const offSale = offSaleFault(item, input);
  if (offSale && !scrutiny.moneyTaken) throw clash("not_on_sale", offSale);

  const bookedPriceUnknown = line.appointmentId && !appointment;
  if (!item || bookedPriceUnknown) return line;
  const priced = { ...line, priceSet: unitCents !== (yield* listedPrice(ctx, line, item, sale, appointment)) };
  if (!ctx.may("setPrices")) checkPrice(scrutiny, sale, priced, item);
  return priced;
}

function appointmentFault(appointment, saleId) {
  if (appointment.saleId && appointment.saleId !== saleId) {
    return clash("already_paid", "The appointment has already been paid for in another sale.");
  }
  if (appointment.status === "cancelled") return clash("appointment_closed", "The appointment was cancelled.");
  if (appointment.status === "no_show") return clash("appointment_closed", "The appointment was marked as a no-show.");
  return null;
}

/** Checks what another sale can use up between ringing this one up and paying for it. */
export function* checkStillAvailable(ctx, scrutiny, sale, lines) {
  const bought = yield* packagesBought(ctx, { ...sale, lines });
  for (const line of lines) {
    const appointment = yield* isDeposit(line)
      ? appointmentOfDeposit(ctx, scrutiny, line)
      : scrutiny.lookUp("appointments", line.appointmentId);
    const fault = appointment && appointmentFault(appointment, sale.id);
    if (fault) scrutiny.object(fault);
    else if (appointment && isDeposit(line)) yield* checkDepositFits(ctx, scrutiny, appointment, lines);

    const { clientPackageId } = line;
    const held = bought.find(({ id }) => id === clientPackageId) ?? (yield* ctx.get("clientPackages", clientPackageId));
    if (held && (yield* sessionsFreeFor(ctx, held, sale.id)) < sessionsIn(lines, held.id)) {
      const isHeld = held.remaining >= sessionsIn(lines, held.id);
      const why = isHeld ? " A part-paid sale is using them." : "";
      scrutiny.object(clash("no_sessions", `${held.name} does not have enough sessions left.${why}`));
    }
    if (line.kind === "giftcard" && !line.topUp && (yield* isIssued(ctx, line))) {
      scrutiny.object(clash("code_in_use", `The gift card code ${line.code} is already in use.`));
    }
  }
}

/** Replaces a sale's lines. One whose id another sale holds gets an id of its own, and so does the package it buys. */
export function* replaceLines(ctx, saleId, lines) {
  const ids = [];
  const movedPackages = new Map();
  for (const line of lines) {
    const holder = (yield* ctx.get("saleLines", line.id))?.saleId ?? saleId;
    const id = holder === saleId ? line.id : deriveId("saleLine", saleId, line.id);
    yield* ctx.get("saleLines", id);
    ids.push(id);
    if (line.kind === "package") movedPackages.set(clientPackageIdOf(line), clientPackageIdOf({ id }));
  }
  const unrefunded = { refundedQty: 0, refundedNetCents: 0, refundedTaxCents: 0 };
  for (const [position, line] of lines.entries()) {
    const clientPackageId = movedPackages.get(line.clientPackageId);
    const place = { id: ids[position], saleId, position, ...(clientPackageId && { clientPackageId }) };
    ctx.put("saleLines", { ...line, ...place, ...unrefunded });
  }
  for (const { id } of yield* linesOf(ctx, saleId)) if (!ids.includes(id)) ctx.remove("saleLines", id);
}
