import { z } from "zod";

import { cents, clearable, email, id, optionalText, text, wholeNumber } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { saveFields } from "../core/saveFields.js";
import { checkNewContact } from "./contactAccess.js";
import { customPriceOf } from "./customPrice.js";
import { parsePhone } from "./phoneNumber.js";
import { uniqueTags } from "./tags.js";

export const newClientDefaults = {
  phone: null,
  phoneExtension: null,
  email: null,
  notes: "",
  tags: [],
  photoIds: [],
  marketingOptIn: false,
  rebookAfterDays: null,
  archived: false,
  // Kept by the rules of visits and sales, since a phone holds only recent history.
  lastVisitAt: null,
  totalSpendCents: 0,
  creditCents: 0,
  hasSales: false,
};

function* phoneFields(db, typed) {
  if (typed) return parsePhone(typed, yield* db.business());
  return typed === null ? { phoneExtension: null } : {};
}

export const clientChanges = {
  "client.save": {
    who: "member",
    input: z
      .object({
        name: text("The name"),
        phone: clearable(optionalText("The phone number", 40)),
        email: clearable(email),
        notes: optionalText("Notes"),
        alert: clearable(optionalText("The alert", 500)),
        tags: z
          .array(text("A tag", 40))
          .max(limits.tagsPerClient, `Use at most ${limits.tagsPerClient} tags.`)
          .transform(uniqueTags),
        marketingOptIn: z.boolean(),
        rebookAfterDays: clearable(wholeNumber("Days until rebooking", 1, 730)),
        archived: z.boolean(),
      })
      .partial()
      .extend({ id }),
    describe: ({ name }) => (name ? `Save client ${name}` : "Edit a client"),
    *apply(ctx, fields) {
      const before = yield* ctx.get("clients", fields.id);
      const parsed = Object.assign({}, fields, yield* phoneFields(ctx, fields.phone));
      const client = yield* saveFields(ctx, "clients", parsed, { required: ["name"], defaults: newClientDefaults });
      yield* checkNewContact(ctx, before, client);
    },
  },

  "clientPrice.save": {
    who: "setPrices",
    refusal: "Only the owner can set custom prices.",
    input: z.object({ id, clientId: id, serviceId: id, priceCents: cents("The price") }),
    describe: () => "Set a custom price",
    *apply(ctx, fields) {
      yield* ctx.need("clients", fields.clientId);
      yield* ctx.need("services", fields.serviceId);
      // Two phones may each make a price for one client and service; they are the same record.
      const existing = yield* customPriceOf(ctx, fields.clientId, fields.serviceId);
      yield* saveFields(ctx, "clientPrices", { ...fields, id: existing?.id ?? fields.id });
    },
  },

  "clientPrice.delete": {
    who: "setPrices",
    refusal: "Only the owner can remove custom prices.",
    input: z.object({ id }),
    describe: () => "Remove a custom price",
    *apply(ctx, data) {
      yield* ctx.need("clientPrices", data.id);
      ctx.remove("clientPrices", data.id);
    },
  },
};
