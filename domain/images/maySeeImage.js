import { maySee, seesAll } from "../core/kinds.js";

/** Whether a member sees an image: they see the record that holds it, or added it and have yet to use it. */
export function* maySeeImage(db, actor, imageId) {
  const image = yield* db.get("images", imageId);
  if (!image) return false;
  if (seesAll(actor, "images")) return true;
  if (!image.holder) return image.addedBy === actor.staffId;
  const holder = yield* db.get(image.holder.kind, image.holder.id);
  return Boolean(holder) && maySee(actor, image.holder.kind, holder);
}
