import { saleDetails } from "../sale/queries.js";
import { lineValue } from "../sale/totals.js";
import { sum } from "../../money/arithmetic.js";
import { formatMoney } from "../../money/currency.js";
import { formatDay, formatTime } from "../../time/format.js";
import { figureRows, paymentRows } from "./figures.js";

function noteOn(line, money) {
  if (line.kind === "giftcard") return `Code ${line.code}`;
  if (line.clientPackageId) return "Package session";
  return line.qty > 1 ? `${line.qty} × ${money(line.unitCents)}` : null;
}

const changeOf = ({ tenderedCents, amountCents }) => (tenderedCents ?? amountCents) - amountCents;

function practiceNoteOf(payments) {
  const taken = payments.filter(({ status }) => status === "succeeded");
  if (taken.every(({ practice }) => practice)) return "Practice sale. No money was taken.";
  return "Part of this sale was practice, and no money was taken for that part.";
}

/** A paid sale in words, the same on screen, on paper and in a message. Null for a sale that was never paid. */
export function* receiptOf(db, saleId) {
  const details = yield* saleDetails(db, saleId);
  if (!details?.sale.closedAt) return null;
  const { sale, lines, payments } = details;
  const business = yield* db.business();
  const { name, address, currency } = business;
  const money = (cents) => formatMoney(cents, currency);
  const inWords = ({ label, cents }) => ({ label, value: money(cents) });
  const changeCents = sum(payments, changeOf);
  const firstService = lines.find(({ kind }) => kind === "service");

  return {
    saleId,
    businessName: name,
    address: address || null,
    practice: sale.practice,
    delivery: sale.delivery,
    title: sale.number ? `Receipt ${sale.number}` : "Receipt",
    practiceNote: sale.practice ? practiceNoteOf(payments) : null,
    numbered: Boolean(sale.number),
    refunded: sale.status === "refunded",
    when: `${formatDay(sale.closedAt, business, "D MMMM YYYY")}, ${formatTime(sale.closedAt, business)}`,
    clientId: sale.clientId,
    clientName: (yield* db.get("clients", sale.clientId))?.name ?? null,
    items: lines.map((line) => ({
      label: line.name,
      value: money(lineValue(line)),
      note: noteOn(line, money),
      isGiftCard: line.kind === "giftcard",
    })),
    figures: (yield* figureRows(db, sale)).map(inWords),
    total: money(sale.totalCents),
    payments: [
      ...paymentRows(payments),
      ...(changeCents ? [{ label: "Change given", cents: changeCents }] : []),
      ...(sale.refundedCents ? [{ label: "Refunded", cents: -sale.refundedCents }] : []),
    ].map(inWords),
    lastChange: changeOf(payments.at(-1)) ? money(changeOf(payments.at(-1))) : null,
    nextVisit: firstService ? { serviceId: firstService.refId, staffId: firstService.staffId } : null,
  };
}
