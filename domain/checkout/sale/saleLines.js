import { customPriceOf } from "../../clients/customPrice.js";
import { deriveId } from "../../core/ids.js";
import { clash, forbidden, invalid } from "../../core/refusal.js";
import { sum } from "../../money/arithmetic.js";
import { giftCodeOf, isIssued } from "./giftCards.js";
import { taxRateOf } from "./totals.js";

export const CATALOGUES = { service: "services", product: "products", package: "packages" };

export function* linesOf(db, saleId) {
  return [...(yield* db.find("saleLines", "saleId", saleId))].sort((a, b) => a.position - b.position);
}

/** A service's price for a client: their custom price if they have one now, else the booked price. */
export function* servicePrice(db, service, clientId, appointment) {
  const custom = yield* customPriceOf(db, appointment ? appointment.clientId : clientId, service.id);
  return (custom ?? appointment ?? service).priceCents;
}

function* checkPrice(ctx, scrutiny, sale, line, item, appointment) {
  const isService = line.kind === "service";
  const price = isService ? yield* servicePrice(ctx, item, sale.clientId, appointment) : item.priceCents;
  if (line.unitCents !== price) {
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

function* sessionFields(scrutiny, clientIds, { clientPackageId, refId }) {
  const held = yield* scrutiny.lookUp("clientPackages", clientPackageId);
  if (held && (held.serviceId !== refId || !clientIds.includes(held.clientId))) {
    scrutiny.object(invalid(`${held.name} is for another client or service.`, "lines"));
  }
  return { clientPackageId, sessionCents: held?.sessionCents ?? 0, unitCents: 0 };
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

/** A line as it is stored: checked against the catalogue, and with its name and staff member filled in. */
export function* resolveLine(ctx, scrutiny, sale, input) {
  const { id, kind, refId, qty, unitCents } = input;
  const common = { id, kind, refId, qty, unitCents, staffId: sale.staffId, appointmentId: null };
  if (kind === "giftcard") {
    return { ...common, name: "Gift card", taxable: false, code: input.code ?? giftCodeOf(refId) };
  }
  if (kind === "deposit") return { ...common, name: "Deposit", taxable: false };
  if (kind === "custom") return { ...common, ...(yield* customFields(ctx, scrutiny, sale, input)) };

  const item = yield* scrutiny.lookUp(CATALOGUES[kind], refId);
  const appointment = yield* scrutiny.lookUp("appointments", input.appointmentId);
  const member = yield* scrutiny.lookUp("staff", input.staffId);
  const line = {
    ...common,
    name: item?.name ?? input.name ?? `Unknown ${kind}`,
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
    return { ...line, ...(yield* sessionFields(scrutiny, [sale.clientId, appointment?.clientId], input)) };
  }
  const bookedPriceUnknown = line.appointmentId && !appointment;
  if (item && !ctx.may("setPrices") && !bookedPriceUnknown) {
    yield* checkPrice(ctx, scrutiny, sale, line, item, appointment?.serviceId === refId ? appointment : null);
  }
  return line;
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
export function* checkStillAvailable(ctx, scrutiny, saleId, lines) {
  for (const line of lines) {
    const appointment = yield* scrutiny.lookUp("appointments", line.appointmentId);
    const fault = appointment && appointmentFault(appointment, saleId);
    if (fault) scrutiny.object(fault);

    const held = yield* ctx.get("clientPackages", line.clientPackageId);
    if (held && held.remaining < sum(lines, (other) => (other.clientPackageId === held.id ? other.qty : 0))) {
      scrutiny.object(clash("no_sessions", `${held.name} does not have enough sessions left.`));
    }
    if (line.kind === "giftcard" && (yield* isIssued(ctx, line))) {
      scrutiny.object(clash("code_in_use", `The gift card code ${line.code} is already in use.`));
    }
  }
}

/** Replaces a sale's lines. One whose id another sale holds gets an id of its own. */
export function* replaceLines(ctx, saleId, lines) {
  const kept = new Set();
  for (const [position, line] of lines.entries()) {
    const holder = (yield* ctx.get("saleLines", line.id))?.saleId ?? saleId;
    const id = holder === saleId ? line.id : deriveId("saleLine", saleId, line.id);
    yield* ctx.get("saleLines", id);
    ctx.put("saleLines", { ...line, id, saleId, position, refundedQty: 0, refundedNetCents: 0, refundedTaxCents: 0 });
    kept.add(id);
  }
  for (const { id } of yield* linesOf(ctx, saleId)) if (!kept.has(id)) ctx.remove("saleLines", id);
}
