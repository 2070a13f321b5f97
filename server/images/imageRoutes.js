import { z } from "zod";

import { id, parseInput } from "../../domain/core/fields.js";
import { maySeeImage } from "../../domain/images/maySeeImage.js";
import { noSuchImage, sendImage } from "./imageStore.js";

const imageAddress = z.object({ id });

export function imageRoutes(app, services) {
  app.get("/images/:id", { config: { access: "member" } }, async ({ actor, params }, reply) => {
    const { id: imageId } = parseInput(imageAddress, params);
    if (!(await services.records.read(actor.businessId, maySeeImage, actor, imageId))) throw noSuchImage();
    // A browser may be shared, so its cache must not hand one member's image to the next.
    return sendImage(reply.header("vary", "authorization"), services, actor.businessId, imageId);
  });
}
