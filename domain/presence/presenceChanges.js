import { z } from "zod";

import { clearable, id, optionalText } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { invalid } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { attachImage, dropImage } from "../images/imageChanges.js";
import { channelOf, LINK_SOURCES } from "./channels.js";

const ownersOnly = { who: "market", refusal: "Only the owner can change the business's web presence." };

export const profilePhotosOf = (business) => business.photoIds ?? [];

export const presenceChanges = {
  "profile.save": {
    ...ownersOnly,
    input: z.object({ description: optionalText("The description", limits.profileLength) }),
    describe: () => "Edit the marketplace profile",
    apply: (ctx, fields) => saveFields(ctx, "businesses", { ...fields, id: ctx.businessId }),
  },

  "profile.showService": {
    ...ownersOnly,
    input: z.object({ id, listed: z.boolean() }),
    describe: ({ listed }) => `${listed ? "Show" : "Hide"} a service online`,
    *apply(ctx, fields) {
      yield* ctx.need("services", fields.id);
      yield* saveFields(ctx, "services", fields);
    },
  },

  "profile.addPhoto": {
    ...ownersOnly,
    input: z.object({ imageId: id }),
    describe: () => "Add a photo to the profile",
    *apply(ctx, { imageId }) {
      const business = yield* ctx.business();
      const photoIds = [...new Set([...profilePhotosOf(business), imageId])];
      if (photoIds.length > limits.profilePhotos) {
        throw invalid(`A profile can have at most ${limits.profilePhotos} photos.`);
      }
      yield* attachImage(ctx, imageId, { kind: "businesses", id: business.id });
      ctx.put("businesses", { ...business, photoIds });
    },
  },

  "profile.removePhoto": {
    ...ownersOnly,
    input: z.object({ imageId: id }),
    describe: () => "Remove a photo from the profile",
    *apply(ctx, { imageId }) {
      const business = yield* ctx.business();
      if (!profilePhotosOf(business).includes(imageId)) return;
      yield* dropImage(ctx, imageId);
      ctx.put("businesses", { ...business, photoIds: business.photoIds.filter((other) => other !== imageId) });
    },
  },

  "channel.save": {
    ...ownersOnly,
    input: z.object({ source: z.enum(LINK_SOURCES), enabled: z.boolean() }),
    describe: ({ enabled }) => `Turn a booking link ${enabled ? "on" : "off"}`,
    *apply(ctx, { source, enabled }) {
      const channel = yield* channelOf(ctx, source);
      yield* saveFields(ctx, "channels", { id: channel.id, enabled }, { defaults: channel });
    },
  },

  "review.reply": {
    ...ownersOnly,
    input: z.object({ id, reply: clearable(optionalText("The reply", limits.reviewLength)) }),
    describe: () => "Reply to a review",
    *apply(ctx, fields) {
      yield* ctx.need("reviews", fields.id);
      yield* saveFields(ctx, "reviews", fields);
    },
  },
};
