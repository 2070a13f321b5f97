import { z } from "zod";

import { reportRange } from "../../domain/analytics/periods.js";
import { knownCodeText } from "../../domain/checkout/sale/coupons.js";
import { earningsReport } from "../../domain/checkout/books/earnings.js";
import { spendableGiftCard, usableGiftCard } from "../../domain/checkout/sale/giftCards.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { mayHandle } from "../../domain/checkout/sale/Scrutiny.js";
import { tillReport } from "../../domain/checkout/books/till.js";
import { may } from "../../domain/core/capabilities.js";
import { id, instant, localDate, optionalText, parseInput } from "../../domain/core/fields.js";
import { redactFor } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { notFound } from "../../domain/core/refusal.js";
import { daysBetween } from "../../domain/time/dates.js";
import { searchSales } from "./searchSales.js";

const giftCardParams = z.object({ code: knownCodeText("The gift card's code") });
const tillQuery = z.object({ date: localDate("The date") });
const salesQuery = z.object({
  q: optionalText("The search", limits.nameLength).default(""),
  before: instant("before").optional(),
  afterId: id.optional(),
});
const earningsQuery = reportRange.refine(({ from, to }) => daysBetween(from, to) < limits.earningsDays, {
  path: ["to"],
  error: `Earnings can cover at most ${limits.earningsDays} days.`,
});

const forMembers = { config: { access: "member" } };

export function salesRoutes(app, { db, records }) {
  app.get("/gift-cards/:code", { config: { access: "member", perMinute: 60 } }, async ({ actor, params, query }) => {
    const lookUp = query.topUp ? usableGiftCard : spendableGiftCard;
    const card = await records.read(actor.businessId, lookUp, parseInput(giftCardParams, params).code);
    return { id: card.id, code: card.code, balanceCents: card.balanceCents };
  });

  app.get("/sales", forMembers, ({ actor, query }) => searchSales(db, actor, parseInput(salesQuery, query)));

  app.get("/sales/:id", forMembers, async ({ actor, params }) => {
    const details = id.safeParse(params.id).success && (await records.read(actor.businessId, saleDetails, params.id));
    if (!details || !mayHandle(actor, details.sale)) throw notFound("That sale could not be found.");
    return { ...details, sale: redactFor(actor, "sales", details.sale) };
  });

  app.get("/earnings", forMembers, ({ actor, query }) => {
    const onlyStaffId = may(actor, "seePay") ? null : actor.staffId;
    return records.read(actor.businessId, earningsReport, parseInput(earningsQuery, query), onlyStaffId);
  });

  app.get("/till", { config: { access: "runTill" } }, ({ actor, query }) =>
    records.read(actor.businessId, tillReport, parseInput(tillQuery, query).date),
  );
}
