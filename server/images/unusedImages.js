import { limits } from "../../domain/core/limits.js";
import { dropImage } from "../../domain/images/imageChanges.js";
import { DAY, toMs } from "../../domain/time/units.js";
import { scheduleJob } from "../jobs/scheduleJob.js";

const isUnused = (image) => Boolean(image) && !image.holder;

/** A reaction: an image has a job to delete it for as long as no record shows it. */
export async function watchUnusedImages(transaction) {
  const { ctx } = transaction;
  for (const { kind, id, before, after } of ctx.writes) {
    if (kind !== "images" || isUnused(before) === isUnused(after)) continue;
    await scheduleJob(
      transaction,
      "unusedImage",
      id,
      isUnused(after) ? toMs(ctx.now) + limits.unusedImageDays * DAY : null,
    );
  }
}

export const unusedImageJob = { perform: ({ commit }, id) => commit((ctx) => dropImage(ctx, id)) };
