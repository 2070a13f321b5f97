import { z } from "zod";

import { codeText } from "../../../domain/checkout/sale/coupons.js";
import { codeKey } from "../../../domain/core/codes.js";
import { parseInput, text, wholeNumber } from "../../../domain/core/fields.js";
import { limits } from "../../../domain/core/limits.js";
import { invalid } from "../../../domain/core/refusal.js";
import { fold } from "../../../domain/core/search.js";
import { countOf, dotted } from "../../../domain/core/words.js";
import { formatMoney } from "../../../domain/money/currency.js";
import { dateOf } from "../../../domain/time/zone.js";
import { serviceFor } from "./matching.js";
import { clientOf, personIn } from "./people.js";
import { warnOfKept } from "./saving.js";

// An opening balance has no sale and no payment, so the books first see it when it is spent.

const ENDED = /(void|cancel|refund|expired|delet|inactive|deactivat|disabled)\w*/i;

function checkStanding({ values: { standing = "", expires }, run, warn }, now) {
  const [ended] = standing.match(ENDED) ?? [];
  if (ended) throw invalid(`The file marks it as ${ended.toLowerCase()}.`);
  if (!expires) return;
  const hasPassed = expires < dateOf(now, run.business.timeZone);
  warn(
    hasPassed
      ? "Its expiry date has passed, but here it can still be spent."
      : "It has an expiry date. Here it never expires.",
  );
}

export const giftCardRule = {
  names: ["clients"],

  *apply(ctx, row) {
    const { balanceCents, faceCents = balanceCents } = row.values;
    if (!row.values.code) throw invalid("It has no code.");
    const code = parseInput(codeText("The code"), row.values.code);
    checkStanding(row, ctx.now);
    const [found] = yield* ctx.find("giftCards", "code", codeKey(code));
    if (found) {
      warnOfKept(row, found, row.values, { balanceCents: "balance" });
      return found;
    }
    if (!balanceCents) throw invalid("It has no balance left.");
    const holder = yield* clientOf(ctx, row, { mayAdd: false });
    return ctx.put("giftCards", {
      id: row.run.idFor("giftCards", ctx.changeId, codeKey(code)),
      code,
      clientId: holder?.id ?? null,
      purchasedSaleId: null,
      createdAt: ctx.at,
      faceCents,
      balanceCents,
      practice: false,
    });
  },

  *describe(db, { code, balanceCents, clientId }) {
    const left = `${formatMoney(balanceCents, (yield* db.business()).currency)} left`;
    return [code, dotted(left, (yield* db.get("clients", clientId))?.name)];
  },
};

const heldPackage = z.object({
  name: text("The package's name"),
  remaining: wholeNumber("The sessions left", 1, limits.packageSessions),
  sessions: wholeNumber("The sessions bought", 1, limits.packageSessions),
});

function sessionCentsIn({ values: { sessionCents, priceCents, sessions }, warn }, service) {
  if (sessionCents !== undefined) return sessionCents;
  if (priceCents !== undefined && sessions > 0) return Math.round(priceCents / sessions);
  warn("The file does not say what a session cost, so for commission each is worth the service's price.");
  return service.priceCents;
}

/** A client may have bought the same package twice, so rows that say the same are numbered. */
function packageIdFor({ run, values }, person) {
  const key = run.idFor(
    "clientPackages",
    person.id,
    fold(values.packageName ?? ""),
    fold(values.service ?? ""),
    values.ownId,
  );
  return run.idFor("clientPackages", key, run.countRepeat(key));
}

export const packageRule = {
  names: ["clients", "services"],

  *apply(ctx, row) {
    const { values, run } = row;
    const person = personIn(row);
    if (!person) throw invalid("It names no client.");
    checkStanding(row, ctx.now);
    const id = packageIdFor(row, person);
    const found = (yield* ctx.get("clientPackages", id)) ?? (yield* ctx.get("clientPackages", values.ownId));
    if (found && !run.rowOf.has(found.id)) {
      warnOfKept(row, found, values, { remaining: "sessions left" });
      return found;
    }
    if (!values.remaining) throw invalid("It has no sessions left.");

    const offer = (yield* ctx.all("packages")).find(({ name }) => fold(name) === fold(values.packageName ?? ""));
    const named = values.service ?? (run.choices.serviceId ? null : values.packageName);
    const service = yield* offer && !values.service
      ? ctx.need("services", offer.serviceId)
      : serviceFor(ctx, row, named, {});
    const { packageName: name = service.name, remaining, sessions = remaining } = values;
    return ctx.put("clientPackages", {
      id,
      ...parseInput(heldPackage, { name, remaining, sessions: Math.max(sessions, remaining) }),
      clientId: (yield* clientOf(ctx, row)).id,
      packageId: offer?.id ?? null,
      purchasedSaleId: null,
      serviceId: service.id,
      sessionCents: sessionCentsIn(row, service),
      createdAt: ctx.at,
    });
  },

  *describe(db, { clientId, name, remaining }) {
    return [(yield* db.get("clients", clientId))?.name ?? name, dotted(name, `${countOf(remaining, "session")} left`)];
  },
};
