import { customPriceOf } from "../../clients/customPrice.js";
import { usablePackages } from "../sale/packages.js";
import { saleDetails } from "../sale/queries.js";
import { CATALOGUES, offSaleFault } from "../sale/saleLines.js";
import { sessionsFreeFor, sessionsIn } from "../sale/sessions.js";
import { lineValue } from "../sale/totals.js";

/** A package that the client holds, or else is `bought` in this sale, with a session left for this line. */
function* sessionOffer(db, { id: saleId, lines, bought }, line, clientId) {
  const held = yield* usablePackages(db, clientId);
  for (const candidate of [...held, ...bought]) {
    if (candidate.serviceId !== line.refId) continue;
    const left = (yield* sessionsFreeFor(db, candidate, saleId)) - sessionsIn(lines, candidate.id);
    if (left >= line.qty) return { id: candidate.id, name: candidate.name, left };
  }
  return null;
}

/** Says so when another sale has taken money for this appointment, as a colleague's phone may have meanwhile. */
function* paidElsewhere(db, saleId, appointment) {
  if (appointment.saleId && appointment.saleId !== saleId) return "This appointment has been paid for in another sale.";
  for (const line of yield* db.find("saleLines", "appointmentId", appointment.id)) {
    const other = line.saleId === saleId ? null : yield* saleDetails(db, line.saleId);
    if (other?.sale.status === "open" && other.frozen)
      return "This appointment is being paid for in another sale. Finish that one under Sales.";
  }
  return null;
}

/** Whether another sale has taken money for any of a saved sale's appointments. */
export function* isPaidElsewhere(db, saleId) {
  for (const { appointmentId } of yield* db.find("saleLines", "saleId", saleId)) {
    const appointment = yield* db.get("appointments", appointmentId);
    if (appointment && (yield* paidElsewhere(db, saleId, appointment))) return true;
  }
  return false;
}

function* serviceFacts(db, sale, line) {
  const appointment = yield* db.get("appointments", line.appointmentId);
  const clientId = appointment ? appointment.clientId : sale.clientId;
  const staffId = line.staffId ?? sale.staffId;
  return {
    staffId,
    staffName: (yield* db.get("staff", staffId))?.name,
    clientName: (yield* db.get("clients", clientId))?.name,
    hasCustomPrice: (yield* customPriceOf(db, clientId, line.refId))?.priceCents === line.unitCents,
    offer: line.clientPackageId ? null : yield* sessionOffer(db, sale, line, clientId),
    // Only the paying client's credit can be spent.
    strandedDepositCents: clientId === sale.clientId ? 0 : appointment.depositCents,
    ...(appointment && { fault: yield* paidElsewhere(db, sale.id, appointment) }),
  };
}

/** A priced line as the cart shows it. A `fault` says why it cannot be paid for. */
export function* describeLine(db, sale, line) {
  const item = CATALOGUES[line.kind] && (yield* db.get(CATALOGUES[line.kind], line.refId));
  const offSale = !sale.frozen && offSaleFault(item, line);
  const shown = { ...line, valueCents: lineValue(line), fault: offSale ? `${offSale} Remove it from the cart.` : null };
  if (line.kind === "product") {
    const stock = item?.stock ?? 0;
    return { ...shown, stock, stockAfter: stock - line.qty };
  }
  if (line.kind === "deposit") {
    const clientName = (yield* db.get("clients", sale.clientId))?.name;
    return { ...shown, clientName, bookedFor: (yield* db.get("appointments", line.refId))?.start };
  }
  return line.kind === "service" ? { ...shown, ...(yield* serviceFacts(db, sale, line)) } : shown;
}
