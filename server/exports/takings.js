import { asOf, bookDateOf, bookSpans } from "../../domain/business/pastDetails.js";
import { taxNameOf } from "../../domain/business/tax.js";
import { booksFrom } from "../../domain/checkout/books/books.js";
import { earningsLines } from "../../domain/checkout/books/earnings.js";
import { entriesOn, figuresOf, moneyEntries, tradeEntries } from "../../domain/checkout/books/entries.js";
import { isStoredValue, METHOD_NAMES } from "../../domain/checkout/payment/paymentInput.js";
import { isPrepaid } from "../../domain/checkout/sale/totals.js";
import { clockOfMinutes } from "../../domain/time/dates.js";
import { minutesOf } from "../../domain/time/zone.js";
import { amount } from "./cells.js";
import { byDates, datesWith } from "./sources.js";

// These are the entries that the books add up, so like the books they leave out practice payments.

const MONEY_KINDS = ["sales", "payments", "refunds", "tillMoves"];

const amounts = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([header, field]) => [header, (row, business) => amount(row[field] ?? 0, business)]),
  );

const OF_SALE = {
  Date: ({ at }, business) => bookDateOf(business, at),
  Time: ({ at }, business) => clockOfMinutes(minutesOf(at, asOf(business, at).timeZone)),
  Sale: ({ sale }) => sale?.number,
  Client: ({ sale }) => sale?.clientName,
};
const MEMBER = { Member: ({ staffId }, business, names) => names.get(staffId) };

function* realEntries(db, query, { from, to }) {
  const entries = [];
  for (const span of bookSpans(yield* db.business(), from, to)) {
    for (const entry of yield* query(db, span)) {
      if (!entry.practice) entries.push({ ...entry, sale: yield* db.get("sales", entry.saleId) });
    }
  }
  return entries.sort((a, b) => a.at.localeCompare(b.at));
}

const lineOf = (item) => ({
  ...item,
  [isPrepaid(item) ? "prepaidCents" : "revenueCents"]: item.netCents,
  totalCents: item.netCents + item.taxCents,
});

function* linesSold(db, range) {
  return (yield* realEntries(db, tradeEntries, range)).flatMap(({ items, tipCents, ...entry }) => {
    const tip = tipCents ? [{ kind: "tip", name: "Tip", tipCents, totalCents: tipCents }] : [];
    return [...items.map(lineOf), ...tip].map((line) => ({ ...entry, ...line }));
  });
}

function* moneyMoved(db, range) {
  return (yield* realEntries(db, moneyEntries, range)).map(({ amountCents, ...entry }) =>
    entry.type === "move"
      ? { ...entry, method: "cash", movedCents: amountCents }
      : { ...entry, amountCents, moneyCents: isStoredValue(entry) ? 0 : amountCents },
  );
}

function* linesEarned(db, range, actor) {
  return (yield* earningsLines(db, range, actor)).lines.reverse();
}

/** The books have two columns for each tax rate, so their days, which are small, are all counted first. */
async function booksTable(source, business) {
  const days = [];
  for await (const date of datesWith(MONEY_KINDS, source)) {
    const { practice, ...figures } = figuresOf(await source.read(entriesOn, { from: date, to: date }));
    if (Object.keys(figures).length) days.push({ date, ...figures, ...booksFrom(figures) });
  }
  const rates = [...new Set(days.flatMap(({ taxes }) => taxes.map(({ ratePct }) => ratePct)))].sort((a, b) => b - a);
  const byRate = rates.flatMap((rate) => [
    [`Revenue at ${rate}%`, `revenue:${rate}`],
    ...(rate ? [[`${taxNameOf(business)} at ${rate}%`, `tax:${rate}`]] : []),
  ]);
  const byMethod = Object.entries(METHOD_NAMES).map(([method, name]) => [name, `method:${method}`]);
  const figures = amounts({
    Revenue: "revenueCents",
    Tax: "taxCents",
    Tips: "tipCents",
    Prepaid: "prepaidCents",
    Unsettled: "unsettledCents",
    Takings: "moneyCents",
    ...Object.fromEntries([...byMethod, ...byRate]),
    "Paid in": "paidIn",
    "Paid out": "paidOut",
  });
  return { rows: () => [days], columns: { Date: ({ date }) => date, Sales: ({ saleCount }) => saleCount, ...figures } };
}

export const takingsTables = {
  sales: {
    rows: byDates(["sales", "refunds"], linesSold),
    columns: {
      ...OF_SALE,
      Type: ({ type }) => (type === "refund" ? "Refund" : "Sale"),
      ...MEMBER,
      Kind: ({ kind }) => kind.replace("_", " "),
      Item: ({ name }) => name,
      Quantity: ({ qty }) => qty,
      "Tax rate": ({ ratePct }) => ratePct,
      ...amounts({
        Revenue: "revenueCents",
        Tax: "taxCents",
        Tip: "tipCents",
        Prepaid: "prepaidCents",
        Total: "totalCents",
      }),
    },
  },

  payments: {
    rows: byDates(MONEY_KINDS, moneyMoved),
    columns: {
      ...OF_SALE,
      Type: ({ type, movedCents }) =>
        ({ payment: "Payment", return: "Refund" })[type] ?? (movedCents > 0 ? "Paid in" : "Paid out"),
      Method: ({ method }) => METHOD_NAMES[method],
      ...amounts({ Amount: "amountCents", Takings: "moneyCents", "Other cash": "movedCents" }),
      Reason: ({ reason }) => reason,
    },
  },

  earnings: {
    rows: byDates(["commissions"], linesEarned),
    columns: {
      ...OF_SALE,
      Type: ({ isRefund }) => (isRefund ? "Refund" : "Sale"),
      ...MEMBER,
      Items: ({ items }) => items.map(({ name }) => name).join(", "),
      "Service rate": ({ commissionPct }) => commissionPct,
      "Product rate": ({ productCommissionPct }) => productCommissionPct,
      ...amounts({
        Services: "serviceCents",
        Products: "productCents",
        Commission: "commissionCents",
        Tips: "tipCents",
        Earned: "earnedCents",
      }),
    },
  },

  books: { prepare: booksTable },
};
