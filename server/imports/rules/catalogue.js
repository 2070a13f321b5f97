import { isSameName } from "../../../domain/clients/names.js";
import { invalid } from "../../../domain/core/refusal.js";
import { fold } from "../../../domain/core/search.js";
import { dotted } from "../../../domain/core/words.js";
import { productByBarcode } from "../../../domain/inventory/barcode.js";
import { formatMoney } from "../../../domain/money/currency.js";
import { parseAmount } from "../../../domain/money/typedNumbers.js";
import { formatDuration } from "../../../domain/time/format.js";
import { memberNamed } from "./matching.js";
import { fillEmpty, saveAsForm, warnOfKept } from "./saving.js";

/** What services and products share. An item with no variations still has one, called Regular. */
function itemIn({ name, variation, priceCents, taxable, taxRatePct, active, archived }) {
  if (!name) throw invalid("It has no name.");
  if (priceCents === undefined) throw invalid("It has no price.");
  const isPlain = !variation || /^(regular|default( title)?)$/i.test(variation);
  return {
    name: isPlain ? name : `${name} ${variation}`,
    priceCents,
    taxable,
    taxRatePct,
    active: archived ? false : active,
  };
}

/** The item that a row stands for. Two rows of one name are two items, unless they say the same. */
function* findItem(db, { run, values, warn }, kind, { id, name }, mayBe) {
  const imported = yield* db.get(kind, id);
  if (imported) return imported;
  const namesakes = (yield* run.named(db, kind, name)).filter(mayBe);
  const free = namesakes.filter((item) => !run.rowOf.has(item.id));
  if (namesakes.length && !free.length)
    warn(`It has the name in row ${run.rowOf.get(namesakes[0].id)}, and is added beside it.`);
  const found =
    free.find((item) => item.id === values.ownId) ??
    free.find((item) => item.priceCents === values.priceCents) ??
    free[0];
  if (!found) run.learn(kind, { id, name });
  return found;
}

/** Reads the lines that an export writes, such as "Ana: 55.00, 45 min". */
function* memberTermsIn(db, { run, values, warn }) {
  const terms = [];
  for (const line of values.byStaff?.split("\n") ?? []) {
    const [, name, price, minutes] = line.match(/^(.+): (?:([\d.]+)(?:, |$))?(?:(\d+) min)?$/) ?? [];
    const member = name && (yield* memberNamed(db, run, name));
    if (!member) {
      warn("A member's own price or length was left out, since nobody on the team has their name.");
      continue;
    }
    const priceCents = price ? parseAmount(price, run.business.currency) : null;
    terms.push({ staffId: member.id, priceCents, durationMin: minutes ? Number(minutes) : null });
  }
  return terms;
}

export const serviceRule = {
  names: ["services", "staff"],

  *apply(ctx, row) {
    const { durationMin, category, gapStartMin, gapMin, bufferMin, listed } = row.values;
    const item = { ...itemIn(row.values), durationMin };
    if (durationMin === undefined) throw invalid("It has no duration.");
    item.id = row.run.idFor("services", fold(item.name), fold(category ?? ""), durationMin, item.priceCents);
    const optional = { category, byStaff: yield* memberTermsIn(ctx, row) };
    const mayBe = (service) => !category || !service.category || isSameName(service.category, category);
    const found = yield* findItem(ctx, row, "services", item, mayBe);
    if (found) {
      warnOfKept(row, found, item, { priceCents: "price", durationMin: "duration" });
      return yield* fillEmpty(ctx, "services", found, optional);
    }
    const service = yield* saveAsForm(ctx, "services", { ...item, ...optional, gapStartMin, gapMin, bufferMin });
    return listed === false ? ctx.put("services", { ...service, listed }) : service;
  },

  *describe(db, { name, durationMin, priceCents, category }) {
    return [
      name,
      dotted(formatDuration(durationMin), formatMoney(priceCents, (yield* db.business()).currency), category),
    ];
  },
};

export const productRule = {
  names: ["products"],

  *apply(ctx, row) {
    const { run } = row;
    const { barcode, costCents, stock, lowStockAt } = row.values;
    const item = { ...itemIn(row.values), barcode, costCents, stock, lowStockAt };
    item.id = run.idFor("products", fold(item.name), barcode, item.priceCents);
    const scanned = yield* productByBarcode(ctx, barcode);
    if (scanned && run.rowOf.has(scanned.id) && !isSameName(scanned.name, item.name)) {
      throw invalid(`Row ${run.rowOf.get(scanned.id)} has the same barcode.`);
    }
    const found = scanned ?? (yield* findItem(ctx, row, "products", item, (product) => !barcode || !product.barcode));
    if (!found) return yield* saveAsForm(ctx, "products", item);
    warnOfKept(row, found, item, { priceCents: "price", stock: "stock" });
    // A cost or a level of 0 is one that nobody entered.
    const blank = { ...found, costCents: found.costCents || null, lowStockAt: found.lowStockAt || null };
    return yield* fillEmpty(ctx, "products", blank, {
      barcode,
      costCents: costCents || null,
      lowStockAt: lowStockAt || null,
    });
  },

  *describe(db, { name, priceCents, stock, barcode }) {
    return [name, dotted(formatMoney(priceCents, (yield* db.business()).currency), `${stock} in stock`, barcode)];
  },
};
