import { z } from "zod";

import { inSequence } from "../../core/order.js";
import { isStoredValue, METHOD_NAMES } from "../payment/paymentInput.js";
import { entriesIn, figuresOf } from "./entries.js";

/** A figure whose entries can be listed. */
export const figureName = z
  .string("Name a figure, such as revenue.")
  .regex(
    new RegExp(
      `^((revenue|tax)(:[\\d.]{1,8})?|tip|fee|prepaid|unsettled|money|paidIn|paidOut|method:(${Object.keys(METHOD_NAMES).join("|")}))$`,
    ),
    "The figure is revenue, tax, tip, fee, prepaid, unsettled, money, paidIn or paidOut, or one such as tax:19 or method:cash.",
  );

/** The sum of several results of `figuresOf`. */
export function addFigures(parts) {
  const total = {};
  for (const part of parts) for (const figure in part) total[figure] = (total[figure] ?? 0) + part[figure];
  return total;
}

/** The books, from `figuresOf` a period's entries. Revenue that bears no tax is listed under the rate 0. */
export function booksFrom(figures) {
  const of = (figure) => figures[figure] ?? 0;
  const rates = Object.keys(figures).flatMap((figure) => figure.match(/^(?:revenue|tax):(.+)/)?.[1] ?? []);
  const methods = Object.keys(METHOD_NAMES).map((method) => {
    const [netCents, refundedCents] = [of(`method:${method}`), of(`refunded:${method}`)];
    return { method, count: of(`count:${method}`), takenCents: netCents + refundedCents, refundedCents, netCents };
  });
  return {
    revenueCents: of("revenue"),
    feeCents: of("fee"),
    taxCents: of("tax"),
    tipCents: of("tip"),
    prepaidCents: of("prepaid"),
    unsettledCents: of("unsettled"),
    moneyCents: of("money"),
    taxes: [...new Set(rates)]
      .map((rate) => ({ ratePct: Number(rate), netCents: of(`revenue:${rate}`), taxCents: of(`tax:${rate}`) }))
      .filter(({ netCents, taxCents }) => netCents || taxCents)
      .sort((a, b) => b.ratePct - a.ratePct),
    methods: methods.filter((row) => !isStoredValue(row)),
    storedValue: methods.filter(isStoredValue),
    paidInCents: of("paidIn"),
    paidOutCents: 0 - of("paidOut"),
    saleCount: of("count:sale"),
    practiceCents: of("practice"),
  };
}

/** Nearly every sale settles at once, so only what is left over for each sale is worth a row. */
function leftOverBySale(rows) {
  const bySale = new Map();
  for (const row of rows) {
    const latest = bySale.get(row.saleId) ?? { ...row, type: "unsettled", method: undefined, cents: 0 };
    bySale.set(row.saleId, { ...latest, cents: latest.cents + row.cents });
  }
  return [...bySale.values()];
}

/** Whether a span with these figures can have `rowsBehind` one of them. */
export const hasRowsBehind = (figures, figure) =>
  figure === "unsettled" ? Boolean(figures[figure]) : figure in figures;

/** What each entry in a span added to one figure, latest first. */
export function* rowsBehind(db, span, figure) {
  const all = (yield* entriesIn(db, span))
    .map((entry) => {
      const { id, type, at, saleId, method, reason } = entry;
      return { id, type, at, saleId, method, reason, cents: figuresOf([entry])[figure] ?? 0 };
    })
    .sort((a, b) => inSequence(b.at, a.at) || inSequence(a.id, b.id));
  const rows = [];
  for (const row of figure === "unsettled" ? leftOverBySale(all) : all) {
    if (!row.cents) continue;
    const { number, clientName } = (yield* db.get("sales", row.saleId)) ?? {};
    rows.push({ ...row, number, clientName });
  }
  return rows;
}
