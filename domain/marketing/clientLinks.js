import { z } from "zod";

import { id } from "../core/fields.js";

/** A client's link opens their pages only while it carries this number. */
export const linkVersionOf = (client) => client.linkVersion ?? 0;

export const withLinksWithdrawn = (client) => ({ ...client, linkVersion: linkVersionOf(client) + 1 });

export const clientLinkChanges = {
  "client.withdrawLinks": {
    who: "member",
    input: z.object({ id }),
    describe: () => "Withdraw a client's links",
    *apply(ctx, data) {
      ctx.put("clients", withLinksWithdrawn(yield* ctx.need("clients", data.id)));
    },
  },
};
