import { z } from "zod";

import { id } from "../core/fields.js";
import { maySee } from "../core/kinds.js";
import { limits } from "../core/limits.js";
import { saveFields } from "../core/saveFields.js";

/** The kinds that a member may turn off. A sale that needs review is always shown. */
export const optionalKinds = ["new_booking", "cancel", "arrived", "message", "low_stock", "review"];

export const notificationChanges = {
  "notifications.markRead": {
    who: "member",
    input: z.object({ ids: z.array(id).max(limits.notificationsListed) }),
    describe: () => "Mark notifications as read",
    *apply(ctx, { ids }) {
      const { staffId } = ctx.actor;
      for (const notificationId of ids) {
        const notification = yield* ctx.get("notifications", notificationId);
        const isTheirs = notification && maySee(ctx.actor, "notifications", notification);
        if (!isTheirs || notification.readBy.includes(staffId)) continue;
        ctx.put("notifications", { ...notification, read: true, readBy: [...notification.readBy, staffId] });
      }
    },
  },

  "notifications.choose": {
    who: "member",
    input: z.object({ mutedKinds: z.array(z.enum(optionalKinds)).max(optionalKinds.length) }),
    describe: () => "Change notification choices",
    *apply(ctx, { mutedKinds }) {
      yield* saveFields(ctx, "staff", { id: ctx.actor.staffId, mutedKinds });
    },
  },
};
