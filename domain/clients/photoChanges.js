import { z } from "zod";

import { id } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { invalid } from "../core/refusal.js";
import { attachImage, dropImage } from "../images/imageChanges.js";

const input = z.object({ id, imageId: id });

// One photo at a time, so that two phones adding at once both keep theirs.
export const clientPhotoChanges = {
  "client.addPhoto": {
    who: "member",
    input,
    describe: () => "Add a photo to a client",
    *apply(ctx, { id: clientId, imageId }) {
      const client = yield* ctx.need("clients", clientId);
      if (client.photoIds.includes(imageId)) return;
      if (client.photoIds.length >= limits.photosPerClient) {
        throw invalid(`A client can have at most ${limits.photosPerClient} photos. Remove one first.`);
      }
      yield* attachImage(ctx, imageId, { kind: "clients", id: clientId });
      ctx.put("clients", { ...client, photoIds: [...client.photoIds, imageId] });
    },
  },

  "client.removePhoto": {
    who: "member",
    input,
    describe: () => "Remove a client's photo",
    *apply(ctx, { id: clientId, imageId }) {
      const client = yield* ctx.need("clients", clientId);
      if (!client.photoIds.includes(imageId)) return;
      yield* dropImage(ctx, imageId);
      ctx.put("clients", { ...client, photoIds: client.photoIds.filter((other) => other !== imageId) });
    },
  },
};
