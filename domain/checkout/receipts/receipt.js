import { wentThrough } from "../../money/parts.js";
import { saleDetails } from "../sale/queries.js";
import { isPrepaid, lineValue } from "../sale/totals.js";
import { codeEnding } from "../sale/giftCards.js";
import { issuerOf } from "../../business/pastDetails.js";
import { formatMoney } from "../../money/currency.js";
import { formatDay, formatDayAndTime, formatTime } from "../../time/format.js";
import { figureRows } from "./figures.js";
import { balanceRows, changeOf, moneyRows, outcomeOf, slipsOf } from "./moneyRows.js";

function noteOn(line, money, business) {
  // Whoever tops up a card need not be the one who may spend it.
  if (line.kind === "giftcard") return line.topUp ? `Ending ${codeEnding(line.code)}` : `Code ${line.code}`;
  if (line.bookedFor) return `For ${formatDayAndTime(line.bookedFor, business)}`;
  if (line.clientPackageId) return "Package session";
  return line.qty > 1 ? `${line.qty} × ${money(line.unitCents)}` : null;
}

function practiceNoteOf(payments) {
  const taken = payments.filter(wentThrough);
  if (taken.every(({ practice }) => practice)) return "Practice sale. No money was taken.";
  return "Part of this sale was practice, and no money was taken for that part.";
}

/** A paid sale in words, the same on screen, on paper and in a message. Null for a sale that was never paid. */
export function* receiptOf(db, saleId) {
  const details = yield* saleDetails(db, saleId);
  if (!details?.sale.closedAt) return null;
  const { sale, lines, payments } = details;
  const today = yield* db.business();
  const business = { ...today, ...issuerOf(today, sale) };
  const { name, address, currency, taxName, taxNumber } = business;
  const money = (cents) => formatMoney(cents, currency);
  const inWords = ({ label, cents, baseCents }) => ({
    label,
    value: money(cents),
    note: baseCents === undefined ? null : `on ${money(baseCents)}`,
  });
  const outcome = outcomeOf(details, money);
  // Credit comes off after the cash that it leaves to pay.
  const last = payments.findLast(({ method }) => method !== "credit");
  const firstService = lines.find(({ kind }) => kind === "service");

  return {
    saleId,
    businessName: name,
    address,
    taxId: taxNumber && `${taxName ?? "Tax"} number ${taxNumber}`,
    practice: sale.practice,
    deliveries: sale.deliveries ?? {},
    title: sale.number ? `Receipt ${sale.number}` : "Receipt",
    practiceNote: sale.practice ? practiceNoteOf(payments) : null,
    numbered: Boolean(sale.number),
    outcome,
    refunded: outcome.state === "refunded",
    when: `${formatDay(sale.closedAt, business, "D MMMM YYYY")}, ${formatTime(sale.closedAt, business)}`,
    clientId: sale.clientId,
    clientName: (yield* db.get("clients", sale.clientId))?.name ?? null,
    items: lines.map((line) => ({
      label: line.name,
      value: money(lineValue(line)),
      note: noteOn(line, money, business),
      isPrepaid: isPrepaid(line),
    })),
    figures: (yield* figureRows(db, sale, lines)).map(inWords),
    total: money(sale.totalCents),
    payments: moneyRows(details, money),
    slips: slipsOf(details),
    balances: yield* balanceRows(db, details, money),
    lastChange: last && changeOf(last) && outcome.state === "paid" ? money(changeOf(last)) : null,
    isBookedAhead: lines.some(({ bookedFor }) => bookedFor),
    nextVisit: firstService ? { serviceId: firstService.refId, staffId: firstService.staffId } : null,
  };
}
