import { id as anId, parseInput } from "../../domain/core/fields.js";
import { notFound } from "../../domain/core/refusal.js";
import { imageChanges } from "../../domain/images/imageChanges.js";
import { reencodeImage } from "./reencodeImage.js";

export const noSuchImage = () => notFound("That photo could not be found.");

/** The bytes to keep for an `image.add`; nothing for any other change. */
export async function imageBytesOf(change) {
  if (change?.type !== "image.add") return undefined;
  const { base64 } = parseInput(imageChanges["image.add"].input, change.data);
  return reencodeImage(Buffer.from(base64, "base64"));
}

export const insertImage = (trx, image) => trx.insertInto("images").values(image).execute();

const oneImage = (businessId, id) => (eb) => eb.and({ businessId, id });

/** A reaction: an image's bytes come and go with its record. */
export async function keepImageBytes({ ctx, change, trx }) {
  const { businessId } = ctx;
  for (const { kind, id, before, after } of ctx.writes) {
    if (kind !== "images") continue;
    if (!after) await trx.deleteFrom("images").where(oneImage(businessId, id)).execute();
    else if (!before && change?.imageBytes) await insertImage(trx, { businessId, id, bytes: change.imageBytes });
  }
}

/** Answers with an image. The caller has already checked who may see it. */
export async function sendImage(reply, { db }, businessId, imageId) {
  const image =
    anId.safeParse(imageId).success &&
    (await db.selectFrom("images").select("bytes").where(oneImage(businessId, imageId)).executeTakeFirst());
  if (!image) throw noSuchImage();
  return reply.type("image/jpeg").header("cache-control", "private, max-age=86400").send(image.bytes);
}
