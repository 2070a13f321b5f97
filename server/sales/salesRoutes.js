import { z } from "zod";

import { codeText } from "../../domain/checkout/coupons.js";
import { spendableGiftCard } from "../../domain/checkout/giftCards.js";
import { parseInput } from "../../domain/core/fields.js";

const giftCardQuery = z.object({ code: codeText("The gift card's code") });

export function salesRoutes(app, { records }) {
  app.get("/gift-cards/:code", { config: { access: "member", perMinute: 60 } }, async ({ actor, params }) => {
    const card = await records.read(actor.businessId, spendableGiftCard, parseInput(giftCardQuery, params).code);
    return { id: card.id, code: card.code, balanceCents: card.balanceCents };
  });
}
