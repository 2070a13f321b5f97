import { z } from "zod";

import { knownCodeText } from "../../domain/checkout/sale/coupons.js";
import { spendableGiftCard, usableGiftCard } from "../../domain/checkout/sale/giftCards.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { mayHandle } from "../../domain/checkout/sale/Scrutiny.js";
import { id, parseInput } from "../../domain/core/fields.js";
import { redactFor } from "../../domain/core/kinds.js";
import { notFound } from "../../domain/core/refusal.js";
import { salesQuery, searchSales } from "./searchSales.js";

const giftCardParams = z.object({ code: knownCodeText("The gift card's code") });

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
}
