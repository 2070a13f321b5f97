import { z } from "zod";

import { id } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { forbidden } from "../core/refusal.js";

const LONGEST_BASE64 = Math.ceil(limits.imageBytes / 3) * 4;

export const imageTooLarge = (bytes) => `That image is too large. The limit is ${bytes / 1024 / 1024} MB.`;

export const imageChanges = {
  // The bytes travel as a change, so that an image keeps its place in the queue while offline.
  "image.add": {
    who: "member",
    input: z.object({ id, base64: z.string().max(LONGEST_BASE64, imageTooLarge(limits.imageBytes)) }),
    describe: () => "Upload a photo",
    *apply(ctx, data) {
      if (!(yield* ctx.get("images", data.id))) ctx.put("images", { id: data.id, addedBy: ctx.actor.staffId });
    },
  },
};

/**
 * Gives an image to the one record that shows it, `{ kind, id }`. Whoever sees that record sees the
 * image, so an image never passes from one record to another.
 */
export function* attachImage(ctx, imageId, holder) {
  if (!ctx.onServer) return;
  const image = yield* ctx.need("images", imageId);
  if (image.holder?.id === holder.id) return;
  if (image.holder || image.addedBy !== ctx.actor.staffId) throw forbidden("That photo is not yours to use here.");
  ctx.put("images", { ...image, holder });
}

/** The one exception: its holder is being merged into another of the same kind. */
export function* handOverImage(ctx, imageId, holderId) {
  const image = yield* ctx.get("images", imageId);
  if (image) ctx.put("images", { ...image, holder: { ...image.holder, id: holderId } });
}

/** Deletes an image, bytes and all. */
export function* dropImage(ctx, imageId) {
  if (yield* ctx.get("images", imageId)) ctx.remove("images", imageId);
}
